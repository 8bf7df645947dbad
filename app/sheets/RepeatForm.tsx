import { use, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FieldPair } from '@/components/form/FieldPair';
import { FormActionsContext, FormSheet, typed } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { repeatForm } from '@/core/forms';
import { repeatOf, rowOf } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { useSitting, useWork } from '@/helpers/useWork';

function RepeatChanges(): ReactNode {
  const { counters } = useApp();
  const { projectId } = useSitting();
  const { setValue, setFocus } = useFormContext();
  const form = use(FormActionsContext);
  const row = useWork(rowOf);

  function startHere(): void {
    setValue('startsAfter', typed(row), { shouldDirty: true });
    setFocus('rows');
  }

  return (
    <>
      <Button title="Start another from this row" icon="repeat" look="card" onPress={startHere} />
      <Button
        title="End repeat"
        look="destructive"
        onPress={() => form?.leave(() => counters.endRepeat(projectId))}
      />
    </>
  );
}

export function RepeatForm(): ReactNode {
  const { counters } = useApp();
  const { projectId } = useSitting();
  const repeat = useWork(repeatOf);
  const [isNew] = useState(!repeat);
  const values = {
    rows: typed(repeat?.rows),
    repeats: typed(repeat?.repeats),
    startsAfter: typed(repeat?.startsAfter ?? 0),
  };

  return (
    <FormSheet
      title={isNew ? 'Set up a repeat' : 'Change the repeat'}
      schema={repeatForm}
      values={values}
      onSave={(plan) => counters.setRepeat(projectId, plan)}
    >
      <FieldPair>
        <TextField name="rows" label="Rows in a repeat" kind="number" autoFocus={isNew} />
        <TextField name="repeats" label="Number of repeats" kind="number" placeholder="Optional" />
      </FieldPair>
      <TextField
        name="startsAfter"
        label="Starts after row"
        kind="number"
        hint="With three set-up rows before the repeat, this is 3. Your row stays as it is."
      />
      {!isNew && <RepeatChanges />}
    </FormSheet>
  );
}
