import { useState, type ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Empty, Loaded } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useSaveKey } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import type { CustomerForm } from '../../domain/customers/customers';
import { t } from '../../i18n';
import { customerCard, saveCustomer } from '../../services/customers/customers';
import { CustomerFormScreen } from './CustomerFormScreen';
import { useAddCustomer } from './useAddCustomer';

function NewCustomer(): ReactElement {
  const go = useGo();
  const [key, renewKey] = useSaveKey();
  // The form stays underneath, with what was typed.
  const command = useAddCustomer(({ id }) => go.to('Customer', { id }));
  // A paper list goes street by street, so the next form starts with the same area.
  const [area, setArea] = useState<string>();
  const add = (form: CustomerForm, another: boolean): void =>
    command.add({ ...form, key }, (saved) => {
      announce(t('customers.form.added', { name: saved.name }));
      if (!another) return go.instead('Customer', { id: saved.id });
      setArea(saved.area);
      renewKey();
    });
  return (
    <>
      <CustomerFormScreen
        key={key}
        start={{ area }}
        command={command}
        onSave={(form) => add(form, false)}
        onSaveAndAdd={(form) => add(form, true)}
      />
      {command.offer}
    </>
  );
}

function EditCustomer({ id }: { id: number }): ReactElement {
  const go = useGo();
  const [key] = useSaveKey();
  const command = useCommand(saveCustomer);
  const found = useOnce(customerCard, id);
  const save = (form: CustomerForm): void =>
    command.run({ ...form, id, key }, () => {
      announce(t('common.saved'));
      go.back();
    });
  if (found.data) return <CustomerFormScreen start={found.data} command={command} onSave={save} />;
  return (
    <Page title={t('customers.form.editTitle')} narrow>
      <Loaded state={found}>{() => <Empty icon="user-x" title={t('customers.missing')} />}</Loaded>
    </Page>
  );
}

export function CustomerFormContainer({ id }: { id?: number }): ReactElement {
  return id === undefined ? <NewCustomer /> : <EditCustomer id={id} />;
}
