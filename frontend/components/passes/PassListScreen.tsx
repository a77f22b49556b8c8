import { PASS_STATUSES, type Pass } from '@estate-pass/contract';
import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { dotted, layout } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { StatusLine } from '@/components/ui/StatusLine';
import { GroupHeading, Text } from '@/components/ui/Text';
import { useDates, useT } from '@/hooks/useWording';
import { visitorName } from '@/stores/names';
import { passList } from '@/stores/passes';

const byStatusThenNewest = (a: Pass, b: Pass): number =>
  PASS_STATUSES.indexOf(a.status) - PASS_STATUSES.indexOf(b.status) || (a.id < b.id ? 1 : -1);

const PassRow = memo(function PassRow({
  pass,
  opensGroup,
}: {
  pass: Pass;
  opensGroup: boolean;
}): ReactElement {
  const t = useT();
  const dates = useDates();
  const { status } = pass;
  return (
    <View style={layout.column}>
      {opensGroup && (
        <GroupHeading>
          {t(status === 'arrived_pending' ? 'passes.waitingForYou' : `status.${status}`)}
        </GroupHeading>
      )}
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
  const passes = useMemo(() => [...items].sort(byStatusThenNewest), [items]);
  return (
    <Screen title={t('tab.passes')}>
      <ListTop list={passList}>
        <Button label={t('passes.new')} onPress={() => router.navigate('/pass/new')} />
      </ListTop>
      <Rows
        list={passList}
        empty={t('passes.empty')}
        data={passes}
        renderItem={({ item, index }) => (
          <PassRow pass={item} opensGroup={item.status !== passes[index - 1]?.status} />
        )}
      />
    </Screen>
  );
}
