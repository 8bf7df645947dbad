import { build } from 'esbuild';
import { createRequire } from 'node:module';
import { runInNewContext } from 'node:vm';

import type { Widgets } from '@/core/ports/widgets';

const require = createRequire(import.meta.url);
const babel = require('@babel/core');

/**
 * Compiles a platform's adapter with Expo's Babel preset, together with its widget library's JavaScript.
 * Each call of the result is a fresh start of the app, with only the `native` modules stood in for.
 */
export async function compileAdapter(platform: 'ios' | 'android', native: string[]) {
  const { outputFiles } = await build({
    entryPoints: [`adapters/widgets.${platform}.ts`],
    bundle: true,
    write: false,
    format: 'cjs',
    external: native,
    resolveExtensions: [`.${platform}.js`, '.tsx', '.ts', '.js'],
    plugins: [
      {
        name: 'babel',
        setup: (bundler) =>
          bundler.onLoad({ filter: /\.tsx$/ }, ({ path }) => ({
            contents: babel.transformFileSync(path, {
              presets: ['babel-preset-expo'],
              caller: { name: 'metro', platform, engine: 'hermes', isDev: false, supportsStaticESM: true },
            }).code,
          })),
      },
    ],
  });

  return (modules: Record<string, unknown>) => {
    const module = { exports: {} as { createWidgets(): Widgets } };
    runInNewContext(outputFiles[0]!.text, { module, global: {}, require: (name: string) => modules[name] });
    return module.exports.createWidgets();
  };
}
