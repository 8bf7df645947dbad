import { NavigationContainerRefContext, type NavigationState } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

/** The stack of screens, for what stands outside the navigator. Undefined until that is ready. */
export function useRootState(): NavigationState | undefined {
  const root = use(NavigationContainerRefContext);
  const [state, setState] = useState<NavigationState>();
  useEffect(() => {
    const follow = (): void => setState(root?.isReady() ? root.getRootState() : undefined);
    follow();
    return root?.addListener('state', follow);
  }, [root]);
  return state;
}
