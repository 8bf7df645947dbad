import { expect, type Locator, type Page } from '@playwright/test';

import { openDevice, type Device } from '../../support/device';
import type { TestServer } from '../../support/server';
import { addProject, type Plan } from './projects';

export type App = ReturnType<typeof driveApp>;

export async function centreOf(control: Locator) {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The app as a person meets it: every control is found by the name that a screen reader says. */
export function driveApp(page: Page, server: TestServer) {
  const named = (role: Parameters<Page['getByRole']>[0]) => (name?: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const button = named('button');
  const field = named('textbox');
  const sheet = named('dialog');
  const bigButton = button(/^Add one /);

  const app = {
    page,
    button,
    field,
    sheet,
    bigButton,
    tab: named('tab'),
    toggle: named('switch'),
    choice: named('combobox'),
    heading: named('heading'),
    banner: page.getByRole('main').getByRole('alert'),
    text: (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true }),
    card: (name: string) => button(new RegExp(`^${name}, row`)),
    expectRow: (row: number) => expect(bigButton).toHaveAccessibleName(`Add one row, currently ${row}`),
    expectNoSheet: () => expect(page.locator('[aria-modal]')).toHaveCount(0),

    /** Copies what a device has stored into the browser. */
    async load(source: Device) {
      await source.saved();
      await page.goto('/health');
      await page.evaluate(
        (json) => {
          localStorage.clear();
          for (const [key, value] of JSON.parse(json)) localStorage.setItem(key, value);
        },
        JSON.stringify([...source.storage.values]),
      );
    },
    /** Stores these projects, the last as the latest, and gives their ids. */
    async seed(...plans: Plan[]) {
      const source = await openDevice();
      const ids = plans.map((plan) => addProject(source, plan));
      await app.load(source);
      return ids;
    },
    /** Stores these projects, and opens the last one's Counter. */
    async open(...plans: Plan[]) {
      const ids = await app.seed(...(plans.length > 0 ? plans : [{}]));
      await page.goto(`/project/${ids.at(-1)}`);
      await expect(bigButton).toBeVisible();
      return ids;
    },

    async press(...names: (string | RegExp)[]) {
      for (const name of names) await button(name).click();
    },
    /** Taps as fast as the browser takes them. */
    async tap(times = 1, control = bigButton) {
      const { x, y } = await centreOf(control);
      for (let done = 0; done < times; done++) await page.mouse.click(x, y);
    },
    async fill(fields: Record<string, string>) {
      for (const [name, text] of Object.entries(fields)) await field(name).fill(text);
    },
    /** Fills in the open form, saves it and waits until it has gone. */
    async save(fields: Record<string, string> = {}) {
      await app.fill(fields);
      await app.press('Save');
      await expect(page.getByLabel('Save', { exact: true })).toHaveCount(0);
    },
    async create(fields: Record<string, string>) {
      await button('New Project').last().click();
      await app.save(fields);
    },

    /** Waits for the microphone to be open, as it is shut during a reply. */
    async say(phrase: string, { confidence = 0.9, isFinal = true } = {}) {
      await page.waitForFunction(() => device.isReady);
      await page.evaluate((heard) => device.hear(...heard), [phrase, confidence, isFinal] as const);
    },
    /** Polls what the fake hardware has seen. */
    expectDevice: (key: 'vibrations' | 'spoken' | 'wakeLocks' | 'listening') =>
      expect.poll(() => page.evaluate((name) => device[name], key)),

    /** Presses "Sign in", and goes through the popup with the code that was mailed. */
    async signIn(email: string) {
      const [popup] = await Promise.all([page.waitForEvent('popup'), app.press('Sign in')]);
      await popup.getByLabel('Email').fill(email);
      await popup.getByRole('button', { name: 'Send code' }).click();
      await popup.getByLabel('Code').fill(await server.codeFor(email));
      await Promise.all([
        popup.waitForEvent('close'),
        popup.getByRole('button', { name: 'Sign in' }).click(),
      ]);
      await expect(button('Sign in')).toBeHidden();
    },
  };
  return app;
}
