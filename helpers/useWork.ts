import isEqual from 'fast-deep-equal';
import { createContext, use, useState, useSyncExternalStore } from 'react';

import type { Work } from '@/core/work';
import type { Sitting } from '@/stores/sitting';

import { useApp } from './appContext';

/** The project that a screen or sheet is about. */
export const ProjectContext = createContext('');

export function useSitting(): Sitting {
  return useApp().sitting(use(ProjectContext));
}

/** Renders again only when what `select` gives has changed, so that a tap redraws just its own figures. */
export function useWork<T>(select: (work: Work) => T): T {
  const { onChange, work } = useSitting();
  const [steady] = useState(keepingEqual<T>);
  // A project can leave the view a moment before its screen does, when another account signs in.
  return useSyncExternalStore(onChange, () => steady(work(), select));
}

function keepingEqual<T>(): (work: Work | undefined, select: (work: Work) => T) => T {
  let kept: T;
  return (work, select) => {
    const next = work ? select(work) : kept;
    return isEqual(kept, next) ? kept : (kept = next);
  };
}
