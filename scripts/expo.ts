import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Hookrow needs no Expo account or service, so its commands run without a network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function filesIn(folder: string, pattern: RegExp): string[] {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names.filter((name) => pattern.test(name)).map((name) => join(folder, name));
}

export function expoExport(folder: string, options: string[], env: Record<string, string> = {}): void {
  const command = [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', folder];
  execFileSync(process.execPath, [...command, ...options], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, ...env },
  });

  const sources = filesIn(folder, /\.map$/).flatMap(
    (map) => (JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.includes('/app/createApp.tsx'))
    throw new Error('The source maps do not list the app’s files.');
  const stray = sources.find((source) => /^\/(dev|test)\//.test(source));
  if (stray) throw new Error(`${stray} is in a production bundle.`);
}
