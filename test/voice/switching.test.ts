import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { emit, emitResult } from './library';
import { createPhone } from './phone';
import { createTarget, pass } from './rig';

test('leaving in mid-phrase counts on neither project', async () => {
  const phone = createPhone('ios17');
  const blanket = await phone.turnOn();
  await phone.hear('next row');
  await pass(1300);
  expect(phone.native.stop).toHaveBeenCalledOnce();
  phone.voice.stop();
  const shawl = await phone.turnOn(createTarget(), 5000);
  expect([blanket.commands, shawl.commands]).toEqual([[], []]);
  await phone.hear('next');
  await pass(2000);
  expect([blanket.commands, shawl.commands]).toEqual([[], ['next']]);
});

test('a start that arrives after its own abort is aborted again', async () => {
  const phone = createPhone();
  await phone.turnOn(createTarget(), 5);
  phone.voice.stop();
  await pass(100);
  expect(phone.native.abort).toHaveBeenCalledTimes(2);
  expect(phone.microphoneIsOpen()).toBe(false);
});

test('a stray `end` in a live run costs one restart', async () => {
  const phone = createPhone();
  await phone.turnOn();
  emit('end');
  await pass(60_000);
  expect(phone.native.start).toHaveBeenCalledTimes(2);
  expect(phone.microphoneIsOpen()).toBe(true);
});

test('after any flurry of switching, voice counts on the last project alone or is wholly off', async () => {
  const act = fc.constantFrom('on', 'on', 'off', 'marker', 'talk');
  const flurries = fc.array(fc.tuple(act, fc.constantFrom(0, 5, 30, 100, 260, 300, 1600)), { maxLength: 12 });
  const property = fc.asyncProperty(flurries, async (flurry) => {
    const phone = createPhone();
    const targets = [];
    let on = false;
    for (const [action, gap] of flurry) {
      if (action === 'on') targets.push(await phone.turnOn(createTarget(), 0));
      if (action === 'off') phone.voice.stop();
      if (action === 'marker') phone.voice.say('Back');
      if (action === 'talk' && phone.microphoneIsOpen()) emitResult(false, 'next week');
      if (action === 'on' || action === 'off') on = action === 'on';
      await pass(gap);
    }
    await pass(15_000);
    await phone.hear('next');
    const counts = targets.map(({ commands }) => commands.length);
    expect(counts).toEqual(counts.map((_, i) => Number(on && i === counts.length - 1)));
    if (!on) phone.expectNothingLeft();
  });
  await fc.assert(property, { seed: 3, numRuns: 300 });
});

test('the background turns voice off, and `inactive` does not', async () => {
  const phone = createPhone();
  await phone.turnOn();
  phone.enter('inactive');
  expect(phone.state().status).toBe('listening');
  phone.enter('background');
  phone.enter('active');
  await pass(100);
  expect(phone.state()).toMatchObject({ status: 'off', problem: null });
  phone.expectNothingLeft();
});

test.each(['a tap', 'coming back'])('%s resumes after an interruption', async (way) => {
  const phone = createPhone();
  const target = await phone.turnOn();
  phone.end('interrupted');
  await pass(60_000);
  expect([phone.state().status, phone.microphoneIsOpen()]).toEqual(['paused', false]);
  if (way === 'a tap') phone.voice.resume();
  else phone.enter('active');
  await pass(400);
  await phone.hear('next row');
  expect([phone.state().status, target.row()]).toEqual(['listening', 43]);
});

test('a library that throws on start ends in `failed`', async () => {
  const phone = createPhone();
  phone.native.start.mockImplementation(() => {
    throw new Error('No activity');
  });
  await phone.turnOn(createTarget(), 30_000);
  expect(phone.state()).toMatchObject({ status: 'off', problem: 'failed' });
  phone.expectNothingLeft();
});

describe('while Android’s permission prompt has put the app in the background', () => {
  async function prompt() {
    const phone = createPhone('android');
    let reply: (answer: { granted: boolean }) => void;
    phone.native.requestMicrophonePermissionsAsync.mockReturnValue(
      new Promise((resolve) => (reply = resolve)),
    );
    await phone.turnOn();
    phone.enter('background');
    await pass(120_000);
    expect(phone.state().status).toBe('starting');
    return {
      ...phone,
      async answer(granted: boolean, backAfter = 50) {
        reply({ granted });
        await pass(backAfter);
        phone.enter('active');
        await pass(100);
      },
    };
  }

  test('allowing it listens', async () => {
    const phone = await prompt();
    await phone.answer(true);
    expect(phone.state().status).toBe('listening');
  });

  test('refusing it is explained until voice is turned off', async () => {
    const phone = await prompt();
    await phone.answer(false);
    expect(phone.state()).toMatchObject({ status: 'off', problem: 'denied' });
    phone.expectNothingLeft();
    phone.voice.stop();
    expect(phone.state().problem).toBeNull();
  });

  test('turning voice off wins over a later yes', async () => {
    const phone = await prompt();
    phone.voice.stop();
    await phone.answer(true);
    expect(phone.native.start).not.toHaveBeenCalled();
    phone.expectNothingLeft();
  });

  test('really leaving the app never opens the microphone', async () => {
    const phone = await prompt();
    await phone.answer(true, 30_000);
    expect(phone.state().status).toBe('off');
    expect(phone.native.start).not.toHaveBeenCalled();
  });
});
