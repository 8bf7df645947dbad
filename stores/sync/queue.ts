import { MAX_PUSH_BYTES, PAGE_SIZE } from '@/core/limits';
import type { Rejection } from '@/core/ports/sync';
import type { SyncRecord } from '@/core/records';
import { isVersioned, projectIdOf } from '@/core/versions';

import type { Ledger } from '../ledger';
import type { Held } from '../storage/held';

// A UTF-16 unit takes at most three bytes.
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 4;

const find = (ledger: Ledger, record: SyncRecord): Held | undefined =>
  ledger.folder(projectIdOf(record))?.find(record.entity, record.id);

/**
 * What can be pushed now. A version that is not in storage yet has to wait: after a kill the device would
 * write on from the one before, and claim to have seen it.
 */
export function sendable(ledger: Ledger): Held[] {
  return ledger
    .folders()
    .flatMap((folder) => [...folder.unsent].filter((held) => !held.rejection && folder.isSaved(held.record)));
}

/** Events go last, so that after a long time offline the counts arrive before the history. */
export function inBatches(queue: Held[]): Held[][] {
  const isEvent = ({ record }: Held): number => Number(record.entity === 'event');
  const batches: Held[][] = [];
  let room = 0;
  for (const held of [...queue].sort((a, b) => isEvent(a) - isEvent(b))) {
    const { length } = JSON.stringify(held.record);
    if (length > room || batches.at(-1)?.length === PAGE_SIZE) {
      batches.push([]);
      room = MAX_BATCH_LENGTH;
    }
    batches.at(-1)?.push(held);
    room -= length;
  }
  return batches;
}

/** Takes an answered batch off the queue, but for what changed while it was on its way. */
export function acknowledge(ledger: Ledger, batch: Held[], rejected: Rejection[]): void {
  const reasons = new Map(rejected.map(({ index, reason }) => [index, reason]));
  ledger.hold(
    batch.flatMap((sent, index): Held[] => {
      const held = find(ledger, sent.record);
      const rejection = reasons.get(index);
      if (!held) return [];
      if (held.record === sent.record)
        return [rejection ? { ...held, rejection } : { ...held, pending: undefined }];
      return rejection ? [] : [{ ...held, pending: (held.pending ?? 0) - (sent.pending ?? 0) }];
    }),
  );
}

/** Stores pulled records. An unsent change is left alone: pushing it makes the server send the record again. */
export function receive(ledger: Ledger, records: SyncRecord[]): void {
  ledger.hold(
    records.flatMap((record): Held[] => {
      const held = find(ledger, record);
      if (held && (held.pending !== undefined || stateOf(held.record) === stateOf(record))) return [];
      return [{ record, lastWrite: held?.lastWrite }];
    }),
  );
}

/** Equal for two copies of a record that say the same, such as a device's own push when it comes back. */
function stateOf(record: SyncRecord): string | boolean {
  if (isVersioned(record)) return [record.updatedAt, record.by, record.deleted, record.deletedAt].join();
  return record.entity === 'event' ? record.deleted : record.answered;
}

export function requeueAll(ledger: Ledger): void {
  requeue(
    ledger,
    ledger.folders().flatMap((folder) => folder.all()),
  );
}

export function requeueRejected(ledger: Ledger): void {
  requeue(
    ledger,
    unsentOf(ledger).filter(({ rejection }) => rejection),
  );
}

function requeue(ledger: Ledger, held: Held[]): void {
  const unqueued = held.filter(({ pending, rejection }) => pending === undefined || rejection);
  ledger.hold(unqueued.map((each) => ({ ...each, pending: each.pending ?? 0, rejection: undefined })));
}

const unsentOf = (ledger: Ledger): Held[] => ledger.folders().flatMap((folder) => [...folder.unsent]);

export interface QueueSummary {
  /** What the person did that the server does not have yet, in actions. */
  pending: number;
  rejected: { record: SyncRecord; reason: string }[];
}

export function summarise(ledger: Ledger): QueueSummary {
  const summary: QueueSummary = { pending: 0, rejected: [] };
  for (const { record, pending = 0, rejection } of unsentOf(ledger)) {
    if (rejection) summary.rejected.push({ record, reason: rejection });
    else summary.pending += pending;
  }
  return summary;
}
