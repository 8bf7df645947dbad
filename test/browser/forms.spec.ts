import { doubleTap, swipe } from './support/finger';
import { expect, test } from './support/test';

const BAD_NUMBERS = [
  ['12.5', /whole number/],
  ['1000000', /999,999 or less/],
  ['-3', /whole number/],
  ['1e3', /whole number/],
  ['abc', /whole number/],
] as const;

const NUMBER_FIELDS: [way: string[], fields: string[]][] = [
  [
    ['More', 'Edit project'],
    ['Target rows', 'Pieces target'],
  ],
  [['More', 'Go to row'], ['Row']],
  [['Set up repeat'], ['Rows in a repeat', 'Number of repeats', 'Starts after row']],
  [['Counters', 'Add counter'], ['Max']],
  [
    ['Steps', 'Add step'],
    ['From row', 'To row'],
  ],
  [
    ['Markers', 'Add marker'],
    ['Row', 'Stitch', 'Every N rows', 'How many times'],
  ],
];

for (const [way, fields] of NUMBER_FIELDS) {
  test(`${way.at(-1)} refuses each bad number at its field, and keeps what was typed`, async ({ app }) => {
    await app.open();
    await app.press(...way);
    for (const [typed, message] of BAD_NUMBERS) {
      await app.fill(Object.fromEntries(fields.map((name) => [name, typed])));
      await app.press('Save');
      for (const name of fields) {
        await expect(app.field(name)).toHaveAccessibleDescription(message);
        await expect(app.field(name)).toHaveValue(typed);
      }
    }
  });
}

test('stray spaces and zeros are taken, and a limit counts an emoji as one', async ({ app, page }) => {
  await page.goto('/new');
  await app.fill({ Name: '   ' });
  await app.press('Save');
  await expect(app.field('Name')).toHaveAccessibleDescription('Give the project a name.');
  await app.fill({ Name: '🧶'.repeat(61) });
  await expect(app.field('Name')).toHaveAccessibleDescription(/61/);
  await app.save({ Name: ` ${'🧶'.repeat(60)} `, 'Target rows': ' 120 ', 'Pieces target': '007' });
  await app.press('Back');
  await expect(app.button(`${'🧶'.repeat(60)}, row 0, 0%, 0 of 7 pieces`)).toBeVisible();
});

test('a double tap opens one sheet, and saves one record', async ({ app, page }) => {
  await page.goto('/');
  await doubleTap(app.button('New Project').first());
  await app.fill({ Name: 'Scarf' });
  await doubleTap(app.button('Save'));
  await doubleTap(app.button('Steps'));
  await doubleTap(app.button('Add step'));
  await app.fill({ Instruction: 'Ch 20' });
  await doubleTap(app.button('Save'));
  await expect(app.button(/^Edit Row/)).toHaveCount(1);
  await doubleTap(app.button('Close'));
  await app.press('Back');
  await expect(app.card('Scarf')).toHaveAccessibleName('Scarf, row 0');
});

test('the second half of a double tap on a card or on Close does not count a row', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.seed({ name: 'Hat' }, {}, {}, {});
  await page.goto('/');
  await doubleTap(app.card('Hat'));
  await app.press('Markers');
  await doubleTap(app.button('Close'));
  await app.expectNoSheet();
  await app.expectRow(0);
});

test('every way out of a form asks before typed text is lost', async ({ app, page }) => {
  await app.seed({});
  await page.goto('/');
  await app.press(/^Baby blanket/, 'More', 'Edit project');
  await app.fill({ Notes: 'Sage green' });
  for (const leave of [
    () => app.press('Close'),
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(100, 20),
    () => swipe(app.heading('Edit Project'), 200),
    () => page.evaluate(() => history.back()),
    () => page.evaluate(() => history.back()),
  ]) {
    await leave();
    await expect(app.sheet('Discard your changes?')).toBeVisible();
    await app.press('Cancel');
    await expect(app.field('Notes')).toHaveValue('Sage green');
  }
  await app.press('Close', 'Discard', 'More', 'Edit project');
  await expect(app.field('Notes')).toBeEmpty();
  await app.press('Close');
  await app.expectNoSheet();
  await expect(page).toHaveURL(/\/project\//);
  await app.expectRow(0);
});

test('the browser asks before a reload loses typed text', async ({ app, page }) => {
  await page.goto('/new');
  await app.field('Name').pressSequentially('Scarf');
  const asked = page.waitForEvent('dialog').then((question) => question.dismiss());
  await page.evaluate(() => location.reload());
  await asked;
  await expect(app.field('Name')).toHaveValue('Scarf');
});
