import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Loaded } from '../components/States';
import { FrontDoorContext, useFrontDoor, useProfile, useSession } from '../context/session';
import { useLive } from '../context/useLive';
import { RecoveryCodeDialog } from '../features/people/RecoveryCodeDialog';
import { SignInContainer } from '../features/people/SignInContainer';
import { SetupContainer } from '../features/station/setup/SetupContainer';
import { frontDoor } from '../services/station/station';
import { StationNavigator } from './StationNavigator';

function Door({ launchProfileId }: { launchProfileId: number | undefined }): ReactElement {
  const { station } = useFrontDoor();
  const profile = useProfile();
  const turn = useSession((session) => session.turn);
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
      resumed={turn <= 1 && profile.id === launchProfileId}
    />
  );
}

/** First launch, the profile list or the station itself. */
export function Entrance({ launchProfileId }: { launchProfileId: number | undefined }): ReactElement {
  return (
    <Loaded state={useLive(frontDoor)}>
      {(door) => (
        <FrontDoorContext value={door}>
          <Door launchProfileId={launchProfileId} />
          <RecoveryCodeDialog />
        </FrontDoorContext>
      )}
    </Loaded>
  );
}
