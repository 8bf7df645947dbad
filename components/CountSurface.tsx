import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';

import { SWIPE_DISTANCE } from '@/constants/sizes';
import { isStrayTap } from '@/helpers/strayTap';
import { isTouch } from '@/helpers/useTouchGuard';

export interface CountSurfaceProps extends PropsWithChildren {
  label: string;
  disabled: boolean;
  onCount(byTouch: boolean): void;
}

/** Shows its press on touch and counts on release, however slow the press. A swipe does not count. */
export function CountSurface({ label, disabled, onCount, children }: CountSurfaceProps): ReactNode {
  const start = useRef({ x: 0, y: 0 });

  function release(event: GestureResponderEvent): void {
    const { pageX, pageY } = event.nativeEvent;
    const isSwipe = Math.hypot(pageX - start.current.x, pageY - start.current.y) > SWIPE_DISTANCE;
    if (!isTouch(event)) onCount(false);
    else if (!isSwipe && !isStrayTap(event)) onCount(true);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onTouchStart={({ nativeEvent }) => (start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY })}
      onPress={release}
      style={({ pressed }) => [styles.surface, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  pressed: { opacity: 0.82 },
});
