import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useStackDepth } from './useStackDepth';

/** Leaves a project that is no longer there. A form with typed text may hold that up until it closes. */
export function Gone(): ReactNode {
  const navigation = useNavigation();
  const depth = useStackDepth();
  useEffect(() => {
    if (depth) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }));
  }, [depth, navigation]);
  return null;
}
