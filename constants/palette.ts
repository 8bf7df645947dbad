import { flavors } from '@catppuccin/palette';

const latte = flavors.latte.colors;
const mocha = flavors.mocha.colors;

// The colours that Latte does not name are its own, darkened until they have a contrast of 4.5 as text.
export const light = {
  accent: latte.mauve.hex,
  onAccent: '#ffffff',
  accentText: '#7531ce',
  /** The accent, thinned over a card. */
  tint: '#e7d7fc',
  page: latte.base.hex,
  sidebar: latte.mantle.hex,
  card: '#ffffff',
  inset: latte.mantle.hex,
  body: latte.text.hex,
  secondary: latte.subtext1.hex,
  outline: latte.overlay1.hex,
  destructive: '#b00d30',
};

export type Palette = typeof light;

export const dark: Palette = {
  accent: mocha.mauve.hex,
  onAccent: mocha.crust.hex,
  accentText: mocha.mauve.hex,
  tint: '#48435f',
  page: mocha.base.hex,
  sidebar: mocha.mantle.hex,
  card: mocha.surface0.hex,
  inset: mocha.surface1.hex,
  body: mocha.text.hex,
  secondary: mocha.subtext1.hex,
  outline: mocha.overlay1.hex,
  destructive: mocha.red.hex,
};

/** Icon badges and marker swatches, the same in light and dark. */
export const hues = {
  mauve: latte.mauve.hex,
  pink: latte.pink.hex,
  red: latte.red.hex,
  peach: latte.peach.hex,
  yellow: latte.yellow.hex,
  green: latte.green.hex,
  teal: latte.teal.hex,
  blue: latte.blue.hex,
};

export const SCRIM = 'rgba(10, 10, 16, 0.55)';
