import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { recentCustomers } from '../../../services/customers/lists';

/** The regulars served last, each one tap from the ticket. */
export function RecentCustomers({ onPick }: { onPick: (customerId: number) => void }): ReactElement | null {
  const customers = useLive(recentCustomers).data ?? [];
  if (customers.length === 0) return null;
  return (
    <Section title={t('orders.quickOrder.recent')}>
      <Inline wrap>
        {customers.map(({ id, name }) => (
          <Button
            key={id}
            label={name}
            icon="user"
            tone="quiet"
            onPress={() => onPick(id)}
            testID="recent-customer"
          />
        ))}
      </Inline>
    </Section>
  );
}
