import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null when the words inside say it all. */
  label: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of all that can be tapped: it has a role and a label, and shows that it was pressed. */
export function Tap({ label, role = 'button', onPress, style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label ?? undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
