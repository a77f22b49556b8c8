import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RevealContext } from '@/components/shell/Screen';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';

interface Props {
  label: string;
  hint?: string;
  /** Each new one brings the field into view. */
  error?: { message?: string };
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: Props): ReactElement {
  const { tones } = useTheme();
  const reveal = useContext(RevealContext);
  const frame = useRef<View>(null);
  useEffect(() => {
    if (error && frame.current) reveal(frame.current);
  }, [error, reveal]);
  return (
    <View ref={frame} style={{ gap: space.xs }}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="notice" role="alert" colour={tones.stop.ink}>
          {error.message}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
