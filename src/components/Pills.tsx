import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themed } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import { Icon, type IconName } from './Icon';
import { withStablePress } from './stablePress';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  testID?: string;
}

interface PillProps extends Omit<Option<unknown>, 'value'> {
  on: boolean;
  onPress: () => void;
}

const Pill = withStablePress(function Pill({
  label,
  icon,
  on,
  onPress,
  testID,
  inGroup,
}: PillProps & { inGroup?: boolean }): ReactElement {
  const styles = useStyles();
  const ink = on ? 'onSolid' : 'text';
  return (
    <Tap
      label={label}
      role={inGroup ? 'radio' : 'checkbox'}
      aria-checked={on}
      onPress={onPress}
      testID={testID}
      style={[styles.pill, inGroup && styles.grouped, on && styles.on]}
    >
      {icon && <Icon name={icon} tone={ink} size={18} />}
      <Text look="label" tone={ink} center>
        {label}
      </Text>
    </Tap>
  );
});

/** A pill that is on or off by itself: a filter, a weekday, a quick reason. */
export function Chip(props: PillProps): ReactElement {
  return <Pill {...props} />;
}

export interface PillsProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few. It wraps rather than cut a label. */
export function Pills<Value>({ label, options, value, onChange }: PillsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {options.map(({ value: own, ...option }) => (
        <Pill key={String(own)} {...option} inGroup on={own === value} onPress={() => onChange(own)} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: size.target / 2,
    backgroundColor: colors.quietTint,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.quietTint,
  },
  grouped: { flexGrow: 1, paddingHorizontal: space.md },
  on: { backgroundColor: colors.primary },
}));
