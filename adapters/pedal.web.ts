import { useEffect } from 'react';

import { COUNTING_KEYS, PRESS_KEYS } from '@/constants/keys';
import type { UsePedal } from '@/core/ports/device';

const CONTROL = ':is(button, input, select, [role=tab])';
const TOUCHABLE = '#root :is(button, [role=tab])';

// A touched control keeps focus, or gets it back from its sheet. A pedal that sends Enter must not press it.
let touched: HTMLElement | null = null;
let isHeld = false;
addEventListener(
  'pointerdown',
  ({ target }) => {
    isHeld = true;
    if (target instanceof Element) touched = target.closest<HTMLElement>(TOUCHABLE) ?? touched;
  },
  true,
);
for (const end of ['pointerup', 'pointercancel']) addEventListener(end, () => (isHeld = false), true);
addEventListener('keydown', ({ key }) => key === 'Tab' && (touched = null), true);

function isForAnotherControl(key: string): boolean {
  const focused = document.querySelector(`${CONTROL}:focus:not(:disabled)`);
  return PRESS_KEYS.includes(key) && focused !== null && focused !== touched;
}

export const usePedal: UsePedal = (active, onPedal) => {
  useEffect(() => {
    if (!active) return undefined;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };

    function onKey(event: KeyboardEvent): void {
      const key = event.key === ' ' ? 'Space' : event.key;
      if (!COUNTING_KEYS.includes(key) || event.altKey || event.ctrlKey || event.metaKey) return;
      if (isForAnotherControl(key)) return;
      // Left to itself, the browser would also click the big button, over and over while Enter is held.
      event.preventDefault();
      releaseTouched();
      if (event.type === 'keydown' && !event.repeat) onPedal();
    }

    addEventListener('keydown', onKey, options);
    addEventListener('keyup', onKey, options);
    // This follows React's own listener, so a control that has opened a sheet keeps its focus to come back to.
    document.getElementById('root')?.addEventListener('click', releaseTouched, { signal: listening.signal });
    return () => listening.abort();
  }, [active, onPedal]);
};

/** Once it has let go, the control takes keys again when it is given focus on purpose. */
function releaseTouched(): void {
  // Losing focus would end a press in progress, such as the hold that opens the lock.
  if (isHeld) return;
  touched?.blur();
  touched = null;
}
