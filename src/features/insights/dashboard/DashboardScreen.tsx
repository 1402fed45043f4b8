import { useDeferredValue, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { Columns } from '../../../components/Layout';
import { Row } from '../../../components/Row';
import { Empty, Loaded, type ReadState } from '../../../components/States';
import type { Go } from '../../../context/navigation';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { fullDayText } from '../../../i18n/format';
import type { Overview } from '../../../services/insights/dashboard';
import { BackupAge } from '../../backup';
import { StockAlerts } from '../../inventory';
import { MaintenanceAlerts } from '../../maintenance';
import { CloseDayButton } from '../../money';
import { RunProgressCard } from '../../runs';
import { FigureTiles } from './FigureTiles';
import { FirstSteps } from './FirstSteps';

interface DashboardScreenProps {
  figures: Overview;
  runs: ReadState<RunSheet[]>;
  go: Go;
}

function RunsAndAlerts({
  figures,
  runs,
  go,
}: Omit<DashboardScreenProps, 'runs'> & { runs: RunSheet[] }): ReactElement {
  const { ordersWaiting, cashBackToCheck } = figures.counts;
  const plan = (
    <Button label={t('insights.dashboard.planRun')} kind="plain" onPress={() => go.to('Deliveries')} />
  );
  return (
    <Columns>
      <Section title={t('insights.dashboard.runs')} action={plan}>
        {ordersWaiting > 0 && (
          <Rows>
            <Row
              icon="clock"
              title={t('insights.dashboard.ordersWaiting', { count: ordersWaiting })}
              onPress={() => go.to('Deliveries')}
              testID="orders-waiting"
            />
          </Rows>
        )}
        {runs.map((sheet) => (
          <RunProgressCard
            key={sheet.run.id}
            sheet={sheet}
            onPress={() => go.to(sheet.run.status === 'done' ? 'Remit' : 'Run', { id: sheet.run.id })}
            testID="run-progress"
          />
        ))}
        {runs.length === 0 && (
          <Card flush>
            <Empty
              icon="truck"
              title={t('insights.dashboard.noRuns')}
              hint={t('insights.dashboard.noRunsHint')}
            />
          </Card>
        )}
      </Section>
      <Section title={t('insights.dashboard.attention')}>
        {cashBackToCheck > 0 && (
          <Rows>
            <Row
              icon="smartphone"
              tone="accent"
              title={t('insights.dashboard.cashBack')}
              detail={t('insights.dashboard.cashBackHint')}
              onPress={() => go.to('CashBack')}
              testID="cash-back"
            />
          </Rows>
        )}
        <StockAlerts />
        <MaintenanceAlerts />
        <BackupAge />
      </Section>
    </Columns>
  );
}

export function DashboardScreen({ figures, runs, go }: DashboardScreenProps): ReactElement {
  // The figures are drawn first. They wait neither for the runs to be read nor for their cards to be drawn.
  const data = useDeferredValue(runs.data);
  return (
    <>
      <BackupAge urgent />
      {!figures.hasSales && <FirstSteps hasProducts={figures.hasProducts} go={go} />}
      <Section title={fullDayText(figures.today)} action={<CloseDayButton />}>
        <FigureTiles figures={figures} go={go} />
      </Section>
      <Loaded state={{ ...runs, data }}>
        {(sheets) => <RunsAndAlerts figures={figures} runs={sheets} go={go} />}
      </Loaded>
    </>
  );
}
