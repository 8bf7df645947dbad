import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { describe, expect, test } from 'vitest';

import { compileAdapter } from './phone';
import { bare, blanket, blanketLink, longest } from './snapshots';

const LIBRARY = './node_modules/expo-widgets';
const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryRectangular',
  'accessoryCircular',
  'accessoryInline',
];

const startApp = await compileAdapter('ios', ['expo', '@expo/ui']);

// The extension's runtime, put together as the library's metro.config.js does it.
const runtime = await build({
  entryPoints: [`${LIBRARY}/bundle/index.ts`],
  bundle: true,
  write: false,
  jsx: 'automatic',
  format: 'iife',
  tsconfigRaw: {},
  plugins: [
    {
      name: 'stubs',
      setup(bundler) {
        bundler.onResolve({ filter: /^(expo|react)\b/ }, ({ path }) => ({ path, namespace: 'stub' }));
        bundler.onLoad({ filter: /^react-native[/-]/, namespace: 'stub' }, () => ({
          contents: 'module.exports = {}',
        }));
        bundler.onLoad({ filter: /./, namespace: 'stub' }, ({ path }) => ({
          contents: `module.exports = require('./${path.replace('react/', '')}-stub')`,
          resolveDir: `${LIBRARY}/bundle`,
        }));
      },
    },
  ],
});
const extension = createContext();
runInContext(runtime.outputFiles[0]!.text, extension);

/** What the app leaves in the app group for the extension. */
async function share(snapshot: typeof blanket | null) {
  const shared = { name: '', layout: '', props: {} };
  class Widget {
    constructor(name: string, layout: string) {
      Object.assign(shared, { name, layout });
    }
    updateTimeline([entry]: [{ props: object }]) {
      shared.props = entry.props;
    }
  }
  await startApp({ expo: { requireNativeModule: () => ({ Widget }) } }).show(snapshot);
  return shared;
}

const flatten = (view: any): any[] => (view ? [view, ...[view.props.children].flat().flatMap(flatten)] : []);

function render(
  { layout, props }: { layout: string; props: object },
  widgetFamily: string,
  environment = {},
) {
  extension.__expoWidgetLayout = runInContext(`(${layout})`, extension);
  const views = flatten(
    extension.__expoWidgetRender(props, {
      widgetFamily,
      colorScheme: 'light',
      widgetRenderingMode: widgetFamily.startsWith('system') ? 'fullColor' : 'vibrant',
      widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
      ...environment,
    }),
  );
  return {
    views,
    texts: views.flatMap((view) => view.props.text ?? []),
    progress: views.flatMap((view) => view.props.value ?? []),
    modifiers: (type: string) =>
      views.flatMap((view) => view.props.modifiers ?? []).filter(({ $type }) => $type === type),
  };
}

test.each([
  ['systemSmall', ['TODAY', 'Baby blanket', 'Row 45', 'Repeat 11 of 30', '38%'], [0.38]],
  [
    'systemMedium',
    ['TODAY', 'Baby blanket', 'Row 45', 'Repeat 11 of 30', '38%', blanket.instruction],
    [0.38],
  ],
  ['accessoryRectangular', ['Baby blanket', 'Row 45', '38%'], [0.38]],
  ['accessoryCircular', ['45', '38%'], [0.38]],
  ['accessoryInline', ['Row 45 · 38%'], []],
])('%s shows the project', async (family, texts, progress) => {
  expect(render(await share(blanket), family)).toMatchObject({ texts, progress });
});

describe.each(FAMILIES)('%s', (family) => {
  test('opens the project, and names it to a screen reader', async () => {
    const { modifiers } = render(await share(blanket), family);
    expect(modifiers('widgetURL')).toMatchObject([{ url: blanketLink }]);
    expect(modifiers('accessibilityLabel')[0].label).toMatch(/^Baby blanket, row 45, 38%, Repeat 11 of 30/);
  });

  test('with no project, offers to start one', async () => {
    const { texts, modifiers } = render(await share(null), family);
    expect(texts).toEqual(['Start a project']);
    expect(modifiers('widgetURL')).toMatchObject([{ url: 'hookrow://new' }]);
  });

  test('with no target, shows a dash and no empty line', async () => {
    const { texts } = render(await share(bare), family);
    expect(texts.at(-1)).toMatch(/—$/);
    expect(texts).not.toContain('');
  });

  test('uses only views that the extension can draw', async () => {
    const swift = readFileSync(`${LIBRARY}/ios/Widgets/DynamicView.swift`, 'utf8');
    for (const snapshot of [blanket, null]) {
      for (const { type } of render(await share(snapshot), family).views)
        expect(swift).toContain(`case "${type}":`);
    }
  });
});

test('the largest row may shrink, while the longest texts are limited in lines', async () => {
  const { views } = render(await share(longest), 'systemMedium');
  const modifiersOver = (text: string) =>
    views
      .filter((view) => flatten(view).some(({ props }) => props.text === text))
      .flatMap((view) => view.props.modifiers ?? []);
  expect(modifiersOver('Row 999999')).toContainEqual({ $type: 'minimumScaleFactor', factor: 0.3 });
  expect(modifiersOver(longest.name)).toContainEqual({ $type: 'lineLimit', limit: 1 });
  expect(modifiersOver(longest.instruction)).toContainEqual({ $type: 'lineLimit', limit: 7 });
});

test.each([
  ['light', '#ffffff'],
  ['dark', '#313244'],
])('the %s card has its colour on iOS 17 and on iOS 16', async (colorScheme, color) => {
  const shared = await share(blanket);
  const ios17 = render(shared, 'systemSmall', { colorScheme });
  const ios16 = render(shared, 'systemSmall', { colorScheme, widgetContentMargins: undefined });
  expect(ios17.modifiers('containerBackground')).toMatchObject([{ style: { color }, container: 'widget' }]);
  expect(ios16.modifiers('background')).toMatchObject([{ style: { color } }]);
  expect(ios16.modifiers('padding')).toMatchObject([{ all: 16 }]);
});

test('on a tinted home screen the well is translucent, so its text still shows', async () => {
  const { modifiers } = render(await share(blanket), 'systemMedium', { widgetRenderingMode: 'accented' });
  expect(modifiers('background')).toMatchObject([{ style: { color: '#ffffff26' } }]);
});

test("WidgetKit's placeholder, which has no props, renders", async () => {
  expect(render({ ...(await share(null)), props: {} }, 'systemSmall').texts).toEqual(['Hookrow']);
});

test.each([bare, null])(
  'the Today widget is sent no null, which UserDefaults refuses (%#)',
  async (snapshot) => {
    const values = (value: unknown): unknown[] =>
      value && typeof value === 'object' ? Object.values(value).flatMap(values) : [value];
    const { name, props } = await share(snapshot);
    expect(name).toBe('Today');
    for (const value of values(props)) expect(['string', 'number']).toContain(typeof value);
  },
);
