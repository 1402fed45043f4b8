import { useState, type ReactElement } from 'react';

import { useGo } from '../../context/navigation';
import { useToday } from '../../context/session';
import { useLive, usePaged } from '../../context/useLive';
import type { Day } from '../../domain/days';
import { listExpenses, monthSpending } from '../../services/expenses/expenses';
import { ExpensesScreen } from './ExpensesScreen';

export function ExpensesContainer(): ReactElement {
  const go = useGo();
  const today = useToday();
  const [picked, setPicked] = useState<Day>();
  const month = picked ?? today;
  return (
    <ExpensesScreen
      today={today}
      month={month}
      expenses={usePaged(listExpenses, { month })}
      spending={useLive(monthSpending, month, { smooth: true })}
      onMonth={setPicked}
      onAdd={() => go.to('NewExpense')}
      onOpen={(id) => go.to('EditExpense', { id })}
    />
  );
}
