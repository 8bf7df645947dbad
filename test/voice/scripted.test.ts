import { expect, test } from 'vitest';
import { createScriptedRecognizer } from '@/dev/voice/scriptedRecognizer';
import { createRig, pass } from './rig';

test('typed phrases wait through replies, and are lost while voice is off', async () => {
  const recognizer = createScriptedRecognizer();
  const rig = createRig(recognizer);
  recognizer.say('back');
  const target = await rig.turnOn();
  recognizer.say('next row');
  recognizer.say('next row', 0.4);
  recognizer.say('next row is purple');
  recognizer.say('undo');
  recognizer.say('stop listening');
  await pass(5000);
  expect(target.commands).toEqual(['nextRow', 'undo', 'stop']);
  expect(rig.spoken()).toEqual(['Row 43', 'Row 42']);
  rig.expectNothingLeft();
});

test.each(['denied', 'unavailable', 'download'] as const)('access can be set to %s', async (access) => {
  const recognizer = createScriptedRecognizer();
  const rig = createRig(recognizer);
  recognizer.setAccess(access);
  await rig.turnOn();
  expect(rig.state()).toMatchObject({ status: 'off', problem: access });
  rig.voice.download();
  await pass(1000);
  expect(rig.state().status).toBe(access === 'download' ? 'listening' : 'off');
});
