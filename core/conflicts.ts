import { changedIds, countOf, withTotal } from './chain';
import { differences } from './merge';
import type { Conflict, Tally, VersionedRecord } from './records';
import { hasSeen, isLater } from './versions';
import type { Work } from './work';

/** A version that lost, as it is offered back. */
export interface Offer {
  conflict: Conflict;
  current: VersionedRecord;
  /** Counter ids for a Tally, and otherwise field names. */
  differences: string[];
  /** Both devices' counting added up, where that is exact. */
  sum: Sum | null;
}

type Sum = Pick<Tally, 'counts' | 'taps'>;

/** The Conflicts that wait for an answer, latest first. */
export function offersOf(work: Work): Offer[] {
  const unanswered = work.conflicts.filter(({ answered }) => !answered);
  return unanswered
    .flatMap((conflict) => offerOf(work, conflict) ?? [])
    .sort((a, b) => (isLater(a.conflict.loser, b.conflict.loser) ? -1 : 1));
}

function offerOf(work: Work, conflict: Conflict): Offer | null {
  const { loser } = conflict;
  const current = currentVersion(work, loser);
  if (!current || current.deleted || hasSeen(current, loser)) return null;
  const overtaken = work.conflicts.some(
    ({ loser: other }) =>
      other !== loser && other.entity === loser.entity && other.id === loser.id && hasSeen(other, loser),
  );
  if (overtaken) return null;

  const sum = current.entity === 'tally' && loser.entity === 'tally' ? addBoth(current, loser) : null;
  const offer = { conflict, current, differences: differences(current, loser), sum };
  return offer.differences.length > 0 || sum ? offer : null;
}

function currentVersion(work: Work, { entity, id }: VersionedRecord): VersionedRecord | undefined {
  if (entity === 'project' || entity === 'tally') return work[entity];
  return work[`${entity}s`].find((record) => record.id === id);
}

/** Adds the taps that only `loser` knows of. Null where that would be a guess, or would add nothing. */
function addBoth(winner: Tally, loser: Tally): Sum | null {
  if (winner.setBy !== loser.setBy) return null;
  const taps = { ...winner.taps };
  const missing = new Map<string, number>();
  for (const [by, booked] of Object.entries(loser.taps)) {
    if ((loser.seen[by] ?? 0) <= (winner.seen[by] ?? 0)) continue;
    for (const [id, net] of Object.entries(booked)) {
      missing.set(id, (missing.get(id) ?? 0) + net - (winner.taps[by]?.[id] ?? 0));
    }
    taps[by] = booked;
  }

  let counts = winner.counts;
  for (const [id, net] of missing) {
    const total = countOf(counts, id).total + net;
    if (total < 0) return null;
    counts = withTotal(counts, id, total);
  }
  return changedIds(winner.counts, counts).length > 0 ? { counts, taps } : null;
}
