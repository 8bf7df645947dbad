import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { SCRIM } from '@/constants/palette';
import { GUTTER, RADIUS } from '@/constants/sizes';
import { useApp } from '@/helpers/appContext';
import { themed } from '@/helpers/theme';

import { Button } from './Button';
import { Text } from './Text';

export function Confirmation(): ReactNode {
  const styles = useStyles();
  const { question$, answer } = useApp().prompts;
  const question = useValue(question$);
  if (!question) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={question.title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.box}>
          <Text level={2} variant="heading">
            {question.title}
          </Text>
          <Text tone="secondary">{question.message}</Text>
          <View style={styles.buttons}>
            <Button title="Cancel" look="card" style={styles.button} onPress={() => answer(false)} />
            <Button title={question.verb} style={[styles.button, styles.verb]} onPress={() => answer(true)} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  scrim: { backgroundColor: SCRIM },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  box: {
    width: '100%',
    maxWidth: 380,
    gap: 8,
    padding: 22,
    borderWidth: 1,
    borderColor: colors.inset,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 14 },
  button: { flexGrow: 1, minHeight: 48 },
  verb: { backgroundColor: colors.destructive },
}));
