import type { Day } from './days';
import type { Order } from './records';

/** What the Orders list is narrowed to. Whatever is left out narrows nothing. */
export interface OrderFilter {
  /** Both ends are included. */
  from?: Day;
  to?: Day;
  /** A delivery that failed and waits for another run is found as both open and failed. */
  status?: Order['status'];
  customerId?: number;
  unpaidOnly?: boolean;
}
