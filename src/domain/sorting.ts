/** The list with one item taken out and put back at another place. */
export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** Sorts by each key's place in `sequence`. Items that have no place there follow, as they came. */
export function inSequence<T, Key>(
  items: readonly T[],
  sequence: readonly Key[],
  keyOf: (item: T) => Key,
): T[] {
  const places = new Map(sequence.map((key, index) => [key, index]));
  const placeOf = (item: T): number => places.get(keyOf(item)) ?? sequence.length;
  return [...items].sort((a, b) => placeOf(a) - placeOf(b));
}

/** Puts the members that `wanted` names in that order, among the places that they hold. The rest stay put. */
export function rearranged<T>(members: readonly T[], wanted: readonly T[]): T[] {
  const named = [...new Set(wanted)].filter((member) => members.includes(member));
  let next = 0;
  return members.map((member) => (named.includes(member) ? (named[next++] ?? member) : member));
}

/** Adds these to the end of a selection, or takes them out of it. */
export function ticked<T>(selection: readonly T[], items: readonly T[], on: boolean): T[] {
  return on ? [...new Set([...selection, ...items])] : selection.filter((item) => !items.includes(item));
}
