import type { ComponentType } from 'react';

import type { SheetName } from '../navigation/routes';
import { ConflictSheet } from './ConflictSheet';
import { CounterForm } from './CounterForm';
import { CountersSheet } from './CountersSheet';
import { DeletedProjectsSheet } from './DeletedProjectsSheet';
import { GoToRowForm } from './GoToRowForm';
import { HistorySheet } from './HistorySheet';
import { InstructionsSheet } from './InstructionsSheet';
import { LanguageSheet } from './LanguageSheet';
import { MarkerForm } from './MarkerForm';
import { MarkersSheet } from './MarkersSheet';
import { MenuSheet } from './MenuSheet';
import { EditProjectForm, NewProjectForm } from './ProjectForm';
import { RepeatForm } from './RepeatForm';
import { StepForm } from './StepForm';
import { StepsSheet } from './StepsSheet';

export const SHEETS: Record<SheetName, ComponentType<{ id?: string }>> = {
  newProject: NewProjectForm,
  editProject: EditProjectForm,
  menu: MenuSheet,
  goToRow: GoToRowForm,
  history: HistorySheet,
  repeat: RepeatForm,
  counters: CountersSheet,
  counter: CounterForm,
  steps: StepsSheet,
  step: StepForm,
  instructions: InstructionsSheet,
  markers: MarkersSheet,
  marker: MarkerForm,
  conflict: ConflictSheet,
  language: LanguageSheet,
  deletedProjects: DeletedProjectsSheet,
};
