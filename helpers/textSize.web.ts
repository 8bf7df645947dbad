import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';

const REM = 16;
const FACES = {
  400: Figtree_400Regular,
  600: Figtree_600SemiBold,
  700: Figtree_700Bold,
  800: Figtree_800ExtraBold,
};

for (const [weight, url] of Object.entries(FACES)) {
  const face = new FontFace('Figtree', `url("${url}")`, { weight, display: 'swap' });
  document.fonts.add(face);
  // Asked for now, it is there before the first screen, which is then laid out once.
  face.load().catch(() => undefined);
}

export const FONT_FAMILY = 'Figtree, system-ui, sans-serif';

/** Browsers scale only lengths in `rem`, which React Native's types do not know. */
export function scalable(points: number, maxScale?: number): number {
  const length = `${points / REM}rem`;
  return (maxScale ? `min(${length}, ${points * maxScale}px)` : length) as unknown as number;
}

// No event tells of a new text size, so this watches something that is 1rem wide.
const scale$ = observable(1);
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: absolute; width: 1rem; height: 0';
new ResizeObserver(([entry]) => scale$.set((entry?.contentRect.width ?? REM) / REM)).observe(ruler);

export function useFontScale(): number {
  return useValue(scale$);
}
