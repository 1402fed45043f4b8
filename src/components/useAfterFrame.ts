import { startTransition, useEffect, useState } from 'react';

/**
 * Follows a value once the frame with the rest of its change has been drawn. useDeferredValue would begin at once,
 * and hold that frame up.
 */
export function useAfterFrame<Value>(value: Value, first = value): Value {
  const [shown, setShown] = useState(first);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(
      () => (timer = setTimeout(() => startTransition(() => setShown(value)))),
    );
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return shown;
}
