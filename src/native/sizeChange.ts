import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

/** Tells `onLayout` of each new size of the view, which must be given the result as its own `onLayout`. */
export function useSizeChange(
  _view: RefObject<View | null>,
  onLayout: ViewProps['onLayout'],
): ViewProps['onLayout'] {
  return onLayout;
}
