import { Fragment, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Columns, Inline } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Peso } from '../../components/Peso';
import { Fact } from '../../components/Row';
import { Empty, Loaded } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useCommand } from '../../context/useCommand';
import { together, useLive } from '../../context/useLive';
import { ACCOUNT_ACTIONS, type AccountAction } from '../../domain/customers/account/actions';
import type { Account } from '../../domain/money/account';
import type { Settled } from '../../domain/money/payments';
import type { Product } from '../../domain/records';
import { t } from '../../i18n';
import { archiveCustomer, customerCard, type CustomerCard } from '../../services/customers/customers';
import { listProducts } from '../../services/inventory/products';
import { openAccount } from '../../services/money/payments';
import { HeldContainers } from '../containers';
import { ChangeNotice, PaymentDialog } from '../money';
import { AccountActionDialog } from './account/AccountActionDialog';
import { AccountHistory } from './account/AccountHistory';
import { AccountMenu } from './account/AccountMenu';
import { ReminderDialog } from './account/ReminderDialog';
import { StatementDialog } from './account/StatementDialog';
import { CustomerSummary, HabitFacts } from './CustomerSummary';
import { DeleteCustomerDialog } from './DeleteCustomerDialog';
import { OwnPrices } from './OwnPrices';

interface PanelProps {
  /** Has the whole page, so a tablet shows two columns. */
  roomy?: boolean;
  /** Called as the user starts on something that may move the customer in a list. */
  onAct?: () => void;
  onDeleted: () => void;
}

interface FoundProps extends PanelProps {
  customer: CustomerCard;
  account: Account;
  products: Product[];
}

type Task = AccountAction | 'payment' | 'menu' | 'reminder' | 'statement' | 'delete';

function FoundCustomer({ customer, account, products, roomy, onAct, onDeleted }: FoundProps): ReactElement {
  const { id, name, archived } = customer;
  const go = useGo();
  const archiving = useCommand(archiveCustomer);
  const [asking, setAsking] = useState<Task>();
  const [settled, setSettled] = useState<Settled>();
  const accountAction = ACCOUNT_ACTIONS.find((each) => each === asking);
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
      <ChangeNotice settled={settled} onDone={() => setSettled(undefined)} />
      <Halves>
        <>
          <CustomerSummary
            customer={customer}
            account={account}
            onRemind={() => setAsking('reminder')}
            onMore={act(() => setAsking('menu'))}
            onEdit={act(() => go.to('EditCustomer', { id }))}
            onPay={act(() => setAsking('payment'))}
            onOrder={act(() => go.to('QuickOrder', { customerId: id }))}
          />
          <HabitFacts habit={customer.habit} />
          <HeldContainers customer={customer}>
            {account.depositCentavos > 0 && (
              <Fact label={t('customers.account.deposit')}>
                <Peso centavos={account.depositCentavos} testID="customer-deposit" />
              </Fact>
            )}
          </HeldContainers>
        </>
        <>
          <AccountHistory customer={customer} products={products} onAct={onAct} />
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
          onSaved={setSettled}
          onClose={close}
        />
      )}
      {asking === 'menu' && <AccountMenu name={name} account={account} onPick={setAsking} onClose={close} />}
      {accountAction && (
        <AccountActionDialog action={accountAction} customerId={id} account={account} onClose={close} />
      )}
      {asking === 'reminder' && (
        <ReminderDialog customer={customer} centavos={account.oldCentavos} onClose={close} />
      )}
      {asking === 'statement' && <StatementDialog customer={customer} products={products} onClose={close} />}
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
  const state = together({
    customer: useLive(customerCard, id),
    account: useLive(openAccount, id),
    products: useLive(listProducts),
  });
  return (
    <Loaded state={state}>
      {({ customer, ...rest }) =>
        customer ? (
          <FoundCustomer {...panel} {...rest} customer={customer} />
        ) : (
          <Empty icon="user-x" title={t('customers.missing')} />
        )
      }
    </Loaded>
  );
}
