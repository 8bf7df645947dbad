import { getLinkingURL } from 'expo-linking';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { SyncFailure, type Session, type SignIn } from '@/core/ports/sync';

import type { Attempt } from './signInFlow';
import { platform } from './signInPlatform';

const SESSION_KEY = 'hookrow.session';
const ATTEMPT_KEY = 'hookrow.signInAttempt';
const HANDOVER_MS = 3000;

// On the web the popup ends by loading the app. This hands its link to the tab that opened it, which closes it.
const isPopup = maybeCompleteAuthSession().type === 'success';
// Read before navigation rewrites the address bar.
const launchLink = getLinkingURL();

export function createSignIn(serverUrl: string): SignIn {
  let starting: Promise<Session | null> | undefined;
  let finishing: Promise<Session | null> | undefined;

  async function finish(link: string | null | undefined): Promise<Session | null> {
    const attempt = link && (await read<Attempt>(ATTEMPT_KEY));
    if (!link || !attempt) return null;
    const { redeem } = await loadAccount();
    const session = await redeem(serverUrl, attempt, link).catch(async (error: unknown) => {
      // Only a link that the server never answered is worth another try.
      if (!isOffline(error)) await platform.removeSecret(ATTEMPT_KEY);
      throw error;
    });
    if (!session) return null;
    await platform.writeSecret(SESSION_KEY, JSON.stringify(session));
    await platform.removeSecret(ATTEMPT_KEY);
    return session;
  }

  return {
    stored: () => read<Session>(SESSION_KEY),

    start() {
      // A second press brings the same window forward.
      const { options, close } = platform.reserveWindow();
      const keep = (attempt: Attempt): Promise<void> =>
        platform.writeSecret(ATTEMPT_KEY, JSON.stringify(attempt));
      starting ??= loadAccount()
        .then(({ openSignInPage }) =>
          openSignInPage(serverUrl, { redirectUri: platform.redirectUri, options, keep }),
        )
        // Android can report the browser as closed just before it delivers the link.
        .then((link) => finish(link ?? returnLink()))
        .catch(explain)
        .finally(() => {
          starting = undefined;
          close?.();
        });
      return starting;
    },

    async finishInterrupted() {
      // A popup that is still open after this has lost its tab, and finishes by itself.
      if (isPopup) await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
      if (starting) return null;
      finishing ??= finish(returnLink())
        .catch(explain)
        .finally(() => (finishing = undefined));
      return finishing;
    },

    forget: () => platform.removeSecret(SESSION_KEY),
  };
}

export function loadAccount(): Promise<typeof import('./account')> {
  return import('./account').catch(() => Promise.reject(new SyncFailure('offline')));
}

function returnLink(): string | null | undefined {
  return [getLinkingURL(), launchLink].find((link) => link?.startsWith(`${platform.redirectUri}?`));
}

/** A secret that cannot be read means signing in again, and must not keep the app from opening. */
function read<T>(key: string): Promise<T | null> {
  return platform
    .readSecret(key)
    .then((json) => JSON.parse(json ?? 'null') as T | null)
    .catch(() => null);
}

function isOffline(error: unknown): boolean {
  return error instanceof SyncFailure && error.kind === 'offline';
}

function explain(cause: { code?: string }): never {
  if (cause.code === 'ERR_WEB_BROWSER_BLOCKED') {
    throw new Error('Your browser blocked the sign-in window. Allow pop-ups, then try again.', { cause });
  }
  if (isOffline(cause)) {
    throw new Error('Can’t reach the server. Check your connection, then try again.', { cause });
  }
  throw new Error('Signing in didn’t work. Please try again.', { cause });
}
