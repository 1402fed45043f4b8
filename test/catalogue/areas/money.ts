import * as payments from '../../../src/services/money/payments';
import * as sales from '../../../src/services/orders/sales';
import { key } from '../../support/station';
import { COUNTER, example, OWNER_ONLY } from '../example';
import type { Stage } from '../stage';

const cash = (customerId: number, amountCentavos: number) =>
  ({ key: key(), customerId, amountCentavos, method: 'cash' }) as const;

async function debtToWriteOff({ call, customer, ticket }: Stage) {
  const customerId = await customer();
  await call(sales.saveSale, { ...ticket(customerId), type: 'walkin' });
  return { ...cash(customerId, 5000), reason: 'Moved away' };
}

export const MONEY = [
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
