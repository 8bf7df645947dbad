export const PROJECT_TYPES = ['blanket', 'amigurumi', 'shawl', 'garment', 'other'] as const;
export const PROJECT_STATUSES = ['active', 'paused', 'finished'] as const;
export const COUNTER_KINDS = ['row', 'repeat', 'stitch', 'pieces', 'custom'] as const;

/** The longest texts, in characters as people count them. */
export const MAX_LENGTH = { projectName: 60, notes: 2000, counterName: 30, step: 500, marker: 30 } as const;

/** The largest number that a field takes. */
export const MAX_NUMBER = 999_999;

export const UNDO_DEPTH = 100;

/** The most records in one push, and in one page of a pull. */
export const PAGE_SIZE = 500;

/** The largest body that a push may have, in bytes. */
export const MAX_PUSH_BYTES = 4_000_000;

/** Keeps a page within the device's time-out on a poor connection. A larger record comes alone. */
export const MAX_PAGE_BYTES = 1_000_000;
