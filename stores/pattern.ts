import type { MarkerDetails, StepDetails } from '@/core/forms';
import { differences } from '@/core/merge';
import type { Marker, Step } from '@/core/records';
import { moveStep } from '@/core/steps';
import { UNWRITTEN } from '@/core/versions';
import { isEditable, nextOrder, type Work } from '@/core/work';

import type { Ledger } from './ledger';

/** Edits to a project's steps and markers. A `save` with no id adds one. */
export interface PatternEditor {
  saveStep(projectId: string, id: string | undefined, details: StepDetails): void;
  moveStep(projectId: string, id: string, to: number): void;
  saveMarker(projectId: string, id: string | undefined, details: MarkerDetails): void;
  remove(projectId: string, entity: 'step' | 'marker', id: string): void;
}

export function createPatternEditor(ledger: Ledger): PatternEditor {
  function change(projectId: string, changesTo: (work: Work) => (Step | Marker)[]): void {
    const work = ledger.work(projectId);
    if (work && isEditable(work)) ledger.commit(changesTo(work));
  }

  function saved<R extends Step | Marker>(blank: R, details: Partial<R>): R[] {
    const before = ledger.folder(blank.projectId)?.find(blank.entity, blank.id)?.record as R | undefined;
    if (!before) return [ledger.revise(blank)];
    const edited = ledger.revise({ ...before, ...details });
    // Another device may delete it while its form is open. Saving then brings it back, with what was typed.
    if (before.deleted) return [ledger.withDeleted(edited, false)];
    return differences(before, edited).length > 0 ? [edited] : [];
  }

  return {
    saveStep: (projectId, id = ledger.newId(), details) =>
      change(projectId, ({ steps }) =>
        saved<Step>(
          { entity: 'step', id, projectId, ...UNWRITTEN, order: nextOrder(steps), ...details },
          details,
        ),
      ),
    moveStep: (projectId, id, to) =>
      change(projectId, ({ steps }) => {
        const from = steps.findIndex((step) => step.id === id);
        return from < 0 || from === to || !steps[to] ? [] : moveStep(steps, from, to).map(ledger.revise);
      }),
    saveMarker: (projectId, id = ledger.newId(), details) =>
      change(projectId, () =>
        saved<Marker>({ entity: 'marker', id, projectId, ...UNWRITTEN, ...details }, details),
      ),
    remove: (projectId, entity, id) =>
      change(projectId, (work) =>
        work[`${entity}s`]
          .filter((record) => record.id === id)
          .map((record) => ledger.withDeleted(record, true)),
      ),
  };
}
