import { useEffect, useRef } from 'react';

import { useGo } from './navigation';

/** Closes a record's screen once that record is gone. `found` is undefined while it is being read. */
export function useLeaveWhenDeleted(found: boolean | undefined): void {
  const go = useGo();
  const wasFound = useRef(false);
  useEffect(() => {
    if (wasFound.current && found === false) go.back();
    wasFound.current = found ?? wasFound.current;
  }, [found, go]);
}
