import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { StoredBackup } from '../../services/backup/storedBackups';
import { JobProgress } from './longWork/JobProgress';
import { momentText, storedBackupText } from './restore/backupText';
import type { ExportFlow } from './useExport';

function LastFile({ flow, file }: { flow: ExportFlow; file: StoredBackup }): ReactElement {
  const { busy, saveToFolder } = flow;
  return (
    <>
      <Divider />
      <Stack gap="none">
        <Text look="strong">{t('backup.recovery.backup', { time: momentText(file.exportedAt) })}</Text>
        <Text look="caption" tone="quiet">
          {storedBackupText(file)}
        </Text>
      </Stack>
      <Inline wrap>
        <Button
          label={t('backup.exporting.share')}
          icon="share-2"
          fill
          busy={busy}
          onPress={() => flow.share(file.path)}
        />
        {saveToFolder && (
          <Button
            label={t('backup.exporting.saveToFolder')}
            icon="save"
            fill
            busy={busy}
            onPress={() => saveToFolder(file.path)}
          />
        )}
      </Inline>
    </>
  );
}

export function ExportCard({ flow, last }: { flow: ExportFlow; last?: StoredBackup }): ReactElement {
  return (
    <Card>
      <Text tone="quiet">{t('backup.exporting.hint')}</Text>
      <Button
        label={t('backup.exporting.action')}
        icon="upload"
        kind="solid"
        large
        busy={flow.busy}
        onPress={flow.start}
        testID="backup-export"
      />
      <JobProgress {...flow} />
      <Notice text={flow.error} testID="backup-error" />
      <Notice tone="primary" text={flow.outcome} testID="backup-outcome" />
      {last && <LastFile flow={flow} file={last} />}
    </Card>
  );
}
