import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Empty, type CommandState } from '../../../components/States';
import type { Day } from '../../../domain/days';
import { sumOf } from '../../../domain/quantity';
import { t } from '../../../i18n';
import { numberText, timeText } from '../../../i18n/format';
import type { Checkup } from '../../../services/station/checkData';
import { JobProgress, type JobRunner } from '../../backup';
import { Findings, type OpenRecord } from './Findings';
import { WrongDays } from './WrongDays';

interface CheckDataScreenProps {
  checkup: Checkup | undefined;
  state: CommandState & Pick<JobRunner<object, Checkup>, 'progress' | 'cancel'>;
  onCheck: () => void;
  onOpen: OpenRecord;
  /** Without a day, the owner picks one. */
  onMove: (wrongDay?: Day) => void;
}

function Verdict({ checkup, busy }: { checkup: Checkup | undefined; busy: boolean }): ReactElement {
  if (busy) return <Empty icon="search" title={t('station.checkData.checking')} />;
  if (!checkup)
    return <Empty icon="search" title={t('station.checkData.invite')} hint={t('station.checkData.intro')} />;
  const time = timeText(checkup.at);
  const count =
    sumOf(checkup.failed, (check) => check.count) + sumOf(checkup.wrongDays, (day) => day.records);
  if (count === 0) {
    return (
      <Empty
        icon="check-circle"
        tone="success"
        title={t('station.checkData.sound')}
        hint={t('station.checkData.soundHint', { time })}
      />
    );
  }
  const title = t('station.checkData.unsound', { number: numberText(count) });
  return (
    <Empty
      icon="alert-triangle"
      tone="accent"
      title={title}
      hint={t('station.checkData.unsoundHint', { time })}
    />
  );
}

export function CheckDataScreen({
  checkup,
  state,
  onCheck,
  onOpen,
  onMove,
}: CheckDataScreenProps): ReactElement {
  const footer = (
    <>
      <Notice text={state.error} />
      <Button
        label={t(checkup ? 'station.checkData.again' : 'station.checkData.start')}
        kind="solid"
        onPress={onCheck}
        disabled={state.busy}
        testID="check-start"
      />
    </>
  );
  return (
    <Page title={t('common.screens.checkData')} narrow footer={footer}>
      <Card testID="check-verdict">
        <Verdict checkup={checkup} busy={state.busy} />
        <JobProgress {...state} />
      </Card>
      {checkup && checkup.wrongDays.length > 0 && <WrongDays days={checkup.wrongDays} onMove={onMove} />}
      {checkup?.failed.map((check) => (
        <Findings key={check.name} check={check} onOpen={onOpen} />
      ))}
      <Button label={t('station.clock.move.open')} kind="plain" onPress={() => onMove()} testID="move-open" />
    </Page>
  );
}
