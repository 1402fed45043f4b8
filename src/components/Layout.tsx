import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../design/tokens';
import { useWindowSize } from '../design/windowSize';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its parent has left. */
  fill?: boolean;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

/** Top to bottom. */
export function Stack({ gap = 'md', fill, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and the last to the two ends. */
  spread?: boolean;
  /** Lines up tops, not middles. */
  top?: boolean;
}

/** Left to right. */
export function Inline({ gap = 'sm', fill, wrap, spread, top, style, ...rest }: InlineProps): ReactElement {
  const line = [styles.across, wrap && styles.wrap, spread && styles.spread, top && styles.top];
  return <View {...rest} style={[gaps[gap], fill && styles.fill, line, style]} />;
}

/** Equal columns on a tablet, and one under the other on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const { wide } = useWindowSize();
  return (
    <Stack gap="xl" style={wide && styles.columns}>
      {Children.toArray(children).map((child, index) => (
        <Stack key={index} gap="xl" fill={wide}>
          {child}
        </Stack>
      ))}
    </Stack>
  );
}

/** Cells of equal width, and of equal height within a line. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactElement {
  const cells = Children.toArray(children);
  const range = (length: number): number[] => Array.from({ length }, (_, index) => index);
  return (
    <Stack>
      {range(Math.ceil(cells.length / columns)).map((line) => (
        <Stack key={line} style={styles.columns}>
          {range(columns).map((column) => (
            <View key={column} style={styles.fill}>
              {cells[line * columns + column]}
            </View>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  across: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  columns: { flexDirection: 'row' },
});
