import {
  getStateFromPath,
  NavigationContainer,
  StackActions,
  useIsFocused,
  useNavigation,
  useRoute,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { FrameSlots } from '../components/Frame';
import { Busy } from '../components/States';
import { noteFault } from '../context/faults';
import { useLanguage } from '../context/language';
import { useGate, useProfile, useStation } from '../context/session';
import { PhoneHome } from '../features/phone';
import { DriveContainer } from '../features/runs/driving/DriveContainer';
import { LoadSheet } from '../features/runs/planning/LoadSheet';
import { t } from '../i18n';

const Stack = createNativeStackNavigator();

/** Driver Run keeps its name and its path. Where it leads to the remittance, the phone hands the run back. */
const PATHS = {
  Home: '',
  Drive: { path: 'runs/:id/drive', parse: { id: Number } },
  Remit: { path: 'runs/:id/remit', parse: { id: Number } },
};

const LINKING: LinkingOptions<ParamListBase> = {
  prefixes: [],
  config: { initialRouteName: 'Home', screens: PATHS },
  getStateFromPath: (path, config) => getStateFromPath(path, config) ?? { routes: [{ name: 'Home' }] },
};

function PhoneScene(): ReactElement | null {
  const { name, params } = useRoute();
  const navigation = useNavigation();
  useLanguage();
  const slots = useMemo(
    () => ({ onBack: name === 'Home' ? undefined : navigation.goBack }),
    [name, navigation],
  );
  // No screen here holds typed work, so a covered one need not stay.
  if (!useIsFocused()) return null;
  const { id = 0 } = (params ?? {}) as { id?: number };
  const goHome = (): void => navigation.dispatch(StackActions.popToTop());
  return (
    <FrameSlots value={slots}>
      <ErrorBoundary onFault={noteFault}>
        {name === 'Drive' ? (
          <DriveContainer id={id} />
        ) : (
          <PhoneHome LoadSheet={LoadSheet} onHandedOver={name === 'Remit' ? goHome : undefined} />
        )}
      </ErrorBoundary>
    </FrameSlots>
  );
}

/** All that a driver's phone shows. Its one profile has no PIN, and is always signed in. */
export function PhoneNavigator(): ReactElement {
  const gate = useGate();
  const signedIn = useProfile() !== undefined;
  const profileId = useStation().profiles[0]?.id;
  useEffect(() => {
    if (signedIn || profileId === undefined) return;
    gate.signIn({ profileId }).catch((error: unknown) => noteFault('signing in', error));
  }, [gate, signedIn, profileId]);
  if (!signedIn) return <Busy />;
  return (
    <NavigationContainer linking={LINKING} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {Object.keys(PATHS).map((name) => (
          <Stack.Screen key={name} name={name} component={PhoneScene} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
