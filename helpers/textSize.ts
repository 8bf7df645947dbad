import { useWindowDimensions } from 'react-native';

export const FONT_FAMILY = 'Figtree';

/** A length that follows the system's text size. A phone scales text itself, up to `maxFontSizeMultiplier`. */
export const scalable: (points: number, maxScale?: number) => number = (points) => points;

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
