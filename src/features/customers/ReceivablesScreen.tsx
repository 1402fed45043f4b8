import type { ReactElement, ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { SplitPage } from '../../components/Page';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Empty, type ReadState } from '../../components/States';
import { Tile } from '../../components/Tile';
import type { Selection } from '../../context/useSelection';
import type { AgedCentavos, DebtAges } from '../../domain/customers/account/ages';
import { pesos } from '../../domain/pesos';
import { sumOf } from '../../domain/quantity';
import { t } from '../../i18n';
import { dayText, joined } from '../../i18n/format';
import type { Debtor } from '../../services/customers/customers';
import { AgeTotals } from './account/AgeTotals';

interface ReceivablesScreenProps {
  debtors: ReadState<Debtor[]>;
  ages: DebtAges | undefined;
  selection: Selection;
  detail: ReactNode;
}

/** The age of a customer's oldest debt, once it is past a week. */
function AgeBadge({ owed }: { owed: AgedCentavos }): ReactElement | null {
  const age = (['older', 'twoMonths', 'month'] as const).find((each) => owed[each]);
  if (!age) return null;
  return <Badge label={t(`customers.account.age.${age}`)} tone={age === 'month' ? 'quiet' : 'danger'} />;
}

export function ReceivablesScreen({
  debtors,
  ages,
  selection,
  detail,
}: ReceivablesScreenProps): ReactElement {
  const all = debtors.data ?? [];
  const total = {
    centavos: sumOf(all, (debtor) => debtor.balanceCentavos),
    flagged: all.some((debtor) => debtor.flagged),
  };
  const row = (debtor: Debtor): ReactElement => {
    const owed = ages?.byCustomer[debtor.customerId] ?? {};
    return (
      <Row
        title={debtor.name}
        detail={joined(
          t('customers.receivables.orders', { count: debtor.orders }),
          t('customers.receivables.oldest', { day: dayText(debtor.oldestDay) }),
          owed.notDelivered !== undefined &&
            t('customers.account.notDelivered', { amount: pesos(owed.notDelivered) }),
        )}
        selected={debtor.customerId === selection.id}
        onPress={() => selection.open(debtor.customerId)}
        testID="debtor-row"
      >
        <Peso centavos={debtor.balanceCentavos} flagged={Boolean(debtor.flagged)} tone="accent" />
        <AgeBadge owed={owed} />
      </Row>
    );
  };
  const list = (
    <>
      {all.length > 0 && (
        <Stack>
          <Tile
            label={t('customers.receivables.total', { count: all.length })}
            icon="clock"
            tone="accent"
            figure={total}
            testID="debtors-total"
          />
        </Stack>
      )}
      <List
        state={debtors}
        keyOf={(debtor) => debtor.customerId}
        renderRow={row}
        header={<AgeTotals totals={ages?.all ?? {}} />}
        empty={
          <Empty
            icon="check-circle"
            tone="success"
            title={t('customers.receivables.empty')}
            hint={t('customers.receivables.emptyHint')}
          />
        }
      />
    </>
  );
  return <SplitPage title={t('common.screens.receivables')} list={list} detail={detail} />;
}
