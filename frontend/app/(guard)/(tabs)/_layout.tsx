import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/shell/RoleTabs';
import { useWaitingCount } from '@/hooks/useWaitingCount';
import { expectedList } from '@/stores/gate-lists';

export default function GuardTabs(): ReactElement {
  const waiting = useWaitingCount(expectedList);
  return (
    <RoleTabs
      tabs={[
        { route: 'expected', label: 'expected', icon: 'time-outline', waiting },
        { route: 'inside', label: 'inside', icon: 'people-outline' },
        { route: 'log', label: 'log', icon: 'list-outline' },
        { route: 'gate-settings', label: 'settings', icon: 'settings-outline' },
      ]}
    />
  );
}
