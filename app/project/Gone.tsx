import { StackActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

/** Leaves a project that is no longer there. A form with typed text may hold that up until it closes. */
export function Gone(): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  const depth = useNavigationState(
    ({ routes }) => routes.some((route) => route.key === key) && routes.length,
  );
  useEffect(() => {
    if (depth) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }));
  }, [depth, navigation]);
  return null;
}
