import { isEditable, repeatOf, rowOf, type Work } from '@/core/work';

import type { Sitting } from './sitting';
import type { Stores } from './stores';
import type { VoiceTarget } from './voice/voice';

/** What each spoken command does to the project in hand. */
export function spokenCommands({ ledger, counting, feel }: Stores, sitting: Sitting): VoiceTarget {
  const { projectId } = sitting;

  function count(action: 'add' | 'subtract', counterId: string): 'done' | 'unchanged' {
    return sitting.move({ action, counterId }, 'voice') ? 'done' : 'unchanged';
  }

  function countedLast({ counters, rowId }: Work): string {
    for (const { action, counterId } of counting.undoable(projectId)) {
      const isTap = action === 'add' || action === 'subtract' || action === 'goTo';
      if (isTap && counters.some(({ id }) => id === counterId)) return counterId;
    }
    return rowId;
  }

  function refuse<T>(reason: T): T {
    feel('refused');
    return reason;
  }

  return {
    row() {
      const work = ledger.work(projectId);
      return work ? rowOf(work) : 0;
    },
    carryOut(command) {
      const work = ledger.work(projectId);
      if (!work || !isEditable(work)) return refuse('finished');
      switch (command) {
        case 'nextRow':
          return count('add', work.rowId);
        case 'next':
          return count('add', sitting.pickedId(work));
        case 'back':
          return count('subtract', countedLast(work));
        case 'nextRepeat': {
          const id = repeatOf(work)?.counterId ?? work.counters.find(({ kind }) => kind === 'repeat')?.id;
          return id ? count('add', id) : refuse('no-repeat');
        }
        case 'undo':
          return sitting.undo() ? 'done' : 'nothing-to-undo';
      }
    },
    stopped: () => feel('back'),
  };
}
