import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILY, scalable } from '@/helpers/textSize';
import { themed } from '@/helpers/theme';

type Weight = '400' | '600' | '700' | '800';

/** Type that starts large grows less than body text does, as the platforms' own styles do. */
const VARIANTS = {
  giant: [104, 112, '800', 1],
  count: [52, 56, '800', 1.25],
  figure: [38, 44, '800', 1.25],
  title: [28, 34, '700', 1.5],
  tile: [22, 26, '700', 1.75],
  tileName: [13, 18, '400', 1.35],
  heading: [18, 24, '700'],
  header: [18, 22, '700', 1.35],
  strong: [16, 22, '600'],
  body: [16, 22, '400'],
  label: [15, 20, '700'],
  detail: [14, 20, '400'],
  caption: [13, 18, '400'],
  tag: [13, 18, '700'],
  banner: [14, 18, '700', 1.35],
  footnote: [14, 18, '400', 1.35],
  tab: [15, 20, '700', 1.2],
  tool: [12, 15, '600', 1.35],
} satisfies Record<string, [size: number, lineHeight: number, weight: Weight, maxScale?: number]>;

type Variant = keyof typeof VARIANTS;
export type Tone = 'body' | 'secondary' | 'accentText' | 'onAccent' | 'destructive' | 'page';

function styleOf([size, lineHeight, fontWeight, maxScale]: (typeof VARIANTS)[Variant]): TextStyle {
  return {
    fontFamily: FONT_FAMILY,
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(lineHeight, maxScale),
    fontWeight,
    fontVariant: size > 20 ? ['tabular-nums'] : undefined,
  };
}

export const typography = StyleSheet.create(
  Object.fromEntries(Object.entries(VARIANTS).map(([name, variant]) => [name, styleOf(variant)])),
) as Record<Variant, TextStyle>;

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: Variant;
  tone?: Tone;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

export function Text({ variant = 'body', tone = 'body', level, style, ...props }: Props): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant][3]}
      style={[typography[variant], tones[tone], style]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}

const useTones = themed((colors) => ({
  body: { color: colors.body },
  secondary: { color: colors.secondary },
  accentText: { color: colors.accentText },
  onAccent: { color: colors.onAccent },
  destructive: { color: colors.destructive },
  page: { color: colors.page },
}));
