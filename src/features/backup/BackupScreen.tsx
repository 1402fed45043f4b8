import type { ReactElement } from 'react';

import { Card, Rows, Section } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Loaded, type ReadState } from '../../components/States';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { BackupsOnDevice, BackupStatus } from '../../services/backup/status';
import { BackupAgeRow } from './BackupAge';
import { ExportCard } from './ExportCard';
import { RecoverButton } from './recovery/RecoverButton';
import { momentText, sizeText, storedBackupText } from './restore/backupText';
import { RestoreControls } from './restore/RestoreControls';
import type { RestoreFlow } from './restore/useRestore';
import { SecondCopyCard } from './secondCopy/SecondCopyCard';
import type { SecondCopyFlow } from './secondCopy/useSecondCopy';
import type { ExportFlow } from './useExport';

interface Props {
  state: ReadState<{ status: BackupStatus; onDevice: BackupsOnDevice }>;
  exporting: ExportFlow;
  restoring: RestoreFlow;
  secondCopy: SecondCopyFlow;
}

export function BackupScreen({ state, exporting, restoring, secondCopy }: Props): ReactElement {
  return (
    <Page title={t('common.screens.backup')}>
      <Loaded state={state}>
        {({ status, onDevice: { exported, beforeRestore, setAside, dailyCopies } }) => (
          <Columns>
            <>
              <Section title={t('backup.exporting.title')}>
                <Rows>
                  <BackupAgeRow status={status} />
                </Rows>
                {status.damaged && <RecoverButton />}
                <ExportCard flow={exporting} last={exported[0]} />
              </Section>
              <Section title={t('backup.second.title')}>
                <SecondCopyCard flow={secondCopy} status={status.secondCopy} />
              </Section>
            </>
            <>
              <Section title={t('backup.restoring.title')}>
                <Card>
                  <Text tone="quiet">{t('backup.restoring.hint')}</Text>
                  <RestoreControls flow={restoring} />
                </Card>
              </Section>
              <Section title={t('backup.beforeRestore.title')}>
                <Rows>
                  {beforeRestore.length === 0 && (
                    <Row
                      icon="rotate-ccw"
                      tone="quiet"
                      title={t('backup.noneYet')}
                      detail={t('backup.beforeRestore.empty')}
                    />
                  )}
                  {beforeRestore.map((backup) => (
                    <Row
                      key={backup.path}
                      icon="rotate-ccw"
                      title={momentText(backup.exportedAt)}
                      detail={storedBackupText(backup)}
                      onPress={() => restoring.choose(backup.path)}
                      testID="before-restore"
                    />
                  ))}
                </Rows>
              </Section>
              {setAside.length > 0 && (
                <Section title={t('backup.setAside.title')}>
                  <Text tone="quiet">{t('backup.setAside.hint')}</Text>
                  <Rows>
                    {setAside.map(({ path, name, bytes }) => (
                      <Row
                        key={path}
                        icon="share-2"
                        tone="quiet"
                        title={name}
                        detail={sizeText(bytes)}
                        onPress={() => exporting.share(path)}
                        testID="set-aside"
                      />
                    ))}
                  </Rows>
                </Section>
              )}
              <Section title={t('backup.copies.title')}>
                <Rows>
                  <Row
                    icon="copy"
                    tone="quiet"
                    title={
                      dailyCopies[0]
                        ? t('backup.copies.latest', {
                            time: momentText(dailyCopies[0].madeAt),
                            name: dailyCopies[0].station?.name ?? '',
                          })
                        : t('backup.noneYet')
                    }
                    detail={t('backup.copies.hint')}
                    testID="daily-copies"
                  />
                </Rows>
              </Section>
            </>
          </Columns>
        )}
      </Loaded>
    </Page>
  );
}
