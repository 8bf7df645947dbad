import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createMemoryServer } from '@/dev/sync/memoryServer';

import { openDevice, type Backend } from '../support/device';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const EMAIL = 'maker@example.com';
const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** A device in the foreground, in sync at row 40. */
async function liveDevice(behind = (server: Backend) => server) {
  const server = createMemoryServer();
  const device = await openDevice({ server: behind(server) });
  const id = device.newProject();
  const calls: string[] = [];
  device.tap(id, 40);
  await device.signIn(EMAIL);
  await wait(2000);
  device.carry = (call) => (calls.push(call.wait ? `hold ${call.wait}` : call.name), call.send());
  return { server, device, id, calls, state: () => device.account.state$.peek() };
}

describe('the live loop', () => {
  test('shows a tap on the other device at once', async () => {
    const { server, device, id, calls } = await liveDevice();
    const other = await openDevice({ server });
    await other.signIn(EMAIL);
    await wait(1000);
    device.tap(id);
    await wait(30);
    expect(other.row(id)).toBe(41);
    expect(calls).toEqual(['push', 'pull', 'hold 10']);

    for (let tap = 0; tap < 5; tap++) {
      other.tap(id);
      await wait(30);
      expect(device.row(id)).toBe(42 + tap);
    }
  });

  test('makes one call in ten seconds while nothing happens', async () => {
    const { calls, state } = await liveDevice();
    await wait(58_000);
    expect(calls).toEqual(Array(6).fill('hold 10'));
    expect(state()).toMatchObject({ status: 'idle', syncedAt: Date.now() });
  });

  test('rests between calls to a server that will not hold them', async () => {
    const { calls } = await liveDevice((server) => ({
      ...server,
      connect: (token) => ({
        ...server.connect(token),
        pull: (since) => new Promise((done) => setTimeout(() => done(server.connect(token).pull(since)), 5)),
      }),
    }));
    await wait(60_000);
    expect(calls).toHaveLength(24);
  });

  test('is quiet in the background, and catches up on return', async () => {
    const { device, calls } = await liveDevice();
    device.setPhase('background');
    await wait(3_600_000);
    expect([calls, vi.getTimerCount()]).toEqual([[], 0]);
    device.setPhase('active');
    await wait(0);
    expect(calls).toEqual(['pull', 'hold 10']);
  });

  test('still sends the last tap before the app is put away', async () => {
    const { device, id, calls } = await liveDevice();
    device.tap(id);
    device.setPhase('background');
    await wait(30);
    expect(calls).toEqual(['push', 'pull']);
  });

  test('sends a count that storage took only on a retry', async () => {
    const { device, id, calls, state } = await liveDevice();
    device.storage.failsToWrite = () => true;
    device.tap(id);
    await wait(3000);
    expect(calls).not.toContain('push');
    device.storage.failsToWrite = () => false;
    await wait(12_000);
    expect(state().pending).toBe(0);
  });

  test('runs one call at a time, however often it is woken', async () => {
    const { device, id, state } = await liveDevice();
    const open = { now: 0, most: 0 };
    device.carry = async ({ send }) => {
      open.most = Math.max(open.most, ++open.now);
      await new Promise((done) => setTimeout(done, 300));
      return send().finally(() => open.now--);
    };
    for (let tap = 0; tap < 20; tap++) {
      device.tap(id);
      device.setOnline(true);
      void device.account.syncNow();
      await wait(100);
    }
    await wait(2000);
    expect([open.most, state().pending]).toEqual([1, 0]);
  });

  test.each([null, 'fail', 'unreachable'] as const)(
    'leaves nothing running after sign-out (%s)',
    async (fault) => {
      const { server, device, id, calls } = await liveDevice();
      server.setFault(fault);
      device.tap(id);
      await wait(600);
      calls.length = 0;
      await device.account.signOut();
      expect(vi.getTimerCount()).toBe(0);
      expect(device.listenerCount()).toBe((await openDevice()).listenerCount());
      device.tap(id);
      await wait(60_000);
      expect(calls).toEqual(['signOut']);
    },
  );

  test('sends nothing of one account under another, however close the switch', async () => {
    for (let ticks = 0; ticks < 30; ticks++) {
      const { server, device, id } = await liveDevice();
      const [own, other] = [server.signIn(EMAIL), server.signIn('other@example.com')];
      device.tap(id);
      await device.saved();
      void device.signIn(other);
      for (let tick = 0; tick < ticks; tick++) await null;
      await device.signIn(own);
      await wait(1000);
      expect((await server.connect(other.token).pull(0)).records).toEqual([]);
    }
  });
});

describe('a failure', () => {
  test('a slow call turns the status offline after 15 s, and keeps the queue', async () => {
    const { server, device, id, state } = await liveDevice();
    server.setFault('timeOut');
    device.tap(id, 5);
    await wait(15_000);
    expect(state()).toMatchObject({ status: 'syncing', pending: 5 });
    await wait(100);
    expect(state()).toMatchObject({ status: 'offline', pending: 5 });
  });

  test('no network keeps the queue, which goes up the moment it is back', async () => {
    const { server, device, id, state } = await liveDevice();
    const { syncedAt } = state();
    server.setFault('unreachable');
    device.tap(id, 5);
    await wait(100_000);
    await device.restart();
    await wait(100_000);
    expect(state()).toMatchObject({ status: 'offline', pending: 5, syncedAt });

    server.setFault(null);
    device.setOnline(true);
    await wait(0);
    expect(state()).toMatchObject({ status: 'idle', pending: 0, syncedAt: Date.now() });
  });

  test('a 401 asks for a new sign-in, and keeps the work for it', async () => {
    const { server, device, id, calls, state } = await liveDevice();
    server.setFault('refuse');
    device.tap(id, 5);
    await wait(60_000);
    expect(state()).toMatchObject({ standing: 'expired', email: EMAIL, pending: 5 });
    expect([device.row(id), calls]).toEqual([45, []]);
    await device.restart();
    await wait(0);
    expect(state()).toMatchObject({ standing: 'expired', email: EMAIL, pending: 5 });

    server.setFault(null);
    await device.signIn(EMAIL);
    await wait(0);
    expect(state()).toMatchObject({ standing: 'signedIn', status: 'idle', pending: 0 });
  });

  test('a 5xx is retried with backoff, which taps do not hurry', async () => {
    const { server, device, id, state } = await liveDevice();
    const failedAt = Date.now();
    const seconds: number[] = [];
    device.carry = ({ send }) => (seconds.push((Date.now() - failedAt) / 1000), send());
    server.setFault('fail');
    for (let tap = 0; tap < 100; tap++) {
      device.tap(id);
      await wait(1000);
    }
    expect(seconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
    expect(state()).toMatchObject({ status: 'error', pending: 100 });

    server.setFault(null);
    await device.account.syncNow();
    expect(state()).toMatchObject({ status: 'idle', pending: 0 });
  });

  test('a rejected record is tried again only by Sync now', async () => {
    const { device, id, calls } = await liveDevice();
    const pushes = () => calls.filter((name) => name === 'push').length;
    device.pattern.saveStep(id, undefined, { text: 'x'.repeat(501), fromRow: 1, toRow: 1 });
    await wait(60_000);
    expect(pushes()).toBe(1);
    await device.account.syncNow();
    expect(pushes()).toBe(2);
  });
});
