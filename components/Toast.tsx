import { useValue } from '@legendapp/state/react';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/sizes';
import { useApp } from '@/helpers/appContext';
import { themed } from '@/helpers/theme';
import { glide } from '@/helpers/useMotion';

import { useAnnouncement } from './Announcement';
import { Topmost } from './Layer';
import { Text } from './Text';

const SHORTEST_MS = 2000;
const READING_MS_PER_CHARACTER = 60;
const SLIDE_MS = 200;

export function Toast(): ReactNode {
  const styles = useStyles();
  const { toast$ } = useApp().prompts;
  const toast = useValue(toast$);
  const [shown] = useState(() => new Animated.Value(0));
  useAnnouncement(toast?.text ?? '');

  useEffect(() => {
    if (!toast) return undefined;
    const stay = Math.max(SHORTEST_MS, toast.text.length * READING_MS_PER_CHARACTER);
    const timers = [
      setTimeout(glide, stay, shown, 0, SLIDE_MS),
      setTimeout(() => toast$.set(null), stay + SLIDE_MS),
    ];
    glide(shown, 1, SLIDE_MS);
    return () => timers.forEach(clearTimeout);
  }, [toast, toast$, shown]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [-160, 0] });
  return (
    <Topmost>
      <View role="status" style={[styles.lane, { top: useSafeAreaInsets().top + 10 }]}>
        {toast && (
          <Animated.View style={[styles.capsule, { transform: [{ translateY }] }]}>
            <Text variant="banner" tone="page">
              {toast.text}
            </Text>
          </Animated.View>
        )}
      </View>
    </Topmost>
  );
}

const useStyles = themed((colors) => ({
  lane: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  capsule: {
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: 24,
    backgroundColor: colors.body,
    boxShadow: '0 6px 20px rgba(17, 17, 27, 0.25)',
  },
}));
