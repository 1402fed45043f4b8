import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../design/theme';
import { radius, type Tone } from '../design/tokens';
import type { Ink } from './Text';

/** Drawn on Feather's 24-unit grid: the round jug with its neck and ribs, and the slim with its handle and tap. */
const CONTAINER_SHAPES = {
  gallon:
    'M10 2h4v3c3 .6 5 2 5 4v11a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V9c0-2 2-3.4 5-4zM5 11.5c4.5 1.3 9.5 1.3 14 0M5 16.5c4.5 1.3 9.5 1.3 14 0',
  slim: 'M5 7h11a1 1 0 0 1 1 1v13a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V8a1 1 0 0 1 1-1zM5.5 7V3h5v4M13.5 7V4.5h2.5V7M17 17.5h4V20M19.5 17.5v-2M8 12v5',
};

export type IconName = keyof typeof Feather.glyphMap | keyof typeof CONTAINER_SHAPES;

interface IconProps {
  name: IconName;
  tone?: Ink;
  size?: number;
}

/** Decoration: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, tone = 'text', size = 22 }: IconProps): ReactElement {
  const color = useColors()[tone];
  if (name !== 'gallon' && name !== 'slim')
    return <Feather aria-hidden name={name} size={size} color={color} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d={CONTAINER_SHAPES[name]}
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

export function containerIcon(type: 'gallon' | 'slim' | 'other'): IconName {
  return type === 'other' ? 'package' : type;
}

/** An icon on a tinted square. */
export const IconSquare = memo(function IconSquare({
  name,
  tone = 'primary',
  size = 40,
}: IconProps & { tone?: Tone }): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
});

const styles = StyleSheet.create({
  square: { borderRadius: radius.field, alignItems: 'center', justifyContent: 'center' },
});
