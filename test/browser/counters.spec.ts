import type { App } from './support/app';
import { FOUR_BY_EIGHT } from './support/projects';
import { expect, test } from './support/test';

async function expectRolloverOnFourthTap(app: App) {
  await app.tap(4);
  await expect(app.button('Row in repeat, 0 of 4')).toBeVisible();
  await expect(app.button('Repeat, 1 of 8')).toBeVisible();
  const [second, third, fourth] = await app.page.evaluate(() => device.vibrations.slice(-3));
  expect(third).toBe(second);
  expect(fourth).not.toBe(third);
  await app.press('Undo');
  await expect(app.button('Row in repeat, 3 of 4')).toBeVisible();
  await expect(app.button('Repeat, 0 of 8')).toBeVisible();
}

test('a repeat set up from its tile rolls over', async ({ app }) => {
  await app.open();
  await app.press('Set up repeat');
  await app.save({ 'Rows in a repeat': '4', 'Number of repeats': '8' });
  await expectRolloverOnFourthTap(app);
});

test('a repeat linked in the Counters sheet rolls over', async ({ app }) => {
  await app.open();
  await app.press('Counters', 'Add counter');
  await app.choice('Kind').selectOption('Repeat');
  await app.save({ Name: 'Repeat', Max: '8' });
  await app.press('Edit Row');
  await app.choice('Linked to').selectOption('Repeat');
  await expect(app.button('Delete counter')).toBeHidden();
  await app.save({ Max: '4' });
  await app.press('Close');
  await expectRolloverOnFourthTap(app);
});

test('changing, restarting and ending a repeat all keep the row', async ({ app }) => {
  await app.open({ row: 10, repeat: FOUR_BY_EIGHT });
  await app.press('Repeat, 2 of 8');
  await app.save({ 'Rows in a repeat': '3' });
  await app.press('Repeat, 3 of 8', 'Start another from this row');
  await app.save({ 'Rows in a repeat': '2', 'Number of repeats': '5' });
  await app.press('Repeat, 0 of 5', 'End repeat');
  await expect(app.button('Row, 10')).toBeVisible();
  await app.press('Undo');
  await expect(app.button('Repeat, 0 of 5')).toBeVisible();
  await app.expectRow(10);
});

test('the picker changes what the big button counts, and is remembered', async ({ app, page }) => {
  await app.open({ row: 7, counters: ['Bobbles'] });
  await app.press('Stitches, 0', 'Add one stitch, currently 0', 'Add one stitch, currently 1');
  await app.press('Counters', 'Bobbles, 0', 'Add one to Bobbles, currently 0');
  await page.reload();
  await expect(app.bigButton).toHaveAccessibleName('Add one to Bobbles, currently 1');
  await app.press('Row, 7', 'Add one row, currently 7');
  await expect(app.button('Stitches, 0')).toBeVisible();
  await app.press('Undo');
  await expect(app.button('Stitches, 2')).toBeVisible();
});

test('Reset names every linked counter, and undo takes back a reset or a delete', async ({ app }) => {
  await app.open({ row: 9, repeat: FOUR_BY_EIGHT });
  await app.press('Counters', 'Reset Repeat');
  await expect(app.sheet('Reset Repeat?')).toContainText('Row and Repeat will return to 0');
  await app.press('Reset', 'Close');
  await app.expectRow(0);
  await app.press('Undo', 'Counters', 'Edit Repeat', 'Delete counter', 'Delete', 'Close');
  await expect(app.button('Set up repeat')).toBeVisible();
  await app.expectRow(9);
  await app.press('Undo');
  await expect(app.button('Repeat, 2 of 8')).toBeVisible();
});

test('a twin name, a circle and a second child are each refused at their field', async ({ app }) => {
  await app.open({ repeat: FOUR_BY_EIGHT });
  await app.press('Counters', 'Add counter');
  await app.fill({ Name: ' stitches ' });
  await app.choice('Linked to').selectOption('Repeat');
  await app.press('Save');
  await expect(app.field('Name')).toHaveAccessibleDescription(/already has a counter called “Stitches”/);
  await expect(app.field('Max')).toHaveAccessibleDescription(/needs a max/);
  await expect(app.choice('Linked to')).toHaveAccessibleDescription(/already has “Row” under it/);
  await app.press('Close', 'Discard', 'Edit Repeat');
  await app.choice('Linked to').selectOption('Row');
  await app.press('Save');
  await expect(app.choice('Linked to')).toHaveAccessibleDescription(/circle/);
});
