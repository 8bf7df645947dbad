import type { App } from './app';
import { expect } from './test';

/** Signs both devices in to one new account, and leaves them on the Dashboard. Gives the address. */
export async function pair(...devices: App[]) {
  const email = `${crypto.randomUUID()}@example.com`;
  for (const app of devices) {
    await app.page.goto('/settings');
    await app.signIn(email);
    await expect(app.text('Up to date · 0 pending')).toBeVisible();
    await app.tab('Dashboard').click();
  }
  return email;
}

export async function setOffline(offline: boolean, ...devices: App[]) {
  for (const { page } of devices) await page.context().setOffline(offline);
}
