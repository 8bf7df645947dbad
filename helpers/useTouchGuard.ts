import { use } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { AppContext } from './appContext';

/** False for a press that came from a keyboard or a screen reader. */
export function isTouch({ nativeEvent }: Partial<GestureResponderEvent>): boolean {
  // In a browser, Enter on a tab or a switch gives the bare key event.
  if (!nativeEvent) return false;
  return 'detail' in nativeEvent ? nativeEvent.detail !== 0 : 'changedTouches' in nativeEvent;
}

/** Gives a check for touch handlers: whether the lock is on, in which case it also says so. */
export function useTouchGuard(): () => boolean {
  const app = use(AppContext);
  return () => {
    if (!app?.locked$.peek()) return false;
    app.prompts.toast('Locked');
    return true;
  };
}
