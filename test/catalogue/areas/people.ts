import * as profiles from '../../../src/services/people/profiles';
import { key } from '../../support/station';
import { ANYONE, example, OWNER_ONLY, SIGNED_IN } from '../example';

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
];
