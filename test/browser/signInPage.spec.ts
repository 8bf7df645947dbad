import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { signInAttempt, startTestServer, type TestServer } from '../support/server';

let server: TestServer;
test.beforeAll(async () => void (server = await startTestServer()));
test.afterAll(() => server.close());
test.use({ viewport: { width: 320, height: 600 } });

async function submit(page: Page, field: string, text: string, button: string) {
  await page.getByLabel(field).fill(text);
  await page.getByRole('button', { name: button }).click();
}

async function expectAccessible(page: Page) {
  await page.waitForLoadState();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(320);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every state of the sign-in page, and its mail, is accessible in ${colorScheme}`, async ({ page }) => {
    const email = `a.very.long.address.that.has.to.wrap.${colorScheme}@example.com`;
    const attempt = signInAttempt(server.url);
    await page.emulateMedia({ colorScheme });
    await page.goto(attempt.pageUrl);
    expect(await page.evaluate(async () => (await document.fonts.load('700 1em Figtree')).length)).toBe(1);
    await expectAccessible(page);

    server.refuseMail(true);
    await submit(page, 'Email', 'typo@example.com', 'Send code');
    await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/couldn’t send/);
    await expect(page.getByLabel('Email')).toHaveValue('typo@example.com');
    await expectAccessible(page);

    server.refuseMail(false);
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByRole('link', { name: 'Change address' }).click();
    await expect(page.getByLabel('Email')).toHaveValue('typo@example.com');
    await expectAccessible(page);

    await submit(page, 'Email', email, 'Send code');
    const first = await server.codeFor(email);
    await submit(page, 'Code', first === '123456' ? '654321' : '123456', 'Sign in');
    await expect(page.getByRole('alert')).toHaveText('That code isn’t right. You have 4 tries left.');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Send again' }).click();
    await expect(page.getByText('We sent a new code')).toBeVisible();
    await page.reload();
    await expectAccessible(page);
    expect(server.mails.filter(({ to }) => to === email)).toHaveLength(2);

    await submit(page, 'Code', (await server.codeFor(email)).replace(/.../, ' $& '), 'Sign in');
    await expect(page).toHaveURL(new RegExp(`/signed-in\\?code=.+&state=${attempt.asked.state}$`));

    await page.goto(`${server.url}/auth/authorize`);
    await expect(page.getByRole('heading')).toHaveText('This link didn’t work');
    await expectAccessible(page);

    await page.setContent(server.mails.at(-1)!.html);
    await expect(page.getByText(server.mails.at(-1)!.code!)).toBeVisible();
    await expectAccessible(page);
  });
}

test('a double press sends one code', async ({ page }) => {
  await page.goto(signInAttempt(server.url).pageUrl);
  await page.getByLabel('Email').fill('eager@example.com');
  await page.getByRole('button', { name: 'Send code' }).evaluate((button: HTMLElement) => {
    button.click();
    setTimeout(() => button.click(), 40);
  });
  await submit(page, 'Code', await server.codeFor('eager@example.com'), 'Sign in');
  await expect(page).toHaveURL(/\/signed-in\?/);
  expect(server.mails.filter(({ to }) => to === 'eager@example.com')).toHaveLength(1);
});
