import * as profiles from '../../../src/services/people/profiles';
import * as pay from '../../../src/services/runs/pay/pay';
import { confirmRemittance } from '../../../src/services/runs/remitting';
import { key } from '../../support/station';
import { ANYONE, example, OWNER_ONLY, SIGNED_IN } from '../example';
import { PEOPLE as CAST, type Stage } from '../stage';

const driverId = CAST.driver;
const terms = { driverId, rates: { gallonCentavos: 300, slimCentavos: 300, dayCentavos: 20000 } };

async function unpaidRun({ call, doneRun }: Stage) {
  await call(pay.savePayRates, terms);
  await call(confirmRemittance, { runId: await doneRun(), cashCentavos: 0, spentCentavos: 0 });
  return { key: key(), driverId, viaDrawer: true, deductShortages: true };
}

const paidRun = async (stage: Stage) => stage.call(pay.payDriver, await unpaidRun(stage));

export const PEOPLE = [
  example(OWNER_ONLY, profiles.saveProfile, () => ({ name: key(), role: 'driver', pin: '4321' }) as const),
  example(SIGNED_IN, profiles.chooseLanguage, () => 'fil' as const),
  example(ANYONE, profiles.recoverOwner, async ({ call }) => {
    const { id, recoveryCode } = await call(profiles.saveProfile, {
      name: key(),
      role: 'owner',
      pin: '1111',
    });
    return { profileId: id, code: recoveryCode!, pin: '2222' };
  }),
  example(OWNER_ONLY, pay.savePayRates, () => terms),
  example(
    OWNER_ONLY,
    pay.removePayRates,
    async ({ call }) => (await call(pay.savePayRates, { ...terms, driverId: CAST.otherDriver })).driverId,
  ),
  example(OWNER_ONLY, pay.payAccount, async (stage) => {
    await paidRun(stage);
    return (await unpaidRun(stage)).driverId;
  }),
  example(OWNER_ONLY, pay.payHistory, paidRun),
  example(OWNER_ONLY, pay.addPayEntry, async ({ call }) => {
    await call(pay.savePayRates, terms);
    return { key: key(), driverId, kind: 'advance', amountCentavos: 30000, viaDrawer: true } as const;
  }),
  example(OWNER_ONLY, pay.payDriver, unpaidRun),
  example(OWNER_ONLY, pay.takeBackPayEntry, async (stage) => (await paidRun(stage)).id),
];
