import type { Book } from '../book';
import { byType, containersIn, reverseContainers, shiftContainers } from '../containers/containers';
import { bringBack } from '../customers/deletedCustomer';
import { checkPastDay, type Day } from '../days';
import { adjustSupplies, redateSupplies } from '../inventory/stock';
import { freeParts, livePayments, spendAdvance } from '../money/parts';
import { handBack, liveSums, receive } from '../money/sums';
import { splitTender } from '../money/tender';
import { reinstate, writtenOffOf } from '../money/writeOffs';
import { sumOf } from '../quantity';
import type { Line, Order, PaymentMethod } from '../records';
import { demand } from '../refusal';
import { handingOver, loadNow } from '../runs/load';
import { replaceStop, stopOf, unlockedRun } from '../runs/runState';
import { demandOwner, isFresh, isGuarded } from './authority';
import { liveOrder } from './cancelling';
import { checkedTotal, priceItems, type Item } from './lines';
import { liveCustomer } from './orders';
import { balanceOf, isHandedOver, isVisit, reviseOrder } from './orderState';

export interface OrderEdit {
  key?: string;
  orderId: number;
  items: Item[];
  /** Left out, the customer and the day stay as they are. */
  customerId?: number;
  day?: Day;
  /** How the difference is taken or handed back now. Left out, it stays on the customer's account. */
  settleBy?: PaymentMethod;
}

/** What an edit does. The editor gets it from a scratch book, before saving. */
export interface Edited {
  order: Order;
  /** What could change hands now: positive to take, negative to hand back. */
  differenceCentavos: number;
  /** What had paid it, and stays on the account of the customer whose order it was. */
  leftBehindCentavos: number;
  needsOwner: boolean;
}

function redeliver(book: Book, order: Order, lines: Line[]): void {
  const { id: orderId, customerId, runId } = order;
  const products = book.where('products');
  const after = containersIn(lines, products);
  let before = containersIn(order.lines, products);
  if (runId !== undefined) {
    const stop = stopOf(unlockedRun(book, runId), orderId);
    before = stop.delivered ?? before;
    replaceStop(
      book,
      runId,
      handingOver({ ...stop, delivered: before }, after, loadNow(book, runId).onBoard),
    );
  }
  if (customerId === undefined) return;
  shiftContainers(
    book,
    { customerId, reason: 'edit', orderId, runId },
    byType((type) => after[type] - before[type]),
  );
}

/** Money that was for this order alone goes with it. Returns the rest, which stays with the customer who paid it. */
export function giveOrderTo(book: Book, order: Order, customerId: number): number {
  const { id: orderId } = order;
  liveCustomer(book, customerId);
  demand(order.type === 'walkin' || !isHandedOver(order), 'customerFixed');
  reinstate(book, [order]);
  const own = liveSums(book, (sum) => sum.orderId === orderId && sum.runId === undefined);
  const isOwn = (sumId: number | undefined): boolean => own.some(({ id }) => id === sumId);
  const alone =
    own.every((sum) => !sum.unspentCentavos && (sum.refundOf ?? []).every(({ sumId }) => isOwn(sumId))) &&
    sumOf(own, (sum) => (sum.kind === 'refund' ? -1 : 1) * sum.amountCentavos) ===
      sumOf(
        livePayments(book, (part) => part.orderId === orderId && isOwn(part.sumId)),
        (part) => part.amountCentavos,
      );
  const freed = freeParts(book, orderId, order.paidCentavos, (part) => !alone || !isOwn(part.sumId));
  if (alone) for (const { id } of own) book.update('sums', id, { customerId });
  else for (const { id } of own) book.update('sums', id, { withSale: undefined });
  if (order.type === 'walkin')
    shiftContainers(
      book,
      { customerId, reason: 'loan', orderId },
      reverseContainers(book, undefined, orderId),
    );
  reviseOrder(book, orderId, { customerId });
  spendAdvance(book, order.customerId);
  return sumOf(freed, ({ centavos }) => centavos);
}

/** Takes along what was saved with the order. What a run did for it stays on the run's day. */
function moveOrder(book: Book, order: Order, day: Day): void {
  const { id: orderId } = order;
  reviseOrder(book, orderId, { day });
  for (const { id } of liveSums(book, (sum) => sum.withSale && sum.orderId === orderId)) {
    book.update('sums', id, { day });
    for (const part of livePayments(book, (each) => each.sumId === id && !each.fromAdvance))
      book.update('payments', part.id, { day });
  }
  if (order.runId !== undefined || !isHandedOver(order)) return;
  redateSupplies(book, orderId, day);
  for (const { id } of book.where(
    'containerMoves',
    (move) => move.orderId === orderId && move.runId === undefined,
  )) {
    book.update('containerMoves', id, { day });
  }
}

/** Gives an order a new total. Returns what could be taken or, if negative, handed back, and does so if asked. */
function settleDifference(
  book: Book,
  before: Order,
  totalCentavos: number,
  method: PaymentMethod | undefined,
): number {
  const { id: orderId, customerId } = before;
  reinstate(book, [before], before.paidCentavos + writtenOffOf(before) - totalCentavos);
  const freed = freeParts(book, orderId, before.paidCentavos - totalCentavos).filter(
    ({ part }) => !part.fromAdvance,
  );
  reviseOrder(book, orderId, { totalCentavos });
  if (freed.length === 0) spendAdvance(book, customerId, orderId);
  const order = book.get('orders', orderId);
  const dueCentavos = Math.max(0, Math.min(totalCentavos - before.totalCentavos, balanceOf(order)));
  // A slip put right at once is part of the sale, and gets its day.
  const withSale = isFresh(order, book.stamp.at) || undefined;
  const occasion = { customerId, orderId, withSale };
  book.backdated(withSale && order.day < book.stamp.day ? order.day : undefined, () => {
    if (!method) return demand(customerId !== undefined || freed.length === 0, 'customerRequired');
    const sources = freed.map(({ part, centavos }) => ({ sumId: book.get('sums', part.sumId).id, centavos }));
    if (sources.length > 0) handBack(book, occasion, method, sources);
    const owed = { dueCentavos, oldCentavos: 0, named: false };
    receive(book, occasion, splitTender({ amountCentavos: dueCentavos, method }, owed, 'giveBack'), [order]);
  });
  spendAdvance(book, customerId);
  return dueCentavos - sumOf(freed, ({ centavos }) => centavos);
}

/** Does the edit, whoever asks. */
export function applyEdit(book: Book, edit: OrderEdit): Edited {
  const { orderId, key } = edit;
  const before = liveOrder(book, orderId);
  demand(!before.opening, 'openingHasNoLines');
  demand(edit.items.length > 0 || isVisit(before), 'noLines');
  const newCustomerId = edit.customerId === before.customerId ? undefined : edit.customerId;
  const to =
    edit.day === before.day || edit.day === undefined ? undefined : checkPastDay(edit.day, book.stamp.day);
  const leftBehindCentavos = newCustomerId === undefined ? 0 : giveOrderTo(book, before, newCustomerId);

  const { customerId } = book.get('orders', orderId);
  const lines = priceItems(
    edit.items,
    book.where('products'),
    book.find('customers', customerId),
    before.lines,
  );
  const toCentavos = checkedTotal(lines);
  if (before.type === 'delivery' && isHandedOver(before)) redeliver(book, before, lines);
  if (isHandedOver(before)) adjustSupplies(book, before, lines);
  if (to) moveOrder(book, before, to);
  const differenceCentavos = settleDifference(
    book,
    reviseOrder(book, orderId, { lines }),
    toCentavos,
    edit.settleBy,
  );

  const order = book.get('orders', orderId);
  if (balanceOf(order) > 0) {
    demand(customerId !== undefined, 'customerRequired');
    bringBack(book, customerId);
  }
  const moved = to ? { from: before.day, to } : undefined;
  const fromCentavos = before.totalCentavos;
  book.add('orderChanges', {
    ...book.stamp,
    orderId,
    kind: 'edit',
    fromCentavos,
    toCentavos,
    moved,
    newCustomerId,
    key,
  });
  const reduces = toCentavos < fromCentavos || moved !== undefined || newCustomerId !== undefined;
  return { order, differenceCentavos, leftBehindCentavos, needsOwner: reduces && isGuarded(book, before) };
}

export function editOrder(book: Book, edit: OrderEdit): Order {
  const { order, needsOwner } = applyEdit(book, edit);
  if (needsOwner) demandOwner(book);
  return order;
}
