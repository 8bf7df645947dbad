import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { LANGUAGES } from '@/core/voice/languages';
import { useApp } from '@/helpers/appContext';
import type { VoiceState } from '@/stores/voice/voice';

const STATUS = {
  starting: 'Starting…',
  listening: 'Listening',
  paused: 'Paused. Tap Voice to resume',
  downloading: 'Downloading the language…',
};

const OUTCOME: Record<NonNullable<VoiceState['heard']>['outcome'], string> = {
  done: '',
  unchanged: 'Already at 0',
  'not-understood': "Didn't catch that",
  ...LANGUAGES.en.replies,
};

/** Drawn on the big button, so that it moves nothing and takes no touches. */
export function VoiceIndicator(): ReactNode {
  const { voice, settings$ } = useApp();
  const { status, heard } = useValue(voice.state$);
  const { phrases } = LANGUAGES[useValue(settings$.voiceLang)];
  if (status === 'off') return null;

  const outcome = status === 'listening' && heard && OUTCOME[heard.outcome];
  return (
    <View style={styles.indicator}>
      <View style={styles.status}>
        <Icon name={status === 'listening' ? 'voice' : 'voiceOff'} size={14} tone="onAccent" />
        <Text variant="banner" tone="onAccent" style={styles.line}>
          {[STATUS[status], outcome].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {heard && (
        <Text variant="footnote" tone="onAccent" numberOfLines={1} style={styles.line}>
          {`Heard “${heard.phrase}”`}
        </Text>
      )}
      <Text variant="tool" tone="onAccent" style={[styles.line, styles.phrases]}>
        {Object.values(phrases)
          .map(([shown]) => shown)
          .join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', gap: 3 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  line: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
  phrases: { fontWeight: '400' },
});
