import { describe, expect, test } from 'vitest';

import { glanceOf } from '@/core/glance';
import { percentOf } from '@/core/progress';

import { openProject } from './project';

describe('stitches', () => {
  test('start again on each row, and come back with undo', async () => {
    const project = await openProject();
    project.add('Row', 7);
    project.add('Stitches', 12);
    project.add();
    expect([project.row(), project.value('Stitches')]).toEqual([8, 0]);
    project.undo();
    expect([project.row(), project.value('Stitches')]).toEqual([7, 12]);
  });

  test('run on when that is switched off', async () => {
    const project = await openProject();
    project.saveCounter('Stitches', { restartsEachRow: false });
    project.add('Stitches', 12);
    project.add();
    expect(project.value('Stitches')).toBe(12);
  });

  test('stay when a repeat is set up, or the row is gone to again', async () => {
    const project = await openProject();
    project.add('Row', 5);
    project.add('Stitches', 12);
    project.setRepeat();
    project.goTo(5);
    expect(project.value('Stitches')).toBe(12);
  });
});

describe('pieces', () => {
  test('Piece done starts the next piece, and leaves other counters alone', async () => {
    const project = await openProject({ piecesTarget: 12 });
    const state = () => [
      project.value('Pieces'),
      project.figures(),
      project.value('Stitches'),
      project.value('Skeins'),
    ];
    project.setRepeat();
    project.saveCounter('Skeins');
    project.add('Skeins', 2);
    project.add('Row', 9);
    project.add('Stitches', 3);
    project.pieceDone();
    expect(state()).toEqual([1, '0/0/0', 0, 2]);
    expect(glanceOf(project.work())).toMatchObject({ percent: 8, pieces: '1 of 12 pieces' });
    project.undo();
    expect(state()).toEqual([0, '1/2/9', 3, 2]);
  });

  test('with target rows too, the percent is this piece’s', async () => {
    const project = await openProject({ piecesTarget: 12, targetRows: 5 });
    project.pieceDone();
    project.add('Row', 2);
    expect(glanceOf(project.work())).toMatchObject({ percent: 40, pieces: '1 of 12 pieces' });
  });

  test('saving a pieces target makes the counter, once', async () => {
    const { device, id, names } = await openProject();
    device.projects.edit(id, { piecesTarget: 4 });
    device.projects.edit(id, { piecesTarget: 6 });
    expect(names()).toEqual(['Row', 'Stitches', 'Pieces']);
  });
});

test.each([
  [null, 5, null],
  [120, 0, 0],
  [120, 45, 38],
  [120, 60, 50],
  [200, 29, 15],
  [120, 500, 100],
])('with a target of %s, row %i is %s percent', async (targetRows, row, percent) => {
  const project = await openProject({ targetRows });
  project.goTo(row);
  expect(percentOf(project.work())).toBe(percent);
});

describe('undo', () => {
  test('goes 100 deep, also after a restart', async () => {
    const project = await openProject();
    project.add('Row', 450);
    await project.device.saved();
    await project.device.restart();
    while (project.undo());
    expect(project.row()).toBe(350);
  });

  test('flags its Event, which stays in the history', async () => {
    const project = await openProject();
    project.add('Row', 2);
    project.undo();
    expect(project.events().map(({ deleted }) => deleted)).toEqual([true, false]);
  });

  test('brings a deleted counter back with its count', async () => {
    const { device, id, ...project } = await openProject();
    project.saveCounter('Sleeve');
    project.add('Sleeve', 57);
    device.counters.remove(id, project.idOf('Sleeve'));
    expect(project.names()).not.toContain('Sleeve');
    project.undo();
    expect(project.value('Sleeve')).toBe(57);
  });
});

test('the primary counter cannot be deleted', async () => {
  const { device, id, ...project } = await openProject();
  device.counters.remove(id, project.idOf('Row'));
  expect(project.names()).toContain('Row');
});

test('the picked counter survives a restart, and gives way to the row once deleted', async () => {
  const { device, id, ...project } = await openProject();
  project.sitting().pick(project.idOf('Stitches'));
  await device.saved();
  await device.restart();
  project.sitting().step('add', 'key');
  expect([project.row(), project.value('Stitches')]).toEqual([0, 1]);
  device.counters.remove(id, project.idOf('Stitches'));
  project.sitting().step('add', 'key');
  expect(project.row()).toBe(1);
});

test('a finished project is read-only until it is reopened', async () => {
  const { device, id, ...project } = await openProject();
  project.add('Row', 3);
  device.projects.setStatus(id, 'finished');
  const finished = project.work();
  project.add();
  project.undo();
  project.setRepeat();
  project.saveCounter('Sleeve');
  project.addStep(1, 1, 'Ch 1');
  project.addMarker('Cream', 5);
  device.projects.edit(id, { name: 'Other' });
  expect(project.work()).toBe(finished);
  device.projects.setStatus(id, 'active');
  project.undo();
  expect(project.row()).toBe(2);
});

test('counting on a paused project resumes it', async () => {
  const { device, id, ...project } = await openProject();
  device.projects.setStatus(id, 'paused');
  project.add();
  expect([project.row(), project.work().project.status]).toEqual([1, 'active']);
});
