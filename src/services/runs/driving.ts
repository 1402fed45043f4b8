import * as lists from '../../domain/runs/checkIn';
import * as load from '../../domain/runs/load';
import * as roadStops from '../../domain/runs/roadStops';
import * as rules from '../../domain/runs/stops';
import * as undoing from '../../domain/runs/undoStop';
import { command, keyIn } from '../useCase';
import { loadOwnRun } from './access';

export const deliverStop = command('signedIn', async (context, delivery: rules.Delivery) => {
  await loadOwnRun(context, delivery.runId);
  return { changeCentavos: rules.deliverStop(context.book, delivery) };
});

export const failStop = command('signedIn', async (context, failure: rules.Failure) => {
  await loadOwnRun(context, failure.runId);
  rules.failStop(context.book, failure);
});

export const undoStop = command('signedIn', async (context, stop: rules.StopAddress) => {
  await loadOwnRun(context, stop.runId);
  undoing.undoStop(context.book, stop);
});

export const checkIn = command('signedIn', async (context, list: lists.PaperList) => {
  await loadOwnRun(context, list.runId);
  lists.checkIn(context.book, list);
});

export const deliverRest = command('signedIn', async (context, rest: Omit<lists.PaperList, 'stops'>) => {
  await loadOwnRun(context, rest.runId);
  lists.deliverRest(context.book, rest);
});

export const leaveStation = command('signedIn', async (context, runId: number) => {
  await loadOwnRun(context, runId);
  load.leaveStation(context.book, runId);
});

export const stayAtStation = command('signedIn', async (context, runId: number) => {
  await loadOwnRun(context, runId);
  load.stayAtStation(context.book, runId);
});

export const endRunEarly = command('signedIn', async (context, end: { runId: number; reason: string }) => {
  await loadOwnRun(context, end.runId);
  rules.endRunEarly(context.book, end.runId, end.reason);
});

export const addRoadStop = command(
  'signedIn',
  async (context, stop: roadStops.RoadStop) => {
    await loadOwnRun(context, stop.runId, stop.customerId);
    return roadStops.addRoadStop(context.book, stop);
  },
  keyIn('orders'),
);

export const removeRoadStop = command('signedIn', async (context, stop: rules.StopAddress) => {
  await loadOwnRun(context, stop.runId);
  roadStops.removeRoadStop(context.book, stop);
});
