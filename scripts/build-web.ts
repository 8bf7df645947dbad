import { generateSW } from 'workbox-build';

import { expoExport } from './expo';

const OUT = 'dist/web';

expoExport('--platform', 'web', '--output-dir', OUT);

void generateSW({
  globDirectory: OUT,
  globPatterns: ['**/*.{html,js,ttf,png,ico,webmanifest}'],
  // The fonts are exported under assets/node_modules, which Workbox would leave out.
  globIgnores: [],
  swDest: `${OUT}/sw.js`,
  // The sign-in page and the API are the server's, and must never be answered with the app.
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [/^\/(project\/[^/]*|settings|new|signed-in)?(\?.*)?$/],
  maximumFileSizeToCacheInBytes: 5_000_000,
  inlineWorkboxRuntime: true,
  skipWaiting: true,
  clientsClaim: true,
  sourcemap: false,
});
