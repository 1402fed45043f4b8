import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '../../../components/Dialog';
import { checks } from '../../../components/fields/checks';
import { FormPeso, FormPicker, FormText } from '../../../components/fields/FormFields';
import { announce } from '../../../components/Toasts';
import { useSaveKey } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import type { DrawerEntry } from '../../../domain/money/drawer/entries';
import { pesos, readPesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { categoryOptions } from '../../../i18n/categoryText';
import { enterCash } from '../../../services/money/drawer/entries';

interface EntryDialogProps {
  kind: DrawerEntry['kind'];
  categories: readonly string[];
  onClose: () => void;
}

export function EntryDialog({ kind, categories, onClose }: EntryDialogProps): ReactElement {
  const [command, [key]] = [useCommand(enterCash), useSaveKey()];
  const { control, formState, handleSubmit } = useForm({
    mode: 'all',
    defaultValues: { amount: '', category: '', note: '' },
  });
  const save = handleSubmit(({ amount, ...rest }) => {
    const amountCentavos = readPesos(amount) ?? NaN;
    command.run({ ...rest, key, kind, amountCentavos }, () => {
      announce(
        t('money.drawer.entered', { what: t(`money.drawer.lines.${kind}`), amount: pesos(amountCentavos) }),
      );
      onClose();
    });
  });
  return (
    <ConfirmDialog
      title={t(`money.drawer.entry.${kind}.title`)}
      text={t(`money.drawer.entry.${kind}.hint`)}
      action={t(`money.drawer.entry.${kind}.button`)}
      disabled={!formState.isValid}
      command={command}
      onAction={() => void save()}
      onClose={onClose}
    >
      <FormPeso
        control={control}
        name="amount"
        label={t('common.amount')}
        check={checks.positiveAmount}
        autoFocus
        testID="entry-amount"
      />
      {kind === 'paidOut' && (
        <FormPicker
          control={control}
          name="category"
          label={t('expenses.category')}
          options={categoryOptions(categories)}
          testID="entry-category"
        />
      )}
      <FormText control={control} name="note" label={t('common.note')} optional testID="entry-note" />
    </ConfirmDialog>
  );
}
