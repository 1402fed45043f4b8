import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { withStablePress } from '../../components/stablePress';
import { useToday } from '../../context/session';
import type { Tone } from '../../design/tokens';
import { shownStatusOf, type ShownStatus } from '../../domain/orders/orderFilter';
import { balanceOf } from '../../domain/orders/orderState';
import { pesos } from '../../domain/pesos';
import type { Order, Product } from '../../domain/records';
import { t } from '../../i18n';
import { dayText, joined, orderText } from '../../i18n/format';
import type { OrderEntry } from '../../services/orders/orders';

const TONES: Record<ShownStatus, Tone> = {
  unassigned: 'primary',
  assigned: 'primary',
  unpaid: 'accent',
  delivered: 'accent',
  failed: 'danger',
  cancelled: 'quiet',
  completed: 'success',
};

export function OrderBadge({ order, testID }: { order: Order; testID?: string }): ReactElement {
  const standing = shownStatusOf(order);
  return <Badge label={t(`orders.status.${standing}`)} tone={TONES[standing]} testID={testID} />;
}

interface OrderRowProps {
  order: OrderEntry;
  products: readonly Product[];
  /** Leads with the day, on a page that is about one customer. */
  byDay?: boolean;
  selected?: boolean;
  onPress: () => void;
}

export const OrderRow = withStablePress(function OrderRow({
  order,
  products,
  byDay,
  ...row
}: OrderRowProps): ReactElement {
  const day = dayText(order.day, useToday());
  const balance = balanceOf(order);
  const owing = balance > 0 && (order.paidCentavos > 0 || order.status === 'delivered');
  const particulars = joined(
    t('orders.number', { number: order.number }),
    !byDay && day,
    owing && t('orders.due', { amount: pesos(balance) }),
  );
  return (
    <Row
      {...row}
      title={byDay ? day : (order.customerName ?? t('common.walkIn'))}
      detail={`${particulars}\n${orderText(order, products)}`}
      testID={byDay ? 'history-row' : 'order-row'}
    >
      <Peso
        centavos={order.totalCentavos}
        flagged={order.flagged}
        tone={order.status === 'cancelled' ? 'quiet' : 'text'}
      />
      <OrderBadge order={order} />
    </Row>
  );
});
