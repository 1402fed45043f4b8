import type { Missed } from '../../data/queries/backup';
import { may } from '../../domain/people/permissions';
import type { Station } from '../../domain/records';
import { demand } from '../../domain/refusal';
import type { FileSource } from '../devices';
import { withPin } from '../people/identity';
import { task, type TaskContext } from '../useCase';
import { backupQueue } from './backupQueue';
import { inspect, type CheckedBundle } from './inspect';
import { noticingDamage } from './ledgerFile/damage';
import { paceOf, type Watch } from './pace';
import { swapIn } from './swap';

export interface RestorePreview {
  bundle: CheckedBundle;
  /** What is on the device now. A fresh install has nothing. */
  current?: {
    stationName: string;
    sameStation: boolean;
    /** The records that would go: those newer than the backup, or all of another station's. */
    lost: Record<Missed, number>;
  };
}

/** Anyone may restore on a fresh install. Over a station's records, only its owner may. */
async function stationToReplace({ repository, actor }: TaskContext<'public'>): Promise<Station | undefined> {
  const station = await repository.read((store) => store.records.station());
  demand(!station || may(actor?.role, 'manage'), 'notAllowed');
  return station;
}

/** Checks the whole file and changes nothing. Keep the source open until the restore is done or dropped. */
export const previewRestore = task(
  'public',
  async (context, input: Watch & { source: FileSource }): Promise<RestorePreview> => {
    const station = await stationToReplace(context);
    const bundle = await inspect(input.source, paceOf(input, 'checking'));
    if (!station) return { bundle };
    const sameStation = station.id === bundle.station.id;
    const lost = await noticingDamage(context.repository, context.devices.files, () =>
      context.repository.read((store) =>
        store.backup.newerThan(bundle.manifest.exportedAt, sameStation ? bundle.lastIds : {}),
      ),
    );
    return { bundle, current: { stationName: station.name, sameStation, lost } };
  },
);

export interface Restore extends Watch {
  bundle: CheckedBundle;
  /** Only on a fresh install, for an owner who has forgotten the PIN in the backup. */
  newPin?: string;
}

export const restoreBackup = task('public', (context, input: Restore) =>
  backupQueue.run(async () => {
    const { repository, devices } = context;
    const station = await stationToReplace(context);
    const { bundle, newPin, ...watch } = input;
    demand(!station || newPin === undefined, 'notAllowed');
    const change = newPin === undefined ? undefined : await withPin(devices, bundle.owner, newPin);
    await noticingDamage(repository, devices.files, () =>
      swapIn(repository, devices, bundle, { ...watch, owner: change?.profile }),
    );
    context.signInAs(bundle.owner.id);
    return { recoveryCode: change?.recoveryCode };
  }),
);
