import { createWidget } from 'expo-widgets';

import { dark, light } from '@/constants/palette';
import type { Widgets } from '@/core/ports/widgets';
import { toGlance } from '@/widgets/glance';
import { IosWidget } from '@/widgets/IosWidget';

export function createWidgets(): Widgets | undefined {
  const widget = createWidget('Today', IosWidget);
  return {
    async show(snapshot) {
      widget.updateSnapshot({ glance: toGlance(snapshot), palettes: { light, dark } });
    },
  };
}
