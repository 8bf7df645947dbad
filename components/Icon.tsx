import type { ReactNode } from 'react';

import { ICONS, type IconName } from '@/constants/icons';
import { useTheme } from '@/helpers/theme';

import { Path, Svg } from './svg';
import type { Tone } from './Text';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A colour from outside the palette, such as a marker's. */
  colour?: string;
}

const KEEP_SIZE = { flexShrink: 0 };

export function Icon({ name, size = 18, tone = 'body', colour }: Props): ReactNode {
  const { colors } = useTheme();
  const [width, height, , , path] = ICONS[name].icon;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${width} ${height}`} style={KEEP_SIZE}>
      <Path d={String(path)} fill={colour ?? colors[tone]} />
    </Svg>
  );
}
