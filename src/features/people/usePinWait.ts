import { useEffect, useReducer } from 'react';

import { useGate } from '../../context/session';
import { pinWaitSeconds, type WrongPins } from '../../domain/people/pins';

/** The seconds until a PIN may be tried again, counting down. */
export function usePinWait(wrongPins: WrongPins): number {
  const { devices } = useGate();
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = pinWaitSeconds(wrongPins, devices.now());
  const waiting = seconds > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(redraw, 1000);
    return () => clearInterval(timer);
  }, [waiting]);
  return seconds;
}
