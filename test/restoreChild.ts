import { openLedger } from '../src/services/backup/ledgerFile/opening';
import { previewRestore, restoreBackup } from '../src/services/backup/restoring';
import { Gate } from '../src/services/gate';
import { nodeStorage } from './support/nodeDatabases';
import { diskSource } from './support/nodeFiles';

/** Restores the bundles in turn until it is killed, and prints a line as each one starts and ends. */
async function restoreForever(folder: string, paths: string[]): Promise<never> {
  const storage = nodeStorage(folder);
  const gate = new Gate((await openLedger(storage)).repository, storage.devices);
  await gate.signIn({ profileId: 1 });
  for (;;) {
    for (const path of paths) {
      const { bundle } = await gate.call(previewRestore, { source: diskSource(path) });
      console.log(`start ${path}`);
      await gate.call(restoreBackup, { bundle });
      console.log(`done ${path}`);
    }
  }
}

const [folder = '', ...paths] = process.argv.slice(2);
void restoreForever(folder, paths);
