import { observable, ObservableHint, type Observable } from '@legendapp/state';

import { glanceOf, listProjects, type Glance, type ProjectLists } from '@/core/glance';
import type { Work } from '@/core/work';

import type { Ledger } from './ledger';

export interface Glances {
  lists: ProjectLists;
  byId: Record<string, Glance>;
}

/** Follows the ledger a moment behind, so that lists of projects add nothing to the time that a tap takes. */
export function createGlances(ledger: Ledger): Observable<Glances> {
  const known = new WeakMap<Work, Glance>();

  function read(): Glances {
    const works = Object.values(ledger.works$.peek());
    const byId: Glances['byId'] = {};
    for (const work of works) {
      const glance = known.get(work) ?? glanceOf(work);
      known.set(work, glance);
      byId[work.project.id] = glance;
    }
    return ObservableHint.plain({ lists: listProjects(works), byId });
  }

  const glances$ = observable<Glances>(read());
  ledger.onChange(() => glances$.set(read()));
  return glances$;
}
