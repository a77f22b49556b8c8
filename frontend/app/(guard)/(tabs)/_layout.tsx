import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/shell/RoleTabs';
import { useWaitingCount } from '@/hooks/useWaitingCount';
import { useCheckIn } from '@/stores/check-in';
import { expectedList } from '@/stores/gate-lists';

const hasCar = (): boolean => useCheckIn.getState().digits !== '';

export default function GuardTabs(): ReactElement {
  const waiting = useWaitingCount(expectedList);
  return (
    <RoleTabs
      isBusy={hasCar}
      tabs={[
        { route: 'expected', label: 'expected', icon: 'time-outline', waiting },
        { route: 'inside', label: 'inside', icon: 'people-outline' },
        { route: 'log', label: 'log', icon: 'list-outline' },
        { route: 'gate-settings', label: 'settings', icon: 'settings-outline' },
      ]}
    />
  );
}
