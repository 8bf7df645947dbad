import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SIDEBAR } from '@/constants/sizes';
import { themed } from '@/helpers/theme';

import { screenOf } from '../navigation/linking';
import type { TabName } from '../navigation/routes';
import { AppTabBar } from './AppTabBar';
import { ProjectList } from './dashboard/ProjectList';

export function Sidebar(): ReactNode {
  const root = use(NavigationContainerRefContext);
  const [tab, setTab] = useState<TabName>('Dashboard');

  useEffect(() => {
    function follow(): void {
      const state = root?.isReady() ? root.getRootState() : undefined;
      setTab(state && screenOf(state)?.name === 'Settings' ? 'Settings' : 'Dashboard');
    }
    follow();
    return root?.addListener('state', follow);
  }, [root]);

  return (
    <View role="navigation" aria-label="Projects" style={useStyles().sidebar}>
      <ProjectList inSidebar />
      <AppTabBar current={tab} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  sidebar: { width: SIDEBAR.width, backgroundColor: colors.sidebar },
}));
