import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/sizes';
import { themed } from '@/helpers/theme';

import { Card } from './Card';
import { Text } from './Text';

/** Rows in one card, with a line between each. */
export function Group({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <Text level={2} variant="tag" tone="secondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card radius={RADIUS.group} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as { key: string }).key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themed((colors) => ({
  group: { gap: 8 },
  title: { paddingHorizontal: 8, textTransform: 'uppercase', letterSpacing: 0.4 },
  card: { paddingHorizontal: 16 },
  line: { height: 1, backgroundColor: colors.inset },
}));
