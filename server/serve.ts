import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';

import { createAccounts } from './accounts';
import { createApp, type Additions } from './app';
import { blaming } from './command';
import { openDatabase } from './database';
import type { Settings } from './settings';
import { createCodes } from './signIn/codes';
import { createMailer } from './signIn/mailer';
import { createHeldPulls } from './sync/heldPulls';
import { createLedgers } from './sync/ledgers';

// Longer than proxies keep an idle connection, so that none sends a request down one that is being closed.
const KEEP_ALIVE_MS = 125_000;
const SHUTDOWN_GRACE_MS = 5000;

/** Serves until SIGTERM or SIGINT, then answers the calls in hand and closes the database. */
export async function serve(settings: Settings, additions: Additions = {}): Promise<void> {
  const log = pino({ level: settings.LOG_LEVEL });
  const db = await blaming('DATABASE_PATH cannot be used', () => openDatabase(settings.DATABASE_PATH));
  const heldPulls = createHeldPulls();
  const services = {
    accounts: createAccounts(db),
    codes: createCodes(db),
    ledgers: createLedgers(db),
    mailer: createMailer(settings, log),
    checkHealth: () => db.prepare('SELECT 1 FROM accounts').get(),
    heldPulls,
    log,
  };
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(services, settings, additions));
  const inHand = new Set<ServerResponse>();
  server.on('request', (_request, response) =>
    inHand.add(response.on('close', () => inHand.delete(response))),
  );
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  await blaming('PORT or HOST cannot be used', () =>
    once(server.listen(settings.PORT, settings.HOST), 'listening'),
  );
  log.info({ host: settings.HOST, port: settings.PORT, url: settings.PUBLIC_URL }, 'listening');

  await signalled;
  const closed = once(server.close(), 'close');
  const answered = Promise.all([...inHand].map((response) => once(response, 'close')));
  heldPulls.close();
  await Promise.race([answered, sleep(SHUTDOWN_GRACE_MS, null, { ref: false })]);
  server.closeAllConnections();
  await closed;
  db.close();
  log.info('stopped');
}
