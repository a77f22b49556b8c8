import type { Tone, Translation } from '@estate-pass/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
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
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});

const StatusChip = memo(function StatusChip({ status }: { status: Status }): ReactElement {
  const t = useT();
  const { ink } = useTheme().tones[TONES[status]];
  return (
    <Text variant="label" colour={ink} style={[styles.chip, { borderColor: ink }]}>
      {t(`status.${status}`)}
    </Text>
  );
});

/** A card's first line: a name with its status. */
export function StatusLine({
  status,
  children,
}: {
  status: Status;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={layout.spread}>
      <Text variant="strong" style={layout.shrink}>
        {children}
      </Text>
      <StatusChip status={status} />
    </View>
  );
}
