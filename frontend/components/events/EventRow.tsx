import {
  eventMarks,
  eventTitle,
  type EventKind,
  type GateEvent,
  type Tone,
} from '@estate-pass/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Card, dotted, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDates, useT } from '@/hooks/useWording';
import { visitorName } from '@/stores/names';
import { useSession } from '@/stores/session';
import { useTheme } from '@/theme/ThemeProvider';

const LOOKS: Record<EventKind, { icon: IconName; tone: Tone }> = {
  check_in: { icon: 'enter-outline', tone: 'go' },
  check_out: { icon: 'exit-outline', tone: 'info' },
  walk_up: { icon: 'walk-outline', tone: 'go' },
  denied: { icon: 'hand-left-outline', tone: 'stop' },
  note: { icon: 'document-text-outline', tone: 'quiet' },
};

interface Props {
  event: GateEvent;
  action?: ReactNode;
  children?: ReactNode;
}

/** It leaves out the reader's own gate or unit. */
export const EventRow = memo(function EventRow({ event, action, children }: Props): ReactElement {
  const t = useT();
  const dates = useDates();
  const { tones } = useTheme();
  const ownGate = useSession((session) => session.account?.gate?.id);
  const { icon, tone } = LOOKS[event.kind];
  const { ink } = tones[event.undone ? 'quiet' : tone];
  const note = event.undoes ? null : event.note;
  const details = dotted(
    ownGate && event.unit_label && t('common.unit', { label: event.unit_label }),
    event.gate_id !== ownGate && event.gate_name,
    event.party_size !== null && t('common.people', { count: event.party_size }),
    event.plate,
    (event.kind === 'walk_up' || event.turned_away) && event.reason,
  );
  const marks = dotted(...eventMarks(t, event, dates.moment));
  return (
    <Card testID="event-row">
      <View style={layout.row}>
        <Icon name={event.undoes ? 'arrow-undo' : icon} colour={ink} size={18} />
        <Text variant="label" colour={ink} struck={event.undone} style={layout.fill}>
          {eventTitle(t, event)}
        </Text>
        <Text variant="small" muted figures>
          {event.happened_at && dates.moment(event.happened_at)}
        </Text>
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant={note ? 'body' : 'strong'}>{note ?? visitorName(event)}</Text>
          {details ? (
            <Text variant="small" muted>
              {details}
            </Text>
          ) : null}
          {marks ? (
            <Text variant="notice" colour={tones.wait.ink}>
              {marks}
            </Text>
          ) : null}
          <Text variant="small" muted>
            {t('event.by', { name: event.guard_name })}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
});
