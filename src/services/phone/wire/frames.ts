import { demand } from '../../../domain/refusal';
import { CODE_MARK, MAX_TEXT_LENGTH } from './envelope';

/** The characters in a QR code of version 12-M, and of 8-M: a tablet's camera is poorer than a phone's. */
export const FRAME_LENGTHS = { toPhone: 419, toTablet: 221 };

const ID_LENGTH = 4;
const FRAME = /^WSL:([A-Z2-7]{4}):([1-9]\d{0,2})\/([1-9]\d{0,2}):([A-Z2-7]+)$/;
const LONGEST_HEAD = 'WSL:ABCD:999/999:'.length;

/** Cuts a code into numbered frames of even length, in the characters that a QR code holds most densely. */
export function framesOf(code: string, frameLength: number): string[] {
  const letters = code.slice(CODE_MARK.length);
  const total = Math.ceil(letters.length / (frameLength - LONGEST_HEAD));
  const each = Math.ceil(letters.length / total);
  // A code ends in its tag, which is as good as random.
  const id = letters.slice(-ID_LENGTH);
  return Array.from(
    { length: total },
    (_, at) => `WSL:${id}:${at + 1}/${total}:${letters.slice(at * each, (at + 1) * each)}`,
  );
}

export interface Gathered {
  have: number;
  total: number;
  /** Once every frame is in. */
  code?: string;
}

/** Puts frames together in whatever order they come. A frame of another code starts afresh. */
export class FrameGatherer {
  private name = '';
  private readonly parts = new Map<number, string>();

  add(frame: string): Gathered {
    const match = frame.length <= FRAME_LENGTHS.toPhone ? FRAME.exec(frame) : null;
    demand(match, 'codeForeign');
    const [number, total, letters = ''] = [Number(match[2]), Number(match[3]), match[4]];
    demand(number <= total, 'codeForeign');
    demand(letters.length * total <= MAX_TEXT_LENGTH, 'codeTooLarge');
    const name = `${match[1]}/${total}`;
    if (name !== this.name) this.parts.clear();
    this.name = name;
    const have = this.parts.set(number, letters).size;
    if (have < total) return { have, total };
    const inOrder = Array.from({ length: total }, (_, at) => this.parts.get(at + 1));
    return { have, total, code: CODE_MARK + inOrder.join('') };
  }
}
