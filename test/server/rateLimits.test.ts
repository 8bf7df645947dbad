import { createProxyServer } from 'http-proxy-3';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { signInAttempt, startTestServer, type TestServer } from '../support/server';
import { listen } from './listen';
import { times } from './records';

let server: TestServer;
let direct: string;
let proxy: string;
beforeAll(async () => {
  server = await startTestServer();
  direct = `http://127.0.0.1:${server.settings.PORT}`;
});
afterAll(() => server.close());
beforeEach(async () => {
  const forwarder = createProxyServer({ target: direct, xfwd: true });
  proxy = await listen((incoming, response) => forwarder.web(incoming, response));
});

/** Each client has a loopback address of its own, 127.0.0.`client`. */
async function send(client: number, url: string, headers = {}, form?: Record<string, string>) {
  const outgoing = request(url, {
    localAddress: `127.0.0.${client}`,
    method: form ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded', ...headers },
  }).end(form && String(new URLSearchParams(form)));
  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

const pageAt = (origin: string) => signInAttempt(server.url).pageUrl.replace(server.url, origin);
const forged = (index: number) => ({ 'X-Forwarded-For': `198.51.100.${index % 250}, 127.0.0.1` });
const countOf = (status: number, answers: { status?: number }[]) =>
  answers.filter((answer) => answer.status === status).length;

it('limits the codes that one client asks for, whatever it forges, and no other client', async () => {
  const answers = await Promise.all(
    times(33, (index) => send(2, pageAt(proxy), forged(index), { email: `maker${index}@example.com` })),
  );
  const refusal = answers.find(({ status }) => status === 429)!;
  expect([countOf(303, answers), countOf(429, answers)]).toEqual([30, 3]);
  expect(refusal.body).toContain('from your network. Try again in 15 minutes.');
  expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
  expect((await send(3, pageAt(proxy), {}, { email: 'neighbour@example.com' })).status).toBe(303);
});

it('limits the codes sent to one address, however it is typed and whoever asks', async () => {
  const answers = await Promise.all(
    times(12, (index) =>
      send(10 + index, pageAt(proxy), {}, { email: `${' '.repeat(index)}Busy@example.com` }),
    ),
  );
  expect(server.mails.filter(({ to }) => to === 'busy@example.com')).toHaveLength(10);
  expect(answers.find(({ status }) => status === 429)!.body).toContain('sent to this address');
});

it('limits the codes that one client tries', async () => {
  const page = pageAt(proxy).replace('/authorize', '/code');
  const answers = await Promise.all(times(62, (index) => send(4, page, forged(index), { code: '123456' })));
  expect(countOf(429, answers)).toBe(2);
});

it('ignores X-Forwarded-For from a client that comes directly', async () => {
  const answers = await Promise.all(
    times(305, (index) => send(5, `${direct}/sync`, { 'X-Forwarded-For': `198.51.100.${index % 250}` })),
  );
  expect([countOf(401, answers), countOf(429, answers)]).toEqual([300, 5]);
});

it('gives each device its own large allowance, even on a network that is being refused', async () => {
  const call = (token: string) => send(6, `${proxy}/sync`, { Authorization: `Bearer ${token}` });
  expect(countOf(429, await Promise.all(times(301, (index) => call(`guess${index}`))))).toBe(1);

  const [phone, tablet] = [await server.signIn('fast@example.com'), await server.signIn('fast@example.com')];
  expect(countOf(200, await Promise.all(times(400, () => call(phone.token))))).toBe(400);
  expect((await call(tablet.token)).headers).toMatchObject({
    'ratelimit-policy': '12000;w=60',
    'ratelimit-remaining': '11999',
  });
});
