import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../Card';
import { lazyPart } from '../lazyPart';
import type { DragListProps } from './props';

// Keeps reanimated and gesture-handler out of the launch script.
const DragList = lazyPart(() => import('./DragList'));

/** A numbered list that is put in order by dragging, or with its arrows. It fills its parent and scrolls by itself. */
export function ReorderList({ empty, ...list }: DragListProps & { empty?: ReactElement }): ReactElement {
  return (
    <Card flush style={styles.card}>
      {list.items.length === 0 ? empty : <DragList {...list} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, minHeight: 130 } });
