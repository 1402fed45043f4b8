import { createContext, useContext, useEffect, useId, useRef } from 'react';

/** The fields of this dialog that the user has changed. */
export const ChangedFields = createContext<Set<string> | undefined>(undefined);

/**
 * Tells the dialog around a field whether it holds typed work. Call the result just before the user's change,
 * so that a value which the screen fills in by itself does not count.
 */
export function useTypedWork(value: string): () => void {
  const changed = useContext(ChangedFields);
  const id = useId();
  const before = useRef<string>(undefined);
  useEffect(() => {
    if (before.current === undefined || before.current === value) changed?.delete(id);
    else changed?.add(id);
  }, [changed, id, value]);
  return () => void (before.current ??= value);
}
