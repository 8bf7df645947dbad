import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { dark, light, type Palette } from '@/constants/palette';
import { LARGE_TEXT } from '@/constants/sizes';

import { useFontScale } from './textSize';

interface Theme {
  colors: Palette;
  fontScale: number;
  largeText: boolean;
}

const ThemeContext = createContext<Theme>({ colors: light, fontScale: 1, largeText: false });

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? dark : light;
  const fontScale = useFontScale();
  const theme = useMemo(
    () => ({ colors, fontScale, largeText: fontScale >= LARGE_TEXT }),
    [colors, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that gives these styles for the current palette. */
export function themed<T extends StyleSheet.NamedStyles<T>>(stylesFor: (colors: Palette) => T): () => T {
  const made = new Map<Palette, T>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = made.get(colors) ?? StyleSheet.create(stylesFor(colors));
    made.set(colors, styles);
    return styles;
  };
}
