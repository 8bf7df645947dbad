import type { ReactNode } from 'react';

import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/sizes';
import { themed } from '@/helpers/theme';

export interface Figure {
  name: string;
  value: number | string;
  max: number | null;
}

interface Props extends Figure {
  large?: boolean;
  /** Whether the big button drives it. Absent for a tile that does something else. */
  picked?: boolean;
  label?: string;
  onPress(): void;
}

export function Tile({ name, value, max, large, picked, label, onPress }: Props): ReactNode {
  const styles = useStyles();
  const outOf = max ? ` of ${max}` : '';
  const isWords = typeof value === 'string';
  return (
    <Press
      label={label ?? `${name}, ${value}${outOf}`}
      on={picked}
      style={large ? styles.large : [styles.tile, isWords && styles.inviting, picked && styles.picked]}
      onPress={onPress}
    >
      <Text variant="tileName" tone="secondary" numberOfLines={1} style={name.length > 13 && styles.longName}>
        {name}
      </Text>
      <Text
        variant={large ? 'count' : isWords ? 'label' : 'tile'}
        tone={picked || isWords ? 'accentText' : 'body'}
      >
        {value}
        {outOf !== '' && <Text variant={large ? 'strong' : 'tag'}>{outOf}</Text>}
      </Text>
    </Press>
  );
}

const useStyles = themed((colors) => ({
  large: { flexGrow: 1, maxWidth: '100%', borderRadius: RADIUS.well },
  tile: {
    minWidth: 72,
    maxWidth: '100%',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: RADIUS.well,
    backgroundColor: colors.inset,
  },
  inviting: { borderColor: colors.tint, backgroundColor: colors.tint },
  picked: { borderColor: colors.accent },
  longName: { maxWidth: 104 },
}));
