import { useState } from 'react';

import { announce } from '../../../components/Toasts';
import { noteFault } from '../../../context/faults';
import { t } from '../../../i18n';
import { shareText } from '../../../native/shareText';

interface Sending {
  busy: boolean;
  error: string | undefined;
  /** Work that answers false could not open the other app. */
  send: (work: () => Promise<unknown>, onSent?: () => void) => void;
  /** Closes the dialog, since the word that it was copied would be hidden under it. */
  share: (text: string) => void;
}

/** Hands a reminder or a statement to another app, and says so if it could not. */
export function useSending(onClose: () => void): Sending {
  const [state, setState] = useState<'busy' | 'failed'>();
  const send: Sending['send'] = (work, onSent) => {
    setState('busy');
    void work()
      .catch((error: unknown) => {
        noteFault('sharing', error);
        return false;
      })
      .then((outcome) => {
        setState(outcome === false ? 'failed' : undefined);
        if (outcome === 'clipboard') announce(t('customers.account.copied'));
        if (outcome !== false) onSent?.();
      });
  };
  return {
    busy: state === 'busy',
    error: state === 'failed' ? t('customers.account.notSent') : undefined,
    send,
    share: (text) => send(() => shareText(text), onClose),
  };
}
