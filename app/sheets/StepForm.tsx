import { use, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FieldPair } from '@/components/form/FieldPair';
import { FormActionsContext, FormSheet, typed } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { stepForm } from '@/core/forms';
import { rowAfterLast } from '@/core/steps';
import { useApp } from '@/helpers/appContext';
import { useSitting, useWork } from '@/helpers/useWork';
import { rowsText } from '@/helpers/wording';

import { useEdited } from './useEdited';

function AddAnother(): ReactNode {
  const form = use(FormActionsContext);
  const { prompts } = useApp();
  const { setFocus } = useFormContext();
  function writeNext(): void {
    prompts.toast('Step added');
    setFocus('text');
  }
  return (
    <Button title="Keep and write the next" icon="add" look="card" onPress={() => form?.save(writeNext)} />
  );
}

export function StepForm({ id }: { id?: string }): ReactNode {
  const { pattern } = useApp();
  const { projectId } = useSitting();
  const step = useEdited(({ steps }) => steps, id);
  const nextRow = useWork(({ steps }) => rowAfterLast(steps));
  const values = {
    text: step?.text ?? '',
    fromRow: typed(step?.fromRow ?? nextRow),
    toRow: step?.toRow === step?.fromRow ? '' : typed(step?.toRow),
  };

  return (
    <FormSheet
      title={id ? 'Edit step' : 'New step'}
      schema={stepForm}
      values={values}
      onSave={(details) => pattern.saveStep(projectId, id, details)}
    >
      <TextField name="text" label="Instruction" kind="paragraphs" autoFocus={!id} />
      <FieldPair>
        <TextField name="fromRow" label="From row" kind="number" />
        <TextField name="toRow" label="To row" kind="number" placeholder="Same row" />
      </FieldPair>
      {step ? (
        <DeleteButton
          what="step"
          name={rowsText(step)}
          consequence="The other steps keep their rows."
          onDelete={() => pattern.remove(projectId, 'step', step.id)}
        />
      ) : (
        <AddAnother />
      )}
    </FormSheet>
  );
}
