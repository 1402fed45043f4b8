import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { Inline } from '../../components/Layout';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { pesos } from '../../domain/pesos';
import { t } from '../../i18n';
import { dayText, joined } from '../../i18n/format';
import type { PaymentEntry } from '../../services/orders/orders';

const STRUCK = { textDecorationLine: 'line-through' } as const;

interface PaymentListProps {
  payments: readonly PaymentEntry[];
  /** Left out for a profile that may not void. */
  onVoid?: (payment: PaymentEntry) => void;
}

function PaymentRow({
  payment,
  onVoid,
}: { payment: PaymentEntry } & Pick<PaymentListProps, 'onVoid'>): ReactElement {
  const { amountCentavos, voided, remitted } = payment;
  return (
    <Row
      title={joined(t(`common.method.${payment.method}`), dayText(payment.day))}
      detail={joined(
        t('orders.takenBy', { name: payment.receiverName }),
        voided ? t('orders.void.because', { reason: voided.reason }) : remitted && t('orders.remitted'),
      )}
      testID="payment-row"
    >
      <Inline gap="md">
        <Peso
          centavos={amountCentavos}
          flagged={payment.flagged}
          tone={voided ? 'quiet' : 'success'}
          style={voided && STRUCK}
        />
        {onVoid && !voided && !remitted && (
          <Button
            label={t('orders.void.action')}
            spoken={t('orders.void.spoken', { amount: pesos(amountCentavos) })}
            tone="quiet"
            onPress={() => onVoid(payment)}
            testID="payment-void"
          />
        )}
      </Inline>
    </Row>
  );
}

export function PaymentList({ payments, onVoid }: PaymentListProps): ReactElement {
  return (
    <Section title={t('orders.payments')}>
      {payments.length === 0 ? (
        <Text tone="quiet">{t('orders.noPayments')}</Text>
      ) : (
        <Rows>
          {payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} onVoid={onVoid} />
          ))}
        </Rows>
      )}
    </Section>
  );
}
