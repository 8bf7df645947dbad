import { useState, type ReactNode } from 'react';

import { ColourField } from '@/components/form/ColourField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FieldPair } from '@/components/form/FieldPair';
import { FormSheet, typed } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { hues } from '@/constants/palette';
import { markerForm } from '@/core/forms';
import { rowOf } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { useSitting, useWork } from '@/helpers/useWork';

import { useEdited } from './useEdited';

export function MarkerForm({ id }: { id?: string }): ReactNode {
  const { pattern } = useApp();
  const { projectId } = useSitting();
  const marker = useEdited(({ markers }) => markers, id);
  const [nextRow] = useState(useWork(rowOf) + 1);
  const values = {
    label: marker?.label ?? '',
    row: typed(marker?.row ?? nextRow),
    stitch: typed(marker?.stitch),
    every: typed(marker?.every),
    times: typed(marker?.times),
    colour: marker?.colour ?? hues.peach,
  };

  return (
    <FormSheet
      title={id ? 'Edit marker' : 'New marker'}
      schema={markerForm}
      values={values}
      onSave={(details) => pattern.saveMarker(projectId, id, details)}
    >
      <TextField name="label" label="Label" autoFocus={!id} />
      <FieldPair>
        <TextField name="row" label="Row" kind="number" />
        <TextField name="stitch" label="Stitch" kind="number" placeholder="Optional" />
      </FieldPair>
      <FieldPair>
        <TextField name="every" label="Every N rows" kind="number" placeholder="Only once" />
        <TextField name="times" label="How many times" kind="number" placeholder="No end" />
      </FieldPair>
      <ColourField name="colour" label="Colour" />
      {marker && (
        <DeleteButton
          what="marker"
          name={marker.label}
          consequence="Its banner will no longer show."
          onDelete={() => pattern.remove(projectId, 'marker', marker.id)}
        />
      )}
    </FormSheet>
  );
}
