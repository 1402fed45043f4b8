import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { byRule } from '../../components/fields/checks';
import { FormPeso, FormPills, FormText, FormToggle } from '../../components/fields/FormFields';
import { FormPage } from '../../components/FormPage';
import { containerIcon } from '../../components/Icon';
import type { CommandState } from '../../components/States';
import type { ProductForm } from '../../domain/inventory/products';
import { readPesos, typedPesos } from '../../domain/pesos';
import { CONTAINER_TYPES, PRODUCT_KINDS, type Product } from '../../domain/records';
import { uniqueName } from '../../domain/text';
import { t } from '../../i18n';

interface ProductFormScreenProps {
  /** Left out for a new one. */
  product?: Product;
  products: readonly Product[];
  command: CommandState;
  onSave: (form: ProductForm) => void;
  beside?: ReactNode;
}

export function ProductFormScreen({
  product,
  products,
  onSave,
  ...page
}: ProductFormScreenProps): ReactElement {
  const form = useForm({
    mode: 'all',
    defaultValues: {
      name: product?.name ?? '',
      price: product ? typedPesos(product.priceCentavos) : '',
      containerType: product?.containerType ?? 'gallon',
      kind: product?.kind ?? 'refill',
      soldNotLent: product?.soldNotLent ?? false,
      active: product?.active ?? true,
    },
  });
  const { control } = form;
  const [kind, containerType] = useWatch({ control, name: ['kind', 'containerType'] });
  const containers = [...CONTAINER_TYPES, 'other' as const].map((value) => ({
    value,
    label: t(`common.container.${value}`),
    icon: containerIcon(value),
  }));
  const kinds = PRODUCT_KINDS.map((value) => ({ value, label: t(`inventory.products.kinds.${value}`) }));
  return (
    <FormPage
      {...page}
      title={t(product ? 'inventory.products.edit' : 'inventory.products.new')}
      form={form}
      onSave={({ price, ...values }) =>
        onSave({ ...values, id: product?.id, priceCentavos: readPesos(price) ?? NaN })
      }
      testID="product-save"
    >
      <FormText
        control={control}
        name="name"
        label={t('common.name')}
        check={byRule((typed) => uniqueName(typed, products, product?.id))}
        testID="product-name"
      />
      <FormPeso
        control={control}
        name="price"
        label={t('inventory.products.price')}
        hint={product && t(product.flagged ? 'common.flagged' : 'inventory.products.priceHint')}
        testID="product-price"
      />
      <FormPills
        control={control}
        name="containerType"
        label={t('inventory.products.container')}
        options={containers}
      />
      <FormPills control={control} name="kind" label={t('inventory.products.kind')} options={kinds} />
      {kind === 'new' && containerType !== 'other' && (
        <FormToggle
          control={control}
          name="soldNotLent"
          label={t('inventory.products.soldNotLent')}
          hint={t('inventory.products.soldNotLentHint')}
        />
      )}
      {product && (
        <FormToggle
          control={control}
          name="active"
          label={t('inventory.products.active')}
          hint={t('inventory.products.activeHint')}
        />
      )}
    </FormPage>
  );
}
