import { flavors } from '@catppuccin/palette';
import { expect, test } from 'vitest';

import { dark, hues, light } from '@/constants/palette';

test.each([
  ['latte', { ...light, ...hues }, ['onAccent', 'accentText', 'tint', 'card', 'destructive']],
  ['mocha', dark, ['tint']],
] as const)('the colours are Catppuccin %s, but for the app’s own', (flavour, colours, own) => {
  const official = flavors[flavour].colorEntries.map(([, { hex }]) => hex);
  expect(Object.entries(colours).flatMap(([name, hex]) => (official.includes(hex) ? [] : name))).toEqual(own);
});
