import type { Book } from '../book';
import { moveAtCounter, NO_CONTAINERS } from '../containers/containers';
import { liveCustomer } from '../orders/orders';
import { balanceOf } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Customer } from '../records';
import { demand, refuse } from '../refusal';

/** What the ledger holds about a customer besides their own row. */
export interface CustomerTies {
  /** An order, a sum or a container move refers to them. */
  onRecord: boolean;
  awaitsDelivery: boolean;
}

export interface CustomerRemoval {
  id: number;
  /** The user has been told of the containers that they hold, and gives them up as lost. */
  writeOff?: boolean;
}

export type DeleteBlock = 'customerOwes' | 'customerAwaitsDelivery';

export function deleteBlock(balanceCentavos: number, ties: CustomerTies): DeleteBlock | undefined {
  if (balanceCentavos > 0) return 'customerOwes';
  return ties.awaitsDelivery ? 'customerAwaitsDelivery' : undefined;
}

export function holdsContainers({ containersHeld }: Customer): boolean {
  return containersHeld.gallon + containersHeld.slim > 0;
}

export function hasMoneyHeld({ advanceCentavos, depositCentavos }: Customer): boolean {
  return Boolean(advanceCentavos || depositCentavos);
}

/** A customer whom old records refer to stays as a marked row with the name alone. Any other goes for good. */
export function removeCustomer(book: Book, { id, writeOff }: CustomerRemoval, ties: CustomerTies): void {
  const customer = liveCustomer(book, id);
  const balanceCentavos = sumOf(
    book.where('orders', (order) => order.customerId === id),
    balanceOf,
  );
  const block = deleteBlock(balanceCentavos, ties);
  if (block) refuse(block, { balanceCentavos });
  demand(!hasMoneyHeld(customer), 'customerHasMoney');
  const holds = holdsContainers(customer);
  demand(!holds || writeOff, 'customerHoldsContainers');

  if (holds) moveAtCounter(book, { customerId: id, reason: 'loss', counts: customer.containersHeld });
  for (const route of book.where('routes', ({ customerIds }) => customerIds.includes(id))) {
    book.update('routes', route.id, { customerIds: route.customerIds.filter((other) => other !== id) });
  }
  if (!ties.onRecord && !holds) return book.remove('customers', id);
  const { name, createdAt } = customer;
  book.put('customers', {
    id,
    name,
    createdAt,
    containersHeld: NO_CONTAINERS,
    archived: false,
    deleted: true,
  });
}
