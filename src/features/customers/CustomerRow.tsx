import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { pesos } from '../../domain/pesos';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import type { CustomerEntry } from '../../services/customers/customers';

interface CustomerRowProps {
  customer: CustomerEntry;
  selected?: boolean;
  onPress: () => void;
}

export function CustomerRow({ customer, ...row }: CustomerRowProps): ReactElement {
  const { name, area, addressNote, phone, balanceCentavos } = customer;
  return (
    <Row {...row} title={name} detail={joined(area, addressNote) || phone} testID="customer-row">
      {balanceCentavos > 0 && (
        <Badge tone="accent" label={t('common.owes', { amount: pesos(balanceCentavos) })} />
      )}
    </Row>
  );
}
