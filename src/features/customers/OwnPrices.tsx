import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { FormPeso } from '../../components/fields/FormFields';
import { Peso } from '../../components/Peso';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { announce } from '../../components/Toasts';
import { useMay } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { priceFor } from '../../domain/orders/lines';
import { pesos, readPesos, typedPesos } from '../../domain/pesos';
import type { Customer, Product } from '../../domain/records';
import { t } from '../../i18n';
import { setOwnPrices } from '../../services/customers/customers';

interface OwnPricesProps {
  customer: Customer;
  products: readonly Product[];
}

const hasOwnPrice = (customer: Customer, product: Product): boolean =>
  customer.prices?.some((own) => own.productId === product.id) ?? false;
const usualText = (product: Product): string =>
  t('customers.prices.usual', { amount: pesos(product.priceCentavos) });

function PricesDialog({
  customer,
  products,
  onClose,
}: OwnPricesProps & { onClose: () => void }): ReactElement {
  const command = useCommand(setOwnPrices);
  const offered = products.filter((product) => product.active || hasOwnPrice(customer, product));
  const { control, formState, handleSubmit } = useForm({
    mode: 'all',
    defaultValues: {
      typed: offered.map((product) =>
        hasOwnPrice(customer, product) ? typedPesos(priceFor(product, customer)) : '',
      ),
    },
  });
  const save = handleSubmit(({ typed }) => {
    const prices = offered.flatMap(({ id: productId }, index) => {
      const priceCentavos = readPesos(typed[index] ?? '');
      return priceCentavos === undefined ? [] : [{ productId, priceCentavos }];
    });
    command.run({ customerId: customer.id, prices }, () => {
      announce(t('common.saved'));
      onClose();
    });
  });
  return (
    <ConfirmDialog
      title={t('customers.prices.title')}
      text={t('customers.prices.hint')}
      action={t('common.save')}
      disabled={!formState.isValid}
      command={command}
      onAction={() => void save()}
      onClose={onClose}
    >
      {offered.map((product, index) => (
        <FormPeso
          key={product.id}
          control={control}
          name={`typed.${index}`}
          label={product.name}
          hint={usualText(product)}
          optional
          testID="own-price"
        />
      ))}
    </ConfirmDialog>
  );
}

/** Staff see these prices. Only the owner sets them. */
export function OwnPrices({ customer, products }: OwnPricesProps): ReactElement {
  const [editing, setEditing] = useState(false);
  const priced = products.filter((product) => hasOwnPrice(customer, product));
  const edit = useMay('manage') && products.length > 0 && (
    <Button
      label={t('common.edit')}
      spoken={t('customers.prices.editSpoken')}
      kind="plain"
      onPress={() => setEditing(true)}
      testID="prices-edit"
    />
  );
  return (
    <Section title={t('customers.prices.title')} action={edit}>
      {priced.length === 0 ? (
        <Text tone="quiet">{t('customers.prices.none')}</Text>
      ) : (
        <Rows>
          {priced.map((product) => (
            <Row key={product.id} title={product.name} detail={usualText(product)}>
              <Peso centavos={priceFor(product, customer)} flagged={customer.flagged} />
            </Row>
          ))}
        </Rows>
      )}
      {editing && <PricesDialog customer={customer} products={products} onClose={() => setEditing(false)} />}
    </Section>
  );
}
