import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Inline } from '../../components/Layout';
import { List } from '../../components/List';
import { SplitPage } from '../../components/Page';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Empty, Loaded, type ReadState } from '../../components/States';
import type { Paged } from '../../context/useLive';
import { space } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { addDays, monthOf, type Day } from '../../domain/days';
import type { Expense } from '../../domain/records';
import { t } from '../../i18n';
import { categoryText } from '../../i18n/categoryText';
import { dayText, joined, monthText } from '../../i18n/format';
import { MonthDialog } from './MonthDialog';
import { MonthTotals, type Spending } from './MonthTotals';

interface Props {
  today: Day;
  /** Any day in the month that is shown. */
  month: Day;
  expenses: Paged<Expense>;
  spending: ReadState<Spending>;
  onMonth: (month: Day) => void;
  onAdd: () => void;
  onOpen: (id: number) => void;
}

export function ExpensesScreen({
  today,
  month,
  expenses,
  spending,
  onMonth,
  onAdd,
  onOpen,
}: Props): ReactElement {
  const { wide } = useWindowSize();
  const [picking, setPicking] = useState(false);
  const { from, to } = monthOf(month);
  const totals = <Loaded state={spending}>{(figures) => <MonthTotals {...figures} />}</Loaded>;
  const totalsAbove = (
    <>
      <View style={styles.totals}>{totals}</View>
      <Divider />
    </>
  );
  const renderRow = ({
    id,
    category,
    date,
    note,
    amountCentavos,
    flagged,
    receiptId,
    remittanceId,
  }: Expense): ReactElement => (
    <Row
      title={categoryText(category)}
      detail={joined(
        dayText(date, today),
        remittanceId !== undefined && t('expenses.onRoad'),
        note,
        receiptId !== undefined && t('expenses.hasReceipt'),
      )}
      onPress={() => onOpen(id)}
      testID="expense-row"
    >
      <Peso centavos={amountCentavos} flagged={flagged} />
    </Row>
  );
  const list = (
    <>
      <Inline>
        <IconButton
          icon="chevron-left"
          kind="tinted"
          label={t('expenses.earlier')}
          onPress={() => onMonth(addDays(from, -1))}
        />
        <Button
          label={monthText(month)}
          icon="calendar"
          fill
          onPress={() => setPicking(true)}
          testID="expenses-month"
        />
        <IconButton
          icon="chevron-right"
          kind="tinted"
          label={t('expenses.later')}
          disabled={to >= today}
          onPress={() => onMonth(addDays(to, 1))}
        />
      </Inline>
      <List
        backToTopOn={from}
        state={expenses}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={wide || !expenses.data?.length ? undefined : totalsAbove}
        empty={
          <Empty
            icon="file-text"
            title={t('expenses.empty', { month: monthText(month) })}
            hint={t('expenses.emptyHint')}
          />
        }
      />
      <Button label={t('expenses.add')} icon="plus" kind="solid" onPress={onAdd} testID="expense-add" />
      {picking && (
        <MonthDialog
          today={today}
          month={month}
          onPick={(picked) => {
            setPicking(false);
            onMonth(picked);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
  return <SplitPage title={t('common.screens.expenses')} list={list} detail={<Card>{totals}</Card>} />;
}

const styles = StyleSheet.create({ totals: { padding: space.lg } });
