import { useRef, useState } from 'react';

import type { CommandState } from '../components/States';
import { errorText, t } from '../i18n';
import type { Gate } from '../services/gate';
import type { Credentials } from '../services/people/identity';
import type { UseCase } from '../services/useCase';
import { noteFault } from './faults';
import { useGate } from './session';

/** A second tap this soon after the first is the same tap. */
const DOUBLE_TAP_MS = 500;

export interface Runner<Input, Output> extends CommandState {
  /** With credentials it acts once as that profile: the owner confirming on a driver's screen. */
  run(input: Input, onDone?: (output: Output) => void, as?: Credentials): void;
  isRunning(): boolean;
  clearError(): void;
}

interface Options {
  /** For a quick save whose key makes a second tap harmless. It is never `busy`, which spares two redraws. */
  instant?: boolean;
  /** The sentence for a fault that no rule names, where "nothing was saved" would be wrong. */
  faultText?: string;
}

export function useGateAction<Input, Output>(
  act: (gate: Gate, input: Input, as?: Credentials) => Promise<Output>,
  { instant, faultText }: Options = {},
): Runner<Input, Output> {
  const gate = useGate();
  const locked = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function perform(input: Input, onDone?: (output: Output) => void, as?: Credentials): Promise<void> {
    locked.current = true;
    setBusy(!instant);
    setError(undefined);
    const pause = instant ? undefined : new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    const [outcome] = await Promise.allSettled([act(gate, input, as)]);
    try {
      if (outcome.status === 'rejected') {
        noteFault('saving', outcome.reason);
        return setError(errorText(outcome.reason, faultText ?? t('common.notSaved')));
      }
      onDone?.(outcome.value);
      await pause;
    } finally {
      locked.current = false;
      setBusy(false);
    }
  }

  return {
    busy,
    error,
    run: (input, onDone, as) => void (locked.current || perform(input, onDone, as)),
    isRunning: () => locked.current,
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
