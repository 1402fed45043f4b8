import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DIGIT_WIDTH, typeScale, type Tone } from '../design/tokens';
import { pesos, type Figure } from '../domain/pesos';
import { t } from '../i18n';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Peso } from './Peso';
import { Text } from './Text';

interface TileProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  figure: Figure;
  /** Quiet lines under the figure. */
  notes?: string[];
  onPress?: () => void;
  /** Goes on the amount alone. */
  testID?: string;
}

/** A card with one big amount, which shrinks to fit rather than being cut. */
export function Tile({
  label,
  icon,
  tone = 'primary',
  figure,
  notes = [],
  onPress,
  testID,
}: TileProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const characters = pesos(figure.centavos).length + (figure.flagged ? 2 : 0);
  const fontSize = Math.min(
    typeScale.figure.fontSize,
    Math.floor(width / (characters * DIGIT_WIDTH * fontScale)),
  );
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Inline>
        <Icon name={icon} tone={tone} size={18} />
        <Text look="label" tone="quiet">
          {label}
        </Text>
      </Inline>
      <View
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        <Peso
          {...figure}
          look="figure"
          tone={figure.centavos < 0 ? 'danger' : tone}
          style={{ fontSize }}
          testID={testID}
        />
      </View>
      {[...notes, ...(figure.flagged ? [t('common.flagged')] : [])].map((note) => (
        <Text key={note} look="caption" tone="quiet">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 2 } });
