import { isUpToDate, pull, push, type Ledger } from '@/core/exchange';
import { MAX_PUSH_BYTES, PAGE_SIZE } from '@/core/limits';
import { SyncFailure, type Session, type SyncServer } from '@/core/ports/sync';
import { bytesAsJson } from '@/core/screening';

const FAILURES = { unreachable: 'offline', timeOut: 'offline', fail: 'error', refuse: 'refused' } as const;
type Fault = keyof typeof FAILURES;

/** Records are kept as JSON, in the order of their revs, so that no object is shared with a device. */
interface Contents {
  lastRev: number;
  rows: Map<string, { rev: number; json: string; bytes: number }>;
}

interface Account extends Contents {
  email: string;
  epoch: string;
  heldPulls: Set<() => void>;
}

type MemoryBackup = ReadonlyMap<object, Contents>;

interface MemoryServer {
  /** A new session, and a new account if the address has none. */
  signIn(email: string): Session;
  connect(token: string): SyncServer;
  /** Makes every call fail in this way, and change nothing, until it is set to null. */
  setFault(fault: Fault | null): void;
  backup(): MemoryBackup;
  /** As on the real server, records go back, while accounts and sessions stay as they are now. */
  restore(backup: MemoryBackup): void;
}

interface Options {
  now?: () => number;
  /** How long a call hangs under the `timeOut` fault. */
  timeoutMs?: number;
}

export function createMemoryServer({ now = Date.now, timeoutMs = 15_000 }: Options = {}): MemoryServer {
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, Account>();
  let fault: Fault | null = null;
  // Tokens and epochs are numbered, so that a seeded run repeats exactly.
  let serial = 0;

  async function call<T>(token: string, answer: (account: Account) => T, signal?: AbortSignal): Promise<T> {
    if (signal?.aborted) throw new SyncFailure('offline');
    if (fault) {
      const kind = FAILURES[fault];
      if (fault === 'timeOut') await pause(timeoutMs, signal);
      throw new SyncFailure(kind);
    }
    const account = sessions.get(token);
    if (!account || accounts.get(account.email) !== account) throw new SyncFailure('refused');
    return answer(account);
  }

  return {
    signIn(typed) {
      const email = typed.trim().toLowerCase();
      const account = accounts.get(email) ?? {
        email,
        epoch: `epoch-${++serial}`,
        heldPulls: new Set(),
        ...copyOf(undefined),
      };
      const token = `token-${++serial}`;
      accounts.set(email, account);
      sessions.set(token, account);
      return { token, email };
    },

    connect: (token) => ({
      async pull(since, { wait = 0, signal } = {}) {
        const page = (account: Account) => pull(ledgerOf(account), since);
        const pageOnChange = async (account: Account) => {
          if (wait === 0 || !isUpToDate(account, since)) return page(account);
          await pause(wait * 1000, signal, account.heldPulls);
          return call(token, page, signal);
        };
        return call(token, pageOnChange, signal);
      },
      push: (batch) =>
        call(token, (account) => {
          const bytes = bytesAsJson({ records: batch });
          if (batch.length > PAGE_SIZE || bytes > MAX_PUSH_BYTES) throw new SyncFailure('error');
          release(account);
          return push(ledgerOf(account), JSON.parse(JSON.stringify(batch)), now());
        }),
      signOut: () =>
        call(token, (account) => {
          sessions.delete(token);
          release(account);
        }),
      deleteAccount: () =>
        call(token, (account) => {
          accounts.delete(account.email);
          release(account);
        }),
    }),

    setFault(next) {
      fault = next;
      if (fault) accounts.forEach(release);
    },

    backup: () => new Map([...accounts.values()].map((account) => [account, copyOf(account)])),

    restore(backup) {
      for (const account of accounts.values()) {
        Object.assign(account, copyOf(backup.get(account)), { epoch: `epoch-${++serial}` });
        release(account);
      }
    },
  };
}

function ledgerOf(account: Account): Ledger {
  const { epoch, lastRev, rows } = account;
  return {
    epoch,
    lastRev,
    find(entity, id) {
      const row = rows.get(`${entity}:${id}`);
      return row && JSON.parse(row.json);
    },
    *after(since) {
      for (const { rev, json, bytes } of rows.values()) {
        if (rev > since) yield { rev, record: JSON.parse(json), bytes };
      }
    },
    write(revisions, newLastRev) {
      for (const { rev, record } of revisions) {
        const key = `${record.entity}:${record.id}`;
        const json = JSON.stringify(record);
        rows.delete(key);
        rows.set(key, { rev, json, bytes: bytesAsJson(record) });
      }
      account.lastRev = newLastRev;
    },
  };
}

function copyOf(contents: Contents | undefined): Contents {
  return { lastRev: contents?.lastRev ?? 0, rows: new Map(contents?.rows) };
}

function release(account: Account): void {
  account.heldPulls.forEach((end) => end());
}

function pause(ms: number, signal?: AbortSignal, enders?: Set<() => void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, ms);
    signal?.addEventListener('abort', end);
    enders?.add(end);
    function end(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', end);
      enders?.delete(end);
      resolve();
    }
  });
}
