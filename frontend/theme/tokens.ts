import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform, type TextStyle } from 'react-native';

export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const space = { xxs: 2, xs: 4, s: 8, inset: 12, m: 16, l: 24, xl: 32 } as const;
export const radius = { control: 12, card: 16, tabBar: 28, pill: 999 } as const;
export const size = { target: 48, mainButton: 56, tabBar: 68, content: 560 } as const;

const face = (fontFamily: keyof typeof FONTS, fontSize: number, lineHeight: number): TextStyle => ({
  // The web build's Inter holds Latin letters only. A phone falls back by itself.
  fontFamily: Platform.OS === 'web' ? `${fontFamily}, system-ui, sans-serif` : fontFamily,
  fontSize,
  lineHeight,
});
const CAPITALS: TextStyle = { textTransform: 'uppercase', letterSpacing: 0.6 };

export const typeScale = {
  result: face('Inter_700Bold', 40, 44),
  figure: face('Inter_700Bold', 28, 34),
  heading: face('Inter_700Bold', 22, 28),
  title: face('Inter_600SemiBold', 18, 24),
  strong: face('Inter_600SemiBold', 16, 22),
  body: face('Inter_400Regular', 16, 22),
  notice: face('Inter_600SemiBold', 14, 20),
  small: face('Inter_400Regular', 14, 20),
  tab: face('Inter_600SemiBold', 12, 16),
  label: { ...face('Inter_700Bold', 12, 16), ...CAPITALS },
  button: { ...face('Inter_700Bold', 16, 22), ...CAPITALS },
  smallButton: { ...face('Inter_700Bold', 13, 18), ...CAPITALS },
} satisfies Record<string, TextStyle>;
