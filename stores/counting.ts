import { applyMove, type Move } from '@/core/counting';
import type { CountEvent, SyncRecord } from '@/core/records';
import { latestFirst } from '@/core/retention';
import { advance, retreat, undoChain } from '@/core/tally';
import { isEditable } from '@/core/work';

import type { Ledger } from './ledger';

export type Source = CountEvent['source'];

export interface Counting {
  /** Gives the Event, or nothing if no count changed. `alongside` is saved as part of the same action. */
  move(projectId: string, move: Move, source: Source, alongside?: SyncRecord[]): CountEvent | undefined;
  /** Gives the Event that it took back. */
  undo(projectId: string): CountEvent | undefined;
  /** The Events that undo would take back, latest first. */
  undoable(projectId: string): Iterable<CountEvent>;
  history(projectId: string): CountEvent[];
}

export function createCounting(ledger: Ledger): Counting {
  function undoable(projectId: string): Iterable<CountEvent> {
    const work = ledger.work(projectId);
    if (!work || !isEditable(work)) return [];
    return undoChain(work.tally, (id) => ledger.folder(projectId)?.find('event', id)?.record);
  }

  return {
    move(projectId, move, source, alongside = []) {
      const work = ledger.work(projectId);
      if (!work || !isEditable(work)) return undefined;
      const tally = ledger.revise(work.tally);
      const { action, counterId } = move;
      const happening = { id: ledger.newId(), by: tally.by, action, counterId, source, at: ledger.now() };
      const moved = advance(tally, applyMove(work, move), happening);
      ledger.commit(moved ? [...alongside, moved.event, moved.tally] : alongside);
      return moved?.event;
    },
    undo(projectId) {
      const work = ledger.work(projectId);
      const [event] = undoable(projectId);
      if (!work || !event) return undefined;
      const tally = ledger.revise(work.tally);
      const counter =
        event.action === 'deleteCounter' && ledger.folder(projectId)?.find('counter', event.counterId);
      ledger.commit([
        ...(counter ? [ledger.withDeleted(counter.record, false)] : []),
        { ...event, deleted: true },
        retreat(tally, event, tally.by, ledger.newId()),
      ]);
      return event;
    },
    undoable,
    history: (projectId) => latestFirst(ledger.folder(projectId)?.records('event') ?? []),
  };
}
