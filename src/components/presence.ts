import { createContext } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/** A screen is shown, or covered by one that Back leads out of, or left for another tab. */
export const Presence = createContext<'shown' | 'covered' | 'left'>('shown');

/**
 * Styles that put a view out of sight and keep its size. With `display: 'none'` a List measures its rows as
 * 0 high, and draws every one of them.
 */
export const unseen = StyleSheet.create({
  /** A browser keeps a covered view in the page, within the Tab key's reach. `visibility` would restyle it all. */
  covered: (Platform.OS === 'web' ? { contentVisibility: 'hidden' } : {}) as ViewStyle,
  aside: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
