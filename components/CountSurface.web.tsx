import { useRef, type CSSProperties, type PointerEvent, type ReactNode } from 'react';

import { SWIPE_DISTANCE } from '@/constants/sizes';
import { isStrayTap } from '@/helpers/strayTap';

import type { CountSurfaceProps } from './CountSurface';

/** A browser sends the click that belongs to a touch within this long of its release. */
const CLICK_LAG_MS = 500;

const SURFACE: CSSProperties = {
  display: 'flex',
  flex: 1,
  minWidth: 0,
  padding: 0,
  border: 0,
  borderRadius: 30,
  background: 'none',
  cursor: 'pointer',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  willChange: 'opacity',
};

/** Follows the pointer itself, because a phone's browser sends no click after a slow press. */
export function CountSurface({ label, disabled, onCount, children }: CountSurfaceProps): ReactNode {
  const press = useRef<{ id: number; x: number; y: number }>(null);
  const releasedAt = useRef(-Infinity);

  function begin({ button, pointerId, clientX, clientY, currentTarget }: PointerEvent<HTMLElement>): void {
    if (disabled || button !== 0) return;
    press.current = { id: pointerId, x: clientX, y: clientY };
    currentTarget.style.opacity = '0.82';
  }

  function end(event: PointerEvent<HTMLElement>): void {
    const { type, pointerId, clientX, clientY, timeStamp, currentTarget } = event;
    const start = press.current;
    if (start?.id !== pointerId) return;
    press.current = null;
    releasedAt.current = timeStamp;
    currentTarget.style.opacity = '';
    const isSwipe = Math.hypot(clientX - start.x, clientY - start.y) > SWIPE_DISTANCE;
    if (type === 'pointerup' && !isSwipe && !isStrayTap(event)) onCount(true);
  }

  return (
    <button
      type="button"
      data-counts
      aria-label={label}
      disabled={disabled}
      style={SURFACE}
      onPointerDown={begin}
      onPointerUp={end}
      onPointerCancel={end}
      onPointerLeave={end}
      onContextMenu={(event) => event.preventDefault()}
      // A click with no touch before it comes from a screen reader.
      onClick={({ detail, timeStamp }) =>
        (detail === 0 || timeStamp - releasedAt.current > CLICK_LAG_MS) && onCount(false)
      }
    >
      {children}
    </button>
  );
}
