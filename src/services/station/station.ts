import type { WrongPins } from '../../domain/people/pins';
import { foundStation } from '../../domain/people/profiles';
import type { Language, Role } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { randomHex } from '../devices';
import { withPin } from '../people/identity';
import { command, read } from '../useCase';

/** A profile as screens may know it: without its hashes. */
export interface ProfileCard extends WrongPins {
  id: number;
  name: string;
  role: Role;
  active: boolean;
  hasPin: boolean;
  language?: Language;
}

export interface StationAndProfiles {
  station?: { name: string; sample: boolean };
  profiles: ProfileCard[];
}

/** All that can be seen before signing in. */
export const stationAndProfiles = read('public', async ({ store }): Promise<StationAndProfiles> => {
  const station = await store.records.station();
  const profiles = await store.records.all('profiles');
  return {
    station: station && { name: station.name, sample: station.sample === true },
    profiles: profiles.map(({ id, name, role, active, language, pinHash, wrongPins, lastWrongPinAt }) => ({
      id,
      name,
      role,
      active,
      language,
      hasPin: !!pinHash,
      wrongPins,
      lastWrongPinAt,
    })),
  };
});

export const setUpStation = command(
  'public',
  async ({ store, book, devices, signInAs }, form: { name: string; pin?: string; language?: Language }) => {
    demand(!(await store.records.station()), 'alreadySetUp');
    const owner = foundStation(book, randomHex(devices), form.name);
    const { profile, recoveryCode } = await withPin(devices, owner, form.pin);
    signInAs(book.put('profiles', { ...profile, language: form.language }).id);
    return { recoveryCode };
  },
);
