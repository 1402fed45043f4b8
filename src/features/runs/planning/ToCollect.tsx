import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Peso } from '../../../components/Peso';
import { isOnCredit } from '../../../domain/orders/deliveryTerms';
import { totalOf } from '../../../domain/orders/lines';
import { balanceOf } from '../../../domain/orders/orderState';
import { pesos } from '../../../domain/pesos';
import type { Customer, Line, Order } from '../../../domain/records';
import { t } from '../../../i18n';

interface ToCollectProps {
  /** A suggestion has lines, and no order yet. */
  stop: { order?: Order; lines?: Line[]; customer?: Customer };
}

/** What is left to pay on a delivery, or that it was paid ahead or is on credit. */
export function ToCollect({ stop: { order, lines = [], customer } }: ToCollectProps): ReactElement {
  const centavos = order ? balanceOf(order) : totalOf(lines);
  if (centavos === 0 && order?.totalCentavos) return <Badge label={t('runs.paid')} tone="success" />;
  if (centavos > 0 && isOnCredit(order, customer))
    return <Badge label={t('runs.onCredit', { amount: pesos(centavos) })} />;
  return <Peso centavos={centavos} flagged={order?.flagged} />;
}
