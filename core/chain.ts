import type { Count, Counts } from './records';

/** The count of a counter that the Tally does not mention. */
export const UNCOUNTED: Count = {
  total: 0,
  max: null,
  parentCounterId: null,
  startsAfter: 0,
  restartsEachRow: false,
};

export function countOf(counts: Counts, id: string): Count {
  return counts[id] ?? UNCOUNTED;
}

/** The figure that a counter shows. It wraps at `max` only when there is a parent to carry into. */
export function valueOf({ total, max, parentCounterId, startsAfter }: Count): number {
  return parentCounterId && max ? Math.max(0, total - startsAfter) % max : total;
}

export function childOf(counts: Counts, id: string): string | undefined {
  return Object.keys(counts).find((other) => counts[other]?.parentCounterId === id);
}

/** The counters that `id` carries into, nearest first. */
export function above(counts: Counts, id: string): string[] {
  return follow(id, (link) => counts[link]?.parentCounterId);
}

/** The counters that carry into `id`, nearest first. */
export function below(counts: Counts, id: string): string[] {
  const children = new Map(Object.entries(counts).map(([child, count]) => [count.parentCounterId, child]));
  return follow(id, (link) => children.get(link));
}

export function chainOf(counts: Counts, id: string): string[] {
  return [...below(counts, id).reverse(), id, ...above(counts, id)];
}

function follow(start: string, next: (id: string) => string | null | undefined): string[] {
  const path = new Set([start]);
  for (let id = next(start); id && !path.has(id); id = next(id)) path.add(id);
  return [...path].slice(1);
}

/**
 * Sets one total and makes its chain agree: each parent holds the whole cycles of the counter under it, and
 * the counters below move to the start of that cycle. Every rollover and borrow is this one rule.
 */
export function withTotal(counts: Counts, id: string, total: number): Counts {
  const next = { ...counts, [id]: { ...countOf(counts, id), total } };
  let child = countOf(next, id);
  for (const parentId of above(counts, id)) {
    const cycles = Math.floor(Math.max(0, child.total - child.startsAfter) / (child.max ?? 1));
    child = next[parentId] = { ...countOf(counts, parentId), total: cycles };
  }
  let cycles = total;
  for (const childId of below(counts, id)) {
    const count = countOf(counts, childId);
    cycles = count.startsAfter + cycles * (count.max ?? 1);
    next[childId] = { ...count, total: cycles };
  }
  return next;
}

export function changedIds(before: Counts, after: Counts): string[] {
  const fields = Object.keys(UNCOUNTED) as (keyof Count)[];
  return Object.keys({ ...before, ...after }).filter((id) =>
    fields.some((field) => countOf(before, id)[field] !== countOf(after, id)[field]),
  );
}

/** Whether every link has a max, no counter has two under it, and none leads back to itself. */
export function linksAreSound(counts: Counts): boolean {
  const linked = Object.entries(counts).filter(([, count]) => count.parentCounterId !== null);
  const parents = new Set(linked.map(([, count]) => count.parentCounterId));
  if (parents.size < linked.length || linked.some(([, count]) => count.max === null)) return false;
  // A circle has no bottom, so its links are the ones that no climb from a bottom reaches.
  const bottoms = linked.filter(([id]) => !parents.has(id));
  return bottoms.reduce((links, [id]) => links + above(counts, id).length, 0) === linked.length;
}
