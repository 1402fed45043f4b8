import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { LoadedPage } from '../../../components/LoadedPage';
import { noteFault } from '../../../context/faults';
import { useGo } from '../../../context/navigation';
import { useGate, useStation } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useLive } from '../../../context/useLive';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import {
  confirmHandedBack,
  dropOldRuns,
  runsOnThisPhone,
  writeProgress,
} from '../../../services/phone/handingBack';
import { useShareText } from '../useShareText';
import { LeaveDialog, ReportCode, TakeCodeDialog } from './dialogs';
import { PhoneHomeScreen } from './PhoneHomeScreen';

interface PhoneHomeProps {
  LoadSheet: ComponentType<{ sheet: RunSheet }>;
  /** Given, the run's code shows at once, and closing it calls this. */
  onHandedOver?: () => void;
}

type Open = 'scan' | 'leave' | 'report' | { token: number };

export function PhoneHome({ LoadSheet, onHandedOver }: PhoneHomeProps): ReactElement {
  const [go, gate] = [useGo(), useGate()];
  const title = useStation().station?.name ?? '';
  const state = useLive(runsOnThisPhone);
  const [open, setOpen] = useState<Open | undefined>(onHandedOver && 'report');
  const [shared, share] = useShareText();
  const progress = useCommand(writeProgress);
  const handedBack = useCommand(confirmHandedBack);
  const onClose = onHandedOver ?? ((): void => setOpen(undefined));

  // Stops are marked while this screen is away, and it must not come back showing the run as it was.
  const client = useQueryClient();
  useEffect(() => () => client.removeQueries({ queryKey: [runsOnThisPhone.id] }), [client]);

  const anyExpired = state.data?.anyExpired;
  useEffect(() => {
    if (anyExpired)
      gate.call(dropOldRuns, undefined).catch((error: unknown) => noteFault('deleting old runs', error));
  }, [gate, anyExpired]);

  return (
    <LoadedPage title={title} state={state}>
      {({ current, earlier }) => (
        <>
          <PhoneHomeScreen
            {...{ title, current, earlier, shared }}
            loadSheet={current && <LoadSheet sheet={current.sheet} />}
            busy={progress.busy || handedBack.busy}
            error={progress.error ?? handedBack.error}
            onScan={() => setOpen('scan')}
            onDrive={(id) => go.to('Drive', { id })}
            onProgress={() =>
              progress.run(undefined, ({ code, ...counts }) =>
                share(`${t('phone.progress.sms', counts)} ${code}`),
              )
            }
            onReport={() => setOpen('report')}
            onEarlier={(token) => setOpen({ token })}
            onHandedBack={() => handedBack.run()}
            onLeave={() => setOpen('leave')}
          />
          {open === 'scan' && (
            <TakeCodeDialog
              unshown={current?.unshown}
              onRun={(id) => go.to('Drive', { id })}
              onClose={onClose}
            />
          )}
          {open === 'report' && current && (
            <ReportCode token={current.token} pending={current.sheet.progress.pending} onClose={onClose} />
          )}
          {typeof open === 'object' && <ReportCode token={open.token} pending={0} onClose={onClose} />}
          {open === 'leave' && <LeaveDialog onClose={onClose} />}
        </>
      )}
    </LoadedPage>
  );
}
