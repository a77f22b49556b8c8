import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EventRow } from '@/components/events/EventRow';
import { EmptyList, ListTop, Retry, Rows, ShowMore } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { layout } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { StatusLine } from '@/components/ui/StatusLine';
import { GroupHeading, Text } from '@/components/ui/Text';
import { useDates, useT } from '@/hooks/useWording';
import type { ListStore } from '@/stores/list-store';
import { claimList, historyList, requestList } from '@/stores/unit';

interface SectionProps<Item> {
  title: string;
  empty: string;
  list: ListStore<Item>;
  children(item: Item): ReactElement;
}

function Section<Item>({ title, empty, list, children }: SectionProps<Item>): ReactElement {
  const { items, failure } = list.use();
  return (
    <>
      <GroupHeading>{title}</GroupHeading>
      <Retry failure={failure} retry={list.refresh} />
      {items.length === 0 ? <EmptyList list={list} text={empty} /> : items.map(children)}
      <ShowMore list={list} />
    </>
  );
}

function Records(): ReactElement {
  const t = useT();
  const dates = useDates();
  return (
    <View style={layout.column}>
      <Section title={t('unit.claims')} empty={t('unit.noClaims')} list={claimList}>
        {(claim) => (
          <LinkCard key={claim.id} to={`/claim/${claim.id}`}>
            <StatusLine status={claim.status}>{claim.title}</StatusLine>
            <Text variant="small" muted>
              {t('unit.updated', { time: dates.moment(claim.updated_at) })}
            </Text>
          </LinkCard>
        )}
      </Section>
      <Section title={t('unit.requests')} empty={t('unit.noRequests')} list={requestList}>
        {(request) => (
          <LinkCard key={request.id} to={`/request/${request.id}`}>
            <StatusLine status={request.status}>{request.subject}</StatusLine>
            <Text variant="small" muted>
              {t('unit.from', { name: request.tenant_name })}
            </Text>
          </LinkCard>
        )}
      </Section>
      <GroupHeading>{t('unit.history')}</GroupHeading>
    </View>
  );
}

export function UnitScreen(): ReactElement {
  const t = useT();
  const events = historyList.use((list) => list.items);
  return (
    <Screen title={t('tab.unit')}>
      <ListTop list={historyList} />
      <Rows
        list={historyList}
        empty={t('unit.noHistory')}
        data={events}
        renderItem={({ item }) => <EventRow event={item} />}
        ListHeaderComponent={Records}
      />
    </Screen>
  );
}
