import type { KeyValueStorage } from '@/core/ports/device';

import { unseal } from './envelope';

const PREFIX = 'hookrow/';
const SUCCESSOR = '~';

/** What storage held when the app opened. */
export interface Contents {
  values: Map<string, unknown>;
  /** The keys that could not be read and have not been written since. */
  unreadable: string[];
  /** Where a key is written: beside an unreadable value, never over it. */
  placeOf(key: string): string;
}

export async function readContents(storage: KeyValueStorage): Promise<Contents> {
  const stored = (await storage.getAllKeys()).filter((place) => place.startsWith(PREFIX));
  const texts = new Map(await readEach(storage, stored));
  const values = new Map<string, unknown>();
  const unreadable = new Set<string>();
  const places = new Map<string, string>();

  // Sorted, a successor comes after the place that it took over from.
  for (const place of stored.sort()) {
    const key = place.slice(PREFIX.length).replace(/~+$/, '');
    const value = unseal(texts.get(place) ?? '');
    places.set(key, value === undefined ? place + SUCCESSOR : place);
    if (value === undefined) {
      unreadable.add(key);
    } else {
      unreadable.delete(key);
      values.set(key, value);
    }
  }
  return { values, unreadable: [...unreadable], placeOf: (key) => places.get(key) ?? PREFIX + key };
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
