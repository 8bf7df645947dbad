import type { SyncRecord } from '../records';

export interface Session {
  token: string;
  /** Trimmed and lower-cased by the server. A device tells accounts apart by it. */
  email: string;
}

export interface Rejection {
  /** The record's place in the pushed batch. */
  index: number;
  reason: string;
}

export interface PushAnswer {
  /** Changes whenever the server may have lost this account's records. */
  epoch: string;
  rejected: Rejection[];
}

export interface PullAnswer {
  epoch: string;
  records: SyncRecord[];
  /** The `since` of the next pull. */
  cursor: number;
  more: boolean;
}

export interface PullOptions {
  /** Seconds for which the server may hold the call while it has nothing new. */
  wait?: number;
  signal?: AbortSignal;
}

/** The server, as one signed-in session sees it. Every call rejects only with a SyncFailure. */
export interface SyncServer {
  pull(since: number, options?: PullOptions): Promise<PullAnswer>;
  push(batch: SyncRecord[]): Promise<PushAnswer>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export class SyncFailure extends Error {
  /** `offline`: no answer, a time-out or a cancelled call. `refused`: 401. `error`: any other answer. */
  constructor(readonly kind: 'offline' | 'refused' | 'error') {
    super(`Sync failed: ${kind}`);
  }
}

export interface SignIn {
  /** The session kept on this device. It uses no network, as the first screen waits for it. */
  stored(): Promise<Session | null>;
  /** Opens the sign-in page, and keeps the session. Null when the person backs out. */
  start(): Promise<Session | null>;
  /** Finishes a sign-in during which the system closed the app. Null when there was none. */
  finishInterrupted(): Promise<Session | null>;
  forget(): Promise<void>;
}
