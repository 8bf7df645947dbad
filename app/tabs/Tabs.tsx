import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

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

/** In a browser the other tab only lies behind this one, where the Tab key would still reach its controls. */
function Scene({ children }: PropsWithChildren): ReactNode {
  const { key } = useRoute();
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={[styles.scene, !isCurrent && styles.behind]}>{children}</View>;
}

export function Tabs(): ReactNode {
  const hasSidebar = useHasSidebar();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={({ state }) => !hasSidebar && <AppTabBar current={state.routeNames[state.index] as TabName} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
});
