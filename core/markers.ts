import type { CountEvent, Marker } from './records';

export interface DueMarker {
  marker: Marker;
  row: number;
}

/** The markers that fall on a row from `first` to `last`, each with the latest such row. */
export function markersBetween(markers: Marker[], first: number, last: number): DueMarker[] {
  return markers.flatMap((marker) => {
    if (marker.row > last) return [];
    const { every, times } = marker;
    const returns = every ? Math.min(Math.floor((last - marker.row) / every), (times ?? Infinity) - 1) : 0;
    const row = marker.row + returns * (every ?? 0);
    return row >= first ? [{ marker, row }] : [];
  });
}

/** Counting fires the markers that it reaches or passes. Go to row fires only those that it lands on. */
export function markersFiredBy(markers: Marker[], event: CountEvent, rowId: string): DueMarker[] {
  const from = event.before[rowId]?.total;
  const to = event.after[rowId]?.total;
  if (from === undefined || to === undefined) return [];
  if (event.action === 'goTo') return markersBetween(markers, to, to);
  return event.action === 'add' ? markersBetween(markers, from + 1, to) : [];
}
