import type { ReactElement } from 'react';

import { Rows, Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { t } from '../../i18n';
import { timeText } from '../../i18n/format';
import { changeText } from '../../i18n/orderText';
import type { OrderDetail } from '../../services/orders/orders';

/** Who edited or cancelled the order, and when. */
export function OrderChanges({ changes }: Pick<OrderDetail, 'changes'>): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <Section title={t('orders.changes.title')}>
      <Rows>
        {changes.map((change) => (
          <Row
            key={change.id}
            title={changeText(change)}
            detail={t('orders.changes.by', { time: timeText(change.at), name: change.name })}
            testID="order-change-row"
          />
        ))}
      </Rows>
    </Section>
  );
}
