import type { Holder } from '../../data/queries/containers';
import { addDays } from '../../domain/days';
import type { Containers } from '../../domain/records';
import { onTheRoad } from '../../domain/runs/runSheet';
import { sheetsOf } from '../runs/sheets';
import { read } from '../useCase';

export type { Holder };

export const IDLE_DAYS = 30;
const TOP_HOLDERS = 20;

export interface ContainerTotals {
  withCustomers: Containers;
  onTheRoad: ReturnType<typeof onTheRoad>;
  mostHeld: Holder[];
  idle: Holder[];
}

/** Where the station's containers are, when they are not at the station. */
export const containerTotals = read('counter', async ({ store, today }): Promise<ContainerTotals> => ({
  withCustomers: await store.containers.withCustomers(),
  onTheRoad: onTheRoad(await sheetsOf(store, await store.runs.unremitted())),
  mostHeld: await store.containers.mostHeld(TOP_HOLDERS),
  idle: await store.containers.idleSince(addDays(today, -IDLE_DAYS)),
}));
