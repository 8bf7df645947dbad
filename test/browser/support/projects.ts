import { expect } from '@playwright/test';

import { hues } from '@/constants/palette';
import type { RepeatPlan } from '@/core/counting';
import type { MarkerDetails, ProjectDetails } from '@/core/forms';
import type { Project } from '@/core/records';
import { createMemoryServer } from '@/dev/sync/memoryServer';

import { openDevice, type Device } from '../../support/device';

export interface Plan extends Partial<ProjectDetails> {
  row?: number;
  status?: Project['status'];
  repeat?: RepeatPlan;
  steps?: [text: string, fromRow: number, toRow?: number][];
  markers?: (Pick<MarkerDetails, 'label' | 'row'> & Partial<MarkerDetails>)[];
  counters?: string[];
}

export const FOUR_BY_EIGHT = { rows: 4, repeats: 8, startsAfter: 0 };

const MARKER = { stitch: null, every: null, times: null, colour: hues.peach };
const COUNTER = { kind: 'custom', max: null, parentCounterId: null, restartsEachRow: false } as const;

export function addProject(source: Device, plan: Plan) {
  const { row = 0, status = 'active', repeat, steps = [], markers = [], counters = [], ...details } = plan;
  const id = source.newProject(details);
  for (const [text, fromRow, toRow = fromRow] of steps)
    source.pattern.saveStep(id, undefined, { text, fromRow, toRow });
  for (const marker of markers) source.pattern.saveMarker(id, undefined, { ...MARKER, ...marker });
  for (const name of counters) source.counters.save(id, undefined, { ...COUNTER, name });
  if (repeat) source.counters.setRepeat(id, repeat);
  source.counting.move(id, { action: 'goTo', counterId: source.work(id).rowId, total: row }, 'tap');
  source.projects.setStatus(id, status);
  return id;
}

/** A signed-out device with two such projects: one counted on two devices, and one edited on two. */
export async function deviceWithConflicts(project: Plan) {
  const server = createMemoryServer();
  const [phone, tablet] = [await openDevice({ server }), await openDevice({ server })];
  const [counted, edited] = [addProject(phone, project), addProject(phone, project)];
  for (const [index, each] of [phone, tablet].entries()) {
    await each.signIn('both@example.com');
    await each.account.syncNow();
    each.setOnline(false);
    each.tap(counted, 2 + index);
    each.projects.edit(edited, { notes: `${4 + index} mm hook` });
  }
  for (const each of [phone, tablet]) {
    each.setOnline(true);
    await expect.poll(each.pending).toBe(0);
    await each.account.syncNow();
    await each.account.signOut();
  }
  return { device: tablet, counted, edited };
}

/** `make(1)` to `make(count)`. */
export const numbered = <T>(count: number, make: (number: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index + 1));

export const LONG_LISTS: Plan = {
  steps: numbered(500, (row) => [`Step ${row}`, row]),
  markers: numbered(200, (row) => ({ label: `Marker ${row}`, row })),
  counters: numbered(100, (number) => `Counter ${number}`),
};

export const COASTERS: Plan[] = numbered(500, (row) => ({ name: `Coaster ${row}`, row }));
