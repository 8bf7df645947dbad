import { UNDO_DEPTH } from './limits';
import type { CountEvent, Tally } from './records';
import { undoChain } from './tally';

const MAX_UNSENT = 5000;

export function latestFirst(events: CountEvent[]): CountEvent[] {
  return [...events].reverse().sort((a, b) => b.at - a.at);
}

/** The Events that a device no longer needs: all but the undo chain, the newest 100 others and the unsent. */
export function expiredEvents(
  tally: Tally,
  events: CountEvent[],
  isUnsent: (id: string) => boolean,
): CountEvent[] {
  const byId = new Map(events.map((event) => [event.id, event]));
  // The Tally can arrive a batch ahead of its Events, and until they do its chain cannot be told.
  if (tally.undosLeft > 0 && !byId.has(tally.lastEventId ?? '')) return [];

  const chain = new Set(undoChain(tally, (id) => byId.get(id)));
  const older = latestFirst(events.filter((event) => !chain.has(event))).slice(UNDO_DEPTH);
  const spared = new Set(older.filter(({ id }) => isUnsent(id)).slice(0, MAX_UNSENT));
  return older.filter((event) => !spared.has(event));
}
