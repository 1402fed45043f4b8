import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Loaded } from '../components/States';
import { StationContext, useProfile, useSession, useStation } from '../context/session';
import { useLive } from '../context/useLive';
import { RecoveryCodeDialog, SignInContainer } from '../features/people';
import { SetupContainer } from '../features/station';
import { stationAndProfiles } from '../services/station/station';
import { StationNavigator } from './StationNavigator';

function CurrentScreen({ launchProfileId }: { launchProfileId: number | undefined }): ReactElement {
  const { station } = useStation();
  const profile = useProfile();
  const signIns = useSession((session) => session.signIns);
  const paddingBottom = useSafeAreaInsets().bottom;
  // A commit can arrive a moment before the sign-in that goes with it. Setup stays until that sign-in.
  const [settingUp] = useState(!station);
  if (!profile || settingUp) {
    return (
      <View style={{ flex: 1, paddingBottom }}>{settingUp ? <SetupContainer /> : <SignInContainer />}</View>
    );
  }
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
          <CurrentScreen launchProfileId={launchProfileId} />
          <RecoveryCodeDialog />
        </StationContext>
      )}
    </Loaded>
  );
}
