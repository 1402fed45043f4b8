import { dayOf } from '../../../src/domain/days';
import { checkMyData } from '../../../src/services/station/checkData';
import * as sample from '../../../src/services/station/sample';
import * as settings from '../../../src/services/station/settings';
import * as station from '../../../src/services/station/station';
import * as wrongDates from '../../../src/services/station/wrongDates';
import { ANYONE, example, NOBODY, noInput, OWNER_ONLY } from '../example';
import type { Stage } from '../stage';

async function paymentOnWrongDay({ connection, devices }: Stage) {
  await connection.execute(
    "UPDATE payments SET day = '2000-01-01' WHERE id = (SELECT max(id) FROM payments)",
  );
  return { wrongDay: '2000-01-01', rightDay: dayOf(devices.now()) };
}

export const STATION = [
  example(ANYONE, station.stationAndProfiles, noInput),
  example(NOBODY, station.setUpStation, () => ({ name: 'New Station', pin: '1234' }), 'founds'),
  example(NOBODY, sample.openSample, noInput, 'founds'),
  example(
    ANYONE,
    sample.leaveSample,
    ({ connection }) => connection.execute('UPDATE stations SET sample = 1'),
    'replaces',
  ),
  example(OWNER_ONLY, checkMyData, noInput),
  example(OWNER_ONLY, wrongDates.previewDateMove, paymentOnWrongDay),
  example(OWNER_ONLY, wrongDates.moveToRightDay, paymentOnWrongDay),
  example(OWNER_ONLY, settings.readSettings, noInput),
  example(OWNER_ONLY, settings.saveSettings, () => ({ defaultReorderLevel: 5 })),
];
