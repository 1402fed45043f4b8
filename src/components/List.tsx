import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from './Card';
import { Loaded, type ReadState } from './States';

interface ListProps<Item> {
  /** `more` is called near the end, for a list that is read a page at a time. */
  state: ReadState<readonly Item[]> & { more?: () => void };
  keyOf: (item: Item) => string | number;
  /** Rows are recycled, so keep no state inside one. */
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

const KEEP_TOP = { disabled: true };

/** A long list in a card. It scrolls by itself and fills its parent, so it cannot go in a scrolling Page. */
export function List<Item>({ state, keyOf, renderRow, empty, header }: ListProps<Item>): ReactElement {
  return (
    <Card flush style={styles.card}>
      <Loaded state={state}>
        {(items) => (
          <FlashList
            data={items}
            keyExtractor={(item) => String(keyOf(item))}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            onEndReached={state.more}
            // A new row at the top must come into view, not push in above it.
            maintainVisibleContentPosition={KEEP_TOP}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, minHeight: 130 } });
