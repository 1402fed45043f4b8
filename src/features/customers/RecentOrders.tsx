import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useGo } from '../../context/navigation';
import { useLive } from '../../context/useLive';
import type { Product } from '../../domain/records';
import { t } from '../../i18n';
import { listOrders } from '../../services/orders/orders';
import { OrderRow } from '../orders';

const SHOWN = 5;

/** A customer's latest orders. The rest are in Orders, narrowed to them. */
export function RecentOrders({
  customerId,
  products,
}: {
  customerId: number;
  products: readonly Product[];
}): ReactElement {
  const go = useGo();
  const latest = useLive(listOrders, { customerId });
  const fullHistory = (latest.data?.items.length ?? 0) > 0 && (
    <Button
      label={t('customers.fullHistory')}
      kind="plain"
      onPress={() => go.to('Orders', { customerId })}
      testID="customer-history"
    />
  );
  return (
    <Section title={t('customers.history')} action={fullHistory}>
      <Loaded state={latest}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="quiet">{t('orders.empty')}</Text>
          ) : (
            <Rows>
              {items.slice(0, SHOWN).map((order) => (
                <OrderRow
                  key={order.id}
                  order={order}
                  products={products}
                  byDay
                  onPress={() => go.to('Order', { id: order.id })}
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Section>
  );
}
