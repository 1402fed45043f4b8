import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { ChangedFields } from '../../../components/dialogs/typedWork';
import { byRule } from '../../../components/fields/checks';
import { DateField } from '../../../components/fields/DateField';
import { Grid, Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Pills } from '../../../components/Pills';
import { Fact } from '../../../components/Row';
import { Loaded } from '../../../components/States';
import { useToday } from '../../../context/session';
import { together, useLive } from '../../../context/useLive';
import { useWindowSize } from '../../../design/windowSize';
import { checkStatementDays, lastMonth } from '../../../domain/customers/account/statement';
import { monthOf } from '../../../domain/days';
import type { Customer, Product } from '../../../domain/records';
import { t } from '../../../i18n';
import { statementText, statementTotals, wordStatement } from '../../../i18n/customers/letters';
import { statementPage } from '../../../i18n/customers/statementPage';
import { printPage, sharePdf } from '../../../native/print';
import { customerStatement, letterhead } from '../../../services/customers/account';
import { useLetterWords } from './useLetterWords';
import { useSending } from './useSending';

const PERIODS = ['lastMonth', 'thisMonth'] as const;

interface StatementDialogProps {
  customer: Customer;
  products: readonly Product[];
  onClose: () => void;
}

export function StatementDialog({ customer, products, onClose }: StatementDialogProps): ReactElement {
  const today = useToday();
  const { wide } = useWindowSize();
  const periods = { lastMonth: lastMonth(today), thisMonth: { from: monthOf(today).from, to: today } };
  const [days, setDays] = useState(periods.lastMonth);
  const problem = byRule(() => checkStatementDays(days))('');
  const state = together({
    statement: useLive(customerStatement, { customerId: customer.id, ...days }, { skip: Boolean(problem) }),
    station: useLive(letterhead),
  });
  const { busy, error, send, share } = useSending(onClose);
  const { data } = state;
  const { language, words, chooser } = useLetterWords();
  const worded =
    data && words && (() => wordStatement(words, { ...data, customer }, data.statement, products, language));
  const way = { fill: true, busy, disabled: !worded };
  const toPdf = sharePdf;
  const footer = (
    <>
      <Notice text={error} />
      <Inline wrap>
        <Button
          {...way}
          label={t('customers.account.statement.text')}
          onPress={() => worded && share(statementText(worded()))}
          testID="statement-text"
        />
        {toPdf && (
          <Button
            {...way}
            label={t('customers.account.statement.pdf')}
            onPress={() =>
              worded && send(() => toPdf(statementPage(worded()), `statement-${customer.id}-${days.to}.pdf`))
            }
            testID="statement-pdf"
          />
        )}
        <Button
          {...way}
          label={t('customers.account.statement.print')}
          icon="printer"
          kind="solid"
          onPress={() => worded && send(() => printPage(statementPage(worded())))}
          testID="statement-print"
        />
      </Inline>
    </>
  );
  return (
    <Dialog
      title={t('customers.account.statement.for', { name: customer.name })}
      onClose={onClose}
      footer={footer}
    >
      <Pills
        label={t('customers.account.statement.period')}
        options={PERIODS.map((value) => ({ value, label: t(`customers.account.statement.${value}`) }))}
        value={PERIODS.find((name) => periods[name].from === days.from && periods[name].to === days.to)}
        onChange={(name) => setDays(periods[name])}
      />
      {/* Chosen dates are not typed work, so the dialog closes with no question. */}
      <ChangedFields value={undefined}>
        <Grid columns={wide ? 2 : 1}>
          {(['from', 'to'] as const).map((end) => (
            <DateField
              key={end}
              label={t(`customers.account.statement.${end}`)}
              value={days[end]}
              onChange={(day) => setDays({ ...days, [end]: day })}
              testID={`statement-${end}`}
            />
          ))}
        </Grid>
      </ChangedFields>
      {problem ? (
        <Notice text={problem} />
      ) : (
        <Loaded state={state}>
          {({ statement }) => (
            <Card testID="statement-totals">
              {statementTotals(t, statement).map(({ label, amount }) => (
                <Fact key={label} label={label}>
                  {amount}
                </Fact>
              ))}
            </Card>
          )}
        </Loaded>
      )}
      {chooser}
    </Dialog>
  );
}
