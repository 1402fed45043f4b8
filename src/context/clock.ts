import { dayOf } from '../domain/days';
import { demand } from '../domain/refusal';
import { isDoubtful } from '../domain/station/clock';
import { useDeviceSettings } from './deviceSettings';
import { useSession, useToday } from './session';

/** Brings the app's day in step with the device's clock, and remembers the day unless it is in doubt. */
export function lookAtClock(): { doubtful: boolean } {
  const today = dayOf(new Date());
  const { latestDay } = useDeviceSettings.getState();
  const doubtful = isDoubtful(today, latestDay);
  if (today !== useSession.getState().today) {
    useSession.setState({ today });
    // A waiting save was filled in under the old date.
    releaseSaves(false);
  }
  if (!doubtful && today !== latestDay) useDeviceSettings.setState({ latestDay: today });
  return { doubtful };
}

function releaseSaves(dateIsRight: boolean): void {
  const { heldSaves } = useSession.getState();
  useSession.setState({ heldSaves: [] });
  for (const release of heldSaves) release(dateIsRight);
}

export function answerDateQuestion(dateIsRight: boolean): void {
  if (dateIsRight) useDeviceSettings.setState({ latestDay: useSession.getState().today });
  releaseSaves(dateIsRight);
}

/** The gate runs this before each save. While the date is in doubt, the save waits for the user's answer. */
export function confirmDate(): Promise<void> | undefined {
  return lookAtClock().doubtful ? waitForAnswer() : undefined;
}

async function waitForAnswer(): Promise<void> {
  const dateIsRight = await new Promise<boolean>((release) =>
    useSession.setState(({ heldSaves }) => ({ heldSaves: [...heldSaves, release] })),
  );
  demand(dateIsRight, 'dateNotConfirmed');
}

export function useDateInDoubt(): boolean {
  const today = useToday();
  return useDeviceSettings(({ latestDay }) => isDoubtful(today, latestDay));
}
