import { memo, type ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { fillsCard, ListCard, SheetList } from '@/components/SheetList';
import type { Marker } from '@/core/records';
import { isEditable } from '@/core/work';
import { useWork } from '@/helpers/useWork';
import { markerPlace } from '@/helpers/wording';

import { useGo } from '../navigation/useGo';
import { AddButton } from './AddButton';

const MarkerRow = memo(function MarkerRow(marker: Marker): ReactNode {
  const go = useGo();
  const editable = useWork(isEditable);
  return (
    <ListCard>
      <Row
        title={marker.label}
        detail={markerPlace(marker)}
        label={`Edit ${marker.label}: ${markerPlace(marker)}`}
        icon="marker"
        hue={marker.colour}
        style={fillsCard}
        onPress={editable ? () => go.sheet('marker', marker.id) : undefined}
      />
    </ListCard>
  );
});

export function MarkersSheet(): ReactNode {
  const editable = useWork(isEditable);
  return (
    <Sheet title="Markers" action={<AddButton what="marker" />}>
      <SheetList
        tabIndex={editable ? undefined : 0}
        data={useWork(({ markers }) => markers)}
        renderItem={({ item }) => <MarkerRow {...item} />}
        ListEmptyComponent={
          <Notice
            icon="marker"
            title="No markers yet"
            message="Add one with the + button for a colour change or an increase, and Hookrow tells you when you reach it."
          />
        }
      />
    </Sheet>
  );
}
