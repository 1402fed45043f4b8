import * as rules from '../../domain/runs/remittance';
import { command, read } from '../useCase';
import { loadOwnRun } from './access';

export const enterRemittance = command('signedIn', async (context, entry: rules.HandIn) => {
  await loadOwnRun(context, entry.runId);
  return rules.handIn(context.book, entry);
});

export const confirmRemittance = command('manage', async ({ book, load }, entry: rules.HandIn) => {
  await load({ runIds: [entry.runId] });
  return rules.remit(book, entry);
});

/** What money spent on the road can be put down to. */
export const roadCategories = read(
  'signedIn',
  async ({ store }) => (await store.records.station())?.expenseCategories ?? [],
);
