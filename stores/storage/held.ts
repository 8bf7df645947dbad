import type { SyncRecord } from '@/core/records';
import type { Version } from '@/core/versions';

/** A record with its place in the sync queue. They are stored as one value, so no kill can part them. */
export interface Held<R extends SyncRecord = SyncRecord> {
  record: R;
  /** How many of the person's actions wait on this record. Absent once the server has it. */
  pending?: number;
  /** This device's latest write to the record. */
  lastWrite?: Version;
  /** Why the server would not take it. */
  rejection?: string;
}
