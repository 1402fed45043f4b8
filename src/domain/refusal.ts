import type { RefusalName } from './refusals';

export type RefusalDetails = Record<string, string | number>;

/**
 * A rule said no, and nothing was written. The name is the key of the sentence that the user reads.
 * A detail whose name ends in "Centavos" is shown as pesos.
 */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalName,
    readonly details: RefusalDetails = {},
  ) {
    super(reason);
    this.name = 'Refusal';
  }
}

export function refuse(reason: RefusalName, details?: RefusalDetails): never {
  throw new Refusal(reason, details);
}

export function demand(condition: unknown, reason: RefusalName, details?: RefusalDetails): asserts condition {
  if (!condition) refuse(reason, details);
}
