import { pesos } from '../domain/pesos';
import type { OrderChange } from '../domain/records';
import { t } from '.';
import { dayText, joined } from './format';

/** "Edited · ₱75.00 to ₱50.00". */
export function changeText({ kind, fromCentavos, toCentavos, moved, newCustomerId }: OrderChange): string {
  return joined(
    t(`orders.changes.${kind}`),
    kind === 'edit' &&
      fromCentavos !== toCentavos &&
      t('orders.changes.total', { from: pesos(fromCentavos), to: pesos(toCentavos) }),
    moved && t('orders.changes.moved', { from: dayText(moved.from), to: dayText(moved.to) }),
    newCustomerId !== undefined && t('orders.changes.customer'),
  );
}
