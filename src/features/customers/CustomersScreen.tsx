import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/TextField';
import { Inline, Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { SplitPage } from '../../components/Page';
import { Chip } from '../../components/Pills';
import { Empty } from '../../components/States';
import type { Paged } from '../../context/useLive';
import type { Selection } from '../../context/useSelection';
import { t } from '../../i18n';
import type { CustomerEntry } from '../../services/customers/customers';
import { CustomerRow } from './CustomerRow';

export interface Search {
  text: string;
  archived: boolean;
}

interface CustomersScreenProps {
  search: Search;
  onSearch: (search: Search) => void;
  customers: Paged<CustomerEntry>;
  selection: Selection;
  onAdd: () => void;
  onReceivables: () => void;
  detail: ReactNode;
}

function Nobody({ search, onAdd }: Pick<CustomersScreenProps, 'search' | 'onAdd'>): ReactElement {
  if (search.text.trim()) {
    return (
      <Empty
        icon="search"
        title={t('common.picker.noMatch')}
        hint={search.archived ? undefined : t('customers.noMatchHint')}
      />
    );
  }
  if (search.archived) return <Empty icon="archive" title={t('customers.noneArchived')} />;
  return (
    <Empty icon="users" title={t('customers.empty')} hint={t('customers.emptyHint')}>
      <Button label={t('customers.add')} icon="user-plus" onPress={onAdd} />
    </Empty>
  );
}

export function CustomersScreen(props: CustomersScreenProps): ReactElement {
  const { search, onSearch, selection, onAdd } = props;
  const list = (
    <>
      <Inline>
        <Stack fill>
          <SearchField
            label={t('common.picker.search')}
            value={search.text}
            onChange={(text) => onSearch({ ...search, text })}
            testID="customer-search"
          />
        </Stack>
        <Button
          label={t('common.add')}
          spoken={t('customers.add')}
          kind="solid"
          onPress={onAdd}
          testID="customer-new"
        />
      </Inline>
      <Inline wrap spread>
        <Chip
          label={t('customers.archived')}
          on={search.archived}
          onPress={() => onSearch({ ...search, archived: !search.archived })}
          testID="customers-archived"
        />
        <Button
          label={t('common.screens.receivables')}
          tone="accent"
          onPress={props.onReceivables}
          testID="customers-receivables"
        />
      </Inline>
      <List
        state={props.customers}
        keyOf={(customer) => customer.id}
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            selected={customer.id === selection.id}
            onPress={() => selection.open(customer.id)}
          />
        )}
        empty={<Nobody search={search} onAdd={onAdd} />}
      />
    </>
  );
  return <SplitPage title={t('common.screens.customers')} list={list} detail={props.detail} />;
}
