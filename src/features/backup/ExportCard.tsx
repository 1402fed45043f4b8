import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Across, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Text';
import { t } from '../../i18n';
import type { ShelvedBackup } from '../../services/backup/storedBackups';
import { momentText, shelvedText } from './restore/backupText';
import { WorkProgress } from './restore/WorkProgress';
import type { ExportFlow } from './useExport';

function LastFile({ flow, file }: { flow: ExportFlow; file: ShelvedBackup }): ReactElement {
  const { busy, saveToFolder } = flow;
  return (
    <>
      <Divider />
      <Stack gap="none">
        <Words look="strong">{t('backup.recovery.backup', { time: momentText(file.exportedAt) })}</Words>
        <Words look="caption" tone="quiet">
          {shelvedText(file)}
        </Words>
      </Stack>
      <Across wrap>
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
      </Across>
    </>
  );
}

export function ExportCard({ flow, last }: { flow: ExportFlow; last?: ShelvedBackup }): ReactElement {
  const cancel = (
    <Button label={t('common.cancel')} tone="quiet" onPress={flow.cancel} testID="backup-cancel" />
  );
  return (
    <Card>
      <Words tone="quiet">{t('backup.exporting.hint')}</Words>
      <Button
        label={t('backup.exporting.action')}
        icon="upload"
        kind="solid"
        large
        busy={flow.busy}
        onPress={flow.start}
        testID="backup-export"
      />
      <Notice text={flow.error} testID="backup-error" />
      <Notice tone="primary" text={flow.outcome} testID="backup-outcome" />
      {last && <LastFile flow={flow} file={last} />}
      {flow.progress && (
        <Dialog title={t('backup.exporting.title')} onClose={flow.cancel} footer={cancel}>
          <WorkProgress {...flow.progress} />
        </Dialog>
      )}
    </Card>
  );
}
