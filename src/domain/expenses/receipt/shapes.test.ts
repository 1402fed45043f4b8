import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readReceipt, type TextLine } from '.';

/** Lays out rows of "label|amount", turned about the page's corner, in the upright boxes that recognition gives. */
function photographed(rows: string[], degrees = 0): TextLine[] {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return rows.flatMap((row, index) =>
    row.split('|').flatMap((text, side) => {
      const length = text.length * 11;
      const [x, y] = [side === 0 ? 15 + length / 2 : 560 - length / 2, index * 30];
      const [width, height] = [length * cos + 20 * Math.abs(sin), 20 * cos + length * Math.abs(sin)];
      const box = { x: x * cos - y * sin - width / 2, y: x * sin + y * cos - height / 2, width, height };
      return text ? [{ text, ...box }] : [];
    }),
  );
}

const read = (rows: string, degrees = 0) => readReceipt(photographed(rows.split('; '), degrees));

// Made up and model-labelled.
// prettier-ignore
const RECEIPTS: [name: string, rows: string, centavos: number][] = [
  ['two sections', 'FILTERS|2,500.00; Total 12% goods (excl. VAT)|2,500.00; VAT|300.00; Total 12% goods (inc. VAT)|2,800.00; SALT|640.00; Total 0% goods|640.00; Total Payable|3,440.00', 344_000],
  ['the plain section first', 'SALT|640.00; Total 0% goods|640.00; FILTERS|2,500.00; Total 12% goods (excl. VAT)|2,500.00; VAT|300.00; Total 12% goods (inc. VAT)|2,800.00; Total|3,440.00', 344_000],
  ['a section of returns', 'CAPS|750.00; Total taxed goods (excl. VAT)|750.00; VAT|90.00; Total taxed goods (incl. VAT)|840.00; EMPTIES|-65.00; Total other goods|-65.00; Total Payable|775.00', 77_500],
  ['an empty section', 'CAPS|750.00; Total 12% goods (excl. VAT)|750.00; VAT|90.00; Total 12% goods (inc. VAT)|840.00; Total 0% goods|0.00; Total Payable|840.00', 84_000],
  ['three sections', 'PUMP|4,150.00; TOTAL PARTS|4,150.00; FITTING|900.00; TOTAL LABOR|900.00; TAPE|85.00; TOTAL SUNDRIES|85.00; TOTAL|5,135.00', 513_500],
  ['a service charge', 'SUBTOTAL|1,420.00; SENIOR DISC|-284.00; TOTAL|1,136.00; SVC CHG 5%|56.80; TOTAL|1,192.80', 119_280],
  ['a delivery fee', 'SEALS|1,380.00; TOTAL|1,380.00; Delivery fee|150.00; TOTAL|1,530.00; GCASH|1,530.00', 153_000],
  ['a charge with no words we know', 'SUBTOTAL|950.00; DISCOUNT|50.00; TOTAL|900.00; CORKAGE|120.00; TOTAL|1,020.00', 102_000],
  ['a discount after the total', 'HOSE|660.00; TOTAL|660.00; Suki discount|33.00; TOTAL|627.00', 62_700],
  ['tax withheld', 'Total Sales (VAT Inclusive)|11,200.00; Less: VAT|1,200.00; Amount Net of VAT|10,000.00; Less: Withholding Tax|100.00; Amount Due|9,900.00; Add: VAT|1,200.00; TOTAL AMOUNT DUE|11,100.00', 1_110_000],
  ['fuel', 'DIESEL 21.5L x 58.20|Php1,251.30; Sale Total|Php1,251.30; Cash|Php1,500.00; Change|Php248.70; VATable Sales|Php1,117.23; VAT Amount|Php134.07', 125_130],
  ['two ways to pay', 'BLEACH|480.00; GLOVES|265.00; TOTAL|745.00; GIFT CARD|300.00; CASH|500.00; CHANGE|55.00', 74_500],
  ['a bill with arrears', 'Current charges|2,310.45; Previous balance|410.00; TOTAL AMOUNT DUE|2,720.45; Surcharge|231.05; Total if paid after 02/10/2027|2,951.50', 272_045],
  ['a transfer with a fee', 'Bank transfer; Amount|5,200.00; Fee|15.00; Total|£5,215.00', 521_500],
  ['net sales below its total', 'PIPE|1,344.00; TOTAL|1,344.00; Net Sales|1,200.00; VAT|144.00', 134_400],
  ['an item that sounds like a payment', 'LOAD CARD|100.00; CHANGE OIL|60.00; TOTAL|160.00', 16_000],
  ['a total that counts its items', 'SOAP|118.00; BRUSH|96.50; TOTAL (2 ITEMS)|214.50', 21_450],
];

describe.each(RECEIPTS)('a receipt with %s', (_, rows, centavos) => {
  const sweep = <Change>(changes: fc.Arbitrary<Change>, totalAfter: (change: Change) => number | undefined) =>
    fc.assert(
      fc.property(changes, (change) => totalAfter(change) === centavos),
      { seed: 7, numRuns: 25 },
    );
  /** Changes one of the pattern's matches at one of its places. */
  const changed = (pattern: RegExp, change: (text: string, at: number) => string) => {
    const matches = [...rows.matchAll(pattern)];
    return fc.tuple(fc.constantFrom(...matches), fc.nat()).map(([{ 0: text, index }, at]) => {
      return rows.slice(0, index) + change(text, at) + rows.slice(index + text.length);
    });
  };

  it('is read at any lean up to 14 degrees', () => {
    expect(read(rows).totalCentavos).toBe(centavos);
    sweep(fc.integer({ min: -14, max: 14 }), (degrees) => read(rows, degrees).totalCentavos);
  });

  it('is read with a stray space beside a comma or a point', () => {
    const spaced = changed(
      /\d[.,]\d/g,
      (text, at) => text.slice(0, 1 + (at % 2)) + ' ' + text.slice(1 + (at % 2)),
    );
    sweep(spaced, (text) => read(text).totalCentavos);
  });

  it('is read with a wrong letter in a label', () => {
    const misread = changed(/total|amount|change|discount|payable/gi, (word, at) =>
      [...word].map((letter, place) => (place === at % word.length ? 'k' : letter)).join(''),
    );
    sweep(misread, (text) => read(text).totalCentavos);
  });
});

describe('an amount with spaces', () => {
  it.each([
    'P4, 075.25',
    'PHP 4 075.25',
    '4 075.25',
    '4 ,075 .25',
    '4,075, 25',
    'Php40 75.25',
    '4,075.2 5',
    '4,O75.25',
  ])('is read from %s', (amount) => expect(read(`TOTAL|${amount}`).totalCentavos).toBe(407_525));

  it('is parted from a count when the other figures say so', () => {
    expect(read('TOTAL 3 180.00; CASH|200.00; CHANGE|20.00').totalCentavos).toBe(18_000);
  });
});

it.each([
  ['a count may be part of the amount', 'TOTAL 3 180.00'],
  ['the change gives another total', 'TOTAL|318.00; CASH|1,000.00; CHANGE|182.00'],
  ['the VAT gives another total', 'TOTAL|836.00; VATable Sales|300.00; VAT|36.00'],
  ['the payment is less than the total', 'TOTAL|910.00; CASH|410.00'],
  ['only a subtotal and its discount are legible', 'SUBTOTAL|420.00; DISCOUNT|42.00'],
  ['two totals are unrelated', 'TOTAL|275.00; TOTAL|725.00'],
  ['only the cash handed over is legible', 'CASH|1,000.00; CHANGE|140.00'],
  ['only a piece of the total is legible', 'DIESEL|1,730.50; OIL|220.00; TOTAL|59'],
])('suggests no amount when %s', (_, rows) => expect(read(rows).totalCentavos).toBeUndefined());

it.each([
  'T0TAL',
  'TOTAI',
  'T O T A L',
  'TO TAL',
  'Total (lncl. VAT)',
  'Total Sales VAT Inclusve',
  'AM0UNT DUE',
])('takes %s for the total', (label) =>
  expect(read(`BRUSH|45.00; ${label}|445.00`).totalCentavos).toBe(44_500),
);

it.each([
  ['a misread permit date', '10/22/26; Dale lssued: 05/16/2021; Va1id Unti1: 05/15/2026'],
  ['a permit date whose label is past mending', '10/22/26; Date Ixxued: 05/16/2021'],
  ['a permit date under its label', 'Valid Until; 05/15/2026; 10/22/26'],
  ['a camera’s stamp', '22 Oct 2026; Thank you; Shot on Y21 2026.11.03 09:12'],
  ['a camera’s stamp on two rows', '10/22/26; Thank you; AI QUAD CAMERA; 2026/11/03 09:12'],
  ['a letter in the date', '1O/22/2O26'],
])('finds the day of the sale despite %s', (_, rows) => expect(read(rows).date).toBe('2026-10-22'));

it('reads a date day first when the receipt also spells the month out', () => {
  expect(read('04/09/2026 10:02; Paid 4 Sep 2026')).toMatchObject({
    date: '2026-09-04',
    otherDate: undefined,
  });
});
