import type { GatePass } from '@estate-pass/contract';
import { router } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { View, type ListRenderItem } from 'react-native';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { layout } from '@/components/ui/Layout';
import { useSearch } from '@/hooks/useSearch';
import { useT } from '@/hooks/useWording';
import { expectedList } from '@/stores/gate';
import { useSession } from '@/stores/session';
import { ExpectedRow } from './ExpectedRow';
import { PinCard } from './PinCard';

const searchedFields = (pass: GatePass): (string | null)[] => [
  pass.visitor_name,
  pass.host_name,
  pass.unit_label,
  pass.plate,
];
const renderRow: ListRenderItem<GatePass> = ({ item }) => <ExpectedRow pass={item} />;
// Keyed by place, so a search rewrites the rows on the screen instead of building new ones.
const placeKey = (_pass: GatePass, index: number): string => String(index);

const Matches = memo(function Matches({ query }: { query: string }): ReactElement {
  const t = useT();
  const passes = useSearch(
    expectedList.use((list) => list.items),
    query,
    searchedFields,
  );
  return (
    <Rows
      list={expectedList}
      empty={t(query ? 'gate.noMatch' : 'gate.noneExpected')}
      testID={`matches:${query}`}
      data={passes}
      renderItem={renderRow}
      keyExtractor={placeKey}
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
    />
  );
});

const pinCard = <PinCard />;

export function ExpectedScreen(): ReactElement {
  const t = useT();
  const gateName = useSession((session) => session.account?.gate?.name ?? '');
  const [query, setQuery] = useState('');
  return (
    <Screen title={gateName}>
      <ListTop list={expectedList}>
        {pinCard}
        <View style={layout.row}>
          <View style={layout.fill}>
            <SearchInput label={t('gate.search')} value={query} onChangeText={setQuery} />
          </View>
          <Button kind="outline" label={t('gate.walkUp')} onPress={() => router.push('/walk-up')} />
        </View>
      </ListTop>
      <Matches query={useDeferredValue(query)} />
    </Screen>
  );
}
