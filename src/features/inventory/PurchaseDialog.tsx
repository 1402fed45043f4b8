import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { byRule } from '../../components/fields/checks';
import { FormDate, FormNumber, FormPeso, FormText, FormToggle } from '../../components/fields/FormFields';
import { announce } from '../../components/Toasts';
import { useSaveKey, useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { checkPositiveMeasure } from '../../domain/inventory/adjustments';
import { isBeforeCount } from '../../domain/inventory/moves';
import { readPesos, typedPesos } from '../../domain/pesos';
import { readMeasure } from '../../domain/quantity';
import type { Supply } from '../../domain/records';
import { t } from '../../i18n';
import { releaseReceipt } from '../../services/expenses/receipts';
import { deletePurchase, savePurchase, type LoggedMove } from '../../services/inventory/supplies';
import { quantityText } from './SupplyRow';

interface PurchaseDialogProps {
  supply: Supply;
  /** Left out for a new one. */
  purchase?: LoggedMove;
  onClose: () => void;
}

export function PurchaseDialog({ supply, purchase, onClose }: PurchaseDialogProps): ReactElement {
  const today = useToday();
  const [key] = useSaveKey();
  const save = useCommand(savePurchase);
  const remove = useCommand(deletePurchase);
  const release = useCommand(releaseReceipt);
  const [deleting, setDeleting] = useState(false);
  const cost = purchase?.expenseCentavos;
  const { control, formState, handleSubmit } = useForm({
    mode: 'all',
    defaultValues: {
      quantity: String(purchase?.delta ?? ''),
      day: purchase?.day ?? today,
      asExpense: !purchase || cost !== undefined,
      cost: cost === undefined ? '' : typedPesos(cost),
      note: purchase?.note ?? '',
    },
  });
  const [asExpense, day] = useWatch({ control, name: ['asExpense', 'day'] });
  const beforeCount = day !== '' && isBeforeCount(supply, { day, id: purchase?.id ?? Infinity }, today);
  const finish = (news: string): void => {
    // The photo goes only if its expense has gone.
    if (purchase?.receiptId !== undefined) release.run(purchase.receiptId);
    announce(news);
    onClose();
  };
  const submit = handleSubmit((values) => {
    const { note } = values;
    const quantity = readMeasure(values.quantity) ?? NaN;
    const expenseCentavos = values.asExpense ? readPesos(values.cost) : undefined;
    const form = { key, id: purchase?.id, supplyId: supply.id, day, note, quantity, expenseCentavos };
    save.run(form, () => finish(t('common.saved')));
  });

  if (deleting && purchase) {
    return (
      <ConfirmDialog
        title={t('inventory.purchase.deleteTitle')}
        text={
          isBeforeCount(supply, purchase, today)
            ? t('inventory.purchase.deleteCountedText')
            : t('inventory.purchase.deleteText', { quantity: quantityText(purchase.delta, supply) })
        }
        action={t('common.delete')}
        tone="danger"
        command={remove}
        onAction={() => remove.run(purchase.id, () => finish(t('inventory.purchase.deleted')))}
        onClose={() => setDeleting(false)}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('inventory.purchase.title', { name: supply.name })}
      action={t('common.save')}
      disabled={!formState.isValid}
      command={save}
      onAction={() => void submit()}
      onClose={onClose}
    >
      <FormNumber
        control={control}
        name="quantity"
        label={t('inventory.purchase.quantity', { unit: supply.unit })}
        check={byRule((typed) => checkPositiveMeasure(readMeasure(typed) ?? NaN))}
        decimals
        testID="stock-quantity"
      />
      <FormDate
        control={control}
        name="day"
        label={t('common.date')}
        latest={today}
        keep={purchase !== undefined}
        hint={beforeCount ? t('inventory.purchase.beforeCount') : undefined}
      />
      <FormToggle control={control} name="asExpense" label={t('inventory.purchase.asExpense')} />
      {asExpense && (
        <FormPeso
          control={control}
          name="cost"
          label={t('inventory.purchase.cost')}
          hint={t('inventory.purchase.costHint')}
          optional
          testID="purchase-cost"
        />
      )}
      <FormText control={control} name="note" label={t('common.note')} optional />
      {purchase && (
        <Button
          label={t('inventory.purchase.delete')}
          icon="trash-2"
          kind="plain"
          tone="danger"
          onPress={() => setDeleting(true)}
        />
      )}
    </ConfirmDialog>
  );
}
