import { describe, expect, test } from 'vitest';

import { glanceOf } from '@/core/glance';
import { rowAfterLast } from '@/core/steps';
import { guidanceLines } from '@/helpers/guidanceLines';

import { openProject, type Project } from './project';

async function withSteps(...steps: [number, number, string][]) {
  const project = await openProject();
  for (const step of steps) project.addStep(...step);
  return project;
}

function linesAt(project: Project, row: number) {
  project.goTo(row);
  return guidanceLines(project.work()).map(({ lead, text }) => `${lead}: ${text}`);
}

const listOf = (project: Project) =>
  project.work().steps.map(({ fromRow, toRow, text }) => `${text} ${fromRow}-${toRow}`);

describe('the instruction', () => {
  test.each([
    [0, ['Row 1: Chain']],
    [5, []],
    [9, ['Up next, row 10: Shells']],
    [10, ['Rows 10–12: Shells']],
    [11, ['Rows 10–12: Shells', 'Up next, row 12: Shells · Join']],
    [12, ['Rows 10–12: Shells', 'Row 12: Join', 'Up next, row 13: Border']],
    [13, ['Row 13: Border']],
  ])('at row %i', async (row, lines) => {
    const project = await withSteps(
      [1, 1, 'Chain'],
      [10, 12, 'Shells'],
      [12, 12, 'Join'],
      [13, 13, 'Border'],
    );
    expect(linesAt(project, row)).toEqual(lines);
  });

  test('names a marker that is due on the next row', async () => {
    const project = await withSteps([1, 20, 'Sc']);
    project.addMarker('Cream', 15, { stitch: 8 });
    expect(linesAt(project, 14)).toEqual(['Rows 1–20: Sc', 'Up next, row 15: Cream (stitch 8)']);
  });

  test('on the Dashboard looks ahead when this row has none', async () => {
    const project = await withSteps([10, 12, 'Shells']);
    project.goTo(9);
    expect(glanceOf(project.work()).instruction).toBe('Shells');
  });
});

describe('inside a repeat of 4 rows after row 1', () => {
  async function repeating(repeats: number | null) {
    const project = await withSteps(
      [1, 1, 'one'],
      [2, 2, 'two'],
      [3, 3, 'three'],
      [4, 4, 'four'],
      [5, 5, 'five'],
    );
    project.setRepeat(1, 4, repeats);
    return project;
  }

  test.each([
    [6, 'two'],
    [9, 'five'],
    [10, 'two'],
    [73, 'five'],
  ])('row %i shows step %s', async (row, text) => {
    expect(linesAt(await repeating(null), row)[0]).toBe(`Row ${row}: ${text}`);
  });

  test('a row’s own step comes before the repeat’s', async () => {
    const project = await repeating(null);
    project.addStep(10, 10, 'decrease');
    expect(linesAt(project, 10)).toEqual(['Row 10: decrease', 'Up next, row 11: three']);
  });

  test('nothing comes round after the last repeat', async () => {
    expect(linesAt(await repeating(2), 9)).toEqual(['Row 9: five']);
  });
});

describe('reordering', () => {
  const move = ({ device, id, work }: Project, from: number, to: number) =>
    device.pattern.moveStep(id, work().steps[from]!.id, to);

  test('renumbers steps that follow one another, each keeping its length', async () => {
    const project = await withSteps([3, 4, 'a'], [5, 5, 'b'], [6, 9, 'c']);
    move(project, 2, 0);
    expect(listOf(project)).toEqual(['c 3-6', 'a 7-8', 'b 9-9']);
    move(project, 0, 2);
    expect(listOf(project)).toEqual(['a 3-4', 'b 5-5', 'c 6-9']);
  });

  test.each([2, 4])('changes only the order when the next step starts at row %i', async (fromRow) => {
    const project = await withSteps([1, 2, 'a'], [fromRow, 5, 'b']);
    move(project, 0, 1);
    expect(listOf(project)).toEqual([`b ${fromRow}-5`, 'a 1-2']);
    expect(rowAfterLast(project.work().steps)).toBe(6);
  });
});
