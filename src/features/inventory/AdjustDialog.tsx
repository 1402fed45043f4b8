import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ConfirmDialog } from '../../components/Dialog';
import { byRule } from '../../components/fields/checks';
import { FormNumber, FormPills, FormText } from '../../components/fields/FormFields';
import { announce } from '../../components/Toasts';
import { useSaveKey } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { ADJUSTMENT_KINDS, checkAdjustment, type Adjustment } from '../../domain/inventory/adjustments';
import { readMeasure, roundMeasure } from '../../domain/quantity';
import type { Supply } from '../../domain/records';
import { t } from '../../i18n';
import { adjustStock } from '../../services/inventory/supplies';
import { quantityText } from './SupplyRow';

export function AdjustDialog({ supply, onClose }: { supply: Supply; onClose: () => void }): ReactElement {
  const [key] = useSaveKey();
  const adjust = useCommand(adjustStock);
  const { control, formState, getValues, handleSubmit, trigger } = useForm({
    mode: 'all',
    defaultValues: { kind: 'counted' as Adjustment['kind'], quantity: '', note: '' },
  });
  const kind = useWatch({ control, name: 'kind' });
  // Zero is a good count and a bad loss, so what was typed is judged again.
  useEffect(() => void (getValues('quantity') && trigger('quantity')), [kind, getValues, trigger]);
  const [asking, setAsking] = useState<Adjustment>();
  const send = (adjustment: Adjustment): void =>
    adjust.run(adjustment, () => {
      announce(t('common.saved'));
      onClose();
    });
  const save = handleSubmit((values) => {
    const adjustment = { ...values, key, supplyId: supply.id, quantity: readMeasure(values.quantity) ?? NaN };
    if (adjustment.kind === 'lost' && adjustment.quantity > supply.onHand) setAsking(adjustment);
    else send(adjustment);
  });

  if (asking) {
    return (
      <ConfirmDialog
        title={t('inventory.adjust.tooMuchTitle')}
        text={t('inventory.adjust.tooMuchText', {
          onHand: quantityText(supply.onHand, supply),
          lost: quantityText(asking.quantity, supply),
          left: quantityText(roundMeasure(supply.onHand - asking.quantity), supply),
        })}
        action={t('inventory.adjust.saveAnyway')}
        closeLabel={t('inventory.adjust.changeIt')}
        tone="danger"
        command={adjust}
        onAction={() => send(asking)}
        onClose={() => setAsking(undefined)}
      />
    );
  }
  const kinds = ADJUSTMENT_KINDS.map((value) => ({ value, label: t(`inventory.adjust.kinds.${value}`) }));
  return (
    <ConfirmDialog
      title={t('inventory.adjust.title', { name: supply.name })}
      action={t('common.save')}
      disabled={!formState.isValid}
      command={adjust}
      onAction={() => void save()}
      onClose={onClose}
    >
      <FormPills control={control} name="kind" label={t('inventory.adjust.why')} options={kinds} />
      <FormNumber
        control={control}
        name="quantity"
        label={t(`inventory.adjust.quantity.${kind}`, { unit: supply.unit })}
        hint={t('inventory.adjust.now', { quantity: quantityText(supply.onHand, supply) })}
        check={byRule((typed) => checkAdjustment(getValues('kind'), readMeasure(typed) ?? NaN))}
        decimals
        testID="stock-quantity"
      />
      <FormText control={control} name="note" label={t('common.note')} optional />
    </ConfirmDialog>
  );
}
