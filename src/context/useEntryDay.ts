import { useCallback } from 'react';

import type { Day } from '../domain/days';
import { useDeviceSettings } from './deviceSettings';
import { useSession, useToday } from './session';

/**
 * The earlier day that a form's entries are being recorded on, if any. It stays from one entry to the next, and
 * through a reload, until it is cleared, the profile changes or midnight comes.
 */
export function useEntryDay(form: string): [Day | undefined, (day: Day | undefined) => void] {
  const today = useToday();
  const profileId = useSession((session) => session.profileId) ?? 0;
  const day = useDeviceSettings(({ entryDays }) =>
    entryDays?.chosenOn === today ? entryDays.days[form] : undefined,
  );
  const setDay = useCallback(
    (chosen: Day | undefined) =>
      useDeviceSettings.setState(({ entryDays }) => {
        const others = entryDays?.chosenOn === today ? entryDays.days : {};
        return {
          entryDays: {
            chosenOn: today,
            profileId,
            days: { ...others, [form]: chosen === today ? undefined : chosen },
          },
        };
      }),
    [form, profileId, today],
  );
  return [day, setDay];
}
