import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@/constants/sizes';
import { isStrayTap } from '@/helpers/strayTap';
import { isTouch, useTouchGuard } from '@/helpers/useTouchGuard';

export interface PressProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says, where that is not the text inside. */
  label?: string;
  /** For a button that stays on, like a chip. */
  on?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

let latest: HostInstance | null = null;

/** The control that a screen reader returns to when the sheet that it opened closes. */
export function lastPressed(): HostInstance | null {
  return latest;
}

function notePress({ currentTarget }: GestureResponderEvent): void {
  latest = currentTarget as HostInstance;
}

export function toggleProps(on: boolean | undefined): object {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: on };
}

/** Every control is one of these: big enough for a thumb, showing its press, and deaf to touches while locked. */
export function Press({ label, on, style, onPress, role = 'button', ...props }: PressProps): ReactNode {
  const isLocked = useTouchGuard();

  function press(event: GestureResponderEvent): void {
    if (isTouch(event) && (isLocked() || isStrayTap(event))) return;
    notePress(event);
    onPress();
  }

  // A browser presses only buttons with Space.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...toggleProps(on)}
      {...Platform.select({ web: { onKeyDown } })}
      {...props}
      onPress={press}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: TOUCH, minHeight: TOUCH, userSelect: 'none' } as ViewStyle,
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
