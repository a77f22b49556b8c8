import type { Tone, Translation } from '@estate-pass/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/hooks/useWording';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { layout } from './Layout';
import { Text } from './Text';

type Status = keyof Translation['status'];

const TONES: Record<Status, Tone> = {
  expected: 'info',
  arrived_pending: 'wait',
  approved: 'go',
  inside: 'go',
  denied: 'stop',
  departed: 'quiet',
  cancelled: 'quiet',
  expired: 'quiet',
  open: 'info',
  in_review: 'wait',
  resolved: 'go',
  rejected: 'stop',
  pending: 'wait',
  accepted: 'go',
  declined: 'stop',
};

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});

/** A card's first line: a name with its status. */
export function StatusLine({
  status,
  children,
}: {
  status: Status;
  children: ReactNode;
}): ReactElement {
  const t = useT();
  const { ink } = useTheme().tones[TONES[status]];
  return (
    <View style={layout.spread}>
      <Text variant="strong" style={layout.shrink}>
        {children}
      </Text>
      <Text variant="label" colour={ink} style={[styles.chip, { borderColor: ink }]}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}
