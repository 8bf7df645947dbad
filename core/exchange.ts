import { MAX_PAGE_BYTES, PAGE_SIZE } from './limits';
import { mergeBatch, type FindRecord } from './mergeBatch';
import type { PullAnswer, PushAnswer } from './ports/sync';
import type { SyncRecord } from './records';
import { screen } from './screening';
import { isVersioned } from './versions';

interface Revision {
  rev: number;
  record: SyncRecord;
}

/** One account's records, opened for one push or one pull. */
export interface Ledger {
  epoch: string;
  lastRev: number;
  find: FindRecord;
  /** Oldest first. `bytes` is the size of the record as JSON. */
  after(rev: number): Iterable<Revision & { bytes: number }>;
  write(revisions: Revision[], lastRev: number): void;
}

export function push(ledger: Ledger, batch: unknown[], now: number): PushAnswer {
  const { valid, rejected } = screen(batch);
  // A pull may stop between pages. This order gives a device no Tally without its Events and Conflicts.
  const records = mergeBatch(valid, ledger.find).sort(
    (a, b) => Number(isVersioned(a)) - Number(isVersioned(b)),
  );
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
