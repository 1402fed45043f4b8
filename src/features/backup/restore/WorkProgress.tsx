import type { ReactElement } from 'react';

import { Inline, Stack } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { Progress } from '../../../services/backup/pace';

export function WorkProgress({ stage, fraction, hint }: Progress & { hint?: string }): ReactElement {
  const label = t(`backup.stage.${stage}`);
  const percent = Math.floor(fraction * 100);
  return (
    <Stack gap="sm" testID="backup-progress">
      <Inline spread>
        <Text look="strong">{label}</Text>
        <Text look="strong">{t('backup.percent', { number: percent })}</Text>
      </Inline>
      <ProgressBar label={label} done={percent} total={100} />
      <Text look="caption" tone="quiet">
        {hint ?? t('backup.keepOpen')}
      </Text>
    </Stack>
  );
}
