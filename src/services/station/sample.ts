import type { Store } from '../../data/store';
import { demand } from '../../domain/refusal';
import type { SamplePlan } from '../../domain/station/sample/history';
import { command } from '../useCase';

const SAMPLE: SamplePlan = { seed: 2026, days: 36, ordersPerDay: 40, customers: 60 };

/** Fills an empty ledger with an invented station. The benchmark uses it for larger ones. */
export async function writeSample(store: Store, plan: SamplePlan, now: Date): Promise<void> {
  demand(!(await store.records.station()), 'alreadySetUp');
  const { sampleHistory } = await import('../../domain/station/sample/history');
  for (const day of sampleHistory(plan, now, await store.records.counters())) await store.records.apply(day);
}

export const openSample = command('public', async ({ store, book, devices, signInAs }) => {
  await writeSample(store, SAMPLE, devices.now());
  const station = await store.records.station();
  if (station) book.put('stations', { ...station, sample: true });
  const profiles = await store.records.all('profiles');
  signInAs(profiles.find((profile) => profile.role === 'owner')?.id);
});

/** Public, so that a PIN set while looking around cannot trap anyone in the sample. */
export const leaveSample = command('public', async ({ store, signInAs }) => {
  demand((await store.records.station())?.sample, 'notASample');
  await store.records.clear();
  signInAs(undefined);
});
