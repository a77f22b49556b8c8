import {
  eventMarks,
  eventTitle,
  LATE_ALLOWANCE,
  type Dates,
  type Pass,
  type PassStatus,
} from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Card, dotted, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDates, useT } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { useTheme } from '@/theme/ThemeProvider';

interface Step {
  title: string;
  /** The status that it led to, unless it was undone or changed nothing. */
  status?: PassStatus;
  recordedAt: string;
  at: string | null;
  detail?: string;
  undone?: boolean;
}

function statusSteps(pass: Pass, t: TFunction): Step[] {
  const lapse = Date.parse(pass.window_end) + LATE_ALLOWANCE;
  const reached: [PassStatus, string | null][] = [
    ['expected', pass.created_at],
    ['arrived_pending', pass.arrived_at],
    [pass.status === 'denied' ? 'denied' : 'approved', pass.answered_at],
    ['cancelled', pass.cancelled_at],
    ['expired', pass.status === 'expired' ? new Date(lapse).toISOString() : null],
  ];
  return reached.flatMap(([status, at]) => {
    // A pass also expires, ahead of its time, when its host leaves the community.
    const isTimeKnown = status !== 'expired' || lapse <= serverNow();
    return at
      ? { title: t(`status.${status}`), status, recordedAt: at, at: isTimeKnown ? at : null }
      : [];
  });
}

const STATUS_AFTER: Partial<Record<string, PassStatus>> = {
  check_in: 'inside',
  check_out: 'departed',
};

function gateSteps({ events }: Pass, t: TFunction, dates: Dates): Step[] {
  // Events keep their order, even if the clock stepped back between two.
  let recordedAt = '';
  return events.map((event) => {
    if (event.at > recordedAt) recordedAt = event.at;
    const status = event.undone ? undefined : STATUS_AFTER[event.kind];
    return {
      title: status ? t(`status.${status}`) : eventTitle(t, event),
      status,
      recordedAt,
      at: event.happened_at,
      undone: event.undone,
      detail: dotted(
        event.gate_name,
        event.unseen && !event.undone && t('event.unseen'),
        ...eventMarks(t, event, dates.moment),
      ),
    };
  });
}

export function PassTimeline({ pass }: { pass: Pass }): ReactElement {
  const t = useT();
  const dates = useDates();
  const theme = useTheme();
  const steps = [...statusSteps(pass, t), ...gateSteps(pass, t, dates)].sort(
    (a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt),
  );
  return (
    <Card style={layout.column} testID="timeline">
      <Text variant="label">{t('passes.timeline')}</Text>
      {steps.map(({ title, status, at, detail, undone }, place) => {
        const isCurrent = status === pass.status;
        return (
          <View key={place} style={layout.row}>
            <Icon
              name={isCurrent ? 'radio-button-on' : undone ? 'arrow-undo' : 'checkmark'}
              colour={isCurrent ? theme.accent : theme.muted}
            />
            <View style={layout.fill}>
              <Text variant={isCurrent ? 'strong' : 'body'} struck={undone}>
                {title}
              </Text>
              {detail ? (
                <Text variant="small" muted>
                  {detail}
                </Text>
              ) : null}
            </View>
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
