import type { Tone } from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space } from '@/theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** A phone's width at most, also on a tablet or a desk. */
  page: { width: '100%', maxWidth: size.content, alignSelf: 'center', paddingHorizontal: space.m },
  column: { gap: space.s },
  roomy: { gap: space.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  /** With large text, the control beside a `lead` moves under it. */
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  card: {
    paddingHorizontal: space.m,
    paddingVertical: space.inset,
    gap: space.xxs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});

export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }): ReactElement {
  const theme = useTheme();
  const { tint, ink } = tone ? theme.tones[tone] : { tint: theme.card, ink: theme.hairline };
  return (
    <View style={[layout.card, { backgroundColor: tint, borderColor: ink }, style]} {...props} />
  );
}

export const dotted = (...parts: (string | null | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
