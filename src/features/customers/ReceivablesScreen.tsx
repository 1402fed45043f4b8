import type { ReactElement, ReactNode } from 'react';

import { Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { SplitPage } from '../../components/Page';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Empty, type ReadState } from '../../components/States';
import { Tile } from '../../components/Tile';
import type { Selection } from '../../context/useSelection';
import { sumOf } from '../../domain/quantity';
import { t } from '../../i18n';
import { dayText, joined } from '../../i18n/format';
import type { Debtor } from '../../services/customers/customers';

interface ReceivablesScreenProps {
  debtors: ReadState<Debtor[]>;
  selection: Selection;
  detail: ReactNode;
}

export function ReceivablesScreen({ debtors, selection, detail }: ReceivablesScreenProps): ReactElement {
  const all = debtors.data ?? [];
  const total = {
    centavos: sumOf(all, (debtor) => debtor.balanceCentavos),
    flagged: all.some((debtor) => debtor.flagged),
  };
  const row = (debtor: Debtor): ReactElement => (
    <Row
      title={debtor.name}
      detail={joined(
        t('customers.receivables.orders', { count: debtor.orders }),
        t('customers.receivables.oldest', { day: dayText(debtor.oldestDay) }),
      )}
      selected={debtor.customerId === selection.id}
      onPress={() => selection.open(debtor.customerId)}
      testID="debtor-row"
    >
      <Peso centavos={debtor.balanceCentavos} flagged={Boolean(debtor.flagged)} tone="accent" />
    </Row>
  );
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
