import Sqlite from 'better-sqlite3';
import { copyFileSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { createSyncServer } from '@/adapters/syncServer';
import type { SyncServer } from '@/core/ports/sync';

import { runServerCommand, startTestServer, type TestServer } from '../support/server';
import { project } from './records';

const blanket = project({ name: 'Surprise blanket' });
let server: TestServer;
let device: SyncServer;
let backup: string;

const signIn = async () => createSyncServer(server.url, (await server.signIn('maker@example.com')).token);
const expectRefusal = (args: string[], cause: string, settings = {}) =>
  expect(runServerCommand(args, { ...server.settings, ...settings })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(cause),
  });

beforeEach(async () => {
  server = await startTestServer();
  device = await signIn();
  await device.push([blanket]);
  backup = await server.backup();
});
afterEach(() => server.close());

it('refuses to restore under a running server, even one that has been idle since it started', async () => {
  const before = await device.pull(0);
  await server.stop();
  await server.start();
  await expectRefusal(['restore', backup], 'Stop the server');
  expect(await device.pull(0)).toEqual(before);
});

it('refuses to restore a wrong file, and leaves the database as it was', async () => {
  const file = (name: string) => join(server.folder, name);
  const before = await device.pull(0);
  await server.stop();
  writeFileSync(file('empty'), '');
  writeFileSync(file('text'), 'Ch 3, turn. '.repeat(100));
  writeFileSync(file('cut'), readFileSync(backup).subarray(0, 50_000));
  new Sqlite(file('foreign')).exec('CREATE TABLE yarns (name)').close();
  copyFileSync(backup, file('newer'));
  new Sqlite(file('newer')).exec('PRAGMA user_version = 999').close();

  await expectRefusal(['restore', file('absent')], 'absent cannot be restored');
  await expectRefusal(['restore', file('empty')], 'not a Hookrow database');
  await expectRefusal(['restore', file('text')], 'not a database');
  await expectRefusal(['restore', file('cut')], 'malformed|damaged');
  await expectRefusal(['restore', file('foreign')], 'not a Hookrow database');
  await expectRefusal(['restore', file('newer')], 'newer version');
  await expectRefusal(['restore', server.settings.DATABASE_PATH], 'the database itself');
  expect(readdirSync(server.folder).filter((name) => name.startsWith('hookrow'))).toEqual(['hookrow.sqlite']);
  await server.start();
  expect(await device.pull(0)).toEqual(before);
});

it('restores after a crash, and keeps all of the database that it replaces', async () => {
  await device.push([project()]);
  await server.stop('SIGKILL');
  await server.restore(backup);
  expect((await device.pull(0)).records).toEqual([blanket]);

  const replaced = new Sqlite(
    join(
      server.folder,
      readdirSync(server.folder).find((name) => /replaced-\d+$/.test(name))!,
    ),
  );
  expect(replaced.prepare('SELECT count(*) FROM projects').pluck().get()).toBe(2);
  replaced.close();
});

it.each<[string, (database: string) => unknown]>([
  ['lost', (database) => rmSync(database)],
  ['damaged', (database) => writeFileSync(database, 'x'.repeat(5000))],
  ['lost and made anew', (database) => (rmSync(database), server.start())],
])('restores every record but trusts no session when the database was %s', async (_what, ruin) => {
  await server.stop();
  await ruin(server.settings.DATABASE_PATH);
  await server.restore(backup);
  await expect(device.pull(0)).rejects.toMatchObject({ kind: 'refused' });
  expect((await (await signIn()).pull(0)).records).toEqual([blanket]);
});

it('refuses to back up over a file, to no file, or from no database', async () => {
  const [from, to] = [join(server.folder, 'mistyped'), join(server.folder, 'second')];
  await expectRefusal(['backup', backup], 'exists already');
  await expectRefusal(['backup'], 'Usage');
  await expectRefusal(['backup', to], 'DATABASE_PATH', { DATABASE_PATH: from });
  expect([from, to].filter(existsSync)).toEqual([]);
});

it('leaves nothing of a deleted account in the database file', async () => {
  await device.deleteAccount();
  await server.stop();
  expect(readFileSync(backup, 'latin1')).toMatch(/Surprise/);
  expect(/Surprise|maker@/.test(readFileSync(server.settings.DATABASE_PATH, 'latin1'))).toBe(false);
});
