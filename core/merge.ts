import { changedIds } from './chain';
import type { Conflict, RecordOf, SyncRecord, VersionedRecord } from './records';
import { hasSeen, isLater, isVersioned, projectIdOf } from './versions';

/** The fields in which a person would notice a loss. A list's order is not worth a question. */
const VISIBLE_FIELDS = {
  project: ['name', 'type', 'status', 'targetRows', 'piecesTarget', 'notes'],
  counter: ['name', 'kind'],
  step: ['text', 'fromRow', 'toRow'],
  marker: ['label', 'row', 'stitch', 'colour', 'every', 'times'],
} as const satisfies { [E in Exclude<VersionedRecord['entity'], 'tally'>]: (keyof RecordOf<E>)[] };

export type VisibleField = (typeof VISIBLE_FIELDS)[keyof typeof VISIBLE_FIELDS][number];

/** Where two versions of a record visibly differ: counter ids for a Tally, and otherwise field names. */
export function differences<R extends VersionedRecord>(a: R, b: R): string[] {
  if (a.entity === 'tally') return changedIds(a.counts, (b as RecordOf<'tally'>).counts);
  return VISIBLE_FIELDS[a.entity].filter((field) => a[field as keyof R] !== b[field as keyof R]);
}

interface Merged {
  record: SyncRecord;
  /** The version that lost unseen. Merge it like a pushed record, as it may be stored already. */
  conflict?: Conflict;
}

/** What the server stores when `pushed` arrives and it holds `stored`, of the same entity and id. */
export function merge(stored: SyncRecord | undefined, pushed: SyncRecord): Merged {
  if (stored?.entity === 'event' && pushed.entity === 'event') {
    return { record: { ...stored, deleted: stored.deleted || pushed.deleted } };
  }
  if (stored?.entity === 'conflict' && pushed.entity === 'conflict') {
    return { record: { ...stored, answered: stored.answered || pushed.answered } };
  }
  return stored && isVersioned(stored) && isVersioned(pushed)
    ? mergeVersions(stored, pushed)
    : { record: pushed };
}

function mergeVersions(stored: VersionedRecord, pushed: VersionedRecord): Merged {
  const [winner, loser] = isLater(pushed, stored) ? [pushed, stored] : [stored, pushed];
  const deletedAt = Math.max(stored.deletedAt, pushed.deletedAt);
  // A delete and a Restore in the same millisecond leave the record standing.
  const deleted = [stored, pushed].every((side) => side.deletedAt < deletedAt || side.deleted);
  const record = { ...winner, deleted, deletedAt };
  if (hasSeen(winner, loser) || differences(winner, loser).length === 0) return { record };

  const id = `${loser.entity}:${loser.id}:${loser.updatedAt}:${loser.by}`;
  // `deleted` is no part of a version. Left out, it cannot make two Conflicts of one id differ.
  const lost = { ...loser, deleted: false, deletedAt: 0 };
  return {
    record,
    conflict: { entity: 'conflict', id, projectId: projectIdOf(loser), loser: lost, answered: false },
  };
}
