import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { FirstRows } from '../../../components/FirstRows';
import type { IconName } from '../../../components/Icon';
import { Columns, Inline } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { Empty } from '../../../components/States';
import type { Go } from '../../../context/navigation';
import { daysBetween, type Day } from '../../../domain/days';
import { isForLater } from '../../../domain/orders/deliveryTerms';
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
  const dayOf = ({ order }: WaitingOrder): Day => order.deliverOn ?? order.day;
  const due = waiting.filter(({ order }) => !isForLater(order, today));
  const later = waiting
    .filter(({ order }) => isForLater(order, today))
    .sort((a, b) => daysBetween(dayOf(b), dayOf(a)));
  const row = ({ order, customer }: WaitingOrder): ReactElement => (
    <Row
      key={order.id}
      title={candidateName(waitingCandidate(order, customer))}
      detail={joined(
        orderText(order, products),
        customer?.area,
        dayOf({ order }) !== today && dayText(dayOf({ order }), today),
        order.driverNote,
      )}
      onPress={() => go.to('Order', { id: order.id })}
      testID={isForLater(order, today) ? 'later-order' : 'unassigned-order'}
    >
      <ToCollect stop={{ order, customer }} />
      {order.failReason ? (
        <Badge label={t('runs.failed', { reason: order.failReason })} tone="danger" />
      ) : null}
    </Row>
  );
  return (
    <>
      <Section
        title={due.length > 0 ? t('runs.unassignedCount', { number: due.length }) : t('runs.unassigned')}
      >
        <FirstRows
          items={due}
          renderRow={row}
          empty={<Empty icon="inbox" title={t('runs.noneWaiting')} hint={t('runs.noneWaitingHint')} />}
        />
      </Section>
      {later.length > 0 && (
        <Section title={t('runs.later', { number: later.length })}>
          <FirstRows items={later} renderRow={row} empty={<></>} />
        </Section>
      )}
    </>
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
  const way = (
    name: 'myRuns' | 'routes' | 'containers' | 'drivers',
    icon: IconName,
    testID: string,
    onPress: () => void,
  ): ReactElement => <Button label={t(`common.screens.${name}`)} fill {...{ icon, testID, onPress }} />;
  return (
    <Inline wrap>
      {way('routes', 'map', 'to-routes', () => go.to('Routes'))}
      {way('containers', 'gallon', 'to-containers', () => go.to('Containers'))}
      {mayDrive && way('myRuns', 'truck', 'to-my-runs', () => go.to('MyRuns'))}
      {mayManage && way('drivers', 'user-check', 'to-drivers', () => go.to('DriverRecord'))}
    </Inline>
  );
}

export function DeliveriesScreen(props: Props): ReactElement {
  return (
    <>
      <Ways {...props} />
      <Columns>
        <OpenRuns {...props} />
        <>
          <TodaysRoutes {...props} />
          <Unassigned {...props} />
          <Recent {...props} />
        </>
      </Columns>
    </>
  );
}
