import { expect, TABLET, test } from './support/test';

test('a link opens its Counter, and a link to nothing opens the Dashboard', async ({ app, page }) => {
  const [id] = await app.open({ name: 'Hat', row: 3 }, { name: 'Shawl' });
  await page.goto(`/project/${id}`);
  await app.expectRow(3);
  await app.press('More', 'Edit project', 'Delete project', 'Delete');
  await expect(page).toHaveURL('/');
  for (const path of [
    `/project/${id}`,
    `/project/${crypto.randomUUID()}`,
    '/project/constructor',
    '/nowhere',
  ]) {
    await page.goto(path);
    await expect(app.card('Shawl')).toBeVisible();
    await expect(page).toHaveURL('/');
  }
});

test('the browser’s Back closes one sheet at a time, and then the Counter', async ({ app, page }) => {
  await app.seed({ row: 3 });
  await page.goto('/');
  await app.press(/^Baby blanket/, 'Steps', 'Add step');
  await expect(app.sheet('New step')).toBeVisible();
  await page.goBack();
  await expect(app.sheet('Steps')).toBeVisible();
  await page.goBack();
  await app.expectNoSheet();
  await app.expectRow(3);
  await page.goBack();
  await expect(app.card('Baby blanket')).toBeVisible();
  await page.goForward();
  await app.tap();
  await app.expectRow(4);
});

test('Back from a new project or from Settings leads to the Dashboard', async ({ app, page }) => {
  await page.goto('/');
  await app.create({ Name: 'Scarf' });
  await page.goBack();
  await expect(app.card('Scarf')).toBeVisible();
  await app.tab('Settings').click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(app.card('Scarf')).toBeVisible();
});

test('the Dashboard keeps its chip while Settings is open', async ({ app, page }) => {
  await app.seed({ status: 'paused' });
  await page.goto('/');
  await app.press('Paused');
  await app.tab('Settings').click();
  await app.tab('Dashboard').click();
  await expect(app.card('Baby blanket')).toBeVisible();
});

test('a tablet’s sidebar follows the count, and switches projects', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await app.open({ name: 'Hat', row: 3 }, { row: 59, targetRows: 120, steps: [['Picot edging', 60]] });
  await app.tap();
  await expect(app.button('Baby blanket, row 60, 50%')).toContainText(/Today.*Picot edging/);
  await app.press('Hat, row 3');
  await app.expectRow(3);
  await app.tab('Settings').click();
  await expect(app.toggle('Haptics')).toBeVisible();
  await app.press('Hat, row 3', 'More', 'Edit project');
  await app.fill({ Notes: 'Typed before turning' });
  await page.setViewportSize({ width: TABLET.height, height: TABLET.width });
  await expect(page.getByLabel('Projects')).toHaveCount(0);
  await expect(app.field('Notes')).toHaveValue('Typed before turning');
  await page.setViewportSize(TABLET);
  await app.save();
  await expect(app.tab('Dashboard')).toHaveAttribute('aria-selected', 'true');
});
