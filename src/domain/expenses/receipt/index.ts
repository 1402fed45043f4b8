import type { Day } from '../../days';
import { saleDaysOf } from './dates';
import { oddRowsIn } from './entries';
import { layoutsOf, type TextLine } from './rows';
import { respelt } from './spelling';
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

/** What a perfect fit of the rows is worth, against the weight of the total that they give. */
const FIT_WEIGHT = 12;
/** Two layouts that score closer than this cannot be told apart. */
const CLEAR_LEAD = 0.5;

/** With `today`, no later day is suggested. */
export function readReceipt(lines: readonly TextLine[], today?: Day): ReceiptReading {
  const [best, ...others] = layoutsOf(lines)
    .map(({ rows, fit }) => {
      const words = rows.map(respelt);
      const { centavos, weight } = receiptTotal(words);
      return { rows, words, centavos, score: fit * FIT_WEIGHT + weight / 2 - oddRowsIn(words) };
    })
    .sort((a, b) => b.score - a.score);
  if (!best) return { text: '' };
  const doubtful = others.some(
    ({ centavos, score }) =>
      centavos !== undefined && centavos !== best.centavos && score > best.score - CLEAR_LEAD,
  );
  const [date, otherDate] = saleDaysOf(best.words, today);
  return { text: best.rows.join('\n'), totalCentavos: doubtful ? undefined : best.centavos, date, otherDate };
}
