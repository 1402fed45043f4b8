import type { ReactElement, ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { Rows, Section } from '../../../components/Card';
import { Columns, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { Tile } from '../../../components/Tile';
import { useWindowSize } from '../../../design/windowSize';
import { pesos } from '../../../domain/pesos';
import type { StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { dayText, joined, timeText } from '../../../i18n/format';
import {
  emptiesText,
  ewalletText,
  isCancelled,
  outcomeText,
  owedText,
  stopName,
} from '../../../i18n/stopText';
import type { RunDetail } from '../../../services/runs/sheets';
import { BelowTextNotice } from '../../phone';
import { progressText } from '../RunProgressCard';

interface RemitPageProps {
  sheet: RunDetail;
  notice: ReactNode;
  footer?: ReactNode;
  /** What was handed in: the form, or the record of it. */
  children: ReactNode;
}

function CashRow({ stop }: { stop: StopSheet }): ReactElement {
  const { collectedCentavos } = stop;
  const owed = owedText(stop.owedCentavos);
  const detail =
    stop.outcome === 'failed' || isCancelled(stop)
      ? outcomeText(stop)
      : joined(ewalletText(stop.ewalletCentavos), emptiesText(stop.returned));
  return (
    <Row title={stopName(stop)} detail={detail} testID="remit-stop">
      {(collectedCentavos !== 0 || !owed) && (
        <Peso centavos={collectedCentavos} tone={collectedCentavos === 0 ? 'quiet' : 'text'} />
      )}
      {owed && <Badge label={owed} tone="accent" />}
    </Row>
  );
}

function UndoneStops({ undone }: Pick<RunDetail, 'undone'>): ReactElement | null {
  if (undone.length === 0) return null;
  return (
    <Section title={t('runs.remit.undone')}>
      <Rows>
        {undone.map(({ name, outcome, at, cashCentavos, ewalletCentavos }, index) => (
          <Row
            key={index}
            title={name ?? t('runs.remit.unnamed')}
            detail={joined(
              t(`runs.remit.undoneAs.${outcome}`, { time: timeText(at) }),
              ewalletText(ewalletCentavos),
            )}
            testID="remit-undone"
          >
            <Peso centavos={cashCentavos} tone="quiet" />
          </Row>
        ))}
      </Rows>
    </Section>
  );
}

/** The expected cash and the stops behind it, around what was handed in. */
export function RemitPage({ sheet, notice, footer, children }: RemitPageProps): ReactElement {
  const { run, progress, ewalletCentavos, remittance } = sheet;
  const marked = sheet.stops.filter((stop) => !isPending(stop));
  const expected = (
    <Stack>
      <Tile
        label={t('runs.remit.expected')}
        icon="inbox"
        figure={{
          centavos: remittance?.expectedCentavos ?? progress.cashCentavos,
          flagged: Boolean(run.flagged || remittance?.flagged),
        }}
        notes={[
          joined(sheet.driverName, dayText(run.date), progressText(progress)),
          ...(ewalletCentavos > 0 ? [t('runs.remit.ewallet', { amount: pesos(ewalletCentavos) })] : []),
        ]}
        testID="remit-expected"
      />
      {progress.cashCentavos < 0 && (
        <Notice tone="primary" text={t('runs.remit.belowZero', { amount: pesos(-progress.cashCentavos) })} />
      )}
      {notice}
      <BelowTextNotice runId={run.id} />
    </Stack>
  );
  const stops = marked.length > 0 && (
    <Section title={t('runs.remit.stops')}>
      <Rows>
        {marked.map((stop) => (
          <CashRow key={stop.orderId} stop={stop} />
        ))}
      </Rows>
    </Section>
  );
  // On a phone the stops come last, so that the amount to enter is in view at once.
  const { wide } = useWindowSize();
  return (
    <Page title={t('runs.remit.title')} footer={footer}>
      <Columns>
        <>
          {expected}
          {wide && stops}
          {wide && <UndoneStops undone={sheet.undone} />}
        </>
        <Stack gap="lg">{children}</Stack>
      </Columns>
      {!wide && stops}
      {!wide && <UndoneStops undone={sheet.undone} />}
    </Page>
  );
}
