import { PAGE_SIZE } from '@/core/limits';
import type { Rejection } from '@/core/ports/sync';
import type { SyncRecord } from '@/core/records';
import { isVersioned, projectIdOf } from '@/core/versions';

import type { Ledger } from '../ledger';
import type { Held } from '../storage/held';

/** In characters. Small enough to go up within the time-out on a poor connection. */
const BATCH_LENGTH = 100_000;

const find = (ledger: Ledger, record: SyncRecord): Held | undefined =>
  ledger.folder(projectIdOf(record))?.find(record.entity, record.id);

/**
 * What can be pushed now, with Events last, so that after a long time offline the counts arrive before the
 * history. A version that is not in storage yet has to wait: after a kill the device would write on from the
 * one before, and claim to have seen it.
 */
function* sendable(ledger: Ledger): Generator<Held, void> {
  for (const wantsEvents of [false, true]) {
    for (const folder of ledger.folders()) {
      for (const held of folder.unsent) {
        const isWanted = (held.record.entity === 'event') === wantsEvents;
        if (isWanted && !held.rejection && folder.isSaved(held.record)) yield held;
      }
    }
  }
}

export function hasSendable(ledger: Ledger): boolean {
  return !sendable(ledger).next().done;
}

/** The head of the queue. Offline, each tap tries a push, so this must not cost more as the queue grows. */
export function nextBatch(ledger: Ledger): { batch: Held[]; more: boolean } {
  const batch: Held[] = [];
  let room = BATCH_LENGTH;
  for (const held of sendable(ledger)) {
    if (room <= 0 || batch.length === PAGE_SIZE) return { batch, more: true };
    batch.push(held);
    room -= JSON.stringify(held.record).length;
  }
  return { batch, more: false };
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
    ledger.folders().flatMap(({ unsent }) => [...unsent].filter(({ rejection }) => rejection)),
  );
}

function requeue(ledger: Ledger, held: Held[]): void {
  const unqueued = held.filter(({ pending, rejection }) => pending === undefined || rejection);
  ledger.hold(unqueued.map((each) => ({ ...each, pending: each.pending ?? 0, rejection: undefined })));
}

export interface QueueSummary {
  /** What the person did that the server does not have yet, in actions. */
  pending: number;
  rejected: { record: SyncRecord; reason: string }[];
}

export function summarise(ledger: Ledger): QueueSummary {
  const summary: QueueSummary = { pending: 0, rejected: [] };
  for (const { unsent } of ledger.folders()) {
    for (const { record, pending = 0, rejection } of unsent) {
      if (rejection) summary.rejected.push({ record, reason: rejection });
      else summary.pending += pending;
    }
  }
  return summary;
}
