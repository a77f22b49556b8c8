import { partyIndex, type GatePass } from '@estate-pass/contract';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type ListRenderItem } from 'react-native';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRewind } from '@/hooks/useRewind';
import { useSearch } from '@/hooks/useSearch';
import { useServerTime } from '@/hooks/useServerTime';
import { useT } from '@/hooks/useWording';
import {
  deleteDigit,
  dropHalfTypedPin,
  enterDigits,
  setFolded,
  useCheckIn,
} from '@/stores/check-in';
import { setSearch, useExpectedSearch } from '@/stores/gate';
import { expectedList } from '@/stores/gate-lists';
import { useSession } from '@/stores/session';
import { ExpectedRow } from './ExpectedRow';
import { HardwareKeys } from './HardwareKeys';
import { NumberPad } from './NumberPad';
import { LockedCard, PinCard, PinTrouble } from './PinCard';

const TYPING_PAUSE = 350;
const ROWS_ABOVE_KEYBOARD = 3;

// With large text the controls scroll, so that the pad, or else the list, keeps its place.
const styles = StyleSheet.create({ top: { flexGrow: 0 }, wanted: { minHeight: '16%' } });

const fold = (): void => setFolded(true);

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

  // Between keystrokes only the rows in view are drawn. The rest follow when typing pauses.
  const [settledQuery, setSettledQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [query]);
  const isTyping = query !== settledQuery;
  const passes = useMemo(
    () => (isTyping ? matches.slice(0, ROWS_ABOVE_KEYBOARD) : matches),
    [isTyping, matches],
  );

  // Waiting visitors are at the top, which must be what shows above the open pad.
  const [padOpenings, setPadOpenings] = useState(0);
  useEffect(
    () =>
      useCheckIn.subscribe(({ isFolded }, before) => {
        if (before.isFolded && !isFolded) setPadOpenings((count) => count + 1);
      }),
    [],
  );
  const rewinding = useRewind<GatePass>(`${padOpenings} ${query}`, fold);

  return (
    <Rows
      {...rewinding}
      list={expectedList}
      empty={t(query ? 'gate.noMatch' : 'gate.noneExpected')}
      testID={`matches:${query}`}
      data={passes}
      renderItem={renderRow}
      keyExtractor={placeKey}
      ListFooterComponent={NoPinHint}
      initialNumToRender={ROWS_ABOVE_KEYBOARD}
      maxToRenderPerBatch={4}
      windowSize={3}
    />
  );
}

function Search(): ReactElement {
  const query = useExpectedSearch((search) => search.query);
  return (
    <SearchInput
      label={useT()('gate.search')}
      value={query}
      onChangeText={setSearch}
      onFocus={fold}
    />
  );
}

function openPad(): void {
  Keyboard.dismiss();
  setFolded(false);
}

function Keys({ isFolded }: { isFolded: boolean }): ReactElement {
  const t = useT();
  const isOnScreen = useIsFocused();
  return (
    <>
      {/* A new one takes a phone's focus back from the search field when the pad opens. */}
      {isOnScreen && (
        <HardwareKeys
          key={String(isFolded)}
          isPadOpen={!isFolded}
          onText={enterDigits}
          onDelete={deleteDigit}
        />
      )}
      {isFolded ? (
        <View style={layout.page}>
          <Button kind="outline" label={t('gate.openPad')} onPress={openPad} />
        </View>
      ) : (
        <NumberPad />
      )}
    </>
  );
}

const dropOnLeaving = (): (() => void) => dropHalfTypedPin;

export function ExpectedScreen(): ReactElement {
  const t = useT();
  const gateName = useSession((session) => session.account?.gate?.name ?? '');
  const lockedUntil = useSession((session) => Date.parse(session.account?.pin_locked_until ?? ''));
  const isLocked = useServerTime((now) => now < lockedUntil);
  const isFolded = useCheckIn((state) => state.isFolded);
  useFocusEffect(dropOnLeaving);
  return (
    <Screen title={gateName}>
      <ScrollView style={styles.top} keyboardShouldPersistTaps="handled">
        <ListTop list={expectedList}>
          <PinTrouble />
          {isLocked ? <LockedCard until={lockedUntil} /> : <PinCard onPress={openPad} />}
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
      </ScrollView>
      <View style={[layout.fill, isFolded && styles.wanted]}>
        <Matches />
      </View>
      {!isLocked && <Keys isFolded={isFolded} />}
    </Screen>
  );
}
