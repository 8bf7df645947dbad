import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { countOf, valueOf } from '@/core/chain';
import { counterForm } from '@/core/forms';
import { COUNTER_KINDS } from '@/core/limits';
import { syncRecord } from '@/core/records';
import { piecesCounterOf } from '@/core/work';

import { openProject, type Project } from './project';

const SEEDED = { seed: 20270109, numRuns: 100 };
const SET_UP = ['setRepeat', 'endRepeat', 'link', 'link', 'unlink', 'create', 'create', 'delete'] as const;

const deed = fc.record({
  what: fc.constantFrom(
    'add',
    'add',
    'add',
    'add',
    'add',
    'subtract',
    'subtract',
    'goTo',
    'reset',
    'pieceDone',
    ...SET_UP,
  ),
  which: fc.nat(),
  other: fc.nat(),
  size: fc.integer({ min: 1, max: 5 }),
  row: fc.nat(40),
});
type Deed = typeof deed extends fc.Arbitrary<infer T> ? T : never;

function carryOut(
  { device, id, work, sitting, goTo, setRepeat }: Project,
  { what, which, other, size, row }: Deed,
) {
  const { counters } = work();
  const counter = counters[which % counters.length]!;
  const pieces = piecesCounterOf(work());
  if (what === 'add' || what === 'subtract' || what === 'reset')
    sitting().move({ action: what, counterId: counter.id }, 'tap');
  else if (what === 'goTo') goTo(row);
  else if (what === 'pieceDone')
    void (pieces && sitting().move({ action: what, counterId: pieces.id }, 'tap'));
  else if (what === 'setRepeat') setRepeat(row % 6, size, other % 4 || null);
  else if (what === 'endRepeat') device.counters.endRepeat(id);
  else if (what === 'delete') device.counters.remove(id, counter.id);
  else {
    const edited = what === 'create' ? undefined : counter;
    const form = counterForm(work(), edited?.id).safeParse({
      name: edited?.name ?? `Counter ${which}`,
      kind: edited?.kind ?? COUNTER_KINDS[row % COUNTER_KINDS.length],
      max: String(size),
      parentCounterId: what === 'unlink' ? '' : counters[other % counters.length]!.id,
      restartsEachRow: row % 2 === 0,
    });
    if (form.success) device.counters.save(id, edited?.id, form.data);
  }
}

const countsOf = ({ work }: Project) =>
  Object.fromEntries(work().counters.map(({ id }) => [id, countOf(work().counts, id)]));

function expectSound({ work }: Project) {
  const { counts, tally } = work();
  expect(syncRecord.safeParse(tally).error).toBeUndefined();
  for (const count of Object.values(counts)) {
    expect(valueOf(count)).toBeGreaterThanOrEqual(0);
    if (!count.parentCounterId) continue;
    const carried = countOf(counts, count.parentCounterId).total * count.max!;
    expect(carried + valueOf(count)).toBe(Math.max(0, count.total - count.startsAfter));
  }
}

test('after any run of actions on any chains, undo restores each earlier state exactly', () =>
  fc.assert(
    fc.asyncProperty(fc.array(deed, { minLength: 20, maxLength: 60 }), async (deeds) => {
      const project = await openProject({ piecesTarget: 3 });
      const earlier = [];
      for (const each of deeds) {
        const before = {
          counts: countsOf(project),
          row: project.row(),
          event: project.work().tally.lastEventId,
        };
        carryOut(project, each);
        expectSound(project);
        if (SET_UP.some((what) => what === each.what)) expect(project.row()).toBe(before.row);
        if (project.work().tally.lastEventId === before.event)
          expect(countsOf(project)).toMatchObject(before.counts);
        else earlier.push(before.counts);
      }

      await project.device.saved();
      await project.device.restart();
      for (const counts of earlier.reverse()) {
        expect(project.undo()).toBeDefined();
        expect(countsOf(project)).toMatchObject(counts);
        expectSound(project);
      }
      expect(project.undo()).toBeUndefined();
    }),
    SEEDED,
  ));

/** The rules as a pin counter follows them: carry, borrow, and clear the wheels below. */
function turn(wheels: number[], maxes: number[], at: number, by: 1 | -1) {
  if (by < 0 && wheels.slice(at).every((value) => value === 0)) return;
  wheels.fill(0, 0, at);
  for (let wheel = at; ; wheel++) {
    const value = (wheels[wheel]! += by);
    if (value >= 0 && value !== maxes[wheel]) return;
    wheels[wheel] = by > 0 ? 0 : maxes[wheel]! - 1;
  }
}

test('a chain of any length counts as an odometer does', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 6 }),
      fc.array(fc.tuple(fc.nat(), fc.constantFrom(1, 1, -1)), { minLength: 30, maxLength: 60 }),
      async (maxes, turns) => {
        const project = await openProject();
        const names = [...maxes, null].map((_, wheel) => `Wheel ${wheel}`);
        for (let wheel = maxes.length; wheel >= 0; wheel--) {
          project.saveCounter(names[wheel]!, { max: maxes[wheel] ?? null, under: names[wheel + 1] });
        }
        const wheels = names.map(() => 0);
        for (const [which, by] of turns) {
          const at = which % 3 ? 0 : which % names.length;
          turn(wheels, maxes, at, by);
          project[by > 0 ? 'add' : 'subtract'](names[at]);
          expect(names.map(project.value)).toEqual(wheels);
        }
      },
    ),
    SEEDED,
  ));
