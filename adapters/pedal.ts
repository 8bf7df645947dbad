import { useKeyEventListener } from 'expo-key-event';

import { COUNTING_KEYS } from '@/constants/keys';
import type { UsePedal } from '@/core/ports/device';

export const usePedal: UsePedal = (active, onPedal) => {
  useKeyEventListener(
    ({ key, repeat, altKey, ctrlKey, metaKey }) => {
      if (active && COUNTING_KEYS.includes(key) && !(repeat || altKey || ctrlKey || metaKey)) onPedal();
    },
    // The library reports `repeat` only together with the modifiers.
    { listenOnMount: active, captureModifiers: true, preventReload: true },
  );
};
