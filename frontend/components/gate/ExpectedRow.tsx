import { hostWaitLeft, statusAt, timingOf, type GatePass } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card, dotted } from '@/components/ui/Layout';
import { StatusLine } from '@/components/ui/StatusLine';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { useDates, useT } from '@/hooks/useWording';
import { visitorName } from '@/stores/names';
import { space } from '@/theme/tokens';

export function hostLine(t: TFunction, pass: GatePass): string {
  return dotted(
    pass.host_name ?? t('common.formerResident'),
    t('common.unit', { label: pass.unit_label }),
  );
}

/** Not a button: a row is never a way around the PIN. */
export const ExpectedRow = memo(function ExpectedRow({ pass }: { pass: GatePass }): ReactElement {
  const t = useT();
  const dates = useDates();
  const timing = timingOf(pass);
  const status = useServerTime((now) => statusAt(timing, now));
  const isUnanswered = useServerTime(
    (now) => status === 'arrived_pending' && hostWaitLeft(timing, now) === 0,
  );
  const window = dates.shortWindow(pass.window_start, pass.window_end);
  return (
    <Card tone={status === 'denied' ? 'stop' : undefined} testID="expected-row">
      <StatusLine status={status}>{visitorName(pass)}</StatusLine>
      <Text variant="small" muted>
        {`${hostLine(t, pass)}\n${dotted(window, t('common.people', { count: pass.party_size }), pass.plate)}`}
      </Text>
      {isUnanswered && (
        <View style={{ marginTop: space.s }}>
          <Banner tone="wait" text={t('result.title.unanswered')} />
        </View>
      )}
    </Card>
  );
});
