import { useNavigationState, useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Calls back as soon as the screen leaves the stack. It stays mounted for a while after that, sliding out. */
export function useOnLeaving(onLeaving: () => void): void {
  const { key } = useRoute();
  const isInStack = useNavigationState(({ routes }) => routes.some((route) => route.key === key));
  useLayoutEffect(() => (isInStack ? onLeaving : undefined), [isInStack, onLeaving]);
}
