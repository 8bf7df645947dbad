import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createMemoryServer } from '@/dev/sync/memoryServer';

import { openDevice } from '../support/device';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

test('projects are listed by last worked, and Today is the active one counted last', async () => {
  const device = await openDevice();
  const [shawl, hat, toy, rug] = ['Shawl', 'Hat', 'Toy', 'Rug'].map((name) => device.newProject({ name }));
  for (const id of [hat, shawl, toy, rug]) device.tap(id!);
  const uncounted = device.newProject();
  device.projects.setStatus(toy!, 'paused');
  device.projects.setDeleted(rug!, true);
  await pass(100);
  expect(device.glances$.lists.peek()).toEqual({
    today: shawl,
    active: [uncounted, shawl, hat],
    paused: [toy],
    finished: [],
    deleted: [rug],
  });
});

describe('the widgets', () => {
  test('are never a second behind in a burst of taps, and are not redrawn for each', async () => {
    const device = await openDevice();
    expect(device.widgetSnapshots).toEqual([null]);
    const projectId = device.newProject({ targetRows: 400 });
    device.pattern.saveStep(projectId, undefined, { fromRow: 200, toRow: 210, text: 'Shells' });
    for (let row = 1; row <= 200; row++) {
      device.tap(projectId);
      await pass(20);
      expect(row - (device.widgetSnapshots.at(-1)?.row ?? 0)).toBeLessThan(50);
    }
    await pass(900);
    expect(device.widgetSnapshots.at(-1)).toEqual({
      projectId,
      name: 'Baby blanket',
      row: 200,
      percent: 50,
      detail: '',
      instruction: 'Shells',
    });
    expect(device.widgetSnapshots.length).toBeLessThan(25);
  });

  test('get the last count at once when the app leaves the screen, where timers may stop', async () => {
    const device = await openDevice();
    device.tap(device.newProject(), 3);
    await pass(50);
    device.setPhase('background');
    expect(device.widgetSnapshots.at(-1)?.row).toBe(3);
  });

  test('follow a count and a delete on another device', async () => {
    const server = createMemoryServer();
    const [phone, tablet] = await Promise.all([openDevice({ server }), openDevice({ server })]);
    await Promise.all([phone.signIn('maker@example.com'), tablet.signIn('maker@example.com')]);
    const projectId = phone.newProject();
    phone.tap(projectId, 5);
    await pass(900);
    expect(tablet.widgetSnapshots.at(-1)?.row).toBe(5);
    phone.projects.setDeleted(projectId, true);
    await pass(900);
    expect(tablet.widgetSnapshots.at(-1)).toBeNull();
  });
});
