import type { ReactElement } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { pesos } from '../../../domain/pesos';
import { withCustomer, withItems } from '../../../forms/orders/ticketDraft';
import { typedItems } from '../../../forms/orders/typedItems';
import { t } from '../../../i18n';
import { itemsText, joined } from '../../../i18n/format';
import type { TicketProps } from './ticketProps';

/** Who the ticket is for. On an empty ticket, a regular's usual order is one tap. */
export function TicketCustomer({
  customer,
  products,
  view,
  onChange,
  onPickCustomer,
}: TicketProps): ReactElement {
  if (!customer) {
    return (
      <Button
        label={t('orders.quickOrder.pickCustomer')}
        icon="user"
        onPress={onPickCustomer}
        testID="order-customer"
      />
    );
  }
  const { name, area, balanceCentavos, advanceCentavos, habit } = customer;
  const usual = habit.usualItems.filter((item) => products.some(({ id }) => id === item.productId));
  const about = joined(
    area,
    balanceCentavos > 0 && t('common.owes', { amount: pesos(balanceCentavos) }),
    advanceCentavos !== undefined && t('orders.quickOrder.hasAdvance', { amount: pesos(advanceCentavos) }),
  );
  return (
    <Stack gap="sm">
      <Inline>
        <Button
          label={name}
          spoken={t('orders.quickOrder.changeCustomer', { name })}
          icon="user"
          fill
          onPress={onPickCustomer}
          testID="order-customer"
        />
        <IconButton
          icon="x"
          tone="quiet"
          label={t('orders.quickOrder.removeCustomer')}
          onPress={() => onChange((open) => withCustomer(open, undefined))}
        />
      </Inline>
      {about !== '' && (
        <Text look="label" tone={balanceCentavos > 0 ? 'accent' : 'quiet'}>
          {about}
        </Text>
      )}
      {view.lines.length === 0 && usual.length > 0 && (
        <Button
          label={joined(
            t('orders.quickOrder.usual', { items: itemsText(usual, products) }),
            habit.usualType && t(`common.orderType.${habit.usualType}`),
          )}
          icon="repeat"
          tone="accent"
          onPress={() =>
            onChange((open) =>
              withItems(
                { ...open, type: open.type === 'delivery' ? open.type : (habit.usualType ?? open.type) },
                typedItems(usual),
              ),
            )
          }
          testID="order-usual"
        />
      )}
    </Stack>
  );
}
