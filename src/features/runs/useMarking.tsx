import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import type { CommandState } from '../../components/States';
import { useGateAction } from '../../context/useCommand';
import type { Containers } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { t } from '../../i18n';
import { containersText } from '../../i18n/format';
import { buzzSaved } from '../../native/haptics';
import type { Gate } from '../../services/gate';
import type { Credentials } from '../../services/people/identity';
import { OwnerApproval } from '../people';

/** What the user has answered, when a step is tried again. */
interface Answers {
  beyondLoad?: boolean;
  as?: Credentials;
}

export type Step = (gate: Gate, answers: Answers) => Promise<unknown>;

const QUESTIONS = ['moreThanOnBoard', 'ownerNeeded'] as const;

export interface Marker extends CommandState {
  run(step: Step, onDone?: () => void): void;
  clearError(): void;
  /** Draw it after the screen's own dialogs. */
  question: ReactElement | undefined;
}

/** Saves a change to a run's stops. Where a rule wants a yes or the owner, it asks on the spot and tries again. */
export function useMarking(onBoard: Containers): Marker {
  type Attempt = { step: Step; onDone?: () => void };
  const [held, setHeld] = useState<Attempt & { reason: (typeof QUESTIONS)[number] }>();
  const command = useGateAction(async (gate, { answers, ...attempt }: Attempt & { answers: Answers }) => {
    try {
      await attempt.step(gate, answers);
    } catch (error) {
      const reason = QUESTIONS.find((name) => error instanceof Refusal && error.reason === name);
      if (!reason) throw error;
      return setHeld({ ...attempt, reason });
    }
    buzzSaved();
    setHeld(undefined);
    attempt.onDone?.();
  });
  const onClose = (): void => {
    setHeld(undefined);
    command.clearError();
  };
  const question =
    held &&
    (held.reason === 'ownerNeeded' ? (
      <OwnerApproval
        command={command}
        onApprove={(as) => command.run({ ...held, answers: { as } })}
        onClose={onClose}
      />
    ) : (
      <ConfirmDialog
        title={t('runs.beyondLoad.title')}
        text={t('runs.beyondLoad.text', { containers: containersText(onBoard) })}
        action={t('runs.beyondLoad.action')}
        tone="accent"
        command={command}
        onAction={() => command.run({ ...held, answers: { beyondLoad: true } })}
        onClose={onClose}
        testID="beyond-load"
      />
    ));
  return {
    busy: command.busy,
    error: held ? undefined : command.error,
    clearError: command.clearError,
    run: (step, onDone) => command.run({ step, onDone, answers: {} }),
    question,
  };
}
