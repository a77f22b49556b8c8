import { MOVEMENTS, type GateEvent } from '@estate-pass/contract';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EventRow } from '@/components/events/EventRow';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/Layout';
import { TapShield } from '@/components/ui/TapShield';
import { useT } from '@/hooks/useWording';
import { logList } from '@/stores/gate-lists';
import { visitorName } from '@/stores/names';
import { UndoButton, UndoFailure } from './Confirmation';

const LogRow = memo(function LogRow({ event }: { event: GateEvent }): ReactElement {
  const kind = MOVEMENTS.find((movement) => movement === event.kind);
  if (!kind || !event.undo_until) return <EventRow event={event} />;
  const until = Date.parse(event.undo_until);
  return (
    <EventRow
      event={event}
      action={<UndoButton eventId={event.id} kind={kind} name={visitorName(event)} until={until} />}
    >
      <UndoFailure eventId={event.id} />
    </EventRow>
  );
});

export function LogScreen(): ReactElement {
  const t = useT();
  const events = logList.use((list) => list.items);
  const [topHeight, setTopHeight] = useState(0);
  return (
    <Screen title={t('tab.log')}>
      <ListTop
        list={logList}
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
      >
        <Button kind="outline" label={t('gate.addNote')} onPress={() => router.navigate('/note')} />
      </ListTop>
      <View style={layout.fill}>
        <Rows
          list={logList}
          empty={t('gate.emptyLog')}
          data={events}
          renderItem={({ item }) => <LogRow event={item} />}
        />
        {/* A new event or notice pushes the rows down, and another party's Undo under the finger. */}
        <TapShield after={`${topHeight} ${events[0]?.id}`} />
      </View>
    </Screen>
  );
}
