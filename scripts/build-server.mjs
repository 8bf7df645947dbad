import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';

const OUT = 'dist/server';

await rm(OUT, { recursive: true, force: true });
await build({
  entryPoints: ['server/main.ts'],
  outdir: OUT,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  jsx: 'automatic',
  logLevel: 'info',
});
await cp('server/migrations', `${OUT}/migrations`, { recursive: true });
