import type { KeyValueStorage } from '@/core/ports/device';

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;

const FULL = new Error('The storage is full.');

/** What a killed app gets for an answer. */
export const never = () => new Promise<never>(() => {});

/**
 * A device's storage. As in a browser or on an iPhone, one call is no transaction: it can be killed halfway, it
 * goes on past a key that fails, and it need not keep its keys in order.
 */
export function createMemoryStorage(entries: Iterable<readonly [string, string]> = []) {
  const values = new Map(entries);
  let life = { keysLeft: Infinity, killed: false };

  const storage = {
    values,
    /** Room for keys and values, in characters. */
    capacity: Infinity,
    /** How long each write takes. */
    delayMs: 0,
    failsToWrite: (_key: string) => false,
    /** As on a phone, one such key fails the whole read. */
    failsToRead: (_key: string) => false,
    /** Called after each key that is written, or removed. */
    onWrite: (_key: string, _value: string | undefined) => {},

    size: () => [...values].reduce((sum, [key, value]) => sum + key.length + value.length, 0),
    keys: (pattern: RegExp) => [...values.keys()].filter((key) => pattern.test(key)),
    /** Cuts a value short, and gives what is left. */
    damage(key: string) {
      const damaged = values.get(key)!.slice(0, -1);
      values.set(key, damaged);
      return damaged;
    },

    /** Lets this many more keys through. The app is killed as it tries the next. */
    killAfter: (keys: number) => void (life.keysLeft = keys),
    kill: () => void (life.killed = true),
    isKilled: () => life.killed,

    /** The storage as one run of the app sees it. The run before is killed. */
    open(): KeyValueStorage {
      storage.kill();
      const run = (life = { keysLeft: Infinity, killed: false as boolean });

      async function write(changes: [string, string | undefined][]) {
        if (storage.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, storage.delayMs));
        let failure: Error | undefined;
        for (const [key, value] of changes.toReversed()) {
          run.killed ||= run.keysLeft-- <= 0;
          if (run.killed) return never();
          failure = writeKey(key, value) ?? failure;
        }
        if (failure) throw failure;
      }

      return {
        getAllKeys: async () => [...values.keys()],
        async multiGet(keys) {
          if (keys.some((key) => storage.failsToRead(key))) throw new Error('The read failed.');
          return keys.map((key) => [key, values.get(key) ?? null]);
        },
        multiSet: write,
        multiRemove: (keys) => write(keys.map((key) => [key, undefined])),
        isFull: (error) => error === FULL,
      };
    },
  };

  function writeKey(key: string, value: string | undefined): Error | undefined {
    if (storage.failsToWrite(key)) return new Error('The write failed.');
    if (value === undefined) values.delete(key);
    else if (fits(key, value)) values.set(key, value);
    else return FULL;
    storage.onWrite(key, value);
  }

  function fits(key: string, value: string): boolean {
    const growth = value.length - (values.get(key)?.length ?? -key.length);
    return growth <= 0 || storage.capacity === Infinity || storage.size() + growth <= storage.capacity;
  }

  return storage;
}
