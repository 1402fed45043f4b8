import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../design/tokens';
import type { AccountLine } from '../../../domain/customers/account/lines';
import { pesos } from '../../../domain/pesos';
import type { Product, Sum } from '../../../domain/records';
import { t } from '../../../i18n';
import { lineTitle } from '../../../i18n/customers/letters';
import { dayText, joined, numberText } from '../../../i18n/format';
import { moneyText } from '../../../i18n/moneyText';
import { OrderRow } from '../../orders';

export interface AccountRowProps {
  line: AccountLine;
  products: readonly Product[];
  onOrder: (id: number) => void;
  onSum: (sum: Sum) => void;
}

export function sumDetail({ reference, ...sum }: Sum): string {
  return joined(moneyText(sum), reference && t('money.reference', { reference }));
}

function RecordRow({ line, products, onOrder, onSum }: AccountRowProps): ReactElement {
  const { source, record, changeCentavos } = line;
  const [title, day] = [lineTitle(t, line), dayText(record.day)];
  switch (source) {
    case 'orders':
      return (
        <OrderRow
          order={{ ...record, customerName: null }}
          products={products}
          byDay
          onPress={() => onOrder(record.id)}
        />
      );
    case 'sums':
      return (
        <Row
          title={title}
          detail={joined(day, sumDetail(record))}
          onPress={() => onSum(record)}
          testID="sum-row"
        >
          <Peso
            centavos={changeCentavos || record.amountCentavos}
            flagged={record.flagged}
            tone={changeCentavos < 0 ? 'success' : changeCentavos > 0 ? 'text' : 'quiet'}
          />
          {record.voided && <Badge label={t('customers.account.void')} />}
        </Row>
      );
    case 'writeOffs':
      return (
        <Row title={title} detail={joined(day, record.reason)} testID="write-off-row">
          <Peso centavos={changeCentavos} flagged={record.flagged} style={styles.noChevron} />
        </Row>
      );
    case 'containerMoves':
      return (
        <Row
          title={title}
          detail={joined(day, t(`customers.containers.reason.${record.reason}`), record.note)}
        >
          <Text tone="quiet" style={styles.noChevron}>
            {t(`common.containerCount.${record.type}`, {
              number: `${record.change > 0 ? '+' : ''}${numberText(record.change)}`,
            })}
          </Text>
        </Row>
      );
  }
}

/** A record with the balance after it. `brief` leaves out a balance of nothing. */
export function AccountRow({ brief, ...props }: AccountRowProps & { brief?: boolean }): ReactElement {
  const { source, balanceCentavos } = props.line;
  const amount = pesos(Math.abs(balanceCentavos));
  return (
    <View>
      <RecordRow {...props} />
      {source !== 'containerMoves' && !(brief && balanceCentavos === 0) && (
        <Text look="caption" tone="quiet" style={[styles.balance, styles.noChevron]} testID="line-balance">
          {t(balanceCentavos < 0 ? 'customers.account.ahead' : 'customers.account.owed', { amount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { textAlign: 'right', paddingRight: space.lg, paddingBottom: space.sm, marginTop: -space.sm },
  // Lines up with the amounts of rows that end in a chevron.
  noChevron: { marginRight: 18 + space.md },
});
