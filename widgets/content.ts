import type { WidgetSnapshot } from '@/core/ports/widgets';
import { percentText, projectLabel } from '@/core/progress';

export interface ProjectContent {
  name: string;
  /** "1250" */
  count: string;
  /** "Row 1250" */
  row: string;
  /** "38%", or a dash for a project with no target. */
  percent: string;
  /** How much of the bar is filled, from 0 to 100. */
  filled: number;
  detail: string;
  instruction: string;
}

/** What a widget says and opens. It holds no null, which iOS cannot store for a widget. */
export interface WidgetContent {
  url: string;
  /** What a screen reader says, and all that is shown when there is no project. */
  label: string;
  project?: ProjectContent;
}

export function contentOf(snapshot: WidgetSnapshot | null): WidgetContent {
  if (!snapshot) return { url: 'hookrow://new', label: 'Start a project' };

  const { projectId, name, row, percent, detail, instruction } = snapshot;
  const count = String(row);
  return {
    url: `hookrow://project/${encodeURIComponent(projectId)}`,
    label: projectLabel(name, row, percent, detail),
    project: {
      name,
      count,
      row: `Row ${count}`,
      percent: percentText(percent),
      filled: percent ?? 0,
      detail,
      instruction,
    },
  };
}
