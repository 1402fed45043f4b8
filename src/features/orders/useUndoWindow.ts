import { useEffect, useReducer } from 'react';

import { isFresh, UNDO_WINDOW_MS } from '../../domain/orders/authority';
import type { Order } from '../../domain/records';

/** Whether the order's five minutes are still running. It draws again when they end. */
export function useUndoWindow(order: Pick<Order, 'createdAt'> | undefined): boolean {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const open = order !== undefined && isFresh(order, new Date().toISOString());
  const createdAt = open ? order.createdAt : undefined;
  useEffect(() => {
    if (createdAt === undefined) return;
    const timer = setTimeout(redraw, Date.parse(createdAt) + UNDO_WINDOW_MS - Date.now() + 50);
    return () => clearTimeout(timer);
  }, [createdAt]);
  return open;
}
