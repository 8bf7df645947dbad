import type { ReactNode } from 'react';

import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/sizes';
import type { Work } from '@/core/work';
import { themed, useTheme } from '@/helpers/theme';
import { useWork } from '@/helpers/useWork';

export interface Figure {
  value: number | string;
  max: number | null;
}

interface Props {
  figure(work: Work): Figure;
  look?: 'large' | 'small' | 'inviting';
  /** Whether the big button drives it. Absent for a tile that does something else. */
  picked?: boolean;
  label?: string;
  onPress(): void;
}

const VARIANTS = { large: 'count', small: 'tile', inviting: 'label' } as const;

/** Follows the count by itself, so that a tap draws the number again and not the button around it. */
function Value({ figure, look = 'small', picked }: Props): ReactNode {
  const { value, max } = useWork(figure);
  return (
    <Text variant={VARIANTS[look]} tone={picked || look === 'inviting' ? 'accentText' : 'body'}>
      {value}
      {max !== null && <Text variant={look === 'large' ? 'strong' : 'tag'}>{` of ${max}`}</Text>}
    </Text>
  );
}

export function Tile({ name, ...props }: Props & { name: string }): ReactNode {
  const { look, picked, label, onPress } = props;
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Press
      label={label}
      on={picked}
      style={
        look === 'large'
          ? [styles.large, largeText && styles.oneLine]
          : [styles.tile, look === 'inviting' && styles.inviting, picked && styles.picked]
      }
      onPress={onPress}
    >
      <Text
        aria-label={`${name},`}
        variant="tileName"
        tone="secondary"
        numberOfLines={1}
        style={name.length > 13 && styles.longName}
      >
        {name}
      </Text>
      <Value {...props} />
    </Press>
  );
}

const useStyles = themed((colors) => ({
  large: { flexGrow: 1, maxWidth: '100%', borderRadius: RADIUS.well },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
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
