import { useEffectEvent, useLayoutEffect, useRef } from 'react';

/** Acts when the value changes, before that is shown, and not when it is first drawn. */
export function useOnChange(value: unknown, act: () => void): void {
  const last = useRef(value);
  const tell = useEffectEvent(act);
  useLayoutEffect(() => {
    if (last.current === value) return;
    last.current = value;
    tell();
  }, [value]);
}
