import { observable, type Observable } from '@legendapp/state';

import type { Lifecycle, Network } from '@/core/ports/device';
import type { Session, SignIn, SyncServer } from '@/core/ports/sync';

import type { Ledger } from '../ledger';
import type { Cupboard } from '../storage/cupboard';
import type { Shelves } from '../storage/shelves';
import { createExchange, type Bookmark } from './exchange';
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
  /** Removes the account from the server. Its projects stay on this device. */
  remove(): Promise<void>;
  syncNow(): Promise<void>;
}

export interface AccountAdapters {
  signIn: SignIn;
  connect(token: string): SyncServer;
  lifecycle: Lifecycle;
  network: Network;
}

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
const UNREAD: Bookmark = { epoch: null, cursor: 0, syncedAt: null };

export function createAccount(adapters: AccountAdapters, parts: AccountParts): Account {
  const { cupboard, shelves, ledger } = parts;
  const { vault } = cupboard;
  const state$ = observable<AccountState>({ ...SIGNED_OUT });
  const bookmarks = new Map<string, Bookmark>();
  let link:
    { email: string; server: SyncServer; ending: AbortController; syncNow(): Promise<void> } | undefined;

  const bookmarkKey = (email: string): string => `bookmark/${encodeURIComponent(email)}`;

  function bookmarkOf(email: string): Bookmark {
    const saved = cupboard.read<Bookmark>(bookmarkKey(email)) ?? UNREAD;
    // The server may still have what storage could not give back.
    return bookmarks.get(email) ?? (cupboard.unreadable.length > 0 ? { ...saved, cursor: 0 } : saved);
  }

  function saveBookmark(email: string, bookmark: Bookmark | undefined): void {
    bookmarks.set(email, bookmark ?? UNREAD);
    vault.put(bookmarkKey(email), () => bookmark);
  }

  function begin({ email, token }: Session): void {
    link?.ending.abort();
    shelves.signIn(email);
    ledger.refresh();
    const bookmark = bookmarkOf(email);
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
      server,
      bookmark,
      saveBookmark: (next) => saveBookmark(email, next),
    });
    link = { email, server, ending, syncNow: startSyncLoop({ ...shared, ...adapters, exchange, onStatus }) };
  }

  function onStatus(status: SyncStatus | 'refused'): void {
    if (status === 'refused') return void end({ standing: 'expired', status: 'idle' });
    state$.assign({ status, ...summarise(ledger), ...(status === 'idle' && { syncedAt: ledger.now() }) });
  }

  function end(state: Partial<AccountState>): Promise<void> {
    link?.ending.abort();
    link = undefined;
    shelves.signOut();
    state$.assign(state);
    return adapters.signIn.forget();
  }

  ledger.onChange(() => {
    if (state$.standing.peek() !== 'signedOut') state$.assign(summarise(ledger));
  });

  if (parts.stored) {
    begin(parts.stored);
  } else {
    ledger.refresh();
    adapters.signIn.finishInterrupted().then(
      (session) => session && begin(session),
      (error: Error) => parts.onFailure(error.message),
    );
  }

  return {
    state$,
    async signIn() {
      const session = await adapters.signIn.start();
      if (session) begin(session);
    },
    async signOut() {
      const server = link?.server;
      await end(SIGNED_OUT);
      // Signing out works offline too. The token is gone from this device either way.
      await server?.signOut().catch(() => undefined);
    },
    async remove() {
      const removing = link;
      await removing?.server.deleteAccount();
      // A held pull may have been refused first, which leaves the account expired rather than signed in.
      if (!removing || state$.email.peek() !== removing.email) return;
      requeueAll(ledger);
      shelves.disown();
      saveBookmark(removing.email, undefined);
      await end(SIGNED_OUT);
    },
    async syncNow() {
      requeueRejected(ledger);
      await link?.syncNow();
    },
  };
}
