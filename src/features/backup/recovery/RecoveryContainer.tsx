import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { useDeviceSettings } from '../../../context/deviceSettings';
import { Refusal } from '../../../domain/refusal';
import { errorText, t } from '../../../i18n';
import { databases } from '../../../native/database';
import { devices } from '../../../native/devices';
import { Recovery, type RecoveryChoices } from '../../../services/backup/ledgerFile/recovery';
import { afterRestore } from '../restore/RestoredNotice';
import { useLongWork } from '../restore/useLongWork';
import { useRestore } from '../restore/useRestore';
import { RecoveryScreen, type Trouble } from './RecoveryScreen';

const NAMED = ['openElsewhere', 'databaseNewer', 'databaseDamaged', 'noSpace'] as const;
const NO_CHOICES: RecoveryChoices = { copies: [], backups: [], mayOpen: false, keepsPins: false };

function troubleOf(error: unknown): Trouble {
  return NAMED.find((name) => error instanceof Refusal && error.reason === name) ?? 'failed';
}

/** Shown in the app's place when the ledger will not open. */
export function RecoveryContainer({
  error,
  onRecovered,
}: {
  error: unknown;
  onRecovered: () => void;
}): ReactElement {
  const trouble = troubleOf(error);
  const replaceable = trouble === 'databaseNewer' || trouble === 'databaseDamaged';
  const [recovery] = useState(() => new Recovery({ databases, devices }));
  const [choices, setChoices] = useState<RecoveryChoices>();
  useEffect(() => {
    if (replaceable) recovery.choices().then(setChoices, () => setChoices(NO_CHOICES));
  }, [recovery, replaceable]);

  const replaced = (): void => {
    useDeviceSettings.setState({ draft: undefined });
    onRecovered();
  };
  const work = useLongWork();
  const run = (step: () => Promise<void>, then = replaced): void =>
    work.run(() => step().then(then), t('backup.recovery.notRecovered'));
  const restoring = useRestore({
    check: async (source, watch) => ({ bundle: await recovery.check(source, watch) }),
    restore: async (input) => {
      afterRestore(input, await recovery.restore(input));
      onRecovered();
    },
  });

  return (
    <RecoveryScreen
      trouble={trouble}
      hint={trouble === 'failed' ? t('backup.recovery.failedHint') : errorText(error, '')}
      // A browser's SQLite that failed to start stays failed until the page is loaded again, and a newer app may be there.
      onRetry={() => void reloadAppAsync()}
      ways={
        choices && {
          choices,
          restoring,
          work: { busy: work.busy, error: work.error },
          onGoBackTo: (copy) => run(() => recovery.goBackTo(copy)),
          onOpenAnyway: () => run(() => recovery.openAnyway(), onRecovered),
          onStartEmpty: () => run(() => recovery.startEmpty()),
        }
      }
    />
  );
}
