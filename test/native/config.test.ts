import { readFileSync } from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';

import appConfig from '@/app.config';

afterEach(() => vi.unstubAllEnvs());

test.each([
  [undefined, {}],
  [' ', {}],
  ['https://sync.example.com', { serverUrl: 'https://sync.example.com' }],
  [' HTTPS://Sync.Example.com/ ', { serverUrl: 'https://sync.example.com' }],
  ['http://localhost:3000', { serverUrl: 'http://localhost:3000' }],
])('HOOKROW_SERVER_URL=%s gives %j', (address, extra) => {
  vi.stubEnv('HOOKROW_SERVER_URL', address);
  expect(appConfig().extra).toStrictEqual(extra);
});

test.each([
  'sync.example.com',
  'localhost:3000',
  'https://',
  'ftp://sync.example.com',
  'https://example.com/hookrow',
  'https://sync.example.com?key=1',
  'https://name:password@sync.example.com',
])('HOOKROW_SERVER_URL=%s stops the build', (address) => {
  vi.stubEnv('HOOKROW_SERVER_URL', address);
  expect(appConfig).toThrow('HOOKROW_SERVER_URL must be an http or https address');
});

test("the web manifest's icons have the sizes that it states", () => {
  const { icons } = JSON.parse(readFileSync('public/manifest.webmanifest', 'utf8'));
  expect(icons).toHaveLength(3);
  for (const { src, sizes } of icons) {
    const png = readFileSync(`public${src}`);
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});
