import type { Connection } from '../../src/data/connection';
import type { UseCase } from '../../src/services/useCase';
import { openStage, smallStage, type Stage } from './stage';
import type { AnyUseCase } from './useCases';

/** A valid call of one use case. `prepare` runs as the owner, and can be run again for another call. */
export interface Example {
  useCase: AnyUseCase;
  prepare(stage: Stage): unknown;
  /** "founds" needs an empty ledger, and "replaces" leaves a different one behind. */
  effect?: 'founds' | 'replaces';
}

export function example<Input, Output>(
  useCase: UseCase<Input, Output>,
  prepare: (stage: Stage) => NoInfer<Input> | Promise<NoInfer<Input>>,
  effect?: Example['effect'],
): Example {
  return { useCase: useCase as AnyUseCase, prepare, effect };
}

export const noInput = (): undefined => undefined;

export function stageFor({ effect }: Example, connection?: Connection): Promise<Stage> {
  return effect === 'founds' ? openStage(connection) : smallStage(connection);
}
