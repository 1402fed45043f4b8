import type { ReactElement } from 'react';

import { Card, Divider } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Remittance } from '../../../domain/records';
import { t } from '../../../i18n';
import { containersText, timeText } from '../../../i18n/format';
import type { RunDetail } from '../../../services/runs/sheets';
import { Difference, HandedOver } from './CashFacts';
import { ContainerFacts, MissingNotice } from './ContainerFacts';
import { RemitPage } from './RemitPage';

function Received({
  receivedCentavos,
  spentCentavos = 0,
  diffCentavos,
  note,
  flagged,
}: Remittance): ReactElement {
  return (
    <Card>
      {spentCentavos > 0 && (
        <HandedOver cashCentavos={receivedCentavos - spentCentavos} spentCentavos={spentCentavos} />
      )}
      <Fact label={t('runs.remit.received')}>
        <Peso centavos={receivedCentavos} flagged={flagged} testID="remit-received" />
      </Fact>
      <Divider />
      <Difference centavos={diffCentavos} />
      {note ? <Text tone="quiet">{note}</Text> : null}
    </Card>
  );
}

/** A remitted run, as it was confirmed. */
export function LockedScreen({
  sheet,
  confirmedBy,
}: {
  sheet: RunDetail;
  confirmedBy: string;
}): ReactElement {
  const { remittance } = sheet;
  const { broughtBack } = sheet.run;
  const text = remittance
    ? t('runs.remit.locked', { name: confirmedBy, time: timeText(remittance.at) })
    : t('runs.remit.lockedPlain');
  return (
    <RemitPage sheet={sheet} notice={<Notice tone="success" text={text} testID="run-locked" />}>
      {remittance && <Received {...remittance} />}
      <Card>
        <Text look="heading">{t('runs.remit.containers.title')}</Text>
        <ContainerFacts sheet={sheet} />
        {broughtBack && <Fact label={t('runs.remit.containers.back')}>{containersText(broughtBack)}</Fact>}
        <MissingNotice sheet={sheet} broughtBack={broughtBack} />
      </Card>
    </RemitPage>
  );
}
