import type { KeyValueStorage } from '@/core/ports/device';

import { seal, unseal } from './envelope';

const PREFIX = 'hookrow/';
const SUCCESSOR = '~';

/** Storage by key. A key is written beside a value that could not be read, never over it. */
export interface Contents {
  /** What storage held when the app opened. */
  values: Map<string, unknown>;
  /** The keys that could not be read and have not been written since. */
  unreadable: string[];
  placeOf(key: string): string;
  sizeOf(key: string): number;
  /** Removes the keys that have no text. */
  write(changes: { key: string; text: string | undefined }[]): Promise<void>;
}

export async function readContents(storage: KeyValueStorage): Promise<Contents> {
  const stored = (await storage.getAllKeys()).filter((place) => place.startsWith(PREFIX));
  const texts = new Map(await readEach(storage, stored));
  const values = new Map<string, unknown>();
  const unreadable = new Set<string>();
  const places = new Map<string, string>();
  const sizes = new Map<string, number>();

  // Sorted, a successor comes after the place that it took over from.
  for (const place of stored.sort()) {
    const key = place.slice(PREFIX.length).replace(/~+$/, '');
    const text = texts.get(place) ?? '';
    const value = unseal(text);
    places.set(key, value === undefined ? place + SUCCESSOR : place);
    sizes.set(key, value === undefined ? 0 : text.length);
    unreadable.delete(key);
    values.delete(key);
    if (value === undefined) unreadable.add(key);
    else if (value !== null) values.set(key, value);
  }

  const placeOf = (key: string): string => places.get(key) ?? PREFIX + key;

  return {
    values,
    unreadable: [...unreadable],
    placeOf,
    sizeOf: (key) => sizes.get(key) ?? 0,
    async write(changes) {
      const sets: [string, string][] = [];
      const removals: string[] = [];
      for (const { key, text } of changes) {
        const place = placeOf(key);
        // A successor is emptied rather than removed, or the value that it took over from would be back.
        if (text === undefined && !place.endsWith(SUCCESSOR)) removals.push(place);
        else sets.push([place, text ?? seal(null)]);
      }
      if (sets.length > 0) await storage.multiSet(sets);
      if (removals.length > 0) await storage.multiRemove(removals);
      for (const { key, text } of changes) sizes.set(key, text?.length ?? 0);
    },
  };
}

/** On a phone one bad value fails the whole read, so a failed read is halved until that value stands alone. */
async function readEach(storage: KeyValueStorage, places: string[]): ReturnType<KeyValueStorage['multiGet']> {
  try {
    return await storage.multiGet(places);
  } catch {
    if (places.length <= 1) return [];
    const half = Math.ceil(places.length / 2);
    return [
      ...(await readEach(storage, places.slice(0, half))),
      ...(await readEach(storage, places.slice(half))),
    ];
  }
}
