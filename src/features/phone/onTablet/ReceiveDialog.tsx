import { useState, type ReactElement } from 'react';

import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useGate, useMay } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { t } from '../../../i18n';
import type { Credentials } from '../../../services/people/identity';
import {
  acceptReport,
  previewReport,
  takeProgress,
  type ReportPreview,
} from '../../../services/phone/receiving';
import { readEnvelope } from '../../../services/phone/wire/envelope';
import { OwnerApproval } from '../../people';
import { ScanDialog, type Arrival } from '../ScanDialog';
import { ReportPreviewDialog } from './ReportPreviewDialog';

interface Shown {
  text: string;
  takeLower: boolean;
  preview: ReportPreview;
}

/** Takes a progress text at once, and a report once its preview is accepted. */
export function ReceiveDialog({
  start,
  onClose,
}: {
  start: 'camera' | 'text';
  onClose: () => void;
}): ReactElement {
  const [gate, go, isOwner] = [useGate(), useGo(), useMay('manage')];
  const [shown, setShown] = useState<Shown>();
  const [askingOwner, setAskingOwner] = useState(false);
  const accept = useCommand(acceptReport);
  const again = useCommand(previewReport, { instant: true });

  async function onCode({ text }: Arrival): Promise<void> {
    if (readEnvelope(text).kind !== 'progress')
      return setShown({ text, takeLower: false, preview: await gate.call(previewReport, { text }) });
    const { driverName: name, delivered, total } = await gate.call(takeProgress, text);
    announce(t('phone.receive.progress', { name, delivered, total }));
    onClose();
  }

  if (!shown)
    return (
      <ScanDialog
        title={t('phone.receive.title')}
        hint={t('phone.receive.hint')}
        {...{ start, onCode, onClose }}
      />
    );

  const { text, takeLower, preview } = shown;
  const save = (as?: Credentials): void =>
    accept.run(
      { text, takeLower },
      ({ runId, done }) => {
        announce(t('phone.report.accepted'));
        onClose();
        go.to(done ? 'Remit' : 'Run', { id: runId });
      },
      as,
    );
  const askOwner = preview.needsOwner && !isOwner;
  return (
    <>
      <ReportPreviewDialog
        {...{ preview, takeLower, askOwner, onClose }}
        command={{ busy: accept.busy, error: again.error ?? (askingOwner ? undefined : accept.error) }}
        onTakeLower={(lower) =>
          again.run({ text, takeLower: lower }, (fresh) =>
            setShown({ text, takeLower: lower, preview: fresh }),
          )
        }
        onAccept={() => (askOwner ? setAskingOwner(true) : save())}
      />
      {askingOwner && (
        <OwnerApproval command={accept} onApprove={save} onClose={() => setAskingOwner(false)} />
      )}
    </>
  );
}
