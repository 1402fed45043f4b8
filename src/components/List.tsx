import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useWindowSize } from '../design/windowSize';
import { putInReadingOrder } from '../native/screenReader';
import { useSizeChange } from '../native/sizeChange';
import { Card, Divider } from './Card';
import { Presence } from './presence';
import { Loaded, type ReadState } from './States';
import { useAfterFrame } from './useAfterFrame';
import { useOnChange } from './useOnChange';

export interface RowsInView {
  first: number;
  last: number;
}

interface ListProps<Item> {
  /** For a list that is read a page at a time, `more` is told the rows in view, and called bare near the end. */
  state: ReadState<readonly Item[]> & { more?: (rows?: RowsInView) => void };
  keyOf: (item: Item) => string | number;
  /** Rows are recycled, so keep no state inside one. */
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** When this changes, as with another search or filter, the top comes back into view. */
  backToTopOn?: string;
}

const KEEP_TOP = { disabled: true };
const AT_ONCE = { minimumViewTime: 0 };
/** A list scrolled past this row goes back to its top when its tab is left, and lets go of its rows. */
const FAR_DOWN = 40;
/** About as many rows as a screen shows. */
const SCREENFUL = 12;
/** FlashList would measure two rows at a time, with a layout after each two. */
const IN_ONE_GO = { initialDrawBatchSize: SCREENFUL };
/** FlashList's own defaults for how far past the edge it draws. */
const DRAW_AHEAD = Platform.OS === 'web' ? 500 : 250;

const Cells = createContext(new Set<View>());

function Cell({ ref, onLayout, style, children }: ViewProps & { ref: Ref<View | null> }): ReactElement {
  const cells = useContext(Cells);
  const view = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => view.current, []);
  useLayoutEffect(() => {
    const cell = view.current;
    if (!cell) return;
    cells.add(cell);
    return () => void cells.delete(cell);
  }, [cells]);
  return (
    <View ref={view} onLayout={useSizeChange(view, onLayout)} style={style}>
      {children}
    </View>
  );
}

/** A component of its own, so that a change of tab does not draw the rows again. */
function TabWatch({ onChange }: { onChange: (left: boolean) => void }): null {
  const left = useContext(Presence) === 'left';
  const tell = useEffectEvent(onChange);
  useLayoutEffect(() => tell(left), [left]);
  return null;
}

/** A long list in a card. It scrolls by itself and fills its parent, so it cannot go in a scrolling Page. */
export function List<Item>({
  state,
  keyOf,
  renderRow,
  empty,
  header,
  backToTopOn,
}: ListProps<Item>): ReactElement {
  const [cells] = useState(() => new Set<View>());
  const [resting, setResting] = useState(false);
  const firstRow = useRef(0);
  const list = useRef<FlashListRef<Item>>(null);
  useOnChange(backToTopOn, () => list.current?.scrollToOffset({ offset: 0, animated: false }));
  // As a list fills, the rows in view are shown first and those past the edge after.
  const long = (state.data?.length ?? 0) > SCREENFUL;
  const filling = useAfterFrame(long, false) !== long;
  const follow = ({ viewableItems }: { viewableItems: ViewToken<Item>[] }): void => {
    const rows = viewableItems.map(({ index }) => index ?? 0);
    if (rows.length === 0) return;
    firstRow.current = Math.min(...rows);
    state.more?.({ first: firstRow.current, last: Math.max(...rows) });
  };
  const rest = (left: boolean): void => {
    if (!left) return setResting(false);
    if (firstRow.current < FAR_DOWN) return;
    firstRow.current = 0;
    setResting(true);
    state.more?.({ first: 0, last: 0 });
  };
  const rows = (items: readonly Item[]): ReactElement => (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={({ item }) => renderRow(item)}
      drawDistance={filling ? 0 : DRAW_AHEAD}
      overrideProps={IN_ONE_GO}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={() => state.more?.()}
      onViewableItemsChanged={follow}
      viewabilityConfig={AT_ONCE}
      onCommitLayoutEffect={() => putInReadingOrder(cells)}
      // A new row at the top must come into view, not push in above it.
      maintainVisibleContentPosition={KEEP_TOP}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
    />
  );
  return (
    <Card flush style={useWindowSize().short ? styles.shortCard : styles.card}>
      <TabWatch onChange={rest} />
      <Cells value={cells}>{!resting && <Loaded state={state}>{rows}</Loaded>}</Cells>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 130 },
  shortCard: { flex: 1, minHeight: 66 },
});
