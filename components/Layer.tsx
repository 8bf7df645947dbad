import { useEffect, useState, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, type HostInstance } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { lastPressed } from './Press';

export { Fragment as Topmost } from 'react';
export { KeyboardProvider as LayerProvider } from 'react-native-keyboard-controller';

/** A screen reader ignores a view that is still off screen. */
const SLIDE_IN_MS = 300;

export interface LayerProps extends PropsWithChildren {
  label: string;
  /** Where a screen reader starts. */
  title: RefObject<HostInstance | null>;
  /** True while another layer lies over this one. */
  covered: boolean;
  onEscape(): void;
}

function readFrom(view: HostInstance | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Holds a sheet above the keyboard, and a screen reader inside the sheet until it closes. */
export function Layer({ title, covered, onEscape, children }: LayerProps): ReactNode {
  const [opener] = useState(lastPressed);
  useEffect(() => {
    const timer = setTimeout(
      () => TextInput.State.currentlyFocusedInput() ?? readFrom(title.current),
      SLIDE_IN_MS,
    );
    return () => {
      clearTimeout(timer);
      readFrom(opener);
    };
  }, [opener, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal={!covered}
      onAccessibilityEscape={onEscape}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
