import type { ProjectDetails } from '@/core/forms';
import { differences } from '@/core/merge';
import type { Counter, Project } from '@/core/records';
import { newTally, startingCounts } from '@/core/tally';
import { UNWRITTEN } from '@/core/versions';
import { isEditable, nextOrder, piecesCounterOf } from '@/core/work';

import { newCounter } from './counters';
import type { Ledger } from './ledger';

export interface Projects {
  /** Gives the new project's id. */
  create(details: ProjectDetails): string;
  edit(projectId: string, details: Partial<ProjectDetails>): void;
  setStatus(projectId: string, status: Project['status']): void;
  setDeleted(projectId: string, deleted: boolean): void;
}

export function createProjects(ledger: Ledger): Projects {
  const counter = (projectId: string, name: string, kind: Counter['kind'], order: number): Counter =>
    newCounter(ledger, { id: ledger.newId(), projectId, name, kind, order });

  function missingPiecesCounter(project: Project, counters: Counter[]): Counter[] {
    if (!project.piecesTarget || piecesCounterOf({ counters })) return [];
    return [counter(project.id, 'Pieces', 'pieces', nextOrder(counters))];
  }

  return {
    create(details) {
      const id = ledger.newId();
      const row = counter(id, 'Row', 'row', 0);
      const stitches = counter(id, 'Stitches', 'stitch', 1);
      const tally = ledger.revise(newTally(id, startingCounts(stitches.id), ledger.newId()));
      const project = ledger.revise<Project>({
        entity: 'project',
        id,
        ...UNWRITTEN,
        ...details,
        status: 'active',
        primaryCounterId: row.id,
        repeatCounterId: ledger.newId(),
        createdAt: ledger.now(),
      });
      ledger.commit([row, stitches, ...missingPiecesCounter(project, [row, stitches]), tally, project]);
      return id;
    },
    edit(projectId, details) {
      const work = ledger.work(projectId);
      if (!work || !isEditable(work)) return;
      const project = ledger.revise({ ...work.project, ...details });
      const changed = differences(work.project, project).length > 0 ? [project] : [];
      ledger.commit([...missingPiecesCounter(project, work.counters), ...changed]);
    },
    setStatus(projectId, status) {
      const project = ledger.work(projectId)?.project;
      if (project && project.status !== status) ledger.commit([ledger.revise({ ...project, status })]);
    },
    setDeleted(projectId, deleted) {
      const project = ledger.work(projectId)?.project;
      if (project && project.deleted !== deleted) ledger.commit([ledger.withDeleted(project, deleted)]);
    },
  };
}
