import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { compileAdapter } from './phone';
import { bare, blanket, blanketLink, longest } from './snapshots';

const STORAGE = '@react-native-async-storage/async-storage';
const small = { widgetName: 'TodaySmall', widgetId: 1, width: 160, height: 200 };
const medium = { widgetName: 'TodayMedium', widgetId: 2, width: 330, height: 200 };

const startApp = await compileAdapter('android', ['react-native', STORAGE]);

const flatten = (view: any): any[] => [view.props, ...view.children.flatMap(flatten)];
const texts = (view: unknown) => flatten(view).flatMap(({ text }) => text ?? []);
const find = (view: unknown, text: string) => flatten(view).find((props) => props.text === text);

function start(placed: (typeof small)[], { disk = new Map<string, string>(), fontScale = 1 } = {}) {
  const draws: any[] = [];
  const tasks = new Map();
  const storage = {
    getItem: async (key: string) => disk.get(key) ?? null,
    setItem: vi.fn(async (key: string, value: string) => void disk.set(key, value)),
  };
  const widgets = startApp({
    [STORAGE]: storage,
    'react-native': {
      Platform: { OS: 'android' },
      StyleSheet: { create: (styles: object) => styles },
      PixelRatio: { getFontScale: () => fontScale },
      AppRegistry: { registerHeadlessTask: (name: string, task: () => unknown) => tasks.set(name, task()) },
      NativeModules: {
        AndroidWidget: {
          getWidgetInfo: async (name: string) => placed.filter(({ widgetName }) => widgetName === name),
          drawWidgetById: (trees: object, _name: string, id: number) => draws.push({ id, ...trees }),
        },
      },
    },
  });
  const wake = (info: object) =>
    tasks.get('RNWidgetBackgroundTask')({ ...info, widgetAction: 'WIDGET_UPDATE' });
  return { widgets, draws, storage, disk, wake };
}

async function draw(snapshot: typeof blanket | null, info: typeof small, fontScale = 1) {
  const { widgets, draws } = start([info], { fontScale });
  await widgets.show(snapshot);
  return draws[0];
}

test('each placed widget shows the row and percent, and the medium one the instruction', async () => {
  const { widgets, draws } = start([small, medium]);
  await widgets.show(blanket);
  const figures = ['TODAY', 'Baby blanket', 'Row 45', 'Repeat 11 of 30', '38%'];
  expect(draws.map(({ id, light }) => [id, texts(light)])).toEqual([
    [1, figures],
    [2, [...figures, blanket.instruction]],
  ]);
});

test('the card opens the project, and names it to a screen reader', async () => {
  expect((await draw(blanket, small)).light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: blanketLink },
    accessibilityLabel: 'Baby blanket, row 45, 38%, Repeat 11 of 30',
  });
});

test.each([
  ['light', '#ffffff', '#8839ef'],
  ['dark', '#313244', '#cba6f7'],
])('the %s card has a bar filled to the percent', async (theme, card, accent) => {
  const views = flatten((await draw(blanket, small))[theme]);
  const fill = views.findIndex(({ backgroundColor }) => backgroundColor === accent);
  expect(views[0].backgroundColor).toBe(card);
  expect([views[fill].weight, views[fill + 1].weight]).toEqual([38, 62]);
});

test('with no target it shows a dash and no empty line', async () => {
  expect(texts((await draw(bare, medium)).light)).toEqual(['TODAY', 'Baby blanket', 'Row 0', '—']);
});

test('with no project it offers to start one', async () => {
  const { light } = await draw(null, small);
  expect(texts(light)).toEqual(['+', 'Start a project']);
  expect(light.props.clickActionData).toEqual({ uri: 'hookrow://new' });
});

test('the largest row and whole lines of the longest texts fit, at any size of widget and text', async () => {
  // "Row 999999" and a line, measured in Figtree's own tables as a share of the text size.
  const [ROW_WIDTH, LINE] = [6.117, 1.2];
  const sizes = fc.record({
    width: fc.integer({ min: 250, max: 700 }),
    height: fc.integer({ min: 110, max: 400 }),
    fontScale: fc.constantFrom(0.85, 1, 1.3, 2),
  });
  const linesHeight = (view: unknown) =>
    flatten(view).reduce((sum, { fontSize = 0, maxLines = 0 }) => sum + fontSize * maxLines * LINE, 0);

  await fc.assert(
    fc.asyncProperty(sizes, async ({ fontScale, ...size }) => {
      const { light } = await draw(longest, { ...medium, ...size }, fontScale);
      const [figures, well] = light.children[0].children;
      expect(find(figures, 'Row 999999').fontSize * ROW_WIDTH).toBeLessThan(figures.props.width);
      expect(find(figures, longest.name)).toMatchObject({ maxLines: 1, truncate: 'END' });
      expect(linesHeight(figures)).toBeLessThan(figures.props.height);
      expect(linesHeight(well) + 2 * well.props.padding.top).toBeLessThan(well.props.height);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('woken with the app closed, it draws the last snapshot', async () => {
  const { widgets, disk } = start([]);
  await widgets.show(blanket);
  const closed = start([], { disk });
  await closed.wake(medium);
  expect(closed.draws).toEqual([await draw(blanket, medium)]);
  expect([...disk.keys()]).toEqual(['widget-snapshot']);
});

test.each([[[]], [[blanket, null]]])(
  'woken with no project, it offers to start one (%#)',
  async (history) => {
    const { widgets, disk } = start([]);
    for (const snapshot of history) await widgets.show(snapshot);
    const closed = start([], { disk });
    await closed.wake(small);
    expect(texts(closed.draws[0].light)).toContain('Start a project');
  },
);

test('a burst of counts during a slow draw costs one more draw, of the last count', async () => {
  const { widgets, draws, storage } = start([small]);
  let finishWrite = () => {};
  storage.setItem.mockReturnValueOnce(new Promise((resolve) => (finishWrite = () => resolve(undefined))));
  const shown = [];
  for (let row = 1; row <= 20; row++) {
    shown.push(widgets.show({ ...blanket, row }));
    await setImmediate();
  }
  finishWrite();
  await Promise.all(shown);
  expect(draws.map(({ light }) => texts(light)[2])).toEqual(['Row 1', 'Row 20']);
});

test('a snapshot that cannot be stored is drawn, reported, and stored the next time', async () => {
  const { widgets, draws, storage, disk, wake } = start([small]);
  storage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await expect(widgets.show(blanket)).rejects.toThrow('disk is full');
  await wake(small);
  expect(draws.map(({ light }) => texts(light)[2])).toEqual(['Row 45', 'Row 45']);
  await widgets.show(blanket);
  expect(JSON.parse(disk.get('widget-snapshot')!)).toEqual(blanket);
});

test('the installed library carries the patch that hides its pictures and keeps them upright', () => {
  const java = (name: string) =>
    readFileSync(
      `node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/${name}.java`,
      'utf8',
    );
  expect(java('RNWidget')).toContain('"_" + secret + ".png"');
  expect(java('RNWidgetUtil').match(/isPortrait = isHomeScreenPortrait/g)).toHaveLength(2);
});
