import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { followContact } from '@/helpers/contact';
import { isTouch } from '@/helpers/useTouchGuard';

export interface CountSurfaceProps extends PropsWithChildren {
  label: string;
  /** What a screen reader says after the label, as it does not read what is drawn on the button. */
  hint: string;
  disabled: boolean;
  onCount(byTouch: boolean): void;
}

/** Shows its press on touch and counts on release, however slow the press. A swipe does not count. */
export function CountSurface({ label, hint, disabled, onCount, children }: CountSurfaceProps): ReactNode {
  // Pressable follows the first finger on the glass, which may be the hand that holds the phone.
  const [contact] = useState(followContact);
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onTouchStart={(event) => disabled || contact.land(event.nativeEvent.identifier, event)}
      onTouchEnd={(event) => contact.lift(event.nativeEvent.identifier, event) && onCount(true)}
      onPress={(event) => isTouch(event) || onCount(false)}
      onAccessibilityTap={() => disabled || onCount(false)}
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
