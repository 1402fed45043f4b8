import type { View } from 'react-native';

const elementOf = (view: View): HTMLElement => view as unknown as HTMLElement;

/** Moves a screen reader, and the keyboard, to this view, unless they are already inside it. */
export function moveReaderTo(view: View): void {
  const element = elementOf(view);
  if (!element.contains(document.activeElement)) element.focus();
}

/** A list recycles its rows and places each by `top`, but a browser reads and tabs in the page's order. */
export function putInReadingOrder(rows: Iterable<View>): void {
  const sorted = Array.from(rows, elementOf).sort(
    (one, other) => parseFloat(one.style.top) - parseFloat(other.style.top),
  );
  // Moving a row costs a layout and takes its focus, so the others are moved around one that stays.
  const focused = sorted.findIndex((row) => row.contains(document.activeElement));
  const middle = focused >= 0 ? focused : Math.floor(sorted.length / 2);
  const isAfter = (one: Node, other: Node): boolean =>
    (other.compareDocumentPosition(one) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;
  for (let index = middle - 1; index >= 0; index--) {
    const [row, next] = [sorted[index], sorted[index + 1]];
    if (row && next && isAfter(row, next)) next.before(row);
  }
  for (let index = middle + 1; index < sorted.length; index++) {
    const [previous, row] = [sorted[index - 1], sorted[index]];
    if (previous && row && isAfter(previous, row)) previous.after(row);
  }
}
