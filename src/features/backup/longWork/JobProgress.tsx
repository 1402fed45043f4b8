import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { t } from '../../../i18n';
import type { Progress } from '../../../services/backup/pace';
import { WorkProgress } from '../restore/WorkProgress';

interface Props {
  progress?: Progress;
  cancel(): void;
}

/** On a job's own screen, while it runs. */
export function JobProgress({ progress, cancel }: Props): ReactElement | null {
  if (!progress) return null;
  return (
    <Stack gap="sm">
      <WorkProgress {...progress} hint={t('backup.work.goOn')} />
      <Button label={t('common.cancel')} tone="quiet" onPress={cancel} testID="backup-cancel" />
    </Stack>
  );
}
