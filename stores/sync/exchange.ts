import { SyncFailure, type PullAnswer, type PullOptions, type SyncServer } from '@/core/ports/sync';

import type { Ledger } from '../ledger';
import type { Shelves } from '../storage/shelves';
import type { Vault } from '../storage/vault';
import type { Bookmark } from './bookmarks';
import { acknowledge, nextBatch, receive, requeueAll } from './queue';

export interface Exchange {
  push(): Promise<void>;
  /** Resolves to whether the server had anything new. */
  pull(options?: PullOptions): Promise<boolean>;
}

interface ExchangeParts {
  ledger: Ledger;
  vault: Vault;
  shelves: Shelves;
  server: SyncServer;
  bookmark: Bookmark;
  saveBookmark(bookmark: Bookmark): void;
  /** Aborted when the account signs out. An answer that arrives after that is dropped. */
  session: AbortSignal;
}

export function createExchange({ ledger, vault, server, session, ...parts }: ExchangeParts): Exchange {
  let { epoch, cursor } = parts.bookmark;

  /** The ledger may show another account after any `await`, so this comes right before each use of it. */
  function stopIfSignedOut(): void {
    if (session.aborted) throw new SyncFailure('offline');
  }

  /** A new epoch means that the server may have lost records, so everything goes up and comes down again. */
  function startsOver(answered: string): boolean {
    // With no epoch yet, everything was queued from the start.
    const isNew = epoch !== null && epoch !== answered;
    epoch = answered;
    if (isNew) {
      cursor = 0;
      requeueAll(ledger);
    }
    return isNew;
  }

  async function push(): Promise<void> {
    await vault.settled();
    stopIfSignedOut();
    // Otherwise a kill could leave projects that went to this account free for the next one too.
    if (!parts.shelves.isClaimSaved()) throw new SyncFailure('error');
    const { batch, more } = nextBatch(ledger);
    if (batch.length === 0) return;
    const answer = await server.push(batch.map(({ record }) => record));
    stopIfSignedOut();
    acknowledge(ledger, batch, answer.rejected);
    if (startsOver(answer.epoch) || more) await push();
  }

  const nextPage = (options?: PullOptions): Promise<PullAnswer> =>
    server.pull(cursor, { signal: session, ...options });

  /** Gives whether there is more to pull. */
  async function take(page: PullAnswer): Promise<boolean> {
    stopIfSignedOut();
    if (startsOver(page.epoch)) {
      await push();
      return true;
    }
    receive(ledger, page.records);
    cursor = page.cursor;
    // The cursor is stored last, so that a kill or a failed write means pulling again, not skipping.
    const isSaved = await vault.settled();
    stopIfSignedOut();
    if (isSaved) parts.saveBookmark({ epoch, cursor, syncedAt: ledger.now() });
    return page.more;
  }

  if (epoch === null) requeueAll(ledger);

  return {
    push,
    async pull(options) {
      const before = cursor;
      let page = await nextPage(options);
      await ledger.whilePulling(async () => {
        while (await take(page)) page = await nextPage();
      });
      return cursor !== before;
    },
  };
}
