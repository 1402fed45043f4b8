import { closeDrawer } from '../../money/drawer/closing';
import { enterCash } from '../../money/drawer/entries';
import { drawerLines, expectedInDrawer, type Close } from '../../money/drawer/lines';
import { moveDeposit } from '../../money/deposits';
import { takePayment } from '../../money/payments';
import { writeOffDebt } from '../../money/writeOffs';
import type { Counters } from '../../book';
import { balanceOf } from '../../orders/orderState';
import { sell } from '../../orders/selling';
import { inTurn } from './dice';
import type { Shift } from './shift';

const FLOAT_CENTAVOS = 100_000;
/** What the count is off by on each day of a week. */
const MISCOUNTS = [0, 0, -2000, 0, 0, 500, 0];
/** The rarer kinds of money all happen once, this many days ago, so that every length of history has the same. */
const RARE_DAYS_AGO = 3;

function doRareThings({ book, town }: Shift): void {
  const latest = (type: string): number | undefined =>
    town.regulars.findLast((each) => each.type === type)?.id;
  const [paysAhead, borrows] = [latest('walkin'), latest('delivery')];
  if (paysAhead)
    takePayment(book, { customerId: paysAhead, amountCentavos: 50_000, method: 'cash', extra: 'keep' });
  if (borrows)
    moveDeposit(book, { customerId: borrows, amountCentavos: 15_000, method: 'cash', kind: 'deposit' });
  const debt = book.where('orders', (order) => order.opening && balanceOf(order) > 0).at(-1);
  if (debt?.customerId)
    writeOffDebt(book, {
      customerId: debt.customerId,
      amountCentavos: balanceOf(debt),
      reason: 'Disputed old balance',
    });
  const items = [{ productId: town.productIds.gallon, qty: 3 }];
  sell(book, { key: 'cash-back', type: 'walkin', items, method: 'ewallet', tenderedCentavos: 10_000 });
  enterCash(book, { kind: 'ownerOut', amountCentavos: 30_000, note: 'For the market' });
}

/** `counters` hold the highest ids so far, and the book holds the last close and all that was added since. */
function close({ book, town, index }: Shift, counters: Counters): Close {
  const last = book.where('closes').at(-1);
  const after = last?.sums.through ?? 0;
  const sums = book.where('sums', (sum) => sum.id > after && !sum.voided);
  for (const { id, cashCentavos, ewalletCentavos } of sums) {
    if (ewalletCentavos && !cashCentavos)
      book.update('sums', id, { seen: { by: town.ownerId, at: book.stamp.at } });
  }
  const lines = drawerLines({
    sums: sums.filter((sum) => sum.runId === undefined),
    moves: book.where('drawerMoves', (move) => move.kind !== 'void'),
  });
  const floatCentavos = last?.leftCentavos ?? FLOAT_CENTAVOS;
  const open = {
    sums: { after, through: counters.sums },
    moves: { after: last?.moves.through ?? 0, through: counters.drawerMoves },
    changes: { after: last?.changes.through ?? 0, through: counters.orderChanges },
    firstSumIds: last ? undefined : book.where('sums').map(({ id }) => id),
    floatCentavos,
    lines,
    withDriversCentavos: 0,
  };
  return closeDrawer(book, open, {
    countedCentavos: expectedInDrawer(floatCentavos, lines) + inTurn(MISCOUNTS, index),
  });
}

/** Every day but today ends with a close. */
export function workDrawer(shift: Shift, counters: Counters): void {
  const { book, town, daysLeft } = shift;
  if (daysLeft === RARE_DAYS_AGO) shift.at(0.7, town.ownerId, () => doRareThings(shift));
  if (daysLeft % 2 === 0)
    shift.at(0.4, town.staffId, () =>
      enterCash(book, { kind: 'paidOut', amountCentavos: 6000, category: 'Other', note: 'Ice' }),
    );
  if (daysLeft > 0) shift.at(1, town.staffId, () => close(shift, counters));
}
