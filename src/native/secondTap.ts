import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MS, isSameSpot, type Spot } from './tapSpot';

let last: (Spot & { at: number; control: string }) | undefined;

/**
 * False for the second tap of a double tap, when another control has come under the finger since the first.
 * It goes by when the finger touched, as a slow device may hand the second tap over much later.
 */
export function acceptTap(event: GestureResponderEvent | undefined, control: string): boolean {
  // A screen reader's or a keyboard's press has no place.
  if (event?.nativeEvent.pageX === undefined) return true;
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  const tap = { x, y, at, control };
  if (last && last.control !== control && at - last.at < DOUBLE_TAP_MS && isSameSpot(last, tap)) return false;
  last = tap;
  return true;
}
