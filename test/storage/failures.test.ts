import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { openDevice } from '../support/device';
import { startStandIn } from '../sync/backends';
import { pairAtRow40, sync } from '../sync/pair';
import { copyOf, tapSlowly, undoDepth } from './reading';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Projects at these rows, the idlest first. */
async function deviceWith(...rows: number[]) {
  const device = await openDevice();
  const ids = rows.map(() => device.newProject()).reverse();
  ids.forEach((id, index) => device.tap(id, rows[index]));
  await device.saved();
  const { storage, cupboard } = device;
  return { device, storage, ids, id: ids.at(-1)!, problem: () => cupboard.vault.problem$.peek() };
}

test('a failed write is reported, and retried until it succeeds', async () => {
  const { device, storage, id, problem } = await deviceWith(5);
  storage.failsToWrite = () => true;
  await tapSlowly(device, id, 30);
  await vi.advanceTimersByTimeAsync(60_000);
  expect([problem(), device.row(id), (await copyOf(device)).row(id)]).toEqual(['failed', 35, 5]);

  storage.failsToWrite = () => false;
  await vi.advanceTimersByTimeAsync(2000);
  const copy = await copyOf(device);
  expect([problem(), copy.row(id), undoDepth(copy, id)]).toEqual([null, 35, 35]);
});

test('a page of history that cannot be written costs no saved undo, and holds up no other project', async () => {
  const { device, storage, ids, id } = await deviceWith(5, 20);
  storage.failsToWrite = (key) => key.includes('/events.');
  for (const each of ids.toReversed()) await tapSlowly(device, each, 1);
  const copy = await copyOf(device);
  expect([copy.row(id), undoDepth(copy, id), copy.row(ids[0]!)]).toEqual([20, 20, 6]);
});

test('full storage with no history to spare is reported, and retried until there is room', async () => {
  const { device, storage, id, problem } = await deviceWith(5);
  const before = new Map(storage.values);
  storage.capacity = storage.size();
  await tapSlowly(device, id, 3);
  expect([problem(), device.row(id), storage.values]).toEqual(['full', 8, before]);

  storage.capacity = Infinity;
  await vi.advanceTimersByTimeAsync(2000);
  expect([problem(), (await copyOf(device)).row(id)]).toEqual([null, 8]);
});

test('full storage gives up the oldest history of the idlest project, and no more than it needs', async () => {
  const { device, storage, ids, id, problem } = await deviceWith(90, 90, 50);
  storage.capacity = storage.size();
  await tapSlowly(device, id, 30);
  const copy = await copyOf(device);
  expect(problem()).toBe('trimmed');
  expect(ids.map(copy.row)).toEqual([90, 90, 80]);
  expect(ids.map((each) => undoDepth(copy, each))).toEqual([50, 90, 80]);
});

test('history stays when giving it up makes no room', async () => {
  const { device, storage, ids, id, problem } = await deviceWith(90, 90, 5);
  storage.capacity = 0;
  await tapSlowly(device, id, 5);
  await vi.advanceTimersByTimeAsync(600_000);
  const copy = await copyOf(device);
  expect(problem()).toBe('full');
  expect(ids.map((each) => undoDepth(copy, each))).toEqual([70, 90, 5]);
});

test('a pull into full storage saves its counts', async () => {
  const { a, b, id, meet } = await pairAtRow40(await startStandIn());
  a.tap(id, 160);
  await meet();
  const fresh = a.newProject();
  a.tap(fresh, 150);
  b.storage.capacity = b.storage.size();
  await sync(a, b);
  expect(await b.saved()).toBe(true);
  expect([id, fresh].map((await copyOf(b)).row)).toEqual([200, 150]);
});
