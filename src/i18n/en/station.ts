import type { StationRefusal } from '../../domain/station/refusals';
import { checkData } from './station/checkData';
import { settings } from './station/settings';
import { setup } from './station/setup';

export const station = {
  checkData,
  settings,
  setup,
} as const;

export const stationRefusals = {
  alreadySetUp: 'This device already has a station.',
  notASample: 'This is a real station, not the sample.',
} as const satisfies Record<StationRefusal, string>;
