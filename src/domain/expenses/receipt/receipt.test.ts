import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isDay } from '../../days';
import { isAmount } from '../../pesos';
import { readReceipt, type TextLine } from '.';

/** Lays out rows of "label|amount" as ML Kit gives them: every label first, then every amount. */
function printed(rows: string[], slope = 0): TextLine[] {
  const column = (side: 0 | 1) =>
    rows.flatMap((row, index) => {
      const text = row.split('|')[side];
      if (!text) return [];
      const width = text.length * 12;
      const x = side === 0 ? 20 : 600 - width;
      return [{ text, x, y: index * 32 + slope * (x + width / 2), width, height: 22 }];
    });
  return [...column(0), ...column(1)];
}

const receiptTotal = (...rows: string[]) => readReceipt(printed(rows)).totalCentavos;
const daysOf = (...rows: string[]) => {
  const { date, otherDate } = readReceipt(printed(rows));
  return [date, otherDate].filter(Boolean);
};

describe('the total', () => {
  it.each([
    ['is not the cash handed over', ['TOTAL|415.50', 'TOTAL PAYMENT|500.00', 'CHANGE|84.50'], 41_550],
    [
      'comes after a discount',
      ['SUBTOTAL|800.00', 'TOTAL DISCOUNT|80.00', 'TOTAL|720.00', 'TOTAL SAVINGS|80.00'],
      72_000,
    ],
    ['is not a count or a volume', ['TOTAL|610.00', 'TOTAL LITERS|10.25', 'TOTAL QTY|12.00'], 61_000],
    [
      'is not the amount for paying late',
      ['Amount before due date|2,140.10', 'Amount after due date|2,354.11'],
      214_010,
    ],
    [
      'includes the VAT that an invoice takes off and adds back',
      [
        'Total Sales (VAT Inclusive)|560.00',
        'Less: VAT|60.00',
        'Amount Due|500.00',
        'Add: VAT|60.00',
        'Total Amount Due|560.00',
      ],
      56_000,
    ],
    ['is the rounded one', ['TOTAL|64.38', 'ROUNDING|0.02', 'TOTAL|64.40'], 6440],
    ['is not in the table of taxes', ['TOTAL|224.00', 'VAT SUMMARY', 'TOTAL|200.00 24.00'], 22_400],
    ['may sit under its label', ['Fee|15.00', 'Total amount', '₱1,515.00'], 151_500],
    ['may be written without centavos', ['Change oil', 'Total|P1,350'], 135_000],
    ['needs no label when the change proves it', ['Hose|175.00', 'Cash|200.00', 'Sukli|25.00'], 17_500],
    [
      'is worked out when it was misread',
      ['TOTAL|648.00', 'CASH|500.00', 'CHANGE|52.00', 'VATable|400.00', 'VAT|48.00'],
      44_800,
    ],
    ['is left blank with only prices', ['Gallon|25.00', 'Slim|30.00'], undefined],
    ['is left blank above the limit', ['TOTAL|1,000,000.01'], undefined],
  ])('%s', (_, rows, centavos) => expect(receiptTotal(...rows)).toBe(centavos));

  it.each(['£1,240.50', 'P1240.50', 'Php 1,240,50', '1.240.50', '1,240. 50', '1,24O.5O', '1,240.50V'])(
    'is read from %s',
    (amount) => expect(receiptTotal(`TOTAL|${amount}`)).toBe(124_050),
  );

  it.each([-0.04, 0.04])('keeps its row on a page with a slope of %d', (slope) => {
    const rows = ['Seals|90.00', 'Caps|120.00', 'TOTAL|210.00', 'CASH|500.00', 'Deposit|35.00'];
    expect(readReceipt(printed(rows, slope)).text).toContain('TOTAL  210.00');
  });

  it('is read from lines that have no boxes', () => {
    expect(readReceipt([{ text: 'TOTAL' }, { text: '88.00' }]).totalCentavos).toBe(8800);
  });
});

describe('the date', () => {
  it.each([
    ['03/07/2026', ['2026-03-07', '2026-07-03']],
    ['07/07/2026', ['2026-07-07']],
    ['25-06-26 18:02', ['2026-06-25']],
    ['2026/03/07', ['2026-03-07']],
    ['Sept. 9, 2026', ['2026-09-09']],
    ['09-FEB-26', ['2026-02-09']],
    ['10/21/202608:45', ['2026-10-21']],
    ['TRX88120410-21-2608:45', ['2026-10-21']],
    ['02/30/2026', []],
  ])('is read from %s', (text, days) => expect(daysOf(text)).toEqual(days));

  it('is never that of a permit, a card or a deadline', () => {
    const decoys = [
      'Date Issued|02/14/2023',
      'Valid until 02/13/2028',
      'Exp 10/31/2030',
      'Due Date',
      'May 20, 2026',
    ];
    expect(daysOf(...decoys)).toEqual([]);
    expect(daysOf(...decoys, 'Thank you', '04/28/2026')).toEqual(['2026-04-28']);
  });

  it('is read day first when month first would be after today', () => {
    expect(readReceipt([{ text: '09/01/2027' }], '2027-01-15')).toMatchObject({
      date: '2027-01-09',
      otherDate: undefined,
    });
  });
});

it('suggests only valid amounts and days, whatever it is given', () => {
  const word = fc.oneof(
    fc.constantFrom('TOTAL', 'CASH', 'CHANGE', 'VAT', 'Jan'),
    fc.stringMatching(/^[\d.,/:-]{1,12}$/),
  );
  const side = fc.option(fc.double(), { nil: undefined });
  const text = fc.array(word, { maxLength: 4 }).map((words) => words.join(' '));
  const line = fc.record({ text, x: side, y: side, width: side, height: side });
  const property = fc.property(fc.array(line), (lines) => {
    const { totalCentavos = 1, date = '2027-01-01' } = readReceipt(lines);
    expect(isAmount(totalCentavos) && totalCentavos > 0 && isDay(date)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
