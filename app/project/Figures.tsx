import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar, ProgressCaption, ProgressLine } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { RADIUS, TOUCH } from '@/constants/sizes';
import { countOf, valueOf } from '@/core/chain';
import { percentOf, percentText, piecesText } from '@/core/progress';
import { counterName, isEditable, piecesCounterOf, repeatOf, rowOf, type Work } from '@/core/work';
import { useSitting, useWork } from '@/helpers/useWork';

import { useGo } from '../navigation/useGo';
import { Tile, type Figure } from './Tile';

function figureOf(work: Work, id: string): Figure {
  const count = countOf(work.counts, id);
  return { value: valueOf(count), max: count.max };
}

/** Until the repeat starts its row stays at 0, which would look like taps that did not count. */
function setUpFigureOf(work: Work): Figure | null {
  const max = repeatOf(work)?.startsAfter ?? 0;
  return rowOf(work) < max ? { value: rowOf(work), max } : null;
}

function rowNameOf(work: Work): string {
  if (setUpFigureOf(work)) return 'Set-up row';
  return `${counterName(work, work.rowId)}${repeatOf(work) ? ' in repeat' : ''}`;
}

/** The row, the repeat, and the stitches or whichever other counter the big button drives. */
function Tiles(): ReactNode {
  const { pick, pickedId } = useSitting();
  const go = useGo();
  const { row, repeat, side, picked, editable } = useWork((work) => {
    const named = (id: string | undefined) => (id ? { id, name: counterName(work, id) } : null);
    const id = pickedId(work);
    const repeatId = repeatOf(work)?.counterId;
    const hasOwnTile = id === work.rowId || id === repeatId;
    return {
      row: { id: work.rowId, name: rowNameOf(work) },
      repeat: named(repeatId),
      side: named(hasOwnTile ? work.counters.find(({ kind }) => kind === 'stitch')?.id : id),
      picked: id,
      editable: isEditable(work),
    };
  });
  const openRepeat = (): void => go.sheet(editable ? 'repeat' : 'counters');

  return (
    <View style={styles.line}>
      <Tile
        look="large"
        name={row.name}
        figure={(work) => setUpFigureOf(work) ?? figureOf(work, row.id)}
        picked={picked === row.id}
        onPress={() => pick(row.id)}
      />
      <View style={[styles.line, styles.tiles]}>
        {repeat ? (
          <Tile name={repeat.name} figure={(work) => figureOf(work, repeat.id)} onPress={openRepeat} />
        ) : (
          editable && (
            <Tile
              look="inviting"
              name="Repeat"
              label="Set up repeat"
              figure={() => ({ value: 'Set up', max: null })}
              onPress={openRepeat}
            />
          )
        )}
        {side && (
          <Tile
            name={side.name}
            figure={(work) => figureOf(work, side.id)}
            picked={picked === side.id}
            onPress={() => pick(picked === side.id ? row.id : side.id)}
          />
        )}
      </View>
    </View>
  );
}

function Bar(): ReactNode {
  return <ProgressBar percent={useWork(percentOf)} />;
}

function Caption(): ReactNode {
  const caption = useWork((work) => {
    const { targetRows } = work.project;
    const row = targetRows ? `Row ${rowOf(work)} of ${targetRows}` : `Row ${rowOf(work)}`;
    return `${row} · ${percentText(percentOf(work))}`;
  });
  return <ProgressCaption>{caption}</ProgressCaption>;
}

function Pieces(): ReactNode {
  const { move } = useSitting();
  const text = useWork(piecesText);
  const counterId = useWork((work) => (isEditable(work) ? piecesCounterOf(work)?.id : undefined));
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
      <Tiles />
      <ProgressLine>
        <Bar />
        <Caption />
      </ProgressLine>
      {useWork(({ project }) => project.piecesTarget !== null) && <Pieces />}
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
