import Sqlite, { type Database } from 'better-sqlite3';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const MIGRATIONS = join(__dirname, 'migrations');

/** "Hook" in ASCII. SQLite keeps it in the file's header, which tells our files from any other. */
const APPLICATION_ID = 0x486f6f6b;

export function openDatabase(path: string, migrations: string = MIGRATIONS): Database {
  mkdirSync(dirname(path), { recursive: true });
  const db = new Sqlite(path);
  try {
    if (!isOurs(db) && db.prepare('SELECT 1 FROM sqlite_schema').get()) {
      throw new Error('it is not a Hookrow database');
    }
    db.pragma('journal_mode = WAL');
    // A device forgets that a change is unsent once it is answered, so each commit must reach the disk first.
    db.pragma('synchronous = FULL');
    db.pragma('foreign_keys = ON');
    db.pragma('secure_delete = ON');
    migrate(db, migrations);
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}

export function isOurs(db: Database): boolean {
  return db.pragma('application_id', { simple: true }) === APPLICATION_ID;
}

function migrate(db: Database, folder: string): void {
  const files = readdirSync(folder)
    .filter((file) => file.endsWith('.sql'))
    .sort();
  db.transaction(() => {
    const applied = db.pragma('user_version', { simple: true }) as number;
    if (applied > files.length) throw new Error('it was made by a newer version of Hookrow');
    for (const file of files.slice(applied)) db.exec(readFileSync(join(folder, file), 'utf8'));
    db.pragma(`user_version = ${files.length}`);
    db.pragma(`application_id = ${APPLICATION_ID}`);
  }).immediate();
}
