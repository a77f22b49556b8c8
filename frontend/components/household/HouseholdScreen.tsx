import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListTop, Rows } from '@/components/shell/ListParts';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { dotted } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useWording';
import { householdList } from '@/stores/household';

export function HouseholdScreen(): ReactElement {
  const t = useT();
  const members = householdList.use((list) => list.items);
  return (
    <Screen title={t('tab.household')}>
      <ListTop list={householdList}>
        <Button label={t('household.add')} onPress={() => router.navigate('/member/new')} />
      </ListTop>
      <Rows
        list={householdList}
        empty={t('household.empty')}
        data={members}
        renderItem={({ item: member }) => (
          <LinkCard to={`/member/${member.id}`}>
            <Text variant="strong">{member.name}</Text>
            <Text variant="small" muted>
              {dotted(member.relation, member.plate)}
            </Text>
          </LinkCard>
        )}
      />
    </Screen>
  );
}
