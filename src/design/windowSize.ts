import { createContext, useContext } from 'react';
import { Dimensions, Keyboard, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

import { space } from './tokens';

export interface WindowSize {
  /** From 720 px: two columns, and a list with its detail beside it. */
  wide: boolean;
  /** From 1024 px: the tabs stand at the side. */
  rail: boolean;
  /** Under 400 px are left above the keyboard, so bars and margins give up their spare room. */
  short: boolean;
  /** The page's margin, and the gap between its columns. */
  gutter: number;
}

const useRoom = create<{ keyboard: number; heldWidth?: number }>(() => ({ keyboard: 0 }));
Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
  useRoom.setState({ keyboard: endCoordinates.height }),
);
Keyboard.addListener('keyboardDidHide', () => useRoom.setState({ keyboard: 0 }));

export function useKeyboardOpen(): boolean {
  return useRoom(({ keyboard }) => keyboard > 0);
}

/**
 * Keeps every screen in the layout that it has now, until the returned function is called. Another layout
 * would unmount a side panel, and with it a dialog opened from there and what was typed in it.
 */
export function holdLayout(): () => void {
  useRoom.setState({ heldWidth: Dimensions.get('window').width });
  return () => useRoom.setState({ heldWidth: undefined });
}

/** The width that the screens are held at, while the window is narrower. They are cut off there, not squeezed. */
export function useHeldWidth(): number | undefined {
  const { width } = useWindowDimensions();
  return useRoom(({ heldWidth }) => (heldWidth !== undefined && heldWidth > width ? heldWidth : undefined));
}

/** True inside a dialog, which follows the window while the screens under it are held. */
export const FollowsWindow = createContext(false);

export function useWindowSize(): WindowSize {
  const window = useWindowDimensions();
  const follows = useContext(FollowsWindow);
  const width = useRoom(({ heldWidth }) => (follows ? undefined : heldWidth) ?? window.width);
  const short = useRoom(({ keyboard }) => window.height - keyboard < 400);
  const wide = width >= 720;
  return { wide, rail: width >= 1024, short, gutter: short ? space.sm : wide ? space.xl : space.lg };
}
