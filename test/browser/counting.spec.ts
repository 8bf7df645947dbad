import { centreOf } from './support/app';
import { swipe, touch } from './support/finger';
import { FOUR_BY_EIGHT } from './support/projects';
import { expect, test } from './support/test';

test('row 59 of 120 goes to 60 and 50% with a haptic, and 60 undos go back to 0', async ({ app, page }) => {
  await app.open({ targetRows: 120 });
  await app.tap(59);
  await page.evaluate(() => (device.vibrations = []));
  await app.press('Add one row, currently 59');
  await app.expectDevice('vibrations').toHaveLength(1);
  await expect(app.text('Row 60 of 120 · 50%')).toBeVisible();
  await app.press('Back', 'Baby blanket, row 60, 50%', 'Undo');
  await app.expectRow(59);
  await app.tap(59, app.button('Undo'));
  await app.expectRow(0);
  await expect(app.button('Undo')).toBeDisabled();
});

test('200 fast clicks count 200, and so do 200 fast touches', async ({ app, page }) => {
  await app.open();
  await app.tap(200);
  await app.expectRow(200);
  const { x, y } = await centreOf(app.bigButton);
  for (let taps = 0; taps < 200; taps++) await page.touchscreen.tap(x, y);
  await page.reload();
  await app.expectRow(400);
});

test('a slow press counts once, on release, and a swipe does not count', async ({ app }) => {
  await app.open();
  await app.bigButton.click({ delay: 1200 });
  await app.expectRow(1);
  const finger = await touch(app.bigButton);
  await finger.slide(20);
  await expect(app.bigButton).not.toHaveCSS('opacity', '1');
  await app.expectRow(1);
  await finger.lift();
  await swipe(app.bigButton, 120);
  await app.bigButton.click({ button: 'right' });
  await expect(app.bigButton).toHaveCSS('opacity', '1');
  await app.expectRow(2);
});

test('a screen reader’s activation counts, even right after a touch, and is announced', async ({
  app,
  page,
}) => {
  await app.open({ row: 2, repeat: FOUR_BY_EIGHT });
  await app.tap();
  await app.bigButton.dispatchEvent('click');
  await expect(page.getByRole('main').getByRole('status')).toHaveText('Row 4 done, Repeat 1 of 8');
});

test('−1 stops at 0, and borrows from the repeat', async ({ app }) => {
  await app.open({ repeat: FOUR_BY_EIGHT });
  await app.press('Subtract one');
  await app.tap(12);
  await app.press('Subtract one');
  await app.expectRow(11);
  await expect(app.button('Row in repeat, 3 of 4')).toBeVisible();
  await expect(app.button('Repeat, 2 of 8')).toBeVisible();
});

test('Go to row works out the repeat, and one undo takes it back', async ({ app }) => {
  await app.open({ row: 1, repeat: { ...FOUR_BY_EIGHT, startsAfter: 3 } });
  await app.press('More', 'Go to row');
  await expect(app.field('Row')).toBeFocused();
  await app.save({ Row: '13' });
  await expect(app.button('Row in repeat, 2 of 4')).toBeVisible();
  await expect(app.button('Repeat, 2 of 8')).toBeVisible();
  await app.press('Undo');
  await expect(app.button('Set-up row, 1 of 3')).toBeVisible();
});

test('the big button says when it last counted, and History how', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await app.tap();
  await page.keyboard.press('PageDown');
  await app.press('Subtract one', 'Undo');
  await expect(app.bigButton).toContainText('Last counted just now');
  await page.clock.fastForward('02:00');
  await expect(app.bigButton).toContainText('Last counted 2 min ago');
  await app.press('More', 'History');
  await expect(app.sheet('History')).toContainText(
    /−1 Row.*Tap · UndoneRow 1\+1 Row.*Key or pedalRow 2\+1 Row\d+:\d\d:\d\d.*TapRow 1$/,
  );
});

test('a tap renders only the figures that changed', async ({ app, page }) => {
  await app.open({ row: 41, targetRows: 120, repeat: FOUR_BY_EIGHT, steps: [['Dc in each st.', 1, 120]] });
  await app.tap(4);
  await expect(page.getByRole('main').getByRole('status')).toContainText('Row 45 done');

  // React keeps each element's props on it, and they are a new object after any render of that element.
  const rendered = await app.bigButton.evaluate(async (button: HTMLElement) => {
    const key = Object.keys(button).find((name) => name.startsWith('__reactProps'))!;
    const elements = () => [...document.querySelectorAll('#root *')];
    const before = new Map(elements().map((element) => [element, Reflect.get(element, key)]));
    button.click();
    await Promise.resolve();
    return elements()
      .filter((element) => before.get(element) !== Reflect.get(element, key))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
  expect(rendered).toEqual(['2 of 4', ' of 4', 'Row 46 of 120 · 38%', 'Add one row, currently 46']);
});
