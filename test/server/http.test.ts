import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createSyncServer } from '@/adapters/syncServer';

import { startTestServer, type TestServer } from '../support/server';
import { project } from './records';

const FILES = {
  'index.html': '<!doctype html><title>Hookrow</title>',
  'sw.js': 'self',
  'manifest.webmanifest': '{}',
  '_expo/static/js/web/index-0a1b.js': 'count();'.repeat(1000),
  'assets/node_modules/font.0a1b.ttf': 'font',
  '.env': 'private',
};

let server: TestServer;
let token: string;
beforeAll(async () => {
  server = await startTestServer();
  ({ token } = await server.signIn('maker@example.com'));
  for (const [name, contents] of Object.entries(FILES)) {
    const file = join(server.settings.WEB_DIR, name);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, contents);
  }
});
afterAll(() => server.close());

const call = (path: string, body?: string, headers = {}) =>
  fetch(server.url + path, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
    body,
  });

describe('a bad request', () => {
  const tooMany = JSON.stringify({ records: Array(501).fill(0) });

  it.each<[string, number, string, () => Promise<Response>]>([
    ['no token', 401, 'session token', () => call('/sync', undefined, { Authorization: '' })],
    ['a made-up token', 401, 'session token', () => call('/sync/push', '{', { Authorization: 'Bearer x' })],
    ['a date as the cursor', 400, 'since: ', () => call('/sync?since=2026-01-01')],
    ['a negative cursor', 400, 'since: ', () => call('/sync?since=-1')],
    ['two cursors', 400, 'since: ', () => call('/sync?since=1&since=2')],
    ['too long a wait', 400, 'wait: ', () => call('/sync?wait=11')],
    ['broken JSON', 400, 'not a valid JSON', () => call('/sync/push', '{"records":[')],
    ['no list of records', 400, 'records: ', () => call('/sync/push', '{"records":{}}')],
    ['a bare list', 400, 'expected object', () => call('/sync/push', '[]')],
    [
      'another type',
      415,
      'application/json',
      () => call('/sync/push', '{}', { 'Content-Type': 'text/plain' }),
    ],
    ['too many records', 413, '501 records. The limit is 500', () => call('/sync/push', tooMany)],
    ['too many bytes', 413, 'limit is 4000000 bytes', () => call('/sync/push', ' '.repeat(4_000_001))],
    ['a large sign-in', 413, 'limit is 10000 bytes', () => call('/auth/session', ' '.repeat(10_001))],
    ['an empty sign-in', 400, 'code: ', () => call('/auth/session', '{}')],
    ['the wrong method', 404, 'nothing to GET', () => call('/sync/push')],
    ['a broken address', 404, 'nothing to GET', () => call('/%E0%A4%A.js')],
  ])('with %s gets a %i that names the cause', async (_what, status, cause, send) => {
    const response = await send();
    expect(await response.json()).toEqual({ error: expect.stringContaining(cause) });
    expect(response.status).toBe(status);
  });

  it('with deep nesting or a huge key gets short reasons', async () => {
    const nested = '['.repeat(100_000) + ']'.repeat(100_000);
    const keyed = JSON.stringify(project({ seen: { ['x'.repeat(100_000)]: 1 } }));
    const answer = await (await call('/sync/push', `{"records":[${nested},${keyed}]}`)).text();
    expect(JSON.parse(answer).rejected).toHaveLength(2);
    expect(answer.length).toBeLessThan(500);
  });

  it('whose session ends while its body is on the way gets a 401', async () => {
    const session = await server.signIn('maker@example.com');
    const push = request(`${server.url}/sync/push`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${session.token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(push, 'continue');
    await createSyncServer(server.url, session.token).signOut();
    const [response] = await once(push.end(JSON.stringify({ records: [project()] })), 'response');
    expect(response.resume().statusCode).toBe(401);
  });
});

it('reports its health, and lets nothing cache the API', async () => {
  expect(await (await call('/health')).json()).toEqual({ status: 'ok' });
  expect((await call('/sync')).headers.get('Cache-Control')).toBe('no-store');
});

describe('the web app', () => {
  const forGood = 'public, max-age=31536000, immutable';

  it.each([
    ['/', 'index.html', 'no-cache'],
    ['/project/42/steps', 'index.html', 'no-cache'],
    ['/signed-in?code=a.b', 'index.html', 'no-cache'],
    ['/sw.js', 'sw.js', 'no-cache'],
    ['/manifest.webmanifest', 'manifest.webmanifest', 'no-cache'],
    ['/_expo/static/js/web/index-0a1b.js', '_expo/static/js/web/index-0a1b.js', forGood],
    ['/assets/node_modules/font.0a1b.ttf', 'assets/node_modules/font.0a1b.ttf', forGood],
  ] as const)('answers %s with %s, cached as %s', async (path, file, caching) => {
    const response = await call(path);
    expect(await response.text()).toBe(FILES[file]);
    expect(response.headers.get('Cache-Control')).toBe(caching);
  });

  it.each(['/_expo/static/js/web/old.js', '/.env', '/..%2fhookrow.sqlite'])(
    'has nothing at %s',
    async (path) => {
      expect((await call(path)).status).toBe(404);
    },
  );

  it('is compressed, and may run only its own scripts', async () => {
    const { headers } = await call('/_expo/static/js/web/index-0a1b.js', undefined, {
      'Accept-Encoding': 'gzip',
    });
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(headers.get('Content-Security-Policy')).toContain("script-src 'self';");
    expect(headers.get('Content-Security-Policy')).toContain(`form-action 'self' ${server.url} hookrow:;`);
    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  });
});
