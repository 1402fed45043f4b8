import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { pesos } from '../../../domain/pesos';
import type { Run } from '../../../domain/records';
import { t } from '../../../i18n';
import { differenceTone } from '../PastRunRow';

const VERDICTS = {
  danger: 'runs.remit.short',
  accent: 'runs.remit.over',
  success: 'runs.remit.exact',
} as const;

/** A dash until there is a valid amount to compare. */
export function Difference({
  centavos,
  testID = 'remit-difference',
}: {
  centavos: number | undefined;
  testID?: string;
}): ReactElement {
  const tone = differenceTone(centavos ?? 0);
  return (
    <Fact label={t('runs.remit.difference')}>
      {centavos === undefined ? (
        <Text look="title" tone="quiet" testID={testID}>
          {t('runs.remit.unknown')}
        </Text>
      ) : (
        <Inline>
          <Badge label={t(VERDICTS[tone])} tone={tone} />
          <Peso centavos={centavos} signed look="title" tone={tone} testID={testID} />
        </Inline>
      )}
    </Fact>
  );
}

/** What was handed over, and what was spent if anything was. */
export function HandedOver({
  cashCentavos,
  spentCentavos,
}: {
  cashCentavos: number;
  spentCentavos: number;
}): ReactElement {
  return (
    <>
      <Fact label={t('runs.remit.cash')}>
        <Peso centavos={cashCentavos} />
      </Fact>
      {spentCentavos > 0 && (
        <Fact label={t('runs.remit.spent')}>
          <Peso centavos={spentCentavos} />
        </Fact>
      )}
    </>
  );
}

export function OwedToDriver({ centavos }: { centavos: number | undefined }): ReactElement | null {
  if (!centavos) return null;
  return (
    <Fact label={t('runs.remit.owedToDriver')}>
      <Peso centavos={centavos} look="heading" tone="primary" testID="remit-owed" />
    </Fact>
  );
}

interface AlreadyReceivedProps {
  run: Run;
  /** The cash on the hand-in that is shown. */
  enteredCentavos: number | undefined;
  tone: 'quiet' | 'accent';
}

/** What the drawer has of the run's cash, if the hand-in says otherwise. */
export function AlreadyReceived({ run, enteredCentavos, tone }: AlreadyReceivedProps): ReactElement | null {
  const received = run.receivedCashCentavos;
  if (!received || received === enteredCentavos) return null;
  return <Notice tone={tone} text={t('runs.remit.alreadyReceived', { amount: pesos(received) })} />;
}
