import type { StationRefusal } from '../../domain/station/refusals';
import { checkData } from './station/checkData';
import { clock } from './station/clock';
import { settings } from './station/settings';
import { setup } from './station/setup';

export const station = {
  checkData,
  clock,
  settings,
  setup,
} as const;

export const stationRefusals = {
  alreadySetUp: 'This device already has a station.',
  notASample: 'This is a real station, not the sample.',
  dateNotConfirmed: 'Nothing was saved. Make sure that the tablet’s date is right, then save again.',
  dayTooOld: 'That day is too long ago. If the tablet shows it as today, correct the tablet’s date first.',
  sameDay: 'Choose a day other than the wrong date.',
  nothingOnDay: 'Nothing is recorded on that date.',
} as const satisfies Record<StationRefusal, string>;
