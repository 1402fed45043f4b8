import * as handingBack from '../../../src/services/phone/handingBack';
import { takeCode } from '../../../src/services/phone/onPhone';
import { pairPhone, unpairPhone } from '../../../src/services/phone/pairing';
import { acceptReport, previewReport, takeProgress } from '../../../src/services/phone/receiving';
import { sendRegulars, sendRun } from '../../../src/services/phone/sending';
import { phoneStatus } from '../../../src/services/phone/status';
import { deliverRest } from '../../../src/services/runs/driving';
import { asPhone, pairedPhone, type Phone } from '../../support/driversPhone';
import { COUNTER, example, NOBODY, OWNER_ONLY, SIGNED_IN } from '../example';
import { PEOPLE, smallStage, type Stage } from '../stage';

async function drive(tablet: Stage, phone: Phone): Promise<Phone> {
  await phone.take(tablet, (await tablet.pendingStop()).runId, true);
  await phone.call(deliverRest, { runId: (await phone.sheet()).run.id });
  return phone;
}

const backFromRun = async (stage: Stage) => drive(stage, await pairedPhone(stage));

/** Makes an empty device a phone with a finished run. A station stays as it is, and refuses all that a phone may do. */
async function onPhone<Input>(
  stage: Stage,
  prepare: (phone: Phone, tablet: Stage) => Promise<Input>,
  otherwise: Input,
) {
  if (await stage.repository.read((store) => store.records.find('profiles', PEOPLE.owner))) return otherwise;
  const [tablet, phone] = [await smallStage(), asPhone(stage)];
  await phone.pairWith(tablet);
  return prepare(await drive(tablet, phone), tablet);
}

const withRun = (stage: Stage) => onPhone(stage, async () => undefined, undefined);
const handedBack = (stage: Stage, time = '2027-01-15T12:00') =>
  onPhone(
    stage,
    async (phone) => {
      await phone.call(handingBack.confirmHandedBack, undefined);
      return phone.setClock(time);
    },
    undefined,
  );

export const PHONE = [
  example(SIGNED_IN, phoneStatus, async (stage) => void (await backFromRun(stage))),
  example(OWNER_ONLY, pairPhone, () => PEOPLE.driver),
  example(OWNER_ONLY, unpairPhone, async ({ call }) => {
    await call(pairPhone, PEOPLE.driver);
    return (await call(phoneStatus, undefined)).phones[0]!.id;
  }),
  example(COUNTER, sendRun, async ({ call, pendingStop }) => {
    await call(pairPhone, PEOPLE.driver);
    return (await pendingStop()).runId;
  }),
  example(OWNER_ONLY, sendRegulars, async ({ call }) => {
    await call(pairPhone, PEOPLE.driver);
    return PEOPLE.driver;
  }),
  example(COUNTER, takeProgress, async (stage) => (await backFromRun(stage)).progress()),
  example(COUNTER, previewReport, async (stage) => ({ text: await (await backFromRun(stage)).report() })),
  example(COUNTER, acceptReport, async (stage) => ({ text: await (await backFromRun(stage)).report() })),

  example(
    NOBODY,
    takeCode,
    async (stage) => {
      const nextRun = async (_: Phone, tablet: Stage) =>
        tablet.call(sendRun, (await tablet.pendingStop()).runId);
      return { text: await onPhone(stage, nextRun, ''), scanned: true, handedBack: true };
    },
    'founds',
  ),
  example(NOBODY, handingBack.runsOnThisPhone, withRun, 'founds'),
  example(
    NOBODY,
    handingBack.showReport,
    async (stage) => ({ token: await onPhone(stage, async (phone) => (await phone.current()).token, 0) }),
    'founds',
  ),
  example(NOBODY, handingBack.writeProgress, withRun, 'founds'),
  example(NOBODY, handingBack.confirmHandedBack, withRun, 'founds'),
  example(NOBODY, handingBack.dropOldRuns, (stage) => handedBack(stage, '2027-03-01T09:00'), 'founds'),
  example(NOBODY, handingBack.unpairThisPhone, handedBack, 'founds'),
];
