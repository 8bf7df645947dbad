import type { ReactNode } from 'react';

import { FormSheet, typed } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { goToRowForm } from '@/core/forms';
import { rowOf } from '@/core/work';
import { useSitting, useWork } from '@/helpers/useWork';

export function GoToRowForm(): ReactNode {
  const { move } = useSitting();
  const counterId = useWork(({ rowId }) => rowId);
  return (
    <FormSheet
      title="Go to row"
      schema={goToRowForm}
      values={{ row: typed(useWork(rowOf)) }}
      onSave={({ row }) => move({ action: 'goTo', counterId, total: row }, 'tap')}
    >
      <TextField name="row" label="Row" kind="number" hint="The last row that you finished." autoFocus />
    </FormSheet>
  );
}
