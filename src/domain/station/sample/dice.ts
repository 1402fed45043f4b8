/** Random choices that repeat for the same seed (mulberry32). */
export class Dice {
  constructor(private state: number) {}

  /** From 0 up to, but not including, 1. */
  roll(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  chance(odds: number): boolean {
    return this.roll() < odds;
  }

  /** Both ends are included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.roll() * (high - low + 1));
  }

  pick<T>(options: readonly T[]): T {
    return inTurn(options, this.between(0, options.length - 1));
  }
}

/** Goes round a list that is not empty. */
export function inTurn<T>(options: readonly T[], turn: number): T {
  return options[turn % options.length] as T;
}
