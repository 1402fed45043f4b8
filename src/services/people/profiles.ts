import { plainRecoveryCode } from '../../domain/people/pins';
import * as rules from '../../domain/people/profiles';
import { demand } from '../../domain/refusal';
import { command } from '../useCase';
import { matches, withPin } from './identity';

export interface ProfileEntry extends rules.ProfileForm {
  /** A new PIN, or null to take the PIN away. Left out, it stays as it is. */
  pin?: string | null;
}

export const saveProfile = command('manage', async ({ store, book, devices, load }, form: ProfileEntry) => {
  await load();
  book.load('runs', await store.runs.unremitted());
  const saved = rules.saveProfile(book, form);
  if (form.pin === undefined) return { id: saved.id };
  const { profile, recoveryCode } = await withPin(devices, saved, form.pin ?? undefined);
  return { id: book.put('profiles', profile).id, recoveryCode };
});

/** For an owner who forgot their PIN. The code is used up, and a new one is returned. */
export const recoverOwner = command(
  'public',
  async ({ book, devices, load, signInAs }, form: { profileId: number; code: string; pin: string }) => {
    await load();
    const owner = book.get('profiles', form.profileId);
    const right = await matches(devices, plainRecoveryCode(form.code), owner.recoveryHash);
    demand(owner.active && right, 'wrongRecoveryCode');
    const { profile, recoveryCode } = await withPin(devices, owner, form.pin);
    signInAs(book.put('profiles', profile).id);
    return { recoveryCode };
  },
);
