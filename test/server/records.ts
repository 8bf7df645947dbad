import { randomUUID } from 'node:crypto';

import { UNCOUNTED } from '@/core/chain';
import type { SyncServer } from '@/core/ports/sync';
import type { Counter, CountEvent, Marker, Project, Step, SyncRecord, Tally } from '@/core/records';
import { stamped, UNWRITTEN } from '@/core/versions';

export const A = 'aaaaaaaa';
export const B = 'bbbbbbbb';
const ROWS = randomUUID();

const first = () => ({ ...UNWRITTEN, id: randomUUID() as string, updatedAt: 1, by: A, seen: { [A]: 1 } });
const rows = (total: number) => ({ [ROWS]: { ...UNCOUNTED, total } });

export const project = (fields: Partial<Project> = {}): Project => ({
  entity: 'project',
  ...first(),
  name: 'Baby blanket',
  type: 'blanket',
  status: 'active',
  targetRows: 120,
  piecesTarget: null,
  notes: '',
  primaryCounterId: ROWS,
  repeatCounterId: randomUUID(),
  createdAt: 1,
  ...fields,
});

export const counter = (projectId: string): Counter => ({
  entity: 'counter',
  ...first(),
  projectId,
  name: 'Rows',
  kind: 'row',
  order: 0,
});

export const tally = (id: string, row: number): Tally => ({
  entity: 'tally',
  ...first(),
  id,
  counts: rows(row),
  countedAt: 1,
  lastEventId: null,
  undosLeft: 0,
  taps: {},
  setBy: id,
});

export const countedTo = (base: Tally, row: number, by: string, updatedAt: number): Tally =>
  stamped({ ...base, counts: rows(row) }, { by, updatedAt });

export const step = (projectId: string, text = 'Ch 3, turn. Dc in each st.'): Step => ({
  entity: 'step',
  ...first(),
  projectId,
  order: 0,
  text,
  fromRow: 1,
  toRow: 2,
});

export const marker = (projectId: string): Marker => ({
  entity: 'marker',
  ...first(),
  projectId,
  label: 'Change to cream',
  row: 46,
  stitch: null,
  colour: '#fab387',
  every: null,
  times: null,
});

export const event = (projectId: string, row = 1): CountEvent => ({
  entity: 'event',
  id: randomUUID(),
  projectId,
  previousId: null,
  by: A,
  action: 'add',
  counterId: ROWS,
  before: rows(row - 1),
  after: rows(row),
  countedBefore: null,
  source: 'tap',
  at: 1,
  deleted: false,
});

export const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

export async function pullAll(server: SyncServer) {
  const records: SyncRecord[] = [];
  for (let since = 0; ;) {
    const page = await server.pull(since);
    records.push(...page.records);
    if (!page.more) return { ...page, records };
    since = page.cursor;
  }
}
