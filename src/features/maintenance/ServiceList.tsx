import type { ReactElement } from 'react';

import { List } from '../../components/List';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Empty } from '../../components/States';
import type { Paged } from '../../context/useLive';
import { METER_NAMES } from '../../domain/maintenance/maintenanceDue';
import type { MaintenanceLog } from '../../domain/records';
import { t } from '../../i18n';
import { dayText, joined } from '../../i18n/format';
import { measureText } from './maintenanceText';

function detailOf(log: MaintenanceLog): string {
  const readings = METER_NAMES.map((meter) => log[meter] !== undefined && measureText(meter, log[meter]));
  return joined(...readings, log.note, log.receiptId !== undefined && t('expenses.receipts.receipt'));
}

interface Props {
  services: Paged<MaintenanceLog>;
  header: ReactElement;
  onOpen: (id: number) => void;
}

export function ServiceList({ services, header, onOpen }: Props): ReactElement {
  return (
    <List
      state={services}
      keyOf={({ id }) => id}
      header={header}
      renderRow={(log) => (
        <Row
          title={dayText(log.date)}
          detail={detailOf(log)}
          onPress={() => onOpen(log.id)}
          testID="service-row"
        >
          <Peso centavos={log.costCentavos} flagged={log.flagged} />
        </Row>
      )}
      empty={<Empty icon="tool" title={t('maintenance.noServices')} hint={t('maintenance.noServicesHint')} />}
    />
  );
}
