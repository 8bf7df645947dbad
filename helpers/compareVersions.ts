import { changedIds, countOf, valueOf } from '@/core/chain';
import type { Offer } from '@/core/conflicts';
import type { VisibleField } from '@/core/merge';
import type { Counts, VersionedRecord } from '@/core/records';
import { counterName, type Work } from '@/core/work';

export type Fact = [name: string, value: string];

const FIELD_NAMES: Record<VisibleField, string> = {
  name: 'Name',
  type: 'Type',
  status: 'Status',
  targetRows: 'Target rows',
  piecesTarget: 'Pieces target',
  notes: 'Notes',
  kind: 'Kind',
  text: 'Instruction',
  fromRow: 'From row',
  toRow: 'To row',
  label: 'Label',
  row: 'Row',
  stitch: 'Stitch',
  colour: 'Colour',
  every: 'Every N rows',
  times: 'How many times',
};

/** The field that tells which step, marker or counter is meant, shown even where both sides agree on it. */
const IDENTIFYING: Partial<Record<VersionedRecord['entity'], VisibleField>> = {
  step: 'text',
  marker: 'label',
  counter: 'name',
};

function countFact(work: Work, counts: Counts, id: string): Fact {
  const nameOf = (counterId: string): string =>
    counterId === work.project.repeatCounterId ? 'Repeat' : counterName(work, counterId);
  const count = countOf(counts, id);
  const { total, max, parentCounterId, startsAfter, restartsEachRow } = count;
  const parts = [
    `${id === work.rowId ? total : valueOf(count)}${max && !parentCounterId ? ` of ${max}` : ''}`,
    parentCounterId && `${max} to each ${nameOf(parentCounterId)}`,
    startsAfter > 0 && `after row ${startsAfter}`,
    restartsEachRow !== countOf(work.counts, id).restartsEachRow &&
      (restartsEachRow ? 'starts again on each row' : 'runs on across rows'),
  ];
  return [nameOf(id), parts.filter(Boolean).join('\n')];
}

/** What differs between the sides of an Offer, in words. */
export function compareVersions(
  work: Work,
  offer: Offer,
): { current: Fact[]; other: Fact[]; sum: Fact[] | null } {
  const { current, conflict, differences, sum } = offer;
  const also = sum ? changedIds(work.tally.counts, sum.counts) : [IDENTIFYING[current.entity] ?? []].flat();
  const shown = [...new Set([...also, ...differences])];
  const countFacts = (counts: Counts): Fact[] => shown.map((id) => countFact(work, counts, id));
  const factsOf = (record: VersionedRecord): Fact[] =>
    record.entity === 'tally'
      ? countFacts(record.counts)
      : shown.map((field) => [
          FIELD_NAMES[field as VisibleField],
          `${record[field as keyof typeof record] || '—'}`,
        ]);
  return { current: factsOf(current), other: factsOf(conflict.loser), sum: sum && countFacts(sum.counts) };
}
