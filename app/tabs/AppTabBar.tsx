import type { ReactNode } from 'react';

import { TabBar } from '@/components/TabBar';
import type { IconName } from '@/constants/icons';

import type { TabName } from '../navigation/routes';
import { useGo } from '../navigation/useGo';

const TABS: { name: TabName; icon: IconName }[] = [
  { name: 'Dashboard', icon: 'home' },
  { name: 'Settings', icon: 'settings' },
];

export function AppTabBar({ current }: { current: TabName }): ReactNode {
  const go = useGo();
  return <TabBar tabs={TABS} current={current} onSelect={go.tab} onAdd={() => go.sheet('newProject')} />;
}
