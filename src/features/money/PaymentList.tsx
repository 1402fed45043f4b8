import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { Inline } from '../../components/Layout';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { pesos } from '../../domain/pesos';
import type { Sum } from '../../domain/records';
import { t } from '../../i18n';
import { dayText, joined } from '../../i18n/format';
import { moneyText, voidText } from '../../i18n/moneyText';
import type { PaymentEntry } from '../../services/orders/orders';

const STRUCK = { textDecorationLine: 'line-through' } as const;

interface MoneyRowProps {
  title: string;
  detail: string;
  centavos: number;
  sum: Sum;
  onVoid?: () => void;
}

function MoneyRow({ centavos, sum, onVoid, title, detail }: MoneyRowProps): ReactElement {
  const { voided, flagged, reference } = sum;
  return (
    <Row
      title={title}
      detail={joined(detail, reference && t('money.reference', { reference }), voided && voidText(voided))}
      testID="payment-row"
    >
      <Inline gap="md">
        <Peso
          centavos={centavos}
          flagged={flagged}
          tone={voided || centavos < 0 ? 'quiet' : 'success'}
          style={voided && STRUCK}
        />
        {onVoid && !voided && (
          <Button
            label={t('orders.void.action')}
            spoken={t('orders.void.spoken', { amount: pesos(sum.amountCentavos) })}
            tone="quiet"
            onPress={onVoid}
            testID="payment-void"
          />
        )}
      </Inline>
    </Row>
  );
}

function sourceText({ fromAdvance, sum }: PaymentEntry): string {
  if (fromAdvance) return t('money.fromAdvance');
  return sum.kind === 'depositUsed' ? t('money.fromDeposit') : t(`common.method.${sum.method}`);
}

interface PaymentListProps {
  payments: readonly PaymentEntry[];
  refunds: readonly Sum[];
  /** Left out for a profile that may not void. */
  onVoid?: (sum: Sum, fromPart: boolean) => void;
}

/** An order's payments. Each is a part of a sum, and Void takes the whole sum. */
export function PaymentList({ payments, refunds, onVoid }: PaymentListProps): ReactElement {
  return (
    <Section title={t('orders.payments')}>
      {payments.length + refunds.length === 0 ? (
        <Text tone="quiet">{t('orders.noPayments')}</Text>
      ) : (
        <Rows>
          {payments.map((part) => {
            const { sum } = part;
            const isPart = part.amountCentavos + (sum.refundedCentavos ?? 0) < sum.amountCentavos;
            const asReceived =
              part.amountCentavos !== (sum.cashCentavos ?? 0) + (sum.ewalletCentavos ?? 0) ||
              (sum.cashCentavos ?? 0) < 0;
            const detail = joined(
              t('orders.takenBy', { name: part.receiverName }),
              asReceived && sum.kind === 'received' && t('money.partOf', { amount: moneyText(sum) }),
              part.remitted && t('orders.remitted'),
            );
            return (
              <MoneyRow
                key={part.id}
                title={joined(sourceText(part), dayText(part.day))}
                detail={detail}
                centavos={part.amountCentavos}
                sum={sum}
                onVoid={onVoid && !part.remitted && !part.fromAdvance ? () => onVoid(sum, isPart) : undefined}
              />
            );
          })}
          {refunds.map((sum) => (
            <MoneyRow
              key={`refund-${sum.id}`}
              title={joined(t('money.handedBack'), dayText(sum.day))}
              detail={t(`common.method.${sum.method}`)}
              centavos={-sum.amountCentavos}
              sum={sum}
              onVoid={onVoid && (() => onVoid(sum, false))}
            />
          ))}
        </Rows>
      )}
    </Section>
  );
}
