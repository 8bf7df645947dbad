import { expect, test } from 'vitest';
import { emitResult } from './library';
import { createPhone } from './phone';
import { SPEAKING_MS, createTarget, pass } from './rig';

test.each([
  ['next row next row', 'done', ['Row 2']],
  ['next next', 'done', []],
  ['next row undo', 'done', []],
  ['back', 'unchanged', []],
  ['back next row', 'done', ['Row 1']],
  ['undo undo', 'nothing-to-undo', ['Nothing to undo']],
  ['next row next repeat', 'no-repeat', ['Row 1. No repeat is set up']],
  ['next row is purple', 'not-understood', []],
])('at row 0, %j is %s and is answered with %j', async (phrase, outcome, replies) => {
  const phone = createPhone();
  await phone.turnOn(createTarget(0));
  await phone.hear(phrase);
  expect(phone.state()).toEqual({ status: 'listening', problem: null, heard: { phrase, outcome } });
  expect(phone.spoken()).toEqual(replies);
});

test('a finished project says so, in the chosen language', async () => {
  const phone = createPhone('android', { language: 'de' });
  await phone.turnOn({ ...createTarget(), carryOut: () => 'finished' });
  await phone.hear('nächste Reihe');
  expect(phone.state().heard?.outcome).toBe('finished');
  expect(phone.speaker.speak.mock.calls).toEqual([['Dieses Projekt ist fertig', 'de']]);
});

test('with "Say the count aloud" off, only refusals are spoken', async () => {
  const phone = createPhone('ios18', { sayAloud: false });
  await phone.turnOn();
  phone.voice.say('Change to cream');
  await phone.hear('next row');
  await phone.hear('next repeat');
  expect(phone.spoken()).toEqual(['No repeat is set up']);
});

test('the microphone shuts before a reply and opens 500 ms after it', async () => {
  const phone = createPhone();
  const target = await phone.turnOn();
  await phone.hear('undo');
  expect(phone.native.abort).toHaveBeenCalledBefore(phone.speaker.speak);
  emitResult(true, 'undo');
  await pass(SPEAKING_MS + 499);
  emitResult(true, 'undo');
  expect(phone.native.start).toHaveBeenCalledTimes(1);
  await pass(1);
  expect(phone.native.start).toHaveBeenCalledTimes(2);
  expect(target.commands).toEqual(['undo']);
});

test.each(
  Object.entries({
    'never ends': () => new Promise<void>(() => {}),
    rejects: () => Promise.reject(new Error('No voice')),
    throws: () => {
      throw new Error('No voice');
    },
  }),
)('a reply that %s does not leave voice deaf', async (_, speak) => {
  const phone = createPhone();
  phone.speaker.speak.mockImplementation(speak);
  const target = await phone.turnOn();
  await phone.hear('next row');
  await pass(5000);
  await phone.hear('next row');
  expect(target.row()).toBe(44);
});

test('a reply that overruns is hushed, and its late end does not cut into the next', async () => {
  const phone = createPhone();
  const endings: (() => void)[] = [];
  phone.speaker.speak.mockImplementation(() => new Promise((end) => endings.push(end)));
  await phone.turnOn();
  await phone.hear('next row');
  await pass(5000);
  expect(phone.speaker.hush).toHaveBeenCalledOnce();
  await phone.hear('next row');
  endings[0]!();
  await pass(2000);
  expect(phone.microphoneIsOpen()).toBe(false);
});

test('a marker reached by a command joins its reply', async () => {
  const phone = createPhone();
  const target = createTarget();
  await phone.turnOn({
    ...target,
    carryOut(command) {
      phone.voice.say('Change to cream');
      return target.carryOut(command);
    },
  });
  await phone.hear('next row');
  expect(phone.spoken()).toEqual(['Row 43. Change to cream']);
});

test('markers reached by a tap are said in turn, and only while voice is on', async () => {
  const phone = createPhone();
  phone.voice.say('Too early');
  await phone.turnOn();
  phone.voice.say('Back');
  phone.voice.say('Armhole');
  await pass(2 * SPEAKING_MS);
  expect(phone.spoken()).toEqual(['Back', 'Armhole']);
  expect(phone.microphoneIsOpen()).toBe(false);
  await pass(600);
  expect(phone.microphoneIsOpen()).toBe(true);
});

test('turning voice off hushes a reply, and the microphone stays shut', async () => {
  const phone = createPhone();
  await phone.turnOn();
  await phone.hear('next row');
  phone.voice.stop();
  expect(phone.speaker.hush).toHaveBeenCalledOnce();
  await pass(SPEAKING_MS);
  phone.expectNothingLeft();
});

test('"stop listening" still answers the row before it, and shows until the next start', async () => {
  const phone = createPhone();
  await phone.turnOn();
  const phrase = 'next row stop listening';
  await phone.hear(phrase);
  await pass(SPEAKING_MS);
  expect(phone.spoken()).toEqual(['Row 43']);
  expect(phone.state()).toEqual({ status: 'off', problem: null, heard: { phrase, outcome: 'done' } });
  phone.expectNothingLeft();
  await phone.turnOn();
  expect(phone.state()).toEqual({ status: 'listening', problem: null, heard: null });
});
