import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Card, Rows, Section } from '../../../components/Card';
import { FirstRows } from '../../../components/FirstRows';
import { Columns } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { Empty } from '../../../components/States';
import type { Go } from '../../../context/navigation';
import { useWindowSize } from '../../../design/windowSize';
import type { Day } from '../../../domain/days';
import { signedPesos } from '../../../domain/pesos';
import type { Product } from '../../../domain/records';
import { waitingCandidate } from '../../../domain/runs/planCandidates';
import { progressOf, type RunSheet } from '../../../domain/runs/runSheet';
import { expectedCash } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { dayText, joined, orderText } from '../../../i18n/format';
import type { RemittedRun, WaitingOrder } from '../../../services/runs/planning';
import type { RouteToday } from '../../../services/runs/routes';
import { differenceTone } from '../PastRunRow';
import { progressText, RunProgressCard } from '../RunProgressCard';
import { ToCollect } from './ToCollect';
import { candidateName } from './wording';

interface Props {
  runs: RunSheet[];
  waiting: WaitingOrder[];
  routes: RouteToday[];
  recent: RemittedRun[];
  products: Product[];
  today: Day;
  mayDrive: boolean;
  mayManage: boolean;
  go: Go;
}

function TodaysRoutes({ routes, runs, today, go }: Props): ReactElement | null {
  if (routes.length === 0) return null;
  return (
    <Section title={t('runs.todaysRoutes')}>
      <Rows>
        {routes.map(({ id, name, waiting, due }) => (
          <Row
            key={id}
            icon="map"
            title={name}
            detail={
              joined(
                waiting > 0 && t('runs.routeWaiting', { number: waiting }),
                due > 0 && t('runs.routeDue', { number: due }),
              ) || t('runs.routeQuiet')
            }
            onPress={() => go.to('PlanRun', { routeId: id })}
            testID="route-today"
          >
            {runs.some(({ run }) => run.routeId === id && run.date === today) && (
              <Badge label={t('runs.routeOut')} />
            )}
          </Row>
        ))}
      </Rows>
    </Section>
  );
}

function OpenRuns({ runs, go }: Props): ReactElement {
  return (
    <Section title={t('runs.runs')}>
      {runs.map((sheet) => (
        <RunProgressCard
          key={sheet.run.id}
          sheet={sheet}
          onPress={() => go.to('Run', { id: sheet.run.id })}
          testID="run-card"
        />
      ))}
      {runs.length === 0 && (
        <Card flush>
          <Empty icon="truck" title={t('runs.noRuns')} hint={t('runs.noRunsHint')} />
        </Card>
      )}
    </Section>
  );
}

function Unassigned({ waiting, products, today, go }: Props): ReactElement {
  const row = ({ order, customer }: WaitingOrder): ReactElement => (
    <Row
      key={order.id}
      title={candidateName(waitingCandidate(order, customer))}
      detail={joined(
        orderText(order, products),
        customer?.area,
        order.day !== today && dayText(order.day, today),
      )}
      onPress={() => go.to('Order', { id: order.id })}
      testID="unassigned-order"
    >
      <ToCollect order={order} />
      {order.failReason ? (
        <Badge label={t('runs.failed', { reason: order.failReason })} tone="danger" />
      ) : null}
    </Row>
  );
  return (
    <Section
      title={
        waiting.length > 0 ? t('runs.unassignedCount', { number: waiting.length }) : t('runs.unassigned')
      }
    >
      <FirstRows
        items={waiting}
        renderRow={row}
        empty={<Empty icon="inbox" title={t('runs.noneWaiting')} hint={t('runs.noneWaitingHint')} />}
      />
    </Section>
  );
}

function Recent({ recent, today, go }: Props): ReactElement | null {
  if (recent.length === 0) return null;
  return (
    <Section title={t('runs.recent')}>
      <Rows>
        {recent.map(({ run, driverName, diffCentavos }) => (
          <Row
            key={run.id}
            title={driverName}
            detail={joined(dayText(run.date, today), progressText(progressOf(run)))}
            onPress={() => go.to('Run', { id: run.id })}
            testID="recent-run"
          >
            <Peso centavos={expectedCash(run)} flagged={run.flagged} />
            {diffCentavos !== 0 && (
              <Badge label={signedPesos(diffCentavos)} tone={differenceTone(diffCentavos)} />
            )}
          </Row>
        ))}
      </Rows>
    </Section>
  );
}

function Ways({ mayDrive, mayManage, go }: Props): ReactElement {
  return (
    <Rows>
      {mayDrive && (
        <Row
          icon="truck"
          title={t('common.screens.myRuns')}
          detail={t('runs.asDriverHint')}
          onPress={() => go.to('MyRuns')}
          testID="to-my-runs"
        />
      )}
      <Row
        icon="map"
        title={t('common.screens.routes')}
        detail={t('insights.dashboard.hub.routes')}
        onPress={() => go.to('Routes')}
        testID="to-routes"
      />
      <Row
        icon="gallon"
        title={t('common.screens.containers')}
        detail={t('insights.dashboard.hub.containers')}
        onPress={() => go.to('Containers')}
        testID="to-containers"
      />
      {mayManage && (
        <Row
          icon="user-check"
          title={t('common.screens.drivers')}
          detail={t('insights.dashboard.hub.drivers')}
          onPress={() => go.to('DriverRecord')}
          testID="to-drivers"
        />
      )}
    </Rows>
  );
}

export function DeliveriesScreen(props: Props): ReactElement {
  const { wide } = useWindowSize();
  return (
    <Columns>
      <>
        <OpenRuns {...props} />
        {wide && <Ways {...props} />}
      </>
      <>
        <TodaysRoutes {...props} />
        <Unassigned {...props} />
        {!wide && <Ways {...props} />}
        <Recent {...props} />
      </>
    </Columns>
  );
}
