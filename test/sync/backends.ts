import { createSyncServer } from '@/adapters/syncServer';
import { createMemoryServer } from '@/dev/sync/memoryServer';

import type { Backend } from '../support/device';
import { startTestServer } from '../support/server';

export interface TestBackend extends Backend {
  /** Gives the function that returns the server to this moment. */
  backup(): Promise<() => void | Promise<void>>;
  close(): void | Promise<void>;
}

export async function startStandIn(): Promise<TestBackend> {
  const server = createMemoryServer();
  return {
    ...server,
    async backup() {
      const backup = server.backup();
      return () => server.restore(backup);
    },
    close() {},
  };
}

async function startRealServer(): Promise<TestBackend> {
  const server = await startTestServer();
  return {
    signIn: server.signIn,
    connect: (token) => createSyncServer(server.url, token),
    async backup() {
      const file = await server.backup();
      return () => server.restore(file);
    },
    close: server.close,
  };
}

export const BACKENDS = [
  { name: 'the stand-in', start: startStandIn },
  { name: 'the real server', start: startRealServer },
];
