import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Card } from '../../components/Card';
import { checks } from '../../components/fields/checks';
import { FormDate, FormPeso, FormPicker, FormText, FormToggle } from '../../components/fields/FormFields';
import { Notice } from '../../components/Notice';
import { Fact } from '../../components/Row';
import type { Day } from '../../domain/days';
import { isLocked, whyLocked } from '../../domain/expenses/expenses';
import { pesos } from '../../domain/pesos';
import type { Expense } from '../../domain/records';
import { refusalText, t } from '../../i18n';
import { categoryOptions } from '../../i18n/categoryText';
import { fullDayText } from '../../i18n/format';

export interface ExpenseValues {
  amount: string;
  date: Day;
  category: string;
  note: string;
  fromDrawer: boolean;
}

function originText(expense: Expense): string | undefined {
  if (isLocked(expense)) return refusalText(whyLocked(expense));
  if (expense.maintenanceLogId !== undefined) return t('expenses.fromService');
  return expense.stockMoveId === undefined ? undefined : t('expenses.fromPurchase');
}

interface Props {
  control: Control<ExpenseValues>;
  expense: Expense | undefined;
  categories: string[];
  today: Day;
}

export function ExpenseFields({ control, expense, categories, today }: Props): ReactElement {
  const options = categoryOptions(categories);
  const chosen = useWatch({ control, name: 'category' });
  return (
    <>
      {expense && <Notice tone="quiet" text={originText(expense)} />}
      {expense && isLocked(expense) && !expense.flagged ? (
        <Card>
          <Fact label={t('common.amount')}>{pesos(expense.amountCentavos)}</Fact>
          <Fact label={t('common.date')}>{fullDayText(expense.date)}</Fact>
        </Card>
      ) : (
        <>
          <FormPeso
            control={control}
            name="amount"
            label={t('common.amount')}
            check={checks.positiveAmount}
            testID="expense-amount"
          />
          <FormDate
            control={control}
            name="date"
            label={t('common.date')}
            latest={today}
            keep={expense !== undefined}
            testID="expense-date"
          />
        </>
      )}
      <FormPicker
        control={control}
        name="category"
        label={t('expenses.category')}
        options={options}
        hint={chosen ? undefined : t('expenses.categoryHint')}
        testID="expense-category"
      />
      <FormText control={control} name="note" label={t('common.note')} optional testID="expense-note" />
      {!(expense && isLocked(expense)) && (
        <FormToggle
          control={control}
          name="fromDrawer"
          label={t('expenses.fromDrawer')}
          hint={t(expense?.drawerMoveId === undefined ? 'expenses.fromDrawerHint' : 'expenses.paidOutHint')}
          testID="expense-from-drawer"
        />
      )}
    </>
  );
}
