import { useState, type ReactElement } from 'react';

import { useGateAction, type Runner } from '../../context/useCommand';
import { Refusal } from '../../domain/refusal';
import type { UseCase } from '../../services/useCase';
import { OwnerApproval } from '../people';

interface Guarded<Input, Output> extends Runner<Input, Output> {
  /** Draw it on the screen. */
  approval: ReactElement | undefined;
}

/** A command that asks for the owner's PIN on the spot when its rule needs the owner, and then runs again as them. */
export function useGuarded<Input, Output>(useCase: UseCase<Input, Output>): Guarded<Input, Output> {
  type Attempt = { input: Input; onDone?: (output: Output) => void };
  const [held, setHeld] = useState<Attempt>();
  const command = useGateAction(async (gate, attempt: Attempt, as) => {
    try {
      return { output: await gate.call(useCase, attempt.input, as) };
    } catch (error) {
      if (!(error instanceof Refusal) || error.reason !== 'ownerNeeded') throw error;
      return void setHeld(attempt);
    }
  });
  const run: Runner<Input, Output>['run'] = (input, onDone, as) =>
    command.run(
      { input, onDone },
      (done) => {
        if (!done) return;
        setHeld(undefined);
        onDone?.(done.output);
      },
      as,
    );
  const close = (): void => {
    setHeld(undefined);
    command.clearError();
  };
  return {
    ...command,
    run,
    error: held ? undefined : command.error,
    approval: held && (
      <OwnerApproval command={command} onApprove={(as) => run(held.input, held.onDone, as)} onClose={close} />
    ),
  };
}
