import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { openDevice, type Device } from '../support/device';
import { startStandIn } from '../sync/backends';
import { pairAtRow40, sync, viewOf } from '../sync/pair';
import { undoDepth } from './reading';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Plays a story once for each key that `act` writes, killing the app as it comes to that key. */
async function killedAtEachKey(
  story: (interrupt: (device: Device, act: () => unknown) => Promise<void>) => Promise<void>,
) {
  let keys = 0;
  for (let wasCut = true; wasCut; keys++) {
    await story(async (device, act) => {
      await device.saved();
      device.storage.killAfter(keys);
      void act();
      await vi.advanceTimersByTimeAsync(900);
      wasCut = device.storage.isKilled();
      Object.assign(device.storage, { delayMs: 0, onWrite() {} });
      device.setOnline(false);
      await device.restart();
    });
  }
  expect(keys).toBeGreaterThan(2);
}

/** Acts at a person's pace, and tells each time that the new count has reached storage. */
async function repeatedly(device: Device, times: number, act: () => unknown, onSaved: () => unknown) {
  device.storage.onWrite = (key) => void (key.endsWith('/tally') && onSaved());
  for (let done = 0; done < times; done++) {
    act();
    await device.saved();
  }
}

test('a kill among taps leaves a row with all its undos, still unsent', () =>
  killedAtEachKey(async (interrupt) => {
    const { a, b, id, meet } = await pairAtRow40(await startStandIn());
    let saved = 40;
    await interrupt(a, () =>
      repeatedly(
        a,
        25,
        () => a.tap(id),
        () => saved++,
      ),
    );
    expect([a.row(id), undoDepth(a, id), a.pending()]).toEqual([saved, saved, saved - 40]);
    await meet();
    expect([b.row(id), undoDepth(b, id)]).toEqual([saved, saved]);
  }));

test('so does a kill while taps, and a push that is answered, wait for slow storage', () =>
  killedAtEachKey(async (interrupt) => {
    const { a, id } = await pairAtRow40(await startStandIn());
    a.tap(id, 19);
    a.carry = async ({ send }) => {
      a.carry = (call) => call.send();
      a.storage.delayMs = 100;
      a.tap(id);
      const answer = await send();
      a.tap(id, 25);
      return answer;
    };
    await interrupt(a, () => sync(a));
    expect([59, 60, 85]).toContain(a.row(id));
    expect(undoDepth(a, id)).toBe(a.row(id));
  }));

test('a kill among undos leaves the rest of them', () =>
  killedAtEachKey(async (interrupt) => {
    const device = await openDevice();
    const id = device.newProject();
    let saved = 22;
    device.tap(id, saved);
    await interrupt(device, () =>
      repeatedly(
        device,
        5,
        () => device.counting.undo(id),
        () => saved--,
      ),
    );
    expect([device.row(id), undoDepth(device, id)]).toEqual([saved, saved]);
  }));

test('a new project is there whole, or not at all', () =>
  killedAtEachKey(async (interrupt) => {
    const device = await openDevice();
    await interrupt(device, () => device.newProject({ piecesTarget: 12 }));
    expect([[], [3]]).toContainEqual(viewOf(device).map(({ counters }) => counters.length));
  }));

test('a counter is never deleted without the undo that brings it back', () =>
  killedAtEachKey(async (interrupt) => {
    const { a, id, stitchId } = await pairAtRow40(await startStandIn());
    await interrupt(a, () => a.counters.remove(id, stitchId));
    a.counting.undo(id);
    expect(a.work(id).counters).toHaveLength(2);
  }));

test('Add both is either done or still offered', () =>
  killedAtEachKey(async (interrupt) => {
    const { a, b, id, meet, answer, rows } = await pairAtRow40(await startStandIn());
    a.tap(id, 5);
    b.tap(id, 3);
    await meet();
    await interrupt(a, () => {
      answer(a, 'addBoth');
      a.tap(id);
    });
    expect([[49], [43, { other: 45, sum: 48 }]]).toContainEqual(rows());
  }));

test('a kill during a pull skips nothing', () =>
  killedAtEachKey(async (interrupt) => {
    const { a, b, id, meet } = await pairAtRow40(await startStandIn());
    a.tap(id, 30);
    a.newProject({ name: 'Shawl' });
    await sync(a);
    await interrupt(b, () => sync(b));
    expect(undoDepth(b, id)).toBe(b.row(id));
    await meet();
    expect([b.row(id), undoDepth(b, id)]).toEqual([70, 70]);
  }));

test('a kill after a server restore forgets nothing that has to go up again', () =>
  killedAtEachKey(async (interrupt) => {
    const { server, a, b, id, meet } = await pairAtRow40(await startStandIn());
    const restore = await server.backup();
    a.tap(id, 5);
    await sync(a);
    await restore();
    await interrupt(a, () => sync(a));
    await meet();
    expect([b.row(id), undoDepth(b, id)]).toEqual([45, 45]);
  }));
