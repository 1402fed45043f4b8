import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Page } from '../../../components/Page';
import { Empty } from '../../../components/States';
import { t } from '../../../i18n';
import type { Progress } from '../../../services/backup/pace';
import { WorkProgress } from '../restore/WorkProgress';

/** Shown at launch while the ledger of an older version is brought up to date. */
export function UpgradeScreen(progress: Progress): ReactElement {
  return (
    <Page title={t('common.appName')} narrow>
      <Empty icon="refresh-cw" title={t('backup.upgrade.title')} hint={t('backup.upgrade.hint')} />
      <Card>
        <WorkProgress {...progress} />
      </Card>
    </Page>
  );
}
