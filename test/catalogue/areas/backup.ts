import { exportBackup } from '../../../src/services/backup/exporting';
import { previewRestore, restoreBackup } from '../../../src/services/backup/restoring';
import { makeSecondCopy, setSecondCopyFolder } from '../../../src/services/backup/secondCopy';
import { backupsOnDevice, backupStatus } from '../../../src/services/backup/status';
import { example, noInput, OWNER_ONLY, SIGNED_IN } from '../example';
import type { Stage } from '../stage';

async function backupFile({ call, devices }: Stage) {
  const { path } = await call(exportBackup, {});
  return { source: (await devices.files.open(path))! };
}

export const BACKUP = [
  example(OWNER_ONLY, backupStatus, noInput),
  example(OWNER_ONLY, backupsOnDevice, noInput),
  example(OWNER_ONLY, exportBackup, () => ({})),
  example(OWNER_ONLY, setSecondCopyFolder, noInput),
  example(SIGNED_IN, makeSecondCopy, () => ({})),
  example(OWNER_ONLY, previewRestore, backupFile),
  example(
    OWNER_ONLY,
    restoreBackup,
    async (stage) => ({ bundle: (await stage.call(previewRestore, await backupFile(stage))).bundle }),
    'replaces',
  ),
];
