import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { SplitPage } from '../../components/Page';
import { Empty } from '../../components/States';
import type { Paged } from '../../context/useLive';
import type { Selection } from '../../context/useSelection';
import { isNarrowed, type OrderFilter } from '../../domain/orders/orderFilter';
import type { Product } from '../../domain/records';
import { t } from '../../i18n';
import type { OrderEntry } from '../../services/orders/orders';
import { OrderFilters } from './OrderFilters';
import { OrderRow } from './OrderRow';

interface OrdersScreenProps {
  filter: OrderFilter;
  onFilter: (filter: OrderFilter) => void;
  orders: Paged<OrderEntry>;
  products: readonly Product[];
  selection: Selection;
  onSell: () => void;
  detail: ReactNode;
}

export function OrdersScreen({
  filter,
  onFilter,
  orders,
  products,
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
      <OrderFilters filter={filter} onChange={onFilter} />
      <List
        // Another filter starts at the top.
        key={JSON.stringify(filter)}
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
