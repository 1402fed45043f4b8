import { writeSync } from 'node:fs';

import { Refusal } from '../src/domain/refusal';
import { saveSale } from '../src/services/orders/sales';
import { deliverStop } from '../src/services/runs/driving';
import { confirmPlan } from '../src/services/runs/planning';
import { nodeConnection } from './support/nodeConnection';
import { DRIVER, freshInstall, GALLON, OWNER, withStops } from './support/station';

/**
 * Repeats four steps until it is killed: a paid walk-in for 2, a delivery order for 3, its run, its stop.
 * It prints the number of steps done after each. The first may repeat one that was saved but not printed.
 */
async function tradeForever(path: string, first: number): Promise<never> {
  const { call, signIn } = await freshInstall(nodeConnection(path));
  await signIn(OWNER);
  for (let step = first; ; step++) {
    const runId = Math.floor(step / 4) + 1;
    const [key, orderId] = [`step ${step}`, runId * 2];
    const sell = (type: 'walkin' | 'delivery', qty: number, tenderedCentavos: number) =>
      call(saveSale, {
        key,
        type,
        customerId: 1,
        items: [{ productId: GALLON, qty }],
        tenderedCentavos,
        method: 'cash',
      });
    const steps = [
      () => sell('walkin', 2, 5000),
      () => sell('delivery', 3, 0),
      () => call(confirmPlan, withStops({ key, driverId: DRIVER, date: '2027-01-15', orderIds: [orderId] })),
      () => call(deliverStop, { runId, orderId, returned: { gallon: 1, slim: 0 } }),
    ];
    await steps[step % 4]!().catch((error: unknown) => {
      if (!(step === first && error instanceof Refusal && error.reason === 'stopAlreadyMarked')) throw error;
    });
    writeSync(1, `${step + 1}\n`);
  }
}

void tradeForever(process.argv[2]!, Number(process.argv[3]));
