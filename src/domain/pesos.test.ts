import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_CENTAVOS, pesos, readPesos, signedPesos, typedPesos } from './pesos';
import { readCount, readMeasure } from './quantity';

describe('a typed amount', () => {
  it.each([
    ['25', 2500],
    ['25.5', 2550],
    ['.50', 50],
    ['25.', 2500],
    ['19.99', 1999],
    ['4,800.00', 480000],
    ['₱1,250', 125000],
    ['P 75', 7500],
    ['  php 75 ', 7500],
    ['0', 0],
    ['1,000,000.00', 100_000_000],
  ])('reads %j', (typed, centavos) => expect(readPesos(typed)).toBe(centavos));

  it.each([
    '',
    ' ',
    'abc',
    '-5',
    '35,00',
    '1.234',
    '1e3',
    '0x10',
    'Infinity',
    'NaN',
    '1000000.01',
    '.',
    '0,100',
    '1 000',
  ])('refuses %j', (typed) => expect(readPesos(typed)).toBeUndefined());

  it('reads back whatever the app shows', () => {
    const readsBack = (centavos: number) => {
      expect([readPesos(pesos(centavos)), readPesos(typedPesos(centavos))]).toEqual([centavos, centavos]);
    };
    fc.assert(fc.property(fc.integer({ min: 0, max: MAX_CENTAVOS }), readsBack), { seed: 1, numRuns: 500 });
  });
});

describe('a shown amount', () => {
  it('may be negative, or larger than one that can be typed', () => {
    expect([pesos(-2000), pesos(120_000_000), pesos(5), signedPesos(2000)]).toEqual([
      '−₱20.00',
      '₱1,200,000.00',
      '₱0.05',
      '+₱20.00',
    ]);
  });

  it('is ₱0.00 when it is not whole centavos', () => {
    expect([NaN, Infinity, 1.5].map(pesos)).toEqual(['₱0.00', '₱0.00', '₱0.00']);
  });
});

describe('a typed quantity', () => {
  it('is a whole number', () => {
    expect([' 12 ', '1,200', '1.5', '1.000', '-1', '', '100000'].map(readCount)).toEqual([
      12,
      1200,
      ...Array(5).fill(undefined),
    ]);
  });

  it('may have decimals when it is stock', () => {
    expect(['18.9', '2,000.5', '18,9'].map(readMeasure)).toEqual([18.9, 2000.5, undefined]);
  });
});
