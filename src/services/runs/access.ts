import { maySeeRun } from '../../domain/people/permissions';
import { demand } from '../../domain/refusal';
import type { CommandContext } from '../useCase';

/** Loads a run with all that surrounds it. A driver is refused any run but their own. */
export async function loadOwnRun(
  { actor, book, load }: Pick<CommandContext, 'actor' | 'book' | 'load'>,
  runId: number,
  customerId?: number,
): Promise<void> {
  await load({ runIds: [runId], customerIds: [customerId] });
  demand(maySeeRun(actor, book.get('runs', runId)), 'notAllowed');
}
