import { LATE_ALLOWANCE, type Pass, type PassStatus } from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Card, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDates, useT } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { useTheme } from '@/theme/ThemeProvider';

type Step = [status: PassStatus, at: string | number | null];

function stepsOf(pass: Pass): Step[] {
  const reached: Step[] = [
    ['expected', pass.created_at],
    ['arrived_pending', pass.arrived_at],
    [pass.status === 'denied' ? 'denied' : 'approved', pass.answered_at],
    ['inside', pass.checked_in_at],
    ['departed', pass.checked_out_at],
    ['cancelled', pass.cancelled_at],
  ];
  const steps = reached.filter(([, at]) => at !== null);
  if (pass.status !== 'expired') return steps;
  // A pass also expires, ahead of its time, when its host leaves the community.
  const lapse = Date.parse(pass.window_end) + LATE_ALLOWANCE;
  return [...steps, ['expired', lapse <= serverNow() ? lapse : null]];
}

export function PassTimeline({ pass }: { pass: Pass }): ReactElement {
  const t = useT();
  const dates = useDates();
  const theme = useTheme();
  return (
    <Card style={layout.column} testID="timeline">
      <Text variant="label">{t('passes.timeline')}</Text>
      {stepsOf(pass).map(([status, at]) => {
        const isCurrent = status === pass.status;
        return (
          <View key={status} style={layout.row}>
            <Icon
              name={isCurrent ? 'radio-button-on' : 'checkmark'}
              colour={isCurrent ? theme.accent : theme.muted}
            />
            <Text variant={isCurrent ? 'strong' : 'body'} style={layout.fill}>
              {t(`status.${status}`)}
            </Text>
            {at !== null && (
              <Text variant="small" muted figures>
                {dates.moment(at)}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}
