import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { themed } from '../design/theme';
import { radius, space } from '../design/tokens';
import { Inline, Stack } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface CardProps {
  /** Marks the next action. One to a screen. */
  accent?: boolean;
  /** No padding, for rows that reach its edges. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ accent, flush, onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const card = [styles.card, flush ? styles.flush : styles.padded, accent && styles.accent, style];
  return onPress ? (
    <Tap {...rest} label={null} onPress={onPress} style={card} />
  ) : (
    <View {...rest} style={card} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A short list of rows in one card. A list that grows belongs in List. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  /** A plain button or a figure at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack>
      <Inline spread style={styles.title}>
        <Text look="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </Inline>
      {children}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  accent: { borderColor: colors.accent, borderWidth: 2 },
  divider: { height: 1, backgroundColor: colors.border },
  title: { minHeight: 28 },
  // A 48 px button beside a title must not push its card below the card in the next column.
  action: { marginVertical: -10 },
}));
