import { createWidget } from 'expo-widgets';

import { dark, light } from '@/constants/palette';
import type { Widgets } from '@/core/ports/widgets';
import { contentOf } from '@/widgets/content';
import { IosWidget } from '@/widgets/IosWidget';

export function createWidgets(): Widgets | undefined {
  const widget = createWidget('Today', IosWidget);
  return {
    async show(snapshot) {
      widget.updateSnapshot({ content: contentOf(snapshot), palettes: { light, dark } });
    },
  };
}
