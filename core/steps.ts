import { countOf } from './chain';
import { markersBetween } from './markers';
import type { Marker, Step } from './records';
import { repeatOf, rowOf, type Work } from './work';

export type Instruction = Pick<Step, 'id' | 'text' | 'fromRow' | 'toRow'>;

interface Guidance {
  now: Instruction[];
  /** Null when the next row holds nothing new. */
  next: { row: number; instructions: Instruction[]; markers: Marker[] } | null;
}

type Guided = Pick<Work, 'steps' | 'markers' | 'counts' | 'rowId'>;

const covering = (steps: Step[], row: number): Step[] =>
  steps.filter(({ fromRow, toRow }) => fromRow <= row && row <= toRow);

function instructionsAt(work: Guided, row: number): Instruction[] {
  const own = covering(work.steps, row);
  const repeat = repeatOf(work);
  if (own.length > 0 || !repeat || row <= repeat.startsAfter) return own;
  const inFirstRepeat = repeat.startsAfter + 1 + ((row - repeat.startsAfter - 1) % repeat.rows);
  return covering(work.steps, inFirstRepeat).map(({ id, text }) => ({ id, text, fromRow: row, toRow: row }));
}

function endsLastRepeat(work: Guided, row: number): boolean {
  const repeat = repeatOf(work);
  if (!repeat?.repeats || countOf(work.counts, repeat.counterId).parentCounterId) return false;
  return row === repeat.startsAfter + repeat.rows * repeat.repeats;
}

export function guidanceOf(work: Guided): Guidance {
  const done = rowOf(work);
  const row = done + 1;
  const now = instructionsAt(work, Math.max(1, done));
  // After the last repeat, its first row is not what comes next.
  const upcoming = endsLastRepeat(work, done) ? covering(work.steps, row) : instructionsAt(work, row);
  const same = upcoming.length === now.length && upcoming.every(({ id }, index) => id === now[index]?.id);
  const instructions = same ? [] : upcoming;
  const markers = markersBetween(work.markers, row, row).map(({ marker }) => marker);
  return { now, next: instructions.length + markers.length > 0 ? { row, instructions, markers } : null };
}

export function rowAfterLast(steps: Step[]): number {
  return steps.reduce((last, { toRow }) => Math.max(last, toRow), 0) + 1;
}

/** The steps that change when one moves. Steps that follow on with no gap or overlap are renumbered too. */
export function moveStep(steps: Step[], from: number, to: number): Step[] {
  const followOn = steps.slice(1).every((step, index) => step.fromRow - 1 === steps[index]?.toRow);
  const moved = [...steps];
  moved.splice(to, 0, ...moved.splice(from, 1));

  let nextRow = steps[0]?.fromRow ?? 1;
  return moved.flatMap((step, order) => {
    const fromRow = followOn ? nextRow : step.fromRow;
    const toRow = fromRow + step.toRow - step.fromRow;
    nextRow = toRow + 1;
    return order === step.order && fromRow === step.fromRow ? [] : [{ ...step, order, fromRow, toRow }];
  });
}
