import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Card, Divider, Rows } from '../../components/Card';
import { byRule } from '../../components/fields/checks';
import { Field } from '../../components/fields/Field';
import { FormDate } from '../../components/fields/FormFields';
import { FormPage } from '../../components/FormPage';
import { Peso } from '../../components/Peso';
import { Fact, Row } from '../../components/Row';
import type { CommandState } from '../../components/States';
import type { Day } from '../../domain/days';
import type { OrderEdit } from '../../domain/orders/corrections';
import { editedTotal } from '../../domain/orders/orderEdit';
import { isHandedOver } from '../../domain/orders/orderState';
import type { Customer } from '../../domain/records';
import { readItems, typedItems, type TypedItem } from '../../forms/orders/typedItems';
import { t } from '../../i18n';
import type { OrderDetail } from '../../services/orders/orders';
import { CustomerPicker } from '../customers';
import { ItemsEditor } from './ItemsEditor';

interface Values {
  items: TypedItem[];
  customer: Customer | null;
  day: Day;
}

interface EditOrderScreenProps {
  detail: OrderDetail;
  today: Day;
  command: CommandState;
  onSave: (edit: OrderEdit) => void;
}

export function EditOrderScreen({ detail, today, command, onSave }: EditOrderScreenProps): ReactElement {
  const { order, products } = detail;
  const [picking, setPicking] = useState(false);
  const form = useForm<Values>({
    mode: 'all',
    defaultValues: { items: typedItems(order.lines), customer: detail.customer ?? null, day: order.day },
  });
  const { control } = form;
  const totalWith = (typed: TypedItem[], customer: Customer | null): number =>
    editedTotal(order, readItems(typed) ?? [], products, customer ?? undefined);
  const problemWith = (typed: TypedItem[], customer: Customer | null): string | undefined =>
    byRule(() => totalWith(typed, customer))('');
  const { field: customer } = useController({ control, name: 'customer', rules: { deps: 'items' } });
  const { field: items } = useController({
    control,
    name: 'items',
    rules: {
      validate: (typed, values) => readItems(typed) !== undefined && problemWith(typed, values.customer),
    },
  });
  // A quantity that cannot be read has its own error under its line.
  const readable = readItems(items.value) !== undefined;
  const problem = readable ? problemWith(items.value, customer.value) : undefined;
  const fixedCustomer = order.type === 'delivery' && isHandedOver(order);
  const pick = (picked: Customer): void => {
    customer.onChange(picked);
    setPicking(false);
  };
  const save = (values: Values): void =>
    onSave({
      orderId: order.id,
      items: readItems(values.items) ?? [],
      customerId: values.customer?.id,
      day: values.day,
    });
  return (
    <FormPage
      title={t('orders.edit.titleOf', { number: order.number })}
      form={form}
      command={command}
      onSave={save}
      testID="edit-save"
    >
      <Field
        label={t('orders.edit.customer')}
        hint={fixedCustomer ? t('orders.edit.fixedCustomer') : undefined}
      >
        <Rows>
          <Row
            icon="user"
            title={customer.value?.name ?? t('common.walkIn')}
            onPress={fixedCustomer ? undefined : () => setPicking(true)}
            testID="edit-customer"
          />
        </Rows>
      </Field>
      <Field label={t('orders.edit.products')} hint={t('orders.edit.pricesKept')} error={problem}>
        <Card>
          <ItemsEditor items={items.value} products={products} onChange={(next) => items.onChange(next)} />
          <Divider />
          <Fact label={t('orders.paid')}>
            <Peso centavos={order.paidCentavos} />
          </Fact>
          {readable && !problem && (
            <Fact label={t('orders.edit.newTotal')}>
              <Peso centavos={totalWith(items.value, customer.value)} look="heading" testID="edit-total" />
            </Fact>
          )}
        </Card>
      </Field>
      <FormDate
        control={control}
        name="day"
        label={t('common.date')}
        latest={order.day > today ? order.day : today}
      />
      {picking && <CustomerPicker onPick={pick} onClose={() => setPicking(false)} />}
    </FormPage>
  );
}
