import { createContext, useContext, useState } from 'react';
import { create } from 'zustand';

import { dayOf, type Day } from '../domain/days';
import { may, type Permission } from '../domain/people/permissions';
import { randomHex } from '../services/devices';
import type { Gate } from '../services/gate';
import type { ProfileCard, StationAndProfiles } from '../services/station/station';

interface Session {
  /** Counts sign-ins and sign-outs. Each one starts with empty screens and an empty cache. */
  signIns: number;
  profileId?: number;
  today: Day;
  /** Saves that wait to hear whether the date is right. */
  heldSaves: ((dateIsRight: boolean) => void)[];
  /** An owner's new recovery code, until they say that it is written down. */
  recoveryCode?: string;
}

export const useSession = create<Session>(() => ({ signIns: 0, today: dayOf(new Date()), heldSaves: [] }));

export const GateContext = createContext<Gate | undefined>(undefined);
export const StationContext = createContext<StationAndProfiles>({ profiles: [] });

export function useGate(): Gate {
  const gate = useContext(GateContext);
  if (!gate) throw new Error('The ledger is not open.');
  return gate;
}

/** The station's name and its profiles. */
export function useStation(): StationAndProfiles {
  return useContext(StationContext);
}

export function useProfile(): ProfileCard | undefined {
  const profileId = useSession((session) => session.profileId);
  return useStation().profiles.find(({ id, active }) => id === profileId && active);
}

/** For hiding what the gate would refuse anyway. */
export function useMay(permission: Permission): boolean {
  return may(useProfile()?.role, permission);
}

/** Follows the device's clock: at midnight, and when its date is changed. */
export function useToday(): Day {
  return useSession((session) => session.today);
}

/** The key that makes saving a form twice harmless, and a function that renews it for the next record. */
export function useSaveKey(): [key: string, renew: () => void] {
  const { devices } = useGate();
  const [key, setKey] = useState(() => randomHex(devices));
  return [key, () => setKey(randomHex(devices))];
}

/** Pass it the result of a command that may have set an owner's PIN. */
export function showRecoveryCode({ recoveryCode }: { recoveryCode?: string }): void {
  useSession.setState({ recoveryCode });
}
