import { useState } from 'react';

import type { Work } from '@/core/work';
import { useWork } from '@/helpers/useWork';

/** The record that a form edits. If it is deleted meanwhile, the form keeps what it opened with. */
export function useEdited<R extends { id: string }>(
  list: (work: Work) => R[],
  id: string | undefined,
): R | undefined {
  const current = useWork((work) => list(work).find((record) => record.id === id));
  const [opened] = useState(current);
  return current ?? opened;
}
