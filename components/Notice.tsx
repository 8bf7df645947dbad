import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { themed } from '@/helpers/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** True when it is all that the app shows. */
  page?: boolean;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Notice({ icon, title, message, page, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  return (
    <View role={page ? 'main' : undefined} style={styles.notice}>
      <View style={styles.halo}>
        <Icon name={icon} size={28} tone="accentText" />
      </View>
      <Text level={page ? 1 : 2} variant="heading" style={styles.centred}>
        {title}
      </Text>
      <Text tone="secondary" style={[styles.centred, styles.message]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 24 },
  halo: { padding: 22, marginBottom: 6, borderRadius: 36, backgroundColor: colors.tint },
  centred: { width: '100%', maxWidth: 320, textAlign: 'center' },
  message: { marginBottom: 10 },
}));
