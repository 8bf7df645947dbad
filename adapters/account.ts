// Load this module only with `import()`. Expo moves what two lazy modules share back into the first web load,
// so everything that needs axios or expo-auth-session is behind this one.
export { openSignInPage, redeem } from './signInFlow';
export { createSyncServer } from './syncServer';
