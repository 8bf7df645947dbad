import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, TABLET, test } from './support/test';
import { TOURS, USUAL } from './support/tour';

test.use({ reducedMotion: 'reduce' });

async function expectNoViolation(page: Page, place: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    // Loading axe takes longer than running it, so each page loads it once.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
    const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(found, `${place}, ${colorScheme}`).toEqual([]);
  }
}

for (const [name, tour] of TOURS) {
  for (const size of ['phone', 'tablet']) {
    test(`axe finds nothing in ${name} on a ${size}`, async ({ app, page }) => {
      test.slow();
      if (size === 'tablet') await page.setViewportSize(TABLET);
      await tour(app, (place) => expectNoViolation(page, place), USUAL);
    });
  }
}

test('axe finds nothing in a tab that waits its turn', async ({ app, context }) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('button', { name: 'Use this tab' })).toBeVisible();
  await expectNoViolation(second, 'second tab');
});
