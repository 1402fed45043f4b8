import type { Profile } from '../records';

/** Who gets into the station on this device today. */
export interface Access {
  stationId: string;
  profiles: readonly Profile[];
  /** The owner who is restoring. On the recovery screen nobody is signed in. */
  ownerId?: number;
}

export interface RestoredAccess {
  profiles: Profile[];
  /** Who is signed in afterwards. */
  ownerId: number;
}

export const isActiveOwner = ({ role, active }: Profile): boolean => role === 'owner' && active;

function withPinOf({ pinHash, recoveryHash, wrongPins, lastWrongPinAt }: Profile, profile: Profile): Profile {
  return { ...profile, pinHash, recoveryHash, wrongPins, lastWrongPinAt };
}

/** Everybody keeps today's PIN, and today's owners are the owners. */
function inSameStation(today: readonly Profile[], restored: readonly Profile[]): Profile[] {
  const known = restored.map((profile) => {
    const now = today.find(({ id }) => id === profile.id);
    if (!now) return profile;
    const rank = isActiveOwner(now) || isActiveOwner(profile) ? { role: now.role, active: now.active } : {};
    return { ...withPinOf(now, profile), ...rank };
  });
  return [
    ...known,
    ...today.filter((now) => isActiveOwner(now) && !restored.some(({ id }) => id === now.id)),
  ];
}

/** The restored station's profile for the owner who is restoring it. */
function counterpart(owner: Profile, restored: readonly Profile[]): Profile {
  const owners = restored.filter(isActiveOwner);
  const samePin = owners.find(({ pinHash }) => pinHash !== undefined && pinHash === owner.pinHash);
  return samePin ?? owners.find(({ name }) => name === owner.name) ?? (owners[0] as Profile);
}

/**
 * The profiles after a restore, which never changes how the owner gets in. `restored` has an active owner. Without
 * `today`, as on a fresh install, they stay as the backup has them.
 */
export function accessAfterRestore(
  today: Access | undefined,
  stationId: string,
  restored: readonly Profile[],
): RestoredAccess {
  const owners = today?.profiles.filter(isActiveOwner) ?? [];
  const owner = owners.find(({ id }) => id === today?.ownerId) ?? owners[0];
  if (!today || !owner)
    return { profiles: [...restored], ownerId: (restored.find(isActiveOwner) as Profile).id };
  const same = today.stationId === stationId;
  const ownerId = same ? owner.id : counterpart(owner, restored).id;
  const profiles = (same ? inSameStation(today.profiles, restored) : restored).map((profile) => {
    // An owner who comes with the file and has no PIN would be an open door beside the locked one.
    const stranger = !same || !today.profiles.some(({ id }) => id === profile.id);
    const open = stranger && isActiveOwner(profile) && profile.pinHash === undefined;
    return profile.id === ownerId || open ? withPinOf(owner, profile) : profile;
  });
  return { profiles, ownerId };
}
