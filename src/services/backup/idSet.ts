/** Stays within the small integers that engines store without boxing. */
const IDS_A_WORD = 30;

/** A set of ids at one bit each. A Set of ten years' ids would take most of the memory that a restore may use. */
export class IdSet {
  private readonly words = new Map<number, number>();

  /** False when the id was already there. */
  add(id: number): boolean {
    const word = Math.floor(id / IDS_A_WORD);
    const before = this.words.get(word) ?? 0;
    const after = before | (1 << (id - word * IDS_A_WORD));
    this.words.set(word, after);
    return after !== before;
  }

  firstNotIn(other: IdSet): number | undefined {
    for (const [word, bits] of this.words) {
      const absent = bits & ~(other.words.get(word) ?? 0);
      if (absent !== 0) return word * IDS_A_WORD + 31 - Math.clz32(absent & -absent);
    }
    return undefined;
  }
}
