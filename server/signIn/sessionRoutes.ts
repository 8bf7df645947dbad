import { json, Router } from 'express';
import createError from 'http-errors';
import { z } from 'zod';

import type { Services } from '../app';
import { accountOf, parseJson, tokenOf } from '../requests';

const sessionBody = z.object({
  code: z.string(),
  code_verifier: z.string().min(43).max(128),
  redirect_uri: z.string(),
});

export function sessionRoutes({ accounts, codes, heldPulls }: Services): Router {
  return Router()
    .post('/auth/session', json({ limit: 10_000 }), (request, response) => {
      const body = parseJson(sessionBody, request);
      const email = codes.redeem(body.code, body.code_verifier, body.redirect_uri);
      if (!email) {
        throw createError(
          400,
          'The code is wrong, used or expired, or has another code_verifier or redirect_uri.',
        );
      }
      response.json(accounts.signIn(email));
    })
    .delete('/auth/session', (request, response) => {
      const account = accountOf(request, accounts);
      accounts.signOut(tokenOf(request));
      heldPulls.release(account.id);
      response.json({ deleted: true });
    })
    .delete('/auth/account', (request, response) => {
      const account = accountOf(request, accounts);
      accounts.remove(account);
      heldPulls.release(account.id);
      response.json({ deleted: true });
    });
}
