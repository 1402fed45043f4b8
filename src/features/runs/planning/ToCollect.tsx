import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Peso } from '../../../components/Peso';
import { balanceOf } from '../../../domain/orders/orderState';
import type { Order } from '../../../domain/records';
import { t } from '../../../i18n';

/** What is left to pay on an order, or that it was paid ahead. */
export function ToCollect({ order }: { order: Order }): ReactElement {
  const centavos = balanceOf(order);
  if (centavos === 0 && order.totalCentavos > 0) return <Badge label={t('runs.paid')} tone="success" />;
  return <Peso centavos={centavos} flagged={order.flagged} />;
}
