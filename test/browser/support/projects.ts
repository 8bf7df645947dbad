import { hues } from '@/constants/palette';
import type { RepeatPlan } from '@/core/counting';
import type { MarkerDetails, ProjectDetails } from '@/core/forms';
import type { Project } from '@/core/records';

import type { Device } from '../../support/device';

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

/** `make(1)` to `make(count)`. */
export const numbered = <T>(count: number, make: (number: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index + 1));
