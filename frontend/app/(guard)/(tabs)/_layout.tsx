import type { ReactElement } from 'react';
import { RoleTabs, type Tab } from '@/components/shell/RoleTabs';

const TABS: Tab[] = [
  { route: 'expected', label: 'expected', icon: 'time-outline' },
  { route: 'inside', label: 'inside', icon: 'people-outline' },
  { route: 'log', label: 'log', icon: 'list-outline' },
  { route: 'gate-settings', label: 'settings', icon: 'settings-outline' },
];

export default function GuardTabs(): ReactElement {
  return <RoleTabs tabs={TABS} />;
}
