import { isStrayTap, type Release } from './strayTap';

/** A touch that travels further than this is a swipe. */
const SWIPE_DISTANCE = 40;

interface Contact {
  land(id: number | string, event: Release): void;
  /** Whether lifting this contact completes a tap. */
  lift(id: number | string, event: Release): boolean;
}

/** Follows the latest finger alone, so that a resting hand neither counts nor keeps a tap from counting. */
export function followContact(): Contact {
  let latest: { id: number | string; x: number; y: number } | undefined;
  return {
    land(id, { nativeEvent }) {
      latest = { id, x: nativeEvent.pageX, y: nativeEvent.pageY };
    },
    lift(id, event) {
      if (latest?.id !== id) return false;
      const travel = Math.hypot(event.nativeEvent.pageX - latest.x, event.nativeEvent.pageY - latest.y);
      latest = undefined;
      return travel <= SWIPE_DISTANCE && !isStrayTap(event);
    },
  };
}
