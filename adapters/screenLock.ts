import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock, Unsubscribe } from '@/core/ports/device';

import { lifecycle } from './lifecycle';

let holds = 0;

function hold(): Unsubscribe {
  const tag = `hookrow-${++holds}`;
  // A browser may say no, in battery saver for one. The screen then sleeps as usual.
  const granted = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );
  return () => void granted.then((held) => (held ? deactivateKeepAwake(tag) : undefined));
}

export const screenLock: ScreenLock = {
  keepAwake() {
    let release = hold();
    // Browsers drop the lock when the tab is hidden.
    const unsubscribe = lifecycle.onPhase((phase) => {
      if (phase !== 'active') return;
      release();
      release = hold();
    });
    return () => {
      unsubscribe();
      release();
    };
  },
};
