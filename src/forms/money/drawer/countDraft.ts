import {
  DENOMINATIONS,
  usualFloat,
  worthOf,
  type Count,
  type Pieces,
} from '../../../domain/money/drawer/closing';
import { readPesos } from '../../../domain/pesos';
import { readCount } from '../../../domain/quantity';

export interface CountDraft {
  float: string;
  counted: string;
  left: string;
  note: string;
}

/** One typed count for each of DENOMINATIONS. A blank is none. */
export function readPieces(typed: readonly string[]): Pieces {
  return DENOMINATIONS.map((centavos, index) => ({ centavos, count: readCount(typed[index] ?? '') ?? 0 }));
}

export function typedPieces(pieces: Pieces = []): string[] {
  return DENOMINATIONS.map((centavos) =>
    String(pieces.find((piece) => piece.centavos === centavos)?.count || ''),
  );
}

/** The amounts as far as they are typed. `knownFloat` is what the last close left. */
export function readDraft(draft: CountDraft, knownFloat: number | undefined): Partial<Count> {
  const floatCentavos = knownFloat ?? readPesos(draft.float);
  const countedCentavos = readPesos(draft.counted);
  const usual = usualFloat(floatCentavos ?? 0, countedCentavos ?? Infinity);
  return { floatCentavos, countedCentavos, leftCentavos: draft.left.trim() ? readPesos(draft.left) : usual };
}

/** The notes and coins are dropped once another total is typed over theirs. */
export function countOf(draft: CountDraft, knownFloat: number | undefined, pieces?: Pieces): Count {
  const { floatCentavos, countedCentavos = NaN, leftCentavos = NaN } = readDraft(draft, knownFloat);
  const agree = pieces && worthOf(pieces) === countedCentavos;
  return {
    floatCentavos,
    countedCentavos,
    leftCentavos,
    pieces: agree ? pieces : undefined,
    note: draft.note,
  };
}
