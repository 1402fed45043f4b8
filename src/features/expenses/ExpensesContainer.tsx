import type { ReactElement } from 'react';

import { useGo } from '../../context/navigation';
import { useToday } from '../../context/session';
import { useLive, usePaged } from '../../context/useLive';
import { listExpenses, monthSpending } from '../../services/expenses/expenses';
import { ExpensesScreen } from './ExpensesScreen';
import { useShownMonth } from './shownMonth';

export function ExpensesContainer(): ReactElement {
  const go = useGo();
  const today = useToday();
  const [month, setMonth] = useShownMonth(today);
  return (
    <ExpensesScreen
      today={today}
      month={month}
      expenses={usePaged(listExpenses, { month })}
      spending={useLive(monthSpending, month, { smooth: true })}
      onMonth={setMonth}
      onAdd={() => go.to('NewExpense')}
      onOpen={(id) => go.to('EditExpense', { id })}
    />
  );
}
