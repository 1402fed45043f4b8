import { useId, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { acceptTap } from '../native/secondTap';

interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null when the words inside say it all. */
  label: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The base of all that can be tapped: it has a role and a label, shows that it was pressed, and takes no tap
 * that was meant for the control that was in its place a moment ago.
 */
export function Tap({ label, role = 'button', onPress, style, ...rest }: TapProps): ReactElement {
  // A button that takes on another label has become another control.
  const control = `${useId()} ${rest.testID} ${label}`;
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label ?? undefined}
      onPress={(event) => acceptTap(event, control) && onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
