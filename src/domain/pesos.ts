import BigNumber from 'bignumber.js';

import { demand } from './refusal';

/** The bound on an amount typed and on one order's total. Computed figures may be larger or negative. */
export const MAX_CENTAVOS = 100_000_000;

/** A total, and whether an amount that could not be read counts in it as zero. */
export interface Figure {
  centavos: number;
  flagged: boolean;
}

export function figureLess(figure: Figure, less: Figure): Figure {
  return { centavos: figure.centavos - less.centavos, flagged: figure.flagged || less.flagged };
}

// bignumber.js takes "1e3" and "0x10" and throws on "1,000", so the shape is checked first.
const TYPED_AMOUNT = /^(?:₱|php|p)?\s*((?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d{0,2})?|\.\d{1,2})$/i;

export function isAmount(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= MAX_CENTAVOS;
}

/** Centavos from an amount as people type it, or undefined if it is not valid money. */
export function readPesos(typed: string): number | undefined {
  const digits = TYPED_AMOUNT.exec(typed.trim())?.[1];
  if (digits === undefined) return undefined;
  const centavos = new BigNumber(digits.replace(/,|\.$/g, '')).shiftedBy(2).toNumber();
  return isAmount(centavos) ? centavos : undefined;
}

export function checkAmount(centavos: number): number {
  demand(isAmount(centavos), 'invalidAmount');
  return centavos;
}

export function checkPositiveAmount(centavos: number): number {
  demand(checkAmount(centavos) > 0, 'zeroAmount');
  return centavos;
}

/** "₱1,250.00" or "−₱20.00". Anything that is not whole centavos shows as ₱0.00. */
export function pesos(centavos: number): string {
  const sound = Number.isSafeInteger(centavos) ? centavos : 0;
  const digits = String(Math.abs(sound)).padStart(3, '0');
  const whole = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${sound < 0 ? '−' : ''}₱${whole}.${digits.slice(-2)}`;
}

export function signedPesos(centavos: number): string {
  return `${centavos > 0 ? '+' : ''}${pesos(centavos)}`;
}

/** An amount as a field shows it for editing: "25" or "45.50". */
export function typedPesos(centavos: number): string {
  return pesos(centavos).replace(/[₱,]|\.00$/g, '');
}
