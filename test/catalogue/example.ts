import type { Connection } from '../../src/data/connection';
import type { UseCase } from '../../src/services/useCase';
import { openStage, smallStage, type PEOPLE, type Stage } from './stage';
import type { AnyUseCase } from './useCases';

export type Caller = keyof typeof PEOPLE | 'nobody';

// Who may call an example. Its runs belong to "driver", and not to "otherDriver".
export const ANYONE: Caller[] = ['owner', 'staff', 'driver', 'otherDriver', 'nobody'];
export const SIGNED_IN: Caller[] = ['owner', 'staff', 'driver', 'otherDriver'];
export const COUNTER_OR_OWN_DRIVER: Caller[] = ['owner', 'staff', 'driver'];
export const OWN_DRIVER: Caller[] = ['owner', 'driver'];
export const ANY_DRIVER: Caller[] = ['owner', 'driver', 'otherDriver'];
export const COUNTER: Caller[] = ['owner', 'staff'];
export const OWNER_ONLY: Caller[] = ['owner'];
export const NOBODY: Caller[] = [];

/** A valid call of one use case. `prepare` runs as the owner, and can be run again for another call. */
export interface Example {
  callers: Caller[];
  useCase: AnyUseCase;
  prepare(stage: Stage): unknown;
  /** "founds" needs an empty ledger, and "replaces" leaves a different one behind. */
  effect?: 'founds' | 'replaces';
}

export function example<Input, Output>(
  callers: Caller[],
  useCase: UseCase<Input, Output>,
  prepare: (stage: Stage) => NoInfer<Input> | Promise<NoInfer<Input>>,
  effect?: Example['effect'],
): Example {
  return { callers, useCase: useCase as AnyUseCase, prepare, effect };
}

export const noInput = (): undefined => undefined;

export function stageFor({ effect }: Example, connection?: Connection): Promise<Stage> {
  return effect === 'founds' ? openStage(connection) : smallStage(connection);
}
