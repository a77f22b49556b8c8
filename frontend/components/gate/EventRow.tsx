import type { EventKind, GateEvent, Tone } from '@estate-pass/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Card, dotted, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDates, useT } from '@/hooks/useWording';
import { useTheme } from '@/theme/ThemeProvider';

const MARKS: Record<EventKind, { icon: IconName; tone: Tone }> = {
  check_in: { icon: 'enter-outline', tone: 'go' },
  check_out: { icon: 'exit-outline', tone: 'info' },
  walk_up: { icon: 'walk-outline', tone: 'go' },
  denied: { icon: 'hand-left-outline', tone: 'stop' },
  note: { icon: 'document-text-outline', tone: 'quiet' },
};

/** A guard knows the gate and needs the unit; a resident, the other way round. */
export const EventRow = memo(function EventRow({
  event,
  place,
}: {
  event: GateEvent;
  place: 'unit' | 'gate';
}): ReactElement {
  const t = useT();
  const dates = useDates();
  const { icon, tone } = MARKS[event.kind];
  const { ink } = useTheme().tones[tone];
  const details = dotted(
    place === 'gate'
      ? event.gate_name
      : event.unit_label && t('common.unit', { label: event.unit_label }),
    event.party_size !== null && t('common.people', { count: event.party_size }),
    event.plate,
    event.early && t('event.early'),
    event.kind === 'walk_up' && event.reason,
  );
  return (
    <Card testID="event-row">
      <View style={layout.row}>
        <Icon name={icon} colour={ink} size={18} />
        <Text variant="label" colour={ink} style={layout.fill}>
          {t(`event.${event.kind}`)}
        </Text>
        <Text variant="small" muted figures>
          {dates.moment(event.at)}
        </Text>
      </View>
      <Text variant={event.note ? 'body' : 'strong'}>
        {event.note ?? event.visitor_name ?? t('common.formerVisitor')}
      </Text>
      {details ? (
        <Text variant="small" muted>
          {details}
        </Text>
      ) : null}
      <Text variant="small" muted>
        {t('event.by', { name: event.guard_name })}
      </Text>
    </Card>
  );
});
