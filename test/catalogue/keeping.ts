import { exportBackup } from '../../src/services/backup/exporting';
import { previewRestore, restoreBackup } from '../../src/services/backup/restoring';
import { backupsOnDevice, backupStatus } from '../../src/services/backup/status';
import * as profiles from '../../src/services/people/profiles';
import { checkMyData } from '../../src/services/station/checkData';
import * as sample from '../../src/services/station/sample';
import * as settings from '../../src/services/station/settings';
import * as station from '../../src/services/station/station';
import { key } from '../support/station';
import { example, noInput } from './example';
import type { Stage } from './stage';

async function backupFile({ call, devices }: Stage) {
  const { path } = await call(exportBackup, {});
  return { source: (await devices.files.open(path))! };
}

export const KEEPING = [
  example(station.stationAndProfiles, noInput),
  example(station.setUpStation, () => ({ name: 'New Station', pin: '1234' }), 'founds'),
  example(sample.openSample, noInput, 'founds'),
  example(
    sample.leaveSample,
    ({ connection }) => connection.execute('UPDATE stations SET sample = 1'),
    'replaces',
  ),
  example(profiles.saveProfile, () => ({ name: key(), role: 'driver', pin: '4321' }) as const),
  example(profiles.recoverOwner, async ({ call }) => {
    const { id, recoveryCode } = await call(profiles.saveProfile, {
      name: key(),
      role: 'owner',
      pin: '1111',
    });
    return { profileId: id, code: recoveryCode!, pin: '2222' };
  }),
  example(checkMyData, noInput),
  example(backupStatus, noInput),
  example(backupsOnDevice, noInput),
  example(exportBackup, () => ({})),
  example(previewRestore, backupFile),
  example(
    restoreBackup,
    async (stage) => ({ bundle: (await stage.call(previewRestore, await backupFile(stage))).bundle }),
    'replaces',
  ),
  example(settings.readSettings, noInput),
  example(settings.saveSettings, () => ({ defaultReorderLevel: 5 })),
];
