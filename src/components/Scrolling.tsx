import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useWindowSize } from '../design/windowSize';

/** With the keyboard open, one tap still reaches a button. */
const STILL = { keyboardShouldPersistTaps: 'handled', alwaysBounceVertical: false } as const;

/** Gives its content the height that is left, and scrolls only when that is too little for a List or a ticket. */
export function Filled({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView {...STILL} style={styles.pane} contentContainerStyle={styles.filled}>
      {children}
    </ScrollView>
  );
}

/** The foot of a page or a dialog. In a short window it leaves room for the fields, and shows its last line. */
export function Foot({ children }: { children: ReactNode }): ReactElement {
  const { short } = useWindowSize();
  const view = useRef<ScrollView>(null);
  return (
    <ScrollView
      {...STILL}
      ref={view}
      onContentSizeChange={() => short && view.current?.scrollToEnd({ animated: false })}
      style={[styles.foot, short && styles.shortFoot]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, minWidth: 0 },
  filled: { height: '100%', minHeight: 300 },
  foot: { flexGrow: 0, flexShrink: 0 },
  shortFoot: { maxHeight: 104 },
});
