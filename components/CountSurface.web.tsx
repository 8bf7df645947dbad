import { useRef, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';

import { followContact } from '@/helpers/contact';

import type { CountSurfaceProps } from './CountSurface';

/** A browser sends the click that belongs to a touch within this long of its release. */
const CLICK_LAG_MS = 500;

/** The pressed look outlasts the release, so that the quickest tap shows and its frame has only the count to draw. */
const AFTERGLOW_MS = 50;

const SURFACE: CSSProperties = {
  display: 'flex',
  flex: 1,
  minWidth: 0,
  borderRadius: 30,
  cursor: 'pointer',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  willChange: 'opacity',
};

/**
 * Follows the pointer itself, because a phone's browser sends no click after a slow press. Its keys are the
 * pedal's. It is no `button`, which a browser would style afresh in the frame of each count.
 */
export function CountSurface({ label, hint, disabled, onCount, children }: CountSurfaceProps): ReactNode {
  const [contact] = useState(followContact);
  const releasedAt = useRef(-Infinity);
  const afterglow = useRef<ReturnType<typeof setTimeout>>(undefined);

  function begin(event: PointerEvent<HTMLElement>): void {
    if (disabled || event.button !== 0) return;
    // Spares the tap the mouse events that a browser would send after it.
    event.preventDefault();
    contact.land(event.pointerId, event);
    clearTimeout(afterglow.current);
    event.currentTarget.style.opacity = '0.82';
  }

  function end(event: PointerEvent<HTMLElement>): void {
    releasedAt.current = event.timeStamp;
    const { style } = event.currentTarget;
    clearTimeout(afterglow.current);
    afterglow.current = setTimeout(() => (style.opacity = ''), AFTERGLOW_MS);
    if (contact.lift(event.pointerId, event) && event.type === 'pointerup') onCount(true);
  }

  return (
    <div
      role="button"
      tabIndex={disabled ? -1 : 0}
      aria-label={label}
      aria-description={hint}
      aria-disabled={disabled}
      style={SURFACE}
      onPointerDown={begin}
      onPointerUp={end}
      onPointerCancel={end}
      onPointerLeave={end}
      onContextMenu={(event) => event.preventDefault()}
      // A click with no touch before it comes from a screen reader.
      onClick={({ detail, timeStamp }) =>
        !disabled && (detail === 0 || timeStamp - releasedAt.current > CLICK_LAG_MS) && onCount(false)
      }
    >
      {children}
    </div>
  );
}
