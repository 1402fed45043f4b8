import type { Day } from '../../domain/days';
import * as roadStops from '../../domain/runs/roadStops';
import * as rules from '../../domain/runs/stops';
import * as undoing from '../../domain/runs/undoStop';
import { command, keyIn } from '../useCase';
import { loadOwnRun } from './access';

export const deliverStop = command('drive', async (context, delivery: rules.Delivery) => {
  await loadOwnRun(context, delivery.runId);
  return { changeCentavos: rules.deliverStop(context.book, delivery) };
});

export const failStop = command('drive', async (context, failure: rules.Failure) => {
  await loadOwnRun(context, failure.runId);
  rules.failStop(context.book, failure);
});

export const undoStop = command('drive', async (context, stop: rules.StopAddress) => {
  await loadOwnRun(context, stop.runId);
  undoing.undoStop(context.book, stop);
});

export const deliverRest = command('drive', async (context, { runId, day }: { runId: number; day?: Day }) => {
  await loadOwnRun(context, runId);
  rules.deliverRest(context.book, runId, day);
});

export const endRunEarly = command('signedIn', async (context, end: { runId: number; reason: string }) => {
  await loadOwnRun(context, end.runId);
  rules.endRunEarly(context.book, end.runId, end.reason);
});

export const addRoadStop = command(
  'drive',
  async (context, stop: rules.RoadStop) => {
    await loadOwnRun(context, stop.runId, stop.customerId);
    return rules.addRoadStop(context.book, stop);
  },
  keyIn('orders'),
);

export const removeRoadStop = command('drive', async (context, stop: rules.StopAddress) => {
  await loadOwnRun(context, stop.runId);
  roadStops.removeRoadStop(context.book, stop);
});
