import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '../design/theme';
import { space, type Tone } from '../design/tokens';
import { Icon, IconSquare, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** At the right: an amount or a badge. A button only if the row itself has no onPress. */
  children?: ReactNode;
  onPress?: () => void;
  /** Its detail is the one showing beside the list. */
  selected?: boolean;
  /** Given, the row is a checkbox. */
  checked?: boolean;
  testID?: string;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  children,
  onPress,
  selected,
  checked,
  testID,
}: RowProps): ReactElement {
  const styles = useStyles();
  const isBox = checked !== undefined;
  const content = (
    <>
      {isBox && (
        <Icon name={checked ? 'check-square' : 'square'} tone={checked ? 'primary' : 'quiet'} size={24} />
      )}
      {icon && <IconSquare name={icon} tone={tone} />}
      <View style={styles.middle}>
        <Stack gap="none" style={styles.words}>
          <Text look="strong">{title}</Text>
          {detail ? (
            <Text look="caption" tone="quiet">
              {detail}
            </Text>
          ) : null}
        </Stack>
        {children ? <View style={styles.end}>{children}</View> : null}
      </View>
      {onPress && !isBox && <Icon name="chevron-right" tone="quiet" size={18} />}
    </>
  );
  const shared = { testID, style: [styles.row, selected && styles.selected], children: content };
  if (!onPress) return <View {...shared} />;
  return (
    <Tap
      {...shared}
      label={null}
      role={isBox ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={onPress}
    />
  );
}

/** A label at the left and its value at the right. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Inline spread gap="md">
      <Text tone="quiet">{label}</Text>
      {typeof children === 'string' ? (
        <Text look="strong" style={styles.value}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Inline>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colors.primaryTint },
  // A wide amount drops under the words rather than squeezing them.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  end: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
  value: { textAlign: 'right' },
}));
