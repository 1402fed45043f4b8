import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SearchField } from '../../components/fields/TextField';
import { Inline, Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Empty } from '../../components/States';
import { useSaveKey } from '../../context/session';
import { usePaged } from '../../context/useLive';
import type { Customer } from '../../domain/records';
import { t } from '../../i18n';
import { searchCustomers } from '../../services/customers/customers';
import { CustomerRow } from './CustomerRow';
import { useAddCustomer } from './useAddCustomer';

/** The height that the search, two rows and a button under them need. The keyboard can leave less. */
const ROOMY_HEIGHT = 280;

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
  const [cramped, setCramped] = useState(false);
  const name = text.trim();
  const found = usePaged(searchCustomers, { text, archived: name !== '' && ('too' as const) });
  const adding = useAddCustomer(onPick);
  const addLabel = t('common.picker.add', { name });
  const addButton = !existingOnly && name !== '' && (
    <Button
      label={cramped ? t('customers.addNew') : addLabel}
      spoken={addLabel}
      icon="user-plus"
      busy={adding.busy}
      onPress={() => adding.add({ name, key }, onPick)}
      testID="customer-add"
    />
  );
  return (
    <Dialog title={t('common.picker.title')} onClose={onClose} fixed>
      <Stack fill onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < ROOMY_HEIGHT)}>
        <Inline>
          <Stack fill>
            <SearchField
              label={t('common.picker.search')}
              value={text}
              onChange={setText}
              autoFocus
              autoCapitalize="words"
              testID="customer-search"
            />
          </Stack>
          {cramped && addButton}
        </Inline>
        <Notice text={adding.error} />
        <List
          backToTopOn={text}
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
        {!cramped && addButton}
      </Stack>
      {adding.offer}
    </Dialog>
  );
}
