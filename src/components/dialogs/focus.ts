import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** False in a dialog that is not on the screen yet, or lies under another. */
export const CanFocus = createContext(true);

/** Takes the place of `autoFocus`, which raises no keyboard on Android before a Modal has shown. */
export function useAutoFocus(wanted: boolean | undefined, focus: () => void): void {
  const due = useContext(CanFocus) && wanted;
  const take = useEffectEvent(focus);
  useEffect(() => void (due && take()), [due]);
}
