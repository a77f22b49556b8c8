import type { Tone } from '@estate-pass/contract';
import { memo, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  kind?: 'filled' | 'outline' | 'plain';
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say enough. */
  spoken?: string;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({
  base: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.inset,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  filled: { minHeight: size.mainButton },
  outline: { minHeight: size.target, borderWidth: 1 },
  plain: { minHeight: size.target },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.5 },
});

export const Button = memo(function Button({
  label,
  onPress,
  kind = 'filled',
  tone,
  busy,
  disabled,
  spoken,
  ref,
}: Props): ReactElement {
  const theme = useTheme();
  const toned = tone && theme.tones[tone];
  const line = toned?.ink ?? theme.accent;
  const ink = kind === 'filled' ? (toned?.tint ?? theme.onAccentFill) : line;
  const surface =
    kind === 'filled' ? { backgroundColor: toned?.ink ?? theme.accentFill } : { borderColor: line };
  return (
    <Touchable
      ref={ref}
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.base, styles[kind], surface, disabled && styles.disabled]}
    >
      {/* The label keeps its room while busy, so nothing moves. */}
      <Text
        variant={kind === 'filled' ? 'button' : 'smallButton'}
        colour={ink}
        centred
        style={busy && styles.hidden}
      >
        {label}
      </Text>
      {busy && <ActivityIndicator color={ink} style={StyleSheet.absoluteFill} aria-hidden />}
    </Touchable>
  );
});
