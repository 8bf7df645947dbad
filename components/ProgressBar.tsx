import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/helpers/theme';

import { Text } from './Text';

/** Holds a bar and its caption. They come apart so that a count can draw one without the other. */
export function ProgressLine({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

/** The bar is decoration: the caption beside it says the same in words. */
export function ProgressBar({ percent }: { percent: number | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percent ?? 0}%` }]} />
    </View>
  );
}

export function ProgressCaption({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="tag" style={useStyles().caption}>
      {children}
    </Text>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  track: { flexGrow: 1, flexBasis: 72, height: 8, borderRadius: 4, backgroundColor: colors.inset },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.accent },
  caption: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
