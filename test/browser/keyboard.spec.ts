import type { Locator } from '@playwright/test';

import { expect, TABLET, test } from './support/test';

/** Presses Tab until the control has focus. Each stop on the way has to be in sight. */
async function tabTo(control: Locator, key?: string) {
  const page = control.page();
  await control.click({ trial: true });
  for (let stops = 0; !(await control.evaluate((element) => element.matches(':focus'))); stops++) {
    expect(stops, `Tab reaches ${control}`).toBeLessThan(40);
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count(), 'focus on a hidden screen').toBe(0);
  }
  if (key) await page.keyboard.press(key);
}

test('the whole app works from a keyboard', async ({ app, page }) => {
  const { keyboard } = page;
  await page.goto('/');
  await tabTo(app.tab('Settings'), 'Enter');
  await tabTo(app.toggle('Left-handed'), 'Space');
  await expect(app.toggle('Left-handed')).toBeChecked();
  await tabTo(app.button(/^Voice language/), 'Enter');
  await tabTo(page.getByRole('radio', { name: 'Deutsch' }), 'Space');
  await expect(app.button(/^Voice language/)).toContainText('Deutsch');
  await tabTo(app.tab('Dashboard'), 'Space');

  await tabTo(app.button('New Project').first(), 'Enter');
  await tabTo(app.field('Name'));
  await keyboard.type('Scarf\n');
  await tabTo(app.button('Set up repeat'), 'Enter');
  await tabTo(app.field('Rows in a repeat'));
  await keyboard.type('2\n');
  await tabTo(app.button('Markers'), 'Space');
  await tabTo(app.button('Add marker'), 'Enter');
  await tabTo(app.field('Label'));
  await keyboard.type('Join');
  await tabTo(page.getByRole('radio', { name: 'Teal' }), 'Space');
  await expect(page.getByRole('radio', { name: 'Teal' })).toBeChecked();
  await tabTo(app.button('Save'), 'Enter');
  await tabTo(app.sheet('Markers').getByLabel('Close'), 'Enter');
  await tabTo(app.bigButton, 'Space');
  await tabTo(app.button('Dismiss'), 'Enter');
  await tabTo(app.button('Back'), 'Enter');

  await tabTo(app.button('Scarf, row 1'), 'Enter');
  for (const name of ['More', 'Edit project', 'Delete project', 'Delete'])
    await tabTo(app.button(name), 'Enter');
  await expect(app.heading('No projects yet')).toBeVisible();
});

test('sheets and confirmations hold focus, and give it back', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await app.open({ steps: [['Chain', 1]] });
  const layers = [
    ['Steps', 'Steps'],
    ['Edit Row 1: Chain', 'Edit step'],
    ['Delete step', 'Delete “Row 1”?'],
  ] as const;
  for (const [opener, title] of layers) {
    await tabTo(app.button(opener), 'Enter');
    for (const key of [...Array(8).fill('Tab'), ...Array(8).fill('Shift+Tab')]) {
      await expect(app.sheet(title).locator(':focus')).toHaveCount(1);
      await page.keyboard.press(key);
    }
  }
  for (const [opener] of [...layers].reverse()) {
    await page.keyboard.press('Escape');
    await expect(app.button(opener)).toBeFocused();
  }

  await tabTo(app.button('More'), 'Enter');
  await tabTo(app.button('Go to row'), 'Enter');
  await expect(page.locator('[aria-modal]')).toHaveCount(1);
  await expect(app.field('Row')).toBeFocused();
  await page.keyboard.type('87\n');
  await expect(app.button('More')).toBeFocused();
  await app.expectRow(87);
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`a sheet ${reducedMotion === 'reduce' ? 'stays still with reduced motion' : 'slides in'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open();
    const places = await page.evaluateHandle(() => {
      const seen = new Set<number>();
      (function watch() {
        const close = document.querySelector('[aria-label=Close]');
        if (close) seen.add(close.getBoundingClientRect().top);
        requestAnimationFrame(watch);
      })();
      return seen;
    });
    await app.press('More', 'Close');
    await app.expectNoSheet();
    expect(await places.evaluate((seen) => seen.size > 1)).toBe(reducedMotion !== 'reduce');
  });
}
