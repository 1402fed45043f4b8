import { plainRecoveryCode } from '../../domain/people/pins';
import * as rules from '../../domain/people/profiles';
import type { Language } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { command } from '../useCase';
import { matches, withPin } from './identity';

export interface ProfileEntry extends rules.ProfileForm {
  /** A new PIN, or null to take the PIN away. Left out, it stays as it is. */
  pin?: string | null;
  /** A PIN for the owner who is saving someone else's profile. */
  ownerPin?: string;
}

export const saveProfile = command(
  'manage',
  async ({ store, book, devices, load, actor }, form: ProfileEntry) => {
    await load();
    book.load('runs', await store.runs.unremitted());
    const { id } = rules.saveProfile(book, form);
    const setPin = async (profileId: number, pin: string | null | undefined): Promise<string | undefined> => {
      if (pin === undefined) return undefined;
      const { profile, recoveryCode } = await withPin(
        devices,
        book.get('profiles', profileId),
        pin ?? undefined,
      );
      book.put('profiles', profile);
      return recoveryCode;
    };
    // Only one recovery code can be shown.
    demand(form.ownerPin === undefined || form.role !== 'owner', 'notAllowed');
    const theirCode = await setPin(id, form.pin);
    const ownersCode = await setPin(actor.id, form.ownerPin);
    return { id, recoveryCode: theirCode ?? ownersCode };
  },
);

export const chooseLanguage = command('signedIn', async ({ book, load, actor }, language: Language) => {
  await load();
  book.update('profiles', actor.id, { language });
});

/** For an owner who forgot their PIN. The code is used up, and a new one is returned. */
export const recoverOwner = command(
  'public',
  async ({ book, devices, load, signInAs }, form: { profileId: number; code: string; pin: string }) => {
    await load();
    const owner = book.get('profiles', form.profileId);
    const right = await matches(devices, plainRecoveryCode(form.code), owner.recoveryHash);
    demand(owner.active && owner.role === 'owner' && right, 'wrongRecoveryCode');
    const { profile, recoveryCode } = await withPin(devices, owner, form.pin);
    signInAs(book.put('profiles', profile).id);
    return { recoveryCode };
  },
);
