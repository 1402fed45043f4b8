import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { useCommand } from '../../../context/useCommand';
import { t } from '../../../i18n';
import { pairPhone, unpairPhone } from '../../../services/phone/pairing';
import { sendRegulars, sendRun } from '../../../services/phone/sending';
import { CodeDialog } from '../CodeDialog';

interface Props {
  driver: { id: number; name: string };
  onClose: () => void;
}

export function PairingCode({ driver, onClose }: Props): ReactElement {
  return (
    <CodeDialog
      title={t('phone.pairing.codeTitle', { name: driver.name })}
      hint={t('phone.pairing.codeHint')}
      make={pairPhone}
      input={driver.id}
      way="toPhone"
      cameraOnly
      onClose={onClose}
    />
  );
}

export function RegularsCode({ driver, onClose }: Props): ReactElement {
  return (
    <CodeDialog
      title={t('phone.pairing.regulars')}
      hint={t('phone.pairing.regularsHint')}
      make={sendRegulars}
      input={driver.id}
      way="toPhone"
      onClose={onClose}
    />
  );
}

export function RunCode({ runId, driver, onClose }: Props & { runId: number }): ReactElement {
  return (
    <CodeDialog
      title={t('phone.send.title', { name: driver.name })}
      hint={t('phone.send.hint')}
      make={sendRun}
      input={runId}
      way="toPhone"
      onClose={onClose}
    />
  );
}

export function UnpairDialog({ linkId, onClose }: { linkId: string; onClose: () => void }): ReactElement {
  const unpair = useCommand(unpairPhone);
  return (
    <ConfirmDialog
      title={t('phone.pairing.removeTitle')}
      text={t('phone.pairing.removeText')}
      action={t('phone.pairing.remove')}
      tone="danger"
      command={unpair}
      onAction={() => unpair.run(linkId, onClose)}
      onClose={onClose}
    />
  );
}
