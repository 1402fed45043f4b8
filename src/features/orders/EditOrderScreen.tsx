import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Card, Divider, Rows } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { FormDate } from '../../components/fields/FormFields';
import { FormPage } from '../../components/FormPage';
import { Notice } from '../../components/Notice';
import { Peso } from '../../components/Peso';
import { Pills } from '../../components/Pills';
import { Fact, Row } from '../../components/Row';
import type { CommandState } from '../../components/States';
import type { Stamp } from '../../domain/book';
import { isDay, type Day } from '../../domain/days';
import type { OrderEdit } from '../../domain/orders/editing';
import { balanceOf, isHandedOver } from '../../domain/orders/orderState';
import { pesos } from '../../domain/pesos';
import type { Customer } from '../../domain/records';
import { viewEdit, type EditView, type Settling } from '../../forms/orders/editDraft';
import { readItems, typedItems, type TypedItem } from '../../forms/orders/typedItems';
import { refusalText, t } from '../../i18n';
import type { EditRecords, OrderDetail } from '../../services/orders/orders';
import { CustomerPicker } from '../customers';
import { ItemsEditor } from './ItemsEditor';

interface EditOrderScreenProps {
  detail: OrderDetail;
  /** Left out while they are being read for another customer. */
  records: EditRecords | undefined;
  stamp: Stamp;
  picked: Customer | undefined;
  command: CommandState;
  onPick: (customer: Customer) => void;
  onSave: (edit: OrderEdit) => void;
}

function saveLabel({ differenceCentavos = 0, settling }: EditView): string | undefined {
  if (differenceCentavos === 0 || settling === 'account') return undefined;
  const amount = pesos(Math.abs(differenceCentavos));
  return t(differenceCentavos > 0 ? 'orders.edit.saveTaking' : 'orders.edit.saveGiving', { amount });
}

function Difference({
  view,
  onChange,
}: {
  view: EditView;
  onChange: (way: Settling) => void;
}): ReactElement | null {
  const { differenceCentavos = 0, ways, settling } = view;
  if (differenceCentavos === 0) return null;
  const amount = pesos(Math.abs(differenceCentavos));
  const options = ways.map((value) => ({
    value,
    label: t(`orders.edit.${differenceCentavos > 0 ? 'take' : 'giveBack'}.${value}`, { amount }),
    testID: `edit-settle-${value}`,
  }));
  return (
    <Field label={t('orders.edit.difference')}>
      <Pills label={t('orders.edit.difference')} options={options} value={settling} onChange={onChange} />
    </Field>
  );
}

export function EditOrderScreen({
  detail,
  records,
  stamp,
  picked,
  command,
  onPick,
  onSave,
}: EditOrderScreenProps): ReactElement {
  const { order, products } = detail;
  const [picking, setPicking] = useState(false);
  const [settling, setSettling] = useState<Settling>();
  const form = useForm<{ items: TypedItem[]; day: Day }>({
    mode: 'all',
    defaultValues: { items: typedItems(order.lines), day: order.day },
  });
  const { control } = form;
  const { field } = useController({ control, name: 'items' });
  const day = useWatch({ control, name: 'day' });
  // A quantity or a date that cannot be read has its own error under it.
  const items = readItems(field.value);
  const typed = items && {
    orderId: order.id,
    items,
    customerId: picked?.id,
    day: isDay(day) ? day : undefined,
  };
  const view = typed && records && viewEdit(records, stamp, order, typed, settling);
  const { edit, problem, leftBehindCentavos = 0 } = view ?? {};
  const fixedCustomer = order.type === 'delivery' && isHandedOver(order);
  const isOwner = records?.profiles.some(({ id, role }) => id === stamp.by && role === 'owner');
  return (
    <FormPage
      title={t('orders.edit.titleOf', { number: order.number })}
      form={form}
      command={command}
      dirty={picked !== undefined}
      disabled={!edit}
      saveLabel={view && saveLabel(view)}
      onSave={() => edit && onSave(edit)}
      testID="edit-save"
    >
      <Field
        label={t('orders.edit.customer')}
        hint={fixedCustomer ? t('orders.edit.fixedCustomer') : undefined}
      >
        <Rows>
          <Row
            icon="user"
            title={(picked ?? detail.customer)?.name ?? t('common.walkIn')}
            onPress={fixedCustomer ? undefined : () => setPicking(true)}
            testID="edit-customer"
          />
        </Rows>
      </Field>
      <Field
        label={t('orders.edit.products')}
        hint={t('orders.edit.pricesKept')}
        error={problem && refusalText(problem.reason, problem.details)}
      >
        <Card>
          <ItemsEditor items={field.value} products={products} onChange={(next) => field.onChange(next)} />
          <Divider />
          <Fact label={t('orders.paid')}>
            <Peso centavos={order.paidCentavos - leftBehindCentavos} />
          </Fact>
          {view?.order && (
            <Fact label={t('orders.edit.newTotal')}>
              <Peso centavos={view.order.totalCentavos} look="heading" testID="edit-total" />
            </Fact>
          )}
          {view?.order && balanceOf(view.order) > 0 && (
            <Fact label={t('orders.balance')}>
              <Peso centavos={balanceOf(view.order)} tone="accent" testID="edit-balance" />
            </Fact>
          )}
        </Card>
      </Field>
      {leftBehindCentavos > 0 && (
        <Notice
          tone="accent"
          text={t('orders.edit.leftBehind', {
            amount: pesos(leftBehindCentavos),
            name: detail.customer?.name ?? '',
          })}
        />
      )}
      {view && <Difference view={view} onChange={setSettling} />}
      <FormDate
        control={control}
        name="day"
        keep
        label={t('common.date')}
        latest={order.day > stamp.day ? order.day : stamp.day}
      />
      {view?.needsOwner && !isOwner && <Notice tone="accent" text={t('orders.edit.needsOwner')} />}
      {picking && (
        <CustomerPicker
          onPick={(customer) => {
            onPick(customer);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </FormPage>
  );
}
