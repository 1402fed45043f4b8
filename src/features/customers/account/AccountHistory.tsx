import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Rows, Section } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { List } from '../../../components/List';
import { Empty, Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useGo } from '../../../context/navigation';
import { useLive, usePaged } from '../../../context/useLive';
import { inBrief } from '../../../domain/customers/account/lines';
import type { Customer, Product, Sum } from '../../../domain/records';
import { t } from '../../../i18n';
import { accountLines } from '../../../services/customers/account';
import { AccountRow, type AccountRowProps } from './AccountRow';
import { SumDialog } from './SumDialog';

interface AccountHistoryProps {
  customer: Customer;
  products: readonly Product[];
  /** Called as the user starts on something that may change the balance. */
  onAct?: () => void;
}

interface WholeAccountProps extends Omit<AccountRowProps, 'line'> {
  customer: Customer;
  onClose: () => void;
}

function WholeAccount({ customer: { id, name }, onClose, ...row }: WholeAccountProps): ReactElement {
  return (
    <Dialog title={t('customers.account.of', { name })} onClose={onClose} fixed>
      <List
        state={usePaged(accountLines, { customerId: id })}
        keyOf={(line) => line.place}
        renderRow={(line) => <AccountRow {...row} line={line} />}
        empty={<Empty icon="list" title={t('orders.empty')} />}
      />
    </Dialog>
  );
}

/** The latest lines of a customer's account, and the way to all of them. */
export function AccountHistory({ customer, products, onAct }: AccountHistoryProps): ReactElement {
  const go = useGo();
  const latest = useLive(accountLines, { customerId: customer.id });
  const [whole, setWhole] = useState(false);
  const [sum, setSum] = useState<Sum>();
  const row = {
    products,
    onOrder: (id: number) => go.to('Order', { id }),
    onSum: (opened: Sum) => {
      onAct?.();
      setSum(opened);
    },
  };
  const allOrders = latest.data?.items.some(({ source }) => source === 'orders') && (
    <Button
      label={t('customers.fullHistory')}
      kind="plain"
      onPress={() => go.to('Orders', { customerId: customer.id })}
      testID="customer-history"
    />
  );
  return (
    <Section title={t('customers.account.title')} action={allOrders}>
      <Loaded state={latest}>
        {({ items }) => {
          const brief = inBrief(items);
          if (brief.length === 0) return <Text tone="quiet">{t('orders.empty')}</Text>;
          return (
            <Rows>
              {brief.map((line) => (
                <AccountRow {...row} key={line.place} line={line} brief />
              ))}
              {items.length > brief.length && (
                <Button
                  label={t('customers.account.whole')}
                  kind="plain"
                  onPress={() => setWhole(true)}
                  testID="account-all"
                />
              )}
            </Rows>
          );
        }}
      </Loaded>
      {whole && <WholeAccount {...row} customer={customer} onClose={() => setWhole(false)} />}
      {sum && <SumDialog sum={sum} onClose={() => setSum(undefined)} />}
    </Section>
  );
}
