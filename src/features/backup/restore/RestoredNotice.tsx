import type { ReactElement } from 'react';
import { create } from 'zustand';

import { IconButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { announce } from '../../../components/Toasts';
import { useDeviceSettings } from '../../../context/deviceSettings';
import { showRecoveryCode, useMay } from '../../../context/session';
import { t } from '../../../i18n';
import type { Restore, Restored } from '../../../services/backup/restoring';
import { momentText } from './backupText';

interface LastRestore {
  name: string;
  exportedAt: string;
  replaced: NonNullable<Restored['replaced']>;
}

const useLastRestore = create<{ last?: LastRestore }>(() => ({}));

/** Says that a restore has finished and, if it replaced anything, where that is now. */
export function afterRestore({ bundle }: Restore, restored: Restored): void {
  const { replaced } = restored;
  showRecoveryCode(restored);
  // The draft's ids were those of the records that have just gone.
  useDeviceSettings.setState({ draft: undefined });
  const last = replaced && { name: bundle.station.name, exportedAt: bundle.manifest.exportedAt, replaced };
  useLastRestore.setState({ last });
  if (!last) announce(t('backup.restored.fresh'));
}

/** Under the owner's top bar, until it is closed. */
export function RestoredNotice(): ReactElement | null {
  const { last } = useLastRestore();
  if (!useMay('manage') || !last) return null;
  const text = t(`backup.restored.${last.replaced}`, { name: last.name, time: momentText(last.exportedAt) });
  return (
    <Notice tone="success" text={text} testID="restore-done">
      <IconButton
        icon="x"
        tone="success"
        label={t('backup.restored.close')}
        onPress={() => useLastRestore.setState({ last: undefined })}
      />
    </Notice>
  );
}
