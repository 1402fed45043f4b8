import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { SearchField } from '../../components/fields/TextField';
import { Inline, Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { SplitPage } from '../../components/Page';
import { Empty } from '../../components/States';
import type { Paged } from '../../context/useLive';
import type { Selection } from '../../context/useSelection';
import { space } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { t } from '../../i18n';
import type { ListedCustomer } from '../../services/customers/lists';
import { ContactButtons } from './ContactButtons';
import { CustomerFilters, type Search } from './CustomerFilters';
import { CustomerRow } from './CustomerRow';

interface CustomersScreenProps {
  search: Search;
  onSearch: (search: Search) => void;
  customers: Paged<ListedCustomer>;
  selection: Selection;
  onAdd: () => void;
  /** For the owner only. */
  onImport?: () => void;
  onReceivables: () => void;
  detail: ReactNode;
}

function Nobody({ search, onAdd, onImport }: CustomersScreenProps): ReactElement {
  const { text, only, area } = search;
  if (text.trim() || (area && !only)) {
    return (
      <Empty
        icon="search"
        title={t('common.picker.noMatch')}
        hint={only ? undefined : t('customers.noMatchHint')}
      />
    );
  }
  if (only === 'archived') return <Empty icon="archive" title={t('customers.noneArchived')} />;
  if (only)
    return (
      <Empty
        icon="check-circle"
        title={t(`customers.filter.nobody.${only}`)}
        hint={t('customers.filter.habitHint')}
      />
    );
  return (
    <Empty icon="users" title={t('customers.empty')} hint={t('customers.emptyHint')}>
      <Button label={t('customers.add')} icon="user-plus" onPress={onAdd} />
      {onImport && <Button label={t('customers.import.title')} icon="download" onPress={onImport} />}
    </Empty>
  );
}

export function CustomersScreen(props: CustomersScreenProps): ReactElement {
  const { search, onSearch, selection, onAdd, onImport } = props;
  const { rail } = useWindowSize();
  const importing = onImport && {
    label: t('customers.import.title'),
    onPress: onImport,
    testID: 'customers-import',
  };
  const [contactProblem, setContactProblem] = useState<string>();
  // A filtered list is one to ring round.
  const toReach = search.only ? search.only !== 'archived' : search.area !== undefined;
  // Where there is no room beside Add, it scrolls away with the whole list.
  const importAboveRows =
    !rail && !search.text && !search.only && !search.area && props.customers.data?.length;
  const list = (
    <>
      <Inline>
        <Stack fill>
          <SearchField
            label={t('common.picker.search')}
            placeholder={t('customers.searchBy')}
            value={search.text}
            onChange={(text) => onSearch({ ...search, text })}
            testID="customer-search"
          />
        </Stack>
        {importing && rail && (
          <Button {...importing} label={t('customers.import.action')} spoken={importing.label} />
        )}
        <Button
          label={t('common.add')}
          spoken={t('customers.add')}
          kind="solid"
          onPress={onAdd}
          testID="customer-new"
        />
      </Inline>
      <CustomerFilters search={search} onSearch={onSearch}>
        <Button
          label={t('common.screens.receivables')}
          tone="accent"
          onPress={props.onReceivables}
          testID="customers-receivables"
        />
      </CustomerFilters>
      <Notice tone="accent" text={contactProblem} />
      <List
        backToTopOn={JSON.stringify(search)}
        state={props.customers}
        keyOf={(customer) => customer.id}
        renderRow={(customer) => (
          <Inline gap="none">
            <Stack fill>
              <CustomerRow
                customer={customer}
                selected={customer.id === selection.id}
                onPress={() => selection.open(customer.id)}
              />
            </Stack>
            {toReach && customer.phone ? (
              <Inline style={{ paddingHorizontal: space.sm }}>
                <ContactButtons customer={customer} onTried={setContactProblem} />
              </Inline>
            ) : null}
          </Inline>
        )}
        header={
          importing && importAboveRows ? (
            <>
              <Button {...importing} kind="plain" icon="download" />
              <Divider />
            </>
          ) : undefined
        }
        empty={<Nobody {...props} />}
      />
    </>
  );
  return <SplitPage title={t('common.screens.customers')} list={list} detail={props.detail} />;
}
