import { describe, expect, it } from 'vitest';

import { exported, restore } from '../../../test/support/bundles';
import { pairedPhone } from '../../../test/support/driversPhone';
import {
  DRIVER,
  freshInstall,
  GALLON,
  key,
  OTHER_DRIVER,
  OWNER,
  refusal,
  SLIM,
  STAFF,
  testStation,
} from '../../../test/support/station';
import { fingerprint } from '../../../test/support/watchedConnection';
import { deleteCustomer, saveCustomer } from '../customers/customers';
import { saveProduct } from '../inventory/products';
import { openAccount, takePayment } from '../money/payments';
import { cancelOrder, editOrder } from '../orders/orders';
import { addRoadStop, deliverRest, deliverStop, endRunEarly, failStop, undoStop } from '../runs/driving';
import { deleteRun, dropStop, editRun } from '../runs/planning';
import { confirmRemittance } from '../runs/remitting';
import { openRuns, runDetail } from '../runs/sheets';
import { checkMyData } from '../station/checkData';
import { acceptReport, previewReport } from './receiving';

const gallons = (qty: number) => [{ productId: GALLON, qty }];
const cash = (cashCentavos: number) => ({ tendered: { cashCentavos, ewalletCentavos: 0 } });

/** Ana has ordered `qty` and Ben 1, and their run is on the phone. */
async function onTheRoad(qty = 3, ana = {}) {
  const tablet = await testStation();
  const beforeAll = await exported(tablet.gate);
  const customerId = await tablet.addCustomer('Ana', ana);
  const order = await tablet.order(customerId, qty);
  const runId = await tablet.plan([order, await tablet.order(await tablet.addCustomer('Ben'), 1)]);
  const beforeSending = await exported(tablet.gate);
  const phone = await pairedPhone(tablet);
  await phone.take(tablet, runId);

  /** Previews and accepts the phone's report, and gives the codes of what the preview listed. */
  async function handBack({ as = STAFF as number, takeLower = false, withPass = false } = {}) {
    const text = await phone.report(withPass);
    await tablet.signIn(as);
    const before = await fingerprint(tablet.connection);
    const preview = await tablet.call(previewReport, { text, takeLower });
    expect(await fingerprint(tablet.connection)).toBe(before);
    const accepted = await tablet.call(acceptReport, { text, takeLower }).finally(() => tablet.signIn(OWNER));
    expect(preview.totals).toMatchObject((await tablet.call(runDetail, accepted.runId)).progress);
    expect((await tablet.call(checkMyData, undefined)).failed).toEqual([]);
    return preview.findings.map(({ code }) => code);
  }

  const sheet = () => tablet.call(runDetail, runId);
  return {
    ...{ tablet, phone, runId, customerId, order, handBack, sheet, beforeAll, beforeSending },
    stop: { runId, orderId: order.id },
    expected: async () => (await sheet()).progress.cashCentavos,
    account: () => tablet.call(openAccount, customerId),
  };
}

describe('a report', () => {
  it('records each stop as the driver, at the time of its mark', async () => {
    const { tablet, phone, handBack, sheet, customerId, order } = await onTheRoad();
    phone.setClock('2027-01-15T09:42');
    await phone.deliver('Ana', { returned: { gallon: 1, slim: 0 } });
    await phone.call(failStop, { ...(await phone.stopFor('Ben')), reason: 'Closed' });
    tablet.setClock('2027-01-15T12:00');
    expect(await handBack()).toEqual([]);
    const at = '2027-01-15T01:42:00.000Z';
    expect(await sheet()).toMatchObject({
      run: { status: 'done' },
      stops: [
        { outcome: 'delivered', collectedCentavos: 7500, at },
        { outcome: 'failed', failReason: 'Closed' },
      ],
      containers: { loaded: { gallon: 4 }, onBoard: { gallon: 1 } },
    });
    expect(await tablet.get('sums', 1)).toMatchObject({ by: DRIVER, at, orderId: order.id });
    expect((await tablet.customer(customerId)).containersHeld.gallon).toBe(2);
    expect(await tablet.caps()).toBe(997);
  });

  it.each([
    ['2031-06-01T00:00', '2027-01-15T04:00:00.000Z'],
    ['2001-01-01T00:00', '2027-01-15T01:00:00.000Z'],
  ])('keeps a mark made at %s by the phone between sending and receiving', async (clock, at) => {
    const { tablet, phone, handBack, sheet } = await onTheRoad();
    phone.setClock(clock);
    await phone.deliver('Ana');
    tablet.setClock('2027-01-15T12:00');
    await handBack();
    expect((await sheet()).stops[0]!.at).toBe(at);
  });

  it('changes nothing when it comes twice, or after a newer one', async () => {
    const { tablet, phone, handBack } = await onTheRoad();
    await phone.deliver('Ana');
    const older = await phone.report();
    await phone.deliver('Ben');
    await handBack();
    const before = await fingerprint(tablet.connection);
    await expect(tablet.call(acceptReport, { text: await phone.report() })).rejects.toMatchObject(
      refusal('reportRepeated'),
    );
    await expect(tablet.call(acceptReport, { text: older })).rejects.toMatchObject(refusal('reportOutdated'));
    expect(await fingerprint(tablet.connection)).toBe(before);
  });

  it('carries an e-wallet sum whole, with its reference and the cash given back', async () => {
    const { tablet, phone, handBack, expected } = await onTheRoad();
    await phone.deliver('Ana', {
      tendered: { cashCentavos: 0, ewalletCentavos: 10000, extra: 'giveBack', reference: '1234' },
    });
    await handBack();
    expect(await expected()).toBe(-2500);
    expect(await tablet.get('sums', 1)).toMatchObject({
      amountCentavos: 7500,
      ewalletCentavos: 10000,
      cashCentavos: -2500,
      reference: '1234',
    });
  });

  it('keeps the price at the door for a sale on the road, and adds or finds its customer by name', async () => {
    const { tablet, phone, runId, handBack, sheet } = await onTheRoad();
    const cora = await tablet.addCustomer('Cora Peña', { openingCentavos: 1000 });
    for (const name of ['cora pena', 'Dado', 'Ana']) {
      const customerId = (await phone.call(saveCustomer, { name })).id;
      const sale = { key: key(), runId, customerId, items: [{ productId: SLIM, qty: 1 }], beyondLoad: true };
      await phone.call(addRoadStop, { ...sale, door: {} });
    }
    await tablet.call(saveProduct, {
      ...(await tablet.get('products', SLIM)),
      priceCentavos: 9900,
      active: false,
    });
    expect((await handBack()).sort()).toEqual(['customerAdded', 'customerAdded', 'customerFound']);
    await phone.deliver('Ben');
    expect(await handBack()).toEqual([]);
    const sales = (await sheet()).stops.filter(({ onRoad }) => onRoad);
    expect(sales.map(({ order }) => order.totalCentavos)).toEqual([3000, 3000, 3000]);
    expect(sales.map(({ customer }) => customer!.id).sort()).toEqual([cora, cora + 1, cora + 2]);
  });

  it('lists what was undone on the phone, once', async () => {
    const { tablet, phone, handBack, sheet, customerId } = await onTheRoad();
    await phone.deliver('Ana');
    await phone.call(undoStop, await phone.stopFor('Ana'));
    const { findings } = await tablet.call(previewReport, { text: await phone.report() });
    expect(findings).toEqual([{ code: 'undone', name: 'Ana', centavos: 7500 }]);
    await handBack();
    await phone.deliver('Ben');
    await handBack();
    expect((await sheet()).run.undone).toMatchObject([{ customerId, cashCentavos: 7500 }]);
  });
});

describe('meanwhile at the counter', () => {
  it('Ana pays her old ₱100, and the driver ₱150 for it and a ₱50 order', async () => {
    const { tablet, phone, handBack, expected, account, customerId } = await onTheRoad(2, {
      openingCentavos: 10000,
    });
    await phone.deliver('Ana', cash(15000));
    await tablet.call(takePayment, { key: key(), customerId, amountCentavos: 10000, method: 'cash' });
    expect(await handBack()).toEqual(['advance']);
    expect(await expected()).toBe(15000);
    expect(await account()).toMatchObject({ balanceCentavos: 0, advanceCentavos: 10000 });
  });

  it('the order is paid by e-wallet', async () => {
    const { tablet, phone, handBack, expected, account, order } = await onTheRoad();
    await phone.deliver('Ana');
    await tablet.call(takePayment, {
      key: key(),
      orderId: order.id,
      amountCentavos: 7500,
      method: 'ewallet',
    });
    expect(await handBack()).toEqual(['advance']);
    expect([await expected(), (await account()).advanceCentavos]).toEqual([7500, 7500]);
  });

  it('it is edited from 5 to 3', async () => {
    const { tablet, phone, handBack, expected, order } = await onTheRoad(5);
    await phone.deliver('Ana');
    await tablet.call(editOrder, { orderId: order.id, items: gallons(3) });
    expect(await handBack()).toEqual(['edited']);
    expect(await tablet.get('orders', order.id)).toMatchObject({
      lines: [{ qty: 5 }],
      totalCentavos: 12500,
      status: 'completed',
    });
    expect([await expected(), await tablet.caps()]).toEqual([12500, 995]);
  });

  it('it is cancelled, and the customer deleted', async () => {
    const { tablet, phone, handBack, sheet, order, customerId } = await onTheRoad();
    await phone.deliver('Ana');
    await tablet.call(cancelOrder, order.id);
    await tablet.call(deleteCustomer, { id: customerId });
    expect(await handBack()).toEqual(['customerBack', 'cancelled']);
    const { stops, containers } = await sheet();
    expect(stops[1]).toMatchObject({ collectedCentavos: 7500, order: { status: 'completed', customerId } });
    expect(containers).toMatchObject({ loaded: { gallon: 4 }, onBoard: { gallon: 1 } });
    expect((await tablet.get('orders', order.id)).status).toBe('cancelled');
    expect(await tablet.customer(customerId)).toMatchObject({ name: 'Ana', archived: false });
  });

  it.each(['taken off', 'ended', 'ended and put on another run'])('it is %s', async (change) => {
    const { tablet, phone, handBack, sheet, order, runId, stop } = await onTheRoad();
    await phone.deliver('Ana');
    if (change === 'taken off') await tablet.call(dropStop, stop);
    else await tablet.call(endRunEarly, { runId, reason: 'Late' });
    if (change.endsWith('run')) await tablet.plan([order], OTHER_DRIVER);
    expect(await handBack()).toEqual(['reclaimed']);
    expect(await tablet.get('orders', order.id)).toMatchObject({ status: 'completed', runId });
    expect(await sheet()).toMatchObject({
      progress: { cashCentavos: 7500 },
      containers: { onBoard: { gallon: 1 } },
    });
    expect((await tablet.call(openRuns, undefined)).flatMap(({ stops }) => stops)).toHaveLength(2);
  });

  it.each([{}, { items: gallons(2) }])('it is marked on the tablet with ₱50 (%j)', async (door) => {
    const { tablet, phone, handBack, expected, account, stop, sheet } = await onTheRoad();
    await phone.deliver('Ana');
    await tablet.call(deliverStop, { ...stop, ...door, ...cash(5000) });
    expect(await handBack()).toEqual(['raised']);
    expect([await expected(), await tablet.caps(), (await sheet()).run.undone]).toEqual([
      7500,
      997,
      undefined,
    ]);
    expect(await account()).toMatchObject({ balanceCentavos: 0, advanceCentavos: 0 });
  });

  it.each(['deleted', 'given to another driver'])('the run is %s', async (change) => {
    const { tablet, phone, handBack, runId } = await onTheRoad();
    await phone.deliver('Ana');
    if (change === 'deleted') await tablet.call(deleteRun, runId);
    else await tablet.call(editRun, { runId, driverId: OTHER_DRIVER });
    expect(await handBack()).toEqual(['newRun', 'reclaimed']);
    const made = (await tablet.call(openRuns, undefined)).at(-1);
    expect(made).toMatchObject({
      run: { driverId: DRIVER, status: 'done' },
      progress: { cashCentavos: 7500 },
    });
  });
});

describe('the owner is needed', () => {
  const asOwner = { as: OWNER };

  it.each([
    [false, 7500],
    [true, 2500],
  ])('for less than the tablet has (taking the lower figures: %s)', async (takeLower, centavos) => {
    const { phone, handBack, expected } = await onTheRoad();
    await phone.deliver('Ana');
    await handBack();
    await phone.call(undoStop, await phone.stopFor('Ana'));
    await phone.deliver('Ana', cash(2500));
    await expect(handBack({ takeLower })).rejects.toMatchObject(refusal('reportNeedsOwner'));
    expect(await handBack({ ...asOwner, takeLower })).toEqual(['lower', 'undone']);
    expect(await expected()).toBe(centavos);
    await phone.deliver('Ben');
    expect(await handBack()).toEqual(['undone']);
  });

  it('for a delivery that the phone has since undone', async () => {
    const { phone, handBack, sheet } = await onTheRoad();
    await phone.deliver('Ana');
    await handBack();
    await phone.call(undoStop, await phone.stopFor('Ana'));
    expect(await handBack({ ...asOwner, takeLower: true })).toEqual(['lower', 'undone']);
    expect((await sheet()).progress).toMatchObject({ pending: 2, cashCentavos: 0 });
  });

  it('for an order that another run delivered, and its cash stays with this run', async () => {
    const { tablet, phone, handBack, expected, order, stop } = await onTheRoad();
    await phone.deliver('Ana');
    await tablet.call(dropStop, stop);
    const other = await tablet.plan([order], OTHER_DRIVER);
    await tablet.call(deliverRest, { runId: other });
    await expect(handBack()).rejects.toMatchObject(refusal('reportNeedsOwner'));
    expect(await handBack(asOwner)).toEqual(['elsewhere']);
    expect([await expected(), (await tablet.call(runDetail, other)).progress.cashCentavos]).toEqual([
      7500, 7500,
    ]);
  });

  it('for a second phone, and a stop that both marked counts once', async () => {
    const { tablet, phone, handBack, expected, runId } = await onTheRoad();
    const second = await pairedPhone(tablet);
    await second.take(tablet, runId);
    await second.call(deliverRest, { runId });
    await tablet.call(acceptReport, { text: await second.report() });
    await phone.deliver('Ana');
    await expect(handBack()).rejects.toMatchObject(refusal('reportNeedsOwner'));
    expect(await handBack(asOwner)).toEqual(['secondCopy']);
    expect(await expected()).toBe(10000);
  });

  it('to replace a mark whose advance was used since', async () => {
    const { tablet, phone, handBack, expected, stop, customerId } = await onTheRoad();
    await phone.deliver('Ana', { tendered: { cashCentavos: 10000, ewalletCentavos: 0, extra: 'keep' } });
    await tablet.call(deliverStop, {
      ...stop,
      items: gallons(2),
      tendered: { cashCentavos: 7500, ewalletCentavos: 0, extra: 'keep' },
    });
    tablet.setClock('2027-01-15T10:00');
    await tablet.order(customerId, 1);
    await tablet.signIn(STAFF);
    expect((await tablet.call(previewReport, { text: await phone.report() })).needsOwner).toBe(true);
    await handBack(asOwner);
    expect(await expected()).toBe(10000);
  });

  it.each(['beforeSending', 'beforeAll'] as const)(
    'to rebuild a run after going back to the backup from %s',
    async (backup) => {
      const road = await onTheRoad();
      const { tablet, phone, handBack } = road;
      await phone.deliver('Ana');
      await restore(tablet.gate, road[backup]);
      await expect(handBack(asOwner)).rejects.toMatchObject(refusal('runUnknown'));
      await expect(handBack({ withPass: true })).rejects.toMatchObject(refusal('reportNeedsOwner'));
      expect(await handBack({ ...asOwner, withPass: true })).toContain('rebuilt');
      await phone.deliver('Ben');
      expect(await handBack()).toEqual([]);
      expect(await tablet.call(openRuns, undefined)).toMatchObject([
        { progress: { total: 2, delivered: 2, cashCentavos: 10000 }, containers: { loaded: { gallon: 4 } } },
      ]);
      expect(await tablet.figures()).toMatchObject({ salesToday: 10000 });
    },
  );

  it('on a new tablet, where the old ids name other records', async () => {
    const { phone, beforeAll } = await onTheRoad();
    await phone.deliver('Ana');
    const tablet = await freshInstall();
    await restore(tablet.gate, beforeAll);
    tablet.setClock('2027-01-15T11:00');
    const stranger = await tablet.call(saveCustomer, { name: 'Someone else' });
    await expect(tablet.call(previewReport, { text: await phone.report(true) })).rejects.toMatchObject(
      refusal('phoneUnpaired'),
    );
    await phone.pairWith(tablet);
    const { runId } = await tablet.call(acceptReport, { text: await phone.report(true) });
    const { stops } = await tablet.call(runDetail, runId);
    expect(stops.map(({ customer }) => customer!.name)).toEqual(['Ana', 'Ben']);
    expect(await tablet.get('customers', stranger.id)).toEqual(stranger);
  });
});

it('after the remittance, a report only shows how it differs', async () => {
  const { tablet, phone, runId, stop } = await onTheRoad();
  await phone.call(deliverRest, { runId });
  await tablet.call(deliverStop, { ...stop, ...cash(5000) });
  await tablet.call(deliverRest, { runId });
  await tablet.call(confirmRemittance, { runId, cashCentavos: 7500, spentCentavos: 0 });
  const text = await phone.report();
  expect(await tablet.call(previewReport, { text })).toMatchObject({
    remitted: true,
    findings: [
      { code: 'differs', name: 'Ana', tablet: { cashCentavos: 5000 }, phone: { cashCentavos: 7500 } },
    ],
  });
  await expect(tablet.call(acceptReport, { text })).rejects.toMatchObject(refusal('runRemitted'));
});
