import { AuthRequest, type AuthRequestPromptOptions } from 'expo-auth-session';

import type { Session } from '@/core/ports/sync';

import { callServer } from './syncServer';

const CLIENT_ID = 'hookrow';

/** What it takes to finish a sign-in, even after the app was closed in the middle of it. */
export interface Attempt {
  redirectUri: string;
  state: string;
  codeVerifier?: string;
}

interface Prompt {
  redirectUri: string;
  options: AuthRequestPromptOptions;
  keep(attempt: Attempt): Promise<void>;
}

/** The link with which the page sent the person back, or null if they closed it. */
export async function openSignInPage(
  serverUrl: string,
  { redirectUri, options, keep }: Prompt,
): Promise<string | null> {
  // Without this, a person with no signal would be left looking at the browser's error page.
  await callServer<{ status: string }>(
    { baseURL: serverUrl, url: '/health' },
    ({ status }) => status === 'ok',
  );

  const discovery = { authorizationEndpoint: new URL('/auth/authorize', serverUrl).href };
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri });
  await request.makeAuthUrlAsync(discovery);
  await keep({ redirectUri, state: request.state, codeVerifier: request.codeVerifier });
  const result = await request.promptAsync(discovery, options);
  return 'url' in result ? result.url : null;
}

/** Trades the link for a session. Null if the link does not answer this attempt. */
export async function redeem(serverUrl: string, attempt: Attempt, link: string): Promise<Session | null> {
  const { redirectUri, state, codeVerifier } = attempt;
  const result = new AuthRequest({ clientId: CLIENT_ID, redirectUri, state }).parseReturnUrl(link);
  if (result.type !== 'success') return null;

  const data = { code: result.params.code, code_verifier: codeVerifier, redirect_uri: redirectUri };
  return callServer<Session>(
    { baseURL: serverUrl, method: 'POST', url: '/auth/session', data },
    ({ token, email }) => typeof token === 'string' && typeof email === 'string',
  );
}
