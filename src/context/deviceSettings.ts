import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Day } from '../domain/days';
import type { Language } from '../domain/records';
import type { TicketDraft } from '../forms/orders/ticketDraft';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** What belongs to this device and not to the business, so it is in no backup. */
export interface DeviceSettings {
  appearance: (typeof APPEARANCES)[number];
  /** Chosen at first launch. It holds until a profile has its own. */
  language: Language;
  /** The language of reminders and statements. */
  letterLanguage?: Language;
  lastProfileId?: number;
  /** The latest day that the clock has shown, or the last one that a user said was right. */
  latestDay?: Day;
  draft?: TicketDraft;
  /** The path of a backup file that is ready, until it has been handed over. */
  unsentBackup?: string;
  /** Earlier days chosen for paper entries, by form. They last until midnight or a change of profile. */
  entryDays?: { chosenOn: Day; profileId: number; days: Record<string, Day | undefined> };
}

export const useDeviceSettings = create(
  persist((): DeviceSettings => ({ appearance: 'system', language: 'en' }), {
    name: 'device-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
