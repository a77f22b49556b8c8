import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="notice" role="alert" colour={tones.stop.ink}>
          {error}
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
