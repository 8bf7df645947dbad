import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import createError from 'http-errors';
import type { Logger } from 'pino';

import type { Accounts } from './accounts';
import { answerFailures } from './failures';
import { isLocalProxy, limitCalls } from './rateLimits';
import type { Settings } from './settings';
import type { Codes } from './signIn/codes';
import type { Mailer } from './signIn/mailer';
import { pageAssets } from './signIn/pageAssets';
import { pageRoutes } from './signIn/pageRoutes';
import { sessionRoutes } from './signIn/sessionRoutes';
import type { HeldPulls } from './sync/heldPulls';
import type { Ledgers } from './sync/ledgers';
import { syncRoutes } from './sync/routes';
import { securityHeaders, webApp } from './web';

const API_PATHS = ['/auth', '/sync', '/health'];

export interface Services {
  accounts: Accounts;
  codes: Codes;
  ledgers: Ledgers;
  heldPulls: HeldPulls;
  mailer: Mailer;
  log: Logger;
  /** Throws if the database cannot be read. */
  checkHealth(): void;
}

/** What it takes to serve a web app that lives on another origin. */
export interface Additions {
  redirectUris?: string[];
  middleware?: RequestHandler[];
}

export function createApp(services: Services, settings: Settings, additions: Additions): Express {
  const { redirectUris: addedUris = [], middleware = [] } = additions;
  const redirectUris = [`${settings.PUBLIC_URL}/signed-in`, 'hookrow://signed-in', ...addedUris];

  return express()
    .set('trust proxy', isLocalProxy)
    .disable('etag')
    .use(logRequests(services.log), securityHeaders(redirectUris), compression(), ...middleware)
    .use(pageAssets())
    .use(API_PATHS, neverCache, limitCalls(services.accounts))
    .use(syncRoutes(services), sessionRoutes(services), pageRoutes(services, redirectUris))
    .get('/health', (_request, response) => {
      services.checkHealth();
      response.json({ status: 'ok' });
    })
    .use(API_PATHS, notFound)
    .use(webApp(settings.WEB_DIR), notFound)
    .use(answerFailures(services.log, (response, error) => response.json({ error })));
}

const neverCache: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const notFound: RequestHandler = (request, _response, next) =>
  next(createError(404, `There is nothing to ${request.method} at this address.`));

/** Logs the route that matched, never the address asked for, whose query may hold a code. */
function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - start);
      log.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, ms },
        'request',
      );
    });
    next();
  };
}
