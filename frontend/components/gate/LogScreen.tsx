import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/useWording';
import { logList } from '@/stores/gate';
import { EventRow } from './EventRow';

export function LogScreen(): ReactElement {
  const t = useT();
  const events = logList.use((list) => list.items);
  return (
    <Screen title={t('tab.log')}>
      <ListTop list={logList}>
        <Button kind="outline" label={t('gate.addNote')} onPress={() => router.navigate('/note')} />
      </ListTop>
      <Rows
        list={logList}
        empty={t('gate.emptyLog')}
        data={events}
        renderItem={({ item }) => <EventRow event={item} place="unit" />}
      />
    </Screen>
  );
}
