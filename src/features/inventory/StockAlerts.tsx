import type { ReactElement } from 'react';

import { useGo } from '../../context/navigation';
import { useLive } from '../../context/useLive';
import { listSupplies } from '../../services/inventory/supplies';
import { SupplyList } from './SupplyList';

export function StockAlerts(): ReactElement | null {
  const go = useGo();
  const low = useLive(listSupplies).data?.filter((supply) => supply.outlook.warning);
  return low?.length ? <SupplyList supplies={low} onOpen={(id) => go.to('Supply', { id })} /> : null;
}
