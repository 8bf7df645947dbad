import { useValue } from '@legendapp/state/react';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { toggleProps } from '@/components/Press';
import { useRoundStyles } from '@/components/RoundButton';
import { useApp } from '@/helpers/appContext';
import { isTouch, useTouchGuard } from '@/helpers/useTouchGuard';

const HOLD_MS = 1000;

export function LockButton(): ReactNode {
  const round = useRoundStyles();
  const { locked$, feel } = useApp();
  const locked = useValue(locked$);
  const isLocked = useTouchGuard();

  function toggle(): void {
    locked$.set(!locked);
    feel('back');
  }

  // The back swipe is a touch too.
  usePreventRemove(locked, isLocked);
  useEffect(() => () => locked$.set(false), [locked$]);

  return (
    <Pressable
      role="button"
      aria-label="Lock"
      {...toggleProps(locked)}
      onAccessibilityTap={toggle}
      onPress={(event) => (isTouch(event) && isLocked()) || toggle()}
      onLongPress={toggle}
      delayLongPress={HOLD_MS}
      style={({ pressed }) => [round.round, locked ? round.accent : round.card, pressed && styles.held]}
    >
      <Icon name={locked ? 'locked' : 'unlocked'} tone={locked ? 'onAccent' : 'body'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ held: { transform: [{ scale: 1.15 }] } });
