import { countOf } from './chain';
import { countText, percentOf, piecesText } from './progress';
import type { Project } from './records';
import { guidanceOf } from './steps';
import { repeatOf, rowOf, type Work } from './work';

/** What the Dashboard, the sidebar and the widgets say of a project. A text with nothing to say is empty. */
export interface Glance {
  projectId: string;
  name: string;
  row: number;
  percent: number | null;
  pieces: string;
  repeat: string;
  instruction: string;
  countedAt: number | null;
}

export function glanceOf(work: Work): Glance {
  const { now, next } = guidanceOf(work);
  const repeat = repeatOf(work);
  const instructions = now.length > 0 ? now : (next?.instructions ?? []);
  return {
    projectId: work.project.id,
    name: work.project.name,
    row: rowOf(work),
    percent: percentOf(work),
    pieces: piecesText(work),
    repeat: repeat ? `Repeat ${countText(countOf(work.counts, repeat.counterId))}` : '',
    instruction: instructions.map(({ text }) => text).join(' · '),
    countedAt: work.tally.countedAt,
  };
}

export type ProjectLists = Record<Project['status'] | 'deleted', string[]> & { today: string | null };

/** Project ids by last worked. It goes by the Tally's version, which a device with a wrong clock cannot upset. */
export function listProjects(works: Work[]): ProjectLists {
  const lists: ProjectLists = { today: null, active: [], paused: [], finished: [], deleted: [] };
  for (const { project, tally } of [...works].sort((a, b) => b.tally.updatedAt - a.tally.updatedAt)) {
    const list = project.deleted ? 'deleted' : project.status;
    lists[list].push(project.id);
    if (list === 'active' && tally.countedAt !== null) lists.today ??= project.id;
  }
  return { ...lists, today: lists.today ?? lists.active[0] ?? null };
}
