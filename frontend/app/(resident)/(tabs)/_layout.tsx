import type { ReactElement } from 'react';
import { RoleTabs, type Tab } from '@/components/shell/RoleTabs';

const TABS: Tab[] = [
  { route: 'passes', label: 'passes', icon: 'ticket-outline' },
  { route: 'household', label: 'household', icon: 'people-outline' },
  { route: 'unit', label: 'unit', icon: 'home-outline' },
  { route: 'settings', label: 'settings', icon: 'settings-outline' },
];

export default function ResidentTabs(): ReactElement {
  return <RoleTabs tabs={TABS} />;
}
