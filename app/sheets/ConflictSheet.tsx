import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldPair } from '@/components/form/FieldPair';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import { Text } from '@/components/Text';
import { offersOf } from '@/core/conflicts';
import { compareVersions, type Fact } from '@/helpers/compareVersions';
import { useClose } from '@/helpers/useClose';
import { useWork } from '@/helpers/useWork';
import type { Answer } from '@/stores/sync/answers';

import { conflictTitle, useAnswer } from '../project/useConflictBanner';

interface VersionProps {
  heading: string;
  facts: Fact[];
  verb: string;
  onChoose(): void;
}

function Version({ heading, facts, verb, onChoose }: VersionProps): ReactNode {
  return (
    <Card style={styles.version}>
      <View style={styles.facts}>
        <Text variant="tag" tone="accentText">
          {heading}
        </Text>
        {facts.map(([name, value]) => (
          <View key={name}>
            <Text variant="caption" tone="secondary">
              {name}
            </Text>
            <Text selectable variant="strong">
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Button title={verb} style={styles.button} onPress={onChoose} />
    </Card>
  );
}

export function ConflictSheet({ id = '' }: { id?: string }): ReactNode {
  const answer = useAnswer();
  const close = useClose();
  const sides = useWork((work) => {
    const offer = offersOf(work).find(({ conflict }) => conflict.id === id);
    return offer && { title: conflictTitle(offer), ...compareVersions(work, offer) };
  });

  const choosing = (choice: Answer) => (): void => {
    close();
    answer(id, choice);
  };

  return (
    <Sheet title={sides?.title ?? 'Two devices'}>
      <SheetBody>
        {sides ? (
          <FieldPair>
            <Version
              heading="Showing now"
              facts={sides.current}
              verb="Keep this"
              onChoose={choosing('keep')}
            />
            <Version
              heading="Other version"
              facts={sides.other}
              verb="Use this"
              onChoose={choosing('useOther')}
            />
          </FieldPair>
        ) : (
          <Notice icon="check" title="Settled" message="Your devices agree again." />
        )}
        {sides?.sum && (
          <Version heading="Both together" facts={sides.sum} verb="Add both" onChoose={choosing('addBoth')} />
        )}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  version: { flexGrow: 1, gap: 14, padding: 14 },
  facts: { flexGrow: 1, gap: 8 },
  button: { paddingHorizontal: 8 },
});
