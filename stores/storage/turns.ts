import type { SyncRecord } from '@/core/records';

/**
 * The order in which keys are written, so that a write may stop after any of them: what a change rests on
 * goes before it, and what it takes away goes after.
 */
export const TURNS = [
  'owner',
  'history',
  'record',
  'tally',
  'deletion',
  'answer',
  'release',
  'rest',
] as const;

type Turn = (typeof TURNS)[number];

export interface Order {
  turn: Turn;
  /** While this write fails, keys that start like this and have a later turn wait for it. */
  holdsBack: string;
}

export function byTurn(a: Order, b: Order): number {
  return TURNS.indexOf(a.turn) - TURNS.indexOf(b.turn);
}

export function turnOf(record: SyncRecord): Turn {
  if (record.entity === 'conflict') return record.answered ? 'answer' : 'history';
  return record.deleted ? 'deletion' : 'record';
}
