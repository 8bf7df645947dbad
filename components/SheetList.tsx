import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { GUTTER } from '@/constants/sizes';

import { Card } from './Card';

export const LIST_GAP = 8;

/** A list in a sheet. It draws only the rows near the screen, so its length does not slow it. */
export function SheetList<T>(props: FlatListProps<T> & { ref?: Ref<FlatList<T>> }): ReactNode {
  return <FlatList initialNumToRender={14} windowSize={7} contentContainerStyle={styles.list} {...props} />;
}

export function ListCard({ children }: PropsWithChildren): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

export const { fillsCard } = StyleSheet.create({
  fillsCard: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingHorizontal: 10 },
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: LIST_GAP,
    paddingHorizontal: 6,
  },
});
