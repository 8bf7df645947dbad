import { describe, expect, test } from 'vitest';
import type { ZodType } from 'zod';

import { counterForm, goToRowForm, markerForm, projectForm, repeatForm, stepForm } from '@/core/forms';

import { openProject } from './project';

const PROJECT = { name: 'Baby blanket', type: 'blanket', targetRows: '', piecesTarget: '', notes: '' };
const COUNTER = { name: 'New', kind: 'custom', max: '', parentCounterId: '', restartsEachRow: true };
const FAMILY = '👨‍👩‍👧‍👦';

function errorsOf(form: ZodType, typed: object) {
  const issues = form.safeParse(typed).error?.issues ?? [];
  return Object.fromEntries(issues.toReversed().map(({ path, message }) => [path[0], message]));
}

describe('a number field', () => {
  test.each([
    [' 120 ', 120],
    ['007', 7],
    ['\u00a0120\t', 120],
    ['１２０', 120],
    ['١٢٠', 120],
    ['999999', 999_999],
    ['  ', null],
  ])('takes %j', (targetRows, number) => {
    expect(projectForm.parse({ ...PROJECT, targetRows }).targetRows).toBe(number);
  });

  test.each([
    ...['12.5', '-3', '1e3', 'abc', '0x10', '1,200', '1 2', '1²'].map(
      (typed) => [typed, /whole number/] as const,
    ),
    ['1000000', /999,999 or less/],
    ['9'.repeat(400), /999,999 or less/],
    ['0', /1 or more/],
  ])('refuses %j', (targetRows, message) => {
    expect(errorsOf(projectForm, { ...PROJECT, targetRows })).toEqual({
      targetRows: expect.stringMatching(message),
    });
  });

  test('takes 0 for a row, and asks for a number where one is needed', () => {
    expect(goToRowForm.parse({ row: '0' })).toEqual({ row: 0 });
    expect(repeatForm.parse({ rows: '4', repeats: '', startsAfter: '' })).toEqual({
      rows: 4,
      repeats: null,
      startsAfter: 0,
    });
    expect(errorsOf(goToRowForm, { row: ' ' })).toEqual({ row: 'Enter a number.' });
  });
});

describe('a text field', () => {
  test('tidies spaces and accents', () => {
    expect(projectForm.parse({ ...PROJECT, name: '  Be\u0301be\u0301 \u00a0blanket\n' }).name).toBe(
      'Bébé blanket',
    );
  });

  test.each(['', '   ', '\u200b'])('refuses the name %j', (name) => {
    expect(errorsOf(projectForm, { ...PROJECT, name })).toEqual({ name: 'Give the project a name.' });
  });

  test('counts an emoji as one character', () => {
    expect(projectForm.parse({ ...PROJECT, name: FAMILY.repeat(60) }).name).toBe(FAMILY.repeat(60));
    expect(errorsOf(projectForm, { ...PROJECT, name: FAMILY.repeat(61) })).toEqual({
      name: 'This is 61 characters long. The limit is 60.',
    });
  });

  test('refuses a long step with its length', () => {
    expect(errorsOf(stepForm, { text: 'x'.repeat(501), fromRow: '1', toRow: '' })).toEqual({
      text: 'This is 501 characters long. The limit is 500.',
    });
  });
});

test('a step covers one row unless told otherwise, and never runs backwards', () => {
  expect(stepForm.parse({ text: ' Ch 3\nturn ', fromRow: '7', toRow: '' })).toEqual({
    text: 'Ch 3\nturn',
    fromRow: 7,
    toRow: 7,
  });
  expect(errorsOf(stepForm, { text: 'Ch 3', fromRow: '7', toRow: '6' })).toEqual({
    toRow: 'This is before the first row.',
  });
});

test('a marker that comes several times needs its distance', () => {
  const marker = { label: 'Cream', row: '5', stitch: '', colour: '#fe640b', every: '', times: '3' };
  expect(Object.keys(errorsOf(markerForm, marker))).toEqual(['every']);
});

describe('the counter form', () => {
  test.each(['stitches', ' STITCHES ', 'Stítches'])('refuses a second counter called %j', async (name) => {
    const { work, idOf } = await openProject();
    expect(errorsOf(counterForm(work(), undefined), { ...COUNTER, name })).toEqual({
      name: 'This project already has a counter called “Stitches”.',
    });
    expect(errorsOf(counterForm(work(), idOf('Stitches')), { ...COUNTER, name })).toEqual({});
  });

  test.each([
    ['Row', 'Row', /itself/],
    ['Repeat', 'Row', /circle/],
    ['Stitches', 'Repeat', /“Repeat” already has “Row” under it/],
  ])('refuses to link %s to %s', async (name, parent, message) => {
    const { work, idOf, setRepeat } = await openProject();
    setRepeat();
    const typed = { ...COUNTER, name, max: '3', parentCounterId: idOf(parent) };
    expect(errorsOf(counterForm(work(), idOf(name)), typed)).toEqual({
      parentCounterId: expect.stringMatching(message),
    });
  });

  test('asks for a max on a linked counter', async () => {
    const { work, idOf } = await openProject();
    const errors = errorsOf(counterForm(work(), undefined), { ...COUNTER, parentCounterId: idOf('Row') });
    expect(Object.keys(errors)).toEqual(['max']);
  });
});
