import { describe, expect, it } from 'vitest';

import { freshInstall, testStation } from '../../../test/support/station';
import { deliverStop } from '../runs/driving';
import { confirmRemittance } from '../runs/remitting';
import { checkMyData } from './checkData';
import { openSample } from './sample';

/** Order #1 for ₱75 is delivered, paid and remitted ₱5 short. Order #2 is on a second run. */
async function workedStation() {
  const station = await testStation();
  const customerId = await station.addCustomer('Peña');
  const order = await station.order(customerId, 3);
  const runId = await station.plan([order]);
  await station.call(deliverStop, { runId, orderId: order.id });
  await station.call(confirmRemittance, { runId, cashCentavos: 7000, spentCentavos: 0 });
  await station.plan([await station.order(customerId, 1)]);
  return station;
}

async function afterTampering(sql: string) {
  const { call, connection } = await workedStation();
  await connection.execute(`PRAGMA foreign_keys = OFF; ${sql}`);
  const { failed } = await call(checkMyData, undefined);
  return failed.flatMap(({ name, findings }) =>
    findings.map(({ label, stored, recomputed }) =>
      [name, label, stored, recomputed].filter((part) => part !== null),
    ),
  );
}

const RUN = 'Driver A, 2027-01-15';

describe('Check my data', () => {
  it('finds nothing in the sample station, or after a shortage', async () => {
    const sample = await freshInstall();
    await sample.call(openSample, undefined);
    expect((await sample.call(checkMyData, undefined)).failed).toEqual([]);
    expect(await afterTampering('')).toEqual([]);
  });

  it.each([
    ['UPDATE orders SET totalCentavos = 2600 WHERE id = 2', [['orderTotal', '#2', 2600, 2500]]],
    [
      'DELETE FROM payments',
      [
        ['orderPaid', '#1', 7500, 0],
        ['sumParts', '2027-01-15', 7500, 0],
      ],
    ],
    [
      "UPDATE runs SET stops = json_set(stops, '$[0].collectedCentavos', 100) WHERE id = 2",
      [['runCash', RUN, 100, 0]],
    ],
    ['UPDATE customers SET depositCentavos = 100', [['deposit', 'Peña', 100, 0]]],
    ['UPDATE orders SET customerId = NULL WHERE id = 2', [['orderStatus', '#2']]],
    ["UPDATE orders SET status = 'open' WHERE id = 2", [['orderOnRun', '#2']]],
    ["UPDATE runs SET stops = '[]' WHERE id = 2", [['orderOnRun', '#2']]],
    ['UPDATE supplies SET onHand = 990', [['stock', 'Caps', 990, 997]]],
    [
      `UPDATE customers SET containersHeld = '{"gallon":2,"slim":1}'`,
      [
        ['gallonsHeld', 'Peña', 2, 3],
        ['slimsHeld', 'Peña', 1, 0],
      ],
    ],
    [
      'UPDATE remittances SET expectedCentavos = 7000, diffCentavos = 0',
      [['remittanceExpected', RUN, 7000, 7500]],
    ],
    ['UPDATE remittances SET diffCentavos = 0', [['remittanceDifference', RUN, 0, -500]]],
    ["UPDATE runs SET status = 'done' WHERE id = 1", [['runLock', RUN]]],
    ['UPDATE orders SET createdBy = 99 WHERE id = 1', [['references', 'orders']]],
    ['UPDATE orders SET totalCentavos = 0, flagged = 1 WHERE id = 1', [['flaggedOrder', '#1']]],
    ['UPDATE payments SET flagged = 1', [['flaggedOrder', '#1']]],
    ['UPDATE remittances SET receivedCentavos = 0, flagged = 1', [['flaggedRun', RUN]]],
    ['UPDATE products SET flagged = 1 WHERE id = 2', [['flaggedProduct', 'Slim refill']]],
  ])('names what is wrong after %s', async (sql, expected) => {
    expect(await afterTampering(sql)).toEqual(expected);
  });

  it('counts every finding and lists the newest twenty', async () => {
    const station = await testStation();
    for (let sale = 0; sale < 25; sale++) await station.sell(1);
    await station.connection.execute('DELETE FROM payments');
    const [check] = (await station.call(checkMyData, undefined)).failed;
    expect([check?.count, check?.findings.length, check?.findings[0]?.label]).toEqual([25, 20, '#25']);
  });
});
