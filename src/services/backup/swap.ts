import { upgradeRecords } from '../../data/migrations';
import type { Repository } from '../../data/repository';
import type { Store } from '../../data/store';
import { SCHEMA_VERSION, type Collection, type Profile } from '../../domain/records';
import type { Devices } from '../devices';
import { derive } from './derive';
import { blameFullDisk, demandFreeSpace } from './freeSpace';
import { imageBytes, newImages, settleImages, stageImages } from './images';
import { recordsShare, type CheckedBundle } from './inspect';
import { between, paceOf, type Pace, type Watch } from './pace';
import { readRecords } from './readRecords';
import { nextBeforeRestorePath, pruneBeforeRestore } from './storedBackups';
import { planBundle, writeBundle } from './writeBundle';

/** Rows and indexes take about this much for each byte of data.json. */
const STORED_PER_BYTE = 1.3;

async function replaceRecords(
  store: Store,
  bundle: CheckedBundle,
  owner: Profile,
  pace: Pace,
): Promise<void> {
  const { station, manifest } = bundle;
  const sameStation = (await store.records.station())?.id === station.id;
  const given = sameStation ? await store.records.counters() : {};
  await store.records.clear();
  await readRecords(bundle, between(pace, 0, 0.85), ({ collection, records }) =>
    store.records.save<Collection>(collection, records),
  );
  await derive(store, manifest, between(pace, 0.85, 0.93));
  await upgradeRecords(store, manifest.schemaVersion, between(pace, 0.93, 1));
  for (const counters of [given, manifest.counters ?? {}]) await store.records.raiseCounters(counters);
  const lastBackupAt = manifest.automatic ? station.lastBackupAt : manifest.exportedAt;
  await store.records.save('stations', [{ ...station, schemaVersion: SCHEMA_VERSION, lastBackupAt }]);
  await store.records.save('profiles', [owner]);
  await store.backup.markImagesWaiting(true);
}

/**
 * Puts a checked bundle in the ledger's place, all or nothing. The backup of what was there is made in the same
 * transaction, so no sale can fall between the two.
 */
export async function swapIn(
  repository: Repository,
  devices: Devices,
  bundle: CheckedBundle,
  { owner = bundle.owner, ...watch }: Watch & { owner?: Profile },
): Promise<void> {
  const { files } = devices;
  const [keeping, replacing] = [paceOf(watch, 'keeping'), paceOf(watch, 'replacing')];
  await settleImages(repository, files);
  const keptPath = await nextBeforeRestorePath(files);
  try {
    await repository.replace(async (store) => {
      const plan = (await store.records.station()) && (await planBundle(store, devices, true));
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
        await writeBundle(store, files, plan, keptPath, [
          between(keeping, 0.1, 0.55),
          between(keeping, 0.55, 1),
        ]);
      }
      const imagesShare = (1 - recordsShare({ ...bundle, images })) / 2;
      await stageImages(files, { ...bundle, images }, between(replacing, 0, imagesShare));
      await replaceRecords(store, bundle, owner, between(replacing, imagesShare, 1));
    });
  } catch (error) {
    // Nothing changed, so this backup would only push out one that matters.
    await blameFullDisk(files, error).finally(() =>
      Promise.allSettled([files.remove(keptPath), settleImages(repository, files)]),
    );
  }
  // The restore is done whatever happens here. The next launch, export or restore finishes what is left.
  await Promise.allSettled([settleImages(repository, files), pruneBeforeRestore(files)]);
}
