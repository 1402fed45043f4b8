import type { ReactElement } from 'react';

import { Peso } from '../../../components/Peso';
import { Text } from '../../../components/Text';
import { totalOf } from '../../../domain/orders/lines';
import { withItems } from '../../../forms/orders/ticketDraft';
import { t } from '../../../i18n';
import { ItemLines } from '../ItemsEditor';
import type { TicketProps } from './ticketProps';

export function TicketLines({ products, draft, view, onChange }: TicketProps): ReactElement {
  const linesOf = (productId: number): typeof view.lines =>
    view.lines.filter((line) => line.productId === productId);
  if (view.lines.length === 0) {
    return (
      <Text tone="quiet" center style={{ paddingVertical: 21 }}>
        {t('orders.quickOrder.empty')}
      </Text>
    );
  }
  return (
    <ItemLines
      items={draft.items.filter((item) => linesOf(item.productId).length > 0)}
      products={products}
      // Lines that were edited while their ticket was being saved must not be sold again on the next one.
      onChange={(items, touchedId) =>
        onChange((open) => (open.key === draft.key ? withItems(open, items, touchedId) : open))
      }
      detailOf={(productId) => <Peso centavos={totalOf(linesOf(productId))} look="body" tone="quiet" />}
    />
  );
}
