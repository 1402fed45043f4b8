import { useState, type ReactElement } from 'react';

import { useGo } from '../../context/navigation';
import { usePaged } from '../../context/useLive';
import { useSelection } from '../../context/useSelection';
import { searchCustomers } from '../../services/customers/customers';
import { CustomerPanel } from './CustomerPanel';
import { CustomersScreen, type Search } from './CustomersScreen';

export function CustomersContainer(): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState<Search>({ text: '', archived: false });
  const customers = usePaged(searchCustomers, search);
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
      onReceivables={() => go.to('Receivables')}
      detail={id !== undefined && <CustomerPanel key={id} id={id} onAct={selection.hold} onDeleted={reset} />}
    />
  );
}
