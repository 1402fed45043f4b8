import type { ReactElement } from 'react';

import { useGate } from '../../../context/session';
import { t } from '../../../i18n';
import { takeCode } from '../../../services/phone/onPhone';
import { ScanDialog } from '../ScanDialog';

/** Pairing signs the driver in, which takes the first screen and this dialog away. */
export function PairDialog({ onClose }: { onClose: () => void }): ReactElement {
  const gate = useGate();
  return (
    <ScanDialog
      title={t('phone.pairing.scanTitle')}
      hint={t('phone.pairing.scanHint')}
      start="cameraOnly"
      onCode={async (arrival) => void (await gate.call(takeCode, arrival))}
      onClose={onClose}
    />
  );
}
