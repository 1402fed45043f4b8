import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/TextField';
import { List } from '../../components/List';
import { SplitPage } from '../../components/Page';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import type { Paged } from '../../context/useLive';
import type { Selection } from '../../context/useSelection';
import { isNarrowed, type OrderFilter } from '../../domain/orders/orderFilter';
import { pesos } from '../../domain/pesos';
import type { Product } from '../../domain/records';
import { t } from '../../i18n';
import { joined, numberText } from '../../i18n/format';
import type { ListTotals, OrderEntry } from '../../services/orders/orders';
import { OrderFilters } from './OrderFilters';
import { OrderRow } from './OrderRow';

interface OrdersScreenProps {
  filter: OrderFilter;
  onFilter: (filter: OrderFilter) => void;
  orders: Paged<OrderEntry>;
  products: readonly Product[];
  /** Null when there are too many to add up. */
  totals: ListTotals | null | undefined;
  selection: Selection;
  onSell: () => void;
  detail: ReactNode;
}

function totalsText(totals: ListTotals | null): string {
  if (!totals) return t('orders.totals.tooMany');
  return joined(
    t('orders.totals.orders', { number: numberText(totals.orders) }),
    t('orders.totals.sales', { amount: pesos(totals.salesCentavos) }),
    totals.unpaidCentavos > 0 && t('orders.totals.unpaid', { amount: pesos(totals.unpaidCentavos) }),
  );
}

export function OrdersScreen({
  filter,
  onFilter,
  orders,
  products,
  totals,
  selection,
  onSell,
  detail,
}: OrdersScreenProps): ReactElement {
  const empty = isNarrowed(filter) ? (
    <Empty icon="search" title={t('orders.noMatch')}>
      <Button label={t('orders.clearFilters')} onPress={() => onFilter({})} />
    </Empty>
  ) : (
    <Empty icon="file-text" title={t('orders.empty')} hint={t('orders.emptyHint')}>
      <Button label={t('common.screens.quickOrder')} icon="shopping-cart" kind="solid" onPress={onSell} />
    </Empty>
  );
  const list = (
    <>
      <SearchField
        label={t('orders.search')}
        value={filter.text ?? ''}
        onChange={(text) => onFilter({ ...filter, text })}
        testID="order-search"
      />
      <OrderFilters filter={filter} onChange={onFilter} />
      <Text look="label" tone="quiet" testID="orders-total">
        {totals === undefined ? ' ' : totalsText(totals)}
      </Text>
      <List
        backToTopOn={JSON.stringify(filter)}
        state={orders}
        keyOf={(order) => order.id}
        renderRow={(order) => (
          <OrderRow
            order={order}
            products={products}
            selected={order.id === selection.id}
            onPress={() => selection.open(order.id)}
          />
        )}
        empty={empty}
      />
    </>
  );
  return <SplitPage title={t('common.screens.orders')} list={list} detail={detail} />;
}
