import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { space, typeScale } from '@/theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: string;
  muted?: boolean;
  centred?: boolean;
  /** Tabular figures, for PINs and countdowns. */
  figures?: boolean;
  struck?: boolean;
  ref?: Ref<NativeText>;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  // In a browser, a word longer than its card would otherwise widen it.
  contained: { minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
  group: { marginTop: space.s },
  figures: { fontVariant: ['tabular-nums'] },
});

export const Text = memo(function Text({
  variant = 'body',
  colour,
  muted,
  centred,
  figures,
  struck,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const color = colour ?? (muted || variant === 'label' ? theme.muted : theme.text);
  return (
    <NativeText
      style={[
        variants[variant],
        styles.contained,
        centred && styles.centred,
        figures && styles.figures,
        struck && styles.struck,
        { color },
        style,
      ]}
      {...props}
    />
  );
});

export function GroupHeading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" role="heading" aria-level={2} style={styles.group}>
      {children}
    </Text>
  );
}
