import { QueryClientContext, type QueryClient } from '@tanstack/react-query';
import { useContext, useRef, useState } from 'react';

import { showWaiting } from '../components/SaveSpinner';
import type { CommandState } from '../components/States';
import { errorText, t } from '../i18n';
import { DOUBLE_TAP_MS } from '../native/tapSpot';
import type { Gate } from '../services/gate';
import type { Credentials } from '../services/people/identity';
import type { UseCase } from '../services/useCase';
import { noteFault } from './faults';
import { useGate } from './session';

/** A save that takes longer is waiting for other work, and says so. */
const WAITING_MS = 250;

export interface Runner<Input, Output> extends CommandState {
  /** With credentials it acts once as that profile: the owner confirming on a driver's screen. */
  run(input: Input, onDone?: (output: Output) => void, as?: Credentials): void;
  isRunning(): boolean;
  /** Does it now, or in its turn once the save under way has ended: for a tap that belongs to the next record. */
  whenIdle(action: () => void): void;
  clearError(): void;
}

interface Options {
  /** For a quick save whose key makes a second tap harmless. It is `busy` only if it has to wait. */
  instant?: boolean;
  /** The sentence for a fault that no rule names, where "nothing was saved" would be wrong. */
  faultText?: string;
}

/** Ends when the answers on the screen have been read again. A failed read is shown by its own screen. */
async function readBack(client: QueryClient | undefined): Promise<void> {
  const reads =
    client?.getQueryCache().findAll({ type: 'active', stale: true, fetchStatus: 'fetching' }) ?? [];
  await Promise.allSettled(reads.map((read) => read.promise));
}

export function useGateAction<Input, Output>(
  act: (gate: Gate, input: Input, as?: Credentials) => Promise<Output>,
  { instant, faultText }: Options = {},
): Runner<Input, Output> {
  const gate = useGate();
  const client = useContext(QueryClientContext);
  const locked = useRef(false);
  const queued = useRef<(() => void)[]>([]);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function perform(input: Input, onDone?: (output: Output) => void, as?: Credentials): Promise<void> {
    locked.current = true;
    setBusy(!instant);
    setError(undefined);
    const pause = instant ? undefined : new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    let endWaiting: (() => void) | undefined;
    const timer = setTimeout(() => {
      endWaiting = showWaiting();
      setBusy(true);
    }, WAITING_MS);
    const [outcome] = await Promise.allSettled([(async () => act(gate, input, as))()]);
    clearTimeout(timer);
    endWaiting?.();
    try {
      if (outcome.status === 'rejected') {
        noteFault('saving', outcome.reason);
        return setError(errorText(outcome.reason, faultText ?? t('common.notSaved')));
      }
      onDone?.(outcome.value);
      // Until the save has been read back, its own button is still there for another tap to land on.
      if (pause) await pause.then(() => readBack(client));
    } finally {
      locked.current = false;
      setBusy(false);
      for (const action of queued.current.splice(0)) action();
    }
  }

  return {
    busy,
    error,
    run: (input, onDone, as) => void (locked.current || perform(input, onDone, as)),
    isRunning: () => locked.current,
    whenIdle: (action) => (locked.current ? void queued.current.push(action) : action()),
    clearError: () => setError(undefined),
  };
}

/** Runs a use case from a tap: once, with its refusal put into words. */
export function useCommand<Input, Output>(
  useCase: UseCase<Input, Output>,
  options?: Options,
): Runner<Input, Output> {
  return useGateAction((gate, input: Input, as) => gate.call(useCase, input, as), options);
}
