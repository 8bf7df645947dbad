import type { CountEvent } from '@/core/records';

import type { Held } from './held';

const PAGE_LENGTH = 20;

/** The page that new Events join. Once full it is closed under the next number, so a tap rewrites little. */
export const OPEN_PAGE = 0;

type Page = Map<string, Held<CountEvent>>;

interface EventPages {
  find(id: string): Held<CountEvent> | undefined;
  pageOf(id: string): number | undefined;
  eventsOn(page: number): Held<CountEvent>[];
  /** Oldest page first. */
  all(): Held<CountEvent>[];
  closedPages(): number[];
  load(page: number, events: Held<CountEvent>[]): void;
  /** Adds or replaces an Event, and gives the page that was closed to make way for it, if one was. */
  put(held: Held<CountEvent>): number | undefined;
  remove(id: string): void;
}

export function createEventPages(): EventPages {
  const pages = new Map<number, Page>();
  const pageById = new Map<string, number>();

  const eventsOn = (page: number): Held<CountEvent>[] => [...(pages.get(page)?.values() ?? [])];
  const closedPages = (): number[] =>
    [...pages.keys()].filter((page) => page !== OPEN_PAGE).sort((a, b) => a - b);

  function place(page: number, held: Held<CountEvent>): void {
    pages.set(page, (pages.get(page) ?? (new Map() as Page)).set(held.record.id, held));
    pageById.set(held.record.id, page);
  }

  function remove(id: string): void {
    const number = pageById.get(id) ?? OPEN_PAGE;
    const page = pages.get(number);
    pageById.delete(id);
    if (page?.delete(id) && page.size === 0) pages.delete(number);
  }

  function moveTo(page: number, events: Held<CountEvent>[]): void {
    for (const held of events) {
      remove(held.record.id);
      place(page, held);
    }
  }

  return {
    find: (id) => pages.get(pageById.get(id) ?? OPEN_PAGE)?.get(id),
    pageOf: (id) => pageById.get(id),
    eventsOn,
    all: () => [...closedPages(), OPEN_PAGE].flatMap(eventsOn),
    closedPages,
    load(page, events) {
      // A kill just after a page was closed leaves its Events on the open page too.
      moveTo(page, page === OPEN_PAGE ? events.filter(({ record }) => !pageById.has(record.id)) : events);
    },
    put(held) {
      const known = pageById.get(held.record.id);
      const isFull = known === undefined && (pages.get(OPEN_PAGE)?.size ?? 0) >= PAGE_LENGTH;
      const closed = isFull ? (closedPages().at(-1) ?? OPEN_PAGE) + 1 : undefined;
      if (closed) moveTo(closed, eventsOn(OPEN_PAGE));
      place(known ?? OPEN_PAGE, held);
      return closed;
    },
    remove,
  };
}
