import { batch, observable, type Observable } from '@legendapp/state';

import { countOf } from '@/core/chain';
import type { Move } from '@/core/counting';
import { markersFiredBy, type DueMarker } from '@/core/markers';
import type { Unsubscribe } from '@/core/ports/device';
import { completedRepeat, rolledOver } from '@/core/progress';
import type { CountEvent } from '@/core/records';
import { rowOf, type Work } from '@/core/work';

import type { Source } from './counting';
import type { Stores } from './stores';

/** A banner leaves by itself after this many more rows, so that it needs no hand. */
const BANNER_ROWS = 2;

interface SittingState {
  /** Latest first, each with the row at which it fired. */
  markers: (DueMarker & { firedAt: number })[];
  repeatsComplete: { counterId: string; firedAt: number } | null;
}

/** A spell of work on one project. Touch, keys and voice all count through it, and get the same feedback. */
export interface Sitting {
  projectId: string;
  state$: Observable<SittingState>;
  work(): Work | undefined;
  /** Tells at once of a change to the project, its banners or its picked counter. */
  onChange(listener: () => void): Unsubscribe;
  /** The counter that the big button drives. */
  pickedId(work: Work): string;
  pick(counterId: string): void;
  /** +1 or −1 on the picked counter. */
  step(action: 'add' | 'subtract', source: Source): void;
  /** Each gives the Event that it wrote or took back, or nothing if nothing changed. */
  move(move: Move, source: Source): CountEvent | undefined;
  undo(): CountEvent | undefined;
}

type SittingParts = Pick<Stores, 'ledger' | 'counting' | 'projects' | 'settings$' | 'voice' | 'feel'>;

export function createSitting(parts: SittingParts, projectId: string): Sitting {
  const { ledger, counting, projects, settings$, voice, feel } = parts;
  const state$ = observable<SittingState>({ markers: [], repeatsComplete: null });
  const picked$ = settings$.picked[projectId];
  // The Counter has two dozen readers. One subscription for all of them takes much less of a tap than one each.
  const listeners = new Set<() => void>();
  let current = ledger.work(projectId);
  let picked = picked$?.peek();

  function pickedId(work: Work): string {
    return picked && work.counters.some(({ id }) => id === picked) ? picked : work.rowId;
  }

  function refresh(): void {
    current = ledger.work(projectId);
    picked = picked$?.peek();
    if (current) retireBanners(current);
    listeners.forEach((listener) => listener());
  }

  function retireBanners(work: Work): void {
    const { markers, repeatsComplete } = state$.peek();
    const isCurrent = ({ firedAt }: { firedAt: number }): boolean =>
      rowOf(work) >= firedAt && rowOf(work) < firedAt + BANNER_ROWS;
    if (!markers.every(isCurrent)) state$.markers.set(markers.filter(isCurrent));
    if (!repeatsComplete) return;
    const { total, max } = countOf(work.counts, repeatsComplete.counterId);
    if (total !== max || !isCurrent(repeatsComplete)) state$.repeatsComplete.set(null);
  }

  function celebrate(work: Work, event: CountEvent): void {
    const firedAt = rowOf(work);
    const fired = markersFiredBy(work.markers, event, work.rowId).map((due) => ({ ...due, firedAt }));
    const counterId = completedRepeat(work, event);
    if (counterId) state$.repeatsComplete.set({ counterId, firedAt });
    if (fired.length > 0) {
      const earlier = state$.markers
        .peek()
        .filter((old) => !fired.some(({ marker }) => marker.id === old.marker.id));
      state$.markers.set([...fired, ...earlier]);
      voice.say(fired.map(({ marker }) => marker.label).join('. '));
      feel('marker');
    } else if (rolledOver(event) || event.action === 'pieceDone') {
      feel('rollover');
    } else {
      feel(event.action === 'subtract' ? 'back' : 'tap');
    }
  }

  function move(next: Move, source: Source): CountEvent | undefined {
    const event = counting.move(projectId, next, source);
    const work = ledger.work(projectId);
    voice.resume();
    if (!event || !work) return void feel('refused');
    batch(() => {
      celebrate(work, event);
      // Counting on is what resuming is, and only an active project can be Today's.
      if (event.action === 'add') projects.setStatus(projectId, 'active');
    });
    return event;
  }

  for (const source$ of [ledger.works$[projectId], picked$, state$]) source$?.onChange(refresh);

  return {
    projectId,
    state$,
    work: () => current,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pickedId,
    pick: (id) => (id === ledger.work(projectId)?.rowId ? picked$?.delete() : picked$?.set(id)),
    step(action, source) {
      const work = ledger.work(projectId);
      if (work) move({ action, counterId: pickedId(work) }, source);
    },
    move,
    undo() {
      const event = counting.undo(projectId);
      voice.resume();
      feel(event ? 'back' : 'refused');
      return event;
    },
  };
}
