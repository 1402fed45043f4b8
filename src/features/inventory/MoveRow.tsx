import type { ReactElement } from 'react';

import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Supply } from '../../domain/records';
import { t } from '../../i18n';
import { dayText, joined } from '../../i18n/format';
import type { LoggedMove } from '../../services/inventory/supplies';
import { quantityText } from './SupplyRow';

function titleOf({ reason, kind, counted }: LoggedMove, supply: Supply): string {
  if (reason === 'purchase') return t('inventory.log.purchase');
  if (counted !== undefined) return t('inventory.log.counted', { quantity: quantityText(counted, supply) });
  return t(kind === 'lost' || kind === 'unexplained' ? `inventory.log.${kind}` : 'inventory.log.adjust');
}

interface MoveRowProps {
  move: LoggedMove;
  supply: Supply;
  onPress?: () => void;
}

export function MoveRow({ move, supply, onPress }: MoveRowProps): ReactElement {
  const bought = move.reason === 'purchase';
  return (
    <Row
      title={titleOf(move, supply)}
      detail={joined(dayText(move.day), move.note)}
      icon={bought ? 'shopping-bag' : 'sliders'}
      tone={bought ? 'success' : 'quiet'}
      onPress={onPress}
      testID={onPress && 'stock-move'}
    >
      {move.delta === 0 ? (
        <Text tone="quiet">{t('inventory.log.noDifference')}</Text>
      ) : (
        <Text look="strong">{`${move.delta > 0 ? '+' : ''}${quantityText(move.delta, supply)}`}</Text>
      )}
      {move.expenseCentavos !== undefined && (
        <Peso centavos={move.expenseCentavos} look="caption" tone="quiet" />
      )}
    </Row>
  );
}
