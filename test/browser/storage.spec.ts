import { driveApp } from './support/app';
import { fillStorage } from './support/storage';
import { expect, test } from './support/test';

test('a page killed right after a tap reopens with it, and can undo it', async ({
  app,
  page,
  context,
  server,
}) => {
  const [id] = await app.open({ row: 41 });
  const browser = await context.newCDPSession(page);
  await app.tap();
  browser.send('Page.crash').catch(() => undefined);
  await page.waitForEvent('crash');

  const reopened = driveApp(await context.newPage(), server);
  await reopened.page.goto(`/project/${id}`);
  await reopened.expectRow(42);
  await reopened.press('Undo');
  await reopened.expectRow(41);
});

test('full storage is shown, loses nothing that was saved, and is tried again', async ({ app, page }) => {
  await app.open({ row: 41 });
  const free = await fillStorage(page);
  await app.press('Steps', 'Add step');
  await app.save({ Instruction: 'Sc in each st. '.repeat(30) });
  await app.press('Close');
  await expect(app.banner).toContainText('Not saved: storage is full');
  await page.reload();
  await app.expectRow(41);

  await app.tap(5);
  await app.press('Back');
  await expect(app.banner).toContainText('Not saved: storage is full');
  await free();
  await expect(app.text(/Not saved/)).toBeHidden();
  await page.reload();
  await expect(app.button('Baby blanket, row 46')).toBeVisible();
});

test('an unreadable key is reported once, left as it is, and harms no other project', async ({
  app,
  page,
}) => {
  const [hat] = await app.seed({ name: 'Hat', row: 3 }, { name: 'Shawl', row: 7 });
  await page.goto('/');
  const key = await page.evaluate((id) => {
    const tally = Object.keys(localStorage).find((name) => name.endsWith(`${id}/tally`))!;
    localStorage.setItem(tally, '{"broken');
    return tally;
  }, hat);
  await page.reload();
  await expect(app.banner).toContainText('could not be read');
  await app.press('Dismiss', /^Hat/, 'More', 'Go to row');
  await app.save({ Row: '4' });
  await page.goto('/');
  await expect(app.button('Hat, row 4')).toBeVisible();
  await expect(app.button('Shawl, row 7')).toBeVisible();
  await expect(app.banner).toBeHidden();
  expect(await page.evaluate((name) => localStorage.getItem(name), key)).toBe('{"broken');
});

test('one tab counts at a time, and each takes over with the other’s rows', async ({
  app,
  page,
  context,
  server,
}) => {
  await app.open();
  const second = driveApp(await context.newPage(), server);
  await second.page.goto(page.url());
  await expect(second.heading('Hookrow is open in another tab')).toBeVisible();
  await app.tap(2);
  await second.press('Use this tab', 'Add one row, currently 2');
  await expect(app.heading('Hookrow is open in another tab')).toBeVisible();
  await second.page.close();
  await app.expectRow(3);
});
