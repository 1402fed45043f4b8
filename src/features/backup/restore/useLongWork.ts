import { useEffect, useRef, useState } from 'react';

import { noteFault } from '../../../context/faults';
import { Refusal } from '../../../domain/refusal';
import { errorText } from '../../../i18n';
import { letScreenDraw, whileAwake } from '../../../native/awake';
import type { Progress, Watch } from '../../../services/backup/pace';

export interface LongWork {
  busy: boolean;
  progress?: Progress;
  error?: string;
  /** The work ran into damage in the ledger, which the next launch offers to recover. */
  foundDamage?: boolean;
  /** Ignored while other work runs. `faultText` is for a failure that no rule names. */
  run(work: (watch: Watch) => Promise<void>, faultText: string): void;
  cancel(): void;
}

/** Work with a progress bar and a Cancel button. It needs no gate, so it also serves a ledger that will not open. */
export function useLongWork(onStoppedByLeaving?: () => void): LongWork {
  const [state, setState] = useState<Pick<LongWork, 'busy' | 'progress' | 'error' | 'foundDamage'>>({
    busy: false,
  });
  const running = useRef<AbortController>(undefined);
  const left = useRef(false);
  useEffect(
    () => () => {
      left.current = true;
      running.current?.abort();
    },
    [],
  );

  async function perform(...[work, faultText]: Parameters<LongWork['run']>): Promise<void> {
    running.current = new AbortController();
    setState({ busy: true });
    try {
      const { signal } = running.current;
      const onProgress = (progress: Progress): void => setState({ busy: true, progress });
      await whileAwake(() => work({ signal, onProgress, rest: letScreenDraw }));
      setState({ busy: false });
    } catch (error) {
      noteFault('backing up or restoring', error);
      const reason = error instanceof Refusal ? error.reason : undefined;
      if (left.current) onStoppedByLeaving?.();
      const text = reason === 'cancelled' ? undefined : errorText(error, faultText);
      setState({ busy: false, error: text, foundDamage: reason === 'damageFound' });
    }
    running.current = undefined;
  }

  return {
    ...state,
    run: (work, faultText) => void (running.current || perform(work, faultText)),
    cancel: () => running.current?.abort(),
  };
}
