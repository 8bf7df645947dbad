import { countOf, valueOf } from '@/core/chain';
import type { CountEvent, Marker, Step } from '@/core/records';
import { counterName, type Work } from '@/core/work';

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function rowsText({ fromRow, toRow }: Pick<Step, 'fromRow' | 'toRow'>): string {
  return fromRow === toRow ? `Row ${fromRow}` : `Rows ${fromRow}–${toRow}`;
}

function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Row, Repeat and Stitches". */
export function listed(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export function markerText({ label, stitch }: Marker): string {
  return stitch ? `${label} (stitch ${stitch})` : label;
}

export function markerPlace({ row, stitch, every, times }: Marker): string {
  const recurs = every && (every === 1 ? 'every row' : `every ${every} rows`);
  return [`Row ${row}`, stitch && `stitch ${stitch}`, recurs, times && plural(times, 'time')]
    .filter(Boolean)
    .join(', ');
}

/** What an Event did, and where that left the count. */
export function describeEvent(
  work: Pick<Work, 'counters' | 'rowId'>,
  event: CountEvent,
): [what: string, result: string] {
  const name = counterName(work, event.counterId);
  const what = {
    add: `+1 ${name}`,
    subtract: `−1 ${name}`,
    goTo: 'Go to row',
    reset: `Reset ${name}`,
    pieceDone: 'Piece done',
    setRepeat: 'Set up repeat',
    endRepeat: 'End repeat',
    editCounter: `Edit ${name}`,
    deleteCounter: 'Delete counter',
    useOther: 'Use the other count',
    addBoth: 'Add both counts',
  }[event.action];
  const row = event.after[work.rowId];
  if (row) return [what, `Row ${row.total}`];
  return [what, event.counterId in event.after ? `${valueOf(countOf(event.after, event.counterId))}` : ''];
}
