import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Inline } from '../../components/Layout';
import { Peso } from '../../components/Peso';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useToday } from '../../context/session';
import type { Tone } from '../../design/tokens';
import { dayOf } from '../../domain/days';
import type { Run } from '../../domain/records';
import { hasLeft } from '../../domain/runs/load';
import type { RunProgress, RunSheet } from '../../domain/runs/runSheet';
import { isPending } from '../../domain/runs/runState';
import { t } from '../../i18n';
import { containersText, dayText, joined, timeText } from '../../i18n/format';
import { useShownProgress } from '../phone';

const STATUS_TONES: Record<Run['status'], Tone> = {
  planned: 'quiet',
  active: 'primary',
  done: 'accent',
  remitted: 'success',
};

export function RunBadge({ run }: { run: Run }): ReactElement {
  const label =
    run.handIn && run.status === 'done'
      ? t('insights.dashboard.run.toConfirm')
      : t(`common.runStatus.${run.status}`);
  if (run.status === 'planned' && hasLeft(run)) return <Badge label={t('runs.left.badge')} tone="primary" />;
  return <Badge label={label} tone={STATUS_TONES[run.status]} />;
}

/** "3/4 · 1 failed". */
export function progressText({ delivered, total, failed }: RunProgress): string {
  return joined(`${delivered}/${total}`, failed > 0 && t('insights.dashboard.run.failed', { failed }));
}

interface RunProgressCardProps {
  sheet: RunSheet;
  onPress?: () => void;
  testID?: string;
}

/** One driver's run as it stands now. */
export function RunProgressCard({ sheet, ...card }: RunProgressCardProps): ReactElement {
  const { run, driverName, containers } = sheet;
  const { progress, source, onPhone } = useShownProgress(sheet);
  const today = useToday();
  const next = onPhone ? undefined : sheet.stops.find(isPending)?.customer;
  const quiet = { look: 'caption', tone: 'quiet' } as const;
  return (
    <Card {...card} style={{ gap: 6 }}>
      <Inline spread wrap>
        <Inline wrap style={{ flexShrink: 1 }}>
          <Text look="heading">{driverName}</Text>
          <RunBadge run={run} />
        </Inline>
        <Text look="strong">{progressText(progress)}</Text>
      </Inline>
      <ProgressBar
        label={t('insights.dashboard.run.bar', { name: driverName })}
        done={progress.delivered}
        failed={progress.failed}
        total={progress.total}
      />
      <Inline spread top gap="md">
        <Text {...quiet} fill>
          {joined(
            source,
            run.date !== today &&
              (!progress.lastMovedAt || dayOf(new Date(progress.lastMovedAt)) !== run.date) &&
              dayText(run.date, today),
            run.leftAt && t('runs.left.at', { time: timeText(run.leftAt) }),
            next && t('insights.dashboard.run.next', { name: next.name }),
            progress.lastMovedAt &&
              t('insights.dashboard.run.moved', { time: timeText(progress.lastMovedAt) }),
          )}
        </Text>
        <Inline gap="xs">
          <Text {...quiet}>{t('insights.dashboard.run.cash')}</Text>
          <Peso centavos={progress.cashCentavos} flagged={run.flagged} look="label" />
        </Inline>
      </Inline>
      <Text {...quiet}>
        {run.status === 'planned'
          ? hasLeft(run)
            ? t('runs.drive.onBoard', { containers: containersText(containers.onBoard) })
            : t('insights.dashboard.run.toLoad', { load: containersText(containers.loaded) })
          : t('insights.dashboard.run.containers', {
              out: containersText(containers.delivered),
              back: containersText(containers.empties),
            })}
      </Text>
    </Card>
  );
}
