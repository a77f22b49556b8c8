import { LONG_OVERDUE, partyIndex, type Visit } from '@estate-pass/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Toggle } from '@/components/ui/Choices';
import { SearchInput } from '@/components/ui/Input';
import { layout } from '@/components/ui/Layout';
import { TapShield } from '@/components/ui/TapShield';
import { GroupHeading, Text } from '@/components/ui/Text';
import { useRewind } from '@/hooks/useRewind';
import { useSearch } from '@/hooks/useSearch';
import { useServerTime } from '@/hooks/useServerTime';
import { useSteadyRows, type SteadyRow } from '@/hooks/useSteadyRows';
import { useT } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { closeOverdue, CLOSING_OVERDUE } from '@/stores/gate';
import { insideList, useGateLists } from '@/stores/gate-lists';
import { useSession } from '@/stores/session';
import { useWrites } from '@/stores/writes';
import { Confirmation } from './Confirmation';
import { InsideRow } from './InsideRow';

const rowIndex = ({ item }: SteadyRow<Visit>): string => partyIndex(item);
const dueBefore = (instant: number) => (visit: Visit) => Date.parse(visit.due_at) < instant;

function CloseOverdue({ visits }: { visits: Visit[] }): ReactElement | null {
  const t = useT();
  const count = useServerTime((now) => visits.filter(dueBefore(now - LONG_OVERDUE)).length);
  if (count === 0) return null;
  return (
    <WriteButton
      intentId={CLOSING_OVERDUE}
      kind="outline"
      tone="wait"
      label={t('gate.closeOverdue', { count })}
      question={t('gate.closeOverdueQuestion', { count })}
      onPress={closeOverdue}
    />
  );
}

function Elsewhere(): ReactElement | null {
  const t = useT();
  const count = useGateLists(({ copy }) => copy.elsewhere.people);
  return count ? (
    <Text variant="small" muted centred>
      {t('gate.elsewhere', { count })}
    </Text>
  ) : null;
}

export function InsideScreen(): ReactElement {
  const t = useT();
  const { items, loadedAt } = insideList.use();
  const gateId = useSession((session) => session.account?.gate?.id);
  const [query, setQuery] = useState('');
  const [onlyOverdue, setOnlyOverdue] = useState(false);
  const overdue = useServerTime((now) => items.filter(dueBefore(now)).length);
  const { rows: everyone, hold } = useSteadyRows(items);
  const matches = useSearch(everyone, query, rowIndex);
  const rows = onlyOverdue ? matches.filter(({ item }) => dueBefore(serverNow())(item)) : matches;
  const rewinding = useRewind<SteadyRow<Visit>>(`${onlyOverdue} ${query}`);
  const own = useMemo(() => items.filter((visit) => visit.gate_id === gateId), [items, gateId]);
  const firstOfOthers = rows.find(({ item }) => item.gate_id !== gateId);
  const people = items.reduce((count, visit) => count + visit.party_size, 0);

  const [topHeight, setTopHeight] = useState(0);
  const messages = useWrites((writes) =>
    Object.keys(writes)
      .filter((id) => writes[id]?.failure)
      .join(),
  );
  // When rows do have to move, a tap that was aimed before the move must not land after it.
  const arrangement = [topHeight, messages, ...everyone.map((row) => row.id)].join();

  function holdWithoutTakingTheTouch(): boolean {
    hold();
    return false;
  }

  return (
    <Screen title={loadedAt === null ? t('tab.inside') : t('gate.insideTitle', { count: people })}>
      <ListTop
        list={insideList}
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
      >
        <View style={layout.pair}>
          <View style={layout.lead}>
            <SearchInput label={t('gate.findInside')} value={query} onChangeText={setQuery} />
          </View>
          <Toggle
            label={`${t('gate.overdueFilter')} ${overdue}`}
            value={onlyOverdue}
            onChange={setOnlyOverdue}
          />
        </View>
        {onlyOverdue && <CloseOverdue visits={own} />}
      </ListTop>
      <View style={layout.fill} onStartShouldSetResponderCapture={holdWithoutTakingTheTouch}>
        <Rows
          {...rewinding}
          list={insideList}
          empty={t(query || onlyOverdue ? 'gate.noMatch' : 'gate.noneInside')}
          data={rows}
          renderItem={({ item: row }) => (
            <View style={layout.column}>
              {row === firstOfOthers && <GroupHeading>{t('gate.otherWalkUps')}</GroupHeading>}
              <InsideRow visit={row.item} gone={row.gone} hold={hold} />
            </View>
          )}
          ListFooterComponent={Elsewhere}
        />
        <TapShield after={arrangement} />
      </View>
      <View style={layout.page}>
        <Confirmation />
      </View>
    </Screen>
  );
}
