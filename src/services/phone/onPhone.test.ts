import { describe, expect, it } from 'vitest';

import { exported, restore, unpack } from '../../../test/support/bundles';
import { asPhone, pairedPhone } from '../../../test/support/driversPhone';
import {
  DRIVER,
  freshInstall,
  GALLON,
  key,
  OTHER_DRIVER,
  refusal,
  testStation,
} from '../../../test/support/station';
import { fingerprint } from '../../../test/support/watchedConnection';
import { MAX_STOPS } from '../../domain/runs/runState';
import { saveCustomer, searchCustomers, setOwnPrices } from '../customers/customers';
import { takePayment } from '../money/payments';
import { editOrder } from '../orders/orders';
import { addRoadStop, deliverRest, deliverStop, failStop, undoStop } from '../runs/driving';
import { addStops, dropStop } from '../runs/planning';
import { runDetail } from '../runs/sheets';
import { stationAndProfiles } from '../station/station';
import { confirmHandedBack, dropOldRuns, runsOnThisPhone, showReport, unpairThisPhone } from './handingBack';
import { takeCode } from './onPhone';
import { pairPhone, unpairPhone } from './pairing';
import { acceptReport, previewReport, takeProgress } from './receiving';
import { sendRegulars, sendRun } from './sending';
import { phoneStatus } from './status';

/** A run for Ana (3 gallons) and Ben (1), planned and not yet sent. */
async function planned() {
  const tablet = await testStation();
  const orderFor = async (name: string, qty: number) => tablet.order(await tablet.addCustomer(name), qty);
  const orders = [await orderFor('Ana', 3), await orderFor('Ben', 1)];
  return { tablet, orderFor, orders, runId: await tablet.plan(orders), phone: await pairedPhone(tablet) };
}

async function sent() {
  const run = await planned();
  await run.phone.take(run.tablet, run.runId);
  return run;
}

async function refusesUnchanged(
  device: { connection: Parameters<typeof fingerprint>[0] },
  call: () => Promise<unknown>,
  reason: string,
) {
  const before = await fingerprint(device.connection);
  await expect(call()).rejects.toMatchObject(refusal(reason));
  expect(await fingerprint(device.connection)).toBe(before);
}

describe('pairing', () => {
  it('leaves the phone with its driver alone, signed in', async () => {
    const { phone } = await planned();
    expect(await phone.call(stationAndProfiles, undefined)).toMatchObject({
      station: { name: 'Test Station' },
      profiles: [{ id: DRIVER, name: 'Driver A', hasPin: false }],
    });
    expect(phone.gate.profileId).toBe(DRIVER);
  });

  it('puts no key in a backup, and outlasts a restore on the same tablet only', async () => {
    const { tablet } = await sent();
    const bytes = await exported(tablet.gate);
    const [link] = await tablet.repository.read((store) => store.phone.links());
    expect(JSON.stringify(await unpack(bytes))).not.toMatch(new RegExp(`${link!.key}|${link!.id}`));
    const next = await freshInstall();
    for (const device of [tablet, next]) await restore(device.gate, bytes);
    expect((await tablet.call(phoneStatus, undefined)).phones).toEqual([{ ...link, key: undefined }]);
    expect((await next.call(phoneStatus, undefined)).phones).toEqual([]);
  });

  it('as another driver waits for the run to be handed back, and then forgets it', async () => {
    const { tablet, phone } = await sent();
    const code = await tablet.call(pairPhone, OTHER_DRIVER);
    await refusesUnchanged(phone, () => phone.scan(code), 'runNotHandedBack');
    await refusesUnchanged(phone, () => phone.call(unpairThisPhone, undefined), 'runNotHandedBack');
    await phone.call(confirmHandedBack, undefined);
    await phone.scan(code);
    expect(await phone.call(runsOnThisPhone, undefined)).toMatchObject({ current: undefined, earlier: [] });
    expect(phone.gate.profileId).toBe(OTHER_DRIVER);
    await phone.call(unpairThisPhone, undefined);
    expect(await fingerprint(phone.connection)).toBe(await fingerprint((await freshInstall()).connection));
  });
});

describe('the wrong code changes nothing, and says why', () => {
  it('on the phone', async () => {
    const { tablet, phone, runId } = await planned();
    const pass = await tablet.call(sendRun, runId);
    const other = await planned();
    const unpaired = asPhone(await freshInstall());
    const pairing = await other.tablet.call(pairPhone, OTHER_DRIVER);
    const otherDrivers = await pairedPhone(tablet, OTHER_DRIVER);
    await phone.scan(pass);
    const [report, again] = [await phone.report(), await tablet.call(sendRun, runId)];

    await refusesUnchanged(unpaired, () => unpaired.scan(pass), 'pairFirst');
    await refusesUnchanged(
      unpaired,
      () => unpaired.call(takeCode, { text: pairing, scanned: false }),
      'pairingByText',
    );
    await unpaired.scan(pairing);
    await refusesUnchanged(unpaired, () => unpaired.scan(pairing), 'alreadyPaired');
    await refusesUnchanged(other.phone, () => other.phone.scan(pass), 'codeOtherStation');
    await refusesUnchanged(otherDrivers, () => otherDrivers.scan(pass), 'codeOtherPhone');
    await refusesUnchanged(phone, () => phone.scan(report), 'codeForTablet');
    for (const code of [pass, again]) await refusesUnchanged(phone, () => phone.scan(code), 'passRepeated');
    await refusesUnchanged(tablet, () => asPhone(tablet).scan(pairing), 'alreadySetUp');
  });

  it('on the tablet', async () => {
    const { tablet, phone, runId } = await sent();
    const other = await sent();
    const [pass, report, foreign] = [
      await tablet.call(sendRun, runId),
      await phone.report(),
      await other.phone.report(),
    ];
    const refuses = (text: string, reason: string) =>
      refusesUnchanged(tablet, () => tablet.call(acceptReport, { text }), reason);
    await refuses('Pauwi na po', 'codeForeign');
    await refuses(report.slice(0, -1), 'codeCut');
    await refuses(pass, 'codeForPhone');
    await refuses(foreign, 'codeOtherStation');
    await tablet.call(unpairPhone, (await tablet.call(phoneStatus, undefined)).phones[0]!.id);
    await refuses(report, 'phoneUnpaired');
    await refusesUnchanged(tablet, () => tablet.call(sendRun, runId), 'driverHasNoPhone');
  });
});

describe('a pass', () => {
  it('shows each door as the tablet would, and the run has left', async () => {
    const tablet = await testStation();
    const debtor = await tablet.addCustomer('Debtor', {
      openingCentavos: 7000,
      openingContainers: { gallon: 2, slim: 1 },
      phone: '0917 000 0001',
      addressNote: 'Blue gate',
      area: 'Peña',
    });
    const [ahead, office] = [
      await tablet.addCustomer('Ahead'),
      await tablet.addCustomer('Office', { paysLater: true }),
    ];
    await tablet.sell(1, { customerId: debtor, tenderedCentavos: 0 });
    await tablet.call(takePayment, {
      key: key(),
      customerId: ahead,
      amountCentavos: 9000,
      method: 'cash',
      extra: 'keep',
    });
    const credit = {
      type: 'delivery',
      customerId: debtor,
      tenderedCentavos: 0,
      onCredit: true,
      driverNote: 'Before 11',
    } as const;
    const orders = [
      await tablet.order(debtor, 4, 4000),
      await tablet.order(ahead, 2),
      await tablet.order(office, 5),
      await tablet.sell(1, credit),
    ];
    const runId = await tablet.plan(orders);
    const phone = await pairedPhone(tablet);
    await phone.take(tablet, runId);

    const seen = ({ stops, containers, toCollectCentavos }: Awaited<ReturnType<typeof phone.sheet>>) => ({
      containers,
      toCollectCentavos,
      doors: stops.map(({ order, customer, ...stop }) => ({
        ...stop,
        orderId: order.number,
        order: [order.lines, order.paidCentavos, order.driverNote],
        customer: { ...customer, id: 0, key: 0, createdAt: 0 },
      })),
    });
    const [there, here] = [await phone.sheet(), await tablet.call(runDetail, runId)];
    expect(seen(there)).toEqual(seen(here));
    expect(there.stops.map((stop) => stop.toCollectCentavos)).toEqual([6000, 0, 0, 0]);
    expect(there.stops[3]!.order.driverNote).toBe('Before 11');
    expect(there.progress.cashCentavos).toBe(0);
    expect(here.run).toMatchObject({ status: 'planned', leftAt: expect.any(String) });
  });

  it('sent again brings the changes, and keeps the marks so that they can still be undone', async () => {
    const { tablet, phone, runId, orders, orderFor } = await sent();
    const cora = await orderFor('Cora', 2);
    await phone.deliver('Ana', { items: [{ productId: GALLON, qty: 2 }] });
    await tablet.call(addStops, { runId, orderIds: [cora.id] });
    const older = await tablet.call(sendRun, runId);
    for (const { id } of orders) await tablet.call(dropStop, { runId, orderId: id });
    await tablet.call(editOrder, { orderId: cora.id, items: [{ productId: GALLON, qty: 4 }] });
    await phone.take(tablet, runId);
    await refusesUnchanged(phone, () => phone.scan(older), 'passRepeated');
    expect((await phone.sheet()).stops).toMatchObject([
      { customer: { name: 'Ana' }, outcome: 'delivered', collectedCentavos: 5000 },
      { customer: { name: 'Cora' }, outcome: 'pending', toCollectCentavos: 10000 },
    ]);
    await phone.call(undoStop, await phone.stopFor('Ana'));
    expect((await phone.sheet()).stops[0]).toMatchObject({ outcome: 'pending', toCollectCentavos: 7500 });
  });

  it('lets the driver undo a stop whose advance a later sale used, with no owner there', async () => {
    const { phone, runId } = await sent();
    await phone.deliver('Ana', { tendered: { cashCentavos: 10000, ewalletCentavos: 0, extra: 'keep' } });
    const [stop, customerId] = [await phone.stopFor('Ana'), (await phone.sheet()).stops[0]!.customer!.id];
    phone.setClock('2027-01-15T09:30');
    await phone.call(addRoadStop, {
      key: key(),
      runId,
      customerId,
      items: [{ productId: GALLON, qty: 1 }],
      door: {},
    });
    await phone.call(undoStop, stop);
    expect((await phone.sheet()).stops[0]).toMatchObject({
      toCollectCentavos: 7500,
      oldBalanceCentavos: 2500,
    });
  });

  it('carries a visit that came to nothing back, so that the run can end', async () => {
    const { tablet, phone, runId } = await planned();
    await tablet.call(addRoadStop, {
      key: key(),
      runId,
      customerId: await tablet.addCustomer('Cora'),
      items: [],
    });
    await phone.take(tablet, runId);
    await phone.call(failStop, { ...(await phone.stopFor('Cora')), reason: 'Not home' });
    await phone.call(deliverRest, { runId });
    await phone.scan(await tablet.call(sendRegulars, DRIVER));
    expect(await tablet.call(acceptReport, { text: await phone.report() })).toEqual({ runId, done: true });
    expect((await tablet.call(runDetail, runId)).progress).toMatchObject({ total: 2, delivered: 2 });
  });

  it('for another run waits until the driver says that the last was handed back, which is kept for 30 days', async () => {
    const { tablet, phone, orderFor } = await sent();
    await phone.deliver('Ana');
    const { token } = await phone.current();
    const next = await tablet.call(sendRun, await tablet.plan([await orderFor('Cora', 1)]));
    await phone.call(confirmHandedBack, undefined);
    await phone.deliver('Ben');
    const before = await fingerprint(phone.connection);
    expect(await phone.scan(next)).toEqual({ kind: 'blocked' });
    expect(await fingerprint(phone.connection)).toBe(before);
    await phone.scan(next, true);

    phone.setClock('2027-02-14T08:59');
    await phone.call(dropOldRuns, undefined);
    const text = await phone.call(showReport, { token });
    expect((await tablet.call(previewReport, { text })).totals.cashCentavos).toBe(10000);
    phone.setClock('2027-02-14T09:01');
    expect((await phone.call(runsOnThisPhone, undefined)).anyExpired).toBe(true);
    await phone.call(dropOldRuns, undefined);
    expect(await phone.call(runsOnThisPhone, undefined)).toMatchObject({
      earlier: [],
      current: { handedBack: false },
    });
  });

  it('holds the longest run', { timeout: 120_000 }, async () => {
    const tablet = await testStation();
    const orders = [];
    for (let stop = 0; stop < MAX_STOPS; stop++)
      orders.push(
        await tablet.order(
          await tablet.addCustomer(key(), { addressNote: key(), phone: `0917${1_000_000 + stop}` }),
          1,
        ),
      );
    const runId = await tablet.plan(orders);
    const phone = await pairedPhone(tablet);
    await phone.take(tablet, runId);
    await phone.call(deliverRest, { runId });
    await tablet.call(acceptReport, { text: await phone.report(true) });
    expect((await tablet.call(runDetail, runId)).progress).toMatchObject({
      delivered: MAX_STOPS,
      cashCentavos: MAX_STOPS * 2500,
    });
  });
});

it('the regulars can be sold to at their own price, and what they pay beyond it settles their debts', async () => {
  const { tablet, phone, runId } = await sent();
  const cora = await tablet.addCustomer('Cora', { openingCentavos: 5000 });
  await tablet.call(setOwnPrices, { customerId: cora, prices: [{ productId: GALLON, priceCentavos: 2000 }] });
  await phone.deliver('Ana');
  const regulars = await tablet.call(sendRegulars, DRIVER);
  expect(await phone.scan(regulars)).toEqual({ kind: 'regulars', count: 3 });
  await refusesUnchanged(phone, () => phone.scan(regulars), 'regularsRepeated');
  const customerId = (await phone.call(searchCustomers, { text: 'cora' })).items[0]!.id;
  const sale = { runId, customerId, items: [{ productId: GALLON, qty: 1 }], door: {} };
  await phone.call(addRoadStop, { ...sale, key: key() });
  await phone.call(addRoadStop, {
    ...sale,
    key: key(),
    items: [],
    door: { tendered: { cashCentavos: 3000, ewalletCentavos: 0 } },
  });
  await tablet.call(saveCustomer, { id: cora, name: 'Corazon' });
  await tablet.call(acceptReport, { text: await phone.report() });
  expect((await tablet.call(runDetail, runId)).progress.cashCentavos).toBe(12500);
  expect(await tablet.customer(cora)).toMatchObject({ balanceCentavos: 2000 });
});

describe('a progress text', () => {
  it('shows until the report comes, and moves no money', async () => {
    const { tablet, phone, runId } = await sent();
    const shown = async () => (await tablet.call(phoneStatus, undefined)).runs[runId];
    const older = await phone.progress();
    await phone.deliver('Ana');
    phone.setClock('2027-01-15T10:42');
    tablet.setClock('2027-01-15T11:00');
    const [text, figures] = [await phone.progress(), await tablet.figures()];
    await tablet.call(takeProgress, text);
    const said = { delivered: 1, total: 2, cashCentavos: 7500, at: '2027-01-15T02:42:00.000Z' };
    expect(await shown()).toMatchObject({ textLeads: true, text: said });
    expect(await tablet.figures()).toEqual(figures);
    for (const late of [text, older])
      await refusesUnchanged(tablet, () => tablet.call(takeProgress, late), 'progressRepeated');
    await tablet.call(acceptReport, { text: await phone.report() });
    expect(await shown()).toMatchObject({ textLeads: false, belowText: false });
  });

  it('counts the stops that were marked before sending, and is held against a lower ending', async () => {
    const { tablet, phone, runId, orders } = await planned();
    await tablet.call(deliverStop, { runId, orderId: orders[1]!.id });
    await phone.take(tablet, runId);
    await phone.deliver('Ana');
    await tablet.call(takeProgress, await phone.progress());
    await phone.call(undoStop, await phone.stopFor('Ana'));
    await phone.deliver('Ana', { tendered: { cashCentavos: 0, ewalletCentavos: 0 } });
    await tablet.call(acceptReport, { text: await phone.report() });
    expect((await tablet.call(phoneStatus, undefined)).runs[runId]).toMatchObject({
      belowText: true,
      text: { delivered: 2, total: 2, cashCentavos: 10000 },
    });
  });
});
