import { childOf, countOf } from './chain';
import { cutLoose, type RepeatPlan } from './counting';
import type { Conflict, Counter, Counts, Marker, Project, Step, Tally } from './records';
import { fold } from './text';

/** A project as it reads: nothing deleted, everything in order, and what two devices did at odds repaired. */
export interface Work {
  project: Project;
  tally: Tally;
  rowId: string;
  counts: Counts;
  counters: Counter[];
  steps: Step[];
  markers: Marker[];
  conflicts: Conflict[];
}

/** The part of a Work that a tap leaves alone, and so need not read again. */
export type Pattern = Pick<Work, 'counters' | 'steps' | 'markers' | 'conflicts'> & {
  /** The project's own repeat counter is listed only while it is linked. */
  countersWithoutRepeat: Counter[];
  deletedCounterIds: string[];
};

export function readPattern(
  { repeatCounterId }: Project,
  counters: Counter[],
  steps: Step[],
  markers: Marker[],
  conflicts: Conflict[],
): Pattern {
  const standing = inOrder(counters, (counter) => counter.order);
  return {
    counters: withUniqueNames(standing),
    countersWithoutRepeat: withUniqueNames(standing.filter(({ id }) => id !== repeatCounterId)),
    deletedCounterIds: counters
      .filter(({ deleted }) => deleted)
      .map(({ id }) => id)
      .sort(),
    steps: inOrder(steps, (step) => step.order),
    markers: inOrder(markers, (marker) => marker.row),
    conflicts,
  };
}

export function readWork(project: Project, tally: Tally, pattern: Pattern): Work {
  const { deletedCounterIds, steps, markers, conflicts } = pattern;
  const rowId = project.primaryCounterId;
  const counts = deletedCounterIds.reduce((repaired, id) => cutLoose(repaired, rowId, id), tally.counts);
  const repeatId = project.repeatCounterId;
  const repeatInUse = childOf(counts, repeatId) ?? countOf(counts, repeatId).parentCounterId;
  const counters = repeatInUse ? pattern.counters : pattern.countersWithoutRepeat;
  return { project, tally, rowId, counts, counters, steps, markers, conflicts };
}

function inOrder<R extends { id: string; deleted: boolean }>(
  records: R[],
  place: (record: R) => number,
): R[] {
  return records
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => place(a) - place(b) || (a.id < b.id ? -1 : 1));
}

function withUniqueNames(counters: Counter[]): Counter[] {
  const taken = new Set<string>();
  return counters.map((counter) => {
    let name = counter.name;
    for (let copy = 2; taken.has(fold(name)); copy++) name = `${counter.name} (${copy})`;
    taken.add(fold(name));
    return name === counter.name ? counter : { ...counter, name };
  });
}

export function nextOrder(records: { order: number }[]): number {
  return (records.at(-1)?.order ?? -1) + 1;
}

export function rowOf({ counts, rowId }: Pick<Work, 'counts' | 'rowId'>): number {
  return countOf(counts, rowId).total;
}

export function counterName({ counters }: Pick<Work, 'counters'>, id: string): string {
  return counters.find((counter) => counter.id === id)?.name ?? 'Counter';
}

export interface Repeat extends RepeatPlan {
  counterId: string;
}

export function repeatOf({ counts, rowId }: Pick<Work, 'counts' | 'rowId'>): Repeat | null {
  const { max, parentCounterId, startsAfter } = countOf(counts, rowId);
  if (!max || !parentCounterId) return null;
  return {
    counterId: parentCounterId,
    rows: max,
    repeats: countOf(counts, parentCounterId).max,
    startsAfter,
  };
}

export function piecesCounterOf({ counters }: Pick<Work, 'counters'>): Counter | undefined {
  return counters.find(({ kind }) => kind === 'pieces');
}

export function isEditable({ project }: Pick<Work, 'project'>): boolean {
  return project.status !== 'finished' && !project.deleted;
}
