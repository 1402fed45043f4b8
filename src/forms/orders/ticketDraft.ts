import { containersIn, NO_CONTAINERS, usualReturn } from '../../domain/containers/containers';
import { isDay, type Day } from '../../domain/days';
import type { Account } from '../../domain/money/account';
import type { Extra, Owed, Split } from '../../domain/money/tender';
import type { DeliveryTerms } from '../../domain/orders/deliveryTerms';
import { priceFor, totalOf } from '../../domain/orders/lines';
import { owedOnSale, quoteSale, type Ticket } from '../../domain/orders/selling';
import { MAX_CENTAVOS, readPesos, typedPesos } from '../../domain/pesos';
import { readCount } from '../../domain/quantity';
import type { Customer, Line, Order, PaymentMethod, Product } from '../../domain/records';
import type { RefusalName } from '../../domain/refusal';
import { readContainers, typedContainers, type TypedContainers } from '../containers/typedContainers';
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
  /** Left out until the user chooses. */
  extra?: Extra;
  reference?: string;
  lent?: TypedContainers;
  deliverOn?: Day;
  driverNote?: string;
  /** A delivery from paper that is already made. Until they are typed, its empties follow the items. */
  delivered?: { returned?: TypedContainers };
}

export function emptyDraft(key: string): TicketDraft {
  return { key, type: 'walkin', items: [], method: 'cash' };
}

/** The product just touched becomes the one that the quantity shortcuts change. */
export function withItems(draft: TicketDraft, items: TypedItem[], touchedId?: number): TicketDraft {
  const active = items.find((item) => item.productId === touchedId) ?? items.at(-1);
  return { ...draft, items, activeProductId: active?.productId };
}

/** Old debts stay ticked. What is left beyond them goes back to the usual for the method: change, or an advance. */
export function withMethod(draft: TicketDraft, method: TicketDraft['method']): TicketDraft {
  if (method === draft.method) return draft;
  if (method === 'credit') return { ...draft, method, paid: undefined, extra: undefined };
  const paysOld = draft.extra === 'oldDebts' || draft.extra === 'keep';
  return { ...draft, method, extra: paysOld ? (method === 'cash' ? 'oldDebts' : 'keep') : undefined };
}

/** What was chosen about one customer's debts and containers does not pass to the next. */
export function withCustomer(draft: TicketDraft, customerId: number | undefined): TicketDraft {
  return customerId === draft.customerId
    ? draft
    : { ...draft, customerId, extra: undefined, lent: undefined, delivered: draft.delivered && {} };
}

/** Typing an amount on a credit ticket makes it a cash payment. */
export function withPaid(draft: TicketDraft, paid: string): TicketDraft {
  return { ...draft, paid, method: draft.method === 'credit' ? 'cash' : draft.method };
}

export interface TicketView {
  /** One for each item of the draft whose product is on sale. A quantity that cannot be read counts as 0. */
  lines: Line[];
  totalCentavos: number;
  owed: Owed;
  split: Split;
  paidText: string;
  changeCentavos: number;
  balanceCentavos: number;
  /** The empties of a delivery that is already made. */
  returned?: TypedContainers;
  /** Why it cannot be saved yet, or else the ticket to save. */
  problem?: RefusalName;
  ticket?: Ticket;
}

/** Choosing to pay the old debts asks for them too, unless more than this order was already typed. */
export function withExtra(draft: TicketDraft, extra: Extra, { split }: TicketView): TicketDraft {
  const typedMore = split.keptCentavos + split.changeCentavos > split.toDueCentavos;
  return {
    ...draft,
    extra,
    paid: typedMore ? draft.paid : undefined,
    method: draft.method === 'credit' ? 'cash' : draft.method,
  };
}

type Buyer = Pick<Customer, 'id' | 'prices'> &
  Partial<Pick<Customer, 'containersHeld' | 'paysLater'> & Pick<Account, 'advanceCentavos' | 'oldCentavos'>>;

export function viewTicket(
  draft: TicketDraft,
  products: readonly Product[],
  customer: Buyer | undefined,
  today: Day,
  day?: Day,
): TicketView {
  const { key, type, extra, reference } = draft;
  const lines = draft.items.flatMap(({ productId, qty }) => {
    const product = products.find(({ id, active }) => id === productId && active);
    return product
      ? [{ productId, qty: readCount(qty) ?? 0, unitPriceCentavos: priceFor(product, customer) }]
      : [];
  });
  const totalCentavos = totalOf(lines);
  const { advanceCentavos = 0, oldCentavos = 0 } = customer ?? {};
  const owed = owedOnSale(totalCentavos, customer && { advanceCentavos, oldCentavos });
  const paysOld = extra === 'oldDebts' || extra === 'keep';
  const delivered = type === 'delivery' ? draft.delivered : undefined;
  const paysNow = type === 'walkin' || (delivered !== undefined && !customer?.paysLater);
  const asked = paysOld
    ? owed.dueCentavos + owed.oldCentavos
    : paysNow && draft.method !== 'credit'
      ? owed.dueCentavos
      : 0;
  const typed = draft.paid === undefined ? asked : readPesos(draft.paid);
  const tenderedCentavos = Math.min(typed ?? owed.dueCentavos, MAX_CENTAVOS);
  const method = draft.method === 'ewallet' ? 'ewallet' : 'cash';
  const lends = type === 'walkin' && customer && draft.lent;
  const lent = lends ? readContainers(lends) : undefined;
  const entry = { type, method, tenderedCentavos, extra, lent } as const;
  const { split, balanceCentavos, needsCustomer } = quoteSale(entry, owed);
  const view = {
    lines,
    totalCentavos,
    owed,
    split,
    balanceCentavos,
    paidText: draft.paid ?? typedPesos(asked),
    changeCentavos: split.changeCentavos,
    returned:
      delivered &&
      (delivered.returned ??
        typedContainers(
          usualReturn(containersIn(lines, products), customer?.containersHeld ?? NO_CONTAINERS),
        )),
  };
  const returned = view.returned && readContainers(view.returned);
  const terms: DeliveryTerms =
    type === 'delivery' && !delivered
      ? { deliverOn: draft.deliverOn, driverNote: draft.driverNote, onCredit: draft.method === 'credit' }
      : {};

  if (typed === undefined) return { ...view, problem: 'invalidAmount' };
  if (lines.length === 0) return { ...view, problem: 'noLines' };
  if (lines.some((line) => line.qty < 1)) return { ...view, problem: 'invalidQuantity' };
  if (totalCentavos > MAX_CENTAVOS) return { ...view, problem: 'totalTooLarge' };
  if (needsCustomer) return { ...view, problem: 'customerRequired' };
  if ((lends && !lent) || (delivered && !returned)) return { ...view, problem: 'invalidCount' };
  if (terms.deliverOn !== undefined && !isDay(terms.deliverOn)) return { ...view, problem: 'invalidDay' };
  if (day !== undefined && !(isDay(day) && day <= today)) return { ...view, problem: 'invalidDay' };
  const items = lines.map(({ productId, qty }) => ({ productId, qty }));
  return {
    ...view,
    ticket: {
      ...entry,
      ...terms,
      delivered: returned && { returned },
      key,
      day,
      items,
      reference,
      customerId: customer?.id,
    },
  };
}
