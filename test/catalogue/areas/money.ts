import { addDays } from '../../../src/domain/days';
import * as closing from '../../../src/services/money/drawer/closing';
import * as entries from '../../../src/services/money/drawer/entries';
import * as takings from '../../../src/services/money/figures/takings';
import * as payments from '../../../src/services/money/payments';
import * as sales from '../../../src/services/orders/sales';
import { key } from '../../support/station';
import { COUNTER, example, noInput, OWNER_ONLY } from '../example';
import type { Stage } from '../stage';

const cash = (customerId: number, amountCentavos: number) =>
  ({ key: key(), customerId, amountCentavos, method: 'cash' }) as const;

async function debtToWriteOff({ call, customer, ticket }: Stage) {
  const customerId = await customer();
  await call(sales.saveSale, { ...ticket(customerId), type: 'walkin' });
  return { ...cash(customerId, 5000), reason: 'Moved away' };
}

const paidOut = () => ({ key: key(), kind: 'paidOut', amountCentavos: 6000, category: 'Other' }) as const;

async function paidSale({ call, ticket, latest, today }: Stage, method: 'cash' | 'ewallet', daysAgo = 0) {
  const day = addDays(today(), -daysAgo);
  await call(sales.saveSale, { ...ticket(), type: 'walkin', tenderedCentavos: 20000, method, day });
  return latest('sums');
}

export const MONEY = [
  example(COUNTER, closing.drawerNow, noInput),
  example(COUNTER, closing.closeDay, () => ({ key: key(), countedCentavos: 175000 })),
  // The sample's closes were counted by its counter hand.
  example(COUNTER, closing.closeReport, ({ latest }) => latest('closes')),
  example(OWNER_ONLY, closing.listCloses, () => ({})),
  example(OWNER_ONLY, closing.assignCash, async (stage) => {
    await stage.repository.write(async ({ money, records }) => {
      const [close] = await money.closes.onDays([addDays(stage.today(), -1)]);
      await records.save('closes', [{ ...close!, countedCentavos: close!.countedCentavos + 20000 }]);
    });
    return { sumId: await paidSale(stage, 'cash', 1), assigned: true };
  }),
  example(COUNTER, entries.enterCash, paidOut),
  example(
    OWNER_ONLY,
    entries.takeBackEntry,
    async ({ call }) => (await call(entries.enterCash, paidOut())).moveId!,
  ),
  example(OWNER_ONLY, takings.dayFigures, ({ today }) => today()),
  example(OWNER_ONLY, takings.listTakings, ({ today }) => ({ day: today(), figure: 'cash' }) as const),
  example(OWNER_ONLY, takings.monthProfit, noInput),
  example(OWNER_ONLY, takings.cashBackToCheck, () => []),
  example(OWNER_ONLY, takings.markSeen, async (stage) => ({
    sumId: await paidSale(stage, 'ewallet'),
    seen: true,
  })),
  example(COUNTER, payments.openAccount, () => 1),
  example(COUNTER, payments.takePayment, async ({ delivery }) => {
    await delivery(1);
    return cash(1, 12000);
  }),
  example(OWNER_ONLY, payments.voidSum, async ({ call, ticket, latest }) => {
    await call(sales.saveSale, { ...ticket(), type: 'walkin', tenderedCentavos: 20000 });
    return { sumId: await latest('sums'), reason: 'Typed twice' };
  }),
  example(OWNER_ONLY, payments.refundAdvance, async ({ call, customer }) => {
    const customerId = await customer();
    await call(payments.takePayment, { ...cash(customerId, 50000), extra: 'keep' });
    return cash(customerId, 20000);
  }),
  example(COUNTER, payments.moveDeposit, () => ({ ...cash(1, 15000), kind: 'deposit' }) as const),
  example(OWNER_ONLY, payments.writeOffDebt, debtToWriteOff),
  example(OWNER_ONLY, payments.takeBackWriteOff, async (stage) => {
    const form = await debtToWriteOff(stage);
    await stage.call(payments.writeOffDebt, form);
    return { ...form, key: key() };
  }),
];
