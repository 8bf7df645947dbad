import { pair, setOffline } from './support/pair';
import { expect, test } from './support/test';

test('five rows counted offline are pending, and then reach the second device', async ({
  app,
  other,
  complaints,
}) => {
  complaints.expectFailedRequests();
  await app.seed({ row: 40 });
  await pair(app, other);
  await other.press('Baby blanket, row 40');
  await setOffline(true, app);
  await app.press(/^Baby blanket/);
  await app.tap(5);
  await app.press('Back');
  await app.tab('Settings').click();
  await app.press('Sync now');
  await expect(app.text('Offline · 5 pending')).toBeVisible();
  await setOffline(false, app);
  await expect(app.text('Up to date · 0 pending')).toBeVisible();
  await other.expectRow(45);
});

test('a deleted project leaves the second device, even from under a form', async ({ app, other }) => {
  await app.seed({ row: 40 });
  await pair(app, other);
  await other.press(/^Baby blanket/, 'Steps', 'Add step');
  await other.fill({ Instruction: 'Half written' });
  await app.press(/^Baby blanket/, 'More', 'Edit project', 'Delete project', 'Delete');
  await other.press('Cancel');
  await expect(other.field('Instruction')).toHaveValue('Half written');
  await other.press('Close', 'Discard');
  await expect(other.heading('No projects yet')).toBeVisible();
  await other.tab('Settings').click();
  await other.press(/^Deleted projects/, 'Restore Baby blanket');
  await expect(app.button('Baby blanket, row 40')).toBeVisible();
});

test('a form still saves after the other device has finished its project', async ({ app, other }) => {
  await app.seed({});
  await pair(app, other);
  await other.press(/^Baby blanket/, 'Steps', 'Add step');
  await other.fill({ Instruction: 'Picot edging' });
  await app.press(/^Baby blanket/, 'More', 'Finish project');
  await expect(other.text('Finished')).toBeVisible();
  await other.press('Save', 'Reopen');
  await expect(app.text('Row 1: Picot edging')).toBeVisible();
});

test('work done offline on both devices is offered back, and one answer settles both', async ({
  app,
  other,
  complaints,
}) => {
  complaints.expectFailedRequests();
  await app.seed({ row: 40 });
  await pair(app, other);
  for (const each of [app, other]) await each.press(/^Baby blanket/, 'More', 'Close');
  await setOffline(true, app, other);
  await app.tap(5);
  await other.tap(2);
  await setOffline(false, app, other);
  await expect(other.banner).toHaveText(/Counted on two devices.*Keep 42.*Use 45.*Add both: 47/);
  await app.press('Add both: 47');
  await other.expectRow(47);
  await expect(other.banner).toBeHidden();

  await setOffline(true, app, other);
  await app.press('More', 'Edit project');
  await app.save({ Name: 'Cot blanket' });
  await other.press('More', 'Edit project');
  await other.save({ Name: 'Pram blanket' });
  await setOffline(false, app, other);
  await app.press('Compare');
  await expect(app.sheet('Edited on two devices')).toContainText(/Showing now.*Pram.*Other version.*Cot/);
  await app.press('Use this');
  await expect(other.heading('Cot blanket')).toBeVisible();
  await expect(other.banner).toBeHidden();
});

test('a refused session asks for a sign-in, and counting goes on meanwhile', async ({
  app,
  other,
  page,
  complaints,
}) => {
  complaints.expectFailedRequests();
  await app.seed({ row: 40 });
  const email = await pair(app, other);
  await app.press(/^Baby blanket/);
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('hookrow.session')!));
  await expect(
    await page.request.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } }),
  ).toBeOK();
  await app.tap();
  await expect(app.banner).toContainText('Sign in again');
  await page.reload();
  await expect(app.banner).toContainText('Sign in again');
  await app.tap();
  await app.signIn(email);
  await expect(other.button('Baby blanket, row 42')).toBeVisible();
});

test('signing out ends the request to sign in again', async ({ app, other, page, complaints }) => {
  complaints.expectFailedRequests();
  await app.seed({ row: 40 });
  await pair(app, other);
  await other.tab('Settings').click();
  await other.press('Delete account', 'Delete');
  await app.tab('Settings').click();
  await expect(app.text('Not syncing · 0 pending')).toBeVisible();
  await app.press('Sign out');
  await page.reload();
  await expect(app.text('On this device only')).toBeVisible();
});

test('signing out or deleting the account keeps this device’s projects', async ({
  app,
  other,
  page,
  complaints,
}) => {
  complaints.expectFailedRequests();
  await app.seed({ row: 40 });
  const email = await pair(app);
  await app.tab('Settings').click();
  await app.press('Sign out');
  await app.signIn(email);
  await app.press('Delete account', 'Delete');
  await expect(app.text('On this device only')).toBeVisible();
  await page.goto('/');
  await expect(app.button('Baby blanket, row 40')).toBeVisible();

  await other.page.goto('/settings');
  await other.signIn(email);
  await expect(other.text('Up to date · 0 pending')).toBeVisible();
  await other.tab('Dashboard').click();
  await expect(other.heading('No projects yet')).toBeVisible();
});
