import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useHasSidebar } from '@/helpers/useHasSidebar';

import type { TabName, TabRoutes } from '../navigation/routes';
import { AppTabBar } from './AppTabBar';
import { ProjectList } from './dashboard/ProjectList';
import { Welcome } from './dashboard/Welcome';
import { SettingsScreen } from './settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

function DashboardScreen(): ReactNode {
  return useHasSidebar() ? <Welcome /> : <ProjectList />;
}

export function Tabs(): ReactNode {
  const hasSidebar = useHasSidebar();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !hasSidebar && <AppTabBar current={state.routeNames[state.index] as TabName} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
