import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { themed } from '@/helpers/theme';
import { useGlide } from '@/helpers/useMotion';

import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'hue'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, as the platforms' own switches are too small for a knuckle. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const styles = useStyles();
  const translateX = useGlide(value ? 20 : 0, 140);
  return (
    <Row {...row} role="switch" label={row.title} aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Row>
  );
}

const useStyles = themed((colors) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  on: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.card },
}));
