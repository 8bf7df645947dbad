import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { fillsCard, ListCard, SheetList } from '@/components/SheetList';
import { Text } from '@/components/Text';
import { hues } from '@/constants/palette';
import { chainOf, countOf } from '@/core/chain';
import { restartsWithRow } from '@/core/counting';
import { countText } from '@/core/progress';
import type { Counter } from '@/core/records';
import { counterName, isEditable, type Work } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { useTheme } from '@/helpers/theme';
import { useClose } from '@/helpers/useClose';
import { useSitting, useWork } from '@/helpers/useWork';
import { listed } from '@/helpers/wording';

import { useGo } from '../navigation/useGo';
import { AddButton } from './AddButton';

function ruleText(work: Work, id: string): string {
  const { parentCounterId } = countOf(work.counts, id);
  if (parentCounterId) return `Rolls over into ${counterName(work, parentCounterId)}`;
  return restartsWithRow(work.counts, id) ? 'Starts again each row' : '';
}

const CounterRow = memo(function CounterRow({ id, name }: Counter): ReactNode {
  const { prompts, feel } = useApp();
  const { pick, pickedId, move } = useSitting();
  const { colors, largeText } = useTheme();
  const go = useGo();
  const close = useClose();
  const { count, rule, picked, editable, chain } = useWork((work) => ({
    count: countText(countOf(work.counts, id)),
    rule: ruleText(work, id),
    picked: pickedId(work) === id,
    editable: isEditable(work),
    chain: listed(chainOf(work.counts, id).map((link) => counterName(work, link))),
  }));

  function choose(): void {
    pick(id);
    feel('tap');
    close();
  }

  function askToReset(): void {
    const question = {
      title: `Reset ${name}?`,
      message: `${chain} will return to 0. Undo can take this back.`,
      verb: 'Reset',
    };
    prompts.confirm(question, () => move({ action: 'reset', counterId: id }, 'tap'));
  }

  return (
    <ListCard>
      <Row
        title={name}
        detail={rule}
        label={`${name}, ${count}`}
        on={picked}
        icon={picked ? 'check' : 'counters'}
        hue={picked ? hues.mauve : colors.outline}
        style={[fillsCard, largeText && styles.ownLine]}
        onPress={choose}
      >
        <Text variant="heading" tone={picked ? 'accentText' : 'body'}>
          {count}
        </Text>
      </Row>
      {editable && <RoundButton icon="undo" label={`Reset ${name}`} look="bare" onPress={askToReset} />}
      {editable && (
        <RoundButton icon="edit" label={`Edit ${name}`} look="bare" onPress={() => go.sheet('counter', id)} />
      )}
    </ListCard>
  );
});

export function CountersSheet(): ReactNode {
  return (
    <Sheet title="Counters" action={<AddButton what="counter" />}>
      <SheetList
        data={useWork(({ counters }) => counters)}
        renderItem={({ item }) => <CounterRow {...item} />}
        ListHeaderComponent={
          <Text variant="detail" tone="secondary" style={styles.hint}>
            Choose what the big button counts.
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' }, ownLine: { flexBasis: '100%' } });
