import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ChoiceField, wordChoices } from '@/components/form/ChoiceField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormSheet, typed } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Group } from '@/components/Group';
import { SwitchRow } from '@/components/SwitchRow';
import { countOf } from '@/core/chain';
import { counterForm } from '@/core/forms';
import { COUNTER_KINDS } from '@/core/limits';
import { useApp } from '@/helpers/appContext';
import { useSitting, useWork } from '@/helpers/useWork';

import { useEdited } from './useEdited';

function RestartSwitch(): ReactNode {
  const { value, onChange } = useController<{ restartsEachRow: boolean }>({ name: 'restartsEachRow' }).field;
  const { kind, parentCounterId } = useWatch<{ kind: string; parentCounterId: string }>();
  if (kind !== 'stitch' || parentCounterId) return null;
  return (
    <Group>
      <SwitchRow title="Start again on each new row" value={value} onChange={onChange} />
    </Group>
  );
}

export function CounterForm({ id }: { id?: string }): ReactNode {
  const { counters: store } = useApp();
  const { projectId } = useSitting();
  const work = useWork(({ counters, counts, rowId }) => ({ counters, counts, rowId }));
  const counter = useEdited(({ counters }) => counters, id);
  const { max, parentCounterId, restartsEachRow } = countOf(work.counts, id ?? '');
  const values = {
    name: counter?.name ?? '',
    kind: counter?.kind ?? 'custom',
    max: typed(max),
    parentCounterId: parentCounterId ?? '',
    restartsEachRow: restartsEachRow || counter?.kind !== 'stitch',
  };
  const others = work.counters
    .filter((other) => other.id !== id)
    .map((other) => ({ value: other.id, label: other.name }));
  const isPrimary = id === work.rowId;

  return (
    <FormSheet
      title={id ? 'Edit counter' : 'New counter'}
      schema={counterForm(work, id)}
      values={values}
      onSave={(details) => store.save(projectId, id, details)}
    >
      <TextField name="name" label="Name" autoFocus={!id} />
      {!isPrimary && <ChoiceField name="kind" label="Kind" choices={wordChoices(COUNTER_KINDS)} />}
      <TextField name="max" label="Max" kind="number" placeholder="Optional" />
      <ChoiceField
        name="parentCounterId"
        label="Linked to"
        hint="On reaching its max, this counter returns to 0 and adds one there."
        choices={[{ value: '', label: 'None' }, ...others]}
      />
      <RestartSwitch />
      {counter && !isPrimary && (
        <DeleteButton
          what="counter"
          name={counter.name}
          consequence="Your row stays as it is. Undo can take this back."
          onDelete={() => store.remove(projectId, counter.id)}
        />
      )}
    </FormSheet>
  );
}
