import { containersIn, NO_CONTAINERS, usualReturn } from '../../domain/containers/containers';
import type { Extra } from '../../domain/money/tender';
import { linesBeyond, priceItems, totalOf } from '../../domain/orders/lines';
import { isVisit } from '../../domain/orders/orderState';
import { readPesos, typedPesos } from '../../domain/pesos';
import type { PaymentMethod, Product } from '../../domain/records';
import type { StopSheet } from '../../domain/runs/runSheet';
import { dueAtDoor, quoteDoor, type DoorDue, type DoorQuote } from '../../domain/runs/stopMoney';
import type { Delivery } from '../../domain/runs/stops';
import { readContainers, typedContainers, type TypedContainers } from '../containers/typedContainers';
import { readItems, typedItems, type TypedItem } from '../orders/typedItems';

export type TypedMoney = Record<PaymentMethod, string>;

/** A stop that did not go as planned, as the driver fills it in. */
export interface DoorDraft {
  items: TypedItem[];
  method: PaymentMethod | 'credit';
  paysOldBalance: boolean;
  /** What becomes of typed money beyond the order. Left out until the driver chooses. */
  extra?: Extra;
  reference?: string;
  /** Until the driver types them, the money and the empties follow the items. */
  money?: TypedMoney;
  returned?: TypedContainers;
}

/** What saving would record, worked out before the driver commits to it. */
export interface DoorOutcome extends DoorQuote {
  entry: Required<Pick<Delivery, 'tendered' | 'returned'>> & Pick<Delivery, 'items'>;
}

export interface DoorView extends DoorDue {
  money: TypedMoney;
  returned: TypedContainers;
  nothingTaken: boolean;
  /** Left out while any field is wrong. */
  outcome?: DoorOutcome;
}

export function asPlanned(stop: StopSheet): DoorDraft {
  const method = stop.onCredit && !isVisit(stop.order) ? 'credit' : 'cash';
  return { items: typedItems(stop.order.lines), method, paysOldBalance: false };
}

/** Choosing how it was paid makes the amount follow the items again. */
export function paidBy(draft: DoorDraft, method: DoorDraft['method']): DoorDraft {
  const paysOldBalance = draft.paysOldBalance && !draft.money && method !== 'credit';
  return { ...draft, method, money: undefined, extra: undefined, paysOldBalance };
}

export function viewDoor(stop: StopSheet, products: readonly Product[], draft: DoorDraft): DoorView {
  const { order, customer, oldBalanceCentavos } = stop;
  const items = readItems(draft.items);
  const lines = items ? priceItems(items, products, customer, order.lines) : order.lines;
  const changed = linesBeyond(lines, order.lines).length + linesBeyond(order.lines, lines).length > 0;
  const door = {
    order,
    totalCentavos: changed ? totalOf(lines) : order.totalCentavos,
    advanceCentavos: customer?.advanceCentavos ?? 0,
    oldCentavos: oldBalanceCentavos,
  };
  const due = dueAtDoor(door);

  const asked = due.dueCentavos + (draft.paysOldBalance ? due.oldCentavos : 0);
  const inFull = (method: PaymentMethod): string => typedPesos(draft.method === method ? asked : 0);
  const held = customer?.containersHeld ?? NO_CONTAINERS;
  const view = {
    ...due,
    money: draft.money ?? { cash: inFull('cash'), ewallet: inFull('ewallet') },
    returned: draft.returned ?? typedContainers(usualReturn(containersIn(lines, products), held)),
    nothingTaken: lines.length === 0 && !isVisit(order),
  };

  const [cashCentavos, ewalletCentavos] = [readPesos(view.money.cash), readPesos(view.money.ewallet)];
  const returned = readContainers(view.returned);
  if (!items || view.nothingTaken || !returned || cashCentavos === undefined || ewalletCentavos === undefined)
    return view;
  const tendered = { cashCentavos, ewalletCentavos, extra: draft.extra, reference: draft.reference };
  const entry = { items: changed ? items : undefined, tendered, returned };
  return { ...view, outcome: { ...quoteDoor(door, tendered), entry } };
}
