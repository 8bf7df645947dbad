import type { KeyValueStorage } from '@/core/ports/device';
import { salvagedProject, salvagedTally } from '@/core/salvage';

import { readContents } from './contents';
import { createFolder, type Folder } from './folder';
import { createVault, type Vault } from './vault';

/** Everything that this device stores, for every account that has used it. */
export interface Cupboard {
  vault: Vault;
  unreadable: string[];
  /** The keys that are no part of a project, readable or not. */
  looseKeys: string[];
  /** A loose key's value when the app opened. */
  read<T>(key: string): T | undefined;
  folders(): Folder[];
  folderAt(shelf: string, projectId: string): Folder;
}

export async function openCupboard(storage: KeyValueStorage, newId: () => string): Promise<Cupboard> {
  const { values, unreadable, placeOf } = await readContents(storage);
  const folders = new Map<string, Folder>();
  const vault = createVault(storage, placeOf, giveUpIdlestHistory);

  function giveUpIdlestHistory(): ReturnType<Folder['giveUpPage']> {
    const lastWorked = (folder: Folder): number =>
      folder.find('tally', folder.projectId)?.record.updatedAt ?? 0;
    for (const folder of [...folders.values()].sort((a, b) => lastWorked(a) - lastWorked(b))) {
      const page = folder.giveUpPage();
      if (page) return page;
    }
    return undefined;
  }

  function folderAt(shelf: string, projectId: string): Folder {
    const place = `${shelf}/${projectId}`;
    const folder = folders.get(place) ?? createFolder(vault, shelf, projectId);
    folders.set(place, folder);
    return folder;
  }

  function locate(key: string): { folder: Folder; part: string } | undefined {
    const [kind, shelf, projectId, part] = key.split('/');
    return kind === 'project' && shelf && projectId && part
      ? { folder: folderAt(shelf, projectId), part }
      : undefined;
  }

  for (const [key, value] of values) {
    const place = locate(key);
    if (!place) continue;
    place.folder.load(place.part, value);
    values.delete(key);
  }

  for (const { folder, part } of unreadable.flatMap((key) => locate(key) ?? [])) {
    if ((part !== 'tally' && part !== 'project') || folder.find(part, folder.projectId)) continue;
    const record =
      part === 'tally'
        ? salvagedTally(folder.projectId, folder.records('event'), newId())
        : salvagedProject(folder.projectId, folder.records('counter'), newId());
    // Loaded, not saved: if the key can be read next time, it is used again.
    if (record)
      folder.load(
        part,
        part === 'tally' ? { tally: { record, pending: 0 }, shared: [], events: [] } : { record, pending: 0 },
      );
  }

  return {
    vault,
    unreadable,
    looseKeys: [...values.keys(), ...unreadable.filter((key) => !locate(key))],
    read: <T>(key: string) => values.get(key) as T | undefined,
    folders: () => [...folders.values()],
    folderAt,
  };
}
