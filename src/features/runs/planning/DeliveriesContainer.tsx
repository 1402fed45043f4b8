import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { useGo } from '../../../context/navigation';
import { useMay, useToday } from '../../../context/session';
import { together, useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { listProducts } from '../../../services/inventory/products';
import { recentRuns, waitingOrders } from '../../../services/runs/planning';
import { todaysRoutes } from '../../../services/runs/routes';
import { openRuns } from '../../../services/runs/sheets';
import { ReceiveRunButtons } from '../../phone';
import { DeliveriesScreen } from './DeliveriesScreen';
import { NoDriver } from './NoDriver';

export function DeliveriesContainer(): ReactElement {
  const go = useGo();
  const viewer = { today: useToday(), mayDrive: useMay('drive'), mayManage: useMay('manage') };
  const state = together({
    runs: useLive(openRuns),
    waiting: useLive(waitingOrders),
    recent: useLive(recentRuns),
    products: useLive(listProducts),
  });
  // Read last and not waited for: it works out the pace of every customer on today's routes.
  const routes = useLive(todaysRoutes);
  const plan = (
    <Button
      label={t('runs.planByHand')}
      icon="plus"
      kind="solid"
      onPress={() => go.to('PlanRun')}
      testID="run-plan"
    />
  );
  return (
    <Page title={t('common.screens.deliveries')} footer={plan}>
      <NoDriver />
      <ReceiveRunButtons />
      <Loaded state={routes.error ? { ...state, error: routes.error, retry: routes.retry } : state}>
        {(data) => <DeliveriesScreen {...data} routes={routes.data ?? []} {...viewer} go={go} />}
      </Loaded>
    </Page>
  );
}
