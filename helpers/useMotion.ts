import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const reduced$ = observable(false);
void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced$.set(reduced));
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => reduced$.set(reduced));

export const EASE = Easing.out(Easing.cubic);

export function useReducedMotion(): boolean {
  return useValue(reduced$);
}

export function glide(value: Animated.Value, toValue: number, ms: number): void {
  const duration = reduced$.peek() ? 0 : ms;
  Animated.timing(value, { toValue, duration, easing: EASE, useNativeDriver: Platform.OS !== 'web' }).start();
}

/** A value that glides to each new target, or jumps for someone who has asked for less motion. */
export function useGlide(target: number, ms: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  useEffect(
    () => value.stopAnimation((now) => now === target || glide(value, target, ms)),
    [value, target, ms],
  );
  return value;
}
