import type { Locator } from '@playwright/test';

import { COASTERS, LONG_LISTS, numbered } from './support/projects';
import { expect, test } from './support/test';

async function scroll(from: Locator, to: Locator) {
  await from.hover();
  await expect(async () => {
    await from.page().mouse.wheel(0, 50_000);
    await expect(to).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('500 steps, 200 markers and 100 counters each open and scroll to their end', async ({ app }) => {
  await app.open(LONG_LISTS);
  for (const [list, first, last] of [
    ['Steps', 'Edit Row 1: Step 1', 'Edit Row 500: Step 500'],
    ['Markers', 'Edit Marker 1: Row 1', 'Edit Marker 200: Row 200'],
    ['Counters', 'Edit Counter 1', 'Edit Counter 100'],
  ] as const) {
    await app.press(list);
    await scroll(app.page.getByLabel(first, { exact: true }), app.page.getByLabel(last));
    expect(await app.button(/^Edit /).count()).toBeLessThan(100);
    await app.press('Close');
  }
});

test('a jump to the end of a long pattern fills a tall screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 1366 });
  await app.open(LONG_LISTS);
  await app.press('Steps');
  await scroll(app.button('Edit Row 1: Step 1'), page.getByLabel('Edit Row 500: Step 500'));
  await expect(app.button('Edit Row 490: Step 490')).toBeInViewport();
});

test('a long pattern opens at the step in hand', async ({ app }) => {
  await app.open({ row: 300, steps: numbered(500, (row) => [`Step ${row}`, row]) });
  await app.press('Steps');
  await expect(app.button('Edit Row 300: Step 300')).toBeInViewport({ ratio: 1 });
});

test('500 projects scroll to the last, which opens, and Back returns to Today', async ({ app, page }) => {
  await app.seed(...COASTERS);
  await page.goto('/');
  await scroll(app.card('Coaster 500'), page.getByLabel('Coaster 1, row 1'));
  await app.card('Coaster 1').click();
  await app.expectRow(1);
  await app.press('Back');
  await expect(app.card('Coaster 500')).toBeInViewport();
});
