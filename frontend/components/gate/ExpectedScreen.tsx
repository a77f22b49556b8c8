import { partyIndex, type GatePass } from '@estate-pass/contract';
import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View, type ListRenderItem } from 'react-native';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSearch } from '@/hooks/useSearch';
import { useT } from '@/hooks/useWording';
import { expectedList, setSearch, useExpectedSearch } from '@/stores/gate';
import { useSession } from '@/stores/session';
import { ExpectedRow } from './ExpectedRow';
import { PinCard } from './PinCard';

const TYPING_PAUSE = 350;
const SHORTEST_ROW = 100;
const CONTROLS_HEIGHT = 330;

const renderRow: ListRenderItem<GatePass> = ({ item }) => <ExpectedRow pass={item} />;
// Keyed by place, so a search rewrites the rows on the screen instead of building new ones.
const placeKey = (_pass: GatePass, index: number): string => String(index);

function NoPinHint(): ReactElement {
  return (
    <Text variant="small" muted centred>
      {useT()('gate.noPin')}
    </Text>
  );
}

function Matches(): ReactElement {
  const t = useT();
  const query = useExpectedSearch((search) => search.query);
  const matches = useSearch(
    expectedList.use((list) => list.items),
    query,
    partyIndex,
  );
  const screenful = Math.max(
    3,
    Math.ceil((useWindowDimensions().height - CONTROLS_HEIGHT) / SHORTEST_ROW),
  );

  // Between keystrokes only the rows in view are drawn. The rest follow when typing pauses.
  const [settledQuery, setSettledQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [query]);
  const isTyping = query !== settledQuery;
  const passes = useMemo(
    () => (isTyping ? matches.slice(0, screenful) : matches),
    [isTyping, matches, screenful],
  );

  return (
    <Rows
      list={expectedList}
      empty={t(query ? 'gate.noMatch' : 'gate.noneExpected')}
      testID={`matches:${query}`}
      data={passes}
      renderItem={renderRow}
      keyExtractor={placeKey}
      ListFooterComponent={NoPinHint}
      // On the web any scroll counts as a drag, and would take the focus from the PIN field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      initialNumToRender={screenful}
      maxToRenderPerBatch={4}
      windowSize={3}
    />
  );
}

function Search(): ReactElement {
  const query = useExpectedSearch((search) => search.query);
  return <SearchInput label={useT()('gate.search')} value={query} onChangeText={setSearch} />;
}

export function ExpectedScreen(): ReactElement {
  const t = useT();
  const gateName = useSession((session) => session.account?.gate?.name ?? '');
  return (
    <Screen title={gateName}>
      <ListTop list={expectedList}>
        <PinCard />
        <View style={layout.row}>
          <View style={layout.fill}>
            <Search />
          </View>
          <Button
            kind="outline"
            label={t('gate.walkUp')}
            onPress={() => router.navigate('/walk-up')}
          />
        </View>
      </ListTop>
      <Matches />
    </Screen>
  );
}
