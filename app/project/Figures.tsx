import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { RADIUS, TOUCH } from '@/constants/sizes';
import { countOf, valueOf } from '@/core/chain';
import { percentOf, piecesText } from '@/core/progress';
import { counterName, isEditable, piecesCounterOf, repeatOf, rowOf, type Work } from '@/core/work';
import { useProject, useSitting, useWork } from '@/helpers/useWork';
import { percentText } from '@/helpers/wording';

import { useGo } from '../navigation/useGo';
import { Tile, type Figure } from './Tile';

function figureOf(work: Work, id: string): Figure {
  const count = countOf(work.counts, id);
  return { name: counterName(work, id), value: valueOf(count), max: count.max };
}

function rowFigureOf(work: Work): Figure {
  const repeat = repeatOf(work);
  if (!repeat) return figureOf(work, work.rowId);
  // Until the repeat starts its row stays at 0, which would look like taps that did not count.
  if (rowOf(work) < repeat.startsAfter)
    return { name: 'Set-up row', value: rowOf(work), max: repeat.startsAfter };
  return { ...figureOf(work, work.rowId), name: `${counterName(work, work.rowId)} in repeat` };
}

function RowTile(): ReactNode {
  const { pick, pickedId } = useSitting();
  const { id, ...tile } = useWork((work) => ({
    id: work.rowId,
    picked: pickedId(work) === work.rowId,
    ...rowFigureOf(work),
  }));
  return <Tile large {...tile} onPress={() => pick(id)} />;
}

function RepeatTile(): ReactNode {
  const go = useGo();
  const editable = useProject(isEditable);
  const figure = useWork((work) => {
    const repeat = repeatOf(work);
    return repeat && figureOf(work, repeat.counterId);
  });
  if (figure) return <Tile {...figure} onPress={() => go.sheet(editable ? 'repeat' : 'counters')} />;
  return (
    editable && (
      <Tile
        name="Repeat"
        value="Set up"
        max={null}
        label="Set up repeat"
        onPress={() => go.sheet('repeat')}
      />
    )
  );
}

/** The stitches, or whichever other counter the big button drives. */
function SideTile(): ReactNode {
  const { pick, pickedId } = useSitting();
  const side = useWork((work) => {
    const id = pickedId(work);
    const picked = id !== work.rowId && id !== repeatOf(work)?.counterId;
    const shownId = picked ? id : work.counters.find(({ kind }) => kind === 'stitch')?.id;
    return shownId
      ? { nextId: picked ? work.rowId : shownId, tile: { picked, ...figureOf(work, shownId) } }
      : null;
  });
  return side && <Tile {...side.tile} onPress={() => pick(side.nextId)} />;
}

function Progress(): ReactNode {
  const bar = useWork((work) => {
    const { targetRows } = work.project;
    const percent = percentOf(work);
    const row = targetRows ? `Row ${rowOf(work)} of ${targetRows}` : `Row ${rowOf(work)}`;
    return { percent, caption: `${row} · ${percentText(percent)}` };
  });
  return <ProgressBar {...bar} />;
}

function Pieces(): ReactNode {
  const { move } = useSitting();
  const text = useWork(piecesText);
  const counterId = useWork((work) => (isEditable(work) ? piecesCounterOf(work)?.id : undefined));
  if (!text) return null;
  return (
    <View style={[styles.line, styles.pieces]}>
      <Text variant="label">{text}</Text>
      {counterId && (
        <Button
          title="Piece done"
          icon="check"
          look="link"
          onPress={() => move({ action: 'pieceDone', counterId }, 'tap')}
        />
      )}
    </View>
  );
}

export function Figures({ compact }: { compact: boolean }): ReactNode {
  return (
    <Card radius={RADIUS.today} style={compact ? styles.compactCard : styles.card}>
      <View style={styles.line}>
        <RowTile />
        <View style={[styles.line, styles.tiles]}>
          <RepeatTile />
          <SideTile />
        </View>
      </View>
      <Progress />
      <Pieces />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 16, paddingTop: 10, paddingBottom: 12 },
  compactCard: { paddingHorizontal: 12, paddingTop: 5, paddingBottom: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  tiles: { maxWidth: '100%', alignItems: 'stretch', justifyContent: 'flex-start' },
  pieces: { minHeight: TOUCH, alignContent: 'center', marginTop: -4, marginBottom: -8 },
});
