import { expect, test } from 'vitest';

import { spokenCommands } from '@/stores/spokenCommands';

import { openProject } from './project';

async function listening() {
  const project = await openProject();
  return { ...project, say: spokenCommands(project.device, project.sitting()).carryOut };
}

test('"next" counts the picked counter, and "next row" always the row', async () => {
  const { say, ...project } = await listening();
  project.sitting().pick(project.idOf('Stitches'));
  say('nextRow');
  say('next');
  say('next');
  expect([project.row(), project.value('Stitches')]).toEqual([1, 2]);
  expect(project.events().map(({ source }) => source)).toEqual(['voice', 'voice', 'voice']);
});

test('"back" takes one from the counter that was counted last', async () => {
  const { say, ...project } = await listening();
  project.add('Row', 5);
  project.add('Stitches');
  expect([say('back'), say('back'), project.row()]).toEqual(['done', 'unchanged', 5]);
  say('nextRow');
  say('back');
  say('back');
  expect(project.row()).toBe(4);
});

test('"next repeat" needs a repeat', async () => {
  const { say, ...project } = await listening();
  project.add('Row', 9);
  expect([say('nextRepeat'), project.row()]).toEqual(['no-repeat', 9]);
  project.setRepeat();
  expect([say('nextRepeat'), project.figures()]).toEqual(['done', '0/3/12']);
});

test('a command that cannot be carried out says why, and is felt', async () => {
  const { say, device, id, row } = await listening();
  expect(say('undo')).toBe('nothing-to-undo');
  device.projects.setStatus(id, 'finished');
  expect([say('nextRow'), row()]).toEqual(['finished', 0]);
  expect(device.felt).toEqual(['refused', 'refused']);
});
