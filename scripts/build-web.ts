import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

import { expoExport, filesIn } from './expo';

const OUT = 'dist/web';
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

expoExport(OUT, ['--platform', 'web'], TREE_SHAKING);

// Compressing for each request would take longer than the download.
for (const file of filesIn(OUT, /\.(js|ttf)$/))
  writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
for (const map of filesIn(OUT, /\.map$/)) rmSync(map);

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
