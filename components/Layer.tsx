import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { Fragment as Topmost } from 'react';
export { KeyboardProvider as LayerProvider } from 'react-native-keyboard-controller';

export interface LayerProps extends PropsWithChildren {
  label: string;
  /** True while another layer lies over this one. */
  covered: boolean;
  onEscape(): void;
}

/** Holds a sheet above the keyboard, and a screen reader inside the sheet. */
export function Layer({ covered, onEscape, children }: LayerProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal={!covered}
      onAccessibilityEscape={onEscape}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
