import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { checks } from '../../components/fields/checks';
import { Field } from '../../components/fields/Field';
import { Stepper } from '../../components/fields/Stepper';
import { Inline, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Product } from '../../domain/records';
import { setQuantity, stepQuantity, type TypedItem } from '../../forms/orders/typedItems';
import { t } from '../../i18n';

interface ItemsProps {
  items: readonly TypedItem[];
  products: readonly Product[];
  onChange: (items: TypedItem[], touchedId: number) => void;
  /** Shown under a product's name. */
  detailOf?: (productId: number) => ReactNode;
}

/** A line with − and + for each item. */
export function ItemLines({ items, products, onChange, detailOf }: ItemsProps): ReactElement[] {
  return items.map(({ productId, qty }) => {
    const name = products.find(({ id }) => id === productId)?.name ?? '';
    const error = checks.quantity(qty);
    return (
      <Field key={productId} label={name} bare error={error}>
        <Inline wrap spread>
          <Stack gap="none" style={styles.name}>
            <Text look="strong">{name}</Text>
            {detailOf?.(productId)}
          </Stack>
          <Stepper
            label={t('common.quantityOf', { name })}
            value={qty}
            wrong={error !== undefined}
            onChange={(text) => onChange(setQuantity(items, productId, text), productId)}
            onStep={(step) => onChange(stepQuantity(items, productId, step), productId)}
            testID="line-quantity"
          />
        </Inline>
      </Field>
    );
  });
}

/** An order's lines, and a button for each product on sale that is not among them. */
export function ItemsEditor(props: ItemsProps): ReactElement {
  const { items, products, onChange } = props;
  const others = products.filter(({ id, active }) => active && !items.some((item) => item.productId === id));
  return (
    <Stack>
      <ItemLines {...props} />
      <Inline wrap>
        {others.map(({ id, name }) => (
          <Button
            key={id}
            label={name}
            spoken={t('common.addNamed', { name })}
            icon="plus"
            tone="quiet"
            onPress={() => onChange(stepQuantity(items, id, 1), id)}
            testID="line-add"
          />
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: 96 } });
