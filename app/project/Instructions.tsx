import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS, TOUCH } from '@/constants/sizes';
import { isEditable } from '@/core/work';
import { guidanceLines } from '@/helpers/guidanceLines';
import { useTheme } from '@/helpers/theme';
import { useWork } from '@/helpers/useWork';

import { useGo } from '../navigation/useGo';

const LINE_HEIGHT = 22;

/** This row's steps and the next row's, sharing whatever lines there is room for. */
export function Instructions(): ReactNode {
  const go = useGo();
  const lines = useWork(guidanceLines);
  const invites = useWork((work) => isEditable(work) && work.steps.length === 0);
  const { fontScale, largeText } = useTheme();
  const lineHeight = LINE_HEIGHT * fontScale;
  const fewestLines = largeText ? 2 : 1;
  const [room, setRoom] = useState(0);
  const linesEach = Math.max(fewestLines, Math.floor(room / lineHeight / Math.max(1, lines.length)));

  return (
    <View
      style={[styles.zone, { minHeight: Math.max(TOUCH, lines.length * fewestLines * lineHeight) }]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      {lines.length > 0 && (
        <Press
          accessibilityHint="Shows the whole text"
          style={styles.filling}
          onPress={() => go.sheet('instructions')}
        >
          {lines.map(({ key, lead, text, isNext }) => (
            <Text key={key} numberOfLines={linesEach}>
              <Text tone={isNext ? 'accentText' : 'body'} style={styles.lead}>
                {`${lead}:`}
              </Text>
              {` ${text.replace(/\s+/g, ' ')}`}
            </Text>
          ))}
        </Press>
      )}
      {lines.length === 0 && invites && (
        <View style={styles.filling}>
          <Text variant="detail" tone="secondary" numberOfLines={linesEach} style={styles.invitation}>
            Add your pattern’s steps to see each row’s instruction here.
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { flexGrow: 1 },
  filling: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    // The number of lines follows a change of room a frame late.
    overflow: 'hidden',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.well,
  },
  lead: { fontWeight: '700' },
  invitation: { paddingHorizontal: 24, textAlign: 'center' },
});
