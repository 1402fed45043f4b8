import type { Book } from '../book';
import { checkContainers, containersIn, moveContainers, NO_CONTAINERS } from '../containers/containers';
import type { Day } from '../days';
import { deductSupplies } from '../inventory/stock';
import { accountOf, type Account } from '../money/account';
import { spendAdvance } from '../money/parts';
import { receive } from '../money/sums';
import { splitTender, usualAtCounter, type Owed, type Split, type Tender } from '../money/tender';
import type { Containers, Order } from '../records';
import { demand } from '../refusal';
import { checkTerms, type DeliveryTerms } from './deliveryTerms';
import { checkedTotal, priceItems, type Item } from './lines';
import { liveCustomer, openOrder } from './orders';
import { isHandedOver, oldDebts } from './orderState';

export interface Ticket extends Omit<Tender, 'amountCentavos'>, DeliveryTerms {
  key: string;
  type: Order['type'];
  items: Item[];
  customerId?: number;
  /** What the customer handed over. Zero writes no payment. */
  tenderedCentavos: number;
  day?: Day;
  /** Containers that a walk-in customer takes on loan. */
  lent?: Containers;
  /** For a delivery from paper that is already made: the empties that came back. It needs no run. */
  delivered?: { returned: Containers };
}

export interface Sale {
  order: Order;
  changeCentavos: number;
}

/** What there is to ask for. `account` is left out for a walk-in with no name. */
export function owedOnSale(
  totalCentavos: number,
  account: Pick<Account, 'advanceCentavos' | 'oldCentavos'> | undefined,
): Owed {
  return {
    dueCentavos: Math.max(0, totalCentavos - (account?.advanceCentavos ?? 0)),
    oldCentavos: account?.oldCentavos ?? 0,
    named: account !== undefined,
  };
}

export interface SaleQuote {
  split: Split;
  /** Left to pay on this order. */
  balanceCentavos: number;
  needsCustomer: boolean;
}

/** What the ticket shows, and what saving it records. */
export function quoteSale(
  ticket: Pick<Ticket, 'type' | 'tenderedCentavos' | 'method' | 'extra' | 'lent'>,
  owed: Owed,
): SaleQuote {
  const amountCentavos = ticket.tenderedCentavos;
  const split = splitTender({ ...ticket, amountCentavos }, owed, usualAtCounter(amountCentavos, owed));
  const balanceCentavos = owed.dueCentavos - split.toDueCentavos;
  const followsUp = ticket.type === 'delivery' || balanceCentavos > 0 || ticket.lent !== undefined;
  return { split, balanceCentavos, needsCustomer: followsUp && !owed.named };
}

export function sell(book: Book, ticket: Ticket): Sale {
  const { customerId, type, key, reference, lent } = ticket;
  return book.backdated(ticket.day, () => {
    const customer = customerId === undefined ? undefined : liveCustomer(book, customerId);
    demand(ticket.items.length > 0, 'noLines');
    const lines = priceItems(ticket.items, book.where('products'), customer);
    const earlier = customer ? book.where('orders') : [];
    const owed = owedOnSale(checkedTotal(lines), customer && accountOf(customer, earlier));
    const { split, needsCustomer } = quoteSale(ticket, owed);
    demand(!needsCustomer, 'customerRequired');

    const delivered = type === 'delivery' ? ticket.delivered : undefined;
    const terms = type === 'delivery' && (delivered ? { status: 'delivered' as const } : checkTerms(ticket));
    const order = openOrder(book, lines, { customerId, type, key, ...terms });
    const orderId = order.id;
    receive(
      book,
      { customerId, orderId, reference, withSale: true },
      split,
      [order],
      oldDebts(earlier, order),
    );
    spendAdvance(book, customerId);
    if (isHandedOver(order)) deductSupplies(book, order, order.day);
    if (customer && delivered) {
      const cause = { customerId: customer.id, reason: 'stop', orderId } as const;
      moveContainers(
        book,
        cause,
        containersIn(lines, book.where('products')),
        checkContainers(delivered.returned),
      );
    }
    if (customer && lent && type === 'walkin')
      moveContainers(
        book,
        { customerId: customer.id, reason: 'loan', orderId },
        checkContainers(lent),
        NO_CONTAINERS,
      );
    return { order: book.get('orders', orderId), changeCentavos: split.changeCentavos };
  });
}
