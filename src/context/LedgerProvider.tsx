import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Gate } from '../services/gate';
import type { Read } from '../services/useCase';
import { confirmDate, lookAtClock } from './clock';
import { useDeviceSettings } from './deviceSettings';
import { noteFault } from './faults';
import { GateContext, useSession } from './session';
import { liveQuery } from './useLive';

// React Query would otherwise wait for a timer before it draws each answer.
notifyManager.setScheduler(queueMicrotask);

/** No event tells an app that the clock was changed, so it looks this often. */
const CLOCK_LOOK_MS = 2000;

function useClock(): void {
  useEffect(() => {
    const stopFollowing = useSession.subscribe(
      ({ today }, before) => today !== before.today && markReadsStale(),
    );
    const timer = setInterval(lookAtClock, CLOCK_LOOK_MS);
    const waking = AppState.addEventListener('change', lookAtClock);
    return () => {
      stopFollowing();
      clearInterval(timer);
      waking.remove();
    };
  }, []);
}

function newCache(): QueryClient {
  // The ledger is on the device, so being offline must not pause a read, and only a commit makes one stale.
  const queries = { networkMode: 'always', staleTime: Infinity, retry: false } as const;
  const queryCache = new QueryCache({ onError: (error) => noteFault('reading', error) });
  return new QueryClient({ queryCache, defaultOptions: { queries } });
}

let cache = newCache();

const markReadsStale = (): void => void cache.invalidateQueries();

/** Starts a read before the screen that needs it is drawn. A failure is left for that screen to show. */
export function readAhead<Output>(gate: Gate, read: Read<void, Output>): Promise<Output | undefined> {
  const query = liveQuery(gate, read, undefined);
  // If no screen has taken the answer by the next save, none must open on it later.
  const stop = gate.onCommit(() => {
    stop();
    cache.removeQueries({ queryKey: query.queryKey, predicate: (held) => held.getObserversCount() === 0 });
  });
  return cache.fetchQuery(query).catch(() => undefined);
}

function ProfileCache({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(cache);
  useEffect(() => () => client.clear(), [client]);
  useClock();
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Keeps the session in step with the gate, from now on. */
export function followGate(gate: Gate): void {
  cache = newCache();
  useSession.setState({ signIns: 0, profileId: gate.profileId });
  lookAtClock();
  gate.beforeSaving(confirmDate);
  gate.onCommit(markReadsStale);
  gate.onProfileChange(() => {
    cache = newCache();
    useSession.setState(({ signIns }) => ({ signIns: signIns + 1, profileId: gate.profileId }));
    useDeviceSettings.setState(({ entryDays }) => {
      const someoneElse = gate.profileId !== undefined && gate.profileId !== entryDays?.profileId;
      return { lastProfileId: gate.profileId, entryDays: someoneElse ? undefined : entryDays };
    });
  });
}

/** Keeps screens up to date: every commit marks all reads as stale, and the screen in view reads again. */
export function LedgerProvider({ gate, children }: { gate: Gate; children: ReactNode }): ReactElement {
  const signIns = useSession((session) => session.signIns);
  return (
    <GateContext value={gate}>
      <ProfileCache key={signIns}>{children}</ProfileCache>
    </GateContext>
  );
}
