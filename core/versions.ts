import type { SyncRecord, VersionedRecord } from './records';

export type Version = Pick<VersionedRecord, 'updatedAt' | 'by'>;
type Seen = VersionedRecord['seen'];

/** The version fields of a record that has not been written yet. */
export const UNWRITTEN = { updatedAt: 0, by: '00000000', seen: {}, deleted: false, deletedAt: 0 };

export function isVersioned(record: SyncRecord): record is VersionedRecord {
  return record.entity !== 'event' && record.entity !== 'conflict';
}

export function projectIdOf(record: SyncRecord): string {
  return record.entity === 'project' || record.entity === 'tally' ? record.id : record.projectId;
}

export function isLater(a: Version, b: Version): boolean {
  return a.updatedAt === b.updatedAt ? a.by > b.by : a.updatedAt > b.updatedAt;
}

export function hasSeen(record: { seen: Seen }, version: Version): boolean {
  return (record.seen[version.by] ?? 0) >= version.updatedAt;
}

export function seenByEither(a: Seen, b: Seen): Seen {
  return Object.fromEntries(Object.keys({ ...a, ...b }).map((by) => [by, Math.max(a[by] ?? 0, b[by] ?? 0)]));
}

/**
 * The writer id that a device may go on using for a record, given its last write to it. If the record was not
 * built on that write, the same id would claim to have seen it, and the device needs a new one.
 */
export function continuingWriter(
  record: VersionedRecord,
  lastWrite: Version | undefined,
): string | undefined {
  return lastWrite && record.seen[lastWrite.by] === lastWrite.updatedAt ? lastWrite.by : undefined;
}

export function stamped<R extends VersionedRecord>(record: R, version: Version): R {
  return { ...record, ...version, seen: { ...record.seen, [version.by]: version.updatedAt } };
}
