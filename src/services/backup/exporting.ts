import dayjs from 'dayjs';

import { fold } from '../../domain/text';
import { sizeOf } from '../files';
import { task } from '../useCase';
import { backupQueue } from './backupQueue';
import { noticingDamage } from './ledgerFile/damage';
import { paceOf, type Watch } from './pace';
import { settleRestore } from './settling';
import { dropOlderExports, EXPORTS_FOLDER } from './storedBackups';
import { planBundle, writeBundle } from './writeBundle';

export interface BackupFile {
  path: string;
  bytes: number;
  /** Receipts whose image was no longer on the device. */
  missingImages: number;
}

/** Such as "agos-water-station-2027-01-15-090000.akback", which any card or chat app accepts. */
function fileName(stationName: string, exportedAt: string): string {
  const words = fold(stationName).match(/[a-z0-9]+/g) ?? ['ledger'];
  return `${words.join('-').slice(0, 40)}-${dayjs(exportedAt).format('YYYY-MM-DD-HHmmss')}.akback`;
}

/** Makes a verified backup file. It stays until the next one, as another app may read it late. */
export const exportBackup = task('manage', ({ repository, devices }, watch: Watch) =>
  backupQueue.run(() =>
    noticingDamage(repository, devices.files, async (): Promise<BackupFile> => {
      const { files } = devices;
      await settleRestore(repository, files);
      const { name, plan } = await repository.note(async (store) => {
        const planned = await planBundle(store, devices, false);
        const { station, manifest } = planned;
        const named = fileName(station.name, manifest.exportedAt);
        const paces = [paceOf(watch, 'writing'), paceOf(watch, 'verifying')] as const;
        await writeBundle(store, files, planned, { path: `${EXPORTS_FOLDER}/${named}` }, paces);
        await dropOlderExports(files, `${EXPORTS_FOLDER}/${named}`, station);
        await store.records.save('stations', [{ ...station, lastBackupAt: manifest.exportedAt }]);
        return { name: named, plan: planned };
      });
      const path = `${EXPORTS_FOLDER}/${name}`;
      const missingImages = plan.manifest.missingImages?.length ?? 0;
      return { path, bytes: (await sizeOf(files, path)) ?? 0, missingImages };
    }),
  ),
);
