import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useStableCallback } from '../useStableCallback';
import { DragRow } from './DragRow';
import type { DragListProps, OrderedItem } from './props';
import { useDrag } from './useDrag';

export default function DragList({ items, onMove }: DragListProps): ReactElement {
  const { drag, scroller, viewport, onScroll, watchEdges } = useDrag();
  const measured = useRef(new Map<OrderedItem['id'], number>());

  // Rows stay where they were dragged until the new order is drawn, so nothing jumps back in between.
  const order = items.map(({ id }) => id).join();
  useLayoutEffect(() => drag.from.set(-1), [order, drag]);

  const move = useStableCallback(onMove);
  const measure = useCallback(
    (id: OrderedItem['id'], height: number) => void measured.current.set(id, height),
    [],
  );
  const lift = useStableCallback(() => {
    drag.heights.set(items.map(({ id }) => measured.current.get(id) ?? 0));
    watchEdges(true);
  });
  const drop = useCallback(
    (from: number, to: number) => {
      watchEdges(false);
      if (from === to) drag.from.set(-1);
      else move(from, to);
    },
    [drag, move, watchEdges],
  );

  return (
    <GestureHandlerRootView
      style={styles.fill}
      onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout.height)}
    >
      <Animated.ScrollView ref={scroller} onScroll={onScroll} scrollEventThrottle={16} testID="drag-list">
        {items.map((item, index) => (
          <DragRow
            key={item.id}
            {...item}
            index={index}
            last={index === items.length - 1}
            {...{ drag, move, measure, lift, drop }}
          />
        ))}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
