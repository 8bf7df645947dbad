import Sqlite, { type Database } from 'better-sqlite3';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { blaming } from './command';
import { isOurs, openDatabase } from './database';

// A backup knows nothing of later sign-outs, so none of its own sessions can be trusted.
const START_AFRESH = `
  DELETE FROM sessions;
  DELETE FROM mailed_codes;
  DELETE FROM grants;
  UPDATE accounts SET epoch = hex(randomblob(16));`;

const KEEP_PRESENT_ACCOUNTS = `
  INSERT OR IGNORE INTO main.deleted_accounts SELECT id FROM replaced.deleted_accounts;
  DELETE FROM main.accounts WHERE id IN (SELECT id FROM main.deleted_accounts);
  INSERT OR IGNORE INTO main.accounts (id, email)
    SELECT id, email FROM replaced.accounts WHERE id NOT IN (SELECT id FROM main.deleted_accounts);
  INSERT INTO main.sessions (token_hash, account_id, created_at)
    SELECT token_hash, restored.id, created_at
    FROM replaced.sessions
    JOIN replaced.accounts AS present ON present.id = account_id
    JOIN main.accounts AS restored USING (email)
    WHERE present.id NOT IN (SELECT id FROM main.deleted_accounts);`;

/** Safe while the server runs. Returns what to tell the operator. */
export async function backUp(database: string, file: string): Promise<string> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  await writeWhole(file, (draft) =>
    blaming('DATABASE_PATH cannot be backed up', () => copy(database, draft)),
  );
  return `Backed up to ${file}.`;
}

/** Records go back to the backup's. Accounts and sessions stay as they are now, if that can still be read. */
export async function restore(database: string, file: string): Promise<string> {
  if (resolve(database) === file) throw new Error(`${file} is the database itself, not a backup.`);
  const replaced = `${database}.replaced-${Date.now()}`;

  const keptSessions = await writeWhole(database, async (draft) => {
    const db = await blaming(`${file} cannot be restored`, () => {
      copy(file, draft);
      return openDatabase(draft);
    });
    db.exec(START_AFRESH);
    if (isInUse(database)) throw new Error('The database is in use. Stop the server, then restore.');
    const kept = existsSync(database) && keepPresentAccounts(db, database);
    db.close();
    // A log left behind would be played into the restored file.
    for (const part of ['', '-wal', '-shm']) {
      if (existsSync(database + part)) renameSync(database + part, replaced + part);
    }
    return kept;
  });

  return [
    `Restored ${file}.`,
    existsSync(replaced) && `The database that it replaces is kept as ${replaced}.`,
    keptSessions
      ? 'Devices stay signed in.'
      : 'No present sessions were found, so every device must sign in again.',
  ]
    .filter(Boolean)
    .join('\n');
}

/** Builds a file beside its place and then moves it there, so a failure never leaves half of one. */
async function writeWhole<T>(file: string, build: (draft: string) => Promise<T>): Promise<T> {
  mkdirSync(dirname(file), { recursive: true });
  const folder = mkdtempSync(`${file}.draft-`);
  const draft = join(folder, 'draft');
  try {
    const result = await build(draft);
    renameSync(draft, file);
    return result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function copy(from: string, to: string): void {
  const db = new Sqlite(from, { readonly: true });
  try {
    if (!isOurs(db)) throw new Error('it is not a Hookrow database');
    if (db.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    db.prepare('VACUUM INTO ?').run(to);
  } finally {
    db.close();
  }
}

/** Any connection to a database in WAL mode, however idle, keeps others from locking all of it. */
function isInUse(database: string): boolean {
  if (!existsSync(database)) return false;
  const db = new Sqlite(database, { timeout: 0 });
  try {
    db.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
    return false;
  } catch (error) {
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    db.close();
  }
}

/** Whether any session was kept. The present database may well be damaged: that is a reason to restore. */
function keepPresentAccounts(db: Database, present: string): boolean {
  try {
    db.prepare('ATTACH ? AS replaced').run(present);
    db.transaction(() => db.exec(KEEP_PRESENT_ACCOUNTS))();
    return db.prepare('SELECT 1 FROM main.sessions').get() !== undefined;
  } catch {
    return false;
  }
}
