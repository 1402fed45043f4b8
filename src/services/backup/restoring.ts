import type { Missed } from '../../data/queries/backup';
import { accessAfterRestore, type Access, type RestoredAccess } from '../../domain/backup/access';
import { may } from '../../domain/people/permissions';
import type { Station } from '../../domain/records';
import { demand } from '../../domain/refusal';
import type { Devices, FileSource } from '../devices';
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
    const bundle = await inspect(context.devices, input.source, paceOf(input, 'checking'));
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
  /** Only where there is no PIN of today to keep, for an owner who has forgotten the PIN in the backup. */
  newPin?: string;
}

/** The profiles to restore: with today's PINs or, where there are none to keep, with a new one for the owner. */
export async function accessFor(
  devices: Devices,
  today: Access | undefined,
  { bundle, newPin }: Restore,
): Promise<RestoredAccess & { recoveryCode?: string }> {
  demand(!today || newPin === undefined, 'notAllowed');
  const access = accessAfterRestore(today, bundle.station.id, bundle.profiles);
  if (newPin === undefined) return access;
  const { profile, recoveryCode } = await withPin(devices, bundle.owner, newPin);
  const profiles = access.profiles.map((each) => (each.id === profile.id ? profile : each));
  return { ...access, profiles, recoveryCode };
}

export interface Restored {
  recoveryCode?: string;
  /** What became of the records that were replaced, if there were any. */
  replaced?: 'backedUp' | 'setAside';
}

export const restoreBackup = task('public', (context, input: Restore) =>
  backupQueue.run(async (): Promise<Restored> => {
    const { repository, devices, actor } = context;
    const station = await stationToReplace(context);
    const today = station && {
      stationId: station.id,
      profiles: await repository.read((store) => store.records.all('profiles')),
      ownerId: actor?.id,
    };
    const { profiles, ownerId, recoveryCode } = await accessFor(devices, today, input);
    const { setAside } = await noticingDamage(repository, devices.files, () =>
      swapIn(repository, devices, input.bundle, profiles, input),
    );
    context.signInAs(ownerId);
    return { recoveryCode, replaced: station && (setAside ? 'setAside' : 'backedUp') };
  }),
);
