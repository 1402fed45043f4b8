import type { ReactElement } from 'react';

import { useGo } from '../../context/places';
import { useLive } from '../../context/useLive';
import { listRoutes } from '../../services/routes';
import { useDrivers } from '../shared/useDrivers';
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
