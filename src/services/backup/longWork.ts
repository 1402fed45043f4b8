import type { Repository, Snapshot, SnapshotOptions } from '../../data/repository';
import type { Devices } from '../devices';
import { backupQueue } from './backupQueue';
import { blameFullDisk } from './freeSpace';
import { noticingDamage } from './ledgerFile/damage';
import { paceOf, type Pace, type Stage, type Watch } from './pace';

export interface Ledger {
  repository: Repository;
  devices: Devices;
}

/** One piece of long work runs at a time, since they share the device's space and scratch files. */
export async function inItsTurn<T>(watch: Watch, work: () => Promise<T>): Promise<T> {
  const waiting = paceOf(watch, 'waiting');
  await waiting(0);
  return backupQueue.run(() => waiting(0).then(work));
}

/** The pace of work that gives way to the counter: it goes on only while no read or save is waiting. */
export function givingWay(watch: Watch, idle: () => Promise<void>, stage: Stage): Pace {
  const pace = paceOf(watch, stage);
  return (fraction) => pace(fraction).then(idle);
}

export interface SnapshotWork {
  /** The ledger as it was at one moment, after the work was asked for. */
  store: Snapshot['store'];
  /** Await a stage's pace after each piece of work of a few milliseconds, and before each long statement. */
  paceOf(stage: Stage): Pace;
}

/** For work that already has its turn. */
export function readSnapshot<T>(
  { repository, devices }: Ledger,
  watch: Watch,
  work: (snapshot: SnapshotWork) => Promise<T>,
  options?: Pick<SnapshotOptions, 'restartable'>,
): Promise<T> {
  return noticingDamage(repository, devices.files, async () => {
    const whileCopying = givingWay(watch, () => repository.idle(), 'snapshot');
    return repository
      .snapshot(({ store, idle }) => work({ store, paceOf: (stage) => givingWay(watch, idle, stage) }), {
        ...options,
        whileCopying,
      })
      .catch((error: unknown) => blameFullDisk(devices.files, error));
  });
}

/** Long reading beside the counter: sales go on, and the work sees none of them. A task passes its context. */
export function fromSnapshot<T>(
  ledger: Ledger,
  watch: Watch,
  work: (snapshot: SnapshotWork) => Promise<T>,
  options?: Pick<SnapshotOptions, 'restartable'>,
): Promise<T> {
  return inItsTurn(watch, () => readSnapshot(ledger, watch, work, options));
}
