import type { App } from './support/app';
import { touch } from './support/finger';
import { expect, TABLET, test } from './support/test';

const expectLocked = (app: App, locked: boolean) =>
  expect(app.button('Lock')).toHaveAttribute('aria-pressed', String(locked));

test('the lock ignores touches and Back until it is held, while pedals and voice count', async ({
  app,
  page,
}) => {
  await app.seed({ row: 5 });
  await page.goto('/');
  await app.press(/^Baby blanket/, 'Voice', 'Lock');
  for (const name of [/^Add one/, 'Undo', 'Subtract one', 'Stitches, 0', 'Steps', 'Voice', 'Back', 'Lock'])
    await app.button(name).tap();
  await page.goBack();
  await expectLocked(app, true);
  await expect(page).toHaveURL(/\/project\//);
  await app.expectRow(5);
  await page.keyboard.press('Enter');
  await app.say('next row');
  await app.expectRow(7);

  const finger = await touch(app.button('Lock'));
  await expectLocked(app, false);
  await finger.lift();
  await app.bigButton.tap();
  await app.expectRow(8);
});

test('a keyboard opens the lock with no hold, and a held mouse does too', async ({ app, page }) => {
  await app.open();
  for (const key of ['Enter', 'Space']) {
    await app.button('Lock').press(key);
    await expectLocked(app, true);
    await app.button('Lock').press(key);
    await expectLocked(app, false);
  }
  await app.press('Lock');
  await page.mouse.down();
  await expectLocked(app, false);
  await page.mouse.up();
  await app.tap();
  await app.expectRow(1);
});

test('a hold opens the lock on a device too busy to finish the last press first', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.press('Lock');
  await expectLocked(app, true);
  await page.mouse.down();
  await page.clock.resume();
  await expectLocked(app, false);
});

test('a pedal counts during a hold on the lock, and the hold goes on', async ({ app, page }) => {
  await app.open();
  await app.press('Lock');
  await expect(app.button('Lock')).not.toBeFocused();
  await page.mouse.down();
  for (const key of ['Enter', 'Space', 'PageDown']) await page.keyboard.press(key);
  await expectLocked(app, false);
  await page.mouse.up();
  await page.keyboard.press('Enter');
  await app.expectRow(4);
  await expectLocked(app, false);
});

test('each counting key adds one, however long it is held', async ({ app, page }) => {
  await app.open();
  let row = 0;
  for (const focus of ['blur', 'focus'] as const) {
    await app.bigButton[focus]();
    for (const key of ['Space', 'Enter', 'PageDown', 'ArrowRight', 'ArrowDown']) {
      for (let repeats = 0; repeats < 4; repeats++) await page.keyboard.down(key);
      await page.keyboard.up(key);
      await app.expectRow(++row);
    }
  }
});

test('keys do nothing under a sheet or on the Dashboard, and leave a focused control alone', async ({
  app,
  page,
}) => {
  await app.open({ row: 5 });
  await app.button('Subtract one').press('Space');
  await app.button('Subtract one').press('Enter');
  await app.expectRow(3);
  await app.press('Markers');
  await expect(app.sheet('Markers')).toBeVisible();
  await page.keyboard.press('PageDown');
  await app.press('Close', 'Back');
  await page.keyboard.press('PageDown');
  await app.press('Baby blanket, row 3');
  await app.expectRow(3);
});

test('a pedal that sends Enter counts, whichever control was touched last', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await app.seed({ row: 5 });
  await page.goto('/');
  await app.press(/^Baby blanket/);
  await app.expectRow(5);
  await page.keyboard.press('Enter');
  await app.expectRow(6);
  await app.press('Undo');
  await page.keyboard.press('Enter');
  await app.expectRow(6);
  await app.press('Steps', 'Close');
  await expect(app.button('Steps')).toBeFocused();
  await page.keyboard.press('Enter');
  await app.expectRow(7);
  await app.expectNoSheet();
});
