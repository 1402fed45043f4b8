import { beforeEach, describe, expect, it } from 'vitest';

import { key, refusal, STAFF, testStation, type TestStation } from '../../../test/support/station';
import type { ExpenseForm } from '../../domain/expenses/expenses';
import { endRunEarly } from '../runs/driving';
import { confirmRemittance } from '../runs/remitting';
import { deleteExpense, listExpenses, monthSpending, saveExpense } from './expenses';

let station: TestStation;
beforeEach(async () => void (station = await testStation()));

const BILL = { date: '2027-01-15', category: 'Electricity', amountCentavos: 30_000 };
const spend = (form: Partial<ExpenseForm> = {}) => station.call(saveExpense, { ...BILL, ...form });
const january = (after?: { date: string; id: number }) =>
  station.call(listExpenses, { month: '2027-01-01', after });

describe('an expense', () => {
  it('comes off net profit, and follows an edit and a deletion', async () => {
    await station.sell(40);
    const { id } = await spend();
    expect(await station.figures()).toMatchObject({ netProfit: 70_000 });
    await spend({ id, amountCentavos: 120_000 });
    expect(await station.figures()).toMatchObject({ netProfit: -20_000 });
    await station.call(deleteExpense, id);
    expect(await station.figures()).toMatchObject({ netProfit: 100_000 });
  });

  it('is saved once, however often its form is sent', async () => {
    const form = { key: key() };
    await Promise.all([spend(form), spend(form)]);
    expect((await january()).items).toHaveLength(1);
  });

  it.each([
    [{ amountCentavos: 0 }, 'zeroAmount'],
    [{ amountCentavos: NaN }, 'invalidAmount'],
    [{ amountCentavos: 100_000_001 }, 'invalidAmount'],
    [{ date: '2027-01-16' }, 'futureDay'],
    [{ date: '2026-02-30' }, 'invalidDay'],
    [{ category: ' ' }, 'textRequired'],
    [{ id: 9 }, 'notFound'],
  ])('is refused with %o', async (form, reason) => {
    await expect(spend(form)).rejects.toMatchObject(refusal(reason));
  });

  it('is for the owner alone', async () => {
    await station.signIn(STAFF);
    await expect(spend()).rejects.toMatchObject(refusal('notAllowed'));
    await expect(january()).rejects.toMatchObject(refusal('notAllowed'));
  });

  it('loses its flag once its amount is entered again', async () => {
    const unread = { ...BILL, id: 1, amountCentavos: 0, flagged: true };
    await station.repository.write(({ records }) => records.save('expenses', [unread]));
    expect((await station.call(monthSpending, BILL.date)).total).toEqual({ centavos: 0, flagged: true });
    await spend({ id: 1 });
    expect((await station.call(monthSpending, BILL.date)).total).toEqual({
      centavos: 30_000,
      flagged: false,
    });
  });

  it('moves its purchase to the same day', async () => {
    await station.repository.write(({ records }) =>
      records.save('expenses', [{ ...BILL, id: 1, stockMoveId: 1 }]),
    );
    await spend({ id: 1, date: '2027-01-10' });
    expect(await station.get('stockMoves', 1)).toMatchObject({ day: '2027-01-10', delta: 1000 });
  });
});

describe('a month', () => {
  it('totals its own days by category, largest first', async () => {
    await spend({ date: '2026-12-31' });
    await spend({ date: '2027-01-01' });
    await spend({ category: 'Fuel', amountCentavos: 20_000 });
    await spend({ category: 'Fuel', amountCentavos: 15_050 });
    expect(await station.call(monthSpending, '2027-01-20')).toMatchObject({
      total: { centavos: 65_050 },
      categories: [
        { category: 'Fuel', total: { centavos: 35_050 } },
        { category: 'Electricity', total: { centavos: 30_000 } },
      ],
    });
  });

  it('lists each expense once across pages, newest first', async () => {
    for (let n = 0; n < 50; n++) await spend({ date: `2027-01-0${1 + (n % 3)}` });
    const first = await january();
    const listed = [...first.items, ...(await january(first.next)).items];
    expect(listed).toHaveLength(50);
    expect(new Set(listed.map(({ id }) => id)).size).toBe(50);
    const dates = listed.map(({ date }) => date);
    expect(dates).toEqual([...dates].sort().reverse());
  });
});

describe('money spent on a remitted run', () => {
  const FUEL = { id: 1, category: 'Fuel', amountCentavos: 10_000 };
  beforeEach(async () => {
    const runId = await station.plan([await station.order(await station.addCustomer(), 1)]);
    await station.call(endRunEarly, { runId, reason: 'Flat tyre' });
    await station.call(confirmRemittance, { runId, cashCentavos: 0, spentCentavos: 10_000 });
  });

  it('keeps its amount and date, and cannot be deleted', async () => {
    await expect(spend({ ...FUEL, amountCentavos: 9000 })).rejects.toMatchObject(refusal('expenseOnRun'));
    await expect(spend({ ...FUEL, date: '2027-01-14' })).rejects.toMatchObject(refusal('expenseOnRun'));
    await expect(station.call(deleteExpense, 1)).rejects.toMatchObject(refusal('expenseOnRun'));
  });

  it('can be given another category and note', async () => {
    expect(await spend({ ...FUEL, category: 'Other', note: 'Toll' })).toMatchObject({
      note: 'Toll',
      remittanceId: 1,
    });
  });
});
