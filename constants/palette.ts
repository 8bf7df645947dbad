// Catppuccin Latte and Mocha. Their package would add 10 kB to the first load, so a test holds these to it.
// Latte's mauve and red are darkened where they are text, for a contrast of 4.5.
export const light = {
  accent: '#8839ef',
  onAccent: '#ffffff',
  accentText: '#7531ce',
  /** The accent, thinned over a card. */
  tint: '#e7d7fc',
  page: '#eff1f5',
  sidebar: '#e6e9ef',
  card: '#ffffff',
  inset: '#e6e9ef',
  body: '#4c4f69',
  secondary: '#5c5f77',
  outline: '#8c8fa1',
  destructive: '#b00d30',
};

export type Palette = typeof light;

export const dark: Palette = {
  accent: '#cba6f7',
  onAccent: '#11111b',
  accentText: '#cba6f7',
  tint: '#48435f',
  page: '#1e1e2e',
  sidebar: '#181825',
  card: '#313244',
  inset: '#45475a',
  body: '#cdd6f4',
  secondary: '#bac2de',
  outline: '#7f849c',
  destructive: '#f38ba8',
};

/** Icon badges and marker swatches, the same in light and dark. */
export const hues = {
  mauve: '#8839ef',
  pink: '#ea76cb',
  red: '#d20f39',
  peach: '#fe640b',
  yellow: '#df8e1d',
  green: '#40a02b',
  teal: '#179299',
  blue: '#1e66f5',
};

export const SCRIM = 'rgba(10, 10, 16, 0.55)';
