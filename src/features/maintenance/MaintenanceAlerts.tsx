import type { ReactElement } from 'react';

import { Rows } from '../../components/Card';
import { useGo } from '../../context/navigation';
import { useLive } from '../../context/useLive';
import { listMaintenance } from '../../services/maintenance/maintenance';
import { MaintenanceRow } from './MaintenanceRow';

/** The items that are due or due soon, for the Dashboard. */
export function MaintenanceAlerts(): ReactElement | null {
  const go = useGo();
  const pressing = useLive(listMaintenance).data?.filter(({ urgency }) => urgency !== 'fine') ?? [];
  if (pressing.length === 0) return null;
  return (
    <Rows>
      {pressing.map((standing) => (
        <MaintenanceRow
          key={standing.item.id}
          standing={standing}
          onPress={() => go.to('MaintenanceItem', { id: standing.item.id })}
        />
      ))}
    </Rows>
  );
}
