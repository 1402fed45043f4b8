import { byType, sumContainers } from '../../containers/containers';
import { balanceOf, isWaiting } from '../../orders/orderState';
import { handIn, remit, type HandIn } from '../../runs/remittance';
import { planRun } from '../../runs/runPlan';
import { expectedCash } from '../../runs/runState';
import { deliverStop, failStop, type StopAddress } from '../../runs/stops';
import { isDue, takeOrder } from './counter';
import { inTurn } from './dice';
import { FAIL_REASONS } from './names';
import type { Shift } from './shift';
import type { Regular, Round } from './town';

const MOST_STOPS = 16;
const FEWEST_STOPS_TODAY = 5;
/** Fractions of the working day. Orders are taken before the first, and every run is in by the second. */
const [FIRST_TRIP, LAST_RETURN] = [0.15, 0.95];

/** How far each driver's last trip has got when the sample opens. */
const TODAY = ['handedIn', 'halfway', 'planned'] as const;
type Reach = (typeof TODAY)[number] | 'remitted';

function markStop(shift: Shift, stop: StopAddress, regular: Regular, fails: boolean): void {
  const { book, town } = shift;
  if (fails) return failStop(book, { ...stop, reason: town.dice.pick(FAIL_REASONS) });
  if (regular.pays === 'cash') return void deliverStop(book, stop);
  const ewalletCentavos = regular.pays === 'ewallet' ? balanceOf(book.get('orders', stop.orderId)) : 0;
  deliverStop(book, { ...stop, tendered: { cashCentavos: 0, ewalletCentavos } });
}

function countCash({ book, town: { dice } }: Shift, runId: number): HandIn {
  const run = book.get('runs', runId);
  const expected = expectedCash(run);
  const spentCentavos = expected > 30000 && dice.chance(0.4) ? dice.between(2, 4) * 5000 : 0;
  const short = expected > 30000 && runId % 13 === 5 ? dice.between(1, 5) * 1000 : 0;
  const delivered = sumContainers(run.stops.map((stop) => stop.delivered));
  return {
    runId,
    cashCentavos: expected - spentCentavos - short,
    spentCentavos,
    note: short > 0 ? 'Gave too much change' : undefined,
    broughtBack: byType((type) => (run.loaded?.[type] ?? 0) - delivered[type]),
  };
}

interface Trip {
  round: Round;
  regulars: Regular[];
  leaves: number;
  returns: number;
  reach: Reach;
}

function drive(shift: Shift, { round, regulars, leaves, returns, reach }: Trip): void {
  const { book, town } = shift;
  const { driverId, routeId } = round;
  const orderIds: number[] = [];
  let runId = 0;
  for (const [position, regular] of regulars.entries()) {
    const takenAt = town.dice.roll() * FIRST_TRIP;
    const waiting = waitingOrderOf(shift, regular);
    shift.at(takenAt, town.staffId, () => (orderIds[position] = waiting ?? takeOrder(shift, regular).id));
  }
  shift.at(leaves, town.staffId, () => {
    const plan = { driverId, routeId, orderIds, date: book.stamp.day, spares: { gallon: 2, slim: 1 } };
    runId = planRun(book, { ...plan, key: shift.key() }).id;
  });
  if (reach === 'planned') return;

  const marked = reach === 'halfway' ? regulars.slice(0, Math.ceil(regulars.length / 2)) : regulars;
  for (const [position, regular] of marked.entries()) {
    const fails = reach === 'halfway' ? position === 1 : town.dice.chance(0.03);
    shift.at(leaves + ((returns - leaves) * (position + 1)) / (marked.length + 1), driverId, () =>
      markStop(shift, { runId, orderId: inTurn(orderIds, position) }, regular, fails),
    );
  }
  if (reach === 'handedIn') shift.at(returns, driverId, () => handIn(book, countCash(shift, runId)));
  if (reach === 'remitted') shift.at(returns, town.ownerId, () => remit(book, countCash(shift, runId)));
}

/** An order that failed yesterday goes out again. */
function waitingOrderOf({ book }: Shift, regular: Regular): number | undefined {
  return book.where('orders', (order) => order.customerId === regular.id && isWaiting(order))[0]?.id;
}

/** Today leaves work on every screen: two orders in Unassigned, and a regular who is due and has not called. */
function callersToday(shift: Shift, round: Round, due: readonly Regular[]): Regular[] {
  const soonest = round.regulars
    .filter((regular) => regular.lastDay >= shift.index && waitingOrderOf(shift, regular) === undefined)
    .sort((a, b) => a.nextDay - b.nextDay)
    .slice(1, Math.max(FEWEST_STOPS_TODAY + 3, due.length + 1));
  for (const late of soonest.splice(-2)) {
    shift.at(LAST_RETURN, shift.town.staffId, () => takeOrder(shift, late));
  }
  return round.regulars.filter((regular) => soonest.includes(regular));
}

export function workRoad(shift: Shift): void {
  const isToday = shift.daysLeft === 0;
  const again = new Set(shift.book.where('orders', isWaiting).map((order) => order.customerId));
  for (const [position, round] of shift.town.rounds.entries()) {
    const due = round.regulars.filter((regular) => again.has(regular.id) || isDue(shift, regular));
    const callers = isToday ? callersToday(shift, round, due) : due;
    const trips = Math.ceil(callers.length / MOST_STOPS);
    const timeOf = (trip: number): number => FIRST_TRIP + ((LAST_RETURN - FIRST_TRIP) * trip) / trips;
    const cut = (trip: number): number => Math.ceil((callers.length * trip) / trips);
    for (let trip = 0; trip < trips; trip++) {
      drive(shift, {
        round,
        regulars: callers.slice(cut(trip), cut(trip + 1)),
        leaves: timeOf(trip),
        returns: timeOf(trip + 1),
        reach: isToday && trip === trips - 1 ? inTurn(TODAY, position) : 'remitted',
      });
    }
  }
}
