import { randomUUID } from 'node:crypto';

import { offersOf } from '@/core/conflicts';
import type { ProjectDetails } from '@/core/forms';
import type { StoreAdapters } from '@/core/ports/adapters';
import type { AppPhase, Feel } from '@/core/ports/device';
import { SyncFailure, type Session, type SyncServer } from '@/core/ports/sync';
import type { WidgetSnapshot } from '@/core/ports/widgets';
import type { SyncRecord } from '@/core/records';
import { rowOf } from '@/core/work';
import { createMemoryServer } from '@/dev/sync/memoryServer';
import { createScriptedRecognizer } from '@/dev/voice/scriptedRecognizer';
import { openStores } from '@/stores/stores';
import { summarise } from '@/stores/sync/queue';

import { createMemoryStorage, never, type MemoryStorage } from './memoryStorage';

export interface Backend {
  signIn(email: string): Session | Promise<Session>;
  connect(token: string): SyncServer;
}

/** A request on its way out. The server sees it when `send` is called. */
export interface Call {
  name: keyof SyncServer;
  batch?: SyncRecord[];
  wait?: number;
  send(): Promise<unknown>;
}

interface Options extends Partial<Pick<StoreAdapters, 'recognizer' | 'speaker'>> {
  server?: Backend;
  storage?: MemoryStorage;
  now?: () => number;
  newId?: () => string;
  phase?: AppPhase;
}

export type Device = Awaited<ReturnType<typeof openDevice>>;

const BLANKET: ProjectDetails = {
  name: 'Baby blanket',
  type: 'blanket',
  targetRows: null,
  piecesTarget: null,
  notes: '',
};

function createSignal<T = void>() {
  const listeners = new Set<(value: T) => void>();
  return {
    listeners,
    send: (value: T) => [...listeners].forEach((listener) => listener(value)),
    on(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A whole device on the real stores, which it holds as its own fields: `device.counting`, `device.ledger`. */
export async function openDevice(options: Options = {}) {
  const { server = createMemoryServer(), storage = createMemoryStorage() } = options;
  const { now = () => Date.now(), newId = randomUUID, recognizer = createScriptedRecognizer() } = options;
  const phases = createSignal<AppPhase>();
  const reconnects = createSignal();
  let phase = options.phase ?? 'active';
  let online = true;
  let kept: Session | null = null;
  let granted: Session | null = null;
  let runs = 0;

  const outside = {
    storage,
    felt: [] as Feel[],
    spoken: [] as string[],
    widgetSnapshots: [] as (WidgetSnapshot | null)[],
    /** Replace it to watch, hold up, repeat or lose requests and answers. */
    carry: (call: Call) => call.send(),
  };

  function launch() {
    const run = ++runs;
    const isAlive = () => run === runs && !storage.isKilled();
    phases.listeners.clear();
    reconnects.listeners.clear();

    function checkLine() {
      if (!isAlive()) return never();
      if (!online) throw new SyncFailure('offline');
    }

    async function request<T>(call: Omit<Call, 'send'>, send: () => Promise<T>) {
      await checkLine();
      return (await outside.carry({ ...call, send }).finally(checkLine)) as T;
    }

    return openStores({
      clock: { now, newId },
      storage: storage.open(),
      haptics: { play: (feel) => outside.felt.push(feel) },
      recognizer,
      speaker: options.speaker ?? { speak: async (text) => void outside.spoken.push(text), hush() {} },
      widgets: { show: async (snapshot) => void (isAlive() && outside.widgetSnapshots.push(snapshot)) },
      lifecycle: { phase: () => phase, onPhase: phases.on },
      network: { onReconnect: reconnects.on },
      signIn: {
        stored: async () => kept,
        start: async () => (isAlive() ? (kept = granted) : never()),
        finishInterrupted: async () => null,
        forget: async () => (isAlive() ? void (kept = null) : never()),
      },
      connect(token) {
        const far = server.connect(token);
        return {
          pull: (since, how) => request({ name: 'pull', wait: how?.wait }, () => far.pull(since, how)),
          push: (batch) => request({ name: 'push', batch }, () => far.push(batch)),
          signOut: () => request({ name: 'signOut' }, far.signOut),
          deleteAccount: () => request({ name: 'deleteAccount' }, far.deleteAccount),
        };
      },
    });
  }

  const device = Object.assign(outside, await launch());
  const work = (projectId: string) => device.ledger.work(projectId)!;

  return Object.assign(device, {
    work,
    row: (projectId: string) => rowOf(work(projectId)),
    offers: (projectId: string) => offersOf(work(projectId)),
    pending: () => summarise(device.ledger).pending,
    /** Resolves, once no write is under way, to whether everything is saved. */
    saved: () => device.cupboard.vault.settled(),

    newProject: (details: Partial<ProjectDetails> = {}) => device.projects.create({ ...BLANKET, ...details }),
    tap(projectId: string, times = 1, counterId = work(projectId).rowId) {
      for (let tap = 0; tap < times; tap++)
        device.counting.move(projectId, { action: 'add', counterId }, 'tap');
    },
    /** Signs in with an address, or with a session that the server has given already. */
    async signIn(as: string | Session) {
      granted = typeof as === 'string' ? await server.signIn(as) : as;
      await device.account.signIn();
    },

    setOnline(isOnline: boolean) {
      online = isOnline;
      if (online) reconnects.send();
    },
    setPhase: (next: AppPhase) => phases.send((phase = next)),
    listenerCount: () => phases.listeners.size + reconnects.listeners.size,
    /** Kills the app, with no time to finish a write, and opens it again. `await saved()` first to give it time. */
    restart: async () => void Object.assign(device, await launch()),
  });
}
