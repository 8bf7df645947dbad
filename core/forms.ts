import { z } from 'zod';

import { above, childOf } from './chain';
import { COUNTER_KINDS, MAX_LENGTH, MAX_NUMBER, PROJECT_TYPES } from './limits';
import { textUpTo } from './records';
import { fold, tidy } from './text';
import { counterName, type Work } from './work';

// The web app's content security policy forbids the code that zod would otherwise generate.
z.config({ jitless: true });

type Field<T> = z.ZodType<T, string>;

const line = (limit: number, whenEmpty: string): Field<string> =>
  z.string().overwrite(tidy).pipe(textUpTo(limit).min(1, whenEmpty));

const paragraphs = z.string().normalize('NFC').trim();

// Arabic, Persian and full-width keypads type digits of their own. Each set starts at a multiple of 16.
const westernDigits = (text: string): string =>
  text.replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16));

function optionalNumber(min: number): Field<number | null> {
  return z.string().transform((typed, context) => {
    const digits = westernDigits(tidy(typed));
    const number = Number(digits);
    if (digits === '') return null;
    if (!/^\d+$/.test(digits)) context.addIssue('Enter a whole number in digits only, like 12.');
    else if (number < min) context.addIssue(`Enter ${min} or more.`);
    else if (number > MAX_NUMBER) context.addIssue(`Enter ${MAX_NUMBER.toLocaleString('en')} or less.`);
    return number;
  });
}

const requiredNumber = (min: number): Field<number> => optionalNumber(min).pipe(z.number('Enter a number.'));

export const projectForm = z.object({
  name: line(MAX_LENGTH.projectName, 'Give the project a name.'),
  type: z.enum(PROJECT_TYPES),
  targetRows: optionalNumber(1),
  piecesTarget: optionalNumber(1),
  notes: paragraphs.pipe(textUpTo(MAX_LENGTH.notes)),
});

export const goToRowForm = z.object({ row: requiredNumber(0) });

export const repeatForm = z.object({
  rows: requiredNumber(1),
  repeats: optionalNumber(1),
  startsAfter: optionalNumber(0).transform((row) => row ?? 0),
});

export const stepForm = z
  .object({
    text: paragraphs.pipe(textUpTo(MAX_LENGTH.step).min(1, 'Write the instruction.')),
    fromRow: requiredNumber(1),
    toRow: optionalNumber(1),
  })
  .transform((step) => ({ ...step, toRow: step.toRow ?? step.fromRow }))
  .refine(({ fromRow, toRow }) => toRow >= fromRow, {
    path: ['toRow'],
    error: 'This is before the first row.',
  });

export const markerForm = z
  .object({
    label: line(MAX_LENGTH.marker, 'Give the marker a label.'),
    row: requiredNumber(1),
    stitch: optionalNumber(1),
    colour: z.string(),
    every: optionalNumber(1),
    times: optionalNumber(1),
  })
  .refine(({ every, times }) => every !== null || times === null, {
    path: ['every'],
    error: 'Say how many rows apart it comes.',
  });

const counterFields = z.object({
  name: line(MAX_LENGTH.counterName, 'Give the counter a name.'),
  kind: z.enum(COUNTER_KINDS),
  max: optionalNumber(1),
  parentCounterId: z.string().transform((id) => id || null),
  restartsEachRow: z.boolean(),
});

type Counted = Pick<Work, 'counters' | 'counts'>;

/** The form for the counter `id`, or for a new one, checked against the project's other counters. */
export function counterForm(work: Counted, id: string | undefined): typeof counterFields {
  return counterFields.superRefine(({ name, max, parentCounterId }, context) => {
    const refuse = (field: string, message: string | undefined): void => {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    };
    const twin = work.counters.find((other) => other.id !== id && fold(other.name) === fold(name));
    refuse('name', twin && `This project already has a counter called “${twin.name}”.`);
    if (!parentCounterId) return;
    refuse('parentCounterId', linkProblem(work, id, parentCounterId));
    if (max === null) refuse('max', 'A linked counter needs a max, to know when to roll over.');
  });
}

function linkProblem(work: Counted, id: string | undefined, parentId: string): string | undefined {
  const parent = counterName(work, parentId);
  const child = childOf(work.counts, parentId);
  if (parentId === id) return 'A counter cannot be linked to itself.';
  if (!work.counters.some((counter) => counter.id === parentId)) return 'That counter has been deleted.';
  if (id && above(work.counts, parentId).includes(id)) {
    return `That would make a circle: “${parent}” already rolls over into this counter.`;
  }
  return child && child !== id
    ? `“${parent}” already has “${counterName(work, child)}” under it.`
    : undefined;
}

export type ProjectDetails = z.output<typeof projectForm>;
export type CounterDetails = z.output<typeof counterFields>;
export type StepDetails = z.output<typeof stepForm>;
export type MarkerDetails = z.output<typeof markerForm>;
