import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Across } from '../../components/Layout';
import { Peso } from '../../components/Peso';
import { ProgressBar } from '../../components/ProgressBar';
import { Words } from '../../components/Text';
import { useToday } from '../../context/session';
import type { Tone } from '../../design/tokens';
import { dayOf } from '../../domain/days';
import type { Run } from '../../domain/records';
import type { RunProgress, RunSheet } from '../../domain/runs/runSheet';
import { isPending } from '../../domain/runs/runState';
import { t } from '../../i18n';
import { containersText, dayText, joined, timeText } from '../../i18n/format';

const STATUS_TONES: Record<Run['status'], Tone> = {
  planned: 'quiet',
  active: 'primary',
  done: 'accent',
  remitted: 'success',
};

export function RunBadge({ run }: { run: Run }): ReactElement {
  const label =
    run.handIn && run.status === 'done' ? t('dashboard.run.toConfirm') : t(`common.runStatus.${run.status}`);
  return <Badge label={label} tone={STATUS_TONES[run.status]} />;
}

/** "3/4 · 1 failed". */
export function progressText({ delivered, total, failed }: RunProgress): string {
  return joined(`${delivered}/${total}`, failed > 0 && t('dashboard.run.failed', { failed }));
}

interface RunProgressCardProps {
  sheet: RunSheet;
  onPress?: () => void;
  testID?: string;
}

/** One driver's run as it stands now. */
export function RunProgressCard({ sheet, ...card }: RunProgressCardProps): ReactElement {
  const { run, driverName, progress, containers } = sheet;
  const today = useToday();
  const next = sheet.stops.find(isPending)?.customer;
  const quiet = { look: 'caption', tone: 'quiet' } as const;
  return (
    <Card {...card} style={{ gap: 6 }}>
      <Across spread wrap>
        <Across wrap style={{ flexShrink: 1 }}>
          <Words look="heading">{driverName}</Words>
          <RunBadge run={run} />
        </Across>
        <Words look="strong">{progressText(progress)}</Words>
      </Across>
      <ProgressBar
        label={t('dashboard.run.bar', { name: driverName })}
        done={progress.delivered}
        failed={progress.failed}
        total={progress.total}
      />
      <Across spread top gap="md">
        <Words {...quiet} fill>
          {joined(
            run.date !== today &&
              (!progress.lastMovedAt || dayOf(new Date(progress.lastMovedAt)) !== run.date) &&
              dayText(run.date, today),
            next && t('dashboard.run.next', { name: next.name }),
            progress.lastMovedAt && t('dashboard.run.moved', { time: timeText(progress.lastMovedAt) }),
          )}
        </Words>
        <Across gap="xs">
          <Words {...quiet}>{t('dashboard.run.cash')}</Words>
          <Peso centavos={progress.cashCentavos} flagged={run.flagged} look="label" />
        </Across>
      </Across>
      <Words {...quiet}>
        {run.status === 'planned'
          ? t('dashboard.run.toLoad', { load: containersText(containers.loaded) })
          : t('dashboard.run.containers', {
              out: containersText(containers.delivered),
              back: containersText(containers.empties),
            })}
      </Words>
    </Card>
  );
}
