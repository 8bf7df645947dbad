import type { Widgets } from '@/core/ports/widgets';

/** A browser has no widgets. */
export function createWidgets(): Widgets | undefined {
  return undefined;
}
