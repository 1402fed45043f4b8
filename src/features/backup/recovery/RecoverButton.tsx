import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { t } from '../../../i18n';

/** For damage that was found while the ledger is open. Launch then shows the recovery screen. */
export function RecoverButton(): ReactElement {
  const label = t('backup.recovery.now');
  return (
    <Button
      label={label}
      kind="solid"
      tone="danger"
      onPress={() => void reloadAppAsync()}
      testID="recover-now"
    />
  );
}
