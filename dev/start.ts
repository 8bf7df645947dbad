import concurrently from 'concurrently';
import { cpSync } from 'node:fs';

import { EXPO_ENV } from '../scripts/expo';

// Expo serves a public folder only from inside the root that it was started in.
cpSync('public', 'dev/public', { recursive: true });

console.log('\nHookrow: http://localhost:8081\n');

concurrently(
  [
    {
      name: 'app',
      command: 'expo start dev --web --localhost --port 8081',
      // Metro cannot serve a lazy chunk from above its root, so development uses one bundle.
      env: { ...EXPO_ENV, BROWSER: 'none', EXPO_NO_METRO_LAZY: '1' },
    },
    { name: 'server', command: 'tsx dev/server/main.ts' },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => (process.exitCode = 1));
