import { Fragment, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Columns, Inline } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Empty, Loaded } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useCommand } from '../../context/useCommand';
import { together, useLive } from '../../context/useLive';
import type { Product } from '../../domain/records';
import { t } from '../../i18n';
import { archiveCustomer, customerCard, type CustomerCard } from '../../services/customers/customers';
import { listProducts } from '../../services/inventory/products';
import { HeldContainers } from '../containers';
import { PaymentDialog } from '../money';
import { CustomerSummary, HabitFacts } from './CustomerSummary';
import { DeleteCustomerDialog } from './DeleteCustomerDialog';
import { OwnPrices } from './OwnPrices';
import { RecentOrders } from './RecentOrders';

interface PanelProps {
  /** Has the whole page, so a tablet shows two columns. */
  roomy?: boolean;
  /** Called as the user starts on something that may move the customer in a list. */
  onAct?: () => void;
  onDeleted: () => void;
}

interface FoundProps extends PanelProps {
  customer: CustomerCard;
  products: Product[];
}

function FoundCustomer({ customer, products, roomy, onAct, onDeleted }: FoundProps): ReactElement {
  const { id, name, archived } = customer;
  const go = useGo();
  const archiving = useCommand(archiveCustomer);
  const [asking, setAsking] = useState<'payment' | 'delete'>();
  const close = (): void => setAsking(undefined);
  const setArchived = (next: boolean): void => {
    onAct?.();
    archiving.run({ id, archived: next }, () => {
      announce(t(next ? 'customers.archive.done' : 'customers.archive.undone', { name }));
      close();
    });
  };
  const act = (action: () => void) => (): void => {
    onAct?.();
    action();
  };
  const Halves = roomy ? Columns : Fragment;
  return (
    <>
      {archived && (
        <Notice tone="quiet" text={t('customers.archive.notice')}>
          <Button
            label={t('customers.archive.bringBack')}
            kind="plain"
            busy={archiving.busy}
            onPress={() => setArchived(false)}
            testID="customer-restore"
          />
        </Notice>
      )}
      <Halves>
        <>
          <CustomerSummary
            customer={customer}
            onEdit={act(() => go.to('EditCustomer', { id }))}
            onPay={act(() => setAsking('payment'))}
            onOrder={act(() => go.to('QuickOrder', { customerId: id }))}
          />
          <HabitFacts habit={customer.habit} />
          <HeldContainers customer={customer} />
        </>
        <>
          <RecentOrders customerId={id} products={products} />
          <OwnPrices customer={customer} products={products} />
          <Notice text={archiving.error} />
          <Inline wrap>
            {!archived && (
              <Button
                label={t('customers.archive.action')}
                icon="archive"
                tone="quiet"
                fill
                busy={archiving.busy}
                onPress={() => setArchived(true)}
                testID="customer-archive"
              />
            )}
            <Button
              label={t('common.delete')}
              icon="trash-2"
              tone="danger"
              fill
              onPress={() => setAsking('delete')}
              testID="customer-delete"
            />
          </Inline>
        </>
      </Halves>

      {asking === 'payment' && (
        <PaymentDialog
          title={t('customers.paymentFrom', { name })}
          towards={{ customerId: id }}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <DeleteCustomerDialog
          customer={customer}
          archiving={archiving}
          onArchive={() => setArchived(true)}
          onDeleted={onDeleted}
          onClose={close}
        />
      )}
    </>
  );
}

/** A customer with all that can be done for them, beside a list or on a screen of its own. */
export function CustomerPanel({ id, ...panel }: PanelProps & { id: number }): ReactElement {
  return (
    <Loaded state={together({ customer: useLive(customerCard, id), products: useLive(listProducts) })}>
      {({ customer, products }) =>
        customer ? (
          <FoundCustomer {...panel} customer={customer} products={products} />
        ) : (
          <Empty icon="user-x" title={t('customers.missing')} />
        )
      }
    </Loaded>
  );
}
