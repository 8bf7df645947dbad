import { observable, type Observable } from '@legendapp/state';

import type { KeyValueStorage } from '@/core/ports/device';

import { seal } from './envelope';

const RETRY_MS = 2000;

/** Gives a key's value at the moment it is written. Undefined removes the key. */
type Source = () => unknown;
type Write = [key: string, source: Source];

/** `trimmed`: everything is saved, but old history had to go. */
export type SaveProblem = 'trimmed' | 'full' | 'failed';

export interface Vault {
  problem$: Observable<SaveProblem | null>;
  /** Writes at once, and in the order of the calls. A write that fails is retried until it succeeds. */
  put(key: string, source: Source): void;
  isSaved(key: string): boolean;
  /** Resolves when no write is under way, to whether everything is saved. */
  settled(): Promise<boolean>;
}

/** `giveUpKey` names a key that may be removed when there is no room. */
export function createVault(
  storage: KeyValueStorage,
  placeOf: (key: string) => string,
  giveUpKey: () => { key: string; value: unknown } | undefined,
): Vault {
  const problem$ = observable<SaveProblem | null>(null);
  const unsaved = new Map<string, Write>();
  let hasNews = false;
  let draining: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  // If freeing as much as a write needs does not let it through, giving up more history will not either.
  let freedInVain = 0;

  async function write(writes: Write[]): Promise<void> {
    const sets: [string, string][] = [];
    const removals: string[] = [];
    for (const [key, source] of writes) {
      const value = source();
      if (value === undefined) removals.push(placeOf(key));
      else sets.push([placeOf(key), seal(value)]);
    }
    if (sets.length > 0) await storage.multiSet(sets);
    if (removals.length > 0) await storage.multiRemove(removals);
    for (const done of writes) if (unsaved.get(done[0]) === done) unsaved.delete(done[0]);
  }

  async function squeezeIn(entry: Write): Promise<SaveProblem | null> {
    try {
      await write([entry]);
      return null;
    } catch (error) {
      if (!storage.isFull(error)) return 'failed';
      const victim = freedInVain < seal([placeOf(entry[0]), entry[1]()]).length ? giveUpKey() : undefined;
      if (!victim || (await squeezeIn([victim.key, () => undefined]))) return 'full';
      freedInVain += seal(victim.value).length;
      return (await squeezeIn(entry)) ?? 'trimmed';
    }
  }

  async function writeOneByOne(writes: Write[]): Promise<SaveProblem | null> {
    let worst: SaveProblem | null = null;
    for (const entry of writes) {
      const problem = await squeezeIn(entry);
      if (problem === 'trimmed') freedInVain = 0;
      if (worst === null || worst === 'trimmed') worst = problem ?? worst;
    }
    return worst;
  }

  async function drain(): Promise<void> {
    while (hasNews) {
      hasNews = false;
      const writes = [...unsaved.values()];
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
    // A microtask later, so that the keys of one action go in one write.
    draining ??= Promise.resolve().then(drain);
  }

  return {
    problem$,
    put(key, source) {
      unsaved.delete(key);
      unsaved.set(key, [key, source]);
      flush();
    },
    isSaved: (key) => !unsaved.has(key),
    async settled() {
      while (draining) await draining;
      return unsaved.size === 0;
    },
  };
}
