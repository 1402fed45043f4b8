import { useState, type ReactElement } from 'react';

import { Divider } from '../../components/Card';
import { useGo } from '../../context/navigation';
import { usePaged } from '../../context/useLive';
import type { ItemDue } from '../../domain/maintenance/maintenanceDue';
import { listServices } from '../../services/maintenance/maintenance';
import { ItemSummary } from './ItemSummary';
import { ReadingDialog } from './ReadingDialog';
import { ServiceList } from './ServiceList';

/** One item and its services: beside the list on a tablet, and a screen of its own on a phone. */
export function ItemPanel({ standing }: { standing: ItemDue }): ReactElement {
  const { id } = standing.item;
  const go = useGo();
  const [updating, setUpdating] = useState(false);
  const header = (
    <>
      <ItemSummary
        standing={standing}
        onLog={() => go.to('LogService', { id })}
        onUpdateReading={() => setUpdating(true)}
        onEdit={() => go.to('EditMaintenanceItem', { id })}
      />
      <Divider />
    </>
  );
  return (
    <>
      <ServiceList
        services={usePaged(listServices, { itemId: id })}
        header={header}
        onOpen={(serviceId) => go.to('LogService', { id, serviceId })}
      />
      {updating && <ReadingDialog item={standing.item} onClose={() => setUpdating(false)} />}
    </>
  );
}
