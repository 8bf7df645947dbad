import { execFileSync } from 'node:child_process';

/** Hookrow needs no Expo account or service, so its commands run without a network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function expoExport(...options: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV },
  });
}
