import { isDay, type Day } from '../../domain/days';
import { priceFor, totalOf } from '../../domain/orders/lines';
import type { Ticket } from '../../domain/orders/orders';
import { MAX_CENTAVOS, readPesos, typedPesos } from '../../domain/pesos';
import { readCount } from '../../domain/quantity';
import type { Customer, Line, Order, PaymentMethod, Product } from '../../domain/records';
import type { RefusalName } from '../../domain/refusal';
import type { TypedItem } from './typedItems';

/** A Quick Order as it stands on screen. Typed figures stay as text, so that nothing typed is lost. */
export interface TicketDraft {
  key: string;
  type: Order['type'];
  items: TypedItem[];
  activeProductId?: number;
  customerId?: number;
  method: PaymentMethod | 'credit';
  /** Left out until the user types an amount. */
  paid?: string;
  day?: Day;
}

export function emptyDraft(key: string): TicketDraft {
  return { key, type: 'walkin', items: [], method: 'cash' };
}

/** The product just touched becomes the one that the quantity shortcuts change. */
export function withItems(draft: TicketDraft, items: TypedItem[], touchedId?: number): TicketDraft {
  const active = items.find((item) => item.productId === touchedId) ?? items.at(-1);
  return { ...draft, items, activeProductId: active?.productId };
}

export function withMethod(draft: TicketDraft, method: TicketDraft['method']): TicketDraft {
  return { ...draft, method, paid: method === 'credit' ? undefined : draft.paid };
}

/** Typing an amount on a credit ticket makes it a cash payment. */
export function withPaid(draft: TicketDraft, paid: string): TicketDraft {
  return { ...draft, paid, method: draft.method === 'credit' ? 'cash' : draft.method };
}

export interface TicketView {
  /** One for each item of the draft whose product is on sale. A quantity that cannot be read counts as 0. */
  lines: Line[];
  totalCentavos: number;
  paidText: string;
  changeCentavos: number;
  balanceCentavos: number;
  /** Why it cannot be saved yet, or else the ticket to save. */
  problem?: RefusalName;
  ticket?: Ticket;
}

export function viewTicket(
  draft: TicketDraft,
  products: readonly Product[],
  customer: Pick<Customer, 'id' | 'prices'> | undefined,
  today: Day,
): TicketView {
  const lines = draft.items.flatMap(({ productId, qty }) => {
    const product = products.find(({ id, active }) => id === productId && active);
    return product
      ? [{ productId, qty: readCount(qty) ?? 0, unitPriceCentavos: priceFor(product, customer) }]
      : [];
  });
  const totalCentavos = totalOf(lines);
  const usual = draft.type === 'walkin' && draft.method !== 'credit' ? totalCentavos : 0;
  const tendered = draft.paid === undefined ? usual : readPesos(draft.paid);
  const difference = (tendered ?? totalCentavos) - totalCentavos;
  const view = {
    lines,
    totalCentavos,
    paidText: draft.paid ?? typedPesos(usual),
    changeCentavos: Math.max(0, difference),
    balanceCentavos: Math.max(0, -difference),
  };
  if (tendered === undefined) return { ...view, problem: 'invalidAmount' };
  if (lines.length === 0) return { ...view, problem: 'noLines' };
  if (lines.some((line) => line.qty < 1)) return { ...view, problem: 'invalidQuantity' };
  if (totalCentavos > MAX_CENTAVOS) return { ...view, problem: 'totalTooLarge' };
  if (!customer && (draft.type === 'delivery' || difference < 0))
    return { ...view, problem: 'customerRequired' };
  const { key, type, day } = draft;
  if (day !== undefined && !(isDay(day) && day <= today)) return { ...view, problem: 'invalidDay' };
  const items = lines.map(({ productId, qty }) => ({ productId, qty }));
  const method = draft.method === 'ewallet' ? 'ewallet' : 'cash';
  return {
    ...view,
    ticket: { key, type, day, items, method, customerId: customer?.id, tenderedCentavos: tendered },
  };
}
