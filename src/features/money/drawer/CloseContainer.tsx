import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card, Divider, Section } from '../../../components/Card';
import { Columns, Inline } from '../../../components/Layout';
import { LoadedPage } from '../../../components/LoadedPage';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useStation, useToday } from '../../../context/session';
import { useLive } from '../../../context/useLive';
import { overOrShort } from '../../../domain/money/drawer/lines';
import { t } from '../../../i18n';
import { closeResultText } from '../../../i18n/drawerText';
import { dayText, timeText } from '../../../i18n/format';
import { shareText } from '../../../native/shareText';
import { closeReport, type CloseReport } from '../../../services/money/drawer/closing';
import { BackupOffer } from '../../backup';
import { useNameOf } from '../figures/SumRows';
import { closeText, outcomeOf, piecesText, toldLater } from './closeText';
import { Hint } from './Listed';
import { MoveList } from './MoveList';
import { Difference, Reckoning } from './Reckoning';
import { EwalletSection, OddSection, ToldList } from './ReviewSections';

function Result({ close }: Pick<CloseReport, 'close'>): ReactElement {
  const name = useNameOf()(close.by);
  return (
    <Section title={closeResultText(close)}>
      <Card>
        <Hint text={t('money.drawer.countedBy', { name, time: timeText(close.at) })} />
        <Fact label={t('money.drawer.counted')}>
          <Peso centavos={close.countedCentavos} />
        </Fact>
        {close.pieces && <Hint text={piecesText(close)} />}
        <Difference centavos={overOrShort(close)} />
        <Divider />
        {outcomeOf(close).map(({ label, centavos }) => (
          <Fact key={label} label={label}>
            <Peso centavos={centavos} />
          </Fact>
        ))}
        {close.note ? <Text>{close.note}</Text> : null}
      </Card>
    </Section>
  );
}

function ClosePage({ report }: { report: CloseReport }): ReactElement {
  const { close, moves } = report;
  const [go, nameOf, { station }, today] = [useGo(), useNameOf(), useStation(), useToday()];
  const [error, setError] = useState<string>();
  const later = toldLater(report, nameOf);
  const share = (): void => {
    setError(undefined);
    shareText(closeText(report, station?.name ?? '', nameOf)).then(
      (way) => way === 'clipboard' && announce(t('money.drawer.copied')),
      () => setError(t('money.drawer.notShared')),
    );
  };
  const footer = (
    <>
      <Notice text={error} />
      <Inline wrap>
        <Button label={t('money.drawer.share')} icon="share-2" fill onPress={share} testID="close-share" />
        <Button label={t('common.done')} kind="solid" fill onPress={go.back} testID="close-done" />
      </Inline>
    </>
  );
  return (
    <Page title={t('money.drawer.closeOf', { day: dayText(close.day) })} footer={footer}>
      <Columns>
        <>
          <Result close={close} />
          {close.day === today && <BackupOffer />}
          {later.length > 0 && (
            <Section title={t('money.drawer.later')}>
              <ToldList items={later} testID="later-row" />
            </Section>
          )}
        </>
        <>
          <Reckoning floatCentavos={close.floatCentavos} lines={close.lines} />
          {moves.length > 0 && (
            <Section title={t('money.drawer.moves')}>
              <MoveList moves={moves} period={close} closed />
            </Section>
          )}
        </>
      </Columns>
      <Columns>
        <OddSection review={report} />
        <EwalletSection ewallet={report.ewallet} />
      </Columns>
    </Page>
  );
}

export function CloseContainer({ id }: { id: number }): ReactElement {
  return (
    <LoadedPage title={t('money.drawer.title')} state={useLive(closeReport, id)}>
      {(report) => <ClosePage report={report} />}
    </LoadedPage>
  );
}
