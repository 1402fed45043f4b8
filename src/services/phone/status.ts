import { whereabouts, type Whereabouts } from '../../domain/phone/progress';
import { read } from '../useCase';

// The launch script holds this file. The area's other services load with its screens.

export interface PairedPhone {
  id: string;
  driverId: number;
  pairedAt: string;
}

export interface PhoneStatus {
  /** Oldest first, and without their keys. */
  phones: PairedPhone[];
  /** By run, for those that are on a phone and not remitted. */
  runs: Record<number, Whereabouts>;
}

export const phoneStatus = read('signedIn', async ({ store }): Promise<PhoneStatus> => {
  const links = await store.phone.links();
  if (links.length === 0) return { phones: [], runs: {} };
  const [passes, runs] = [await store.phone.openPasses(), await store.runs.unremitted()];
  const sent = runs.flatMap((run) => {
    const pass = passes.find(({ runId, driverId }) => runId === run.id && driverId === run.driverId);
    return pass ? [[run.id, whereabouts(pass, run)] as const] : [];
  });
  return {
    phones: links.map(({ id, driverId, pairedAt }) => ({ id, driverId, pairedAt })),
    runs: Object.fromEntries(sent),
  };
});
