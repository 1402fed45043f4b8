import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { LoadedPage } from '../../components/LoadedPage';
import { RecordPage } from '../../components/RecordPage';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useSaveKey, useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import { monthOf } from '../../domain/days';
import { isLocked } from '../../domain/expenses/expenses';
import { pesos, readPesos, typedPesos } from '../../domain/pesos';
import type { Expense } from '../../domain/records';
import { t } from '../../i18n';
import { monthText } from '../../i18n/format';
import { deleteExpense, expenseToEdit, saveExpense } from '../../services/expenses/expenses';
import { ExpenseFields, type ExpenseValues } from './ExpenseFields';
import { ReceiptField } from './receipt/ReceiptField';
import { useFormReceipt } from './receipt/useFormReceipt';
import { showMonthOf } from './shownMonth';

interface EditorProps {
  title: string;
  expense: Expense | undefined;
  categories: string[];
}

function ExpenseEditor({ title, expense, categories }: EditorProps): ReactElement {
  const [go, today, [key]] = [useGo(), useToday(), useSaveKey()];
  const [saving, deleting] = [useCommand(saveExpense), useCommand(deleteExpense)];
  const form = useForm<ExpenseValues>({
    mode: 'all',
    defaultValues: {
      amount: expense ? typedPesos(expense.amountCentavos) : '',
      date: expense?.date ?? today,
      category: expense?.category ?? '',
      note: expense?.note ?? '',
      fromDrawer: expense?.drawerMoveId !== undefined,
    },
  });
  const locked = expense !== undefined && isLocked(expense);
  const formName = `expense-${expense?.id ?? 'new'}`;
  const receipt = useFormReceipt(form, { formName, storedId: expense?.receiptId, isNew: !expense, locked });
  const finish = (text: string): void => {
    receipt.release();
    announce(text);
    go.back();
  };
  const save = ({ amount, ...values }: ExpenseValues): void =>
    saving.run(
      { ...values, ...receipt.choice, id: expense?.id, key, amountCentavos: readPesos(amount) ?? NaN },
      ({ date }) => {
        showMonthOf(date);
        finish(
          date < monthOf(today).from
            ? t('expenses.savedIn', { month: monthText(date) })
            : t('expenses.saved'),
        );
      },
    );
  const deletion = expense && {
    title: t('expenses.deleteTitle'),
    text: t('expenses.deleteHint', { amount: pesos(expense.amountCentavos) }),
    command: deleting,
    onAction: () => deleting.run(expense.id, () => finish(t('expenses.deleted'))),
  };
  return (
    <RecordPage
      title={title}
      form={form}
      disabled={receipt.preparing}
      dirty={receipt.changed}
      command={saving}
      onSave={save}
      deletion={locked ? undefined : deletion}
      testID="expense-save"
    >
      <ReceiptField receipt={receipt} />
      <ExpenseFields control={form.control} expense={expense} categories={categories} today={today} />
    </RecordPage>
  );
}

export function ExpenseFormContainer({ id }: { id?: number }): ReactElement {
  const title = t(id === undefined ? 'expenses.add' : 'expenses.edit');
  return (
    <LoadedPage title={title} state={useOnce(expenseToEdit, id)}>
      {(start) => <ExpenseEditor title={title} {...start} />}
    </LoadedPage>
  );
}
