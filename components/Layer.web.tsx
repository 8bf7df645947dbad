import { useEffect, useReducer, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';

import type { LayerProps } from './Layer';

export { Fragment as LayerProvider } from 'react';

/** The controls that opened each layer that is still on screen, the outermost first. */
let openers: (Element | null)[] = [];

/** Holds focus inside a sheet, and returns it afterwards. */
export function Layer({ label, covered, onEscape, children }: LayerProps): ReactNode {
  const [chain] = useState(() => [...openers, document.activeElement]);
  const [isShown, onShow] = useReducer(() => true, false);
  const content = useRef<HTMLDivElement>(null);

  // The sheet beneath pulls focus back from a field with autoFocus, until this one has been shown.
  useEffect(() => {
    if (isShown) content.current?.querySelector<HTMLElement>('[data-autofocus=true]')?.focus();
  }, [isShown]);

  // Modal returns focus too, but not past a field with autoFocus, nor when one sheet has replaced another.
  useEffect(() => {
    openers = chain;
    return () => {
      if (openers !== chain) return;
      const standing = chain.filter((opener) => opener?.isConnected);
      const outer = (openers = standing.slice(0, -1));
      // After Modal's own attempt, but before any further touch or key, which a timer could come after.
      queueMicrotask(() => openers === outer && (standing.at(-1) as HTMLElement | undefined)?.focus());
    };
  }, [chain]);

  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onEscape} onShow={onShow}>
      <div ref={content} style={{ display: 'contents' }}>
        {children}
      </div>
    </Modal>
  );
}

/** Lifts its children over every layer. */
export function Topmost({ children }: PropsWithChildren): ReactNode {
  return createPortal(
    <div style={{ position: 'fixed', inset: '0 0 auto', zIndex: 10_000 }}>{children}</div>,
    document.body,
  );
}
