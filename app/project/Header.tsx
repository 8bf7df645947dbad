import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { useWork } from '@/helpers/useWork';

import { useGo } from '../navigation/useGo';
import { LockButton } from './LockButton';

export function Header(): ReactNode {
  const go = useGo();
  return (
    <View style={styles.header}>
      <RoundButton icon="back" label="Back" onPress={() => go.tab('Dashboard')} />
      <Text level={1} variant="header" numberOfLines={1} style={styles.name}>
        {useWork(({ project }) => project.name)}
      </Text>
      <LockButton />
      <RoundButton icon="more" label="More" onPress={() => go.sheet('menu')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1, paddingLeft: 2 },
});
