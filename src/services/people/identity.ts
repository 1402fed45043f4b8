import type { Repository } from '../../data/repository';
import {
  isPin,
  pinWaitSeconds,
  plainRecoveryCode,
  RECOVERY_CODE_BYTES,
  recoveryCodeFrom,
} from '../../domain/people/pins';
import type { Profile } from '../../domain/records';
import { demand, refuse } from '../../domain/refusal';
import { randomHex, type Devices } from '../devices';

export interface Credentials {
  profileId: number;
  pin?: string;
}

// No hash protects four digits from someone who holds the file. The salt keeps equal PINs from looking
// equal, and the delay after wrong tries is the real guard.
async function hash(devices: Devices, secret: string, salt = randomHex(devices)): Promise<string> {
  return `${salt}:${await devices.sha256(`${salt}:${secret}`)}`;
}

export async function matches(
  devices: Devices,
  secret: string,
  stored: string | undefined,
): Promise<boolean> {
  return stored !== undefined && stored === (await hash(devices, secret, stored.split(':')[0]));
}

export interface PinChange {
  profile: Profile;
  /** For an owner. It is shown once, and only its hash is kept. */
  recoveryCode?: string;
}

/** Sets a PIN or, without one, takes it away. */
export async function withPin(
  devices: Devices,
  profile: Profile,
  pin: string | undefined,
): Promise<PinChange> {
  demand(pin === undefined || isPin(pin), 'invalidPin');
  const recoveryCode =
    pin && profile.role === 'owner' ? recoveryCodeFrom(devices.randomBytes(RECOVERY_CODE_BYTES)) : undefined;
  return {
    recoveryCode,
    profile: {
      ...profile,
      pinHash: pin && (await hash(devices, pin)),
      recoveryHash: recoveryCode && (await hash(devices, plainRecoveryCode(recoveryCode))),
      wrongPins: undefined,
      lastWrongPinAt: undefined,
    },
  };
}

/** Refuses unless the PIN is right. A wrong try is committed before it is reported, so a restart cannot wipe it. */
export async function proveIdentity(
  repository: Repository,
  devices: Devices,
  given: Credentials,
): Promise<void> {
  const found = await repository.read((store) => store.records.find('profiles', given.profileId));
  demand(found?.active, 'notAllowed');
  if (found.pinHash === undefined) return;
  const { pin = '' } = given;
  demand(isPin(pin), 'invalidPin');
  const right = await repository.write(async (store) => {
    const profile = (await store.records.find('profiles', found.id)) ?? found;
    const now = devices.now();
    const seconds = pinWaitSeconds(profile, now);
    demand(seconds === 0, 'pinDelay', { seconds });
    const ok = await matches(devices, pin, profile.pinHash);
    const tries = ok
      ? { wrongPins: undefined, lastWrongPinAt: undefined }
      : { wrongPins: (profile.wrongPins ?? 0) + 1, lastWrongPinAt: now.toISOString() };
    if (!ok || profile.wrongPins) await store.records.save('profiles', [{ ...profile, ...tries }]);
    return ok;
  });
  if (!right) refuse('wrongPin');
}
