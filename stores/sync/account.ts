import { observable, type Observable } from '@legendapp/state';

import type { StoreAdapters } from '@/core/ports/adapters';
import { SyncFailure, type Session, type SyncServer } from '@/core/ports/sync';

import type { Ledger } from '../ledger';
import type { Cupboard } from '../storage/cupboard';
import type { Shelves } from '../storage/shelves';
import { createBookmarks } from './bookmarks';
import { createExchange } from './exchange';
import { startSyncLoop, type SyncStatus } from './loop';
import { requeueAll, requeueRejected, summarise, type QueueSummary } from './queue';

export interface AccountState extends QueueSummary {
  /** `expired`: the server refused the session, and the person has to sign in again. */
  standing: 'signedOut' | 'signedIn' | 'expired';
  email: string | null;
  status: SyncStatus;
  syncedAt: number | null;
}

export interface Account {
  state$: Observable<AccountState>;
  /** Rejects with a message fit to show. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  /** Removes the account from the server. Its projects stay on this device. Rejects with a SyncFailure. */
  remove(): Promise<void>;
  syncNow(): Promise<void>;
}

type AccountAdapters = Pick<StoreAdapters, 'signIn' | 'connect' | 'lifecycle' | 'network'>;

interface AccountParts {
  cupboard: Cupboard;
  shelves: Shelves;
  ledger: Ledger;
  /** The session that the device held when the app opened. */
  stored: Session | null;
  onFailure(message: string): void;
}

const SIGNED_OUT: AccountState = {
  standing: 'signedOut',
  email: null,
  status: 'idle',
  syncedAt: null,
  pending: 0,
  rejected: [],
};

export function createAccount(adapters: AccountAdapters, parts: AccountParts): Account {
  const { cupboard, shelves, ledger } = parts;
  const { vault } = cupboard;
  const state$ = observable<AccountState>({ ...SIGNED_OUT });
  const bookmarks = createBookmarks(cupboard);
  let link:
    { email: string; server: SyncServer; ending: AbortController; syncNow(): Promise<void> } | undefined;

  function begin({ email, token }: Session): void {
    link?.ending.abort();
    shelves.signIn(email);
    ledger.refresh();
    const bookmark = bookmarks.open(email);
    state$.set({
      standing: 'signedIn',
      email,
      status: 'syncing',
      syncedAt: bookmark.syncedAt,
      ...summarise(ledger),
    });

    const ending = new AbortController();
    const server = adapters.connect(token);
    const shared = { ledger, vault, session: ending.signal };
    const exchange = createExchange({
      ...shared,
      shelves,
      server,
      bookmark,
      saveBookmark: (next) => bookmarks.save(email, next),
    });
    link = { email, server, ending, syncNow: startSyncLoop({ ...shared, ...adapters, exchange, onStatus }) };
  }

  function onStatus(status: SyncStatus | 'refused'): void {
    // The session is kept, so that the next launch is refused too and asks again.
    if (status === 'refused') return end({ standing: 'expired', status: 'idle' });
    state$.assign({ status, ...summarise(ledger), ...(status === 'idle' && { syncedAt: ledger.now() }) });
  }

  function end(state: Partial<AccountState>): void {
    link?.ending.abort();
    link = undefined;
    state$.assign(state);
  }

  function forgetSession(): Promise<void> {
    shelves.signOut();
    end(SIGNED_OUT);
    return adapters.signIn.forget();
  }

  function finishInterruptedSignIn(): void {
    adapters.signIn.finishInterrupted().then(
      (session) => session && begin(session),
      (error: Error) => parts.onFailure(error.message),
    );
  }

  ledger.onChange(() => {
    if (state$.standing.peek() !== 'signedOut') state$.assign(summarise(ledger));
  });

  if (parts.stored) begin(parts.stored);
  else ledger.refresh();
  finishInterruptedSignIn();
  // Android can deliver the link only after it has reported the browser closed.
  adapters.lifecycle.onPhase((phase) => phase === 'active' && !link && finishInterruptedSignIn());

  return {
    state$,
    async signIn() {
      const session = await adapters.signIn.start();
      if (session) begin(session);
    },
    async signOut() {
      const server = link?.server;
      await forgetSession();
      // Signing out works offline too. The token is gone from this device either way.
      await server?.signOut().catch(() => undefined);
    },
    async remove() {
      const removing = link;
      if (!removing) throw new SyncFailure('refused');
      await removing.server.deleteAccount();
      // A held pull may have been refused first, which leaves the account expired rather than signed in.
      if (state$.email.peek() !== removing.email) return;
      requeueAll(ledger);
      shelves.disown();
      bookmarks.save(removing.email, undefined);
      await forgetSession();
    },
    async syncNow() {
      requeueRejected(ledger);
      await link?.syncNow();
    },
  };
}
