import { expect, test } from 'vitest';

import { openProject, type Project } from './project';

const banner = (project: Project) =>
  project
    .sitting()
    .state$.markers.peek()
    .map(({ row }) => row);

test.each([
  [{}, [10]],
  [{ every: 6, times: 3 }, [10, 16, 22]],
  [{ every: 10 }, [10, 20, 30, 40]],
])('a marker from row 10 with %o fires on rows %o', async (recurrence, rows) => {
  const project = await openProject();
  project.addMarker('Increase', 10, recurrence);
  project.add('Row', 40);
  expect(project.device.felt.flatMap((feel, index) => (feel === 'marker' ? [index + 1] : []))).toEqual(rows);
});

test('its banner stays for two more rows, and neither undo nor −1 brings it back', async () => {
  const project = await openProject();
  project.addMarker('Cream', 15);
  project.add('Row', 16);
  expect(banner(project)).toEqual([15]);
  project.add();
  expect(banner(project)).toEqual([]);
  project.undo();
  project.subtract();
  expect([project.row(), banner(project)]).toEqual([15, []]);
});

test('undoing the row takes the banner with it', async () => {
  const project = await openProject();
  project.addMarker('Cream', 1);
  project.add();
  project.undo();
  expect(banner(project)).toEqual([]);
});

test('next repeat fires a marker that it passes', async () => {
  const project = await openProject();
  project.setRepeat();
  project.addMarker('Cream', 2);
  project.add('Repeat');
  expect(banner(project)).toEqual([2]);
});

test('Go to row fires only a marker that it lands on, and a restart fires none', async () => {
  const project = await openProject();
  project.addMarker('Cream', 15);
  project.goTo(16);
  expect(banner(project)).toEqual([]);
  project.goTo(15);
  expect(banner(project)).toEqual([15]);
  await project.device.saved();
  await project.device.restart();
  expect(banner(project)).toEqual([]);
});
