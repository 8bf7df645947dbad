import { SyncFailure, type PullOptions, type SyncServer } from '@/core/ports/sync';

import type { Ledger } from '../ledger';
import type { Vault } from '../storage/vault';
import { acknowledge, inBatches, receive, requeueAll, sendable } from './queue';

/** How far an account on this device has read the server's records. */
export interface Bookmark {
  epoch: string | null;
  cursor: number;
  syncedAt: number | null;
}

export interface Exchange {
  push(): Promise<void>;
  pull(options?: PullOptions): Promise<void>;
}

interface ExchangeParts {
  ledger: Ledger;
  vault: Vault;
  server: SyncServer;
  bookmark: Bookmark;
  saveBookmark(bookmark: Bookmark): void;
  /** Aborted when the account signs out. An answer that arrives after that is dropped. */
  session: AbortSignal;
}

export function createExchange({ ledger, vault, server, session, ...parts }: ExchangeParts): Exchange {
  let { epoch, cursor } = parts.bookmark;

  async function ifStillSignedIn<T>(work: Promise<T>): Promise<T> {
    const result = await work;
    if (session.aborted) throw new SyncFailure('offline');
    return result;
  }

  /** A new epoch means that the server may have lost records, so everything goes up and comes down again. */
  function startsOver(answered: string): boolean {
    const isNew = epoch !== answered;
    if (isNew) {
      epoch = answered;
      cursor = 0;
      requeueAll(ledger);
    }
    return isNew;
  }

  async function push(): Promise<void> {
    await ifStillSignedIn(vault.settled());
    for (const batch of inBatches(sendable(ledger))) {
      const answer = await ifStillSignedIn(server.push(batch.map(({ record }) => record)));
      // With no epoch yet, everything was queued from the start.
      epoch ??= answer.epoch;
      acknowledge(ledger, batch, answer.rejected);
      if (startsOver(answer.epoch)) return push();
    }
  }

  async function pullPage(options?: PullOptions): Promise<boolean> {
    const answer = await ifStillSignedIn(server.pull(cursor, options));
    epoch ??= answer.epoch;
    if (startsOver(answer.epoch)) {
      await push();
      return true;
    }
    receive(ledger, answer.records);
    cursor = answer.cursor;
    // The cursor is stored last, so that a kill or a failed write means pulling again, not skipping.
    if (await ifStillSignedIn(vault.settled())) parts.saveBookmark({ epoch, cursor, syncedAt: ledger.now() });
    return answer.more;
  }

  if (epoch === null) requeueAll(ledger);

  return {
    push,
    async pull(options) {
      let more = await pullPage(options);
      await ledger.whilePulling(async () => {
        while (more) more = await pullPage();
      });
    },
  };
}
