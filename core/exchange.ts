import { z } from 'zod';

import { PAGE_SIZE } from './limits';
import { merge } from './merge';
import type { PullAnswer, PushAnswer, Rejection } from './ports/sync';
import { syncRecord, type Entity, type SyncRecord } from './records';
import { isVersioned } from './versions';

/** Keeps a page within the device's time-out on a poor connection. A larger record comes alone. */
export const MAX_PAGE_BYTES = 1_000_000;

/** A Tally of about 7,500 counters. */
const MAX_RECORD_BYTES = 1_000_000;
const TOO_LARGE = `This is too large to sync. The limit is ${MAX_RECORD_BYTES} bytes.`;

/** Listing all that is wrong with a record is slow, so a push gets that for only this much of its bad input. */
const MAX_EXPLAINED_BYTES = 100_000;

// A reason quotes the path of the field at fault, and the sender chooses the keys in that path.
const MAX_PATH_LENGTH = 120;

interface Revision {
  rev: number;
  record: SyncRecord;
}

/** One account's records, opened for one push or one pull. */
export interface Ledger {
  epoch: string;
  lastRev: number;
  find(entity: Entity, id: string): SyncRecord | undefined;
  /** Oldest first. `bytes` is the size of the record as JSON. */
  after(rev: number): Iterable<Revision & { bytes: number }>;
  write(revisions: Revision[], lastRev: number): void;
}

export function push(ledger: Ledger, batch: unknown[], now: number): PushAnswer {
  const rejected: Rejection[] = [];
  const merged = new Map<string, SyncRecord>();
  let explainedBytes = 0;

  function take(pushed: SyncRecord): void {
    const key = `${pushed.entity}:${pushed.id}`;
    const { record, conflict } = merge(merged.get(key) ?? ledger.find(pushed.entity, pushed.id), pushed);
    merged.set(key, record);
    if (conflict) take(conflict);
  }

  batch.forEach((candidate, index) => {
    const reject = (reason: string): void => void rejected.push({ index, reason });
    const bytes = bytesAsJson(candidate);
    if (bytes > MAX_RECORD_BYTES) return reject(TOO_LARGE);
    if (explainedBytes + bytes > MAX_EXPLAINED_BYTES && !z.validate(syncRecord, candidate)) {
      return reject('This is not a valid record.');
    }
    const parsed = syncRecord.safeParse(candidate);
    if (parsed.success) return take(parsed.data);
    explainedBytes += bytes;
    reject(reasonFor(parsed.error.issues));
  });

  // A pull may stop between pages. This order gives a device no Tally without its Events and Conflicts.
  const records = [...merged.values()].sort((a, b) => Number(isVersioned(a)) - Number(isVersioned(b)));
  const firstRev = Math.max(now, ledger.lastRev + 1);
  const revisions = records.map((record, place) => ({ rev: firstRev + place, record }));
  if (revisions.length > 0) ledger.write(revisions, firstRev + revisions.length - 1);
  return { epoch: ledger.epoch, rejected };
}

export function pull(ledger: Ledger, since: number): PullAnswer {
  const { epoch } = ledger;
  const records: SyncRecord[] = [];
  let cursor = since;
  let pageBytes = 0;
  for (const { rev, record, bytes } of ledger.after(since)) {
    pageBytes += bytes;
    const isFull = records.length === PAGE_SIZE || (records.length > 0 && pageBytes > MAX_PAGE_BYTES);
    if (isFull) return { epoch, records, cursor, more: true };
    records.push(record);
    cursor = rev;
  }
  return { epoch, records, cursor: ledger.lastRev, more: false };
}

/** Whether a pull may be held. A cursor past the last rev is from another epoch, which is news in itself. */
export function isUpToDate(ledger: Pick<Ledger, 'lastRev'>, since: number): boolean {
  return since === ledger.lastRev;
}

export function bytesAsJson(value: unknown): number {
  try {
    return new TextEncoder().encode(JSON.stringify(value)).length;
  } catch {
    // JSON can be parsed to a depth at which it can no longer be written.
    return Infinity;
  }
}

/** The first thing wrong with an input, as "field: message". */
export function reasonFor([issue]: { path: PropertyKey[]; message: string }[]): string {
  return [issue?.path.join('.').slice(0, MAX_PATH_LENGTH), issue?.message].filter(Boolean).join(': ');
}
