import type { Count, CountEvent, Counts } from '@/core/records';

import type { Held } from './held';

type Ref = number;
type PackedCount = [
  counter: Ref,
  total: number,
  max: number | null,
  parent: Ref,
  startsAfter: number,
  restarts: 0 | 1,
];
type PackedEvent = [
  id: Ref,
  previous: Ref,
  by: Ref,
  action: Ref,
  counter: Ref,
  source: Ref,
  at: Ref,
  countedBefore: Ref,
  deleted: 0 | 1,
  unsent: 0 | 1,
  before: PackedCount[],
  after: PackedCount[],
];

/** Neighbouring Events share most ids, words and times, so a page lists each once and refers to it by place. */
export interface PackedEvents {
  shared: (string | number | null)[];
  events: PackedEvent[];
}

export function packEvents(held: Iterable<Held<CountEvent>>): PackedEvents {
  const places = new Map<string | number | null, Ref>();
  const ref = (value: string | number | null): Ref => {
    const place = places.get(value) ?? places.size;
    places.set(value, place);
    return place;
  };
  const packCounts = (counts: Counts): PackedCount[] =>
    Object.entries(counts).map(([id, count]) => [
      ref(id),
      count.total,
      count.max,
      ref(count.parentCounterId),
      count.startsAfter,
      count.restartsEachRow ? 1 : 0,
    ]);
  const events = Array.from(held, ({ record, pending }): PackedEvent => [
    ref(record.id),
    ref(record.previousId),
    ref(record.by),
    ref(record.action),
    ref(record.counterId),
    ref(record.source),
    ref(record.at),
    ref(record.countedBefore),
    record.deleted ? 1 : 0,
    pending === undefined ? 0 : 1,
    packCounts(record.before),
    packCounts(record.after),
  ]);
  return { shared: [...places.keys()], events };
}

export function unpackEvents({ shared, events }: PackedEvents, projectId: string): Held<CountEvent>[] {
  const at = <T>(ref: Ref): T => shared[ref] as T;
  const unpackCounts = (counts: PackedCount[]): Counts =>
    Object.fromEntries(
      counts.map(([id, total, max, parent, startsAfter, restarts]): [string, Count] => [
        at(id),
        { total, max, parentCounterId: at(parent), startsAfter, restartsEachRow: restarts === 1 },
      ]),
    );
  return events.map(
    ([id, previous, by, action, counter, source, time, countedBefore, deleted, unsent, before, after]) => ({
      pending: unsent ? 0 : undefined,
      record: {
        entity: 'event',
        id: at(id),
        projectId,
        previousId: at(previous),
        by: at(by),
        action: at(action),
        counterId: at(counter),
        source: at(source),
        at: at(time),
        countedBefore: at(countedBefore),
        deleted: deleted === 1,
        before: unpackCounts(before),
        after: unpackCounts(after),
      },
    }),
  );
}
