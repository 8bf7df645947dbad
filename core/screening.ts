import { z } from 'zod';

import type { Rejection } from './ports/sync';
import { syncRecord, type SyncRecord } from './records';

/** A Tally of about 7,500 counters. */
const MAX_RECORD_BYTES = 1_000_000;
const TOO_LARGE = `This is too large to sync. The limit is ${MAX_RECORD_BYTES} bytes.`;

/** Listing all that is wrong with a record is slow, so a push gets that for only this much of its bad input. */
const MAX_EXPLAINED_BYTES = 100_000;

// A reason quotes the path of the field at fault, and the sender chooses the keys in that path.
const MAX_PATH_LENGTH = 120;

/** Sorts a pushed batch, so that one bad record does not hold up the rest. */
export function screen(batch: unknown[]): { valid: SyncRecord[]; rejected: Rejection[] } {
  const valid: SyncRecord[] = [];
  const rejected: Rejection[] = [];
  let explainedBytes = 0;

  batch.forEach((candidate, index) => {
    const reject = (reason: string): void => void rejected.push({ index, reason });
    const bytes = bytesAsJson(candidate);
    if (bytes > MAX_RECORD_BYTES) return reject(TOO_LARGE);
    if (explainedBytes + bytes > MAX_EXPLAINED_BYTES && !z.validate(syncRecord, candidate)) {
      return reject('This is not a valid record.');
    }
    const parsed = syncRecord.safeParse(candidate);
    if (parsed.success) return void valid.push(parsed.data);
    explainedBytes += bytes;
    reject(reasonFor(parsed.error.issues));
  });
  return { valid, rejected };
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
