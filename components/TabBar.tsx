import { useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/constants/icons';
import { GUTTER, RADIUS, TAB_BAR_HEIGHT } from '@/constants/sizes';
import { themed, useTheme } from '@/helpers/theme';
import { useGlide } from '@/helpers/useMotion';

import { Icon } from './Icon';
import { Press } from './Press';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const MARGIN = 14;
const WIDTH_FOR_ICON = 112;

interface Props<Name extends string> {
  tabs: { name: Name; icon: IconName }[];
  current: Name;
  onSelect(name: Name): void;
  onAdd(): void;
}

/** How much room a scrolling page leaves at its end for the floating bar. */
export function useTabBarClearance(): number {
  return Math.max(useSafeAreaInsets().bottom, MARGIN) + TAB_BAR_HEIGHT + GUTTER;
}

export function TabBar<Name extends string>({ tabs, current, onSelect, onAdd }: Props<Name>): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const bottom = Math.max(useSafeAreaInsets().bottom, MARGIN);
  const [tabWidth, setTabWidth] = useState(WIDTH_FOR_ICON);
  const place = useGlide(
    tabs.findIndex(({ name }) => name === current),
    180,
  );
  const pill = {
    width: `${100 / tabs.length}%`,
    transform: [{ translateX: Animated.multiply(place, tabWidth) }],
  } as const;

  return (
    <View style={[styles.bar, { bottom }]}>
      <View style={styles.capsule}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View
            style={[styles.pill, pill]}
            onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width)}
          />
          {tabs.map(({ name, icon }) => {
            const tone = name === current ? 'accentText' : 'body';
            return (
              <Press
                key={name}
                role="tab"
                aria-selected={name === current}
                style={styles.tab}
                onPress={() => onSelect(name)}
              >
                {tabWidth >= WIDTH_FOR_ICON && !largeText && <Icon name={icon} size={16} tone={tone} />}
                <Text variant="tab" tone={tone}>
                  {name}
                </Text>
              </Press>
            );
          })}
        </View>
      </View>
      <RoundButton icon="add" label="New Project" look="accent" style={styles.add} onPress={onAdd} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    pointerEvents: 'box-none',
  },
  capsule: {
    flex: 1,
    maxWidth: 320,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.inset,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(10, 10, 16, 0.22)',
  },
  tabs: { flex: 1, flexDirection: 'row' },
  pill: { position: 'absolute', height: '100%', borderRadius: RADIUS.capsule, backgroundColor: colors.tint },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    borderRadius: RADIUS.capsule,
  },
  add: { width: TAB_BAR_HEIGHT, height: TAB_BAR_HEIGHT, boxShadow: '0 6px 18px rgba(136, 57, 239, 0.35)' },
}));
