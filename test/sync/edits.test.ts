import { expect, vi } from 'vitest';

import type { Tally } from '@/core/records';

import { runScenarios, saveCounter, sync } from './pair';

const step = (text: string) => ({ text, fromRow: 1, toRow: 1 });

runScenarios({
  async 'five-pending'({ a, id, meet, rows }) {
    a.tap(id, 5);
    await vi.waitFor(() => expect(a.account.state$.peek()).toMatchObject({ pending: 5, status: 'offline' }));
    await meet();
    expect(a.account.state$.peek()).toMatchObject({ pending: 0, status: 'idle' });
    expect(rows()).toEqual([45]);
  },

  async 'sixty-undos'({ a, b, id, meet, rows }) {
    a.tap(id, 60);
    await meet();
    const undone = Array.from({ length: 60 }, () => a.counting.undo(id)!.id);
    await meet();
    expect(rows()).toEqual([40]);
    for (const device of [a, b]) {
      const flagged = device.counting.history(id).filter(({ deleted }) => deleted);
      expect(flagged.map((event) => event.id)).toEqual(undone);
    }
  },

  async 'undo takes back a rollover that the other device counted'({ a, b, id, meet, rows, total }) {
    a.counters.setRepeat(id, { rows: 4, repeats: null, startsAfter: 0 });
    a.tap(id, 4);
    await meet();
    const undone = b.counting.undo(id);
    await meet();
    expect([rows(), total(a.work(id).project.repeatCounterId)]).toEqual([[43], 10]);
    expect(a.counting.history(id)[0]).toEqual({ ...undone, deleted: true });
  },

  async 'rename-vs-count'({ a, b, id, rowId, meet, rows }) {
    a.tap(id, 5);
    b.projects.edit(id, { name: 'Pram blanket' });
    saveCounter(b, id, { name: 'Round', kind: 'row' }, rowId);
    await meet();
    const { project, counters } = a.work(id);
    expect([project.name, counters[0]!.name, rows()]).toEqual(['Pram blanket', 'Round', [45]]);
  },

  async 'notes-clash'({ a, b, id, meet, answer }) {
    a.projects.edit(id, { notes: '4 mm hook' });
    b.projects.edit(id, { notes: '5 mm hook' });
    await meet();
    expect(a.work(id).project.notes).toBe('5 mm hook');
    expect(a.offers(id)).toMatchObject([
      { differences: ['notes'], conflict: { loser: { notes: '4 mm hook' } } },
    ]);

    answer(b, 'useOther');
    await meet();
    expect([a.work(id).project.notes, a.offers(id)]).toEqual(['4 mm hook', []]);
  },

  async 'delete-vs-count'({ a, b, id, meet, rows }) {
    b.projects.setDeleted(id, true);
    a.tap(id, 5);
    await meet();
    await vi.waitFor(() => {
      expect(a.glances$.lists.peek()).toMatchObject({ active: [], deleted: [id] });
      expect(a.widgetSnapshots.at(-1)).toBeNull();
    });

    b.projects.setDeleted(id, false);
    await meet();
    expect([a.work(id).project.deleted, rows()]).toEqual([false, [45]]);
  },

  async 'a later rename does not undo a delete'({ a, b, id, meet }) {
    b.projects.setDeleted(id, true);
    a.projects.edit(id, { name: 'Pram blanket' });
    await meet();
    expect(a.work(id).project).toMatchObject({ name: 'Pram blanket', deleted: true });
  },

  async 'a deleted step asks no question'({ a, b, id, meet }) {
    a.pattern.saveStep(id, undefined, step('Chain 20'));
    await meet();
    const stepId = a.work(id).steps[0]!.id;
    a.pattern.saveStep(id, stepId, step('Chain 22'));
    b.pattern.saveStep(id, stepId, step('Chain 24'));
    await meet();
    expect(a.offers(id)).toHaveLength(1);
    b.pattern.remove(id, 'step', stepId);
    await meet();
    expect(a.offers(id)).toEqual([]);
  },

  async 'future-clock'({ a, b, id, clock, meet, rows }) {
    clock.aheadOnA = 365 * 24 * 3_600_000;
    a.tap(id);
    await sync(a, b);
    b.tap(id);
    await meet();
    expect(rows()).toEqual([42]);
  },

  async poison({ a, b, id, inOrder, meet }) {
    a.pattern.saveStep(id, undefined, step('x'.repeat(501)));
    a.tap(id, 5);
    await sync(...inOrder, ...inOrder);
    const [refused] = a.work(id).steps;
    expect(a.account.state$.peek()).toMatchObject({
      pending: 0,
      rejected: [{ record: refused, reason: 'text: This is 501 characters long. The limit is 500.' }],
    });
    expect([a.row(id), b.row(id), b.work(id).steps]).toEqual([45, 45, []]);

    a.pattern.saveStep(id, refused!.id, step('Chain 20'));
    await meet();
    expect(a.account.state$.rejected.peek()).toEqual([]);
  },

  async 'names-and-cycle'({ a, b, id, meet }) {
    const left = saveCounter(a, id, { name: 'Left' });
    const right = saveCounter(a, id, { name: 'Right' });
    await meet();
    saveCounter(a, id, { name: 'Sleeve' });
    saveCounter(a, id, { name: 'Left', max: 2, parentCounterId: right }, left);
    saveCounter(b, id, { name: 'Sleeve' });
    saveCounter(b, id, { name: 'Right', max: 2, parentCounterId: left }, right);
    await meet();

    const links = ({ counts }: Pick<Tally, 'counts'>) =>
      [left, right].map((counterId) => counts[counterId]?.parentCounterId ?? null);
    const names = a.work(id).counters.map(({ name }) => name);
    expect(names.slice(-2)).toEqual(['Sleeve', 'Sleeve (2)']);
    expect(links(a.work(id))).toEqual([null, left]);
    expect(a.offers(id).map(({ conflict }) => links(conflict.loser as Tally))).toEqual([[right, null]]);
  },
});
