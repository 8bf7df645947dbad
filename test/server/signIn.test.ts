import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createSyncServer } from '@/adapters/syncServer';

import { signInAttempt, startTestServer, type TestServer } from '../support/server';
import { project } from './records';

let server: TestServer;
let people = 0;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function mailed(changes = {}, email = `maker${++people}@example.com`) {
  const attempt = signInAttempt(server.url, changes);
  await attempt.sendCode(email);
  const code = await server.codeFor(email);
  return { ...attempt, email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function expectRefusal(answer: Promise<Response>, status: number, cause: string) {
  const response = await answer;
  expect(await response.text()).toContain(cause);
  expect(response.status).toBe(status);
}

function age(table: string, minutes: number) {
  new Sqlite(server.settings.DATABASE_PATH)
    .exec(`UPDATE ${table} SET expires_at = expires_at - ${minutes * 60_000}`)
    .close();
}

describe('the mailed code', () => {
  it('works once, and returns to the app with its state', async () => {
    const attempt = await mailed({ redirect_uri: 'hookrow://signed-in', state: 'a&b=<c>' });
    const link = new URL((await attempt.enterCode(attempt.code)).headers.get('Location')!);
    expect(link.href).toMatch(/^hookrow:\/\/signed-in\?code=[\w-]{43}&/);
    expect(link.searchParams.get('state')).toBe('a&b=<c>');
    await expectRefusal(attempt.enterCode(attempt.code), 400, 'was used or has expired');
  });

  it.each([
    ['spaces', (code: string) => ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`],
    ['a dash and an invisible mark', (code: string) => `\u200e${code.slice(0, 3)}-${code.slice(3)}`],
    ['full-width digits', (code: string) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[+digit]!)],
  ])('may be pasted with %s', async (_what, pasted) => {
    const attempt = await mailed();
    expect((await attempt.enterCode(pasted(attempt.code))).status).toBe(303);
  });

  it('works on the fifth try, and a slip that is not six digits costs none', async () => {
    const attempt = await mailed();
    for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await expectRefusal(attempt.enterCode(attempt.wrongCode), 400, `${left} left`);
    }
    await expectRefusal(attempt.enterCode('12345'), 400, 'six digits');
    expect((await attempt.enterCode(attempt.code)).status).toBe(303);
  });

  it('fails after five wrong tries', async () => {
    const attempt = await mailed();
    await Promise.all([1, 2, 3, 4, 5].map(() => attempt.enterCode(attempt.wrongCode)));
    await expectRefusal(attempt.enterCode(attempt.code), 400, 'Too many wrong tries');
  });

  it('expires after ten minutes', async () => {
    const [early, late] = [await mailed(), await mailed()];
    age('mailed_codes', 9);
    expect((await early.enterCode(early.code)).status).toBe(303);
    age('mailed_codes', 1);
    await expectRefusal(late.enterCode(late.code), 400, 'That code has expired');
  });

  it('belongs to the sign-in that asked for it', async () => {
    const mine = await mailed();
    await expectRefusal(signInAttempt(server.url).enterCode(mine.code), 400, 'was used or has expired');
    await mailed({}, mine.email);
    expect((await mine.enterCode(mine.code)).status).toBe(303);
  });

  it('does not prove an address typed after it was sent', async () => {
    const attempt = await mailed();
    await attempt.sendCode('someone.else@example.com');
    await expectRefusal(attempt.enterCode(attempt.code), 400, 'isn’t right');
  });
});

describe('the address', () => {
  it('is trimmed and lower-cased', async () => {
    expect((await server.signIn(" O'Hook+Yarn@Example.COM ")).email).toBe("o'hook+yarn@example.com");
  });

  it.each([
    '',
    'maker@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    '"><script>alert(1)</script>',
    `${'a'.repeat(250)}@example.com`,
  ])('%j is refused, and stays text', async (typed) => {
    const sent = server.mails.length;
    const response = await signInAttempt(server.url).sendCode(typed);
    const page = await response.text();
    expect(response.status).toBe(400);
    expect(page).toContain('like name@example.com');
    expect(page).not.toContain('<script>alert');
    expect(server.mails).toHaveLength(sent);
  });

  it('gets the same answer whether or not it has an account', async () => {
    await server.signIn('member@example.com');
    const pages = ['member', 'visitor'].map(async (name) => {
      const { sendCode, asked } = signInAttempt(server.url, { state: 'same' });
      const next = (await sendCode(`${name}@example.com`)).headers.get('Location');
      const page = await (await fetch(server.url + next)).text();
      return page.replaceAll(name, '').replaceAll(asked.code_challenge, '');
    });
    expect(await pages[0]).toBe(await pages[1]);
  });

  it('is told when mail fails, which does not use up its allowance', async () => {
    const attempt = signInAttempt(server.url);
    server.refuseMail(true);
    for (let tries = 0; tries < 11; tries++) {
      await expectRefusal(attempt.sendCode('unlucky@example.com'), 503, 'couldn’t send the email');
    }
    server.refuseMail(false);
    expect((await attempt.sendCode('unlucky@example.com')).status).toBe(303);
  });
});

describe('the authorization request', () => {
  it.each<[string, (url: string) => string]>([
    ['redirect_uri', () => 'https://elsewhere.example/signed-in'],
    ['redirect_uri', (url) => `${url}/signed-in/`],
    ['redirect_uri', (url) => `${url}/signed-in?next=x`],
    ['redirect_uri', () => 'http://localhost:8081/signed-in'],
    ['code_challenge', () => ''],
    ['code_challenge_method', () => 'plain'],
    ['response_type', () => 'token'],
    ['client_id', () => 'other'],
    ['state', () => ''],
  ])('is refused at every step for a bad %s', async (name, value) => {
    const attempt = signInAttempt(server.url, { [name]: value(server.url) });
    await expectRefusal(fetch(attempt.pageUrl, { redirect: 'manual' }), 400, `${name}: `);
    await expectRefusal(attempt.sendCode(`maker${++people}@example.com`), 400, `${name}: `);
    await expectRefusal(attempt.enterCode('123456'), 400, `${name}: `);
  });
});

describe('the authorization code', () => {
  const cause = 'wrong, used or expired';

  it('works once', async () => {
    const attempt = await mailed();
    const grant = await attempt.grantFor(attempt.code);
    expect(await (await attempt.redeem(grant)).json()).toEqual({
      token: expect.any(String),
      email: attempt.email,
    });
    await expectRefusal(attempt.redeem(grant), 400, cause);
  });

  it.each(['code_verifier', 'redirect_uri'])('is used up by a try with another %s', async (name) => {
    const attempt = await mailed();
    const grant = await attempt.grantFor(attempt.code);
    const other = name === 'redirect_uri' ? 'hookrow://signed-in' : attempt.asked.code_challenge;
    await expectRefusal(attempt.redeem(grant, { [name]: other }), 400, cause);
    await expectRefusal(attempt.redeem(grant), 400, cause);
  });

  it('needs a verifier, and expires after five minutes', async () => {
    const attempt = await mailed();
    const grant = await attempt.grantFor(attempt.code);
    await expectRefusal(attempt.redeem(grant, { code_verifier: undefined }), 400, 'code_verifier: ');
    age('grants', 5);
    await expectRefusal(attempt.redeem(grant), 400, cause);
  });
});

it('stores no secret as it is, and logs neither secrets nor anything personal', async () => {
  const [waiting, granted, done] = [await mailed(), await mailed(), await mailed()];
  const grant = await granted.grantFor(granted.code);
  const { token } = await (await done.redeem(await done.grantFor(done.code))).json();
  await createSyncServer(server.url, token).push([project({ name: 'Surprise shawl' })]);
  await fetch(`${server.url}/signed-in?code=${grant}`);
  await fetch(`${server.url}/auth/${token}`);
  const headers = { 'Content-Type': 'application/json' };
  await fetch(`${server.url}/auth/session`, { method: 'POST', headers, body: `{"code":${grant}` });
  server.refuseMail(true);
  await done.sendCode('bounced@example.com');
  await server.stop();

  const secrets = [grant, token, done.verifier, waiting.asked.code_challenge];
  const db = new Sqlite(server.settings.DATABASE_PATH);
  const stored = db.serialize().toString('latin1');
  db.close();
  for (const secret of [...secrets, waiting.code]) expect(stored.includes(secret)).toBe(false);

  const lines = server.log().trim().split('\n');
  const logged = JSON.stringify(lines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 })));
  expect(logged).toContain('"route":"/sync/push","status":200');
  expect(logged).toContain('mail was not sent');
  for (const secret of [...secrets, done.code, '@', '?', 'Surprise']) expect(logged).not.toContain(secret);
});
