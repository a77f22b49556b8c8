import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/shell/RoleTabs';
import { useWaitingCount } from '@/hooks/useWaitingCount';
import { passList } from '@/stores/passes';

export default function ResidentTabs(): ReactElement {
  const waiting = useWaitingCount(passList);
  return (
    <RoleTabs
      tabs={[
        { route: 'passes', label: 'passes', icon: 'ticket-outline', waiting },
        { route: 'household', label: 'household', icon: 'people-outline' },
        { route: 'unit', label: 'unit', icon: 'home-outline' },
        { route: 'settings', label: 'settings', icon: 'settings-outline' },
      ]}
    />
  );
}
