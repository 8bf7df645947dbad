import { createHash } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { createSignIn } from '@/adapters/signIn';
import { createSyncServer } from '@/adapters/syncServer';

import { signInAttempt, startTestServer, type TestServer } from '../support/server';
import { listen } from './listen';

// The adapter, expo-auth-session and the server are real. The phone's native modules are stood in for.
const phone = vi.hoisted(() => ({
  keychain: new Map<string, string>(),
  link: null as string | null,
  browser: vi.fn<(url: string) => Promise<{ type: string; url?: string }>>(),
}));
vi.stubGlobal('__DEV__', false);
vi.mock('react-native', () => ({ Platform: { select: () => '' } }));
vi.mock('expo-auth-session', () => vi.importActual('expo-auth-session/src/AuthRequest.ts'));
vi.mock('expo-modules-core', () => ({ CodedError: class extends Error {} }));
vi.mock('expo-linking', () => ({ getLinkingURL: () => phone.link }));
vi.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: () => ({ type: 'failed' }),
  openAuthSessionAsync: phone.browser,
}));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(bytes),
  digestStringAsync: async (algorithm: string, text: string) =>
    createHash(algorithm).update(text).digest('base64'),
}));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
}));

const EMAIL = 'maker@example.com';
let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(() => {
  phone.keychain.clear();
  phone.link = null;
  phone.browser
    .mockReset()
    .mockImplementation(async (page) => ({ type: 'success', url: await fillIn(page) }));
});

async function fillIn(page: string) {
  const person = signInAttempt(server.url, Object.fromEntries(new URL(page).searchParams));
  await person.sendCode(EMAIL);
  return (await person.enterCode(await server.codeFor(EMAIL))).headers.get('Location')!;
}

it('signs in once however often it is pressed, and keeps the session until told to forget it', async () => {
  const signIn = createSignIn(server.url);
  const [session, again] = await Promise.all([signIn.start(), signIn.start()]);
  expect(session).toEqual({ email: EMAIL, token: again?.token });
  expect((await createSyncServer(server.url, session!.token).pull(0)).records).toEqual([]);
  expect(await createSignIn(server.url).stored()).toEqual(session);
  await signIn.forget();
  expect(phone.keychain.size).toBe(0);
});

it('finishes, once, a sign-in during which Android closed the app', async () => {
  const page = await new Promise<string>((opened) => {
    phone.browser.mockImplementation((url) => new Promise(() => opened(url)));
    void createSignIn(server.url).start();
  });
  const relaunched = createSignIn(server.url);
  expect(await relaunched.finishInterrupted()).toBeNull();

  phone.link = await fillIn(page);
  expect(await relaunched.finishInterrupted()).toMatchObject({ email: EMAIL });
  await relaunched.forget();
  expect(await relaunched.finishInterrupted()).toBeNull();
});

it('ignores a link from a sign-in that it did not start', async () => {
  phone.link = await fillIn(signInAttempt(server.url, { redirect_uri: 'hookrow://signed-in' }).pageUrl);
  phone.browser.mockResolvedValue({ type: 'success', url: phone.link });
  const signIn = createSignIn(server.url);
  expect([await signIn.start(), await signIn.finishInterrupted(), await signIn.stored()]).toEqual([
    null,
    null,
    null,
  ]);
});

it('gives null when the person backs out', async () => {
  phone.browser.mockResolvedValue({ type: 'cancel' });
  expect(await createSignIn(server.url).start()).toBeNull();
});

it('says that the server is out of reach, and opens no browser', async () => {
  const unreachable = await listen((request) => request.socket.destroy());
  await expect(createSignIn(unreachable).start()).rejects.toThrow('Can’t reach the server');
  expect(phone.browser).not.toHaveBeenCalled();
});

it('is signed out when the stored session cannot be read', async () => {
  phone.keychain.set('hookrow.session', '{"tok');
  expect(await createSignIn(server.url).stored()).toBeNull();
});
