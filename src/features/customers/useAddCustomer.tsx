import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import type { CommandState } from '../../components/States';
import { Text } from '../../components/Text';
import { useGateAction } from '../../context/useCommand';
import type { CustomerForm } from '../../domain/customers/customers';
import type { Customer } from '../../domain/records';
import { t } from '../../i18n';
import { saveCustomer, type CustomerEntry } from '../../services/customers/customers';
import { sameCustomers } from '../../services/customers/lists';
import { CustomerRow } from './CustomerRow';

interface Attempt {
  form: CustomerForm;
  onAdded: (customer: Customer) => void;
  /** The user has seen who has this name or number, and adds another on purpose. */
  anyway?: boolean;
}

interface AddCustomer extends CommandState {
  add: (form: CustomerForm, onAdded: Attempt['onAdded']) => void;
  /** The dialog that offers those who are there already. The caller draws it. */
  offer: ReactElement | undefined;
}

/** Adds a customer, but first offers anyone who has the same name or number. */
export function useAddCustomer(onExisting: (customer: Customer) => void): AddCustomer {
  const [held, setHeld] = useState<Attempt & { same: CustomerEntry[] }>();
  const { run, busy, error } = useGateAction(async (gate, { form, anyway }: Attempt) => {
    const same = anyway ? [] : await gate.call(sameCustomers, form);
    return { same, added: same.length === 0 ? await gate.call(saveCustomer, form) : undefined };
  });
  const attempt = (next: Attempt): void =>
    run(next, ({ same, added }) => (added ? next.onAdded(added) : setHeld({ ...next, same })));
  const close = (): void => setHeld(undefined);
  const offer = held && (
    <Dialog
      title={t('customers.same.title')}
      onClose={close}
      footer={
        <Button
          label={t('customers.same.addAnyway')}
          icon="user-plus"
          busy={busy}
          onPress={() => {
            close();
            attempt({ ...held, anyway: true });
          }}
          testID="customer-add-anyway"
        />
      }
    >
      <Text>{t('customers.same.text')}</Text>
      <Rows>
        {held.same.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            withPhone
            onPress={() => {
              close();
              onExisting(customer);
            }}
            testID="customer-same"
          />
        ))}
      </Rows>
    </Dialog>
  );
  return { busy, error, offer, add: (form, onAdded) => attempt({ form, onAdded }) };
}
