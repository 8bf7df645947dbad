import { countOf, valueOf } from './chain';
import type { Count, CountEvent } from './records';
import { piecesCounterOf, rowOf, type Work } from './work';

function piecesDone(work: Work): number {
  const pieces = piecesCounterOf(work);
  return pieces ? countOf(work.counts, pieces.id).total : 0;
}

export function percentOf(work: Work): number | null {
  const { targetRows, piecesTarget } = work.project;
  const target = targetRows ?? piecesTarget;
  const done = targetRows ? rowOf(work) : piecesDone(work);
  return target ? Math.min(100, Math.round((done * 100) / target)) : null;
}

export function percentText(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}

/** What a screen reader says of a project's card or widget: "Baby blanket, row 60, 50%". */
export function projectLabel(
  name: string,
  row: number,
  percent: number | null,
  detail?: string | null,
): string {
  return [name, `row ${row}`, percent !== null && percentText(percent), detail].filter(Boolean).join(', ');
}

/** "3 of 8", or "3" for a counter with no max. */
export function countText(count: Count): string {
  return count.max ? `${valueOf(count)} of ${count.max}` : `${valueOf(count)}`;
}

/** "3 of 12 pieces", or nothing without a pieces target. */
export function piecesText(work: Work): string {
  const target = work.project.piecesTarget;
  return target ? `${piecesDone(work)} of ${target} ${target === 1 ? 'piece' : 'pieces'}` : '';
}

export function rolledOver({ action, after, counterId }: CountEvent): boolean {
  const parentId = after[counterId]?.parentCounterId;
  return action === 'add' && !!parentId && parentId in after;
}

/** The repeat counter that this Event counted up to its max, if any. */
export function completedRepeat({ counters }: Pick<Work, 'counters'>, event: CountEvent): string | undefined {
  if (event.action !== 'add') return undefined;
  return counters.find(({ id, kind }) => {
    const count = event.after[id];
    return kind === 'repeat' && count && !count.parentCounterId && count.total === count.max;
  })?.id;
}
