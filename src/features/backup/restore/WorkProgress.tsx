import type { ReactElement } from 'react';

import { Across, Stack } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Words } from '../../../components/Text';
import { t } from '../../../i18n';
import type { Progress } from '../../../services/backup/pace';

export function WorkProgress({ stage, fraction }: Progress): ReactElement {
  const label = t(`backup.stage.${stage}`);
  const percent = Math.floor(fraction * 100);
  return (
    <Stack gap="sm" testID="backup-progress">
      <Across spread>
        <Words look="strong">{label}</Words>
        <Words look="strong">{t('backup.percent', { number: percent })}</Words>
      </Across>
      <ProgressBar label={label} done={percent} total={100} />
      <Words look="caption" tone="quiet">
        {t('backup.keepOpen')}
      </Words>
    </Stack>
  );
}
