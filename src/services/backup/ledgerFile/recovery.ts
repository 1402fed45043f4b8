import { storedVersion } from '../../../data/migrations';
import { openRepository } from '../../../data/repository';
import { SCHEMA_VERSION } from '../../../domain/records';
import { demand } from '../../../domain/refusal';
import type { FileSource } from '../../devices';
import { inspect, type CheckedBundle } from '../inspect';
import { paceOf, type Watch } from '../pace';
import { listStoredBackups, type StoredBackup } from '../storedBackups';
import { swapIn } from '../swap';
import { databaseOf, holdsLedger, listCopies, withDatabase, type DailyCopy } from './dailyCopies';
import { clearDamage, damageMark, markDamage } from './damage';
import { LEDGER, type Storage } from './databases';

const SET_ASIDE_FOLDER = 'set-aside';

export interface RecoveryChoices {
  copies: DailyCopy[];
  backups: StoredBackup[];
  /** The damage was found by a check, and the ledger itself may still open. */
  mayOpen: boolean;
}

/** The ways out when the ledger will not open. No gate guards them, as there are no profiles to ask. */
export class Recovery {
  constructor(private readonly storage: Storage) {}

  async choices(): Promise<RecoveryChoices> {
    const { databases, devices } = this.storage;
    const copies: DailyCopy[] = [];
    for (const copy of await listCopies(devices.files)) {
      const version = await withDatabase(databases, databaseOf(copy), storedVersion).catch(() => 0);
      if (version > 0 && version <= SCHEMA_VERSION) copies.push(copy);
    }
    const { exported, beforeRestore } = await listStoredBackups(devices.files);
    const mayOpen = (await damageMark(devices.files)) === 'found';
    return { copies, backups: [...exported, ...beforeRestore], mayOpen };
  }

  openAnyway(): Promise<void> {
    return clearDamage(this.storage.devices.files);
  }

  goBackTo(copy: DailyCopy): Promise<void> {
    const { databases } = this.storage;
    return withDatabase(databases, databaseOf(copy), async (connection) => {
      demand(await holdsLedger(connection), 'copyDamaged');
      await this.replaceLedger(() => databases.copy(connection, LEDGER));
    });
  }

  check(source: FileSource, watch: Watch): Promise<CheckedBundle> {
    return inspect(source, paceOf(watch, 'checking'));
  }

  restore(bundle: CheckedBundle, watch: Watch): Promise<void> {
    const { databases, devices } = this.storage;
    return this.replaceLedger(() =>
      withDatabase(databases, LEDGER, async (connection) =>
        swapIn(await openRepository(connection), devices, bundle, watch),
      ),
    );
  }

  startEmpty(): Promise<void> {
    return this.replaceLedger(
      async () => void (await withDatabase(this.storage.databases, LEDGER, openRepository)),
    );
  }

  /** The old file is kept, since an expert or a newer app may still read it. */
  private async replaceLedger(fill: () => Promise<void>): Promise<void> {
    const { databases, devices } = this.storage;
    const taken = (await devices.files.list(SET_ASIDE_FOLDER)).length;
    await markDamage(devices.files, 'replacing');
    await databases.setAside(LEDGER, `${SET_ASIDE_FOLDER}/ledger-${taken + 1}.db`);
    await fill();
    await clearDamage(devices.files);
  }
}
