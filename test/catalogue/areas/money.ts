import * as payments from '../../../src/services/money/payments';
import * as sales from '../../../src/services/orders/sales';
import { key } from '../../support/station';
import { COUNTER, example, OWNER_ONLY } from '../example';
import type { Stage } from '../stage';

const paidWalkIn = ({ ticket }: Stage) => ({ ...ticket(), type: 'walkin', tenderedCentavos: 20000 }) as const;

export const MONEY = [
  example(COUNTER, payments.takePayment, async ({ delivery }) => {
    await delivery(1);
    return { key: key(), customerId: 1, amountCentavos: 12000, method: 'cash' as const };
  }),
  example(OWNER_ONLY, payments.voidPayment, async (stage) => {
    await stage.call(sales.saveSale, paidWalkIn(stage));
    return { paymentId: await stage.latest('payments'), reason: 'Typed twice' };
  }),
];
