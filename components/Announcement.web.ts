import { createElement, type CSSProperties, type ReactNode } from 'react';

/** A browser announces the roles `alert` and `status` by itself. */
export function useAnnouncement(): void {}

const UNSEEN: CSSProperties = {
  position: 'absolute',
  width: 1,
  height: 1,
  contain: 'strict',
  clipPath: 'inset(50%)',
};

export function Announcement({ text }: { text: string }): ReactNode {
  return createElement('div', { role: 'status', 'aria-live': 'polite', style: UNSEEN }, text);
}
