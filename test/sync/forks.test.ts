import { expect } from 'vitest';

import { PAGE_SIZE } from '@/core/limits';
import type { Tally } from '@/core/records';
import { repeatOf } from '@/core/work';

import { undoDepth } from '../storage/reading';
import { offlineDevice, runScenarios, saveCounter, sync, type Pair } from './pair';

const FOUR_ROWS = { rows: 4, repeats: null, startsAfter: 0 };

async function fork({ a, b, id, meet }: Pair) {
  a.tap(id, 5);
  b.tap(id, 3);
  await meet();
}

runScenarios({
  async fork(pair) {
    await fork(pair);
    expect(pair.rows()).toEqual([43, { other: 45, sum: 48 }]);
  },

  async 'fork-ignored'(pair) {
    await fork(pair);
    pair.inOrder[0].tap(pair.id, 4);
    await pair.meet();
    expect(pair.rows()).toEqual([47, { other: 45, sum: 52 }]);
  },

  async 'undo goes all the way back on a device whose long run lost'({ a, b, id, meet }) {
    a.tap(id, 300);
    await sync(a);
    b.tap(id, 3);
    await meet();
    expect([a.row(id), undoDepth(a, id), undoDepth(b, id)]).toEqual([43, 43, 43]);
  },

  async 'so it does when the winner’s Events follow in a later push'({ a, b, id, meet }) {
    a.tap(id, 300);
    await sync(a);
    for (let row = 1; row <= PAGE_SIZE; row++)
      b.pattern.saveStep(id, undefined, { text: 'Turn', fromRow: row, toRow: row });
    b.tap(id, 3);
    await meet();
    expect([a.row(id), undoDepth(a, id), undoDepth(b, id)]).toEqual([43, 43, 43]);
  },

  async 'add-twice'(pair) {
    await fork(pair);
    pair.answer(pair.a, 'addBoth');
    pair.answer(pair.b, 'addBoth');
    await pair.meet();
    expect(pair.rows()).toEqual([48]);
  },

  async 'two-counters'({ a, b, id, stitchId, meet, answer, rows, total }) {
    a.tap(id, 5);
    b.tap(id, 3, stitchId);
    await meet();
    answer(a, 'addBoth');
    await meet();
    expect([rows(), total(stitchId)]).toEqual([[45], 3]);
  },

  async 'link-vs-count'({ a, b, id, rowId, meet, answer, rows }) {
    a.counters.setRepeat(id, FOUR_ROWS);
    b.tap(id, 5);
    await meet();
    expect(rows()).toEqual([45, { other: 40, sum: null }]);
    expect(repeatOf(a.work(id))).toBeNull();
    expect(a.work(id).counters.map(({ name }) => name)).toEqual(['Row', 'Stitches']);
    const { counts } = a.offers(id)[0]!.conflict.loser as Tally;
    expect(repeatOf({ counts, rowId })).toMatchObject(FOUR_ROWS);

    answer(b, 'useOther');
    await meet();
    expect(repeatOf(a.work(id))).toMatchObject(FOUR_ROWS);
  },

  async 'fork-equal'({ a, b, id, meet, rows }) {
    a.tap(id, 5);
    b.tap(id, 5);
    await meet();
    expect(rows()).toEqual([45]);
  },

  async 'fork-undo'(pair) {
    await fork(pair);
    const [device] = pair.inOrder;
    const rows = [1, 2, 3, 4].map(() => device.counting.undo(pair.id) && device.row(pair.id));
    expect(rows).toEqual([42, 41, 40, 39]);
    await pair.meet();
    // The fourth undo took back a tap from before the fork, so no sum is certain.
    expect(pair.rows()).toEqual([39, { other: 45, sum: null }]);
  },

  async 'double-undo'({ a, b, id, meet, rows }) {
    a.tap(id, 5);
    await meet();
    a.counting.undo(id);
    b.counting.undo(id);
    await meet();
    expect(rows()).toEqual([44]);
  },

  async 'an Event that both undid is not taken off twice by a sum'({ a, b, id, meet, rows }) {
    a.counting.undo(id);
    b.counting.undo(id);
    b.tap(id, 3);
    await meet();
    expect(rows()).toMatchObject([42, { other: 39 }]);
    expect(a.offers(id)[0]?.sum).toBeNull();
  },

  async 'Keep ends the question on both, and writes no count'(pair) {
    await fork(pair);
    const { tally } = pair.a.work(pair.id);
    pair.answer(pair.a, 'keep');
    await pair.meet();
    expect(pair.rows()).toEqual([43]);
    expect(pair.b.work(pair.id).tally).toEqual(tally);
  },

  async 'Use can be undone, from either device'(pair) {
    await fork(pair);
    pair.answer(pair.a, 'useOther');
    await pair.meet();
    expect(pair.rows()).toEqual([45]);
    pair.b.counting.undo(pair.id);
    await pair.meet();
    expect(pair.rows()).toEqual([43]);
  },

  async 'two different answers make one new question'(pair) {
    await fork(pair);
    pair.answer(pair.a, 'addBoth');
    pair.answer(pair.b, 'useOther');
    await pair.meet();
    expect(pair.rows()).toEqual([45, { other: 48, sum: null }]);
  },

  async 'Add both rolls repeats over'(pair) {
    const { a, b, id, meet, answer, rows, total } = pair;
    a.counters.setRepeat(id, { ...FOUR_ROWS, startsAfter: 3 });
    await meet();
    const { counterId } = repeatOf(a.work(id))!;
    a.tap(id, 1, counterId);
    b.tap(id, 5);
    await meet();
    expect(rows()).toEqual([45, { other: 43, sum: 48 }]);
    answer(b, 'addBoth');
    await meet();
    expect([rows(), total(counterId)]).toEqual([[48], 11]);
  },

  async 'Add both carries linked stitches into rows and repeats'(pair) {
    const { a, b, id, rowId, stitchId, meet, answer, rows, total } = pair;
    a.counters.setRepeat(id, FOUR_ROWS);
    saveCounter(a, id, { name: 'Stitches', kind: 'stitch', max: 6, parentCounterId: rowId }, stitchId);
    await meet();
    a.tap(id, 22, stitchId);
    b.tap(id, 5, stitchId);
    await meet();
    answer(a, 'addBoth');
    await meet();
    expect([rows(), total(stitchId) % 6, total(repeatOf(a.work(id))!.counterId)]).toEqual([[44], 3, 11]);
  },

  async 'Add both adds up three devices'({ server, email, a, b, id, meet, answer, rows }) {
    const c = await offlineDevice(server);
    await c.signIn(email);
    await sync(c);
    a.tap(id, 5);
    b.tap(id, 3);
    c.tap(id, 10);
    await sync(c);
    await meet();
    answer(a, 'addBoth');
    await meet();
    answer(b, 'addBoth');
    await meet();
    expect(rows()).toEqual([58]);
  },

  async 'Add both is absent after Go to row'({ a, b, id, rowId, meet, rows }) {
    a.counting.move(id, { action: 'goTo', counterId: rowId, total: 87 }, 'tap');
    b.tap(id, 3);
    await meet();
    expect(rows()).toEqual([43, { other: 87, sum: null }]);
  },

  async 'Add both is absent where it would fall below 0'({ a, b, id, meet, rows }) {
    for (let undo = 0; undo < 30; undo++) a.counting.undo(id);
    for (let undo = 0; undo < 20; undo++) b.counting.undo(id);
    await meet();
    expect(rows()).toEqual([20, { other: 10, sum: null }]);
  },
});
