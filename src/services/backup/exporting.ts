import dayjs from 'dayjs';

import type { Station } from '../../domain/records';
import { fold } from '../../domain/text';
import { sizeOf } from '../files';
import { task } from '../useCase';
import { inItsTurn, readSnapshot, type Ledger } from './longWork';
import type { Watch } from './pace';
import { settleRestore } from './settling';
import { dropOlderExports, EXPORTS_FOLDER } from './storedBackups';
import { planBundle, writeBundle } from './writeBundle';

export interface BackupFile {
  path: string;
  bytes: number;
  /** Receipts whose image was no longer on the device. */
  missingImages: number;
}

export interface MadeBackup extends BackupFile {
  name: string;
  station: Station;
  exportedAt: string;
  records: number;
}

/** Such as "agos-water-station-2027-01-15-090000.akback", which any card or chat app accepts. */
function fileName(stationName: string, exportedAt: string): string {
  const words = fold(stationName).match(/[a-z0-9]+/g) ?? ['ledger'];
  return `${words.join('-').slice(0, 40)}-${dayjs(exportedAt).format('YYYY-MM-DD-HHmmss')}.akback`;
}

/** Writes a verified backup of a snapshot into a folder of app storage. The caller has its turn at long work. */
export async function makeBackup(ledger: Ledger, watch: Watch, folder: string): Promise<MadeBackup> {
  const { repository, devices } = ledger;
  await settleRestore(repository, devices.files);
  return readSnapshot(ledger, watch, async ({ store, paceOf }) => {
    const plan = await planBundle(store, devices, false, paceOf('writing'));
    const { station, manifest, records } = plan;
    const name = fileName(station.name, manifest.exportedAt);
    const paces = [paceOf('writing'), paceOf('verifying')] as const;
    const { path, missingImages } = await writeBundle(
      store,
      devices,
      plan,
      { path: `${folder}/${name}` },
      paces,
    );
    const bytes = (await sizeOf(devices.files, path)) ?? 0;
    return { path, name, bytes, missingImages, station, records, exportedAt: manifest.exportedAt };
  });
}

/** The station may have been renamed meanwhile, or left if it is the sample. */
export function noteBackup({ repository }: Ledger, made: MadeBackup): Promise<void> {
  return repository.note(async ({ records }) => {
    const station = await records.station();
    if (station?.id === made.station.id)
      await records.save('stations', [{ ...station, lastBackupAt: made.exportedAt }]);
  });
}

/** Makes a verified backup file. It stays until the next one, as another app may read it late. */
export const exportBackup = task('manage', (ledger, watch: Watch) =>
  inItsTurn(watch, async (): Promise<BackupFile> => {
    const made = await makeBackup(ledger, watch, EXPORTS_FOLDER);
    const { path, bytes, missingImages } = made;
    await dropOlderExports(ledger.devices.files, path, made.station);
    await noteBackup(ledger, made);
    return { path, bytes, missingImages };
  }),
);
