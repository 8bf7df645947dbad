import type { Adapters } from '@/core/ports/adapters';
import type { SyncServer } from '@/core/ports/sync';

import { haptics } from './haptics';
import { lifecycle, network } from './lifecycle';
import { usePedal } from './pedal';
import { platform } from './platform';
import { createRecognizer } from './recognizer';
import { screenLock } from './screenLock';
import { createSignIn, loadAccount } from './signIn';
import { createSpeaker } from './speaker';
import { storage } from './storage';
import { createWidgets } from './widgets';

/** Loads the HTTP client on the first call, so that the first screen does not wait for it. */
function connectLazily(serverUrl: string, token: string): SyncServer {
  let server: SyncServer | undefined;
  async function load(): Promise<SyncServer> {
    server ??= (await loadAccount()).createSyncServer(serverUrl, token);
    return server;
  }
  return {
    pull: async (since, options) => (await load()).pull(since, options),
    push: async (batch) => (await load()).push(batch),
    signOut: async () => (await load()).signOut(),
    deleteAccount: async () => (await load()).deleteAccount(),
  };
}

export function createAdapters(serverUrl = platform.serverUrl ?? ''): Adapters {
  return {
    clock: { now: Date.now, newId: platform.newId },
    storage,
    haptics,
    lifecycle,
    network,
    screenLock,
    usePedal,
    recognizer: createRecognizer(),
    speaker: createSpeaker(),
    widgets: createWidgets(),
    hasServer: serverUrl !== '',
    signIn: createSignIn(serverUrl),
    connect: (token) => connectLazily(serverUrl, token),
    openSettings: platform.openSettings,
    tabLock: platform.tabLock,
  };
}
