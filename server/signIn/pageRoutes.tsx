import { Router, urlencoded, type Request, type RequestHandler, type Response } from 'express';
import { MemoryStore } from 'express-rate-limit';
import createError from 'http-errors';
import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Services } from '../app';
import { answerFailures } from '../failures';
import { HOUR, limit, MINUTE } from '../rateLimits';
import { parse } from '../requests';
import { randomCode, type Verdict } from './codes';
import { toHtml } from './html';
import { CodePage, EmailPage, ProblemPage, type Links } from './pages';
import { codeIn, emailIn, typedIn } from './typed';

/** The sign-in page. The app's authorization request travels with it, from step to step, in the query. */
export function pageRoutes({ codes, mailer, log }: Services, redirectUris: string[]): Router {
  const authorization = z.object({
    client_id: z.literal('hookrow'),
    redirect_uri: z.enum(redirectUris, 'This is not one of the app’s addresses.'),
    response_type: z.literal('code'),
    code_challenge: z.string().regex(/^[\w-]{43}$/, 'This is not a SHA-256 hash in base64url.'),
    code_challenge_method: z.literal('S256'),
    state: z.string().min(1).max(500),
  });

  function signInOf(request: Request): z.infer<typeof authorization> & { links: Links } {
    const asked = parse(authorization, request.query);
    const query = new URLSearchParams(asked);
    return { ...asked, links: { email: `/auth/authorize?${query}`, code: `/auth/code?${query}` } };
  }

  function showEmailForm(response: Response, error?: string): void {
    const { code_challenge, links } = signInOf(response.req);
    const sentTo = codes.sentTo(code_challenge);
    const email = typedIn(response.req, 'email') ?? sentTo;
    const hasCode = sentTo !== undefined;
    show(response, <EmailPage links={links} email={email} hasCode={hasCode} error={error} />);
  }

  function showCodeForm(response: Response, error?: string): void {
    const { code_challenge, links } = signInOf(response.req);
    const email = codes.sentTo(code_challenge);
    if (!email) return showEmailForm(response, 'That code was used or has expired. Send a new one.');
    const isResent = 'resent' in response.req.query;
    const code = typedIn(response.req, 'code');
    show(response, <CodePage links={links} email={email} code={code} isResent={isResent} error={error} />);
  }

  // Each code allows five guesses, so the limits on an address are what keeps its account from being guessed.
  const addressWindows = [
    { windowMs: HOUR, limit: 10, store: new MemoryStore() },
    { windowMs: 24 * HOUR, limit: 20, store: new MemoryStore() },
  ];
  const limitSends = [
    limit('Too many codes were asked for from your network.', { windowMs: 15 * MINUTE, limit: 30 }),
    ...addressWindows.map((window) =>
      limit('Too many codes were sent to this address.', { ...window, keyGenerator: emailIn }),
    ),
  ];
  const limitGuesses = limit('Too many tries from your network.', { windowMs: 15 * MINUTE, limit: 60 });

  const sendCode: RequestHandler = async (request, response) => {
    const { code_challenge, links } = signInOf(request);
    const email = emailIn(request);
    const code = randomCode();
    const isResent = codes.sentTo(code_challenge) === email;
    if (!(await mailer.sendCode(email, code))) {
      await Promise.all(addressWindows.map(({ store }) => store.decrement(email)));
      const error = 'We couldn’t send the email. Check the address, or try again in a few minutes.';
      return showEmailForm(response.status(503), error);
    }
    codes.keep(code_challenge, email, code);
    // A phone may reload the page when the person comes back from their mail. That must not send another code.
    response.redirect(303, isResent ? `${links.code}&resent` : links.code);
  };

  const checkCode: RequestHandler = (request, response) => {
    const { code_challenge, redirect_uri, state } = signInOf(request);
    const verdict = codes.check(code_challenge, codeIn(request), redirect_uri);
    if (verdict.is !== 'right') throw createError(400, explain(verdict));
    response.redirect(303, `${redirect_uri}?${new URLSearchParams({ code: verdict.grant, state })}`);
  };

  const form = urlencoded({ limit: 10_000 });
  return Router()
    .get('/auth/authorize', (_request, response) => showEmailForm(response))
    .post('/auth/authorize', form, limitSends, sendCode, answerFailures(log, showEmailForm))
    .get('/auth/code', (_request, response) => showCodeForm(response))
    .post('/auth/code', form, limitGuesses, checkCode, answerFailures(log, showCodeForm))
    .use(answerFailures(log, (response, cause) => show(response, <ProblemPage cause={cause} />)));
}

function show(response: Response, page: ReactElement): void {
  response.send(toHtml(page));
}

function explain(verdict: Exclude<Verdict, { is: 'right' }>): string {
  if (verdict.is === 'expired') return 'That code has expired. Ask for a new one below.';
  if (verdict.triesLeft === 0) return 'Too many wrong tries. Ask for a new code below.';
  return `That code isn’t right. You have ${verdict.triesLeft} ${verdict.triesLeft > 1 ? 'tries' : 'try'} left.`;
}
