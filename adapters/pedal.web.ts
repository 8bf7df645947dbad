import { useEffect } from 'react';

import { COUNTING_KEYS, PRESS_KEYS } from '@/constants/keys';
import type { UsePedal } from '@/core/ports/device';

const otherFocusedControl = (): HTMLElement | null =>
  document.querySelector(':is(button, input, select, [role=tab]):focus:not([data-counts], :disabled)');

export const usePedal: UsePedal = (active, onPedal) => {
  useEffect(() => {
    if (!active) return undefined;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };

    function onKey(event: KeyboardEvent): void {
      const key = event.key === ' ' ? 'Space' : event.key;
      if (!COUNTING_KEYS.includes(key) || event.altKey || event.ctrlKey || event.metaKey) return;
      if (PRESS_KEYS.includes(key) && otherFocusedControl()) return;
      // Left to itself, the browser would also click the big button, over and over while Enter is held.
      event.preventDefault();
      if (event.type === 'keydown' && !event.repeat) onPedal();
    }

    // A touched control keeps focus, so after a touch on Undo a pedal that sends Enter would go on undoing.
    function releaseFocus(event: MouseEvent): void {
      if (event.detail > 0) setTimeout(() => listening.signal.aborted || otherFocusedControl()?.blur());
    }

    addEventListener('keydown', onKey, options);
    addEventListener('keyup', onKey, options);
    addEventListener('click', releaseFocus, options);
    return () => listening.abort();
  }, [active, onPedal]);
};
