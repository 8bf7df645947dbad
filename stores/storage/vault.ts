import { observable, type Observable } from '@legendapp/state';

import type { KeyValueStorage } from '@/core/ports/device';

import type { Contents } from './contents';
import { seal } from './envelope';
import { byTurn, TURNS, type Order } from './turns';

const RETRY_MS = 2000;
const LAST: Order = { turn: 'rest', holdsBack: '' };

/** Gives a key's value at the moment it is written. Undefined removes the key. */
type Source = () => unknown;
type Request = Order & { source: Source };

interface Write {
  key: string;
  text: string | undefined;
  request: Request;
}

/** `trimmed`: everything is saved, but old history had to go. */
type SaveProblem = 'trimmed' | 'full' | 'failed';

export interface Vault {
  problem$: Observable<SaveProblem | null>;
  /** Writes at once. A write that fails is retried until it succeeds. */
  put(key: string, source: Source, order?: Order): void;
  isSaved(key: string): boolean;
  /** Resolves when no write is under way, to whether everything is saved. */
  settled(): Promise<boolean>;
}

/** `giveUpKey` names a key that may be removed when there is no room. */
export function createVault(
  storage: Pick<KeyValueStorage, 'isFull'>,
  contents: Contents,
  giveUpKey: () => string | undefined,
): Vault {
  const problem$ = observable<SaveProblem | null>(null);
  const unsaved = new Map<string, Request>();
  let hasNews = false;
  let draining: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  // If freeing as much as a write needs does not let it through, giving up more history will not either.
  let freedInVain = 0;

  /** Every value is read in the same moment, so that none rests on a change that the others lack. */
  function dueWrites(): Write[] {
    return Array.from(unsaved, ([key, request]) => {
      const value = request.source();
      return { key, request, text: value === undefined ? undefined : seal(value) };
    }).sort((a, b) => byTurn(a.request, b.request));
  }

  /** A call for each turn. Within one call iOS keeps no order, and it and browsers go on past a failed key. */
  async function write(writes: Write[]): Promise<void> {
    for (const turn of TURNS) {
      const due = writes.filter(({ request }) => request.turn === turn);
      if (due.length > 0) await contents.write(due);
    }
    for (const { key, request } of writes) if (unsaved.get(key) === request) unsaved.delete(key);
  }

  async function makeRoom({ key, text = '' }: Write, writes: Write[]): Promise<boolean> {
    const victim = freedInVain < key.length + text.length ? giveUpKey() : undefined;
    if (!victim) return false;
    for (const other of writes) if (other.key === victim) other.text = undefined;
    freedInVain += contents.sizeOf(victim);
    return contents.write([{ key: victim, text: undefined }]).then(
      () => true,
      () => false,
    );
  }

  async function squeezeIn(entry: Write, writes: Write[]): Promise<SaveProblem | null> {
    try {
      await write([entry]);
      return null;
    } catch (error) {
      if (!storage.isFull(error)) return 'failed';
      return (await makeRoom(entry, writes)) ? ((await squeezeIn(entry, writes)) ?? 'trimmed') : 'full';
    }
  }

  async function writeOneByOne(writes: Write[]): Promise<SaveProblem | null> {
    const stuck = new Map<string, Order>();
    let worst: SaveProblem | null = null;
    for (const entry of writes) {
      const { key, request } = entry;
      const waitsFor = (other: Order): boolean =>
        key.startsWith(other.holdsBack) && byTurn(other, request) < 0;
      if ([...stuck.values()].some(waitsFor)) continue;
      const problem = await squeezeIn(entry, writes);
      if (problem === 'trimmed') freedInVain = 0;
      else if (problem && !stuck.has(request.holdsBack)) stuck.set(request.holdsBack, request);
      if (worst === null || worst === 'trimmed') worst = problem ?? worst;
    }
    return worst;
  }

  async function drain(): Promise<void> {
    while (hasNews) {
      hasNews = false;
      const writes = dueWrites();
      try {
        await write(writes);
        freedInVain = 0;
        if (problem$.peek() !== 'trimmed') problem$.set(null);
      } catch {
        problem$.set(await writeOneByOne(writes));
      }
    }
    draining = undefined;
    if (unsaved.size > 0) retry = setTimeout(flush, RETRY_MS);
  }

  function flush(): void {
    clearTimeout(retry);
    hasNews = true;
    // A microtask later, so that the keys of one action are written together.
    draining ??= Promise.resolve().then(drain);
  }

  return {
    problem$,
    put(key, source, order = LAST) {
      unsaved.set(key, { ...order, source });
      flush();
    },
    isSaved: (key) => !unsaved.has(key),
    async settled() {
      while (draining) await draining;
      return unsaved.size === 0;
    },
  };
}
