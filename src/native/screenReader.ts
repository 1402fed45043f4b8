import { AccessibilityInfo, type View } from 'react-native';

/** Moves a screen reader to this view. */
export function moveReaderTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** A phone's screen reader goes by where rows are drawn, so there is nothing to put in order. */
export const putInReadingOrder: (rows: Iterable<View>) => void = () => undefined;
