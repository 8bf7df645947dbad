import type { Database } from 'better-sqlite3';
import { randomInt } from 'node:crypto';

import type { Session } from '@/core/ports/sync';

import { randomToken, sha256 } from './secrets';

export interface Account {
  id: number;
  email: string;
  epoch: string;
  lastRev: number;
}

export interface Accounts {
  /** Makes the account, if the address has none. */
  signIn(email: string): Session;
  find(token: string): Account | undefined;
  signOut(token: string): void;
  remove(account: Account): void;
}

export function createAccounts(db: Database): Accounts {
  const addAccount = db.prepare(
    'INSERT INTO accounts (id, email) VALUES (?, ?) ON CONFLICT (email) DO NOTHING',
  );
  const addSession = db.prepare(
    'INSERT INTO sessions (token_hash, account_id, created_at) SELECT ?, id, ? FROM accounts WHERE email = ?',
  );
  const findBySession = db.prepare<[string], Account>(
    'SELECT id, email, epoch, last_rev AS lastRev FROM sessions JOIN accounts ON id = account_id WHERE token_hash = ?',
  );
  const removeSession = db.prepare('DELETE FROM sessions WHERE token_hash = ?');
  const removal = [
    'DELETE FROM accounts WHERE id = :id',
    'DELETE FROM mailed_codes WHERE email = :email',
    'DELETE FROM grants WHERE email = :email',
    'INSERT INTO deleted_accounts (id) VALUES (:id)',
  ].map((sql) => db.prepare(sql));

  return {
    signIn: db.transaction((email: string) => {
      const token = randomToken();
      addAccount.run(randomInt(1, 2 ** 47), email);
      addSession.run(sha256(token), Date.now(), email);
      return { token, email };
    }),
    find: (token) => findBySession.get(sha256(token)),
    signOut: (token) => void removeSession.run(sha256(token)),
    remove: db.transaction((account: Account) => removal.forEach((statement) => statement.run(account))),
  };
}
