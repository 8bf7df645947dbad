import { expect, test } from './support/test';

test('left-handed moves the toolbar at once, and survives a restart', async ({ app, page }) => {
  async function toolbarSide() {
    const [tool, big] = [await app.button('Undo').boundingBox(), await app.bigButton.boundingBox()];
    return tool!.x < big!.x ? 'left' : 'right';
  }
  await app.open();
  expect(await toolbarSide()).toBe('right');
  await app.press('Back');
  await app.tab('Settings').click();
  await app.toggle('Left-handed').check();
  await app.tab('Dashboard').click();
  await app.press(/^Baby blanket/);
  expect(await toolbarSide()).toBe('left');
  await expect(page).toHaveURL(/\/project\//);
  await page.reload();
  expect(await toolbarSide()).toBe('left');
});

test('the screen stays awake on the Counter only', async ({ app }) => {
  await app.open();
  await app.expectDevice('wakeLocks').toBe(1);
  await app.press('Back');
  await app.expectDevice('wakeLocks').toBe(0);
});

test('haptics and keep-awake stay off after a restart, but voice keeps the screen on', async ({
  app,
  page,
}) => {
  const [id] = await app.seed({});
  await page.goto('/settings');
  await app.toggle('Haptics').uncheck();
  await app.toggle('Keep screen awake').uncheck();
  await page.goto(`/project/${id}`);
  await app.tap();
  await app.expectRow(1);
  await app.expectDevice('vibrations').toEqual([]);
  await app.expectDevice('wakeLocks').toBe(0);
  await app.press('Voice');
  await app.expectDevice('wakeLocks').toBe(1);
  await app.press('Voice');
  await app.expectDevice('wakeLocks').toBe(0);
});
