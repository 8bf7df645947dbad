import { json, Router, type RequestHandler } from 'express';
import createError from 'http-errors';
import { z } from 'zod';

import { isUpToDate } from '@/core/exchange';
import { MAX_PUSH_BYTES, PAGE_SIZE } from '@/core/limits';

import type { Services } from '../app';
import { accountOf, parse, parseJson } from '../requests';

/** Well within the 15 s after which a device gives up on a call. */
const MAX_WAIT_SECONDS = 10;

const wholeNumber = z
  .string()
  .regex(/^\d{1,15}$/, 'This must be a whole number, 0 or more.')
  .transform(Number);
const pullQuery = z.object({
  since: wholeNumber.default(0),
  wait: wholeNumber.pipe(z.number().max(MAX_WAIT_SECONDS)).default(0),
});
const pushBody = z.object({ records: z.array(z.unknown()) });

export function syncRoutes({ accounts, ledgers, heldPulls }: Services): Router {
  const refuseStrangers: RequestHandler = (request, _response, next) => {
    accountOf(request, accounts);
    next();
  };

  return Router()
    .get('/sync', async (request, response) => {
      const account = accountOf(request, accounts);
      const { since, wait } = parse(pullQuery, request.query);
      if (wait > 0 && isUpToDate(account, since)) await heldPulls.hold(account.id, wait, response);
      if (!response.closed) response.json(ledgers.pull(accountOf(request, accounts), since));
    })
    .post('/sync/push', refuseStrangers, json({ limit: MAX_PUSH_BYTES }), (request, response) => {
      const account = accountOf(request, accounts);
      const { records } = parseJson(pushBody, request);
      if (records.length > PAGE_SIZE) {
        throw createError(413, `This push has ${records.length} records. The limit is ${PAGE_SIZE}.`);
      }
      response.json(ledgers.push(account, records));
      heldPulls.release(account.id);
    });
}
