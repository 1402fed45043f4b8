import { useState, type ReactElement } from 'react';

import { Rows, Section } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import type { CommandState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { DailyCopy } from '../../../services/backup/ledgerFile/dailyCopies';
import type { RecoveryChoices } from '../../../services/backup/ledgerFile/recovery';
import { momentText, storedBackupText } from '../restore/backupText';
import { RestoreControls } from '../restore/RestoreControls';
import type { RestoreFlow } from '../restore/useRestore';

export interface WaysOutProps {
  choices: RecoveryChoices;
  restoring: RestoreFlow;
  work: CommandState;
  onGoBackTo: (copy: DailyCopy) => void;
  onOpenAnyway: () => void;
  onStartEmpty: () => void;
}

export function WaysOut({ choices, restoring, work, ...on }: WaysOutProps): ReactElement {
  const [asking, setAsking] = useState<DailyCopy | 'empty'>();
  const question = { command: work, onClose: () => work.busy || setAsking(undefined) };
  const kept = <Text tone="quiet">{t('backup.recovery.setAside')}</Text>;
  return (
    <>
      <Section title={t('backup.recovery.copies')}>
        {choices.copies.length === 0 ? (
          <Text tone="quiet">{t('backup.recovery.noCopies')}</Text>
        ) : (
          <Rows>
            {choices.copies.map((copy) => (
              <Row
                key={copy.number}
                icon="copy"
                title={t('backup.recovery.copy', { time: momentText(copy.madeAt) })}
                detail={copy.station?.name}
                onPress={() => setAsking(copy)}
                testID="recovery-copy"
              />
            ))}
          </Rows>
        )}
      </Section>
      <Section title={t('backup.recovery.backups')}>
        {choices.backups.length > 0 && (
          <Rows>
            {choices.backups.map((backup) => (
              <Row
                key={backup.path}
                icon="archive"
                title={t('backup.recovery.backup', { time: momentText(backup.exportedAt) })}
                detail={storedBackupText(backup)}
                onPress={() => restoring.choose(backup.path)}
                testID="recovery-backup"
              />
            ))}
          </Rows>
        )}
        <RestoreControls flow={restoring} offersPin={!choices.keepsPins} />
      </Section>
      <Section title={t('backup.recovery.others')}>
        <Rows>
          {choices.mayOpen && (
            <Row
              icon="eye"
              tone="quiet"
              title={t('backup.recovery.openAnyway')}
              detail={t('backup.recovery.openAnywayHint')}
              onPress={on.onOpenAnyway}
            />
          )}
          <Row
            icon="file"
            tone="quiet"
            title={t('backup.recovery.startEmpty')}
            detail={t('backup.recovery.startEmptyHint')}
            onPress={() => setAsking('empty')}
            testID="recovery-empty"
          />
        </Rows>
        {!asking && <Notice text={work.error} />}
      </Section>
      {asking === 'empty' && (
        <ConfirmDialog
          {...question}
          title={t('backup.recovery.emptyTitle')}
          text={t('backup.recovery.emptyHint')}
          action={t('backup.recovery.startEmpty')}
          tone="danger"
          onAction={on.onStartEmpty}
        >
          {kept}
        </ConfirmDialog>
      )}
      {typeof asking === 'object' && (
        <ConfirmDialog
          {...question}
          title={t('backup.recovery.copyTitle')}
          text={t('backup.recovery.copyHint', { time: momentText(asking.madeAt) })}
          action={t('backup.recovery.copyConfirm')}
          onAction={() => on.onGoBackTo(asking)}
        >
          {kept}
        </ConfirmDialog>
      )}
    </>
  );
}
