import { useValue } from '@legendapp/state/react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CountSurface } from '@/components/CountSurface';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countOf, valueOf } from '@/core/chain';
import { counterName, isEditable, rowOf, type Work } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { themed, useTheme } from '@/helpers/theme';
import { useTimeAgo } from '@/helpers/useTimeAgo';
import { useTouchGuard } from '@/helpers/useTouchGuard';
import { useSitting, useWork } from '@/helpers/useWork';

import { VoiceIndicator } from './VoiceIndicator';

const UNITS: Record<string, string> = { Stitches: 'stitch', Repeat: 'repeat', Pieces: 'piece' };

function labelFor(work: Work, id: string): string {
  if (id === work.rowId) return `Add one row, currently ${rowOf(work)}`;
  const name = counterName(work, id);
  return `Add one ${Object.hasOwn(UNITS, name) ? UNITS[name] : `to ${name}`}, currently ${valueOf(countOf(work.counts, id))}`;
}

function useLastCounted(): string {
  const work$ = useApp().ledger.works$[useSitting().projectId];
  const ago = useTimeAgo(() => work$?.get()?.tally.countedAt ?? null);
  return ago ? `Last counted ${ago}` : 'Tap as you finish each one';
}

/** Apart from its face, so that a tap gives it a new name without drawing the face again. */
function Surface({ hint, children }: PropsWithChildren<{ hint: string }>): ReactNode {
  const { step, pickedId } = useSitting();
  const isLocked = useTouchGuard();
  return (
    <CountSurface
      label={useWork((work) => labelFor(work, pickedId(work)))}
      hint={hint}
      disabled={!useWork(isEditable)}
      onCount={(byTouch) => (byTouch && isLocked()) || step('add', 'tap')}
    >
      {children}
    </CountSurface>
  );
}

function Face({ footnote }: { footnote: string }): ReactNode {
  const styles = useStyles();
  const { pickedId } = useSitting();
  const { locked$, voice } = useApp();
  const { largeText } = useTheme();
  const locked = useValue(locked$);
  const isCrowded = useValue(() => largeText && voice.state$.status.get() !== 'off');
  const editable = useWork(isEditable);
  const name = useWork((work) => counterName(work, pickedId(work)));
  return (
    <View style={styles.face}>
      <View style={styles.end}>
        <VoiceIndicator />
      </View>
      {editable && !locked ? (
        <Text variant={isCrowded ? 'figure' : 'giant'} tone="onAccent" style={styles.plusOne}>
          +1
        </Text>
      ) : (
        <View style={styles.symbol}>
          <Icon name={editable ? 'locked' : 'finish'} size={isCrowded ? 24 : 72} tone="onAccent" />
        </View>
      )}
      <Text variant="header" tone="onAccent" numberOfLines={2} style={styles.centred}>
        {editable ? name : 'Finished'}
      </Text>
      <View style={[styles.end, styles.foot]}>
        {locked && (
          <Text variant="banner" tone="onAccent" style={styles.centred}>
            Hold the lock to unlock
          </Text>
        )}
        {!(locked && isCrowded) && (
          <Text variant="footnote" tone="onAccent" style={styles.centred}>
            {footnote}
          </Text>
        )}
      </View>
    </View>
  );
}

export function BigButton(): ReactNode {
  const lastCounted = useLastCounted();
  return (
    <Surface hint={lastCounted}>
      <Face footnote={lastCounted} />
    </Surface>
  );
}

const useStyles = themed((colors) => ({
  face: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    padding: 14,
    borderRadius: 30,
    backgroundColor: colors.accent,
  },
  end: { flexGrow: 1, flexBasis: 0, alignSelf: 'stretch', minHeight: 'auto' },
  foot: { justifyContent: 'flex-end' },
  plusOne: { fontVariant: ['proportional-nums'] },
  symbol: { paddingVertical: 12 },
  centred: { maxWidth: '100%', textAlign: 'center' },
}));
