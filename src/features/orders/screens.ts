import type { ScreenTable } from '../../context/navigation';
import { EditOrderContainer } from './EditOrderContainer';
import { OrderContainer } from './OrderContainer';
import { OrdersContainer } from './OrdersContainer';
import { QuickOrderContainer } from './quickOrder/QuickOrderContainer';

// prettier-ignore
export const ORDERS_SCREENS = {
  QuickOrder: { path: 'quick-order', permission: 'counter', container: () => QuickOrderContainer, icon: 'shopping-cart', label: 'common.screens.quickOrder' },
  Orders: { path: 'orders', permission: 'counter', container: () => OrdersContainer, icon: 'file-text', label: 'common.screens.orders' },
  Order: { path: 'orders/:id', permission: 'counter', container: () => OrderContainer, under: 'Orders' },
  EditOrder: { path: 'orders/:id/edit', permission: 'counter', container: () => EditOrderContainer, under: 'Orders' },
} as const satisfies ScreenTable;
