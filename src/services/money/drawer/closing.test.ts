import { describe, expect, it } from 'vitest';

import { DRIVER, GALLON, key, OWNER, refusal, STAFF, testStation } from '../../../../test/support/station';
import type { Count } from '../../../domain/money/drawer/closing';
import type { DrawerEntry } from '../../../domain/money/drawer/entries';
import { expectedInDrawer, overOrShort } from '../../../domain/money/drawer/lines';
import { closeResultText } from '../../../i18n/drawerText';
import { deleteExpense, saveExpense } from '../../expenses/expenses';
import { editOrder } from '../../orders/orders';
import { undoSale } from '../../orders/sales';
import { deliverStop } from '../../runs/driving';
import { confirmRemittance, enterRemittance } from '../../runs/remitting';
import { checkMyData } from '../../station/checkData';
import { moveDeposit, refundAdvance, takePayment, voidSum } from '../payments';
import { assignCash, closeDay, closeReport, drawerNow, listCloses } from './closing';
import { enterCash, takeBackEntry } from './entries';

async function station() {
  const app = await testStation();
  const { call, connection } = app;
  const now = () => call(drawerNow, undefined);
  return {
    ...app,
    now,
    close: (countedCentavos: number, count: Partial<Count> = {}) =>
      call(closeDay, { key: key(), floatCentavos: 50000, countedCentavos, ...count }),
    /** Before the first close, with a float of ₱500. */
    expected: async () => {
      const { last, owner } = await now();
      return expectedInDrawer(last?.leftCentavos ?? 50000, owner!.lines);
    },
    enter: (kind: DrawerEntry['kind'], amountCentavos: number) =>
      call(enterCash, { key: key(), kind, amountCentavos, category: 'Other', note: 'Ice' }),
    lastSumId: async () => (await connection.query<{ id: number }>('SELECT max(id) AS id FROM sums'))[0]!.id,
    failedChecks: async () => (await call(checkMyData, undefined)).failed.map(({ name }) => name),
    /** A finished run that collected ₱600. */
    run: async () => {
      const order = await app.order(await app.addCustomer(key()), 24);
      const runId = await app.plan([order]);
      await call(deliverStop, { runId, orderId: order.id });
      return runId;
    },
  };
}

describe('the expected cash', () => {
  it('is the float, plus all cash that came in, less all that went out', async () => {
    const { call, sell, addCustomer, run, enter, close, figures, now, failedChecks } = await station();
    await sell(40);
    await sell(8, { method: 'ewallet' });
    await call(moveDeposit, {
      customerId: await addCustomer(),
      kind: 'deposit',
      method: 'cash',
      amountCentavos: 15000,
    });
    await call(confirmRemittance, { runId: await run(), cashCentavos: 48000, spentCentavos: 10000 });
    await enter('paidOut', 6000);
    await enter('ownerOut', 30000);
    const before = await figures();
    expect(before.monthExpenses).toBe(16000);
    const preview = (await now()).owner!.lines;

    const saved = await close(175000);
    expect(saved).toMatchObject({ expectedCentavos: 177000, leftCentavos: 50000, lines: preview });
    expect(saved.lines.map(({ line, centavos }) => [line, centavos])).toEqual([
      ['sales', 100000],
      ['deposits', 15000],
      ['runCash', 48000],
      ['paidOut', -6000],
      ['ownerOut', -30000],
    ]);
    expect(overOrShort(saved)).toBe(-2000);
    expect(await figures()).toEqual(before);
    expect(await failedChecks()).toEqual([]);
  });

  it('is less by the change for an e-wallet sum, and by a refund', async () => {
    const { call, sell, addCustomer, expected, now } = await station();
    await sell(3, { method: 'ewallet', tenderedCentavos: 10000 });
    expect(await expected()).toBe(47500);
    const held = { customerId: await addCustomer(), method: 'cash' } as const;
    await call(takePayment, { ...held, key: key(), amountCentavos: 20000, extra: 'keep' });
    await call(refundAdvance, { ...held, amountCentavos: 5000 });
    expect(await expected()).toBe(62500);
    expect((await now()).owner).toMatchObject({
      ewallet: [{ centavos: 10000 }],
      refunds: [{ centavos: -5000 }],
    });
  });

  it('takes in a run’s cash when the station receives it, and then only the difference', async () => {
    const { call, run, signIn, expected, now, close } = await station();
    const runId = await run();
    await signIn(DRIVER);
    await call(enterRemittance, { runId, cashCentavos: 60000, spentCentavos: 0 });
    await signIn(OWNER);
    expect((await now()).withDrivers).toEqual([{ runId, driverId: DRIVER, centavos: 60000 }]);
    expect(await close(50000)).toMatchObject({ expectedCentavos: 50000, withDriversCentavos: 60000 });

    await signIn(STAFF);
    await call(enterRemittance, { runId, cashCentavos: 58000, spentCentavos: 0 });
    await call(enterRemittance, { runId, cashCentavos: 59000, spentCentavos: 0 });
    expect((await close(109000)).expectedCentavos).toBe(109000);
    await signIn(OWNER);
    await call(confirmRemittance, { runId, cashCentavos: 60000, spentCentavos: 0 });
    expect(await expected()).toBe(51000);
    expect((await now()).withDrivers).toEqual([]);
  });
});

describe('a close', () => {
  it('covers only today when it is the first, and asks what the drawer began with', async () => {
    const { call, sell, enter, setClock, close, expected, failedChecks } = await station();
    await sell(4);
    const { moveId } = await enter('ownerIn', 10000);
    setClock('2027-01-16T09:00');
    await sell(1);
    await call(undoSale, (await sell(2, { day: '2027-01-15' })).id);
    await sell(3, { day: '2027-01-15' });
    await call(takeBackEntry, moveId!);
    await expect(close(0, { floatCentavos: undefined })).rejects.toMatchObject(refusal('invalidAmount'));
    expect((await close(52500, { leftCentavos: 20000 })).expectedCentavos).toBe(52500);
    expect(await expected()).toBe(20000);
    expect((await close(20000, { floatCentavos: 1 })).floatCentavos).toBe(20000);
    expect(await failedChecks()).toEqual([]);
  });

  it('expects a run that version 1 remitted earlier on the same day', async () => {
    const { call, run, connection, expected, close, failedChecks } = await station();
    await call(confirmRemittance, { runId: await run(), cashCentavos: 48000, spentCentavos: 10000 });
    await connection.execute('DELETE FROM drawerMoves; UPDATE runs SET receivedCashCentavos = NULL');
    expect(await expected()).toBe(98000);
    expect((await close(98000)).expectedCentavos).toBe(98000);
    expect([await expected(), await failedChecks()]).toEqual([50000, []]);
  });

  it('is saved once, and refuses a bad count', async () => {
    const { call, close } = await station();
    for (const counted of [-1, 0.5, NaN, 100_000_001])
      await expect(close(counted)).rejects.toMatchObject(refusal('invalidAmount'));
    await expect(close(100, { leftCentavos: 101 })).rejects.toMatchObject(refusal('moreThanCounted'));
    const pieces = [{ centavos: 2000, count: 3 }];
    await expect(close(100, { pieces })).rejects.toMatchObject(refusal('invalidAmount'));
    const count = { key: 'once', pieces: [...pieces, { centavos: 100, count: 0 }] };
    await close(6000, count);
    await close(6000, count);
    expect((await call(listCloses, {})).items).toMatchObject([{ pieces, leftCentavos: 6000 }]);
  });

  it('leaves a later sale to the next one, whatever the clock or the order’s day', async () => {
    const { call, sell, close, setClock, expected, get, now } = await station();
    const closed = await sell(2);
    const first = await close(55000);
    setClock('2027-01-15T07:00');
    const later = await sell(1);
    for (const { id, lines } of [closed, later])
      await call(editOrder, { orderId: id, items: lines, day: '2027-01-13' });
    expect(await expected()).toBe(52500);
    expect(await get('closes', first.id)).toEqual(first);
    expect((await now()).owner!.changes).toHaveLength(2);
  });

  it('shows the owner’s later void beside it, and leaves today’s drawer alone', async () => {
    const { call, sell, close, expected, lastSumId, now, failedChecks } = await station();
    await sell(2);
    const first = await close(50000);
    await call(voidSum, { sumId: await lastSumId(), reason: 'Never paid' });
    expect(await expected()).toBe(50000);
    expect(await call(closeReport, first.id)).toMatchObject({
      close: { expectedCentavos: 55000 },
      voids: [],
      later: { voids: [{ centavos: 5000, voided: { by: OWNER } }] },
    });
    expect((await now()).owner).toMatchObject({ voids: [{ centavos: 5000 }], changes: [{ kind: 'cancel' }] });
    expect(await failedChecks()).toEqual([]);
  });

  it('does not pay for a sale that is undone after it: that cash leaves today’s drawer', async () => {
    const { call, sell, close, expected, failedChecks } = await station();
    const { id } = await sell(2);
    await close(55000);
    await call(undoSale, id);
    expect(await expected()).toBe(45000);
    await close(45000);
    expect(await failedChecks()).toEqual([]);
  });

  it('lists a lowered sale with who lowered it, and not a raised one', async () => {
    const { call, sell, addCustomer, signIn, now } = await station();
    const customerId = await addCustomer();
    await signIn(STAFF);
    const { id: orderId } = await sell(3, { customerId, tenderedCentavos: 0 });
    for (const qty of [4, 2])
      await call(editOrder, { orderId, customerId, items: [{ productId: GALLON, qty }] });
    await signIn(OWNER);
    expect((await now()).owner!.changes).toMatchObject([
      { fromCentavos: 10000, toCentavos: 5000, by: STAFF },
    ]);
  });

  it('that was altered is found by Check my data', async () => {
    const { sell, close, enter, connection, failedChecks } = await station();
    await sell(2);
    await enter('paidOut', 1000);
    await close(54000);
    await close(50000);
    await connection.execute(
      'UPDATE closes SET leftCentavos = 1 WHERE id = 1; UPDATE drawerMoves SET centavos = -5',
    );
    expect(await failedChecks()).toEqual(['closeExpected', 'closeSequence', 'paidOut']);
  });
});

describe('back-dated cash', () => {
  it('is expected tonight, unless it is assigned to its day’s close, up to what that was over', async () => {
    const { call, sell, close, setClock, expected, lastSumId, now, failedChecks } = await station();
    const over = await close(70000);
    const reads = async () => closeResultText((await call(closeReport, over.id)).close);
    await sell(1);
    expect((await now()).owner!.backdated).toEqual([]);
    setClock('2027-01-16T09:00');
    await sell(10, { day: '2027-01-15' });
    const sumId = await lastSumId();
    expect(await expected()).toBe(77500);
    expect((await now()).owner!.backdated).toMatchObject([{ offer: { centavos: 20000 } }]);

    await call(assignCash, { sumId, assigned: true });
    expect([await expected(), await reads()]).toEqual([57500, '₱200.00 over, ₱200.00 entered later']);
    await call(assignCash, { sumId, assigned: false });
    expect([await expected(), await reads()]).toEqual([77500, '₱200.00 over']);
    await call(assignCash, { sumId, assigned: true });

    await sell(1, { day: '2027-01-15' });
    for (const id of [sumId, await lastSumId()])
      await expect(call(assignCash, { sumId: id, assigned: true })).rejects.toMatchObject(
        refusal('nothingOver'),
      );
    expect((await close(60000)).expectedCentavos).toBe(60000);
    await expect(call(assignCash, { sumId, assigned: false })).rejects.toMatchObject(
      refusal('alreadyClosed'),
    );
    expect(await failedChecks()).toEqual([]);
  });
});

describe('an expense', () => {
  const ice = { date: '2027-01-15', category: 'Other', amountCentavos: 6000 };

  it('leaves the drawer only if it says so, and follows its edits until the close', async () => {
    const { call, expected } = await station();
    const { id } = await call(saveExpense, ice);
    const after = async (change: object) => {
      await call(saveExpense, { ...ice, id, ...change });
      return expected();
    };
    expect(await expected()).toBe(50000);
    expect(await after({ fromDrawer: true })).toBe(44000);
    expect(await after({ amountCentavos: 5000, date: '2027-01-02' })).toBe(45000);
    expect(await after({ fromDrawer: false })).toBe(50000);
    expect(await after({ fromDrawer: true })).toBe(44000);
    await call(deleteExpense, id);
    expect(await expected()).toBe(50000);
  });

  it('that is edited or deleted after its close shows beside it, and moves no cash', async () => {
    const { call, close, expected, failedChecks } = await station();
    const { id } = await call(saveExpense, { ...ice, fromDrawer: true });
    const first = await close(50000);
    await call(saveExpense, { ...ice, id, amountCentavos: 5000 });
    expect(await failedChecks()).toEqual([]);
    await call(deleteExpense, id);
    expect(await expected()).toBe(50000);
    expect(await call(closeReport, first.id)).toMatchObject({
      close: { expectedCentavos: 44000 },
      later: { corrections: [{ centavos: 5000 }, { centavos: 1000 }] },
    });
  });
});

describe('cash in and out', () => {
  it('is saved once, and can be taken back once', async () => {
    const { call, expected, figures } = await station();
    for (const kind of ['paidOut', 'ownerIn', 'ownerOut'] as const) {
      const entry = { key: kind, kind, amountCentavos: 6000, category: 'Other' };
      const entered = await call(enterCash, entry);
      expect(await call(enterCash, entry)).toEqual(entered);
      expect(await expected()).toBe(kind === 'ownerIn' ? 56000 : 44000);
      await call(takeBackEntry, entered.moveId!);
      await expect(call(takeBackEntry, entered.moveId!)).rejects.toMatchObject(refusal('cannotTakeBack'));
      expect([await expected(), (await figures()).monthExpenses]).toEqual([50000, 0]);
    }
  });
});

describe('staff', () => {
  it('see what was expected only after saving their count', async () => {
    const { call, sell, enter, close, signIn, now } = await station();
    const owners = await close(50000);
    await enter('ownerIn', 10000);
    await signIn(STAFF);
    await sell(2);
    const blind = await now();
    expect([blind.owner, blind.moves]).toEqual([undefined, []]);
    await expect(call(closeReport, owners.id)).rejects.toMatchObject(refusal('notAllowed'));
    expect((await call(closeReport, (await close(64000)).id)).close.expectedCentavos).toBe(65000);
  });

  it('record paid-outs, and take back their own until the close', async () => {
    const { call, enter, close, signIn } = await station();
    await signIn(STAFF);
    await expect(enter('ownerOut', 100)).rejects.toMatchObject(refusal('notAllowed'));
    const [mistaken, kept] = [await enter('paidOut', 60000), await enter('paidOut', 6000)];
    await call(takeBackEntry, mistaken.moveId!);
    expect((await close(44000)).expectedCentavos).toBe(44000);
    await expect(call(takeBackEntry, kept.moveId!)).rejects.toMatchObject(refusal('notAllowed'));
  });
});
