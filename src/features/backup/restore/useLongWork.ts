import { useEffect, useRef, useState } from 'react';

import { noteFault } from '../../../context/faults';
import { Refusal } from '../../../domain/refusal';
import { errorText } from '../../../i18n';
import type { Progress, Watch } from '../../../services/backup/pace';

export interface LongWork {
  busy: boolean;
  progress?: Progress;
  error?: string;
  /** Ignored while other work runs. `faultText` is for a failure that no rule names. */
  run(work: (watch: Watch) => Promise<void>, faultText: string): void;
  cancel(): void;
}

/** Work with a progress bar and a Cancel button. It needs no gate, so it also serves a ledger that will not open. */
export function useLongWork(): LongWork {
  const [state, setState] = useState<Pick<LongWork, 'busy' | 'progress' | 'error'>>({ busy: false });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function perform(...[work, faultText]: Parameters<LongWork['run']>): Promise<void> {
    running.current = new AbortController();
    setState({ busy: true });
    try {
      await work({
        signal: running.current.signal,
        onProgress: (progress) => setState({ busy: true, progress }),
      });
      setState({ busy: false });
    } catch (error) {
      noteFault('backing up or restoring', error);
      const cancelled = error instanceof Refusal && error.reason === 'cancelled';
      setState({ busy: false, error: cancelled ? undefined : errorText(error, faultText) });
    }
    running.current = undefined;
  }

  return {
    ...state,
    run: (work, faultText) => void (running.current || perform(work, faultText)),
    cancel: () => running.current?.abort(),
  };
}
