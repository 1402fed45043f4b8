import { upgradeRecords } from '../../data/migrations';
import type { Repository } from '../../data/repository';
import type { Store } from '../../data/store';
import { SCHEMA_VERSION, type Customer, type Profile } from '../../domain/records';
import type { Devices } from '../devices';
import { derive } from './derive';
import { blameFullDisk, demandFreeSpace } from './freeSpace';
import { imageBytes, newImages, stageImages } from './images';
import { recordsShare, type CheckedBundle } from './inspect';
import { between, paceOf, type Pace, type Watch } from './pace';
import { REPLACED, settleRestore } from './settling';
import { planBundle, writeBundle } from './writeBundle';

/** Rows and indexes take about this much for each byte of data.json. */
const STORED_PER_BYTE = 1.3;

async function replaceRecords(
  store: Store,
  bundle: CheckedBundle,
  profiles: readonly Profile[],
  pace: Pace,
): Promise<void> {
  const { station, manifest } = bundle;
  const sameStation = (await store.records.station())?.id === station.id;
  const given = sameStation ? await store.records.counters() : {};
  await store.records.clear();
  await bundle.records.read(between(pace, 0, 0.85), (collection, json) =>
    // A customer's row also holds the text that a search looks in, which saving works out.
    collection === 'customers'
      ? store.records.save(collection, JSON.parse(json) as Customer[])
      : store.backup.insert(collection, json),
  );
  await derive(store, manifest, between(pace, 0.85, 0.93));
  await upgradeRecords(store, manifest.schemaVersion, between(pace, 0.93, 1));
  for (const counters of [given, manifest.counters ?? {}]) await store.records.raiseCounters(counters);
  const lastBackupAt = manifest.automatic ? station.lastBackupAt : manifest.exportedAt;
  await store.records.save('stations', [{ ...station, schemaVersion: SCHEMA_VERSION, lastBackupAt }]);
  await store.records.save('profiles', profiles);
  await store.backup.markAsRestored();
  await store.backup.markImagesWaiting(true);
}

/**
 * Puts a checked bundle in the ledger's place, all or nothing. The backup of what was there is made in the same
 * transaction, so no sale can fall between the two. A ledger that fails the backup's check is set aside whole.
 */
export async function swapIn(
  repository: Repository,
  devices: Devices,
  bundle: CheckedBundle,
  profiles: readonly Profile[],
  watch: Watch,
): Promise<{ setAside: boolean }> {
  const { files } = devices;
  const [keeping, replacing] = [paceOf(watch, 'keeping'), paceOf(watch, 'replacing')];
  await settleRestore(repository, files);
  let kept: { path: string } | undefined;
  try {
    await repository.replace(async (store) => {
      const plan =
        (await store.records.station()) && (await planBundle(store, devices, true, between(keeping, 0, 0)));
      const images = await newImages(
        files,
        bundle,
        plan ? between(keeping, 0, 0.1) : between(replacing, 0, 0),
      );
      // The new rows are held twice for a while: in SQLite's log, and in the database.
      const rows = bundle.data.size * STORED_PER_BYTE;
      const growth = Math.max(0, rows - (await store.backup.databaseBytes()));
      await demandFreeSpace(files, (plan?.bytes ?? 0) + imageBytes(images) + rows + growth);
      if (plan) {
        kept = await writeBundle(store, devices, plan, REPLACED, [
          between(keeping, 0.1, 0.9),
          between(keeping, 0.9, 1),
        ]);
      }
      const imagesShare = (1 - recordsShare({ ...bundle, images })) / 2;
      await stageImages(devices, { ...bundle, images }, between(replacing, 0, imagesShare));
      await replaceRecords(store, bundle, profiles, between(replacing, imagesShare, 1));
    });
  } catch (error) {
    await blameFullDisk(files, error).finally(() => Promise.allSettled([settleRestore(repository, files)]));
  }
  // The restore is done whatever happens here. The next launch, export or restore finishes what is left.
  await Promise.allSettled([settleRestore(repository, files)]);
  return { setAside: kept?.path === REPLACED.ifFaulty };
}
