import { useState, type ReactElement } from 'react';

import { useGo } from '../../context/navigation';
import { useLive } from '../../context/useLive';
import { useWindowSize } from '../../design/windowSize';
import { listMaintenance } from '../../services/maintenance/maintenance';
import { ItemPanel } from './ItemPanel';
import { MaintenanceScreen } from './MaintenanceScreen';

export function MaintenanceContainer(): ReactElement {
  const go = useGo();
  const { wide } = useWindowSize();
  const standings = useLive(listMaintenance);
  const [pickedId, setPickedId] = useState<number>();
  const shown = wide
    ? (standings.data?.find(({ item }) => item.id === pickedId) ?? standings.data?.[0])
    : undefined;
  // A service reorders the list, and the item that it was logged for must stay in view.
  if (shown && shown.item.id !== pickedId) setPickedId(shown.item.id);
  return (
    <MaintenanceScreen
      standings={standings}
      selectedId={shown?.item.id}
      detail={shown && <ItemPanel key={shown.item.id} standing={shown} />}
      onOpen={(id) => (wide ? setPickedId(id) : go.to('MaintenanceItem', { id }))}
      onAdd={() => go.to('NewMaintenanceItem')}
    />
  );
}
