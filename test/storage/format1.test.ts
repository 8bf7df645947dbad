import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { repeatOf } from '@/core/work';
import type { Held } from '@/stores/storage/held';

import { openDevice, type Device } from '../support/device';
import { createMemoryStorage } from '../support/memoryStorage';
import { viewOf } from '../sync/pair';
import { undoDepth } from './reading';

// These two files are what the first release wrote, and what it meant by it. They are never to be regenerated.
const read = (name: string) => readFileSync(join(__dirname, 'format1', name), 'utf8').trim();
const STORED = Object.entries<string>(JSON.parse(read('storage.json')));
const HELD = read('records.jsonl')
  .split('\n')
  .map((line): Held => JSON.parse(line));

const openFormat1 = () => openDevice({ storage: createMemoryStorage(STORED), phase: 'background' });
const byKey = (held: Held[]) =>
  Object.fromEntries(held.map((each) => [each.record.entity + each.record.id, each]));
const rows = (device: Device) =>
  Object.fromEntries(viewOf(device).map(({ project }) => [project.name, device.row(project.id)]));

test('format 1 gives back every record, with its place in the queue', async () => {
  const { cupboard } = await openFormat1();
  const opened = cupboard.folders().flatMap((folder) => folder.all());
  expect([cupboard.unreadable, opened.length]).toEqual([[], HELD.length]);
  expect(byKey(opened)).toMatchObject(byKey(HELD));
});

test('format 1 opens with its settings, its question and every undo', async () => {
  const device = await openFormat1();
  const work = viewOf(device).find(({ project }) => project.name === 'Baby blanket')!;
  const { id } = work.project;
  expect(device.settings$.peek()).toMatchObject({ leftHanded: true, voiceLang: 'nl' });
  expect(device.sitting(id).pickedId(work)).toBe(work.counters[1]!.id);
  expect(repeatOf(work)).toMatchObject({ rows: 4, repeats: 8, startsAfter: 3 });
  expect([device.offers(id).length, undoDepth(device, id)]).toEqual([1, 24]);
  while (device.counting.undo(id));
  expect([device.row(id), repeatOf(device.work(id))]).toEqual([0, null]);
});

test('format 1 keeps each account’s projects, queue and cursor', async () => {
  const device = await openFormat1();
  device.setOnline(false);
  expect(rows(device)).toEqual({ 'Baby blanket': 23, Scarf: 0, Shawl: 1 });
  await device.signIn('second@example.com');
  expect(rows(device)).toEqual({ Bear: 2, Shawl: 1 });
  await device.signIn('first+hooks@example.com');
  expect(rows(device)).toEqual({ 'Baby blanket': 23, Scarf: 0 });
  expect(device.account.state$.peek()).toMatchObject({
    pending: 2,
    rejected: [{ record: { text: 'Turn' } }],
    syncedAt: expect.any(Number),
  });
});
