import type { KeyValueStorage } from '@/core/ports/device';
import type { VersionedRecord } from '@/core/records';
import { salvagedCounter, salvagedProject, salvagedTally } from '@/core/salvage';

import { readContents } from './contents';
import { createFolder, type Folder } from './folder';
import { createVault, type Vault } from './vault';

/** Everything that this device stores, for every account that has used it. */
export interface Cupboard {
  vault: Vault;
  unreadable: string[];
  /** Names each unreadable value. Unlike its key, the name is new when the same key is damaged again. */
  damage: string[];
  /** The keys that are no part of a project, readable or not. */
  looseKeys: string[];
  /** A loose key's value when the app opened. */
  read<T>(key: string): T | undefined;
  folders(): Folder[];
  folderAt(shelf: string, projectId: string): Folder;
}

export async function openCupboard(storage: KeyValueStorage, newId: () => string): Promise<Cupboard> {
  const contents = await readContents(storage);
  const { values, unreadable } = contents;
  const folders = new Map<string, Folder>();
  const vault = createVault(storage, contents, giveUpIdlestHistory);

  function giveUpIdlestHistory(): string | undefined {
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
    const record = salvaged(folder, part, newId());
    if (record) folder.standIn(record);
  }

  return {
    vault,
    unreadable,
    damage: unreadable.map(contents.placeOf),
    looseKeys: [...values.keys(), ...unreadable.filter((key) => !locate(key))],
    read: <T>(key: string) => values.get(key) as T | undefined,
    folders: () => [...folders.values()],
    folderAt,
  };
}

function salvaged(folder: Folder, part: string, freshId: string): VersionedRecord | undefined {
  const { projectId } = folder;
  const [entity, id] = part.split('.');
  if (entity === 'tally') return folder.spare() ?? salvagedTally(projectId, folder.records('event'), freshId);
  if (entity === 'project') return salvagedProject(projectId, folder.records('counter'), freshId);
  const project = folder.find('project', projectId)?.record;
  return entity === 'counter' && id && project ? salvagedCounter(project, id) : undefined;
}
