import { changedIds, childOf, countOf, UNCOUNTED } from './chain';
import { restartsWithRow } from './counting';
import { UNDO_DEPTH } from './limits';
import type { CountEvent, Counts, Tally } from './records';
import { UNWRITTEN } from './versions';

type Happening = Pick<CountEvent, 'id' | 'by' | 'action' | 'counterId' | 'source' | 'at'>;

const TAPS: CountEvent['action'][] = ['add', 'subtract', 'deleteCounter'];
const SET_UP: CountEvent['action'][] = ['setRepeat', 'endRepeat', 'editCounter', 'deleteCounter'];

export function newTally(projectId: string, counts: Counts, setBy: string): Tally {
  const untouched = { countedAt: null, lastEventId: null, undosLeft: 0, taps: {} };
  return { entity: 'tally', id: projectId, ...UNWRITTEN, ...untouched, counts, setBy };
}

export function startingCounts(stitchCounterId: string): Counts {
  return { [stitchCounterId]: { ...UNCOUNTED, restartsEachRow: true } };
}

/** Moves a Tally to `counts`, with the one Event that can undo it. Null when there is nothing to write. */
export function advance(
  tally: Tally,
  counts: Counts,
  happening: Happening,
): { tally: Tally; event: CountEvent } | null {
  const changed = changedIds(tally.counts, counts);
  // Deleting an unlinked counter changes no count, yet undo has to bring the counter back.
  if (changed.length === 0 && happening.action !== 'deleteCounter') return null;
  if (!changed.every((id) => Number.isSafeInteger(countOf(counts, id).total))) return null;

  const pick = (from: Counts): Counts => Object.fromEntries(changed.map((id) => [id, countOf(from, id)]));
  const event: CountEvent = {
    entity: 'event',
    ...happening,
    projectId: tally.id,
    previousId: tally.lastEventId,
    before: pick(tally.counts),
    after: pick(counts),
    countedBefore: tally.countedAt,
    deleted: false,
  };
  return {
    event,
    tally: {
      ...withCounts(tally, event.after, event, event.by, event.id),
      countedAt: SET_UP.includes(event.action) ? tally.countedAt : event.at,
      lastEventId: event.id,
      undosLeft: Math.min(UNDO_DEPTH, tally.undosLeft + 1),
    },
  };
}

/** Takes back `event`, which is the Tally's latest. */
export function retreat(tally: Tally, event: CountEvent, by: string, freshId: string): Tally {
  return {
    ...withCounts(tally, event.before, event, by, freshId),
    countedAt: event.countedBefore,
    lastEventId: event.previousId,
    undosLeft: tally.undosLeft - 1,
  };
}

/**
 * Taps are booked on the lowest counter of a chain, whose total holds the whole chain's work. They then add up
 * in any order, which "next repeat" in the middle of a repeat would not. Anything but a tap starts a new book.
 */
function withCounts(tally: Tally, changes: Counts, event: CountEvent, by: string, freshId: string): Tally {
  const counts = { ...tally.counts, ...changes };
  const changed = Object.entries(changes);
  const relinked = changed.some(
    ([id, count]) => count.parentCounterId !== countOf(tally.counts, id).parentCounterId,
  );
  // Another writer may be undoing its own tap as well, and a sum would then take it off twice.
  const isOwnTap = TAPS.includes(event.action) && event.by === by;
  if (relinked || !isOwnTap) return { ...tally, counts, taps: {}, setBy: freshId };

  const booked = { ...tally.taps[by] };
  for (const [id, { total }] of changed) {
    if (childOf(counts, id) || restartsWithRow(counts, id)) continue;
    booked[id] = (booked[id] ?? 0) + total - countOf(tally.counts, id).total;
  }
  return { ...tally, counts, taps: { ...tally.taps, [by]: booked } };
}

/** The Events that undo can still take back, latest first. */
export function* undoChain(
  tally: Tally,
  find: (id: string) => CountEvent | undefined,
): Generator<CountEvent, void> {
  let id = tally.lastEventId;
  for (let left = tally.undosLeft; id && left > 0; left--) {
    const event = find(id);
    if (!event) return;
    yield event;
    id = event.previousId;
  }
}
