/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its first parameter. */
import { test as base, expect, type BrowserContext } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startTestServer, type TestServer } from '../../support/server';
import { driveApp, type App } from './app';
import { installFakeDevice } from './fakeDevice';

export { expect };

export const SMALL_PHONE = { width: 320, height: 568 };
export const ON_ITS_SIDE = { width: 844, height: 390 };
export const TABLET = { width: 1180, height: 820 };

interface Complaints {
  watch(context: BrowserContext): void;
  /** Excuses the browser's own line about a request that the test made fail. */
  expectFailedRequests(): void;
}

async function prepare(context: BrowserContext, complaints: Complaints) {
  complaints.watch(context);
  await context.addInitScript(installFakeDevice);
  // Each profile is a client of its own, so that tests share no rate limit.
  await context.setExtraHTTPHeaders({ 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` });
}

export const test = base.extend<{ complaints: Complaints; app: App; other: App }, { server: TestServer }>({
  // It serves a copy of the build, which a test can turn into a new release.
  server: [
    async ({}, provide) => {
      const webDir = await mkdtemp(join(tmpdir(), 'hookrow-web-'));
      await cp(join(__dirname, '../../../dist/web'), webDir, { recursive: true });
      const server = await startTestServer({ webDir });
      await provide(server);
      await server.close();
      await rm(webDir, { recursive: true });
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  async complaints({}, provide) {
    const logged: string[] = [];
    const excused = ['Service Worker registration blocked by Playwright'];
    await provide({
      watch(context) {
        context.on('weberror', (error) => logged.push(String(error.error().stack)));
        // Chromium logs a breach of the content security policy as an error too.
        context.on('console', (line) => /error|warning/.test(line.type()) && logged.push(line.text()));
      },
      expectFailedRequests: () => excused.push('Failed to load resource'),
    });
    const unexpected = logged.filter((line) => !excused.some((start) => line.startsWith(start)));
    expect(unexpected, 'errors and warnings that the page logged').toEqual([]);
  },

  async context({ context, complaints }, provide) {
    await prepare(context, complaints);
    await provide(context);
  },

  app: ({ page, server }, provide) => provide(driveApp(page, server)),

  /** A second device. */
  async other({ browser, server, complaints }, provide) {
    const context = await browser.newContext();
    await prepare(context, complaints);
    await provide(driveApp(await context.newPage(), server));
    await context.close();
  },
});
