import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const ticks$ = observable(0);
setInterval(() => ticks$.set((ticks) => ticks + 1), 5000);

function timeAgo(at: number, now: number): string {
  const age = now - at;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  if (age < 2 * DAY) return '1 day ago';
  if (age < 30 * DAY) return `${Math.floor(age / DAY)} days ago`;
  return new Date(at).toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** "2 min ago", kept up to date. `time` may read observables. */
export function useTimeAgo(time: () => number | null): string | null {
  return useValue(() => {
    const at = time();
    ticks$.get();
    return at === null ? null : timeAgo(at, Date.now());
  });
}
