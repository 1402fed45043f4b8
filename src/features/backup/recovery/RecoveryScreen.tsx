import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { Empty } from '../../../components/States';
import { t } from '../../../i18n';
import { FaultLogButton } from '../FaultLogButton';
import { WaysOut, type WaysOutProps } from './WaysOut';

const LOOKS = {
  openElsewhere: { icon: 'copy', tone: 'primary' },
  databaseNewer: { icon: 'download', tone: 'accent' },
  databaseDamaged: { icon: 'alert-octagon', tone: 'danger' },
  noSpace: { icon: 'hard-drive', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

export type Trouble = keyof typeof LOOKS;

interface Props {
  trouble: Trouble;
  hint: string;
  onRetry: () => void;
  /** For a ledger that is damaged or newer. */
  ways?: WaysOutProps;
}

export function RecoveryScreen({ trouble, hint, onRetry, ways }: Props): ReactElement {
  return (
    <Page title={t('common.appName')} narrow>
      <Empty {...LOOKS[trouble]} title={t(`backup.recovery.${trouble}`)} hint={hint}>
        {trouble !== 'databaseDamaged' && (
          <Button label={t('common.retry')} kind="solid" onPress={onRetry} testID="recovery-retry" />
        )}
      </Empty>
      {ways && <WaysOut {...ways} />}
      {trouble !== 'openElsewhere' && <FaultLogButton />}
    </Page>
  );
}
