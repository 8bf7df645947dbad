import type { RepeatPlan } from '@/core/counting';
import type { CounterDetails } from '@/core/forms';
import type { Counter } from '@/core/records';
import { UNWRITTEN } from '@/core/versions';
import { nextOrder, repeatOf, type Work } from '@/core/work';

import type { Counting } from './counting';
import type { Ledger } from './ledger';

export interface Counters {
  /** Edits the counter `id`, or adds one. */
  save(projectId: string, id: string | undefined, details: CounterDetails): void;
  remove(projectId: string, id: string): void;
  setRepeat(projectId: string, plan: RepeatPlan): void;
  endRepeat(projectId: string): void;
}

export function newCounter(
  ledger: Ledger,
  fields: Pick<Counter, 'id' | 'projectId' | 'name' | 'kind' | 'order'>,
): Counter {
  return ledger.revise({ entity: 'counter', ...UNWRITTEN, ...fields });
}

export function createCounters(ledger: Ledger, counting: Counting): Counters {
  const stored = (projectId: string, id: string): Counter | undefined =>
    ledger.folder(projectId)?.find('counter', id)?.record;

  /** What has to be saved for the project to have its own repeat counter. */
  function repeatCounterOf({ project, counters }: Work): Counter[] {
    const id = project.repeatCounterId;
    const counter = stored(project.id, id);
    if (counter) return counter.deleted ? [ledger.withDeleted(counter, false)] : [];
    return [
      newCounter(ledger, {
        id,
        projectId: project.id,
        name: 'Repeat',
        kind: 'repeat',
        order: nextOrder(counters),
      }),
    ];
  }

  return {
    save(projectId, id = ledger.newId(), { name, kind, ...rules }) {
      const work = ledger.work(projectId);
      if (!work) return;
      const before = stored(projectId, id);
      const counter = before
        ? ledger.revise({ ...before, name, kind })
        : newCounter(ledger, { id, projectId, name, kind, order: nextOrder(work.counters) });
      const isSame = before?.name === name && before.kind === kind;
      const restartsEachRow = rules.restartsEachRow && kind === 'stitch' && id !== work.rowId;
      const move = { action: 'editCounter', counterId: id, rules: { ...rules, restartsEachRow } } as const;
      counting.move(projectId, move, 'tap', isSame ? [] : [counter]);
    },
    remove(projectId, id) {
      const counter = stored(projectId, id);
      if (!counter || counter.deleted || id === ledger.work(projectId)?.rowId) return;
      counting.move(projectId, { action: 'deleteCounter', counterId: id }, 'tap', [
        ledger.withDeleted(counter, true),
      ]);
    },
    setRepeat(projectId, plan) {
      const work = ledger.work(projectId);
      if (!work) return;
      const linked = repeatOf(work);
      const counterId = linked?.counterId ?? work.project.repeatCounterId;
      counting.move(
        projectId,
        { action: 'setRepeat', counterId, plan },
        'tap',
        linked ? [] : repeatCounterOf(work),
      );
    },
    endRepeat(projectId) {
      const work = ledger.work(projectId);
      const repeat = work && repeatOf(work);
      if (repeat) counting.move(projectId, { action: 'endRepeat', counterId: repeat.counterId }, 'tap');
    },
  };
}
