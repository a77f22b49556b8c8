import { palettes, type Palette } from '@estate-pass/contract';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { device } from '@/services/device';
import { usePreferences } from '@/stores/preferences';

export interface Theme extends Palette {
  scheme: 'light' | 'dark';
  reduceMotion: boolean;
}

const ThemeContext = createContext<Theme>({
  ...palettes.dark,
  scheme: 'dark',
  reduceMotion: false,
});

export const useTheme = (): Theme => useContext(ThemeContext);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? system : choice;
  const [reduceMotion, setReduceMotion] = useState(false);

  useEffect(() => device.setScheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].background), [scheme]);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion), []);

  const theme = useMemo(
    () => ({ ...palettes[scheme], scheme, reduceMotion }),
    [scheme, reduceMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
