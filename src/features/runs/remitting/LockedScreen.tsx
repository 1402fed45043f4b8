import type { ReactElement } from 'react';

import { Card, Divider } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Containers, Remittance } from '../../../domain/records';
import { cashHandedOver } from '../../../domain/runs/remittance';
import { t } from '../../../i18n';
import { containersText, timeText } from '../../../i18n/format';
import type { RunDetail } from '../../../services/runs/sheets';
import { Difference, HandedOver, OwedToDriver } from './CashFacts';
import { ContainerFacts, MissingNotice } from './ContainerFacts';
import { RemitPage } from './RemitPage';

function Received(remittance: Remittance): ReactElement {
  const { receivedCentavos, spentCentavos = 0, diffCentavos, note, flagged } = remittance;
  return (
    <Card>
      {spentCentavos > 0 && (
        <HandedOver cashCentavos={cashHandedOver(remittance)} spentCentavos={spentCentavos} />
      )}
      <Fact label={t('runs.remit.received')}>
        <Peso centavos={receivedCentavos} flagged={flagged} testID="remit-received" />
      </Fact>
      <Divider />
      <Difference centavos={diffCentavos} />
      <OwedToDriver centavos={remittance.owedToDriverCentavos} />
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
  const countText = (counts: Containers | undefined): string =>
    counts ? containersText(counts) : t('runs.remit.containers.notCounted');
  const text = remittance
    ? t('runs.remit.locked', { name: confirmedBy, time: timeText(remittance.at) })
    : t('runs.remit.lockedPlain');
  return (
    <RemitPage sheet={sheet} notice={<Notice tone="success" text={text} testID="run-locked" />}>
      {remittance && <Received {...remittance} />}
      <Card>
        <Text look="heading">{t('runs.remit.containers.title')}</Text>
        <ContainerFacts sheet={sheet} />
        <Fact label={t('runs.remit.containers.back')}>{countText(sheet.run.broughtBack)}</Fact>
        <Fact label={t('runs.remit.containers.emptiesBack')}>{countText(sheet.run.emptiesBack)}</Fact>
        {(sheet.run.broughtBack ?? sheet.run.emptiesBack) && (
          <MissingNotice sheet={sheet} counted={sheet.run} />
        )}
      </Card>
    </RemitPage>
  );
}
