import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Inline } from '../../../components/Layout';
import { useLive } from '../../../context/useLive';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { phoneStatus } from '../../../services/phone/status';
import { ReceiveDialog, RunCode } from '../lazyParts';

/** For a run's page. It shows while the run has stops to do and its driver has a phone. */
export function SendRunButton({ sheet }: { sheet: RunSheet }): ReactElement | null {
  const { run, driverName, progress } = sheet;
  const paired = useLive(phoneStatus).data?.phones.some(({ driverId }) => driverId === run.driverId);
  const [open, setOpen] = useState(false);
  if (!paired || progress.pending === 0) return null;
  return (
    <>
      <Button
        label={t('phone.send.open')}
        icon="smartphone"
        fill
        onPress={() => setOpen(true)}
        testID="run-send"
      />
      {open && (
        <RunCode
          runId={run.id}
          driver={{ id: run.driverId, name: driverName }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** For Deliveries. They show once a phone is paired. */
export function ReceiveRunButtons(): ReactElement | null {
  const phones = useLive(phoneStatus).data?.phones;
  const [start, setStart] = useState<'camera' | 'text'>();
  if (!phones?.length) return null;
  return (
    <Inline wrap>
      <Button
        label={t('phone.receive.open')}
        icon="camera"
        fill
        onPress={() => setStart('camera')}
        testID="run-receive"
      />
      <Button
        label={t('phone.receive.paste')}
        icon="message-square"
        fill
        onPress={() => setStart('text')}
        testID="run-paste"
      />
      {start && <ReceiveDialog start={start} onClose={() => setStart(undefined)} />}
    </Inline>
  );
}
