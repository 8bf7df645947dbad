import { offersOf, type Offer } from '@/core/conflicts';
import type { SyncRecord } from '@/core/records';
import { advance } from '@/core/tally';
import { seenByEither } from '@/core/versions';

import type { Ledger } from '../ledger';

export type Answer = 'keep' | 'useOther' | 'addBoth';

export function answerConflict(ledger: Ledger, projectId: string, conflictId: string, answer: Answer): void {
  const work = ledger.work(projectId);
  const offer = work && offersOf(work).find(({ conflict }) => conflict.id === conflictId);
  if (!offer || (answer === 'addBoth' && !offer.sum)) return;
  const changes = answer === 'keep' ? [] : settle(ledger, work.rowId, offer, answer);
  ledger.commit([...changes, { ...offer.conflict, answered: true }]);
}

/** A version that has seen both sides. */
function settle(ledger: Ledger, rowId: string, offer: Offer, action: Exclude<Answer, 'keep'>): SyncRecord[] {
  const { loser } = offer.conflict;
  const current = ledger.revise({ ...offer.current, seen: seenByEither(offer.current.seen, loser.seen) });
  if (current.entity !== 'tally' || loser.entity !== 'tally') {
    const { updatedAt, by, seen, deleted, deletedAt } = current;
    return [{ ...loser, updatedAt, by, seen, deleted, deletedAt }];
  }

  const sum = action === 'addBoth' ? offer.sum : null;
  const happening = {
    id: ledger.newId(),
    by: current.by,
    action,
    counterId: rowId,
    source: 'tap',
    at: ledger.now(),
  } as const;
  const moved = advance(current, (sum ?? loser).counts, happening);
  if (!moved) return [];
  // Add both keeps the book of taps open, so a third device's counting can still be added exactly.
  return [moved.event, sum ? { ...moved.tally, taps: sum.taps, setBy: current.setBy } : moved.tally];
}
