import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationTheme,
  useSegments,
} from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { TapShield } from '@/components/ui/TapShield';
import { useChosenWording, WordingContext } from '@/hooks/useWording';
import { restoreSession, useSession } from '@/stores/session';
import { startSync } from '@/stores/sync';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { FONTS } from '@/theme/tokens';
import { ToastHost } from './ToastHost';

void SplashScreen.preventAutoHideAsync();

/** Between tabs nothing changes under the finger, so those are one screen here. */
function ScreenChangeShield(): ReactElement {
  return (
    <TapShield
      after={useSegments()
        .join('/')
        .replace(/\(tabs\).*/, '')}
    />
  );
}

function Navigation(): ReactElement {
  const { scheme, background } = useTheme();
  const token = useSession((session) => session.token);
  const role = useSession((session) => session.account?.role);
  useEffect(() => (token && role ? startSync(token, role) : undefined), [token, role]);
  useEffect(() => SplashScreen.hide(), []);

  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationTheme value={{ ...base, colors: { ...base.colors, background } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={!role}>
            <Stack.Screen name="(auth)/sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'resident'}>
            <Stack.Screen name="(resident)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'guard'}>
            <Stack.Screen name="(guard)" />
          </Stack.Protected>
        </Stack>
      </ToastHost>
      <ScreenChangeShield />
    </NavigationTheme>
  );
}

/** Draws nothing until the saved theme and session are known, so the first screen is the right one. */
export function AppShell(): ReactElement | null {
  const [fontsLoaded, fontFault] = useFonts({ ...FONTS, ...Ionicons.font });
  const wording = useChosenWording();
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void restoreSession().finally(() => setRestored(true));
  }, []);

  if (!restored || !(fontsLoaded || fontFault)) return null;
  return (
    <ThemeProvider>
      <WordingContext value={wording}>
        <Navigation />
      </WordingContext>
    </ThemeProvider>
  );
}
