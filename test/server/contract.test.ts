import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createSyncServer } from '@/adapters/syncServer';
import { MAX_PAGE_BYTES, PAGE_SIZE } from '@/core/limits';
import type { SyncServer } from '@/core/ports/sync';
import type { Conflict, SyncRecord } from '@/core/records';
import { createMemoryServer } from '@/dev/sync/memoryServer';

import { startTestServer } from '../support/server';
import { A, B, countedTo, counter, event, marker, project, pullAll, step, tally, times } from './records';

const subjects = {
  async 'the stand-in'() {
    const server = createMemoryServer();
    return {
      signIn: async (email: string) => server.connect(server.signIn(email).token),
      async backUp() {
        const backup = server.backup();
        return async () => server.restore(backup);
      },
      close: async () => {},
    };
  },
  async 'the real server'() {
    const server = await startTestServer();
    return {
      signIn: async (email: string) => createSyncServer(server.url, (await server.signIn(email)).token),
      async backUp() {
        const backup = await server.backup();
        return () => server.restore(backup);
      },
      close: server.close,
    };
  },
};

const refused = { kind: 'refused' };

/** Starts a pull and sees it held. `outcome` gives up well before the hold would end by itself. */
async function hold(device: SyncServer, signal?: AbortSignal) {
  const pull = device.pull((await pullAll(device)).cursor, { wait: 10, signal }).catch((failure) => failure);
  expect(await Promise.race([pull, sleep(100, 'held')])).toBe('held');
  return { outcome: () => Promise.race([pull, sleep(6000, 'still held', { ref: false })]) };
}

describe.each(Object.entries(subjects))('%s', (_name, start) => {
  let server: Awaited<ReturnType<typeof start>>;
  let email: string;
  let phone: SyncServer;
  let tablet: SyncServer;
  const blanket = project();
  const at40 = tally(blanket.id, 40);

  beforeAll(async () => void (server = await start()));
  afterAll(() => server.close());
  beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    phone = await server.signIn(email);
    tablet = await server.signIn(` ${email.toUpperCase()} `);
  });

  it('gives another device every kind of record once, Events first', async () => {
    const batch = [blanket, at40, counter(blanket.id), step(blanket.id), marker(blanket.id)];
    const tap = event(blanket.id);
    const { epoch, rejected } = await phone.push([...batch, tap]);
    const page = await tablet.pull(0);
    expect(rejected).toEqual([]);
    expect(page).toEqual({ epoch, records: [tap, ...batch], cursor: expect.any(Number), more: false });
    expect(await tablet.pull(page.cursor)).toEqual({ ...page, records: [] });
  });

  it('answers a losing push with its Conflict and then the winner', async () => {
    const [at45, at43] = [countedTo(at40, 45, A, 10), countedTo(at40, 43, B, 20)];
    await tablet.push([at43]);
    const { cursor } = await phone.pull(0);
    await phone.push([at45]);
    const { records } = await phone.pull(cursor);
    expect(records).toEqual([
      expect.objectContaining({ entity: 'conflict', loser: at45, answered: false }),
      at43,
    ]);

    await tablet.push([{ ...(records[0] as Conflict), answered: true }]);
    await phone.push([at45]);
    expect((await phone.pull(0)).records).toEqual([{ ...records[0], answered: true }, at43]);
  });

  it('sends the winner’s Events again after a fork, up to a page’s worth, and not for counting on', async () => {
    const [count] = Object.values(at40.counts);
    const after = Object.fromEntries(times(3000, () => [randomUUID(), count!]));
    const ids = times(3, () => randomUUID());
    const taps = ids.map((id, age) => ({
      ...event(blanket.id),
      id,
      previousId: ids[age + 1] ?? null,
      after,
    }));
    const base = { ...at40, lastEventId: ids[0]!, undosLeft: 3 };
    await phone.push([base, ...taps]);
    const newsOf = async (pushed: SyncRecord) => {
      const { cursor } = await pullAll(phone);
      await phone.push([pushed]);
      const { records, more } = await phone.pull(cursor);
      return [...records.map(({ id }) => id), more];
    };
    expect(await newsOf(countedTo(base, 45, A, 10))).toEqual([blanket.id, false]);
    expect(await newsOf(countedTo(base, 45, B, 20))).toEqual([ids[0], ids[1], blanket.id, false]);
  });

  it('merges two versions in one batch, and never brings an undone Event back', async () => {
    const tap = event(blanket.id);
    const at41 = countedTo(at40, 41, A, 2);
    await phone.push([{ ...tap, deleted: true }, at41, tap, at40]);
    await phone.push([tap]);
    expect((await tablet.pull(0)).records).toEqual([at41, { ...tap, deleted: true }]);
  });

  it('rejects bad records one by one, and stores the rest', async () => {
    const batch = [step(blanket.id, 'x'.repeat(501)), at40, null, { entity: 'yarn' }] as SyncRecord[];
    expect((await phone.push(batch)).rejected).toEqual([
      { index: 0, reason: 'text: This is 501 characters long. The limit is 500.' },
      { index: 2, reason: expect.stringContaining('expected object') },
      { index: 3, reason: expect.stringMatching(/^entity: /) },
    ]);
    expect((await tablet.pull(0)).records).toEqual([at40]);
  });

  it('returns any text exactly', async () => {
    const unit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
    const texts = [
      '🧶👩‍👩‍👧',
      'a\0b',
      '\ud83e',
      '\udc00 \ud800',
      "'); DROP TABLE projects; --",
      'e\u0301 \\u0000\r\n',
    ];
    const batch = [...texts, ...fc.sample(fc.string({ unit }), { seed: 1, numRuns: 200 })].map((notes) =>
      project({ notes }),
    );
    await phone.push(batch);
    expect((await tablet.pull(0)).records).toEqual(batch);
  });

  it('pages by count, and misses nothing that changes between pages', async () => {
    const taps = times(PAGE_SIZE + 1, () => event(blanket.id));
    await phone.push(taps.slice(0, PAGE_SIZE));
    expect((await tablet.pull(0)).more).toBe(false);
    await phone.push(taps.slice(PAGE_SIZE));
    const page = await tablet.pull(0);
    expect(page).toMatchObject({ records: taps.slice(0, PAGE_SIZE), more: true });

    const undone = { ...taps[0]!, deleted: true };
    await phone.push([undone]);
    expect(await tablet.pull(page.cursor)).toMatchObject({ records: [taps.at(-1), undone], more: false });
  });

  it('pages by bytes, and rejects a record larger than a page', async () => {
    const wordy = times(50, () => project({ notes: '👩‍👩‍👧'.repeat(2000) }));
    const [count] = Object.values(at40.counts);
    const [huge, tooHuge] = [7800, 8200].map((counters) => ({
      ...at40,
      counts: Object.fromEntries(times(counters, () => [randomUUID(), count!])),
    }));
    expect((await phone.push([tooHuge!, huge!, ...wordy])).rejected).toEqual([
      { index: 0, reason: 'This is too large to sync. The limit is 1000000 bytes.' },
    ]);
    const first = await tablet.pull(0);
    const second = await tablet.pull(first.cursor);
    expect(first.records).toEqual([huge]);
    expect(second.more).toBe(true);
    expect(Buffer.byteLength(JSON.stringify(second.records))).toBeLessThan(MAX_PAGE_BYTES);
    expect((await pullAll(tablet)).records).toHaveLength(51);
  });

  it('explains only the start of a mass of bad records, and still takes the good one after it', async () => {
    const wordy = times(100, () => project({ notes: 'x'.repeat(2001) }));
    const { rejected } = await phone.push([...wordy, at40]);
    expect(rejected).toHaveLength(100);
    expect(rejected[0]!.reason).toMatch(/^notes: /);
    expect(rejected[99]!.reason).toBe('This is not a valid record.');
    expect((await tablet.pull(0)).records).toEqual([at40]);
  });

  it('stores none of a push that is too long or too large', async () => {
    await expect(phone.push(times(PAGE_SIZE + 1, () => at40))).rejects.toMatchObject({ kind: 'error' });
    await expect(phone.push([at40, project({ notes: 'é'.repeat(2e6) })])).rejects.toMatchObject({
      kind: 'error',
    });
    expect((await tablet.pull(0)).records).toEqual([]);
  });

  it('keeps accounts apart, even when one uses the other’s ids', async () => {
    const mine = [
      event(blanket.id),
      blanket,
      at40,
      counter(blanket.id),
      step(blanket.id),
      marker(blanket.id),
    ];
    await phone.push([...mine, countedTo(at40, 45, A, 10), countedTo(at40, 43, B, 20)]);
    const before = await phone.pull(0);
    const stranger = await server.signIn(`other-${email}`);
    expect((await stranger.pull(0)).records).toEqual([]);

    const older = project({ id: blanket.id, name: 'Guess', updatedAt: 0, by: B, seen: {} });
    await stranger.push([older]);
    expect((await stranger.pull(0)).records).toEqual([older]);

    const wiped = { deleted: true, deletedAt: 99, updatedAt: 99, answered: true };
    expect((await stranger.push(before.records.map((record) => ({ ...record, ...wiped })))).rejected).toEqual(
      [],
    );
    await stranger.deleteAccount();
    expect(await phone.pull(0)).toEqual(before);
  });

  it('holds a pull until there is a change', async () => {
    const held = await hold(tablet);
    await phone.push([at40]);
    expect(await held.outcome()).toMatchObject({ records: [at40] });
  });

  it('answers a held pull with nothing when its time is up', async () => {
    expect(await phone.pull(0, { wait: 1 })).toMatchObject({ records: [], cursor: 0, more: false });
  });

  it('reports a cancelled pull as offline', async () => {
    const cancel = new AbortController();
    const held = await hold(phone, cancel.signal);
    cancel.abort();
    expect(await held.outcome()).toMatchObject({ kind: 'offline' });
  });

  it('ends one session, and its held pull, on sign-out', async () => {
    const held = await hold(phone);
    await phone.signOut();
    expect(await held.outcome()).toMatchObject(refused);
    await expect(phone.push([at40])).rejects.toMatchObject(refused);
    expect((await tablet.pull(0)).records).toEqual([]);
  });

  it('ends every session on deletion, and gives the address a new, empty account', async () => {
    const { epoch } = await phone.push([blanket]);
    const held = await hold(tablet);
    await phone.deleteAccount();
    expect(await held.outcome()).toMatchObject(refused);

    const page = await (await server.signIn(email)).pull(0);
    expect(page.records).toEqual([]);
    expect(page.epoch).not.toBe(epoch);
    await expect(tablet.pull(0)).rejects.toMatchObject(refused);
  });

  it('has a new epoch after each restore, and says so without holding the pull', async () => {
    await phone.push([at40]);
    const restore = await server.backUp();
    await phone.push([countedTo(at40, 45, A, 10)]);
    const before = await phone.pull(0);

    await restore();
    const told = await Promise.race([
      phone.pull(before.cursor, { wait: 10 }),
      sleep(6000, before, { ref: false }),
    ]);
    await restore();
    const again = await phone.pull(0);
    expect(again.records).toEqual([at40]);
    expect(new Set([before.epoch, told.epoch, again.epoch]).size).toBe(3);
  });

  it('lets no restore undo a sign-in, a sign-out or a deletion', async () => {
    const leaver = await server.signIn(`leaver-${email}`);
    await leaver.push([blanket]);
    const restore = await server.backUp();
    await tablet.signOut();
    await leaver.deleteAccount();
    const returner = await server.signIn(`leaver-${email}`);
    const newcomer = await server.signIn(`new-${email}`);
    const { epoch } = await newcomer.push([blanket]);

    await restore();
    await expect(tablet.pull(0)).rejects.toMatchObject(refused);
    await expect(leaver.pull(0)).rejects.toMatchObject(refused);
    expect((await returner.pull(0)).records).toEqual([]);
    expect((await newcomer.pull(0)).epoch).not.toBe(epoch);
  });
});
