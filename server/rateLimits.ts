import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type AugmentedRequest, type Options } from 'express-rate-limit';
import createError from 'http-errors';

import type { Accounts } from './accounts';
import { tokenOf } from './requests';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

// Ten taps a second on each of five devices come to 3,600 calls a minute from each, as every tap wakes them all.
const CALLS_A_MINUTE = { session: 12_000, stranger: 300 };

/**
 * Express's `trust proxy`. It believes the last X-Forwarded-For entry, and only from this host: that entry is
 * the proxy's own, while anything before it is the client's to forge.
 */
export function isLocalProxy(address: string, hop: number): boolean {
  return hop === 0 && ['127.0.0.1', '::ffff:127.0.0.1', '::1'].includes(address);
}

/** A limit by client, unless the options give another key. Its refusal is `cause` and the time to wait. */
export function limit(cause: string, options: Partial<Options>): RequestHandler {
  return rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: clientOf,
    handler: (request, _response, next) =>
      next(createError(429, `${cause} Try again in ${waitFor(request)}.`)),
    ...options,
  });
}

/** A session has an allowance of its own, so nobody on the same network can use it up. */
export function limitCalls(accounts: Accounts): RequestHandler {
  const cause = 'Too many requests.';
  const bySession = limit(cause, { windowMs: MINUTE, limit: CALLS_A_MINUTE.session, keyGenerator: tokenOf });
  const byClient = limit(cause, { windowMs: MINUTE, limit: CALLS_A_MINUTE.stranger });
  return (request, response, next) =>
    (accounts.find(tokenOf(request)) ? bySession : byClient)(request, response, next);
}

function clientOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function waitFor(request: Request): string {
  const ms = Number((request as AugmentedRequest).rateLimit?.resetTime) - Date.now();
  const [unit, size] = ms > HOUR ? ['hour', HOUR] : ['minute', MINUTE];
  return Math.max(1, Math.ceil(ms / size)).toLocaleString('en', { style: 'unit', unit, unitDisplay: 'long' });
}
