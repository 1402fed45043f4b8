import { profilesIn, stationIn } from '../../../data/anyVersion';
import { storedVersion } from '../../../data/migrations';
import { openRepository } from '../../../data/repository';
import { accessAfterRestore, isActiveOwner, type Access } from '../../../domain/backup/access';
import { SCHEMA_VERSION } from '../../../domain/records';
import { demand } from '../../../domain/refusal';
import type { FileSource } from '../../devices';
import { inspect, type CheckedBundle } from '../inspect';
import { paceOf, type Watch } from '../pace';
import { accessFor, type Restore, type Restored } from '../restoring';
import { listStoredBackups, nextSetAsidePath, type StoredBackup } from '../storedBackups';
import { swapIn } from '../swap';
import { databaseOf, holdsLedger, listCopies, withDatabase, type DailyCopy } from './dailyCopies';
import { clearDamage, damageMark, markDamage } from './damage';
import { LEDGER, type Storage } from './databases';

export interface RecoveryChoices {
  copies: DailyCopy[];
  backups: StoredBackup[];
  /** The damage was found by a check, and the ledger itself may still open. */
  mayOpen: boolean;
  /** Today's PINs can still be read, and are kept. Otherwise a restore may set a new one. */
  keepsPins: boolean;
}

/** The ways out when the ledger will not open. No gate guards them, as there are no profiles to ask. */
export class Recovery {
  constructor(private readonly storage: Storage) {}

  async choices(): Promise<RecoveryChoices> {
    const { databases, devices } = this.storage;
    const copies: DailyCopy[] = [];
    for (const copy of await listCopies(devices.files)) {
      const station = await withDatabase(databases, databaseOf(copy), async (connection) =>
        (await storedVersion(connection)) <= SCHEMA_VERSION ? stationIn(connection) : undefined,
      ).catch(() => undefined);
      if (station && !station.sample) copies.push({ ...copy, station });
    }
    const { exported, beforeRestore } = await listStoredBackups(devices.files);
    const mayOpen = (await damageMark(devices.files)) === 'found';
    const backups = [...exported, ...beforeRestore].filter(({ sample }) => !sample);
    return { copies, backups, mayOpen, keepsPins: (await this.todaysAccess()) !== undefined };
  }

  openAnyway(): Promise<void> {
    return clearDamage(this.storage.devices.files);
  }

  goBackTo(copy: DailyCopy): Promise<void> {
    const { databases } = this.storage;
    return withDatabase(databases, databaseOf(copy), async (connection) => {
      demand(await holdsLedger(connection), 'copyDamaged');
      const [today, station] = [await this.todaysAccess(), await stationIn(connection)];
      await this.replaceLedger(async () => {
        await databases.copy(connection, LEDGER);
        if (!today || !station) return;
        await withDatabase(databases, LEDGER, async (ledger) =>
          (await openRepository(ledger)).note(async ({ records }) => {
            const { profiles } = accessAfterRestore(today, station.id, await records.all('profiles'));
            await records.save('profiles', profiles);
          }),
        );
      });
    });
  }

  check(source: FileSource, watch: Watch): Promise<CheckedBundle> {
    return inspect(this.storage.devices, source, paceOf(watch, 'checking'));
  }

  async restore(input: Restore): Promise<Restored> {
    const { databases, devices } = this.storage;
    const { profiles, recoveryCode } = await accessFor(devices, await this.todaysAccess(), input);
    await this.replaceLedger(() =>
      withDatabase(databases, LEDGER, async (connection) => {
        await swapIn(await openRepository(connection), devices, input.bundle, profiles, input);
      }),
    );
    return { recoveryCode, replaced: 'setAside' };
  }

  startEmpty(): Promise<void> {
    return this.replaceLedger(
      async () => void (await withDatabase(this.storage.databases, LEDGER, openRepository)),
    );
  }

  /** Undefined when the ledger is too damaged to tell. */
  private todaysAccess(): Promise<Access | undefined> {
    return withDatabase(this.storage.databases, LEDGER, async (connection) => {
      const [station, profiles] = [await stationIn(connection), await profilesIn(connection)];
      return station && profiles.some(isActiveOwner) ? { stationId: station.id, profiles } : undefined;
    }).catch(() => undefined);
  }

  /** The old file is kept, since an expert or a newer app may still read it. */
  private async replaceLedger(fill: () => Promise<void>): Promise<void> {
    const { databases, devices } = this.storage;
    await markDamage(devices.files, 'replacing');
    await databases.setAside(LEDGER, await nextSetAsidePath(devices.files, 'db'));
    await fill();
    await clearDamage(devices.files);
  }
}
