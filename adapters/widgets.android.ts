import AsyncStorage from '@react-native-async-storage/async-storage';
import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { Widgets, WidgetSnapshot } from '@/core/ports/widgets';
import { androidWidget } from '@/widgets/AndroidWidget';
import { contentOf } from '@/widgets/content';

const SMALL = 'TodaySmall';
const MEDIUM = 'TodayMedium';
// Outside the `hookrow/` keys, which are read as records.
const SNAPSHOT_KEY = 'widget-snapshot';

function render(json: string, { widgetName, width, height }: WidgetInfo): WidgetRepresentation {
  return androidWidget(contentOf(JSON.parse(json) as WidgetSnapshot | null), {
    width,
    height,
    fontScale: PixelRatio.getFontScale(),
    withInstruction: widgetName === MEDIUM,
  });
}

/** Call it at module level: Android runs the task with the app closed, when no component mounts. */
export function createWidgets(): Widgets | undefined {
  let latest = '';
  let running = Promise.resolve();
  let waiting: Promise<void> | undefined;

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const stored = await AsyncStorage.getItem(SNAPSHOT_KEY);
    renderWidget(render(latest || stored || 'null', widgetInfo));
  });

  async function draw(): Promise<void> {
    waiting = undefined;
    const json = latest;
    await Promise.all([
      AsyncStorage.setItem(SNAPSHOT_KEY, json),
      ...[SMALL, MEDIUM].map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget: (info) => render(json, info) }),
      ),
    ]);
  }

  return {
    // Each draw writes two PNGs a widget, so all that arrives during one draw shares the next.
    show(snapshot) {
      latest = JSON.stringify(snapshot);
      waiting ??= running.then(draw, draw);
      running = waiting;
      return waiting;
    },
  };
}
