import type { JSX } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import type { Palette } from '@/constants/palette';

export type Colors = Record<keyof Palette, HexColor>;

/** The height of a line of Figtree, as a share of its size. */
export const LINE_HEIGHT = 1.22;

// The library finds a face by its file name, not by family and weight.
const FACES = { '400': 'Figtree_400Regular', '700': 'Figtree_700Bold', '800': 'Figtree_800ExtraBold' };

interface WordsProps {
  text: string;
  size: number;
  color: HexColor;
  weight?: keyof typeof FACES;
  lines?: number;
}

export function Words({ text, size, color, weight = '400', lines = 1 }: WordsProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ color, fontSize: size, fontFamily: FACES[weight], fontWeight: weight }}
    />
  );
}

export function Bar({ filled, colors }: { filled: number; colors: Colors }): JSX.Element {
  const shape = { width: 0, height: 8, borderRadius: 4 };
  return (
    <FlexWidget
      style={{ ...shape, flex: 1, flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.inset }}
    >
      <FlexWidget style={{ ...shape, flex: filled, backgroundColor: colors.accent }} />
      <FlexWidget style={{ ...shape, flex: 100 - filled }} />
    </FlexWidget>
  );
}

interface WellProps {
  text: string;
  size: number;
  width: number;
  height: number;
  colors: Colors;
}

/** An inset that holds as many whole lines as its height allows. */
export function Well({ text, size, width, height, colors }: WellProps): JSX.Element {
  const padding = 9;
  const lines = Math.max(1, Math.floor((height - 2 * padding) / (size * LINE_HEIGHT)));
  return (
    <FlexWidget style={{ width, height, padding, borderRadius: 12, backgroundColor: colors.inset }}>
      <Words text={text} size={size} color={colors.body} lines={lines} />
    </FlexWidget>
  );
}

export function AddBadge({ colors }: { colors: Colors }): JSX.Element {
  return (
    <FlexWidget
      style={{
        width: 40,
        height: 40,
        borderRadius: 20,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.accent,
      }}
    >
      <Words text="+" size={28} weight="700" color={colors.onAccent} />
    </FlexWidget>
  );
}
