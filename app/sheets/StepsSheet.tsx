import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DragList, type DragRowProps } from '@/components/DragList';
import { Notice } from '@/components/Notice';
import { Press } from '@/components/Press';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import { fillsCard, LIST_GAP, ListCard, SheetList } from '@/components/SheetList';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/sizes';
import type { Step } from '@/core/records';
import { guidanceOf } from '@/core/steps';
import { isEditable } from '@/core/work';
import { useApp } from '@/helpers/appContext';
import { useTheme } from '@/helpers/theme';
import { useWork } from '@/helpers/useWork';
import { rowsText } from '@/helpers/wording';

import { useGo } from '../navigation/useGo';
import { AddButton } from './AddButton';

/** A line for the rows and two for the text, at the default text size. */
const TEXT_HEIGHT = 58;

function useMoveStep(): (step: Step, to: number) => void {
  const { pattern, feel } = useApp();
  return (step, to) => {
    pattern.moveStep(step.projectId, step.id, to);
    feel('tap');
  };
}

function StepRow({ item: step, index, handle }: DragRowProps<Step>): ReactNode {
  const { largeText } = useTheme();
  const go = useGo();
  const move = useMoveStep();
  const isLast = useWork(({ steps }) => steps.at(-1)?.id === step.id);
  const isCurrent = useWork((work) => guidanceOf(work).now.some(({ id }) => id === step.id));
  const rows = rowsText(step);

  return (
    <Card style={styles.card}>
      {handle}
      <Press
        label={`Edit ${rows}: ${step.text}`}
        style={styles.words}
        onPress={() => go.sheet('step', step.id)}
      >
        <Text variant="tag" tone={isCurrent ? 'accentText' : 'body'} numberOfLines={largeText ? 2 : 1}>
          {isCurrent ? `${rows} · now` : rows}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {step.text}
        </Text>
      </Press>
      <View style={!largeText && styles.arrows}>
        <RoundButton
          icon="up"
          label={`Move up: ${rows}`}
          look="bare"
          disabled={index === 0}
          onPress={() => move(step, index - 1)}
        />
        <RoundButton
          icon="down"
          label={`Move down: ${rows}`}
          look="bare"
          disabled={isLast}
          onPress={() => move(step, index + 1)}
        />
      </View>
    </Card>
  );
}

function StepList(): ReactNode {
  const { fontScale, largeText } = useTheme();
  const move = useMoveStep();
  const steps = useWork((work) => work.steps);
  const editable = useWork(isEditable);
  const currentId = useWork((work) => guidanceOf(work).now[0]?.id);
  const current = steps.findIndex(({ id }) => id === currentId);
  const rowHeight = Math.ceil((TEXT_HEIGHT + (largeText ? 18 : 0)) * fontScale) + 16 + LIST_GAP;

  if (steps.length === 0) {
    return (
      <SheetBody>
        <Notice
          icon="steps"
          title="No steps yet"
          message="Add your pattern step by step with the + button, and the Counter shows each one on its rows."
        />
      </SheetBody>
    );
  }
  if (editable)
    return <DragList items={steps} rowHeight={rowHeight} opensAt={current} Row={StepRow} onMove={move} />;
  return (
    <SheetList
      tabIndex={0}
      data={steps}
      renderItem={({ item }) => (
        <ListCard>
          <Row title={rowsText(item)} detail={item.text} style={fillsCard} />
        </ListCard>
      )}
    />
  );
}

export function StepsSheet(): ReactNode {
  return (
    <Sheet title="Steps" action={<AddButton what="step" />}>
      <StepList />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', marginTop: LIST_GAP },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', borderRadius: RADIUS.well },
  arrows: { flexDirection: 'row' },
});
