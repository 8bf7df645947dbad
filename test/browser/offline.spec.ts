import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ app, page }) => {
  await app.open({ row: 41 });
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
});

test('the app and its sheets open with no network', async ({ app, page, context, server }) => {
  await server.stop();
  try {
    await context.setOffline(true);
    await page.reload();
    await app.press('Add one row, currently 41');
    await page.goto('/');
    await app.press('Baby blanket, row 42', 'Markers', 'Add marker');
    await app.save({ Label: 'Join' });
    await expect(app.button('Edit Join: Row 43')).toBeVisible();
  } finally {
    await server.start();
  }
});

test('a new release arrives by itself, but not in the middle of counting', async ({
  app,
  page,
  context,
  server,
}) => {
  async function edit(name: string, from: RegExp, to: string) {
    const file = join(server.settings.WEB_DIR, name);
    await writeFile(file, (await readFile(file, 'utf8')).replace(from, to));
  }
  const release = crypto.randomUUID();
  await edit('index.html', /<title>.*</, `<title>${release}<`);
  await edit('sw.js', /(index\.html",revision:")[^"]*/, `$1r${release}`);

  const running = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await context.setOffline(false);
  await page.waitForFunction((old) => navigator.serviceWorker.controller !== old, running);
  await app.tap();
  await expect(page).not.toHaveTitle(release);
  await app.press('Back');
  await expect(page).toHaveTitle(release);
  await expect(app.button('Baby blanket, row 42')).toBeVisible();
});
