import { useWindowDimensions } from 'react-native';

import { space } from './tokens';

export interface WindowSize {
  /** From 720 px: two columns, and a list with its detail beside it. */
  wide: boolean;
  /** From 1024 px: the tabs stand at the side. */
  rail: boolean;
  /** The page's margin, and the gap between its columns. */
  gutter: number;
}

export function useWindowSize(): WindowSize {
  const { width } = useWindowDimensions();
  return { wide: width >= 720, rail: width >= 1024, gutter: width >= 720 ? space.xl : space.lg };
}
