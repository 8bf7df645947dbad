import Sqlite from 'better-sqlite3';
import { cpSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { createAccounts } from '@/server/accounts';
import { openDatabase } from '@/server/database';
import { createLedgers } from '@/server/sync/ledgers';

import { project, step } from './records';

const MIGRATIONS = 'server/migrations';
const names = readdirSync(MIGRATIONS).sort();
let folder: string;
let path: string;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'hookrow-'));
  path = join(folder, 'hookrow.sqlite');
});
afterEach(() => rmSync(folder, { recursive: true }));

it('numbers its migrations without a gap', () => {
  expect(names.map((name) => parseInt(name, 10))).toEqual(names.map((_name, index) => index + 1));
});

it('brings an old database up to date, and keeps what it held', () => {
  cpSync(join(MIGRATIONS, names[0]!), join(folder, names[0]!));
  const old = openDatabase(path, folder);
  const { token } = createAccounts(old).signIn('maker@example.com');
  old.close();

  const db = openDatabase(path);
  const record = step(project().id);
  createLedgers(db).push(createAccounts(db).find(token)!, [record]);
  expect(db.prepare('SELECT id, project_id, updated_at, deleted FROM steps').all()).toEqual([
    { id: record.id, project_id: record.projectId, updated_at: 1, deleted: 0 },
  ]);
  db.close();
});

it('keeps nothing of a migration that fails', () => {
  openDatabase(path).close();
  cpSync(MIGRATIONS, folder, { recursive: true });
  writeFileSync(join(folder, '999-broken.sql'), 'DROP TABLE markers; NOT SQL;');
  expect(() => openDatabase(path, folder)).toThrow('syntax error');

  const db = openDatabase(path);
  expect(db.prepare('SELECT * FROM markers').all()).toEqual([]);
  db.close();
});

it('refuses a newer database, and another program’s', () => {
  openDatabase(path).exec('PRAGMA user_version = 999').close();
  expect(() => openDatabase(path)).toThrow('newer version');
  new Sqlite(`${path}2`).exec('CREATE TABLE yarns (name)').close();
  expect(() => openDatabase(`${path}2`)).toThrow('not a Hookrow database');
});

it('syncs its write-ahead log to the disk on every commit', () => {
  const db = openDatabase(path);
  expect([db.pragma('journal_mode'), db.pragma('synchronous')].flat()).toEqual([
    { journal_mode: 'wal' },
    { synchronous: 2 },
  ]);
  db.close();
});
