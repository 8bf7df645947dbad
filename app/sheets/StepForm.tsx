import { use, useState, type ReactNode } from 'react';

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

import { useGo } from '../navigation/useGo';
import { useEdited } from './useEdited';

function AddAnother(): ReactNode {
  const form = use(FormActionsContext);
  const go = useGo();
  return (
    <Button
      title="Keep and write the next"
      icon="add"
      look="card"
      onPress={() => form?.save(() => go.otherSheet('step'))}
    />
  );
}

export function StepForm({ id }: { id?: string }): ReactNode {
  const { pattern } = useApp();
  const { projectId } = useSitting();
  const step = useEdited(({ steps }) => steps, id);
  const [nextRow] = useState(useWork(({ steps }) => rowAfterLast(steps)));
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
