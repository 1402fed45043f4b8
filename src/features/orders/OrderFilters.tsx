import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Inline } from '../../components/Layout';
import { Chip } from '../../components/Pills';
import { Row } from '../../components/Row';
import { useLive } from '../../context/useLive';
import { isNarrowed, type OrderFilter } from '../../domain/orders/orderFilter';
import { ORDER_STATUSES } from '../../domain/records';
import { t } from '../../i18n';
import { dayText } from '../../i18n/format';
import { customerCard } from '../../services/customers/customers';
import { CustomerPicker } from '../customers';
import { DateFilterDialog } from './DateFilterDialog';

function rangeText({ from, to }: OrderFilter): string {
  if (!from || !to) return t('orders.filter.date');
  return from === to ? dayText(from) : t('orders.filter.range', { from: dayText(from), to: dayText(to) });
}

interface OrderFiltersProps {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

export function OrderFilters({ filter, onChange }: OrderFiltersProps): ReactElement {
  const { from, status, customerId, unpaidOnly = false } = filter;
  const [asking, setAsking] = useState<'date' | 'status' | 'customer'>();
  const hasCustomer = customerId !== undefined;
  const customer = useLive(customerCard, customerId ?? 0, { skip: !hasCustomer }).data;
  const close = (): void => setAsking(undefined);
  const change = (part: OrderFilter): void => {
    close();
    onChange({ ...filter, ...part });
  };
  return (
    <Inline wrap>
      <Chip
        label={rangeText(filter)}
        on={from !== undefined}
        onPress={() => setAsking('date')}
        testID="filter-date"
      />
      <Chip
        label={t(status ? `orders.status.${status}` : 'orders.filter.status')}
        on={status !== undefined}
        onPress={() => setAsking('status')}
        testID="filter-status"
      />
      <Chip
        label={customer?.name ?? t('orders.filter.customer')}
        on={hasCustomer}
        onPress={() => (hasCustomer ? change({ customerId: undefined }) : setAsking('customer'))}
        testID="filter-customer"
      />
      <Chip
        label={t('orders.filter.unpaidOnly')}
        on={unpaidOnly}
        onPress={() => change({ unpaidOnly: !unpaidOnly })}
        testID="filter-unpaid"
      />
      {isNarrowed(filter) && (
        <Button
          kind="plain"
          label={t('common.clear')}
          spoken={t('orders.clearFilters')}
          onPress={() => onChange({})}
          testID="filter-clear"
        />
      )}

      {asking === 'date' && <DateFilterDialog range={filter} onPick={change} onClose={close} />}
      {asking === 'customer' && (
        <CustomerPicker existingOnly onPick={({ id }) => change({ customerId: id })} onClose={close} />
      )}
      {asking === 'status' && (
        <Dialog title={t('orders.filter.status')} onClose={close}>
          <Rows>
            {[undefined, ...ORDER_STATUSES].map((option) => (
              <Row
                key={option ?? 'any'}
                title={t(option ? `orders.status.${option}` : 'orders.filter.anyStatus')}
                detail={option && t(`orders.statusHint.${option}`)}
                selected={option === status}
                onPress={() => change({ status: option })}
                testID={`status-${option ?? 'any'}`}
              />
            ))}
          </Rows>
        </Dialog>
      )}
    </Inline>
  );
}
