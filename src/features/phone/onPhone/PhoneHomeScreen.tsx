import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { LanguagePills } from '../../../components/LanguagePills';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { ProgressBar } from '../../../components/ProgressBar';
import { Fact, Row } from '../../../components/Row';
import { Empty } from '../../../components/States';
import { Text } from '../../../components/Text';
import { chooseDeviceLanguage, useLanguage } from '../../../context/language';
import { KEPT_DAYS } from '../../../domain/phone/heldRun';
import { isPending } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { dayText } from '../../../i18n/format';
import { stopName } from '../../../i18n/stopText';
import type { CurrentRun, EarlierRun } from '../../../services/phone/handingBack';

interface Props {
  title: string;
  current: CurrentRun | undefined;
  earlier: readonly EarlierRun[];
  loadSheet: ReactNode;
  shared: ComponentProps<typeof Notice>;
  busy: boolean;
  error: string | undefined;
  onScan: () => void;
  onDrive: (runId: number) => void;
  onProgress: () => void;
  onReport: () => void;
  onEarlier: (token: number) => void;
  onHandedBack: () => void;
  onLeave: () => void;
}

function RunCard({ current, busy, ...on }: Props & { current: CurrentRun }): ReactElement {
  const { sheet, handedBack } = current;
  const { run, progress } = sheet;
  const next = handedBack ? undefined : sheet.stops.find(isPending);
  const toHandBack = !next && !handedBack;
  const drive = (
    <Button
      label={t('phone.home.drive')}
      icon="truck"
      kind={next ? 'solid' : 'plain'}
      large={!!next}
      onPress={() => on.onDrive(run.id)}
      testID="phone-drive"
    />
  );
  const sendProgress = (
    <Button
      label={t('phone.home.sendProgress')}
      icon="message-square"
      busy={busy}
      onPress={on.onProgress}
      testID="phone-progress"
    />
  );
  return (
    <Card accent={!handedBack} testID="phone-run">
      <Inline spread wrap>
        <Text look="title">{dayText(run.date)}</Text>
        {handedBack && <Badge label={t('phone.home.handedBack')} tone="success" />}
        <Text look="title">{`${progress.delivered}/${progress.total}`}</Text>
      </Inline>
      <ProgressBar
        label={t('runs.drive.progress')}
        done={progress.delivered}
        failed={progress.failed}
        total={progress.total}
      />
      {next && <Text look="heading">{t('phone.home.next', { name: stopName(next) })}</Text>}
      <Fact label={t('phone.home.cash')}>
        <Peso centavos={progress.cashCentavos} look="heading" />
      </Fact>
      <Stack gap="sm">
        {next && drive}
        {next && sendProgress}
        <Button
          label={t(handedBack ? 'phone.home.showAgain' : 'phone.home.handBack')}
          icon="maximize"
          kind={toHandBack && !current.shown ? 'solid' : 'tinted'}
          large={toHandBack}
          onPress={on.onReport}
          testID="phone-report"
        />
        {toHandBack && !current.shown && sendProgress}
        <Notice {...on.shared} />
        {!next && drive}
      </Stack>
    </Card>
  );
}

export function PhoneHomeScreen(props: Props): ReactElement {
  const { title, current, earlier, loadSheet, busy, error } = props;
  const language = useLanguage();
  const free = !current || current.handedBack;
  const scan = (
    <Button
      label={t('phone.home.scan')}
      icon="camera"
      kind={free ? 'solid' : 'tinted'}
      large={free}
      onPress={props.onScan}
      testID="phone-scan"
    />
  );
  return (
    <Page title={title} narrow footer={scan}>
      <Notice text={error} />
      {current?.shown && !current.handedBack && (
        <Card>
          <Text look="heading">{t('phone.home.accepted')}</Text>
          <Button
            label={t('phone.home.confirm')}
            icon="check"
            kind={current.sheet.progress.pending === 0 ? 'solid' : 'tinted'}
            tone="success"
            busy={busy}
            onPress={props.onHandedBack}
            testID="phone-handed-back"
          />
        </Card>
      )}
      {current ? (
        <RunCard {...props} current={current} />
      ) : (
        <Empty icon="truck" title={t('phone.home.noRun')} hint={t('phone.home.noRunHint')} />
      )}
      {!free && loadSheet}
      {earlier.length > 0 && (
        <Section title={t('phone.home.earlier')}>
          <Text look="caption" tone="quiet">
            {t('phone.home.earlierHint', { days: KEPT_DAYS })}
          </Text>
          <Rows>
            {earlier.map(({ token, date, delivered, cashCentavos }) => (
              <Row
                key={token}
                title={dayText(date)}
                detail={t('phone.home.delivered', { number: delivered })}
                onPress={() => props.onEarlier(token)}
                testID="phone-earlier"
              >
                <Peso centavos={cashCentavos} />
              </Row>
            ))}
          </Rows>
        </Section>
      )}
      {free && <LanguagePills value={language} onChange={chooseDeviceLanguage} />}
      {free && (
        <Button
          label={t('phone.home.leave')}
          kind="plain"
          tone="quiet"
          onPress={props.onLeave}
          testID="phone-leave"
        />
      )}
    </Page>
  );
}
