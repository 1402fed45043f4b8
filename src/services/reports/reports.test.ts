import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { read, utils } from 'xlsx';

import { GALLON, key, refusal, SLIM, testStation, type TestStation } from '../../../test/support/station';
import type { Order } from '../../domain/records';
import { MAX_REPORT_ORDERS } from '../../domain/reports/reportRange';
import { reportWords as words } from '../../i18n/en/reports';
import { saveExpense } from '../expenses/expenses';
import { readWhole } from '../files';
import { cancelOrder } from '../orders/orders';
import { exportReport, reportSize, type ReportProgress } from './reports';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function report(
  { call, devices }: TestStation,
  range = JANUARY,
  onProgress?: (p: ReportProgress) => void,
) {
  const bytes = (await readWhole(devices.files, await call(exportReport, { range, words, onProgress })))!;
  const book = read(bytes, { cellNF: true });
  const rows = (tab: string) => utils.sheet_to_json<unknown[]>(book.Sheets[tab]!, { header: 1 });
  const summary = Object.fromEntries(rows('Summary').map(([label, value]) => [String(label).trim(), value]));
  return { bytes, book, rows, summary };
}

async function copyOrder({ repository }: TestStation, order: Order, copies: number) {
  const orders = Array.from({ length: copies }, (_, index) => ({
    ...order,
    id: index + 2,
    number: index + 2,
  }));
  await repository.write(({ records }) => records.save('orders', orders));
}

describe('a report', () => {
  it('has its five tabs, also for days with no records', async () => {
    const { book, summary } = await report(await testStation());
    expect(book.SheetNames).toEqual([
      'Summary',
      'Product Breakdown',
      'Orders Ledger',
      'Expenses Ledger',
      'Unpaid Receivables',
    ]);
    expect(summary).toMatchObject({ Sales: 0, Collected: 0, Expenses: 0, 'Net profit': 0 });
  });

  it('adds up, through the whole of its last day and no further', async () => {
    const app = await testStation();
    const customerId = await app.addCustomer('Ana', { openingCentavos: 35000 });
    await app.call(cancelOrder, (await app.order(customerId, 9)).id);
    await app.order(customerId, 4, 4000);
    for (const [category, amountCentavos] of [
      ['Fuel', 1999],
      ['Electricity', 30000],
    ] as const)
      await app.call(saveExpense, { key: key(), date: '2027-01-15', category, amountCentavos });
    app.setClock('2027-01-31T23:59');
    const items = [GALLON, SLIM].map((productId) => ({ productId, qty: 1 }));
    await app.sell(1, { items, tenderedCentavos: 5500, method: 'ewallet' });
    app.setClock('2027-02-01T00:00');
    await app.sell(7);

    const { summary, rows } = await report(app);
    expect(summary).toMatchObject({ Sales: 155, Collected: 95, Cash: 40, 'E-wallet': 55 });
    expect(summary).toMatchObject({ Expenses: 319.99, Fuel: 19.99, Electricity: 300, 'Net profit': -224.99 });
    expect(rows('Product Breakdown').slice(1)).toEqual([
      ['Gallon refill', 5, 125],
      ['Slim refill', 1, 30],
    ]);
    expect(rows('Orders Ledger').map((row) => row.slice(4))).toEqual([
      ['Status', 'Items', 'Total', 'In sales', 'Paid', 'Balance'],
      ['Unpaid', 'Opening balance', 350, 0, 0, 350],
      ['Cancelled', '9 × Gallon refill', 225, 0, 0, 0],
      ['Unassigned', '4 × Gallon refill', 100, 100, 40, 60],
      ['Completed', '1 × Gallon refill, 1 × Slim refill', 55, 55, 55, 0],
    ]);
    expect(rows('Expenses Ledger')).toHaveLength(3);
  });

  it("lists a debt from before its dates, with amounts as pesos, dates as dates and users' text as text", async () => {
    const app = await testStation();
    const customerId = await app.addCustomer('=1+1', { phone: '09170000001' });
    await app.sell(50, { customerId, tenderedCentavos: 0, day: '2025-03-02' });
    const { book, bytes } = await report(app);
    expect(book.Sheets['Unpaid Receivables']).toMatchObject({
      A1: { v: words.everyoneWhoOwes },
      A4: { t: 's', v: '=1+1' },
      B4: { t: 's', v: '09170000001' },
      C4: { t: 'n', v: 1 },
      D4: { t: 'n', v: 1250, w: '₱1,250.00 ' },
      E4: { t: 'n', w: '2025-03-02 ' },
    });
    const zip = await JSZip.loadAsync(bytes);
    expect(await zip.file('xl/worksheets/sheet5.xml')!.async('string')).not.toContain('<f>');
  });

  it('marks an amount that could not be read, and its breakdown still adds up to sales', async () => {
    const app = await testStation();
    await copyOrder(app, { ...(await app.sell(2)), totalCentavos: 0, paidCentavos: 0, flagged: true }, 1);
    const { rows, summary } = await report(app);
    expect(rows('Orders Ledger')[2]).toContain(words.flagged);
    expect([summary.Sales, rows('Product Breakdown').map((row) => row[2])]).toEqual([
      50,
      ['Revenue', 100, -50],
    ]);
  });

  it('lists each order of a long range once, and tells its progress', async () => {
    const app = await testStation();
    await copyOrder(app, await app.sell(1), 2499);
    const told: number[] = [];
    const { rows } = await report(app, JANUARY, ({ ordersRead }) => told.push(ordersRead));
    expect(told).toEqual([1000, 2000, 2500]);
    expect(
      rows('Orders Ledger')
        .map(([number]) => number)
        .slice(1),
    ).toEqual(Array.from({ length: 2500 }, (_, index) => index + 1));
  });

  it('refuses a range that runs backwards, or holds too many orders', async () => {
    const app = await testStation();
    const backwards = { from: JANUARY.to, to: JANUARY.from };
    await expect(app.call(reportSize, backwards)).rejects.toMatchObject(refusal('rangeBackwards'));
    await copyOrder(app, await app.sell(1), MAX_REPORT_ORDERS - 1);
    expect(await app.call(reportSize, JANUARY)).toBe(MAX_REPORT_ORDERS);
    await app.sell(1);
    await expect(report(app)).rejects.toMatchObject(refusal('reportTooLong'));
  });
});
