import type { AuthRequestPromptOptions } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';

export interface SignInPlatform {
  redirectUri: string;
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
  /** Where the sign-in page will show. Call it in the press itself, before anything is awaited. */
  reserveWindow(): { options: AuthRequestPromptOptions; close?(): void };
}

// A session belongs to one device, so it stays out of backups that could move it to another.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const platform: SignInPlatform = {
  redirectUri: 'hookrow://signed-in',
  readSecret: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  writeSecret: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  removeSecret: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
  // The page uses no cookies, and iOS asks no permission for a session that shares none.
  reserveWindow: () => ({ options: { preferEphemeralSession: true } }),
};
