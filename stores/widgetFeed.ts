import type { Observable } from '@legendapp/state';

import type { Lifecycle } from '@/core/ports/device';
import type { Widgets, WidgetSnapshot } from '@/core/ports/widgets';

import type { Glances } from './glances';

const REST_MS = 250;

function snapshotOf({ lists, byId }: Glances): WidgetSnapshot | null {
  const today = byId[lists.today ?? ''];
  if (!today) return null;
  const { projectId, name, row, percent, instruction } = today;
  return { projectId, name, row, percent, instruction, detail: today.pieces || today.repeat };
}

/** Hands the widgets each new snapshot at once, and in a burst of taps the latest one after a short rest. */
export function feedWidgets(glances$: Observable<Glances>, widgets: Widgets, lifecycle: Lifecycle): void {
  let shown: string | undefined;
  let rest: ReturnType<typeof setTimeout> | undefined;

  function update(): void {
    clearTimeout(rest);
    rest = undefined;
    const snapshot = snapshotOf(glances$.peek());
    const text = JSON.stringify(snapshot);
    if (text === shown) return;
    shown = text;
    // A widget that fails must not disturb counting. The next change brings it up to date.
    widgets.show(snapshot).catch(() => undefined);
    rest = setTimeout(update, REST_MS);
  }

  glances$.onChange(() => rest ?? update());
  // Android stops timers in the background, which is just when the widget comes into view.
  lifecycle.onPhase(update);
  update();
}
