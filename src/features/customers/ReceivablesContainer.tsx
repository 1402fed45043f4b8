import type { ReactElement } from 'react';

import { useToday } from '../../context/session';
import { useLive } from '../../context/useLive';
import { useSelection } from '../../context/useSelection';
import { debtAges } from '../../services/customers/account';
import { listDebtors } from '../../services/customers/customers';
import { CustomerPanel } from './CustomerPanel';
import { ReceivablesScreen } from './ReceivablesScreen';

export function ReceivablesContainer(): ReactElement {
  const debtors = useLive(listDebtors);
  const ages = useLive(debtAges, useToday());
  const selection = useSelection('Customer', debtors.data?.[0]?.customerId);
  const { id, reset } = selection;
  return (
    <ReceivablesScreen
      debtors={debtors}
      ages={ages.data}
      selection={selection}
      detail={id !== undefined && <CustomerPanel key={id} id={id} onAct={selection.hold} onDeleted={reset} />}
    />
  );
}
