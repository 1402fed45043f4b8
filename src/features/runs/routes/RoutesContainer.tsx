import type { ReactElement } from 'react';

import { useGo } from '../../../context/navigation';
import { useLive } from '../../../context/useLive';
import { listRoutes } from '../../../services/runs/routes';
import { useDrivers } from '../planning/useDrivers';
import { RoutesScreen } from './RoutesScreen';

export function RoutesContainer(): ReactElement {
  const go = useGo();
  return (
    <RoutesScreen
      routes={useLive(listRoutes)}
      drivers={useDrivers().options}
      onAdd={() => go.to('NewRoute')}
      onEdit={(id) => go.to('EditRoute', { id })}
      onPlan={(routeId) => go.to('PlanRun', { routeId })}
    />
  );
}
