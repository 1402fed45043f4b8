import { useState, type ReactElement } from 'react';

import { useGo } from '../../context/navigation';
import { useMay } from '../../context/session';
import { usePaged } from '../../context/useLive';
import { useSelection } from '../../context/useSelection';
import { searchCustomers } from '../../services/customers/customers';
import { expectedCustomers } from '../../services/customers/lists';
import type { Search } from './CustomerFilters';
import { CustomerPanel } from './CustomerPanel';
import { CustomersScreen } from './CustomersScreen';

export function CustomersContainer(): ReactElement {
  const go = useGo();
  const mayImport = useMay('manage');
  const [search, setSearch] = useState<Search>({ text: '' });
  const { text, only, area } = search;
  const filter = { text, areas: area?.spellings, archived: only === 'archived', late: only === 'late' };
  const customers = usePaged(only === 'due' || only === 'late' ? expectedCustomers : searchCustomers, filter);
  const selection = useSelection('Customer', customers.data?.[0]?.id);
  const { id, reset } = selection;
  return (
    <CustomersScreen
      search={search}
      onSearch={(next) => {
        setSearch(next);
        reset();
      }}
      customers={customers}
      selection={selection}
      onAdd={() => go.to('NewCustomer')}
      onImport={mayImport ? () => go.to('ImportCustomers') : undefined}
      onReceivables={() => go.to('Receivables')}
      detail={id !== undefined && <CustomerPanel key={id} id={id} onAct={selection.hold} onDeleted={reset} />}
    />
  );
}
