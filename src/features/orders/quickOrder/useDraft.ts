import { useCallback, useEffect } from 'react';

import { useDeviceSettings } from '../../../context/deviceSettings';
import { useGate } from '../../../context/session';
import { emptyDraft, type TicketDraft } from '../../../forms/orders/ticketDraft';
import { randomHex } from '../../../services/devices';
import { isTicketSaved } from '../../../services/orders/sales';

const EMPTY = emptyDraft('');

export type ChangeDraft = (change: (draft: TicketDraft) => TicketDraft) => void;

/** Clears the ticket, unless it has changed since it had this key. */
export function clearDraft(key: string): void {
  if (useDeviceSettings.getState().draft?.key === key) useDeviceSettings.setState({ draft: undefined });
}

/** The open ticket, which survives a restart. */
export function useDraft(): [TicketDraft, ChangeDraft] {
  const gate = useGate();
  const draft = useDeviceSettings((settings) => settings.draft) ?? EMPTY;

  // The power can go between saving a ticket and clearing it.
  useEffect(() => {
    const key = useDeviceSettings.getState().draft?.key;
    if (key)
      gate.call(isTicketSaved, key).then(
        (saved) => saved && clearDraft(key),
        () => undefined,
      );
  }, [gate]);

  // Every change takes a new key: the same ticket saves once, and a changed one is never taken for it.
  const change = useCallback<ChangeDraft>(
    (changed) =>
      useDeviceSettings.setState((settings) => ({
        draft: { ...changed(settings.draft ?? EMPTY), key: randomHex(gate.devices) },
      })),
    [gate],
  );
  return [draft, change];
}
