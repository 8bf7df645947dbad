import { expect } from 'vitest';

import { SyncFailure } from '@/core/ports/sync';
import type { SyncRecord } from '@/core/records';

import type { Call, Device } from '../support/device';
import { offlineDevice, onNextPush, runScenarios, sync, viewOf, type Pair } from './pair';

const lost = () => Promise.reject(new SyncFailure('offline'));

async function pushFiveUnanswered({ a, id }: Pair) {
  a.tap(id, 5);
  onNextPush(a, ({ send }) => send().then(lost));
  await sync(a);
  expect(a.pending()).toBe(5);
}

/** Syncs on a line that carries one call of this name, and loses the rest. */
async function syncCutAfterOne(device: Device, name: Call['name']) {
  let calls = 0;
  device.carry = (call) => (call.name === name && ++calls > 1 ? lost() : call.send());
  await sync(device);
  device.carry = (call) => call.send();
  expect(calls).toBeGreaterThan(1);
}

runScenarios({
  async 'lost-response'(pair) {
    await pushFiveUnanswered(pair);
    pair.a.tap(pair.id);
    await pair.meet();
    expect(pair.rows()).toEqual([46]);
  },

  async 'built-on-fork'(pair) {
    await pushFiveUnanswered(pair);
    pair.a.tap(pair.id);
    await sync(pair.b);
    pair.b.tap(pair.id, 2);
    await pair.meet();
    expect(pair.rows()).toEqual([47, { other: 46, sum: 48 }]);
  },

  async 'late-request'({ a, id, meet, rows }) {
    const late: Call[] = [];
    a.tap(id, 5);
    onNextPush(a, (call) => (late.push(call), lost()));
    await sync(a);
    a.tap(id);
    await sync(a);
    await late[0]!.send();
    await meet();
    expect(rows()).toEqual([46]);
  },

  async 'tap-in-losing-push'({ a, b, id, meet, rows }) {
    a.tap(id, 5);
    b.tap(id, 3);
    await sync(b);
    onNextPush(a, ({ send }) => send().finally(() => a.tap(id)));
    await sync(a);
    expect(a.row(id)).toBe(46);
    await meet();
    expect(rows()).toEqual([46, { other: 43, sum: 49 }]);
  },

  async 'tap-in-flight'({ a, id, meet, rows }) {
    a.tap(id, 5);
    onNextPush(a, ({ send }) => send().finally(() => a.tap(id)));
    await sync(a);
    expect([a.pending(), a.row(id)]).toEqual([1, 46]);
    await meet();
    expect(rows()).toEqual([46]);
  },

  async restore({ server, a, id, meet, rows }) {
    const restore = await server.backup();
    a.tap(id, 5);
    await sync(a);
    await restore();
    await meet();
    expect(rows()).toEqual([45]);
  },

  async 'a restore keeps an open question'({ server, email, a, b, id, meet, rows }) {
    const restore = await server.backup();
    a.tap(id, 5);
    b.tap(id, 3);
    await meet();
    await restore();
    await meet();
    const c = await offlineDevice(server);
    await c.signIn(email);
    await sync(c);
    expect(rows()).toEqual([43, { other: 45, sum: 48 }]);
    expect(viewOf(c)).toEqual(viewOf(a));
  },

  async 'first-pull'({ server, email, a, id, meet }) {
    a.tap(id, 1100);
    a.newProject({ name: 'Shawl' });
    await meet();
    const c = await offlineDevice(server);
    await c.signIn(email);
    await syncCutAfterOne(c, 'pull');
    await c.saved();
    await c.restart();

    let pulled = 0;
    c.carry = async ({ send }) => {
      const answer = (await send()) as { records?: unknown[] };
      pulled += answer.records?.length ?? 0;
      return answer;
    };
    await sync(c);
    expect(pulled).toBe(1140 + 2 * 4 - 500);
    expect(viewOf(c)).toEqual(viewOf(a));
    expect([...c.counting.undoable(id)]).toEqual([...a.counting.undoable(id)]);
  },

  async 'a long queue goes up in batches, counts first'({ a, b, id, meet }) {
    a.tap(id, 1200);
    await syncCutAfterOne(a, 'push');
    await sync(b);
    expect([a.pending(), b.row(id)]).toEqual([0, 1240]);

    await meet();
    expect([...b.counting.undoable(id)]).toHaveLength(100);
    expect(a.ledger.folder(id)!.unsent.size).toBe(0);
  },

  async 'long texts go up in batches that a poor connection can carry'({ a, b, meet }) {
    const batches: SyncRecord[][] = [];
    for (let project = 0; project < 100; project++) a.newProject({ notes: '👩‍👩‍👧‍👦'.repeat(2000) });
    a.carry = ({ batch, send }) => (batch && batches.push(batch), send());
    await meet();
    expect(viewOf(b)).toHaveLength(101);
    expect(Math.max(...batches.map((batch) => JSON.stringify(batch).length))).toBeLessThan(125_000);
  },
});
