import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import type { ItemDue } from '../../domain/maintenance/maintenanceDue';
import { t } from '../../i18n';
import { wearText } from './maintenanceText';

const ICONS = { filter: 'filter', vehicle: 'truck', equipment: 'tool' } as const;
const TONES = { due: 'danger', soon: 'accent', fine: 'success' } as const;

export function UrgencyBadge({ item, urgency }: ItemDue): ReactElement {
  if (item.archived) return <Badge label={t('maintenance.archived')} />;
  return <Badge label={t(`maintenance.urgency.${urgency}`)} tone={TONES[urgency]} />;
}

interface Props {
  standing: ItemDue;
  selected?: boolean;
  onPress: () => void;
}

export function MaintenanceRow({ standing, ...row }: Props): ReactElement {
  const { item, urgency, wear } = standing;
  return (
    <Row
      {...row}
      title={item.name}
      detail={wear[0] && !item.archived ? wearText(wear[0]) : t(`maintenance.kind.${item.kind}`)}
      icon={ICONS[item.kind]}
      tone={urgency === 'fine' ? 'primary' : TONES[urgency]}
      testID="maintenance-row"
    >
      <UrgencyBadge {...standing} />
    </Row>
  );
}
