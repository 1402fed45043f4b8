import { useState, type ReactElement } from 'react';

import { Loaded } from '../components/States';
import { useLanguage } from '../context/language';
import { StationContext, useProfile, useSession, useStation } from '../context/session';
import { useLive } from '../context/useLive';
import { isDriversPhone } from '../domain/phone/driversPhone';
import { RecoveryCodeDialog, SignInContainer } from '../features/people';
import { ClockQuestion, SetupContainer } from '../features/station';
import { stationAndProfiles } from '../services/station/station';
import { InOwnLanguage } from './InOwnLanguage';
import { PhoneNavigator } from './PhoneNavigator';
import { StationNavigator } from './StationNavigator';

function CurrentScreen({ launchProfileId }: { launchProfileId: number | undefined }): ReactElement {
  const { station, profiles } = useStation();
  const profile = useProfile();
  useLanguage();
  const signIns = useSession((session) => session.signIns);
  // Setup saves the station a moment before it signs the owner in. Keeping it up avoids a flash of the profile list.
  const [settingUp] = useState(!station);
  if (isDriversPhone(profiles)) return <PhoneNavigator />;
  if (settingUp) return <SetupContainer />;
  if (!profile) return <SignInContainer />;
  return (
    <StationNavigator
      key={profile.role}
      role={profile.role}
      resumed={signIns <= 1 && profile.id === launchProfileId}
    />
  );
}

/** First launch, the profile list or the station itself. */
export function RootScreen({ launchProfileId }: { launchProfileId: number | undefined }): ReactElement {
  return (
    <Loaded state={useLive(stationAndProfiles)}>
      {(known) => (
        <StationContext value={known}>
          <InOwnLanguage launchProfileId={launchProfileId}>
            <ClockQuestion>
              <CurrentScreen launchProfileId={launchProfileId} />
            </ClockQuestion>
            <RecoveryCodeDialog />
          </InOwnLanguage>
        </StationContext>
      )}
    </Loaded>
  );
}
