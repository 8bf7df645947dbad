import { describe, expect, test } from 'vitest';

import type { MemoryStorage } from '../support/memoryStorage';
import { startStandIn } from '../sync/backends';
import { newEmail, pairAtRow40, sync, viewOf } from '../sync/pair';
import { tapSlowly, undoDepth } from './reading';

const rewrite = (change: (text: string) => string) => (storage: MemoryStorage, key: string) =>
  storage.values.set(key, change(storage.values.get(key)!));

const HARMS = {
  'cut short': (storage: MemoryStorage, key: string) => storage.damage(key),
  empty: rewrite(() => ''),
  'valid JSON with a wrong checksum': rewrite((text) => `${text} `),
  'in a future format': rewrite((text) => text.replace(/^1:/, '2:')),
  'failing the read': (storage: MemoryStorage, key: string) => (storage.failsToRead = (each) => each === key),
};

/** What each kind of key costs when it is lost. Everything else has to be as it was. */
const LOSSES = {
  '/tally': { undos: 0 },
  '/spare': {},
  '/events.1': { undos: 23 },
  '/project$': { name: 'Recovered project' },
  '/counter.': {},
  '/step.': { steps: 0 },
  '/marker.': { markers: 0 },
  '/conflict.': { questions: 0 },
  settings: { leftHanded: false },
  viewer: {},
  'owner/': {},
  'bookmark/': {},
};

async function everyKindOfKey() {
  const pair = await pairAtRow40(await startStandIn());
  const { a, b, id, meet } = pair;
  const marker = { label: 'Join', row: 15, stitch: null, colour: '#8839ef', every: null, times: null };
  a.pattern.saveStep(id, undefined, { text: 'Chain 20', fromRow: 1, toRow: 1 });
  a.pattern.saveMarker(id, undefined, marker);
  a.settings$.leftHanded.set(true);
  b.tap(id, 5);
  a.tap(id, 3);
  await meet();
  const otherId = a.newProject({ name: 'Shawl' });
  a.tap(otherId, 7);
  await meet();

  function summary() {
    const { project, counters, steps, markers } = a.work(id);
    return {
      name: project.name,
      row: a.row(id),
      undos: undoDepth(a, id),
      counters: counters.map((counter) => counter.id),
      steps: steps.length,
      markers: markers.length,
      questions: a.offers(id).length,
      leftHanded: a.settings$.leftHanded.peek(),
      other: a.work(otherId),
    };
  }
  return { ...pair, summary, keyLike: (kind: string) => a.storage.keys(new RegExp(kind))[0]! };
}

describe.each(Object.entries(LOSSES))('the key %s', (kind, loss) => {
  test.each(Object.entries(HARMS))('%s is reported, costs only itself and is left alone', async (_, harm) => {
    const { a, b, id, email, meet, summary, keyLike } = await everyKindOfKey();
    const [before, onServer, key] = [summary(), viewOf(b), keyLike(kind)];
    await a.account.signOut();
    harm(a.storage, key);
    const harmed = a.storage.values.get(key);
    await a.restart();
    expect(a.cupboard.unreadable).toEqual([key.replace('hookrow/', '')]);
    expect(summary()).toEqual({ ...before, ...loss });

    await a.signIn(email);
    await meet();
    expect(viewOf(a)).toEqual(onServer);
    a.settings$.leftHanded.set(true);
    a.tap(id, 300);
    await meet();
    await a.restart();
    expect(summary()).toEqual({ ...before, row: 343, undos: 100 });
    expect(a.storage.values.get(key)).toBe(harmed);
  });
});

test('rows that were never sent outlive a damaged Tally, and reach the other device', async () => {
  const { a, id, meet, rows } = await pairAtRow40(await startStandIn());
  await tapSlowly(a, id, 5);
  a.storage.damage(a.storage.keys(/tally$/)[0]!);
  await a.restart();
  a.tap(id, 2);
  await meet();
  expect(rows()).toEqual([47]);
});

test('with its spare damaged too, counting on offers the row that the server has', async () => {
  const { a, id, meet, rows } = await pairAtRow40(await startStandIn());
  for (const key of a.storage.keys(/(tally|spare)$/)) a.storage.damage(key);
  await a.restart();
  a.tap(id, 2);
  await meet();
  expect(rows()).toEqual([22, { other: 40, sum: null }]);
});

test('a loss costs one pull from the start, not one at each launch', async () => {
  const { a, keyLike } = await everyKindOfKey();
  a.storage.damage(keyLike('settings'));
  await a.restart();
  await sync(a);
  await a.saved();
  await a.restart();
  const answers: unknown[] = [];
  a.carry = async ({ send }) => (answers.push(await send()), answers.at(-1));
  await sync(a);
  expect(answers).toMatchObject([{ records: [] }]);
});

test('a damaged owner hands no project to another account', async () => {
  const { a, keyLike } = await everyKindOfKey();
  await a.account.signOut();
  a.storage.damage(keyLike('owner/'));
  await a.restart();
  await a.signIn(newEmail());
  expect(viewOf(a)).toEqual([]);
});

test('a damaged owner does not hide the projects of a deleted account', async () => {
  const { a, id, keyLike } = await everyKindOfKey();
  a.storage.damage(keyLike('owner/'));
  await a.restart();
  a.setOnline(true);
  await a.account.remove();
  await a.saved();
  await a.restart();
  expect([a.row(id), a.cupboard.unreadable]).toEqual([43, []]);
});

test('keys that are not Hookrow’s are neither read nor reported', async () => {
  const { a } = await everyKindOfKey();
  a.storage.values.set('theme', 'dark');
  await a.restart();
  expect(a.cupboard.unreadable).toEqual([]);
});
