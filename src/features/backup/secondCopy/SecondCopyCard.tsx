import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { SecondCopyStatus } from '../../../services/backup/status';
import { JobProgress } from '../longWork/JobProgress';
import { momentText } from '../restore/backupText';
import type { SecondCopyFlow } from './useSecondCopy';

export function SecondCopyCard({
  flow,
  status,
}: {
  flow: SecondCopyFlow;
  status?: SecondCopyStatus;
}): ReactElement {
  const { busy } = flow;
  if (!status) {
    return (
      <Card>
        <Text tone="quiet">{t(flow.possible ? 'backup.second.hint' : 'backup.second.impossible')}</Text>
        {flow.possible && (
          <Button
            label={t('backup.second.choose')}
            icon="folder-plus"
            busy={busy}
            onPress={flow.choose}
            testID="second-copy-choose"
          />
        )}
        <Notice text={flow.error} />
      </Card>
    );
  }
  const { folderName: name, lastAt, trouble } = status;
  return (
    <Card>
      <Stack gap="none" testID="second-copy">
        <Text look="strong">{t('backup.second.every', { name })}</Text>
        <Text look="caption" tone="quiet">
          {lastAt ? t('backup.second.last', { time: momentText(lastAt) }) : t('backup.noneYet')}
        </Text>
      </Stack>
      <Notice
        text={flow.error ?? (trouble && t(`backup.second.${trouble}Hint`))}
        testID="second-copy-error"
      />
      <JobProgress {...flow} />
      <Inline wrap>
        <Button
          label={t('backup.second.now')}
          icon="save"
          fill
          busy={busy}
          onPress={flow.copyNow}
          testID="second-copy-now"
        />
        <Button
          label={t('backup.second.change')}
          kind="plain"
          busy={busy}
          onPress={flow.choose}
          testID="second-copy-choose"
        />
        <Button
          label={t('backup.second.stop')}
          kind="plain"
          tone="quiet"
          onPress={flow.stop}
          testID="second-copy-stop"
        />
      </Inline>
    </Card>
  );
}
