import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FrameExtras } from './src/components/Frame';
import { KeyboardRoom } from './src/components/KeyboardRoom';
import { Page } from './src/components/Page';
import { Busy } from './src/components/States';
import { Overlays } from './src/components/Toasts';
import { useTimePassed } from './src/components/useTimePassed';
import { useDeviceSettings } from './src/context/deviceSettings';
import { noteFault } from './src/context/faults';
import { followGate, LedgerProvider } from './src/context/LedgerProvider';
import { loadFonts } from './src/design/fonts';
import { SchemeContext } from './src/design/theme';
import { PALETTES } from './src/design/tokens';
import {
  JobSign,
  keepOfferingBackup,
  RecoveryContainer,
  RestoredNotice,
  UpgradeScreen,
} from './src/features/backup';
import { t } from './src/i18n';
import { letScreenDraw, whileAwake } from './src/native/awake';
import { readFirstScreen } from './src/navigation/firstScreen';
import { RootScreen } from './src/navigation/RootScreen';
import type { Progress } from './src/services/backup/pace';
import type { Gate } from './src/services/gate';
import { startLedger } from './src/startup';

void preventAutoHideAsync();

type Launch = { gate: Gate; profileId: number | undefined } | { error: unknown };

declare global {
  /** Android recreates its Activity, and mounts the app again, while the script and the open ledger live on. */
  var launching: Promise<Launch> | undefined;
}

const useUpgrade = create<{ progress?: Progress }>(() => ({}));

const SLOW_LAUNCH_MS = 500;
const EXTRAS = { inBar: <JobSign />, underBar: <RestoredNotice /> };

async function launch(): Promise<Launch> {
  // The ledger opens even if the fonts or this device's settings do not.
  const [ledger] = await Promise.allSettled([
    whileAwake(() =>
      startLedger({ onProgress: (progress) => useUpgrade.setState({ progress }), rest: letScreenDraw }),
    ),
    useDeviceSettings.persist.rehydrate(),
    loadFonts(),
  ]);
  useUpgrade.setState({ progress: undefined });
  if (ledger.status === 'rejected') {
    noteFault('opening the ledger', ledger.reason);
    return { error: ledger.reason };
  }
  const gate = ledger.value;
  const profileId = useDeviceSettings.getState().lastProfileId;
  followGate(gate);
  keepOfferingBackup();
  // A profile with a PIN is refused here, and the profile list then asks for it.
  if (profileId !== undefined) await gate.signIn({ profileId }).catch(() => undefined);
  await readFirstScreen(gate);
  return { gate, profileId };
}

/** Drawing this would slow a usual launch, so it shows only in a longer one. */
function Opening(): ReactElement | null {
  if (!useTimePassed(SLOW_LAUNCH_MS)) return null;
  return (
    <Page title={t('common.appName')}>
      <Busy />
    </Page>
  );
}

function Launcher(): ReactElement {
  const [launched, setLaunched] = useState<Launch>();
  const { progress } = useUpgrade();
  const ready = launched !== undefined || progress !== undefined;
  useEffect(() => void (ready && hide()), [ready]);
  useEffect(() => {
    if (!launched) void (globalThis.launching ??= launch()).then(setLaunched);
  }, [launched]);
  const launchAgain = (): void => {
    globalThis.launching = undefined;
    setLaunched(undefined);
  };
  if (progress) return <UpgradeScreen {...progress} />;
  if (!launched) return <Opening />;
  if ('error' in launched) return <RecoveryContainer error={launched.error} onRecovered={launchAgain} />;
  return (
    <LedgerProvider gate={launched.gate}>
      <FrameExtras value={EXTRAS}>
        <RootScreen launchProfileId={launched.profileId} />
      </FrameExtras>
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
        <Overlays />
      </SafeAreaProvider>
    </SchemeContext>
  );
}
