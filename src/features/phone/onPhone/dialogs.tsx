import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { announce } from '../../../components/Toasts';
import { useGate } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { t } from '../../../i18n';
import { unpairThisPhone, showReport } from '../../../services/phone/handingBack';
import { takeCode, type Taken } from '../../../services/phone/onPhone';
import { CodeDialog } from '../CodeDialog';
import { ScanDialog, type Arrival } from '../ScanDialog';

interface TakeCodeProps {
  /** The run on the phone has marks that were in no code yet. */
  unshown: boolean | undefined;
  onRun: (runId: number) => void;
  onClose: () => void;
}

export function TakeCodeDialog({ unshown, onRun, onClose }: TakeCodeProps): ReactElement {
  const gate = useGate();
  const [waiting, setWaiting] = useState<Arrival>();
  const replace = useCommand(takeCode);

  function finish(taken: Taken, arrival: Arrival): void {
    if (taken.kind === 'blocked') return setWaiting(arrival);
    onClose();
    if (taken.kind === 'pass') onRun(taken.runId);
    else if (taken.kind === 'regulars') announce(t('phone.home.regularsTaken', { number: taken.count }));
    else announce(t('phone.home.paired', { name: taken.stationName }));
  }

  if (waiting) {
    return (
      <ConfirmDialog
        title={t('phone.home.replaceTitle')}
        text={t('phone.home.replaceText')}
        action={t('phone.home.confirm')}
        closeLabel={t('phone.home.notYet')}
        command={replace}
        onAction={() => replace.run({ ...waiting, handedBack: true }, (taken) => finish(taken, waiting))}
        onClose={onClose}
        testID="phone-replace"
      >
        {unshown && <Notice tone="accent" text={t('phone.home.neverShown')} />}
      </ConfirmDialog>
    );
  }
  return (
    <ScanDialog
      title={t('phone.home.scanTitle')}
      hint={t('phone.home.scanHint')}
      onCode={async (arrival) => finish(await gate.call(takeCode, arrival), arrival)}
      onClose={onClose}
    />
  );
}

export function ReportCode(props: { token: number; pending: number; onClose: () => void }): ReactElement {
  const { token, pending, onClose } = props;
  const [withPass, setWithPass] = useState(false);
  return (
    <CodeDialog
      key={String(withPass)}
      title={t('phone.home.handBack')}
      hint={t(withPass ? 'phone.home.wholeHint' : 'phone.home.reportHint')}
      make={showReport}
      input={{ token, withPass }}
      way="toTablet"
      onClose={onClose}
    >
      {pending > 0 && <Notice tone="accent" text={t('phone.home.stopsLeft', { number: pending })} />}
      {!withPass && (
        <Button
          label={t('phone.home.whole')}
          kind="plain"
          onPress={() => setWithPass(true)}
          testID="code-whole"
        />
      )}
    </CodeDialog>
  );
}

export function LeaveDialog({ onClose }: { onClose: () => void }): ReactElement {
  const leave = useCommand(unpairThisPhone);
  return (
    <ConfirmDialog
      title={t('phone.home.leaveTitle')}
      text={t('phone.home.leaveText')}
      action={t('phone.home.leaveAction')}
      tone="danger"
      command={leave}
      onAction={() => leave.run()}
      onClose={onClose}
    />
  );
}
