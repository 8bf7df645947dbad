import { describe, expect, test } from 'vitest';

import { openDevice } from '../support/device';
import { startStandIn } from '../sync/backends';
import { offlineDevice, pairAtRow40, sync } from '../sync/pair';
import { copyOf, tapSlowly, undoDepth } from './reading';

test.each(['signed out', 'signed in', 'offline'])(
  'a tap writes little at row 5,000 with 200 projects: %s',
  async (standing) => {
    const device = await offlineDevice(await startStandIn());
    if (standing !== 'signed out') await device.signIn('maker@example.com');
    for (let project = 1; project < 200; project++) device.tap(device.newProject(), 25);
    const id = device.newProject();
    device.tap(id, 5000);
    if (standing === 'signed in') await sync(device);
    await device.saved();

    // These taps run past the most unsent Events that a device keeps.
    const taps: string[][] = [];
    device.storage.onWrite = (key, value = '') => taps.at(-1)!.push(key + value);
    while (taps.length < 300) {
      taps.push([]);
      await tapSlowly(device, id, 1);
      if (standing === 'signed in') await sync(device);
    }
    const sizes = taps.map((writes) => writes.join('').length).sort((a, b) => a - b);
    const mostKeys = Math.max(...taps.map((writes) => writes.length));
    expect(mostKeys).toBeLessThanOrEqual(standing === 'signed in' ? 7 : 5);
    expect(sizes.at(-1)).toBeLessThan(9000);
  },
);

test('a tap reads no other project, and wakes only those who watch its own', async () => {
  const device = await openDevice();
  const [id, otherId] = [device.newProject(), device.newProject()];
  const touched: string[] = [];
  Object.defineProperty(device.work(otherId).project, 'notes', { get: () => touched.push('other') });
  device.ledger.works$[id]!.onChange(() => touched.push('counts'));
  device.ledger.works$[otherId]!.onChange(() => touched.push('the other project'));
  device.tap(id, 2);
  expect(touched).toEqual(['counts', 'counts']);
});

describe('retention', () => {
  test('keeps the 100 Events that undo needs and the newest 100 others', async () => {
    const device = await openDevice();
    const id = device.newProject();
    await tapSlowly(device, id, 1001);
    const copy = await copyOf(device);
    const rows = copy.counting.history(id).map(({ after }) => after[copy.work(id).rowId]!.total);
    expect(rows).toEqual(Array.from({ length: 200 }, (_, age) => 1001 - age));
    expect(undoDepth(copy, id)).toBe(100);
    expect(device.storage.size()).toBeLessThan(30_000);
  });

  test('keeps the undo chain even when its clock was behind', async () => {
    const { a, b, id, clock, meet } = await pairAtRow40(await startStandIn());
    b.tap(id, 300);
    await meet();
    clock.aheadOnA = -86_400_000;
    a.tap(id, 150);
    await meet();
    expect([undoDepth(a, id), undoDepth(b, id)]).toEqual([100, 100]);
  });

  test('keeps up to 5,000 more while they are unsent, and lets them go once sent', async () => {
    const { a, id, meet } = await pairAtRow40(await startStandIn());
    a.tap(id, 5461);
    await a.saved();
    expect((await copyOf(a)).counting.history(id)).toHaveLength(5200);
    await meet();
    expect((await copyOf(a)).counting.history(id)).toHaveLength(200);
  });

  test('after sign-out, lets the unsent go a few pages at a time', async () => {
    const { a, id } = await pairAtRow40(await startStandIn());
    a.tap(id, 1000);
    await a.account.signOut();
    await a.saved();
    const keys = a.storage.values.size;
    await tapSlowly(a, id, 1);
    expect(a.storage.values.size).toBe(keys + 1 - 3);
    await tapSlowly(a, id, 20);
    expect(a.counting.history(id)).toHaveLength(200);
  });

  test('prunes nothing partway through a pull', async () => {
    const { a, b, id } = await pairAtRow40(await startStandIn());
    a.tap(id, 1200);
    await sync(a);
    const kept: number[] = [];
    b.carry = ({ send }) => {
      if (kept.length > 0) b.tap(id);
      kept.push(b.counting.history(id).length);
      return send();
    };
    await sync(b);
    expect([...kept.slice(0, 3), b.counting.history(id).length]).toEqual([40, 540, 1041, 200]);
  });
});
