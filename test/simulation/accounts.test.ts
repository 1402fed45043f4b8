import { describe, expect, it } from 'vitest';

import { addDays } from '../../src/domain/days';
import { isHandedOver } from '../../src/domain/orders/orderState';
import { sumOf } from '../../src/domain/quantity';
import { Refusal } from '../../src/domain/refusal';
import { Dice } from '../../src/domain/station/sample/dice';
import { accountLines, customerStatement, debtAges } from '../../src/services/customers/account';
import { saveProduct } from '../../src/services/inventory/products';
import { openAccount } from '../../src/services/money/payments';
import { findUseCases } from '../catalogue/useCases';
import { OWNER, testStation, type TestStation } from '../support/station';
import { GOODS } from './picker';
import { workload } from './workload';

const [STEPS, STEPS_A_CHECK] = [900, 100];
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 3) }, (_, index) => index + 1);
const useCases = await findUseCases();

/** Adds up the raw records forwards, where the app works back from today's balance. */
async function checkAccounts({ call, repository }: TestStation, dice: Dice, today: string) {
  const all = await repository.read(async ({ records }) => ({
    customers: await records.all('customers'),
    orders: await records.all('orders'),
    sums: await records.all('sums'),
    writeOffs: await records.all('writeOffs'),
  }));
  const ages = await call(debtAges, today);
  for (const { id: customerId } of all.customers) {
    const theirs = <Row extends { customerId?: number; day: string }>(rows: Row[], from = '', to = '9') =>
      rows.filter((row) => row.customerId === customerId && row.day >= from && row.day <= to);
    const cuts = [0, 1, 2].map(() => addDays(today, -dice.between(0, 20))).sort();
    const starts = ['2000-01-01', ...new Set(cuts)];
    let balance = 0;
    for (const [index, from] of starts.entries()) {
      const to = addDays(starts[index + 1] ?? '2099-01-01', -1);
      const money = (...kinds: string[]) =>
        sumOf(theirs(all.sums, from, to), (sum) =>
          !sum.voided && kinds.includes(sum.kind) ? sum.amountCentavos : 0,
        );
      const parts = {
        orders: sumOf(theirs(all.orders, from, to).filter(isHandedOver), (order) => order.totalCentavos),
        received: 0 - money('received', 'depositUsed'),
        writtenOff: 0 - sumOf(theirs(all.writeOffs, from, to), (writeOff) => writeOff.amountCentavos),
        refunds: money('refund'),
      };
      const openingCentavos = balance;
      balance += parts.orders + parts.received + parts.writtenOff + parts.refunds;
      const statement = await call(customerStatement, { customerId, from, to });
      expect(statement).toMatchObject({ openingCentavos, parts, closingCentavos: balance });
      expect(statement.lines.at(-1)?.balanceCentavos ?? balance).toBe(balance);
    }

    const account = await call(openAccount, customerId);
    const waiting = theirs(all.orders).filter((order) => !isHandedOver(order));
    const paidAhead = account.advanceCentavos + sumOf(waiting, (order) => order.paidCentavos);
    expect(balance).toBe(account.oldCentavos - paidAhead);

    const { notDelivered = 0, ...aged } = ages.byCustomer[customerId] ?? {};
    expect(sumOf(Object.values(aged), Number)).toBe(account.oldCentavos);
    expect(notDelivered).toBe(account.balanceCentavos - account.oldCentavos);

    let running = account.balanceCentavos - account.advanceCentavos;
    let after: string | undefined;
    do {
      const page = await call(accountLines, { customerId, after });
      for (const line of page.items) {
        expect(line.balanceCentavos).toBe(running);
        running -= line.changeCentavos;
      }
      after = page.next;
    } while (after);
    expect(running, 'the balance before the first line').toBe(0);
  }
}

describe('after random work', () => {
  it.each(SEEDS)(
    'statements join up, and end at what is owed less what is paid ahead (seed %i)',
    async (seed) => {
      const dice = new Dice(seed);
      const station = await testStation();
      for (const product of GOODS.slice(2)) await station.call(saveProduct, product as never);
      for (const name of ['Ana', 'Ben', 'Cora']) await station.addCustomer(name);
      let time = Date.parse('2027-01-20T08:00:00Z');
      const today = () => new Date(time).toISOString().slice(0, 10);
      for (let step = 1; step <= STEPS; step++) {
        time += (dice.chance(0.02) ? 20 * 3600 : dice.between(1, 90)) * 1000;
        station.setClock(new Date(time).toISOString().slice(0, 19));
        const { name, move } = await workload(dice, station.connection, today).next();
        if (move) {
          await station.signIn(move[0]);
          await station.call(useCases.get(name)!, move[1]).catch((error: unknown) => {
            if (!(error instanceof Refusal)) throw error;
          });
        }
        if (step % STEPS_A_CHECK > 0) continue;
        await station.signIn(OWNER);
        await checkAccounts(station, dice, today());
      }
      const kinds = await station.connection.query('SELECT DISTINCT kind FROM sums');
      expect(kinds.length, 'kinds of sum that the work made').toBeGreaterThanOrEqual(4);
    },
  );
});
