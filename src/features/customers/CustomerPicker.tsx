import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SearchField } from '../../components/fields/TextField';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Empty } from '../../components/States';
import { useSaveKey } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { usePaged } from '../../context/useLive';
import type { Customer } from '../../domain/records';
import { t } from '../../i18n';
import { saveCustomer, searchCustomers } from '../../services/customers/customers';
import { CustomerRow } from './CustomerRow';

interface CustomerPickerProps {
  onPick: (customer: Customer) => void;
  onClose: () => void;
  /** For a filter, where adding someone would make no sense. */
  existingOnly?: boolean;
}

/** A search over the customers, which can also add one by name. The caller closes it. */
export function CustomerPicker({ onPick, onClose, existingOnly }: CustomerPickerProps): ReactElement {
  const [text, setText] = useState('');
  const [key] = useSaveKey();
  const found = usePaged(searchCustomers, { text });
  const add = useCommand(saveCustomer);
  const name = text.trim();
  const footer = !existingOnly && name !== '' && (
    <>
      <Notice text={add.error} />
      <Button
        label={t('common.picker.add', { name })}
        icon="user-plus"
        busy={add.busy}
        onPress={() => add.run({ name, key }, onPick)}
        testID="customer-add"
      />
    </>
  );
  return (
    <Dialog title={t('common.picker.title')} onClose={onClose} fixed footer={footer}>
      <SearchField
        label={t('common.picker.search')}
        value={text}
        onChange={setText}
        autoFocus
        autoCapitalize="words"
        testID="customer-search"
      />
      <List
        state={found}
        keyOf={(customer) => customer.id}
        renderRow={(customer) => <CustomerRow customer={customer} onPress={() => onPick(customer)} />}
        empty={
          <Empty
            icon="users"
            title={t(name ? 'common.picker.noMatch' : 'common.picker.empty')}
            hint={name ? undefined : t('common.picker.emptyHint')}
          />
        }
      />
    </Dialog>
  );
}
