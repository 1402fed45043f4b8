import { useDeferredValue, useState, type ReactElement } from 'react';

import { useGo } from '../../context/navigation';
import { together, useLive, usePaged } from '../../context/useLive';
import { useSelection } from '../../context/useSelection';
import type { Day } from '../../domain/days';
import { isNarrowed, type OrderFilter } from '../../domain/orders/orderFilter';
import { listProducts } from '../../services/inventory/products';
import { listOrders, orderTotals } from '../../services/orders/orders';
import { OrderPanel } from './OrderPanel';
import { OrdersScreen } from './OrdersScreen';

interface Params {
  day?: Day;
  customerId?: number;
}

const filterFor = ({ day, customerId }: Params): OrderFilter => ({ from: day, to: day, customerId });

export function OrdersContainer(params: Params): ReactElement {
  const go = useGo();
  const [chosen, setChosen] = useState({ params, filter: filterFor(params) });
  const { filter } = chosen;
  const orders = usePaged(listOrders, { ...filter, after: undefined });
  const totals = useLive(orderTotals, useDeferredValue(filter), { smooth: true });
  const products = useLive(listProducts);
  const selection = useSelection('Order', orders.data?.[0]?.id);
  const narrow = (next: OrderFilter): void => {
    setChosen({ params, filter: next });
    selection.reset();
  };
  // A tab stays mounted. Arriving from a tile or a customer replaces the filter, and a tap on the tab keeps it.
  if (chosen.params !== params && isNarrowed(filterFor(params))) narrow(filterFor(params));
  const both = together({ orders, products });
  return (
    <OrdersScreen
      filter={filter}
      onFilter={narrow}
      orders={{ ...both, data: both.data?.orders, more: orders.more }}
      products={products.data ?? []}
      totals={totals.data}
      selection={selection}
      onSell={() => go.to('QuickOrder')}
      detail={
        selection.id !== undefined && (
          <OrderPanel key={selection.id} id={selection.id} onAct={selection.hold} />
        )
      }
    />
  );
}
