import assert from 'node:assert/strict';

import { changedIds } from '@/core/chain';
import { counterForm } from '@/core/forms';
import { COUNTER_KINDS } from '@/core/limits';
import { piecesCounterOf, type Work } from '@/core/work';
import { answerConflict } from '@/stores/sync/answers';

import type { Device } from '../../support/device';
import { weighted, type Dice } from './dice';
import type { Deed } from './oracle';

const TAP: Deed = { kind: 'tap' };

const DEEDS = weighted({
  countRows: 24,
  countOther: 10,
  subtract: 5,
  undo: 8,
  answer: 10,
  goTo: 1,
  reset: 1,
  pieceDone: 1,
  setRepeat: 2,
  endRepeat: 1,
  saveCounter: 4,
  deleteCounter: 1,
  editProject: 4,
  setStatus: 1,
  deleteProject: 1,
  saveStep: 4,
  moveStep: 1,
  saveMarker: 2,
  deleteStepOrMarker: 1,
});

/** Does one thing that a person can do to a project. */
export function doSomething(device: Device, work: Work, dice: Dice): Deed | void {
  const { counting, counters, projects, pattern } = device;
  const { id, deleted, status } = work.project;
  const text = () => `Text ${dice.below(1000)}`;
  const someId = (records: { id: string }[]): string | undefined => dice.pick(records)?.id;
  const oldOrNew = (records: { id: string }[]) => (dice.chance(0.7) ? someId(records) : undefined);
  const counterId = someId(work.counters) ?? work.rowId;

  if (deleted) return projects.setDeleted(id, false);
  if (status === 'finished') return projects.setStatus(id, 'active');

  switch (dice.pick(DEEDS)) {
    case 'countRows':
      device.tap(id, dice.pick([1, 1, 1, 2, 3, 12]));
      return TAP;
    case 'countOther':
      device.tap(id, 1 + dice.below(4), counterId);
      return TAP;
    case 'subtract':
      counting.move(id, { action: 'subtract', counterId }, 'voice');
      return TAP;
    case 'undo': {
      const { action = '', by } = counting.undo(id) ?? {};
      return ['add', 'subtract', 'deleteCounter'].includes(action) && by === device.work(id).tally.by
        ? TAP
        : undefined;
    }
    case 'answer': {
      const offer = dice.pick(device.offers(id));
      if (!offer) return;
      const answer = offer.sum && dice.chance(0.7) ? 'addBoth' : dice.pick(['keep', 'useOther'] as const);
      answerConflict(device.ledger, id, offer.conflict.id, answer);
      if (answer === 'addBoth')
        assert.deepEqual(changedIds(device.work(id).tally.counts, offer.sum!.counts), []);
      return { kind: answer === 'addBoth' ? 'sum' : 'set', answered: offer.conflict.loser };
    }
    case 'goTo':
      return void counting.move(id, { action: 'goTo', counterId: work.rowId, total: dice.below(60) }, 'tap');
    case 'reset':
      return void counting.move(id, { action: 'reset', counterId }, 'tap');
    case 'pieceDone': {
      const pieces = piecesCounterOf(work);
      if (!pieces) return projects.edit(id, { piecesTarget: 12 });
      return void counting.move(id, { action: 'pieceDone', counterId: pieces.id }, 'tap');
    }
    case 'setRepeat':
      return counters.setRepeat(id, { rows: 2 + dice.below(4), repeats: 8, startsAfter: dice.below(3) });
    case 'endRepeat':
      return counters.endRepeat(id);
    case 'saveCounter': {
      const edited = oldOrNew(work.counters);
      const { data } = counterForm(work, edited).safeParse({
        name: text(),
        kind: dice.pick(COUNTER_KINDS),
        max: dice.pick(['', '2', '3', '6']),
        parentCounterId: oldOrNew(work.counters) ?? '',
        restartsEachRow: dice.chance(0.5),
      });
      return data && counters.save(id, edited, data);
    }
    case 'deleteCounter':
      counters.remove(id, counterId);
      return TAP;
    case 'editProject':
      return projects.edit(id, dice.pick([{ name: text() }, { notes: text() }]));
    case 'setStatus':
      return projects.setStatus(id, dice.pick(['active', 'paused', 'finished'] as const));
    case 'deleteProject':
      return projects.setDeleted(id, true);
    case 'saveStep': {
      const row = work.steps.length + 1;
      return pattern.saveStep(id, oldOrNew(work.steps), { text: text(), fromRow: row, toRow: row });
    }
    case 'moveStep':
      return pattern.moveStep(id, someId(work.steps) ?? '', 0);
    case 'saveMarker': {
      const marker = { label: text(), row: 15, stitch: null, colour: '#8839ef', every: null, times: null };
      return pattern.saveMarker(id, oldOrNew(work.markers), marker);
    }
    case 'deleteStepOrMarker': {
      const record = dice.pick([...work.steps, ...work.markers]);
      return record && pattern.remove(id, record.entity, record.id);
    }
  }
}
