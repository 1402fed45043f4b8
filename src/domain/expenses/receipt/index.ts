import type { Day } from '../../days';
import { saleDaysOf } from './dates';
import { rowsOf, type TextLine } from './rows';
import { receiptTotal } from './total';

export type { TextLine } from './rows';

/** What a receipt seems to say. Each part is a suggestion for the user to confirm. */
export interface ReceiptReading {
  text: string;
  totalCentavos?: number;
  /** Read month first. */
  date?: Day;
  /** The same digits read day first, when that is a valid and different day. */
  otherDate?: Day;
}

/** With `today`, no later day is suggested. */
export function readReceipt(lines: readonly TextLine[], today?: Day): ReceiptReading {
  const rows = rowsOf(lines);
  const [date, otherDate] = saleDaysOf(rows, today);
  return { text: rows.join('\n'), totalCentavos: receiptTotal(rows), date, otherDate };
}
