import { checkData } from './station/checkData';
import { clock } from './station/clock';
import { settings } from './station/settings';
import { setup } from './station/setup';

export const station = {
  checkData,
  clock,
  settings,
  setup,
};

export const stationRefusals = {
  alreadySetUp: 'May station na sa device na ito.',
  notASample: 'Totoong station ito, hindi ang sample.',
  dateNotConfirmed: 'Walang na-save. Siguraduhing tama ang petsa ng tablet, saka i-save ulit.',
  dayTooOld:
    'Masyado nang matagal ang araw na iyan. Kung iyan ang petsa ngayon sa tablet, itama muna ang petsa nito.',
  sameDay: 'Pumili ng araw na iba sa maling petsa.',
  nothingOnDay: 'Walang nakatala sa petsang iyan.',
};
