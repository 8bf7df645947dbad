import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIDEBAR } from '@/constants/sizes';
import { themed } from '@/helpers/theme';

import { screenOf } from '../navigation/linking';
import { useRootState } from '../navigation/useRootState';
import { AppTabBar } from './AppTabBar';
import { ProjectList } from './dashboard/ProjectList';

export function Sidebar(): ReactNode {
  const state = useRootState();
  const tab = state && screenOf(state)?.name === 'Settings' ? 'Settings' : 'Dashboard';
  const isCovered = state?.routes.at(-1)?.name === 'Sheet';

  return (
    <View role="navigation" aria-label="Projects" aria-hidden={isCovered} style={useStyles().sidebar}>
      <ProjectList inSidebar />
      <AppTabBar current={tab} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  sidebar: { width: SIDEBAR.width, backgroundColor: colors.sidebar },
}));
