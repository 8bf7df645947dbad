/** The Today project at a glance. A text with nothing to say is empty. */
export interface WidgetSnapshot {
  projectId: string;
  name: string;
  row: number;
  /** Null for a project with no target. */
  percent: number | null;
  /** "3 of 12 pieces" or "Repeat 11 of 30". */
  detail: string;
  instruction: string;
}

export interface Widgets {
  /** Null when there is no project to show. */
  show(snapshot: WidgetSnapshot | null): Promise<void>;
}
