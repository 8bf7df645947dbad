import { batch, observable, ObservableHint, type Observable } from '@legendapp/state';

import type { Clock, Unsubscribe } from '@/core/ports/device';
import type { SyncRecord, VersionedRecord } from '@/core/records';
import { continuingWriter, isVersioned, projectIdOf, stamped } from '@/core/versions';
import type { Work } from '@/core/work';

import type { Cupboard } from './storage/cupboard';
import type { Folder } from './storage/folder';
import type { Held } from './storage/held';
import type { Shelves } from './storage/shelves';

/** Listeners wait this long, so that the new count is on screen before anything else gets to work. */
const AFTER_PAINT_MS = 25;

/** Signing out can expire thousands of Events at once, and no one tap should pay for that. */
const PRUNED_BY_ACTION = 60;

/** The projects in view. Every change goes through here: to the observables, to storage, then to listeners. */
export interface Ledger extends Clock {
  works$: Observable<Record<string, Work>>;
  work(projectId: string): Work | undefined;
  folder(projectId: string): Folder | undefined;
  folders(): Folder[];
  /** The record as this device's next version of it. */
  revise<R extends VersionedRecord>(record: R): R;
  withDeleted<R extends VersionedRecord>(record: R, deleted: boolean): R;
  /** Saves and queues what one action changed. The last record is the one that the action is counted on. */
  commit(records: SyncRecord[]): void;
  /** Stores records as they are given, for sync. */
  hold(held: Held[]): void;
  /** Runs a pull, with history left whole until it has finished. */
  whilePulling(pull: () => Promise<void>): Promise<void>;
  /** Shows the projects of whichever account is now in view. */
  refresh(): void;
  onChange(listener: () => void): Unsubscribe;
}

export function createLedger(cupboard: Cupboard, shelves: Shelves, clock: Clock): Ledger {
  // Without the hint, the first read after each tap searches every project for nested observables.
  const works$ = observable<Record<string, Work>>(ObservableHint.plain({}));
  const inView = new Map<string, Folder>();
  const listeners = new Set<() => void>();
  let newestStamp = 0;
  let pulls = 0;
  let announcement: ReturnType<typeof setTimeout> | undefined;

  const find = (record: SyncRecord): Held | undefined =>
    inView.get(projectIdOf(record))?.find(record.entity, record.id);

  /** Later than everything held, so that another device's fast clock cannot freeze a record. */
  const nextStamp = (): number => Math.max(clock.now(), newestStamp + 1);

  function noteStamp({ record }: Held): void {
    const version = record.entity === 'conflict' ? record.loser : record;
    if (isVersioned(version)) newestStamp = Math.max(newestStamp, version.updatedAt, version.deletedAt);
  }

  function announce(): void {
    announcement ??= setTimeout(() => {
      announcement = undefined;
      listeners.forEach((listener) => listener());
    }, AFTER_PAINT_MS);
  }

  function hold(changes: Held[]): void {
    const changed = new Set<Folder>();
    for (const held of changes) {
      const projectId = projectIdOf(held.record);
      const folder = inView.get(projectId) ?? cupboard.folderAt(shelves.home(), projectId);
      inView.set(projectId, folder);
      if (find(held.record)?.record !== held.record) changed.add(folder);
      folder.hold(held);
      noteStamp(held);
    }
    batch(() => {
      for (const folder of changed) {
        const work = folder.work();
        // A Work is replaced whole, so there is no need to compare it field by field.
        if (work) works$[folder.projectId]?.set(ObservableHint.opaque(work));
      }
    });
    if (changes.length > 0) announce();
  }

  function queued(record: SyncRecord, actions: number): Held {
    const before = find(record);
    const former = before?.record as VersionedRecord | undefined;
    const isNewVersion = isVersioned(record) && record.updatedAt !== former?.updatedAt;
    const lastWrite = isNewVersion ? { updatedAt: record.updatedAt, by: record.by } : before?.lastWrite;
    return { record, pending: (before?.pending ?? 0) + actions, lastWrite };
  }

  return {
    ...clock,
    works$,
    work: (projectId) => works$.peek()[projectId],
    folder: (projectId) => inView.get(projectId),
    folders: () => [...inView.values()],
    revise(record) {
      const held = find(record) as Held<VersionedRecord> | undefined;
      const by = (held && continuingWriter(held.record, held.lastWrite)) ?? clock.newId().slice(-12);
      return stamped(record, { updatedAt: nextStamp(), by });
    },
    withDeleted: (record, deleted) => ({ ...record, deleted, deletedAt: nextStamp() }),
    commit(records) {
      const main = records.at(-1);
      hold(records.map((record) => queued(record, record === main ? 1 : 0)));
      if (main && pulls === 0)
        inView.get(projectIdOf(main))?.pruneHistory(shelves.isSignedIn(), PRUNED_BY_ACTION);
    },
    hold,
    async whilePulling(pull) {
      pulls++;
      await pull().finally(() => pulls--);
      inView.forEach((folder) => folder.pruneHistory(shelves.isSignedIn()));
    },
    refresh() {
      const works: Record<string, Work> = {};
      inView.clear();
      for (const folder of cupboard.folders().filter(({ shelf }) => shelves.isInView(shelf))) {
        const work = folder.work();
        if (work) works[folder.projectId] = work;
        inView.set(folder.projectId, folder);
        folder.all().forEach(noteStamp);
      }
      works$.set(ObservableHint.plain(works));
      announce();
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
