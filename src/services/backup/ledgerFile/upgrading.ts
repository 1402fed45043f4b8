import { databaseBytes, stationIn } from '../../../data/anyVersion';
import type { Connection } from '../../../data/connection';
import { openRepository, type Repository } from '../../../data/repository';
import { isSound } from '../../../data/soundness';
import { blameFullDisk, demandFreeSpace } from '../freeSpace';
import { between, paceOf, type Watch } from '../pace';
import { SET_ASIDE_FOLDER } from '../storedBackups';
import { addCopy, holdsLedger, tidyCopies, withDatabase } from './dailyCopies';
import type { Storage } from './databases';

/** As multiples of the ledger: its copy, the tables that are written anew, and SQLite's log of that. */
const SPACE_FOR_UPGRADE = 3;

/** The copy joins the daily copies, where the recovery screen offers it. That of a damaged ledger is set aside. */
async function copyFirst(storage: Storage, ledger: Connection, watch: Watch): Promise<void> {
  const { databases } = storage;
  const station = await stationIn(ledger);
  if (!station || station.sample) return;
  const pace = paceOf(watch, 'copying');
  await addCopy(storage, { station, beforeUpgrade: true }, async (name) => {
    await pace(0);
    await databases.copy(ledger, name, between(pace, 0, 0.4));
    await pace(0.4);
    if (await withDatabase(databases, name, holdsLedger)) return true;
    if (await isSound(ledger)) throw new Error('The copy before the upgrade did not read back.');
    await databases.setAside(name, `${SET_ASIDE_FOLDER}/before-upgrade.db`);
    return false;
  });
}

/** Opens a ledger of an older version. Whatever stops it leaves that version whole, for the next launch to try. */
export async function upgradeLedger(storage: Storage, ledger: Connection, watch: Watch): Promise<Repository> {
  const { files } = storage.devices;
  await tidyCopies(storage);
  await demandFreeSpace(files, SPACE_FOR_UPGRADE * (await databaseBytes(ledger)));
  try {
    await copyFirst(storage, ledger, watch);
    return await openRepository(ledger, paceOf(watch, 'upgrading'));
  } catch (error) {
    return blameFullDisk(files, error);
  }
}
