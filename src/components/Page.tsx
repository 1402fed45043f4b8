import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { themed } from '../design/theme';
import { size, space } from '../design/tokens';
import { useWindowSize } from '../design/windowSize';
import { BareFrame } from './Frame';
import { Stack } from './Layout';
import { Filled, Foot } from './Scrolling';
import { useOnChange } from './useOnChange';

interface ScrollProps {
  /** When this changes, the keyboard closes and the top comes back into view. */
  backToTopOn?: string | number;
  children: ReactNode;
}

/** Scrolls its content. With the keyboard open, one tap still reaches a button. */
export function Scroll({ backToTopOn, children }: ScrollProps): ReactElement {
  const view = useRef<ScrollView>(null);
  useOnChange(backToTopOn, () => {
    Keyboard.dismiss();
    view.current?.scrollTo({ y: 0, animated: false });
  });
  return (
    <ScrollView ref={view} keyboardShouldPersistTaps="handled" tabIndex={0} style={useStyles().scroll}>
      {children}
    </ScrollView>
  );
}

interface PageProps extends ScrollProps {
  title: string;
  /** At most 560 px wide, as a form is. */
  narrow?: boolean;
  /** Does not scroll: for a List, which fills it and scrolls by itself. */
  fixed?: boolean;
  /** Stays at the foot, for the main action. */
  footer?: ReactNode;
}

export function Page({ title, narrow, fixed, footer, backToTopOn, children }: PageProps): ReactElement {
  const styles = useStyles();
  const { gutter, short } = useWindowSize();
  const column = [
    styles.column,
    { maxWidth: (narrow ? size.form : size.page) + 2 * gutter, padding: gutter },
  ];
  const content = (
    <Stack gap={fixed ? 'md' : narrow ? 'lg' : 'xl'} fill={fixed} style={column}>
      {children}
    </Stack>
  );
  return (
    <BareFrame title={title}>
      {fixed ? <Filled>{content}</Filled> : <Scroll backToTopOn={backToTopOn}>{content}</Scroll>}
      {footer ? (
        <View style={styles.footer}>
          <Foot>
            <Stack gap="sm" style={[column, { paddingVertical: short ? space.xs : space.md }]}>
              {footer}
            </Stack>
          </Foot>
        </View>
      ) : null}
    </BareFrame>
  );
}

interface SplitPageProps {
  title: string;
  /** Filters, then a List. */
  list: ReactNode;
  /** Shown on a tablet only. On a phone a row leads to a screen of its own. It scrolls, unless it is `fixed`. */
  detail: ReactNode;
  fixed?: boolean;
}

/** A list on the left and its detail on the right. */
export function SplitPage({ title, list, detail, fixed }: SplitPageProps): ReactElement {
  const styles = useStyles();
  const { wide, gutter } = useWindowSize();
  const beside = (
    <Stack gap="lg" fill={fixed} style={{ padding: gutter, paddingLeft: 0 }}>
      {detail}
    </Stack>
  );
  return (
    <BareFrame title={title}>
      <View style={[styles.column, styles.split]}>
        <Filled>
          <Stack fill style={{ padding: gutter }}>
            {list}
          </Stack>
        </Filled>
        {wide && (
          <View style={styles.pane}>{fixed ? <Filled>{beside}</Filled> : <Scroll>{beside}</Scroll>}</View>
        )}
      </View>
    </BareFrame>
  );
}

const useStyles = themed((colors) => ({
  scroll: { flexGrow: 1, flexShrink: 1 },
  column: { width: '100%', alignSelf: 'center' },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  split: { flex: 1, flexDirection: 'row', maxWidth: size.page + 2 * space.xl },
  pane: { flex: 1, minWidth: 0 },
}));
