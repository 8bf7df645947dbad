import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';
import { useCardAnimation } from '@react-navigation/stack';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type Text as NativeText } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCRIM } from '@/constants/palette';
import { GUTTER, RADIUS, ROUND_BUTTON, SHEET_WIDTH } from '@/constants/sizes';
import { useApp } from '@/helpers/appContext';
import { isStrayTap } from '@/helpers/strayTap';
import { themed } from '@/helpers/theme';
import { useClose } from '@/helpers/useClose';
import { useHasSidebar } from '@/helpers/useHasSidebar';
import { glide } from '@/helpers/useMotion';

import { Layer } from './Layer';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const CLOSING_DRAG = 90;

interface Props extends PropsWithChildren {
  title: string;
  /** The round button opposite Close. */
  action?: ReactNode;
}

/** The frame of every sheet. It slides with its route's transition, and closes by going back. */
export function Sheet({ title, action, children }: Props): ReactNode {
  const styles = useStyles();
  const close = useClose();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const floats = useHasSidebar();
  const isFocused = useIsFocused();
  const isAsking = useValue(useApp().prompts.question$) !== null;
  const { progress } = useCardAnimation().current;
  const heading = useRef<NativeText>(null);
  const [dragged] = useState(() => new Animated.Value(0));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => dragged.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG) close();
      glide(dragged, 0, 220);
    });
  const translateY = Animated.add(
    dragged,
    progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
  );

  return (
    <Layer label={title} title={heading} covered={!isFocused || isAsking} onEscape={close}>
      <GestureHandlerRootView>
        <Animated.View style={[styles.scrim, { opacity: progress }]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => isStrayTap(event) || close()}
          />
        </Animated.View>
        <View style={[styles.stage, floats && styles.floatingStage, { paddingTop: insets.top + 16 }]}>
          <Animated.View
            style={[
              styles.sheet,
              floats ? styles.floating : { paddingBottom: insets.bottom },
              { transform: [{ translateY }] },
            ]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.header}>
                <RoundButton icon="close" label="Close" onPress={close} />
                <Text ref={heading} level={2} variant="header" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <View style={styles.action}>{action}</View>
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </View>
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themed((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  floatingStage: { justifyContent: 'center', paddingBottom: 32 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SHEET_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  floating: { borderRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 8,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { width: ROUND_BUTTON },
}));
