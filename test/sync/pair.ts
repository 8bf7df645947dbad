import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { countOf } from '@/core/chain';
import type { CounterDetails } from '@/core/forms';
import type { Tally } from '@/core/records';
import { answerConflict, type Answer } from '@/stores/sync/answers';

import { openDevice, type Backend, type Call, type Device } from '../support/device';
import { BACKENDS, type TestBackend } from './backends';

export type Pair = Awaited<ReturnType<typeof pairAtRow40>>;

export const newEmail = () => `${randomUUID()}@example.com`;

/** A device that reaches the server only during `sync`. */
export async function offlineDevice(server: Backend, now?: () => number) {
  const device = await openDevice({ server, now, phase: 'background' });
  device.setOnline(false);
  onTestFinished(device.storage.kill);
  return device;
}

export async function sync(...devices: Device[]) {
  for (const device of devices) {
    await device.saved();
    const round = device.account.syncNow();
    device.setOnline(true);
    await round;
    device.setOnline(false);
  }
}

/** All that a device shows of its projects. */
export function viewOf(device: Device) {
  return Object.values(device.ledger.works$.peek())
    .map((work) => ({ ...work, conflicts: work.conflicts.toSorted((a, b) => a.id.localeCompare(b.id)) }))
    .sort((a, b) => a.project.id.localeCompare(b.project.id));
}

/** Hands the device's next push to `carry`, and cuts the line after it if `carry` fails. */
export function onNextPush(device: Device, carry: (call: Call) => Promise<unknown>) {
  const usual = device.carry;
  device.carry = (call) => {
    if (call.name !== 'push') return usual(call);
    device.carry = usual;
    return carry(call).catch(() => device.setOnline(false));
  };
}

export function saveCounter(
  device: Device,
  projectId: string,
  details: Partial<CounterDetails>,
  id?: string,
) {
  const counterId = id ?? randomUUID();
  const plain = { name: 'Sleeve', max: null, parentCounterId: null, restartsEachRow: false };
  device.counters.save(projectId, counterId, { ...plain, kind: 'custom', ...details });
  return counterId;
}

export async function pairAtRow40(server: TestBackend, first: 'A' | 'B' = 'A') {
  // Each reading is later than the last, so what a test does later is later.
  const clock = { time: Date.now(), aheadOnA: 0 };
  const a = await offlineDevice(server, () => ++clock.time + clock.aheadOnA);
  const b = await offlineDevice(server, () => ++clock.time);
  const email = newEmail();
  await a.signIn(email);
  await b.signIn(email);
  const id = a.newProject();
  a.tap(id, 40);
  await sync(a, b);
  const { rowId, counters } = a.work(id);
  const inOrder = first === 'A' ? ([a, b] as const) : ([b, a] as const);

  return {
    ...{ server, clock, email, a, b, inOrder, id, rowId },
    stitchId: counters[1]!.id,
    /** Reconnects both, and checks that they end equal with nothing left to send. */
    async meet() {
      await sync(...inOrder, inOrder[0]);
      expect(viewOf(a)).toEqual(viewOf(b));
      expect([a.pending(), b.pending()]).toEqual([0, 0]);
    },
    /** The row, then for each question the other device's row and the sum of both. */
    rows: () => [
      a.row(id),
      ...a.offers(id).map(({ conflict, sum }) => ({
        other: countOf((conflict.loser as Tally).counts, rowId).total,
        sum: sum && countOf(sum.counts, rowId).total,
      })),
    ],
    total: (counterId: string) => countOf(a.work(id).counts, counterId).total,
    answer: (device: Device, answer: Answer) =>
      answerConflict(device.ledger, id, device.offers(id)[0]!.conflict.id, answer),
  };
}

/** Runs each scenario on both servers, with either device reconnecting first. */
export function runScenarios(scenarios: Record<string, (pair: Pair) => Promise<void>>) {
  describe.each(BACKENDS)('on $name', ({ start }) => {
    let server: TestBackend;
    beforeAll(async () => void (server = await start()));
    afterAll(() => server.close());

    describe.each(['A', 'B'] as const)('with %s first', (first) => {
      for (const [name, play] of Object.entries(scenarios)) {
        test(name, async () => play(await pairAtRow40(server, first)));
      }
    });
  });
}
