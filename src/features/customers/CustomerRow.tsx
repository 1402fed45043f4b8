import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { withStablePress } from '../../components/stablePress';
import { pesos } from '../../domain/pesos';
import { t } from '../../i18n';
import { dayText, joined } from '../../i18n/format';
import type { ListedCustomer } from '../../services/customers/lists';

interface CustomerRowProps {
  customer: ListedCustomer;
  selected?: boolean;
  /** Shows the phone beside the address, to tell namesakes apart. */
  withPhone?: boolean;
  onPress: () => void;
  testID?: string;
}

function detailOf(
  { area, addressNote, phone, expected }: ListedCustomer,
  withPhone?: boolean,
): string | undefined {
  if (!expected) return joined(area, addressNote, withPhone && phone) || phone;
  const { daysLate, lastDay } = expected;
  return joined(
    daysLate > 0
      ? t('customers.filter.daysLate', { count: daysLate })
      : t('customers.filter.lastOrder', { day: dayText(lastDay) }),
    area,
  );
}

export const CustomerRow = withStablePress(function CustomerRow({
  customer,
  withPhone,
  ...row
}: CustomerRowProps): ReactElement {
  const { name, archived, balanceCentavos } = customer;
  return (
    <Row testID="customer-row" {...row} title={name} detail={detailOf(customer, withPhone)}>
      {(archived || balanceCentavos > 0) && (
        <>
          {archived && <Badge label={t('customers.archived')} />}
          {balanceCentavos > 0 && (
            <Badge tone="accent" label={t('common.owes', { amount: pesos(balanceCentavos) })} />
          )}
        </>
      )}
    </Row>
  );
});
