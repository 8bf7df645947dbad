import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dark } from '@/constants/palette';
import { useTheme } from '@/helpers/theme';
import { useHasSidebar } from '@/helpers/useHasSidebar';
import { EASE, useReducedMotion } from '@/helpers/useMotion';

import { COUNTER_OPTIONS, CounterScreen } from '../project/CounterScreen';
import { Pedal } from '../project/Pedal';
import { Sidebar } from '../tabs/Sidebar';
import { Tabs } from '../tabs/Tabs';
import { linking } from './linking';
import type { Routes } from './routes';
import { loadSheets, SheetRoute } from './SheetRoute';

const PRELOAD_SHEETS_AFTER_MS = 150;

const Stack = createStackNavigator<Routes>();

const timing = (duration: number) => ({ animation: 'timing', config: { duration, easing: EASE } }) as const;

/** The card stays put. Sheet moves its own parts with the transition's progress. */
const SHEET: StackNavigationOptions = {
  presentation: 'transparentModal',
  gestureEnabled: false,
  cardStyle: { flex: 1 },
  cardStyleInterpolator: () => ({}),
  transitionSpec: { open: timing(260), close: timing(220) },
};

export function Navigation(): ReactNode {
  const { colors } = useTheme();
  const hasSidebar = useHasSidebar();
  const isStill = useReducedMotion();
  const theme = useMemo(() => {
    const base = colors === dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors]);

  useEffect(() => {
    const timer = setTimeout(loadSheets, PRELOAD_SHEETS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Pedal />
      <View style={styles.panes}>
        {hasSidebar && <Sidebar />}
        <View role="main" style={styles.main}>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              cardStyle: styles.main,
              animation: isStill ? 'none' : undefined,
            }}
          >
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Counter" component={CounterScreen} options={COUNTER_OPTIONS} />
            <Stack.Screen
              name="Sheet"
              component={SheetRoute}
              options={{ ...SHEET, animation: isStill ? 'none' : 'fade' }}
            />
          </Stack.Navigator>
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
