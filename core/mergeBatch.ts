import { MAX_PAGE_BYTES } from './limits';
import { merge } from './merge';
import type { CountEvent, Entity, RecordOf, SyncRecord } from './records';
import { bytesAsJson } from './screening';
import { undoChain } from './tally';
import { hasSeen } from './versions';

export type FindRecord = <E extends Entity>(entity: E, id: string) => RecordOf<E> | undefined;

/** What the server stores for one push. Every device then pulls these records. */
export function mergeBatch(batch: SyncRecord[], findStored: FindRecord): SyncRecord[] {
  const merged = new Map<string, SyncRecord>();
  const find = ((entity, id) => merged.get(`${entity}:${id}`) ?? findStored(entity, id)) as FindRecord;
  // A device prunes the Events that its own Tally cannot undo, and the winner of a fork may lead back to them.
  const mayLackUndos = new Set<string>();

  function take(pushed: SyncRecord): void {
    const stored = find(pushed.entity, pushed.id);
    const { record, conflict } = merge(stored, pushed);
    merged.set(`${pushed.entity}:${pushed.id}`, record);
    if (isFork(stored, pushed)) mayLackUndos.add(pushed.id);
    if (conflict) take(conflict);
  }

  batch.forEach(take);
  // A Tally that came a push ahead of its Events could not be followed back then.
  for (const record of batch) {
    if (record.entity === 'event' && !merged.has(`tally:${record.projectId}`))
      mayLackUndos.add(record.projectId);
  }
  for (const event of undoableIn(mayLackUndos, find)) merged.set(`event:${event.id}`, event);
  return [...merged.values()];
}

function isFork(a: SyncRecord | undefined, b: SyncRecord): boolean {
  return a?.entity === 'tally' && b.entity === 'tally' && !hasSeen(a, b) && !hasSeen(b, a);
}

/** At most a page's worth, so that a small push cannot cost a large write. */
function* undoableIn(projectIds: Set<string>, find: FindRecord): Generator<CountEvent, void> {
  let room = MAX_PAGE_BYTES;
  for (const projectId of projectIds) {
    const tally = find('tally', projectId);
    for (const event of tally ? undoChain(tally, (id) => find('event', id)) : []) {
      room -= bytesAsJson(event);
      if (room < 0) return;
      yield event;
    }
  }
}
