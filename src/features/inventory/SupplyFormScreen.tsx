import type { ComponentProps, ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Section } from '../../components/Card';
import { byRule, checks, orBlank } from '../../components/fields/checks';
import { FormNumber, FormText, FormToggle } from '../../components/fields/FormFields';
import { Grid } from '../../components/Layout';
import { RecordPage } from '../../components/RecordPage';
import type { CommandState } from '../../components/States';
import { Text } from '../../components/Text';
import { checkUnit, type SupplyForm } from '../../domain/inventory/supplies';
import { readMeasure } from '../../domain/quantity';
import type { Product, Supply } from '../../domain/records';
import { uniqueName } from '../../domain/text';
import { t } from '../../i18n';

interface SupplyFormScreenProps {
  /** Left out for a new one. */
  supply?: Supply;
  supplies: readonly Supply[];
  products: readonly Product[];
  defaultReorderLevel: number;
  command: CommandState;
  onSave: (form: SupplyForm) => void;
  deletion?: ComponentProps<typeof RecordPage>['deletion'];
}

const zeroIfBlank = (typed = ''): number => readMeasure(typed.trim() || '0') ?? NaN;

export function SupplyFormScreen({
  supply,
  supplies,
  command,
  onSave,
  ...props
}: SupplyFormScreenProps): ReactElement {
  const usedBy = (product: Product): number | undefined =>
    supply?.perUnitOfProduct.find((use) => use.productId === product.id)?.qty;
  const products = props.products.filter((product) => product.active || usedBy(product));
  const form = useForm({
    mode: 'all',
    defaultValues: {
      name: supply?.name ?? '',
      unit: supply?.unit ?? t('inventory.usualUnit'),
      opening: '',
      reorderLevel: String(supply?.reorderLevel ?? props.defaultReorderLevel),
      uses: products.map((product) => String(usedBy(product) ?? '')),
      inUse: !supply?.archived,
    },
  });
  const { control } = form;
  return (
    <RecordPage
      title={t(supply ? 'inventory.edit' : 'inventory.new')}
      form={form}
      command={command}
      deletion={props.deletion}
      onSave={({ name, unit, opening, reorderLevel, uses, inUse }) =>
        onSave({
          id: supply?.id,
          name,
          unit,
          openingStock: zeroIfBlank(opening),
          reorderLevel: readMeasure(reorderLevel) ?? NaN,
          perUnitOfProduct: products.map(({ id }, index) => ({
            productId: id,
            qty: zeroIfBlank(uses[index]),
          })),
          archived: !inUse,
        })
      }
      testID="supply-save"
    >
      <FormText
        control={control}
        name="name"
        label={t('common.name')}
        hint={t('inventory.nameHint')}
        check={byRule((typed) => uniqueName(typed, supplies, supply?.id))}
        testID="supply-name"
      />
      <FormText
        control={control}
        name="unit"
        label={t('inventory.unit')}
        hint={t('inventory.unitHint')}
        check={byRule(checkUnit)}
        autoCapitalize="none"
      />
      {!supply && (
        <FormNumber
          control={control}
          name="opening"
          label={t('inventory.onHand')}
          decimals
          optional
          testID="supply-stock"
        />
      )}
      <FormNumber
        control={control}
        name="reorderLevel"
        label={t('inventory.reorderLevel')}
        hint={t('inventory.reorderHint')}
        decimals
      />
      <Section title={t('inventory.recipe')}>
        <Text look="caption" tone="quiet">
          {t(products.length > 0 ? 'inventory.recipeHint' : 'inventory.noProducts')}
        </Text>
        <Grid columns={2}>
          {products.map((product, index) => (
            <FormNumber
              key={product.id}
              control={control}
              name={`uses.${index}`}
              label={product.name}
              check={orBlank(checks.measure)}
              decimals
            />
          ))}
        </Grid>
      </Section>
      {supply && (
        <FormToggle
          control={control}
          name="inUse"
          label={t('inventory.inUse')}
          hint={t('inventory.inUseHint')}
        />
      )}
    </RecordPage>
  );
}
