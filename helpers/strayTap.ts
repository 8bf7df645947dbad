const DOUBLE_TAP = { ms: 350, distance: 16 };

export interface Release {
  currentTarget: unknown;
  timeStamp: number;
  /** A browser numbers the clicks of a series in `detail`. */
  nativeEvent: { pageX: number; pageY: number; detail?: number };
}

let last = { control: null as unknown, at: -Infinity, x: 0, y: 0 };

/** Whether this is the second half of a double tap, landing on something that the first half brought up. */
export function isStrayTap({ currentTarget: control, timeStamp: at, nativeEvent }: Release): boolean {
  const { pageX: x, pageY: y, detail } = nativeEvent;
  const isSecond =
    detail !== 1 && at - last.at < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.distance;
  if (isSecond && control !== last.control) return true;
  last = { control, at, x, y };
  return false;
}
