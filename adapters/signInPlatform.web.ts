import type { SignInPlatform } from './signInPlatform';

const WINDOW_NAME = 'hookrow-sign-in';
const WIDTH = 480;
const HEIGHT = 680;

export const platform: SignInPlatform = {
  redirectUri: `${location.origin}/signed-in`,
  readSecret: async (key) => localStorage.getItem(key),
  writeSecret: async (key, value) => localStorage.setItem(key, value),
  removeSecret: async (key) => localStorage.removeItem(key),

  // Browsers allow a popup only just after a click. This one opens empty, and the page finds it by its name.
  reserveWindow() {
    const left = window.screenX + (window.outerWidth - WIDTH) / 2;
    const top = window.screenY + (window.outerHeight - HEIGHT) / 2;
    const popup = window.open('', WINDOW_NAME, `width=${WIDTH},height=${HEIGHT},left=${left},top=${top}`);
    popup?.focus();
    return { options: { windowName: WINDOW_NAME }, close: () => popup?.close() };
  },
};
