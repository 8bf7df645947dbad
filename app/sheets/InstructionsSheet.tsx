import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { LIST_GAP, SheetList } from '@/components/SheetList';
import { Text } from '@/components/Text';
import { guidanceLines } from '@/helpers/guidanceLines';
import { useWork } from '@/helpers/useWork';

export function InstructionsSheet(): ReactNode {
  return (
    <Sheet title="Instructions">
      <SheetList
        tabIndex={0}
        data={useWork(guidanceLines)}
        renderItem={({ item: { lead, text, isNext } }) => (
          <Card style={styles.card}>
            <Text variant="label" tone={isNext ? 'accentText' : 'body'}>
              {lead}
            </Text>
            <Text selectable>{text}</Text>
          </Card>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, marginTop: LIST_GAP, padding: 16 } });
