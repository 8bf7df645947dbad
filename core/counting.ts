import { below, chainOf, childOf, countOf, valueOf, withTotal } from './chain';
import type { Count, Counter, Counts } from './records';

export interface RepeatPlan {
  rows: number;
  repeats: number | null;
  startsAfter: number;
}

type CounterRules = Pick<Count, 'max' | 'parentCounterId' | 'restartsEachRow'>;

/** Something that a person does to a project's counts. */
export type Move = { counterId: string } & (
  | { action: 'add' | 'subtract' | 'reset' | 'pieceDone' | 'endRepeat' | 'deleteCounter' }
  | { action: 'goTo'; total: number }
  | { action: 'setRepeat'; plan: RepeatPlan }
  | { action: 'editCounter'; rules: CounterRules }
);

interface Board {
  rowId: string;
  counts: Counts;
  counters: Pick<Counter, 'id' | 'kind'>[];
}

const UNLINKED = { max: null, parentCounterId: null, startsAfter: 0 };

export function applyMove(board: Board, move: Move): Counts {
  const counts = countsAfter(board, move);
  const rowChanged = countOf(counts, board.rowId).total !== countOf(board.counts, board.rowId).total;
  return rowChanged ? restartStitches(counts) : counts;
}

function countsAfter(board: Board, move: Move): Counts {
  const { counts, rowId } = board;
  const id = move.counterId;
  const { total, startsAfter } = countOf(counts, id);
  switch (move.action) {
    case 'add':
      return withTotal(counts, id, total + 1);
    case 'subtract':
      return total === 0 ? counts : withTotal(counts, id, total - 1);
    case 'goTo':
      return move.total === total ? counts : withTotal(counts, id, move.total);
    case 'reset':
      return zeroed(counts, chainOf(counts, id));
    case 'pieceDone':
      return finishPiece(board, id);
    case 'setRepeat':
      return setRepeat(board, id, move.plan);
    case 'endRepeat': {
      const ended = relink(relink(counts, rowId, rowId, UNLINKED), rowId, id, UNLINKED);
      return zeroed(ended, [id]);
    }
    case 'editCounter':
      return relink(counts, rowId, id, {
        ...move.rules,
        startsAfter: move.rules.parentCounterId ? startsAfter : 0,
      });
    case 'deleteCounter':
      return cutLoose(counts, rowId, id);
  }
}

function zeroed(counts: Counts, ids: string[]): Counts {
  return { ...counts, ...Object.fromEntries(ids.map((id) => [id, { ...countOf(counts, id), total: 0 }])) };
}

/** Whether a counter returns to 0 with each row. A linked one never does: its chain decides its value. */
export function restartsWithRow(counts: Counts, id: string): boolean {
  const { restartsEachRow, parentCounterId } = countOf(counts, id);
  return restartsEachRow && !parentCounterId && !childOf(counts, id);
}

function restartStitches(counts: Counts): Counts {
  const ids = Object.keys(counts).filter(
    (id) => countOf(counts, id).total > 0 && restartsWithRow(counts, id),
  );
  return zeroed(counts, ids);
}

function setRepeat({ counts, rowId }: Board, id: string, { rows, repeats, startsAfter }: RepeatPlan): Counts {
  // The Counters sheet can have linked the repeat counter elsewhere, and with no max it cannot roll over.
  const free = countOf(counts, rowId).parentCounterId === id ? counts : cutLoose(counts, rowId, id);
  const limited = relink(free, rowId, id, repeats ? { max: repeats } : UNLINKED);
  return relink(limited, rowId, rowId, { max: rows, parentCounterId: id, startsAfter });
}

function finishPiece({ counts, counters }: Board, piecesId: string): Counts {
  const ofThePiece = counters.filter(({ kind }) => kind === 'row' || kind === 'repeat' || kind === 'stitch');
  const cleared = zeroed(
    counts,
    ofThePiece.flatMap(({ id }) => chainOf(counts, id)),
  );
  return withTotal(cleared, piecesId, countOf(counts, piecesId).total + 1);
}

/**
 * Changes a counter's max or link, and makes its new chain agree. The row keeps its total. In a chain without
 * the row, the highest counter that shows something keeps that. Counters lower down keep what they show.
 */
function relink(counts: Counts, rowId: string, id: string, change: Partial<Count>): Counts {
  const shown = (counterId: string): number => valueOf(countOf(counts, counterId));
  let next = { ...counts, [id]: { ...countOf(counts, id), ...change } };
  const chain = chainOf(next, id);
  const anchor = chain.includes(rowId) ? rowId : (chain.findLast((link) => shown(link) > 0) ?? id);
  next = withTotal(next, anchor, anchor === rowId ? countOf(counts, rowId).total : shown(anchor));
  for (const childId of below(next, anchor)) {
    const { total, max } = countOf(next, childId);
    next = withTotal(next, childId, total + (shown(childId) % (max ?? 1)));
  }
  return next;
}

/** Takes a counter out of its chain. */
export function cutLoose(counts: Counts, rowId: string, id: string): Counts {
  const linked = [childOf(counts, id), countOf(counts, id).parentCounterId ? id : undefined];
  return linked.reduce((next, link) => (link ? relink(next, rowId, link, UNLINKED) : next), counts);
}
