import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { KeyboardRoom } from './src/components/KeyboardRoom';
import { Page } from './src/components/Page';
import { Busy } from './src/components/States';
import { Toasts } from './src/components/Toasts';
import { useDeviceSettings } from './src/context/deviceSettings';
import { noteFault } from './src/context/faults';
import { followGate, LedgerProvider } from './src/context/LedgerProvider';
import { loadFonts } from './src/design/fonts';
import { SchemeContext } from './src/design/theme';
import { PALETTES } from './src/design/tokens';
import { RecoveryContainer } from './src/features/backup';
import { t } from './src/i18n';
import { RootScreen } from './src/navigation/RootScreen';
import type { Gate } from './src/services/gate';
import { startLedger } from './src/startup';

void preventAutoHideAsync();

type Launch = { gate: Gate; profileId: number | undefined } | { error: unknown };

async function launch(): Promise<Launch> {
  // The ledger opens even if the fonts or this device's settings do not.
  const [ledger] = await Promise.allSettled([
    startLedger(),
    useDeviceSettings.persist.rehydrate(),
    loadFonts(),
  ]);
  if (ledger.status === 'rejected') {
    noteFault('opening the ledger', ledger.reason);
    return { error: ledger.reason };
  }
  const gate = ledger.value;
  const profileId = useDeviceSettings.getState().lastProfileId;
  followGate(gate);
  // A profile with a PIN is refused here, and the profile list then asks for it.
  if (profileId !== undefined) await gate.signIn({ profileId }).catch(() => undefined);
  return { gate, profileId };
}

function Launcher(): ReactElement {
  const [launched, setLaunched] = useState<Launch>();
  useEffect(() => {
    if (launched) hide();
    else void launch().then(setLaunched);
  }, [launched]);
  if (!launched)
    return (
      <Page title={t('common.appName')}>
        <Busy />
      </Page>
    );
  if ('error' in launched)
    return <RecoveryContainer error={launched.error} onRecovered={() => setLaunched(undefined)} />;
  return (
    <LedgerProvider gate={launched.gate}>
      <RootScreen launchProfileId={launched.profileId} />
    </LedgerProvider>
  );
}

export function App(): ReactElement {
  const appearance = useDeviceSettings((settings) => settings.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <SafeAreaView edges={['left', 'right']} style={{ flex: 1, backgroundColor: PALETTES[scheme].page }}>
          <KeyboardRoom>
            <ErrorBoundary onFault={noteFault}>
              <Launcher />
            </ErrorBoundary>
          </KeyboardRoom>
        </SafeAreaView>
        <Toasts />
      </SafeAreaProvider>
    </SchemeContext>
  );
}
