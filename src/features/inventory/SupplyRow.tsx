import type { ReactElement } from 'react';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Supply } from '../../domain/records';
import { t } from '../../i18n';
import { numberText } from '../../i18n/format';
import type { SupplyCard } from '../../services/inventory/supplies';

/** "1,250 pcs" or "1 pc". Any other unit is the owner's own text, and stays as it was typed. */
export function quantityText(quantity: number, { unit }: Pick<Supply, 'unit'>): string {
  const one = Math.abs(quantity) === 1 && unit.toLowerCase() === t('inventory.usualUnit');
  return t('inventory.quantity', {
    number: numberText(quantity),
    unit: one ? t('inventory.oneOfUsualUnit') : unit,
  });
}

function daysLeftText({ onHand, outlook: { daysLeft, justOver } }: SupplyCard): string {
  if (onHand <= 0) return t('inventory.forecast.out');
  if (daysLeft === undefined) return t('inventory.forecast.noUsage');
  if (daysLeft === 0) return t('inventory.forecast.underADay');
  if (daysLeft === 1) return t('inventory.forecast.oneDay');
  return t('inventory.forecast.days', { days: `${numberText(daysLeft)}${justOver ? '+' : ''}` });
}

/** "12 days left, about 3 at the pace so far". */
export function forecastText(supply: SupplyCard): string {
  if (supply.archived) return t('inventory.archived');
  const { daysLeft, daysAtPace } = supply.outlook;
  const forecast = daysLeftText(supply);
  return daysAtPace === undefined || daysLeft === 0
    ? forecast
    : t('inventory.forecast.pace', { forecast, days: daysAtPace });
}

export function SupplyRow({ supply, onPress }: { supply: SupplyCard; onPress: () => void }): ReactElement {
  const { warning } = supply.outlook;
  const reorder = t('inventory.reorderAt', { quantity: numberText(supply.reorderLevel) });
  return (
    <Row
      title={supply.name}
      detail={supply.archived ? forecastText(supply) : `${forecastText(supply)}\n${reorder}`}
      icon={warning ? 'alert-triangle' : 'box'}
      tone={warning ? 'accent' : supply.archived ? 'quiet' : 'primary'}
      onPress={onPress}
      testID="supply-row"
    >
      <Text look="strong">{quantityText(supply.onHand, supply)}</Text>
      {warning && (
        <Text look="label" tone="accent">
          {t('inventory.forecast.warning')}
        </Text>
      )}
    </Row>
  );
}
