import type { ReactElement } from 'react';

import { useLive } from '../../context/useLive';
import { useSelection } from '../../context/useSelection';
import { listDebtors } from '../../services/customers/customers';
import { CustomerPanel } from './CustomerPanel';
import { ReceivablesScreen } from './ReceivablesScreen';

export function ReceivablesContainer(): ReactElement {
  const debtors = useLive(listDebtors);
  const selection = useSelection('Customer', debtors.data?.[0]?.customerId);
  const { id, reset } = selection;
  return (
    <ReceivablesScreen
      debtors={debtors}
      selection={selection}
      detail={id !== undefined && <CustomerPanel key={id} id={id} onAct={selection.hold} onDeleted={reset} />}
    />
  );
}
