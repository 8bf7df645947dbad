import { describe, expect, test } from 'vitest';

import { glanceOf } from '@/core/glance';
import { percentOf } from '@/core/progress';

import { openProject } from './project';

async function inRepeatAt(row: number, details = {}) {
  const project = await openProject(details);
  project.setRepeat();
  project.add('Row', row);
  return project;
}

describe('with 4 rows in a repeat and 8 repeats', () => {
  test('the fourth row rolls over, and one undo takes all of it back', async () => {
    const project = await inRepeatAt(4);
    expect(project.figures()).toBe('0/1/4');
    expect(glanceOf(project.work()).repeat).toBe('Repeat 1 of 8');
    expect(project.device.felt).toEqual(['tap', 'tap', 'tap', 'rollover']);
    project.undo();
    expect(project.figures()).toBe('3/0/3');
  });

  test('−1 borrows from the repeat', async () => {
    const project = await inRepeatAt(12);
    project.subtract();
    expect(project.figures()).toBe('3/2/11');
  });

  test.each(['Row', 'Repeat'])('−1 on %s at 0 writes nothing', async (name) => {
    const project = await inRepeatAt(0);
    const { tally } = project.work();
    project.subtract(name);
    expect(project.figures()).toBe('0/0/0');
    expect(project.work().tally).toBe(tally);
    expect(project.events().map(({ action }) => action)).toEqual(['setRepeat']);
  });

  test('the last repeat is announced once, and counting goes on past it', async () => {
    const project = await inRepeatAt(31, { targetRows: 32 });
    const notice = () => project.sitting().state$.repeatsComplete.peek();
    expect(notice()).toBeNull();
    project.add();
    expect([project.figures(), percentOf(project.work())]).toEqual(['0/8/32', 100]);
    expect(notice()).toMatchObject({ counterId: project.idOf('Repeat') });
    project.add('Row', 4);
    expect([project.figures(), percentOf(project.work()), notice()]).toEqual(['0/9/36', 100, null]);
    expect(glanceOf(project.work()).repeat).toBe('Repeat 9 of 8');
  });

  test('next repeat moves the row to its start, as one Event', async () => {
    const project = await inRepeatAt(9);
    project.add('Repeat');
    expect(project.figures()).toBe('0/3/12');
    project.undo();
    expect(project.figures()).toBe('1/2/9');
  });

  test('−1 on the repeat goes to the start of the one before', async () => {
    const project = await inRepeatAt(9);
    project.subtract('Repeat');
    expect(project.figures()).toBe('0/1/4');
  });

  test.each(['Row', 'Repeat'])('resetting %s resets both, until undone', async (name) => {
    const project = await inRepeatAt(9);
    project.reset(name);
    expect(project.figures()).toBe('0/0/0');
    project.undo();
    expect(project.figures()).toBe('1/2/9');
  });

  test.each(['ending it', 'deleting its counter'])('%s keeps the row, and can be undone', async (how) => {
    const { device, id, ...project } = await inRepeatAt(9);
    if (how === 'ending it') device.counters.endRepeat(id);
    else device.counters.remove(id, project.idOf('Repeat'));
    expect([project.figures(), project.names()]).toEqual(['9/-/9', ['Row', 'Stitches']]);
    expect(project.work().counts[project.idOf('Row')]?.max).toBeNull();
    project.undo();
    expect(project.figures()).toBe('1/2/9');
  });

  test('a repeat can be set up again after its counter was deleted', async () => {
    const { device, id, ...project } = await inRepeatAt(9);
    device.counters.remove(id, project.idOf('Repeat'));
    project.setRepeat(0, 3);
    expect([project.figures(), project.names()]).toEqual(['0/3/9', ['Row', 'Stitches', 'Repeat']]);
  });

  test('setting up, changing and starting another all keep the row', async () => {
    const project = await openProject();
    project.add('Row', 10);
    project.setRepeat();
    expect(project.figures()).toBe('2/2/10');
    project.setRepeat(0, 3);
    expect(project.figures()).toBe('1/3/10');
    project.setRepeat(10, 6);
    expect(project.figures()).toBe('0/0/10');
    expect([1, 2, 3].map(() => project.undo() && project.figures())).toEqual(['1/3/10', '2/2/10', '10/-/10']);
  });

  test('set-up rows come before the first repeat', async () => {
    const project = await openProject();
    project.setRepeat(3);
    project.add('Row', 3);
    expect(project.figures()).toBe('0/0/3');
    project.add('Row', 4);
    expect(project.figures()).toBe('0/1/7');
  });

  test('Go to row works out the repeat, on either side of the set-up rows', async () => {
    const project = await openProject();
    project.setRepeat(3);
    project.goTo(13);
    expect(project.figures()).toBe('2/2/13');
    project.goTo(2);
    expect(project.figures()).toBe('0/0/2');
    project.add('Row', 5);
    expect(project.figures()).toBe('0/1/7');
  });

  test('stitches roll over into rows, and rows into repeats', async () => {
    const project = await inRepeatAt(0);
    project.saveCounter('Stitches', { max: 6, under: 'Row' });
    project.add('Stitches', 24);
    expect([project.value('Stitches'), project.figures()]).toEqual([0, '0/1/4']);
    project.undo();
    expect([project.value('Stitches'), project.figures()]).toEqual([5, '3/0/3']);
  });
});

describe('links', () => {
  test('linking stitches under the row keeps the row and the stitch, as does unlinking', async () => {
    const project = await openProject();
    project.add('Row', 7);
    project.add('Stitches', 3);
    project.saveCounter('Stitches', { max: 6, under: 'Row' });
    expect([project.row(), project.value('Stitches')]).toEqual([7, 3]);
    project.subtract('Stitches', 4);
    expect([project.row(), project.value('Stitches')]).toEqual([6, 5]);
    project.saveCounter('Stitches');
    expect([project.row(), project.value('Stitches')]).toEqual([6, 5]);
  });

  test('linking a new counter under one in use keeps what that one shows', async () => {
    const project = await openProject();
    project.saveCounter('Motifs');
    project.add('Motifs', 5);
    project.saveCounter('Petals', { max: 3, under: 'Motifs' });
    project.add('Petals', 4);
    expect([project.value('Petals'), project.value('Motifs'), project.row()]).toEqual([1, 6, 0]);
  });

  test('a chain too large to count exactly changes nothing', async () => {
    const project = await openProject();
    project.saveCounter('A', { max: 999_999, under: 'Row' });
    project.saveCounter('B', { max: 999_999, under: 'A' });
    expect(project.goTo(999_999)).toBeUndefined();
    expect([project.row(), project.device.felt]).toEqual([0, ['refused']]);
  });
});
