import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { addDays, dayOf } from '../domain/days';
import type { Gate } from '../services/gate';
import { useDeviceSettings } from './deviceSettings';
import { noteFault } from './faults';
import { GateContext, useSession, useToday } from './session';

// By default each answer waits for a timer before it is drawn.
notifyManager.setScheduler(queueMicrotask);

/** A timer sleeps with the device, so waking up checks the day too. */
function useMidnight(onNewDay: () => void): void {
  const today = useToday();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const look = (): void => {
      clearTimeout(timer);
      const now = new Date();
      if (dayOf(now) === today) {
        timer = setTimeout(look, Date.parse(`${addDays(today, 1)}T00:00:00`) - now.getTime());
        return;
      }
      useSession.setState({ today: dayOf(now) });
      onNewDay();
    };
    look();
    const waking = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [today, onNewDay]);
}

function ProfileCache({ gate, children }: { gate: Gate; children: ReactNode }): ReactElement {
  const [{ client, refresh }] = useState(() => {
    // The ledger is on the device, so being offline must not pause a read, and only a commit makes one stale.
    const queries = { networkMode: 'always', staleTime: Infinity, retry: false } as const;
    const queryCache = new QueryCache({ onError: (error) => noteFault('reading', error) });
    const made = new QueryClient({ queryCache, defaultOptions: { queries } });
    return { client: made, refresh: () => void made.invalidateQueries() };
  });
  useEffect(() => gate.onCommit(refresh), [gate, refresh]);
  useEffect(() => () => client.clear(), [client]);
  useMidnight(refresh);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Keeps the session in step with the gate, from now on. */
export function followGate(gate: Gate): void {
  useSession.setState({ signIns: 0, profileId: gate.profileId, today: dayOf(new Date()) });
  gate.onProfileChange(() => {
    useSession.setState(({ signIns }) => ({ signIns: signIns + 1, profileId: gate.profileId }));
    useDeviceSettings.setState(({ entryDays }) => {
      const someoneElse = gate.profileId !== undefined && gate.profileId !== entryDays?.profileId;
      return { lastProfileId: gate.profileId, entryDays: someoneElse ? undefined : entryDays };
    });
  });
}

/** Every commit makes every read stale, and the screen in view reads again. That is all there is to "live". */
export function LedgerProvider({ gate, children }: { gate: Gate; children: ReactNode }): ReactElement {
  const signIns = useSession((session) => session.signIns);
  return (
    <GateContext value={gate}>
      <ProfileCache key={signIns} gate={gate}>
        {children}
      </ProfileCache>
    </GateContext>
  );
}
