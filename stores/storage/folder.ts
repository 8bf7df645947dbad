import type { CountEvent, Entity, RecordOf, SyncRecord, Tally, VersionedRecord } from '@/core/records';
import { expiredEvents } from '@/core/retention';
import { readPattern, readWork, type Pattern, type Work } from '@/core/work';

import { packEvents, unpackEvents, type PackedEvents } from './eventPacking';
import { createEventPages, OPEN_PAGE } from './eventPages';
import type { Held } from './held';
import { turnOf } from './turns';
import type { Vault } from './vault';

/** The Tally shares this key with the newest Events, so a tap and its undo are saved whole or not at all. */
const TALLY_PART = 'tally';

/** A second copy of the Tally alone, so that no one unreadable key can cost a count. */
const SPARE_PART = 'spare';

type StoredPage = PackedEvents & { tally?: Held<Tally> };

/** One project's records, in memory and in storage. */
export interface Folder {
  shelf: string;
  projectId: string;
  unsent: ReadonlySet<Held>;
  find<E extends Entity>(entity: E, id: string): Held<RecordOf<E>> | undefined;
  records<E extends Entity>(entity: E): RecordOf<E>[];
  all(): Held[];
  /** Undefined until both the Project and its Tally are here, as row 0 would be a wrong count. */
  work(): Work | undefined;
  load(part: string, value: unknown): void;
  /** The spare Tally, as it was when the app opened. */
  spare(): Tally | undefined;
  /** Shows a record without saving it, so that its key is used again if it can be read next time. */
  standIn(record: VersionedRecord): void;
  hold(held: Held): void;
  isSaved(record: SyncRecord): boolean;
  /** Forgets at most `limit` expired Events, the oldest first. */
  pruneHistory(keepUnsent: boolean, limit?: number): void;
  /** Forgets the oldest page of history, and tells which key held it. */
  giveUpPage(): string | undefined;
}

export function createFolder(vault: Vault, shelf: string, projectId: string): Folder {
  const parts = new Map<string, Held>();
  const events = createEventPages();
  const unsent = new Set<Held>();
  let pattern: Pattern | undefined;
  let spare: Tally | undefined;
  // Only a change to a closed page is worth a look, which spares 19 taps in 20.
  let mayHaveExpired = false;

  const keyOf = (part: string): string => `project/${shelf}/${projectId}/${part}`;
  const pagePart = (page: number): string => (page === OPEN_PAGE ? TALLY_PART : `events.${page}`);

  function partOf(entity: Entity, id: string): string {
    if (entity === 'event') return pagePart(events.pageOf(id) ?? OPEN_PAGE);
    return entity === 'project' || entity === 'tally' ? entity : `${entity}.${id}`;
  }

  function pageIn(part: string): number | undefined {
    if (part === TALLY_PART) return OPEN_PAGE;
    return part.startsWith('events.') ? Number(part.slice('events.'.length)) : undefined;
  }

  function contentOf(part: string): Held | StoredPage | undefined {
    const page = pageIn(part);
    if (page === undefined) return parts.get(part);
    const packed = packEvents(events.eventsOn(page));
    if (page === OPEN_PAGE) return { tally: find('tally', projectId), ...packed };
    return packed.events.length > 0 ? packed : undefined;
  }

  function save(part: string): void {
    const held = parts.get(part);
    const turn = part === TALLY_PART ? 'tally' : held ? turnOf(held.record) : 'history';
    vault.put(keyOf(part), () => contentOf(part), { turn, holdsBack: keyOf('') });
  }

  function find<E extends Entity>(entity: E, id: string): Held<RecordOf<E>> | undefined {
    return (entity === 'event' ? events.find(id) : parts.get(partOf(entity, id))) as
      Held<RecordOf<E>> | undefined;
  }

  function records<E extends Entity>(entity: E): RecordOf<E>[] {
    const held: Held[] = entity === 'event' ? events.all() : [...parts.values()];
    return held
      .map(({ record }) => record)
      .filter((record): record is RecordOf<E> => record.entity === entity);
  }

  /** Keeps `unsent` true across a change to the given records. */
  function tracking(changed: SyncRecord[], change: () => void): void {
    const current = (): Held[] => changed.flatMap(({ entity, id }) => find(entity, id) ?? []);
    for (const held of current()) unsent.delete(held);
    change();
    for (const held of current()) if (held.pending !== undefined) unsent.add(held);
  }

  const forget = (expired: CountEvent[]): void =>
    tracking(expired, () => expired.forEach(({ id }) => events.remove(id)));

  return {
    shelf,
    projectId,
    unsent,
    find,
    records,
    all: () => [...parts.values(), ...events.all()],
    work() {
      const project = find('project', projectId)?.record;
      const tally = find('tally', projectId)?.record;
      if (!project || !tally) return undefined;
      pattern ??= readPattern(
        project,
        records('counter'),
        records('step'),
        records('marker'),
        records('conflict'),
      );
      return readWork(project, tally, pattern);
    },
    load(part, value) {
      if (part === SPARE_PART) return void (spare = value as Tally);
      const page = pageIn(part);
      const single = page === undefined ? (value as Held) : (value as StoredPage).tally;
      if (single) tracking([single.record], () => parts.set(part, single));
      if (page === undefined) return;
      const loaded = unpackEvents(value as StoredPage, projectId);
      tracking(
        loaded.map(({ record }) => record),
        () => events.load(page, loaded),
      );
    },
    spare: () => spare,
    standIn: (record) =>
      tracking([record], () => parts.set(partOf(record.entity, record.id), { record, pending: 0 })),
    hold(held) {
      const { entity, id } = held.record;
      const isNewTally = entity === 'tally' && held.record !== find(entity, id)?.record;
      tracking([held.record], () => {
        if (entity !== 'event') return void parts.set(partOf(entity, id), held);
        const closed = events.put(held as Held<CountEvent>);
        if (closed) save(pagePart(closed));
        mayHaveExpired ||= closed !== undefined || events.pageOf(id) !== OPEN_PAGE;
      });
      if (entity !== 'event' && entity !== 'tally') pattern = undefined;
      save(partOf(entity, id));
      if (isNewTally) vault.put(keyOf(SPARE_PART), () => held.record);
    },
    isSaved: ({ entity, id }) => vault.isSaved(keyOf(partOf(entity, id))),
    pruneHistory(keepUnsent, limit = Infinity) {
      const tally = find('tally', projectId)?.record;
      if (!mayHaveExpired || !tally) return;
      const isUnsent = (id: string): boolean => keepUnsent && events.find(id)?.pending !== undefined;
      const expired = expiredEvents(tally, records('event'), isUnsent).slice(-limit);
      mayHaveExpired = expired.length === limit;
      const touched = new Set(expired.map(({ id }) => partOf('event', id)));
      forget(expired);
      touched.forEach(save);
    },
    giveUpPage() {
      const [oldest] = events.closedPages();
      if (!oldest) return undefined;
      forget(events.eventsOn(oldest).map(({ record }) => record));
      return keyOf(pagePart(oldest));
    },
  };
}
