import {
  CURRENT_GROUPS,
  endOfDay,
  isCurrent,
  LIMITS,
  PASS_STATUSES,
  type Pass,
} from '@estate-pass/contract';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { dotted, layout } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { StatusLine } from '@/components/ui/StatusLine';
import { GroupHeading, Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { useDates, useT, useZone } from '@/hooks/useWording';
import { visitorName } from '@/stores/names';
import { passList } from '@/stores/passes';

const GROUPS = [...new Set([...CURRENT_GROUPS, ...PASS_STATUSES, 'older'] as const)];
type Group = (typeof GROUPS)[number];

/** Past passes beyond the first page form one last group, so Show more only ever adds below. */
function grouped(passes: Pass[], dayEnd: number): { id: string; pass: Pass; group: Group }[] {
  const rows = passes.map((pass, place) => {
    const isLater = pass.status === 'expected' && Date.parse(pass.window_start) >= dayEnd;
    const isOlder = place >= LIMITS.pageSize && !isCurrent(pass.status);
    return {
      id: pass.id,
      pass,
      group: isLater ? 'later' : isOlder ? 'older' : pass.status,
    } as const;
  });
  return rows.sort(
    (a, b) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) || (a.id < b.id ? 1 : -1),
  );
}

function headingOf(t: TFunction, group: Group): string {
  if (group === 'arrived_pending') return t('passes.waitingForYou');
  return t(group === 'later' || group === 'older' ? `passes.${group}` : `status.${group}`);
}

const PassRow = memo(function PassRow({
  pass,
  opens,
}: {
  pass: Pass;
  opens?: Group;
}): ReactElement {
  const t = useT();
  const dates = useDates();
  const { status } = pass;
  return (
    <View style={layout.column}>
      {opens && <GroupHeading>{headingOf(t, opens)}</GroupHeading>}
      <LinkCard to={`/pass/${pass.id}`}>
        <StatusLine status={status}>{visitorName(pass)}</StatusLine>
        <Text variant="small" muted>
          {dotted(pass.gate_name, dates.window(pass.window_start, pass.window_end))}
        </Text>
      </LinkCard>
    </View>
  );
});

export function PassListScreen(): ReactElement {
  const t = useT();
  const items = passList.use((list) => list.items);
  const zone = useZone();
  const dayEnd = useServerTime((now) => endOfDay(now, zone));
  const rows = useMemo(() => grouped(items, dayEnd), [items, dayEnd]);
  return (
    <Screen title={t('tab.passes')}>
      <ListTop list={passList}>
        <Button label={t('passes.new')} onPress={() => router.navigate('/pass/new')} />
      </ListTop>
      <Rows
        list={passList}
        empty={t('passes.empty')}
        data={rows}
        renderItem={({ item: { pass, group }, index }) => (
          <PassRow pass={pass} opens={group === rows[index - 1]?.group ? undefined : group} />
        )}
      />
    </Screen>
  );
}
