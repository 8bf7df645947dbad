import { useValue } from '@legendapp/state/react';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHORT_HEIGHT } from '@/constants/sizes';
import { useApp } from '@/helpers/appContext';
import { useTheme } from '@/helpers/theme';
import { ProjectContext } from '@/helpers/useWork';

import type { Routes } from '../navigation/routes';
import { BigButton } from './BigButton';
import { CounterBanner } from './CounterBanner';
import { Figures } from './Figures';
import { Gone } from './Gone';
import { HandsFree } from './HandsFree';
import { Header } from './Header';
import { Instructions } from './Instructions';
import { Toolbar, TOOLBAR_MIN_HEIGHT } from './Toolbar';

const EDGE = 16;
/** The header, the figures, four lines of instruction and a banner, at the default text size. */
const READING_HEIGHT = 350;

/** The back swipe starts only in the margin, or it would take taps from the big button. */
export const COUNTER_OPTIONS = { gestureResponseDistance: EDGE };

export function CounterScreen({ route }: StackScreenProps<Routes, 'Counter'>): ReactNode {
  const { projectId } = route.params;
  const { works$ } = useApp().ledger;
  const exists = useValue(() => works$[projectId]?.get()?.project.deleted === false);

  if (!exists) return <Gone />;
  return (
    <ProjectContext key={projectId} value={projectId}>
      <Layout />
      <HandsFree />
    </ProjectContext>
  );
}

/** The big button's place depends on the window and the text size, and never on what the project shows. */
function Layout(): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { fontScale, largeText } = useTheme();
  const leftHanded = useValue(useApp().settings$.leftHanded);

  const onItsSide = height < SHORT_HEIGHT && width > height;
  const sideBySide = { flexDirection: leftHanded ? 'row-reverse' : 'row' } as const;
  const edges = {
    paddingTop: insets.top + 8,
    paddingBottom: Math.max(insets.bottom, height < 700 ? 8 : EDGE),
    paddingLeft: Math.max(insets.left, EDGE),
    paddingRight: Math.max(insets.right, EDGE),
  };
  const reading = READING_HEIGHT * fontScale + edges.paddingTop + edges.paddingBottom;
  const controlsHeight = Math.max(
    TOOLBAR_MIN_HEIGHT,
    largeText ? 0 : Math.ceil(height * 0.51),
    height - reading,
  );

  return (
    <View style={[styles.screen, edges, onItsSide && sideBySide]}>
      <View style={styles.reading}>
        <Header />
        <ScrollView
          style={styles.scroller}
          contentContainerStyle={styles.scrolled}
          alwaysBounceVertical={false}
        >
          <Figures compact={height < 640} />
          <Instructions />
        </ScrollView>
        <CounterBanner />
      </View>
      <View
        style={[styles.controls, sideBySide, onItsSide ? styles.besideReading : { height: controlsHeight }]}
      >
        <BigButton />
        <Toolbar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    columnGap: EDGE,
    rowGap: 8,
    // A browser then lays out only this for a new count, and not the navigator around it.
    ...Platform.select({ web: { contain: 'strict' } }),
  },
  reading: { flex: 1 },
  // Wider than its content, so that the card's shadow is not clipped.
  scroller: { marginHorizontal: -8 },
  scrolled: { flexGrow: 1, paddingHorizontal: 8, paddingTop: 6 },
  controls: { gap: 10 },
  besideReading: { flex: 1 },
});
