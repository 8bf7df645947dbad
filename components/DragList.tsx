import { memo, useEffect, useMemo, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type FlatList } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { GUTTER, TOUCH } from '@/constants/sizes';

import { Icon } from './Icon';
import { SheetList } from './SheetList';

/** How far the list scrolls in each frame while a row is held at its edge. */
const SCROLL_STEP = 10;

export interface DragRowProps<T> {
  item: T;
  index: number;
  /** The grip to drag the row by. */
  handle: ReactNode;
}

interface Props<T> {
  items: T[];
  rowHeight: number;
  /** The index of the row that is in view when the list opens. */
  opensAt: number;
  Row: ComponentType<DragRowProps<T>>;
  onMove(item: T, to: number): void;
}

interface Hand {
  touch(y: number): void;
  lift(index: number): void;
  move(y: number): void;
  drop(done: boolean): void;
}

/** A list whose rows are dragged into order. Rows have one height, so it draws only those near the screen. */
export function DragList<T extends { id: string }>(props: Props<T>): ReactNode {
  const { items, rowHeight, opensAt, Row, onMove } = props;
  const list = useRef<FlatList<T>>(null);
  const view = useRef({ scrolled: 0, height: 0, rows: 0, touchedAt: 0, liftedAt: 0, top: 0 });
  const [top] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<{ from: number; to: number; dropped?: boolean } | null>(null);
  const dragged = drag && items[drag.from];
  const isDragging = drag !== null;

  const hand = useMemo<Hand>(() => {
    const move = (y: number): void =>
      top.setValue((view.current.top = view.current.liftedAt + y - view.current.touchedAt));
    return {
      touch: (y) => (view.current.touchedAt = y),
      lift(index) {
        view.current.liftedAt = index * rowHeight - view.current.scrolled;
        move(view.current.touchedAt);
        setDrag({ from: index, to: index });
      },
      move,
      drop: (done) => setDrag((held) => (done && held ? { ...held, dropped: true } : null)),
    };
  }, [rowHeight, top]);

  useEffect(() => {
    if (!drag) return undefined;
    const timer = setInterval(() => {
      const { scrolled, height, top: at } = view.current;
      const to = Math.max(0, Math.min(items.length - 1, Math.round((at + scrolled) / rowHeight)));
      if (drag.dropped) {
        if (dragged) onMove(dragged, to);
        return setDrag(null);
      }
      const push = Number(at > height - rowHeight) - Number(at < 0);
      if (push) list.current?.scrollToOffset({ offset: scrolled + push * SCROLL_STEP, animated: false });
      if (to !== drag.to) setDrag((held) => held && { ...held, to });
    }, 16);
    return () => clearInterval(timer);
  }, [drag, dragged, items.length, onMove, rowHeight]);

  /** Brings the opening row into view, and later each row that is added. */
  function followRows(): void {
    const { rows } = view.current;
    const index = rows === 0 ? opensAt : items.length;
    view.current.rows = items.length;
    if (items.length > rows && index > 1)
      list.current?.scrollToOffset({ offset: (index - 1) * rowHeight, animated: false });
  }

  function shiftOf(index: number): number | 'lifted' {
    if (!drag) return 0;
    if (index === drag.from) return 'lifted';
    if (index > drag.from && index <= drag.to) return -rowHeight;
    return index < drag.from && index >= drag.to ? rowHeight : 0;
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
    >
      <SheetList
        ref={list}
        data={items}
        // The row in hand has to stay mounted, as its gesture would end with it.
        removeClippedSubviews={false}
        {...(isDragging && { windowSize: 61 })}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        onScroll={({ nativeEvent }) => (view.current.scrolled = nativeEvent.contentOffset.y)}
        onContentSizeChange={followRows}
        scrollEventThrottle={16}
        renderItem={({ item, index }) => (
          <Slot {...{ item, index, rowHeight, Row, hand }} shift={shiftOf(index)} />
        )}
      />
      {dragged && (
        <Animated.View
          aria-hidden
          style={[styles.inHand, { height: rowHeight, transform: [{ translateY: top }, { scale: 1.02 }] }]}
        >
          <Row item={dragged} index={drag.from} handle={GRIP} />
        </Animated.View>
      )}
    </View>
  );
}

type SlotProps<T> = Pick<Props<T>, 'rowHeight' | 'Row'> & {
  item: T;
  index: number;
  shift: number | 'lifted';
  hand: Hand;
};

function PlainSlot<T>({ item, index, shift, rowHeight, Row, hand }: SlotProps<T>): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(({ absoluteY }) => hand.touch(absoluteY))
    .onStart(() => hand.lift(index))
    .onUpdate(({ absoluteY }) => hand.move(absoluteY))
    .onEnd((_, done) => hand.drop(done));
  return (
    <View
      style={[
        { height: rowHeight },
        shift === 'lifted' ? styles.lifted : { transform: [{ translateY: shift }] },
      ]}
    >
      <Row item={item} index={index} handle={<GestureDetector gesture={pan}>{GRIP}</GestureDetector>} />
    </View>
  );
}

const Slot = memo(PlainSlot) as typeof PlainSlot;

const styles = StyleSheet.create({
  frame: { flexShrink: 1, overflow: 'hidden' },
  inHand: { position: 'absolute', top: 0, left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  lifted: { opacity: 0 },
  grip: {
    width: TOUCH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});

const GRIP = (
  <View collapsable={false} testID="grip" style={styles.grip}>
    <Icon name="grip" size={16} tone="secondary" />
  </View>
);
