import { Router } from 'express';

import { dark, light, type Palette } from '@/constants/palette';

const FONTS = {
  400: require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  700: require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
};

const fontFace = (weight: string): string =>
  `@font-face { font-family: Figtree; font-weight: ${weight}; font-display: swap; src: url(figtree-${weight}.ttf) }`;

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');

const STYLES = `
${Object.keys(FONTS).map(fontFace).join('\n')}
:root { color-scheme: light dark; ${variables(light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(dark)} } }

* { box-sizing: border-box; margin: 0 }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
body { background: var(--page); color: var(--body); font: 1rem/1.45 Figtree, system-ui, sans-serif }
main { max-width: 27.5rem; margin: 0 auto; padding: clamp(20px, 7vh, 96px) 20px 32px; overflow-wrap: anywhere }
header { display: flex; align-items: center; gap: 12px; font-size: 1.125rem; font-weight: 700 }
img { width: 46px; height: 46px; border-radius: 12px; background: ${light.accent} }
h1 { margin: 24px 0 8px; font-size: 1.75rem; line-height: 1.2 }
p { color: var(--secondary) }
strong { color: var(--body) }
.caption { margin-top: 20px; font-size: 0.8125rem; text-align: center; text-wrap: balance }
.well { margin-top: 20px; padding: 12px 14px; border-radius: 12px; background: var(--inset); font-size: 0.8125rem }

label { display: block; margin: 24px 4px 6px; color: var(--secondary); font-size: 0.8125rem; font-weight: 700 }
input { width: 100%; min-height: 54px; padding: 8px 16px; border: 1px solid var(--outline); border-radius: 16px; background: var(--card); color: inherit; font: inherit }
input:focus-visible { outline-offset: -1px }
input[aria-invalid='true'] { border-color: var(--destructive); outline-color: var(--destructive) }
#code { font-size: 1.75rem; font-weight: 700; font-variant-numeric: tabular-nums; letter-spacing: 0.2em; text-align: center }
#error { margin: 8px 4px 0; color: var(--destructive); font-size: 0.875rem; font-weight: 700 }

button, a { display: grid; place-items: center; min-height: 46px; padding: 8px 16px; border: 1px solid transparent; border-radius: 27px; background: var(--card); color: var(--accentText); font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; transition: opacity 120ms }
button:active, a:active, [aria-busy='true'] button { opacity: 0.7 }
.main { width: 100%; min-height: 54px; margin-top: 16px; background: var(--accent); color: var(--onAccent); font-size: 1.125rem }
.others { display: flex; flex-wrap: wrap; gap: 12px; margin-top: 12px }
.others > * { flex: 1 1 9.5rem }
`;

// A double press would send two codes, or use a right code up and then fail on it. The page works without this.
const SCRIPT = `
addEventListener('submit', (event) => {
  const form = event.target;
  if (form.ariaBusy) return event.preventDefault();
  form.ariaBusy = 'true';
  const free = () => (form.ariaBusy = null);
  setTimeout(free, 15000);
  addEventListener('pageshow', free, { once: true });
});
`;

export function pageAssets(): Router {
  const router = Router()
    .get('/auth/page.css', (_request, response) => response.type('css').send(STYLES))
    .get('/auth/page.js', (_request, response) => response.type('js').send(SCRIPT))
    .get('/auth/mark.svg', (_request, response) => response.sendFile('mark.svg', { root: 'assets/images' }));
  for (const [weight, file] of Object.entries(FONTS)) {
    router.get(`/auth/figtree-${weight}.ttf`, (_request, response) =>
      response.sendFile(file, { maxAge: '30d', dotfiles: 'allow' }),
    );
  }
  return router;
}
