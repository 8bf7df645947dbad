import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { emit, emitError, listenerCount } from './library';
import { createPhone } from './phone';
import { pass } from './rig';

const MINUTE = 60_000;
const TELEVISION = ['next on channel four', 'back after this', 'next row of houses', 'you cannot undo it'];

test.each(['ios17', 'ios18', 'android'] as const)(
  '%s: 500 commands in over two hours count 500',
  async (model) => {
    const phone = createPhone(model);
    const began = Date.now();
    const target = await phone.turnOn();
    const statuses = vi.fn();
    phone.voice.state$.status.onChange(statuses);
    const listeners = listenerCount();

    const mishaps = [
      ...TELEVISION.map((talk) => () => phone.hear(talk)),
      ...['busy', 'network', 'audio-capture', 'no-speech', undefined].map((error) => () => phone.end(error)),
      () => emitError('unknown'),
      () => emit('end'),
      () => emit('nomatch'),
    ];
    const plan = fc.sample(fc.tuple(fc.constantFrom(...mishaps), fc.boolean()), { seed: 3, numRuns: 500 });

    for (const [i, [mishap, givesFinal]] of plan.entries()) {
      await phone.hear('next row', givesFinal && model !== 'ios17');
      await pass(5000);
      await mishap();
      await pass(4000);
      for (let minute = 0; i % 100 === 50 && minute < 10; minute++) {
        phone.end('no-speech');
        await pass(MINUTE);
      }
      expect(vi.getTimerCount()).toBeLessThanOrEqual(1);
    }

    expect(Date.now() - began).toBeGreaterThan(120 * MINUTE);
    expect(target.commands).toEqual(Array(500).fill('nextRow'));
    expect(phone.spoken()).toEqual(plan.map((_, i) => `Row ${43 + i}`));
    expect(statuses).not.toHaveBeenCalled();
    expect([phone.state().status, phone.microphoneIsOpen(), listenerCount()]).toEqual([
      'listening',
      true,
      listeners,
    ]);

    phone.voice.stop();
    await pass(10);
    phone.expectNothingLeft();
  },
);
