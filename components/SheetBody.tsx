import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { GUTTER } from '@/constants/sizes';

/** Room under a field for its error. */
const CLEARANCE = 48;

export function SheetBody({ children }: PropsWithChildren): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // The keyboard makes the sheet shorter, and only a browser then scrolls to the field by itself.
  function keepFieldInView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS === 'web' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) =>
      scroller.current?.scrollTo({
        y: Math.max(0, Math.min(top, top + height + CLEARANCE - layout.height)),
        animated: false,
      }),
    );
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={keepFieldInView}>
      <View ref={content} collapsable={false} style={styles.body}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ body: { gap: 14, padding: GUTTER, paddingTop: 4 } });
