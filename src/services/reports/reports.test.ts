import { join } from 'node:path';
import JSZip from 'jszip';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { read, utils } from 'xlsx';

import { nodeConnection } from '../../../test/support/nodeConnection';
import { scratchFolder } from '../../../test/support/scratchFolder';
import {
  GALLON,
  key,
  refusal,
  SLIM,
  STAFF,
  testStation,
  type TestStation,
} from '../../../test/support/station';
import { watchedConnection } from '../../../test/support/watchedConnection';
import { ReportQueries } from '../../data/queries/reports';
import type { Order } from '../../domain/records';
import { MAX_REPORT_ORDERS, periodBefore } from '../../domain/reports/reportRange';
import { reportWords as words } from '../../i18n/en/reports';
import type { Watch } from '../backup/pace';
import { saveExpense } from '../expenses/expenses';
import { readWhole } from '../files';
import {
  moveDeposit,
  refundAdvance,
  takeBackWriteOff,
  takePayment,
  voidSum,
  writeOffDebt,
} from '../money/payments';
import { cancelOrder } from '../orders/orders';
import { exportReport, reportSize } from './reports';
import { reportSummary } from './summary';
import { RECORDS_A_READ } from './tabs';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function report({ call, devices }: TestStation, range = JANUARY, watch: Watch = {}) {
  const bytes = (await readWhole(devices.files, await call(exportReport, { range, words, ...watch })))!;
  const book = read(bytes, { cellNF: true });
  const rows = (tab: string) => utils.sheet_to_json<unknown[]>(book.Sheets[tab]!, { header: 1 });
  const summary = Object.fromEntries(rows('Summary').map(([label, value]) => [String(label).trim(), value]));
  const records = (tab: string) =>
    utils.sheet_to_json<Record<string, unknown>>(book.Sheets[tab]!, {
      header: rows(tab)[0] as string[],
      range: 1,
    });
  return { bytes, book, rows, records, summary };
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
  it('has its tabs also for days with no records, and no line for what the station does not use', async () => {
    const { book, summary } = await report(await testStation());
    expect(book.SheetNames).toEqual([
      'Summary',
      'Product Breakdown',
      'Orders Ledger',
      'Expenses Ledger',
      'Unpaid Receivables',
      'Daily Sales',
      'Money Received',
    ]);
    expect(Object.keys(summary).filter((label) => /deposit|written|delivered/i.test(label))).toEqual([]);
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

  it('adds up to Collected in its summary, its days and its sums, with refunds, deposits and voids', async () => {
    const app = await testStation();
    const [ana, ben] = [
      await app.addCustomer('Ana'),
      await app.addCustomer('Ben', { openingCentavos: 30000 }),
    ];
    const cash = (customerId: number, amountCentavos: number) =>
      ({ key: key(), customerId, amountCentavos, method: 'cash' }) as const;
    await app.signIn(STAFF);
    await app.call(takePayment, {
      ...cash(ana, 50000),
      method: 'ewallet',
      reference: '0012345',
      extra: 'keep',
    });
    await app.sell(3, { tenderedCentavos: 10000, method: 'ewallet' });
    await app.signIn(1);
    await app.call(takePayment, cash(ben, 700));
    await app.call(voidSum, { sumId: 3, reason: 'Typed twice' });
    app.setClock('2027-01-17T09:00');
    await app.order(ana, 4);
    await app.call(refundAdvance, cash(ana, 20000));
    for (const [kind, centavos] of [
      ['deposit', 15000],
      ['depositKept', 5000],
      ['depositUsed', 4000],
      ['depositRefund', 1000],
    ] as const)
      await app.call(moveDeposit, { ...cash(ben, centavos), kind });
    await app.call(writeOffDebt, { ...cash(ben, 20000), reason: 'Moved away' });
    await app.call(takeBackWriteOff, cash(ben, 3000));
    await app.order(ben, 2);

    const { summary, rows, records } = await report(app);
    expect(summary).toMatchObject({
      Sales: 225,
      Collected: 465,
      Cash: -225,
      'E-wallet': 600,
      'From deposits': 90,
    });
    expect(summary).toMatchObject({
      'Net profit': 465,
      'Written off': 170,
      'Unpaid receivables': 140,
      'Not delivered yet': 50,
    });
    expect(rows('Daily Sales')).toEqual([
      ['Date', 'Sales', 'Collected', 'Cash', 'E-wallet', 'From deposits', 'Expenses', 'Net profit'],
      [46402, 75, 575, -25, 600, 0, 0, 575],
      [46404, 150, -110, -200, 0, 90, 0, -110],
    ]);
    expect(records('Money Received')).toMatchObject([
      {
        Date: 46402,
        Customer: 'Ana',
        Method: 'E-wallet',
        Reference: '0012345',
        'Taken by': 'Counter',
        Amount: 500,
      },
      { Customer: 'Walk-in', Kind: 'Payment', Amount: 75, Cash: -25, 'E-wallet': 100 },
      { Date: 46404, Customer: 'Ana', Kind: 'Refund', Amount: -200, Cash: -200 },
      { Customer: 'Ben', Kind: 'Deposit kept', Amount: 50 },
      { Customer: 'Ben', Kind: 'Deposit used for a debt', Amount: 40 },
    ]);

    const { before, lines, owed } = await app.call(reportSummary, { from: '2027-01-17', to: '2027-01-18' });
    expect(before).toEqual({ from: '2027-01-15', to: '2027-01-16' });
    expect(
      lines.map((line) => [
        'name' in line && line.name,
        ...line.figures.map(({ centavos }) => centavos / 100),
      ]),
    ).toEqual([
      ['sales', 150, 75],
      ['collected', -110, 575],
      ['cash', -200, -25],
      ['ewallet', 0, 600],
      ['fromDeposits', 90, 0],
      ['expenses', 0, 0],
      ['netProfit', -110, 575],
      ['writtenOff', 170, 0],
    ]);
    expect(owed).toMatchObject({ unpaid: { centavos: 14000 }, notDelivered: { centavos: 5000 } });
  });

  it('lists each order, sum and expense of a long range once, oldest first', async () => {
    const app = await testStation();
    const days = Array.from({ length: RECORDS_A_READ + 1 }, (_, index) => `2027-01-1${4 - (index % 3)}`);
    for (const [index, day] of days.entries()) {
      await app.sell(index + 1, { day });
      await app.call(saveExpense, {
        key: key(),
        date: day,
        category: 'Fuel',
        amountCentavos: (index + 1) * 100,
      });
    }
    const inOrder = [...new Set(days)]
      .sort()
      .flatMap((day) => days.flatMap((each, index) => (each === day ? [index + 1] : [])));
    const { records, summary } = await report(app);
    expect(records('Orders Ledger').map((row) => row.Order)).toEqual(inOrder);
    expect(records('Money Received').map((row) => row.Amount)).toEqual(inOrder.map((qty) => qty * 25));
    expect(records('Expenses Ledger').map((row) => row.Amount)).toEqual(inOrder);
    const qty = (days.length * (days.length + 1)) / 2;
    expect(records('Product Breakdown')).toEqual([
      { Product: 'Gallon refill', Quantity: qty, Revenue: qty * 25 },
    ]);
    expect(summary).toMatchObject({ Sales: qty * 25, Collected: qty * 25, Expenses: qty });
  });

  it('lets the counter sell and change profile meanwhile, and shows one moment in every tab', async () => {
    const app = await testStation(nodeConnection(join(scratchFolder(), 'ledger.db')));
    await app.sell(1);
    let [reading, sold] = [false, 0];
    const { summary, records } = await report(app, JANUARY, {
      onProgress: ({ stage }) => void (reading = stage === 'reading'),
      async rest() {
        if (!reading) return;
        await app.signIn(STAFF);
        sold = (await app.sell(2)).number;
      },
    });
    expect(sold).toBeGreaterThan(1);
    expect(summary).toMatchObject({ Sales: 25, Collected: 25 });
    expect([records('Orders Ledger'), records('Daily Sales'), records('Money Received')]).toMatchObject([
      [{ Total: 25 }],
      [{ Sales: 25 }],
      [{ Amount: 25 }],
    ]);
    await app.repository.close();
  });

  it.each([0, 2, 5, Infinity])(
    'copies a browser’s ledger only when a sale comes, here after %d statements, and shows one moment',
    async (statements) => {
      const { real, connection, watching } = watchedConnection();
      const snapshot = vi.fn(real.snapshot);
      const app = await testStation({ ...connection, snapshot, exclusive: true });
      await app.sell(1);
      let [seen, sale]: [number, unknown] = [0, undefined];
      const { summary, records } = await watching(
        ({ sql }) => void (sql.includes('_day') && seen++ === statements && (sale = app.sell(2))),
        () => report(app),
      );
      await sale;
      const [pesos, sales] = sale ? [75, 2] : [25, 1];
      expect(sale !== undefined).toBe(statements < Infinity);
      expect(snapshot).toHaveBeenCalledTimes(sales - 1);
      expect(summary).toMatchObject({ Sales: pesos, Collected: pesos });
      expect(records('Orders Ledger')).toHaveLength(sales);
      expect(records('Money Received')).toHaveLength(sales);
    },
  );

  it('leaves no part of a file when it is cancelled, and keeps the last report', async () => {
    const app = await testStation();
    const { files } = app.devices;
    await report(app, { from: '2026-12-01', to: '2026-12-31' });
    const [control, create] = [new AbortController(), files.create.bind(files)];
    files.create = (path) => create(path).finally(() => control.abort());
    await expect(report(app, JANUARY, { signal: control.signal })).rejects.toMatchObject(
      refusal('cancelled'),
    );
    expect([await files.list('unfinished'), await files.list('reports')]).toEqual([
      [],
      ['report-2026-12-01-to-2026-12-31.xlsx'],
    ]);
  });

  it('refuses a range that runs backwards, or holds too many orders', async () => {
    const app = await testStation();
    const backwards = { from: JANUARY.to, to: JANUARY.from };
    await expect(app.call(reportSize, backwards)).rejects.toMatchObject(refusal('rangeBackwards'));
    await expect(report(app, backwards)).rejects.toMatchObject(refusal('rangeBackwards'));
    await app.sell(1);
    await app.sell(1, { day: '2027-01-14' });
    expect(await app.call(reportSize, JANUARY)).toBe(2);

    const counted = vi.spyOn(ReportQueries.prototype, 'countOrders').mockResolvedValue(MAX_REPORT_ORDERS);
    onTestFinished(() => counted.mockRestore());
    expect(await app.call(reportSize, JANUARY)).toBe(MAX_REPORT_ORDERS);
    await expect(report(app)).rejects.toMatchObject(refusal('reportTooLong'));
    counted.mockResolvedValue(MAX_REPORT_ORDERS + 1);
    await expect(app.call(reportSize, JANUARY)).rejects.toMatchObject(refusal('reportTooLong'));
  });
});

it.each([
  ['2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['2027-01-01', '2027-12-31', '2026-01-01', '2026-12-31'],
  ['2028-03-01', '2028-04-30', '2028-01-01', '2028-02-29'],
  ['2027-03-01', '2027-03-15', '2027-02-14', '2027-02-28'],
  ['2027-01-01', '2027-01-01', '2026-12-31', '2026-12-31'],
])('the period before %s to %s is %s to %s', (from, to, ...before) => {
  expect(Object.values(periodBefore({ from, to }))).toEqual(before);
});
