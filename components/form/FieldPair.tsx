import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/helpers/theme';

/** Two things side by side, or under one another when text is large. */
export function FieldPair({ children }: PropsWithChildren): ReactNode {
  const { largeText } = useTheme();
  return (
    <View style={largeText ? styles.stacked : styles.pair}>
      {Children.map(children, (child) => (
        <View style={!largeText && styles.half}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 14 },
  pair: { flexDirection: 'row', gap: 10 },
  half: { flex: 1 },
});
