import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Rows, Section } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Toggle } from '../../../components/fields/Toggle';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Fact, Row } from '../../../components/Row';
import type { CommandState } from '../../../components/States';
import { pesos } from '../../../domain/pesos';
import { needsOwner, type Finding, type Outcome } from '../../../domain/phone/findings';
import type { Product } from '../../../domain/records';
import { t } from '../../../i18n';
import { containersText, joined, numberText, orderText } from '../../../i18n/format';
import { emptiesText, takingsText } from '../../../i18n/stopText';
import type { ReportPreview } from '../../../services/phone/receiving';

interface Props {
  preview: ReportPreview;
  takeLower: boolean;
  askOwner: boolean;
  command: CommandState;
  onTakeLower: (takeLower: boolean) => void;
  onAccept: () => void;
  onClose: () => void;
}

function outcomeWords(outcome: Outcome | undefined, products: readonly Product[]): string {
  if (!outcome) return t('phone.report.notMarked');
  const { failReason: reason, cashCentavos, ewalletCentavos, returned } = outcome;
  if (reason === '') return t('phone.report.failed');
  if (reason !== undefined) return joined(t('phone.report.failedFor', { reason }), emptiesText(returned));
  return joined(orderText(outcome, products), takingsText(cashCentavos, ewalletCentavos, returned));
}

function FindingRow({ finding, products }: { finding: Finding; products: readonly Product[] }): ReactElement {
  const sentence = t(`phone.report.noted.${finding.code}`, {
    amount: pesos(finding.centavos ?? 0),
    tablet: outcomeWords(finding.tablet, products),
    phone: outcomeWords(finding.phone, products),
  });
  return (
    <Row
      icon={needsOwner(finding) ? 'alert-triangle' : 'info'}
      tone={needsOwner(finding) ? 'accent' : 'primary'}
      title={finding.name ?? t('phone.report.wholeRun')}
      detail={sentence}
      testID="report-finding"
    />
  );
}

/** The run as it will stand once the report is accepted. */
function Totals({ totals }: ReportPreview): ReactElement {
  const { delivered, total, failed, pending, cashCentavos, ewalletCentavos, empties } = totals;
  return (
    <Stack gap="sm" testID="report-totals">
      <Fact label={t('phone.report.cash')}>
        <Peso centavos={cashCentavos} look="figure" testID="report-cash" />
      </Fact>
      {ewalletCentavos > 0 && (
        <Fact label={t('phone.report.ewallet')}>
          <Peso centavos={ewalletCentavos} />
        </Fact>
      )}
      <Fact label={t('phone.report.delivered')}>{`${delivered}/${total}`}</Fact>
      {failed > 0 && <Fact label={t('phone.report.failed')}>{numberText(failed)}</Fact>}
      {pending > 0 && <Fact label={t('phone.report.pending')}>{numberText(pending)}</Fact>}
      <Fact label={t('phone.report.empties')}>{containersText(empties)}</Fact>
    </Stack>
  );
}

export function ReportPreviewDialog(props: Props): ReactElement {
  const { preview, takeLower, askOwner, command, onClose } = props;
  const { findings, products, remitted, marks } = preview;
  const footer = remitted ? (
    <Button label={t('common.done')} kind="solid" onPress={onClose} testID="report-close" />
  ) : (
    <>
      <Notice text={command.error} />
      <Button
        label={t(askOwner ? 'phone.report.askOwner' : 'phone.report.accept')}
        kind="solid"
        large
        busy={command.busy}
        onPress={props.onAccept}
        testID="report-accept"
      />
    </>
  );
  return (
    <Dialog title={t('phone.report.title', { name: preview.driverName })} onClose={onClose} footer={footer}>
      {remitted ? (
        <Notice
          tone="primary"
          text={t(findings.length > 0 ? 'phone.report.remitted' : 'phone.report.remittedSame')}
        />
      ) : (
        <Totals {...preview} />
      )}
      {preview.needsOwner && <Notice tone="accent" text={t('phone.report.needsOwner')} />}
      {findings.length > 0 && (
        <Section title={t('phone.report.toCheck')}>
          <Rows>
            {findings.map((finding, at) => (
              <FindingRow key={at} finding={finding} products={products} />
            ))}
          </Rows>
        </Section>
      )}
      {findings.some(({ code }) => code === 'lower') && (
        <Toggle
          label={t('phone.report.takeLower')}
          hint={t('phone.report.takeLowerHint')}
          value={takeLower}
          onChange={props.onTakeLower}
          testID="report-take-lower"
        />
      )}
      {marks.length > 0 && (
        <Section title={t('phone.report.stops')}>
          <Rows>
            {marks.map((mark) => (
              <Row key={mark.ref} title={mark.name} detail={outcomeWords(mark, products)} />
            ))}
          </Rows>
        </Section>
      )}
    </Dialog>
  );
}
