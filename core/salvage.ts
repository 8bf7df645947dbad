import { linksAreSound } from './chain';
import type { Counter, CountEvent, Counts, Project, Tally } from './records';
import { latestFirst } from './retention';
import { newTally } from './tally';
import { UNWRITTEN } from './versions';

// These stand in for a record that storage could not give back, so that the rest of its project still opens.
// They are older than any real version, so a copy on the server replaces them without a question.

export function salvagedTally(projectId: string, events: CountEvent[], freshId: string): Tally {
  const counts = latestFirst(events)
    .filter(({ deleted }) => !deleted)
    .reduce<Counts>((known, { after }) => ({ ...after, ...known }), {});
  return newTally(projectId, linksAreSound(counts) ? counts : {}, freshId);
}

export function salvagedProject(
  projectId: string,
  counters: Counter[],
  freshId: string,
): Project | undefined {
  const primary = counters.find(({ order }) => order === 0);
  if (!primary) return undefined;
  return {
    entity: 'project',
    id: projectId,
    ...UNWRITTEN,
    name: 'Recovered project',
    type: 'other',
    status: 'active',
    targetRows: null,
    piecesTarget: null,
    notes: '',
    primaryCounterId: primary.id,
    repeatCounterId: freshId,
    createdAt: primary.updatedAt,
  };
}

export function salvagedCounter(project: Project, id: string): Counter {
  const counter = { entity: 'counter', id, projectId: project.id, ...UNWRITTEN } as const;
  return id === project.primaryCounterId
    ? { ...counter, name: 'Row', kind: 'row', order: 0 }
    : { ...counter, name: 'Recovered counter', kind: 'custom', order: 1 };
}
