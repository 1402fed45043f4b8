import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes, and calls the one from the latest render. It lets a child skip a render. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => void (latest.current = callback));
  return useCallback((...args: Args) => latest.current(...args), []);
}
