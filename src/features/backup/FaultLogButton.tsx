import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { devices } from '../../native/devices';
import { shareFile } from '../../native/share';
import { FAULT_LOG, readFaults } from '../../services/backup/faultLog';

/** It needs no open ledger, so the recovery screen has it too. */
export function FaultLogButton(): ReactElement {
  const [note, setNote] = useState<'none' | 'notShared'>();
  const share = async (): Promise<void> => {
    const any = (await readFaults(devices)).length > 0;
    setNote(any ? undefined : 'none');
    if (any) await shareFile(FAULT_LOG, 'text/plain');
  };
  return (
    <>
      <Button
        label={t('backup.faults.share')}
        icon="share-2"
        kind="plain"
        onPress={() => void share().catch(() => setNote('notShared'))}
        testID="fault-log"
      />
      {note && <Notice tone={note === 'none' ? 'success' : 'danger'} text={t(`backup.faults.${note}`)} />}
    </>
  );
}
