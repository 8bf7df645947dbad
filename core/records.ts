import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { linksAreSound } from './chain';
import { COUNTER_KINDS, MAX_LENGTH, MAX_NUMBER, PROJECT_STATUSES, PROJECT_TYPES, UNDO_DEPTH } from './limits';

// The longest emoji takes 15 UTF-16 units. Without a cap, stacked accents would make one character any size.
const MAX_UNITS_PER_CHARACTER = 20;

export function textUpTo(limit: number): z.ZodString {
  return z.string().superRefine((text, context) => {
    if (text.length <= limit) return;
    const length = text.length > limit * MAX_UNITS_PER_CHARACTER ? text.length : countGraphemes(text);
    if (length > limit) context.addIssue(`This is ${length} characters long. The limit is ${limit}.`);
  });
}

const filledUpTo = (limit: number): z.ZodString => textUpTo(limit).regex(/\S/, 'This cannot be empty.');
const id = z.uuid();
const writer = z.string().regex(/^[0-9a-f]{8,32}$/);
const time = z.int().min(0);
const positive = z.int().min(1).max(MAX_NUMBER);

const versioned = {
  id,
  updatedAt: time,
  /** Who wrote this version. It breaks ties in `updatedAt`. */
  by: writer,
  /** For each writer, the latest version that this one was built on. */
  seen: z.record(writer, time),
  deleted: z.boolean(),
  /** The version of `deleted` alone, so that an edit never undoes a delete. 0 until the first delete. */
  deletedAt: time,
};

const project = z.object({
  entity: z.literal('project'),
  ...versioned,
  name: filledUpTo(MAX_LENGTH.projectName),
  type: z.enum(PROJECT_TYPES),
  status: z.enum(PROJECT_STATUSES),
  targetRows: positive.nullable(),
  piecesTarget: positive.nullable(),
  notes: textUpTo(MAX_LENGTH.notes),
  primaryCounterId: id,
  /** Set aside at the start, so that two devices that each set up a repeat make the same counter. */
  repeatCounterId: id,
  createdAt: time,
});

const counter = z.object({
  entity: z.literal('counter'),
  ...versioned,
  projectId: id,
  name: filledUpTo(MAX_LENGTH.counterName),
  kind: z.enum(COUNTER_KINDS),
  order: z.number(),
});

const count = z.object({
  total: z.int().min(0),
  max: positive.nullable(),
  parentCounterId: id.nullable(),
  startsAfter: z.int().min(0).max(MAX_NUMBER),
  restartsEachRow: z.boolean(),
});
const counts = z.record(id, count);

/** All of a project's counts, which win or lose together. Its id is the project's. */
const tally = z.object({
  entity: z.literal('tally'),
  ...versioned,
  counts: counts.refine(linksAreSound, 'Linked counters must form chains, each link with a max.'),
  countedAt: time.nullable(),
  lastEventId: id.nullable(),
  undosLeft: z.int().min(0).max(UNDO_DEPTH),
  /** Each writer's net count on each counter since `setBy` last changed. */
  taps: z.record(writer, z.record(id, z.int())),
  setBy: id,
});

const step = z
  .object({
    entity: z.literal('step'),
    ...versioned,
    projectId: id,
    order: z.number(),
    text: filledUpTo(MAX_LENGTH.step),
    fromRow: positive,
    toRow: positive,
  })
  .refine(({ fromRow, toRow }) => toRow >= fromRow, { path: ['toRow'], error: 'This is before fromRow.' });

const marker = z.object({
  entity: z.literal('marker'),
  ...versioned,
  projectId: id,
  label: filledUpTo(MAX_LENGTH.marker),
  row: positive,
  stitch: positive.nullable(),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
  every: positive.nullable(),
  times: positive.nullable(),
});

const event = z.object({
  entity: z.literal('event'),
  id,
  projectId: id,
  previousId: id.nullable(),
  by: writer,
  action: z.enum([
    'add',
    'subtract',
    'goTo',
    'reset',
    'pieceDone',
    'setRepeat',
    'endRepeat',
    'editCounter',
    'deleteCounter',
    'useOther',
    'addBoth',
  ]),
  counterId: id,
  before: counts,
  after: counts,
  /** The Tally's `countedAt` before this Event, for undo to put back. */
  countedBefore: time.nullable(),
  source: z.enum(['tap', 'key', 'voice', 'widget']),
  at: time,
  deleted: z.boolean(),
});

const versionedRecord = z.discriminatedUnion('entity', [project, counter, tally, step, marker]);

const conflict = z.object({
  entity: z.literal('conflict'),
  id: z.string().regex(/^[a-z]{1,10}:[0-9a-fA-F-]{36}:\d{1,16}:[0-9a-f]{8,32}$/),
  projectId: id,
  loser: versionedRecord,
  answered: z.boolean(),
});

export const syncRecord = z.discriminatedUnion('entity', [...versionedRecord.options, event, conflict]);

export type Project = z.infer<typeof project>;
export type Counter = z.infer<typeof counter>;
export type Count = z.infer<typeof count>;
export type Counts = Record<string, Count>;
export type Tally = z.infer<typeof tally>;
export type Step = z.infer<typeof step>;
export type Marker = z.infer<typeof marker>;
export type CountEvent = z.infer<typeof event>;
export type Conflict = z.infer<typeof conflict>;
export type VersionedRecord = z.infer<typeof versionedRecord>;
export type SyncRecord = z.infer<typeof syncRecord>;
export type Entity = SyncRecord['entity'];
export type RecordOf<E extends Entity> = Extract<SyncRecord, { entity: E }>;
