import { pair } from './support/pair';
import { expect, test } from './support/test';

test('a 120-row blanket with a 4-row repeat after 3 set-up rows, by voice, on two devices', async ({
  app,
  other,
}) => {
  await pair(app, other);
  await app.create({ Name: 'Blanket', 'Target rows': '120' });
  await app.press('Set up repeat');
  await app.save({ 'Rows in a repeat': '4', 'Number of repeats': '29', 'Starts after row': '3' });
  await app.press('Steps', 'Add step');
  await app.save({ Instruction: 'Shells', 'From row': '4' });
  await app.press('Close', 'Markers', 'Add marker');
  await app.save({ Label: 'Change to cream', Row: '8' });
  await app.press('Close', 'Voice');

  await app.say('next row next row');
  await expect(app.button('Set-up row, 2 of 3')).toBeVisible();
  for (const phrase of ['next row', 'the next row is purple', 'next repeat', 'next']) await app.say(phrase);
  await expect(app.text('Row 8: Shells')).toBeVisible();
  await app.expectDevice('spoken').toEqual(['Row 2', 'Row 3', 'Row 7', 'Row 8. Change to cream']);
  await app.say('stop listening');

  await other.press('Blanket, row 8, 7%', 'Voice');
  for (let sittings = 0; sittings < 3; sittings++) {
    await other.tap(36);
    await other.say('next row');
  }
  await expect(other.banner).toContainText('Repeats complete');
  await expect(app.button('Repeat, 29 of 29')).toBeVisible();
  await other.press('End repeat');
  await other.say('next row');
  await expect(app.text('Row 120 of 120 · 100%')).toBeVisible();
  await app.press('More', 'Finish project');
  await expect(other.bigButton).toBeDisabled();
  await other.expectDevice('listening').toBeNull();
});

test('a designer writes and reorders 30 steps while counting', async ({ app, page }) => {
  await app.open({ name: 'Test swatch' });
  for (const last of [15, 30]) {
    await app.press('Steps', 'Add step');
    for (let row = last - 14; row <= last; row++) {
      await expect(app.field('From row')).toHaveValue(String(row));
      await expect(app.field('Instruction')).toBeFocused();
      await page.keyboard.insertText(`Motif ${row}`);
      await app.press(row < last ? 'Keep and write the next' : 'Save');
    }
    await expect(app.button(`Edit Row ${last}: Motif ${last}`)).toBeInViewport();
    await app.press('Close');
    await app.tap(14);
  }
  await app.press('Steps');
  await expect(app.button('Edit Row 28: Motif 28')).toBeInViewport();
  await app.press('Move up: Row 30', 'Move up: Row 29', 'Close');
  await expect(app.text('Row 28: Motif 30')).toBeVisible();
  await expect(app.text('Up next, row 29: Motif 28')).toBeVisible();
});

test('a maker finishes 12 coasters', async ({ app, page }) => {
  await page.goto('/');
  await app.create({ Name: 'Coasters', 'Target rows': '5', 'Pieces target': '12' });
  for (let done = 1; done <= 12; done++) {
    await app.tap(5);
    await app.press('Piece done');
    await expect(app.text(`${done} of 12 pieces`)).toBeVisible();
    await app.expectRow(0);
  }
  await app.press('Undo', 'Back', 'Coasters, row 5, 100%, 11 of 12 pieces', 'Piece done');
  await app.press('More', 'Finish project', 'Back', 'Finished');
  await expect(app.card('Coasters')).toContainText('12 of 12 pieces');
});
