import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createSyncServer } from '@/adapters/syncServer';
import { readSettings } from '@/server/settings';

import { runServerCommand, startTestServer, type TestServer } from '../support/server';
import { event, pullAll, tally, times } from './records';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const signIn = async (email: string) => createSyncServer(server.url, (await server.signIn(email)).token);

it('loses no answered push, and keeps no half of one, when killed under load', async () => {
  const device = await signIn('killed@example.com');
  const pushes: { ids: string[]; isAnswered: boolean }[] = [];

  for (const killAfter of [15, 40, 75]) {
    let answers = 0;
    const pushUntilKilled = async () => {
      for (;;) {
        const id = randomUUID();
        const batch = [...times(9, () => event(id)), tally(id, 9)];
        const push = { ids: batch.map((record) => record.id), isAnswered: false };
        pushes.push(push);
        await device.push(batch);
        push.isAnswered = true;
        if (++answers === killAfter) void server.stop('SIGKILL');
      }
    };
    await Promise.allSettled(times(8, pushUntilKilled));
    await server.stop('SIGKILL');
    await server.start();
    expect(answers).toBeGreaterThanOrEqual(killAfter);
  }

  const stored = new Set((await pullAll(device)).records.map(({ id }) => id));
  for (const { ids, isAnswered } of pushes) {
    expect(isAnswered ? [10] : [0, 10]).toContain(ids.filter((id) => stored.has(id)).length);
  }
});

it('answers held pulls on SIGTERM, exits cleanly and keeps its epoch', async () => {
  const device = await signIn('waiting@example.com');
  const held = device.pull(0, { wait: 10 });
  const before = await device.pull(0);
  await sleep(200);
  expect(await server.stop()).toBe(0);
  expect(await held).toEqual(before);
  await server.start();
  expect(await device.pull(0)).toEqual(before);
});

it('keeps its database from other users of the machine', () => {
  expect(statSync(server.settings.DATABASE_PATH).mode & 0o077).toBe(0);
});

describe('settings', () => {
  it('that are missing stop the server, and are all named', async () => {
    const { code, stderr } = await runServerCommand([], { PORT: ' ' }).catch((failure) => failure);
    expect(code).toBe(1);
    expect(stderr.match(/^\w+(?= is missing)/gm)).toEqual([
      'PORT',
      'PUBLIC_URL',
      'DATABASE_PATH',
      'SMTP_URL',
      'MAIL_FROM',
    ]);
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'yarn.example'],
    ['PUBLIC_URL', 'http://yarn.example'],
    ['PUBLIC_URL', 'https://yarn.example/hookrow'],
    ['DATABASE_PATH', ':memory:'],
    ['SMTP_URL', 'https://user:secret@mail.example'],
    ['SMTP_URL', 'smtp:mail.example'],
    ['MAIL_FROM', 'Just a name'],
    ['MAIL_FROM', 'a@yarn.example, b@yarn.example'],
    ['HOST', 'everywhere'],
    ['LOG_LEVEL', 'loud'],
  ])('refuse %s=%s by name, without quoting it', (name, value) => {
    const read = () => readSettings({ ...server.settings, [name]: value });
    expect(read).toThrow(new RegExp(`^${name} is wrong\\. Set it to [^\n]+$`));
    expect(read).not.toThrow(value);
  });

  it('forgive spaces, capitals and a last slash, and listen on loopback unless told otherwise', () => {
    expect(readSettings({ ...server.settings, PUBLIC_URL: ' https://Yarn.example/ ' })).toMatchObject({
      PUBLIC_URL: 'https://yarn.example',
      HOST: '127.0.0.1',
    });
  });

  it('that cannot be used stop the server by name', async () => {
    const failure = (name: string) => ({
      code: 1,
      stderr: expect.stringMatching(`^${name}.* cannot be used`),
    });
    await expect(runServerCommand([], server.settings)).rejects.toMatchObject(failure('PORT'));
    await expect(
      runServerCommand([], { ...server.settings, DATABASE_PATH: server.folder }),
    ).rejects.toMatchObject(failure('DATABASE_PATH'));
  });
});
