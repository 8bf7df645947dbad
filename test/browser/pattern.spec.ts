import { centreOf } from './support/app';
import { swipe, touch } from './support/finger';
import { numbered, type Plan } from './support/projects';
import { expect, test } from './support/test';

const THREE_STEPS: Plan = {
  steps: [
    ['Chain', 1],
    ['Ribbing', 2, 4],
    ['Body', 5, 6],
  ],
};

test('a step shows on its rows, on the Counter and the card, until it is deleted', async ({ app }) => {
  await app.open({ row: 9 });
  await app.press('Steps', 'Add step');
  await app.save({ Instruction: 'Dc across', 'From row': '10', 'To row': '12' });
  await app.press('Close');
  await expect(app.text('Up next, row 10: Dc across')).toBeVisible();
  await app.tap();
  await app.press('Rows 10–12: Dc across');
  await expect(app.sheet('Instructions')).toContainText('Dc across');
  await app.press('Close', 'Steps', /^Edit Rows 10–12/);
  await app.save({ Instruction: 'Hdc across' });
  await app.press('Close', 'Back');
  await expect(app.card('Baby blanket')).toContainText('Hdc across');
  await app.press(/^Baby blanket/, 'Steps', /^Edit Rows/, 'Delete step', 'Delete');
  await expect(app.heading('No steps yet')).toBeVisible();
});

test('the next step starts afresh, on the row after the last', async ({ app }) => {
  await app.open();
  await app.press('Steps', 'Add step');
  await app.fill({ Instruction: 'Ribbing', 'From row': '2', 'To row': '6' });
  await app.press('Keep and write the next');
  await expect(app.field('From row')).toHaveValue('7');
  await expect(app.field('To row')).toHaveValue('');
  await app.press('Close');
  await expect(app.button(/^Edit Row/)).toHaveAccessibleName('Edit Rows 2–6: Ribbing');
});

test('a step that is too long is refused with its length, and never cut', async ({ app }) => {
  await app.open();
  await app.press('Steps', 'Add step');
  await app.fill({ Instruction: 'x'.repeat(512) });
  await app.press('Save');
  await expect(app.field('Instruction')).toHaveAccessibleDescription(/512/);
  await expect(app.field('Instruction')).toHaveValue('x'.repeat(512));
  await app.fill({ Instruction: 'Sc', 'From row': '5', 'To row': '4' });
  await app.press('Save');
  await expect(app.field('To row')).toHaveAccessibleDescription(/before the first row/);
});

test('buttons reorder and renumber steps, and focus stays with the step', async ({ app, page }) => {
  await app.open(THREE_STEPS);
  await app.press('Steps');
  await app.button('Move down: Row 1').press('Enter');
  await expect(app.button('Move down: Row 4')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(app.button(/^Edit Row/)).toHaveText(['Rows 1–3 · nowRibbing', 'Rows 4–5Body', 'Row 6Chain']);
  await app.button('Move up: Row 6').press('Enter');
  await expect(app.button('Move up: Row 4')).toBeFocused();
});

test('dragging reorders steps, by mouse and by finger', async ({ app, page }) => {
  await app.open(THREE_STEPS);
  await app.press('Steps');
  const grips = page.getByTestId('grip');
  const [last, first] = [await centreOf(grips.last()), await centreOf(grips.first())];
  await page.mouse.down();
  await page.mouse.move(last.x, last.y, { steps: 10 });
  await page.mouse.up();
  await expect(app.button(/^Edit Row/)).toContainText(['Ribbing', 'Body', 'Chain']);
  await swipe(grips.nth(1), (first.y - last.y) / 2);
  await expect(app.button(/^Edit Row/)).toHaveText(['Rows 1–2 · nowBody', 'Rows 3–5Ribbing', 'Row 6Chain']);
});

test('a step held at the edge scrolls the list', async ({ app, page }) => {
  await app.open({ steps: numbered(16, (row) => [`Step ${row}`, row]) });
  await app.press('Steps');
  const finger = await touch(page.getByTestId('grip').first());
  await finger.slide(700);
  await expect(app.button('Edit Row 16: Step 16')).toBeInViewport({ ratio: 1 });
  await finger.lift();
  await expect(app.button(/^Edit Row 1[56]: Step 1$/)).toBeVisible();
});

test('a marker’s banner and haptic come on its row, and leave two rows later', async ({ app, page }) => {
  await app.open({ row: 13 });
  await app.press('Markers', 'Add marker');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await app.save({ Label: 'Change colour', Row: '15', Stitch: '8' });
  await app.press('Close');
  await app.tap();
  await expect(app.text('Up next, row 15: Change colour (stitch 8)')).toBeVisible();
  await expect(app.banner).toBeHidden();
  await app.tap();
  await expect(app.banner).toHaveText('Row 15: Change colour (stitch 8)');
  await expect(app.banner).toHaveCSS('border-color', 'rgb(23, 146, 153)');
  const [plain, marked] = await page.evaluate(() => device.vibrations.slice(-2));
  expect(marked).not.toBe(plain);
  await app.tap();
  await expect(app.banner).toBeVisible();
  await app.tap();
  await expect(app.banner).toBeHidden();
  await app.press('Undo', 'Subtract one');
  await app.expectRow(15);
  await expect(app.banner).toBeHidden();
});

test('a marker can be made to recur, dismissed and deleted', async ({ app }) => {
  await app.open({ markers: [{ label: 'Increase', row: 1 }] });
  await app.press('Markers', /^Edit Increase/);
  await app.save({ 'Every N rows': '3', 'How many times': '2' });
  await expect(app.text('Row 1, every 3 rows, 2 times')).toBeVisible();
  await app.press('Close', /^Add one/, 'Dismiss');
  await expect(app.banner).toBeHidden();
  await app.tap(3);
  await expect(app.banner).toHaveText('Row 4: Increase');
  await app.press('Markers', /^Edit Increase/, 'Delete marker', 'Delete');
  await expect(app.heading('No markers yet')).toBeVisible();
  await app.press('Close');
  await app.expectRow(4);
  await expect(app.banner).toBeHidden();
});
