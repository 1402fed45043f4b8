import { splitTender, takingsOf, type Extra, type Split } from '../money/tender';
import { isVisit } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Order } from '../records';

/** What a customer hands over at the door. */
export interface DoorTender {
  cashCentavos: number;
  ewalletCentavos: number;
  reference?: string;
  extra?: Extra;
}

/** A stop's order, with the total that it has once the quantities are as taken. */
export interface AtDoor {
  order: Order;
  totalCentavos: number;
  advanceCentavos: number;
  oldCentavos: number;
}

export interface DoorDue {
  dueCentavos: number;
  oldCentavos: number;
  /** Paid ahead for what is not taken. It pays old debts, and the rest is an advance. */
  freedCentavos: number;
}

export function dueAtDoor({ order, totalCentavos, advanceCentavos, oldCentavos }: AtDoor): DoorDue {
  const freedCentavos = Math.max(0, order.paidCentavos - totalCentavos);
  return {
    dueCentavos: Math.max(0, totalCentavos - order.paidCentavos - advanceCentavos),
    oldCentavos: Math.max(0, oldCentavos - freedCentavos),
    freedCentavos,
  };
}

export interface DoorQuote {
  splits: [ewallet: Split, cash: Split];
  /** What the run gains. Cash is negative when change for an e-wallet sum is given. */
  cashCentavos: number;
  ewalletCentavos: number;
  changeCentavos: number;
  advanceCentavos: number;
  /** On this order and older ones. */
  owingCentavos: number;
}

/** What the door dialog shows, and what saving it records. E-wallet goes first, as cash is easier to hand back. */
export function quoteDoor(door: AtDoor, tender: DoorTender): DoorQuote {
  let { dueCentavos, oldCentavos } = dueAtDoor(door);
  // Money collected where nothing is bought or owed can only be meant as an advance.
  const usual = isVisit(door.order) && oldCentavos === 0 ? 'keep' : 'oldDebts';
  const take = (method: Split['method'], amountCentavos: number): Split => {
    const owed = { dueCentavos, oldCentavos, named: door.order.customerId !== undefined };
    const split = splitTender({ method, amountCentavos, extra: tender.extra }, owed, usual);
    dueCentavos -= split.toDueCentavos;
    oldCentavos -= split.toOldCentavos;
    return split;
  };
  const splits: DoorQuote['splits'] = [
    take('ewallet', tender.ewalletCentavos),
    take('cash', tender.cashCentavos),
  ];
  return {
    splits,
    cashCentavos: sumOf(splits, (split) => takingsOf(split).cashCentavos),
    ewalletCentavos: tender.ewalletCentavos,
    changeCentavos: sumOf(splits, (split) => split.changeCentavos),
    advanceCentavos: sumOf(splits, (split) => split.advanceCentavos),
    owingCentavos: dueCentavos + oldCentavos,
  };
}
