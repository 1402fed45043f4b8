import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Busy, Empty } from '../../../components/States';
import type { CommandState } from '../../../context/useCommand';
import { sumOf } from '../../../domain/quantity';
import { t } from '../../../i18n';
import { numberText, timeText } from '../../../i18n/format';
import type { Checkup } from '../../../services/station/checkData';
import { Findings, type OpenRecord } from './Findings';

interface CheckDataScreenProps {
  checkup: Checkup | undefined;
  state: CommandState;
  onCheck: () => void;
  onOpen: OpenRecord;
}

function Verdict({ checkup, busy }: { checkup: Checkup | undefined; busy: boolean }): ReactElement {
  if (busy) {
    return (
      <Empty icon="search" title={t('checkData.checking')}>
        <Busy />
      </Empty>
    );
  }
  if (!checkup) return <Empty icon="search" title={t('checkData.invite')} hint={t('checkData.intro')} />;
  const time = timeText(checkup.at);
  const count = sumOf(checkup.failed, (check) => check.count);
  if (count === 0) {
    return (
      <Empty
        icon="check-circle"
        tone="success"
        title={t('checkData.sound')}
        hint={t('checkData.soundHint', { time })}
      />
    );
  }
  const title = t('checkData.unsound', { number: numberText(count) });
  return (
    <Empty icon="alert-triangle" tone="accent" title={title} hint={t('checkData.unsoundHint', { time })} />
  );
}

export function CheckDataScreen({ checkup, state, onCheck, onOpen }: CheckDataScreenProps): ReactElement {
  const footer = (
    <>
      <Notice text={state.error} />
      <Button
        label={t(checkup ? 'checkData.again' : 'checkData.start')}
        kind="solid"
        onPress={onCheck}
        disabled={state.busy}
        testID="check-start"
      />
    </>
  );
  return (
    <Page title={t('common.places.checkData')} narrow footer={footer}>
      <Card testID="check-verdict">
        <Verdict checkup={checkup} busy={state.busy} />
      </Card>
      {checkup?.failed.map((check) => (
        <Findings key={check.name} check={check} onOpen={onOpen} />
      ))}
    </Page>
  );
}
