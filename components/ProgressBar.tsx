import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/helpers/theme';

import { Text } from './Text';

/** The bar is decoration: the caption beside it says the same in words. */
export function ProgressBar({ percent, caption }: { percent: number | null; caption: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent ?? 0}%` }]} />
      </View>
      <Text variant="tag" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  track: { flexGrow: 1, flexBasis: 72, height: 8, borderRadius: 4, backgroundColor: colors.inset },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.accent },
  caption: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
