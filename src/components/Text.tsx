import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { themed } from '../design/theme';
import { TONES, typeScale, type Look, type Tone } from '../design/tokens';

export type Ink = Tone | 'text' | 'onSolid' | 'onBar';

export interface TextProps extends NativeTextProps {
  look?: Look;
  tone?: Ink;
  center?: boolean;
  /** Takes the room left in a line, and wraps inside it. */
  fill?: boolean;
}

const INKS: readonly Ink[] = [...TONES, 'text', 'onSolid', 'onBar'];
const looks = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  fill: { flex: 1 },
});
const useInks = themed(
  (colors) =>
    Object.fromEntries(INKS.map((ink) => [ink, { color: colors[ink] }])) as Record<Ink, { color: string }>,
);

/** All text goes through here, so that it has the bundled font and a colour that can be read. */
export const Text = memo(function Text({
  look = 'body',
  tone = 'text',
  center,
  fill,
  style,
  ...rest
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      style={[styles.base, looks[look], inks[tone], center && styles.center, fill && styles.fill, style]}
    />
  );
});
