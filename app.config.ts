import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Hookrow',
  slug: 'hookrow',
  scheme: 'hookrow',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.hookrow', supportsTablet: true },
  android: { package: 'app.hookrow' },
  web: { output: 'single' },
  extra: { serverUrl: process.env.HOOKROW_SERVER_URL },
});
