import type { Connection } from '../../src/data/connection';
import { deliverStop, failStop } from '../../src/services/runs/driving';
import { confirmRemittance } from '../../src/services/runs/remitting';
import { addReceipt } from './bundles';
import { DRIVER, OWNER, testStation } from './station';

export const photo = (seed: number, length = 3001) =>
  Uint8Array.from({ length }, (_, at) => (seed + at * at) % 251);

/** Two customers, a walk-in, a remitted run, a run under way with a failed stop, and two receipts. */
export async function busyStation(connection?: Connection) {
  const app = await testStation(connection);
  const ana = await app.addCustomer('Ana Peña "Nene" \\ 💧', { phone: '0917 000 0001', area: 'Sto. Niño' });
  const ben = await app.addCustomer('Ben');
  await app.sell(3);
  const [owed, paid, cash, gcash, closed, waiting] = [
    await app.order(ana, 4),
    await app.order(ben, 2),
    await app.order(ana, 2, 1000),
    await app.order(ben, 1),
    await app.order(ben, 5),
    await app.order(ana, 1),
  ];
  const [first, second] = [await app.plan([owed, paid]), await app.plan([cash, gcash, closed, waiting])];
  const deliver = (runId: number, { id }: { id: number }, cashCentavos: number, ewalletCentavos = 0) =>
    app.call(deliverStop, { runId, orderId: id, tendered: { cashCentavos, ewalletCentavos } });

  await app.signIn(DRIVER);
  app.setClock('2027-01-15T10:00');
  await deliver(first, owed, 0);
  await deliver(first, paid, 5000);
  app.setClock('2027-01-15T11:00');
  await deliver(second, cash, 6000);
  await deliver(second, gcash, 0, 2500);
  await app.call(failStop, { runId: second, orderId: closed.id, reason: 'closed' });
  await app.signIn(OWNER);
  await app.call(confirmRemittance, { runId: first, cashCentavos: 4800, spentCentavos: 0 });
  await addReceipt(app, 'one.jpg', photo(1));
  await addReceipt(app, 'two.jpg', photo(2));
  return { ...app, ana, ben, runId: second, orders: { owed, paid, cash, gcash, closed, waiting } };
}
