import type { ReactElement, ReactNode } from 'react';

import { Card, Divider, Rows } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Peso } from '../../components/Peso';
import { Fact, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { totalOf } from '../../domain/orders/lines';
import { balanceOf, isWaiting } from '../../domain/orders/orderState';
import { pesos } from '../../domain/pesos';
import { t } from '../../i18n';
import { dayText, fullDayText, itemsText, joined, orderText, timeText } from '../../i18n/format';
import type { OrderDetail } from '../../services/orders/orders';
import { OrderBadge } from './OrderRow';

/** The order as a bill. Its children are the actions at its foot. */
export function OrderSummary({
  detail,
  children,
}: {
  detail: OrderDetail;
  children: ReactNode;
}): ReactElement {
  const { order, products, authorName } = detail;
  const balance = balanceOf(order);
  const reason = isWaiting(order) ? order.failReason : undefined;
  return (
    <Card>
      <Stack gap="none">
        <Inline spread>
          <Text look="title" role="heading" aria-level={2}>
            {t('common.orderNumber', { number: order.number })}
          </Text>
          <OrderBadge order={order} testID="order-status" />
        </Inline>
        <Text tone="quiet">
          {joined(!order.opening && t(`common.orderType.${order.type}`), fullDayText(order.day))}
        </Text>
        <Text look="caption" tone="quiet">
          {t('orders.entered', { time: timeText(order.createdAt), name: authorName })}
        </Text>
      </Stack>
      <Notice text={reason && t('orders.failedBecause', { reason })} />
      <Divider />
      {order.lines.length === 0 && <Text>{orderText(order, products)}</Text>}
      {order.lines.map((line, index) => (
        <Inline key={index} top>
          <Stack gap="none" fill>
            <Text>{itemsText([line], products)}</Text>
            <Text look="caption" tone="quiet">
              {t('orders.each', { amount: pesos(line.unitPriceCentavos) })}
            </Text>
          </Stack>
          <Peso centavos={totalOf([line])} look="body" />
        </Inline>
      ))}
      <Divider />
      <Fact label={t('common.total')}>
        <Peso centavos={order.totalCentavos} flagged={order.flagged} testID="detail-total" />
      </Fact>
      <Fact label={t('orders.paid')}>
        <Peso centavos={order.paidCentavos} />
      </Fact>
      {order.writtenOffCentavos !== undefined && (
        <Fact label={t('money.writtenOff')}>
          <Peso centavos={order.writtenOffCentavos} />
        </Fact>
      )}
      <Fact label={t('orders.balance')}>
        <Peso
          centavos={balance}
          look="title"
          tone={balance > 0 ? 'accent' : 'text'}
          testID="detail-balance"
        />
      </Fact>
      {children}
    </Card>
  );
}

interface OrderLinksProps {
  detail: OrderDetail;
  onCustomer: (id: number) => void;
  onRun: (id: number) => void;
}

/** Who the order is for, and the run that carries it. */
export function OrderLinks({
  detail: { customer, run },
  onCustomer,
  onRun,
}: OrderLinksProps): ReactElement | null {
  if (!customer && !run) return null;
  return (
    <Rows>
      {customer && (
        <Row
          icon="user"
          title={customer.name}
          detail={customer.deleted ? t('customers.missing') : joined(customer.area, customer.addressNote)}
          onPress={customer.deleted ? undefined : () => onCustomer(customer.id)}
          testID="detail-customer"
        />
      )}
      {run && (
        <Row
          icon="truck"
          title={t('orders.run', { name: run.driverName })}
          detail={joined(dayText(run.date), t(`common.runStatus.${run.status}`))}
          onPress={() => onRun(run.id)}
        />
      )}
    </Rows>
  );
}
