import type { RequestListener } from 'node:http';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createSyncServer } from '@/adapters/syncServer';
import { SyncFailure, type SyncServer } from '@/core/ports/sync';
import { createMemoryServer } from '@/dev/sync/memoryServer';

import { listen } from './listen';
import { project } from './records';

const everyCall = (server: SyncServer) =>
  Promise.all(
    [server.pull(0), server.push([project()]), server.signOut(), server.deleteAccount()].map((call) =>
      call.catch((failure) => failure instanceof SyncFailure && failure.kind),
    ),
  );

const answering =
  (status: number, body: string): RequestListener =>
  (_request, response) =>
    response.writeHead(status).end(body);

afterEach(() => void vi.useRealTimers());

describe('the HTTP adapter', () => {
  it.each<[string, string, RequestListener]>([
    ['a Wi-Fi login page', 'error', answering(200, '<html>Accept our terms</html>')],
    ['someone else’s JSON', 'error', answering(200, '{"ok":true}')],
    ['an empty answer', 'error', answering(204, '')],
    ['a 401', 'refused', answering(401, '{}')],
    ['a 429', 'error', answering(429, '{}')],
    ['a 502', 'error', answering(502, 'Bad gateway')],
    ['a dropped connection', 'offline', (request) => request.socket.destroy()],
    [
      'half an answer',
      'offline',
      (request, response) => response.writeHead(200).write('{"epoch":"', () => request.socket.end()),
    ],
  ])('takes %s as %s', async (_what, kind, listener) => {
    expect(await everyCall(createSyncServer(await listen(listener), 'token'))).toEqual(Array(4).fill(kind));
  });

  it('gives up after 15 seconds', async () => {
    let arrived = () => {};
    const arrival = new Promise<void>((resolve) => (arrived = resolve));
    const server = createSyncServer(await listen(() => arrived()), 'token');
    const failed = vi.fn();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    server.pull(0).catch(failed);
    await arrival;
    await vi.advanceTimersByTimeAsync(14_999);
    expect(failed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalledWith(new SyncFailure('offline'));
  });
});

describe('the stand-in', () => {
  it.each([
    ['unreachable', 'offline'],
    ['timeOut', 'offline'],
    ['fail', 'error'],
    ['refuse', 'refused'],
  ] as const)('set to %s fails as %s and changes nothing', async (fault, kind) => {
    const server = createMemoryServer({ timeoutMs: 5 });
    const device = server.connect(server.signIn('maker@example.com').token);
    server.setFault(fault);
    expect(await everyCall(device)).toEqual(Array(4).fill(kind));
    server.setFault(null);
    expect((await device.pull(0)).records).toEqual([]);
  });

  it('takes revs from its clock, and keeps them rising when the clock goes back', async () => {
    let now = 5000;
    const server = createMemoryServer({ now: () => now });
    const device = server.connect(server.signIn('maker@example.com').token);
    await device.push([project(), project()]);
    now = 10;
    await device.push([project()]);
    expect((await device.pull(0)).cursor).toBe(5002);
  });
});
