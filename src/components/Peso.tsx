import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../design/tokens';
import { pesos, signedPesos } from '../domain/pesos';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

interface PesoProps extends Omit<TextProps, 'children'> {
  centavos: number;
  /** Shows a flag beside an amount that could not be read, or a total that holds one. */
  flagged?: boolean;
  /** Writes + before an amount above zero. */
  signed?: boolean;
}

/** An amount. A Figure can be spread into it. */
export function Peso({
  centavos,
  flagged,
  signed,
  look = 'strong',
  style,
  ...rest
}: PesoProps): ReactElement {
  const amount = (
    <Text {...rest} look={look} style={style ? [styles.digits, style] : styles.digits}>
      {signed ? signedPesos(centavos) : pesos(centavos)}
    </Text>
  );
  if (!flagged && Number.isSafeInteger(centavos)) return amount;
  return (
    <View style={styles.line}>
      {amount}
      <View accessible role="img" aria-label={t('common.flagged')}>
        <Icon name="flag" tone="danger" size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
