import { takePayment } from '../../money/payments';
import { undoSale } from '../../orders/cancelling';
import { priceItems, totalOf, type Item } from '../../orders/lines';
import { balanceOf, isHandedOver } from '../../orders/orderState';
import { sell, type Ticket } from '../../orders/selling';
import { sumOf } from '../../quantity';
import type { Order } from '../../records';
import type { Shift } from './shift';
import type { Regular } from './town';

export function isDue({ index }: Shift, regular: Regular): boolean {
  return regular.nextDay <= index && index <= regular.lastDay;
}

function ringUp(shift: Shift, ticket: Omit<Ticket, 'key' | 'tenderedCentavos'>, paid: boolean): Order {
  const { book } = shift;
  const lines = priceItems(ticket.items, book.where('products'), book.find('customers', ticket.customerId));
  return sell(book, { ...ticket, key: shift.key(), tenderedCentavos: paid ? totalOf(lines) : 0 }).order;
}

/** Their usual order, now and then with one more. */
export function takeOrder(shift: Shift, regular: Regular): Order {
  const { dice } = shift.town;
  const { id: customerId, type, pays } = regular;
  regular.nextDay = shift.index + regular.gapDays + dice.pick([-1, 0, 0, 0, 0, 1]);
  const items = regular.items.map((item) => ({ ...item, qty: item.qty + Number(dice.chance(0.15)) }));
  const paidNow = pays !== 'weekly' && (type === 'walkin' || dice.chance(0.08));
  return ringUp(shift, { customerId, type, items, method: pays === 'ewallet' ? pays : 'cash' }, paidNow);
}

function basket({ town: { dice, productIds } }: Shift): Item[] {
  if (dice.chance(0.03)) return [{ productId: productIds.container, qty: 1 }];
  const { gallon, slim, alkaline, bottle } = productIds;
  const refill = { productId: dice.pick([gallon, gallon, slim, slim, alkaline]), qty: dice.between(1, 3) };
  return dice.chance(0.15) ? [refill, { productId: bottle, qty: dice.between(1, 6) }] : [refill];
}

function sellToPasserBy(shift: Shift): void {
  const { dice } = shift.town;
  const method = dice.chance(0.12) ? 'ewallet' : 'cash';
  const order = ringUp(shift, { type: 'walkin', items: basket(shift), method }, true);
  if (dice.chance(0.01)) undoSale(shift.book, order.id);
}

/** Weekly settling keeps the open debts at one level, however long the history. */
function settleUp(shift: Shift, customerId: number): void {
  const owed = shift.book.where('orders', (order) => order.customerId === customerId && isHandedOver(order));
  const amountCentavos = sumOf(owed, balanceOf);
  if (amountCentavos > 0)
    takePayment(shift.book, { customerId, amountCentavos, method: 'cash', key: shift.key() });
}

export function workCounter(shift: Shift): void {
  const { dice, staffId, regulars, passersBy } = shift.town;
  const anyTime = (work: () => void): void => shift.at(dice.roll(), staffId, work);
  for (let left = Math.round(passersBy * (0.7 + 0.6 * dice.roll())); left > 0; left--) {
    anyTime(() => sellToPasserBy(shift));
  }
  for (const [position, regular] of regulars.filter(({ pays }) => pays === 'weekly').entries()) {
    if ((position + shift.index) % 7 === 0) anyTime(() => settleUp(shift, regular.id));
  }
  for (const regular of regulars) {
    if (regular.type === 'walkin' && isDue(shift, regular)) anyTime(() => takeOrder(shift, regular));
  }
}
