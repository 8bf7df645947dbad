import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Session } from '@/core/ports/sync';
import { startInbox, type Mail } from '@/dev/server/inbox';
import { scripts } from '@/package.json';

const ROOT = join(__dirname, '../..');
const FROM_SOURCE = ['--import', 'tsx', 'server/main.ts'];

type Settings = Record<string, string | undefined>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs the server's command line to its end, with only these settings. Rejects with `code` and `stderr`. */
export function runServerCommand(args: string[], settings: Settings) {
  const env = settings as NodeJS.ProcessEnv;
  return promisify(execFile)(process.execPath, [...FROM_SOURCE, ...args], {
    cwd: ROOT,
    env,
    timeout: 30_000,
  });
}

/**
 * The real server in a process of its own, on a temporary SQLite file and with a real SMTP inbox.
 * `built` runs dist/server as `npm start` does, instead of the source.
 */
export async function startTestServer({ webDir, built }: { webDir?: string; built?: boolean } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'hookrow-'));
  const mails: Mail[] = [];
  let refusesMail = false;
  const inbox = await startInbox((mail) => {
    if (refusesMail) throw new Error(`No mailbox for ${mail.to}`);
    mails.push(mail);
  });
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const settings = {
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_PATH: join(folder, 'hookrow.sqlite'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Hookrow <hookrow@example.com>',
    WEB_DIR: webDir ?? join(folder, 'web'),
  };
  let child: ChildProcess;
  let closed: Promise<unknown[]>;
  let log = '';
  const read = new Set<Mail>();

  async function start() {
    const options = {
      cwd: ROOT,
      env: { PATH: process.env.PATH, ...settings } as Settings as NodeJS.ProcessEnv,
    };
    child = built
      ? spawn(scripts.start, { ...options, shell: true })
      : spawn(process.execPath, FROM_SOURCE, options);
    closed = once(child, 'close');
    const kill = () => child.kill('SIGKILL');
    process.once('exit', kill);
    await new Promise<void>((resolve, reject) => {
      child.stderr!.on('data', (text) => (log += text));
      child.stdout!.on('data', (text) => {
        log += text;
        if (text.includes('"listening"')) resolve();
      });
      void closed.then(() => {
        process.off('exit', kill);
        reject(new Error(`The server did not start:\n${log.slice(-2000)}`));
      });
    });
  }

  /** Resolves with the exit code. The data and the port are kept for `start`. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return (await closed)[0];
  }

  /** The newest code mailed to an address since the last call, waiting for one if need be. */
  async function codeFor(email: string) {
    for (const deadline = Date.now() + 10_000; Date.now() < deadline;) {
      const unread = mails.filter((mail) => mail.to === email.trim().toLowerCase() && !read.has(mail));
      unread.forEach((mail) => read.add(mail));
      if (unread.length > 0) return unread.at(-1)!.code!;
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    throw new Error(`No code was mailed to ${email}`);
  }

  await start();
  return {
    url,
    folder,
    settings,
    mails,
    start,
    stop,
    codeFor,
    pid: () => child.pid!,
    log: () => log,
    refuseMail: (refuse: boolean) => void (refusesMail = refuse),

    /** The whole sign-in over HTTP and SMTP. An address may be sent ten codes an hour. */
    async signIn(email: string): Promise<Session> {
      const attempt = signInAttempt(url);
      await attempt.sendCode(email);
      const response = await attempt.redeem(await attempt.grantFor(await codeFor(email)));
      if (!response.ok) throw new Error(await response.text());
      return response.json();
    },

    /** Resolves with the backup's file. */
    async backup() {
      const file = join(folder, `backup-${randomBytes(4).toString('hex')}.sqlite`);
      await runServerCommand(['backup', file], settings);
      return file;
    },

    /** Stops the server, restores and starts it again. Sessions go on working. */
    async restore(file: string) {
      await stop();
      await runServerCommand(['restore', file], settings).finally(start);
    },

    async close() {
      await stop('SIGKILL');
      await inbox.close();
      await rm(folder, { recursive: true });
    },
  };
}

/** The steps of one sign-in. It poses as a new client behind the proxy, so that tests share no rate limit. */
export function signInAttempt(url: string, changes: Record<string, string> = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const asked = {
    client_id: 'hookrow',
    redirect_uri: `${url}/signed-in`,
    response_type: 'code',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    state: randomBytes(8).toString('hex'),
    ...changes,
  };
  const query = new URLSearchParams(asked);
  const client = { 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` };
  const submit = (path: string, form: Record<string, string>) =>
    fetch(`${url}${path}?${query}`, {
      method: 'POST',
      headers: client,
      body: new URLSearchParams(form),
      redirect: 'manual',
    });

  return {
    asked,
    verifier,
    pageUrl: `${url}/auth/authorize?${query}`,
    sendCode: (email: string) => submit('/auth/authorize', { email }),
    enterCode: (code: string) => submit('/auth/code', { code }),
    async grantFor(code: string) {
      const response = await submit('/auth/code', { code });
      if (response.status !== 303) throw new Error(await response.text());
      return new URL(response.headers.get('Location')!).searchParams.get('code')!;
    },
    redeem: (grant: string, body: object = {}) =>
      fetch(`${url}/auth/session`, {
        method: 'POST',
        headers: { ...client, 'Content-Type': 'application/json' },
        body: JSON.stringify({
          code: grant,
          code_verifier: verifier,
          redirect_uri: asked.redirect_uri,
          ...body,
        }),
      }),
  };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
