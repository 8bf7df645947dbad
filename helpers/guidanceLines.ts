import { guidanceOf } from '@/core/steps';
import type { Work } from '@/core/work';

import { markerText, rowsText } from './wording';

interface GuidanceLine {
  key: string;
  lead: string;
  text: string;
  isNext: boolean;
}

export function guidanceLines(work: Work): GuidanceLine[] {
  const { now, next } = guidanceOf(work);
  const lines = now.map((step) => ({ key: step.id, lead: rowsText(step), text: step.text, isNext: false }));
  if (!next) return lines;
  // Markers come first, so that a long instruction cannot push them out of sight.
  const text = [...next.markers.map(markerText), ...next.instructions.map((step) => step.text)].join(' · ');
  return [...lines, { key: 'next', lead: `Up next, row ${next.row}`, text, isNext: true }];
}
