import type { ReactNode } from 'react';

import { ChoiceField, wordChoices } from '@/components/form/ChoiceField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FieldPair } from '@/components/form/FieldPair';
import { FormSheet, typed } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { projectForm } from '@/core/forms';
import { PROJECT_TYPES } from '@/core/limits';
import { useApp } from '@/helpers/appContext';
import { useWork } from '@/helpers/useWork';

import { useGo } from '../navigation/useGo';

const BLANK = { name: '', type: 'other', targetRows: '', piecesTarget: '', notes: '' } as const;

function ProjectFields({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  return (
    <>
      <TextField name="name" label="Name" autoFocus={autoFocus} />
      <ChoiceField name="type" label="Type" choices={wordChoices(PROJECT_TYPES)} />
      <FieldPair>
        <TextField name="targetRows" label="Target rows" kind="number" placeholder="Optional" />
        <TextField name="piecesTarget" label="Pieces target" kind="number" placeholder="Optional" />
      </FieldPair>
      <TextField name="notes" label="Notes" kind="paragraphs" placeholder="Hook, yarn, gauge…" />
    </>
  );
}

export function NewProjectForm(): ReactNode {
  const { projects } = useApp();
  const go = useGo();
  return (
    <FormSheet
      title="New Project"
      schema={projectForm}
      values={BLANK}
      onSave={(details) => go.project(projects.create(details))}
    >
      <ProjectFields autoFocus />
    </FormSheet>
  );
}

export function EditProjectForm(): ReactNode {
  const { projects } = useApp();
  const { id, name, type, targetRows, piecesTarget, notes } = useWork(({ project }) => project);
  const values = { name, type, targetRows: typed(targetRows), piecesTarget: typed(piecesTarget), notes };
  return (
    <FormSheet
      title="Edit Project"
      schema={projectForm}
      values={values}
      onSave={(details) => projects.edit(id, details)}
    >
      <ProjectFields />
      <DeleteProjectButton />
    </FormSheet>
  );
}

export function DeleteProjectButton(): ReactNode {
  const { projects, prompts } = useApp();
  const { id, name } = useWork(({ project }) => project);
  function remove(): void {
    projects.setDeleted(id, true);
    prompts.toast('Project deleted');
  }
  return (
    <DeleteButton
      what="project"
      name={name}
      consequence="It leaves all your devices. You can restore it in Settings."
      onDelete={remove}
    />
  );
}
