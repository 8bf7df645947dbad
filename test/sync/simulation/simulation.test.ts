import { expect, test, vi } from 'vitest';

import { simulate } from './run';

// With tiny pages, most pushes and pulls come in parts that a fault can fall between.
vi.mock('@/core/limits', async (original) => ({ ...(await original<object>()), PAGE_SIZE: 12 }));
vi.useFakeTimers();

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SYNC_SEEDS ?? 25);

test(
  `three devices end equal, lose nothing and keep accounts apart, in ${SEEDS} seeded runs`,
  { timeout: 60_000 + SEEDS * 2000 },
  async () => {
    const failures: string[] = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      await simulate(seed).catch((error: Error) => failures.push(`${seed}: ${error.message.split('\n')[0]}`));
    }
    expect(failures, `${failures.length} of ${SEEDS} seeds failed`).toEqual([]);
  },
);
