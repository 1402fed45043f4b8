import { useEffect, useEffectEvent } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useCommand } from '../../../context/useCommand';
import type { Day } from '../../../domain/days';
import { pesos, readPesos, typedPesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { fullDayText } from '../../../i18n/format';
import { releaseReceipt } from '../../../services/expenses/receipts';
import { pickKeeping, resumePick } from './interruptedPick';
import { useReceipt, type ReceiptCapture } from './useReceipt';
import { useScannedFields, type Scannable } from './useScannedFields';

interface Options {
  /** Tells this form from others, such as "expense-12". */
  formName: string;
  storedId: number | undefined;
  /** A saved record's amount and date are never filled over. */
  isNew: boolean;
  /** The amount and the date cannot change, so nothing is suggested. */
  locked?: boolean;
}

export interface FormReceipt extends ReceiptCapture {
  preparing: boolean;
  /** What the receipt says, where the form says otherwise. */
  offers: { label: string; accept: () => void }[];
  pick(): void;
  /** Call it after a save or a deletion, to remove the stored receipt if nothing has it any more. */
  release(): void;
}

/** Joins a receipt to a form's amount and date. It fills only what the user has not typed, and offers the rest. */
export function useFormReceipt<Values extends Scannable>(
  whole: UseFormReturn<Values>,
  options: Options,
): FormReceipt {
  const { formName, storedId, isNew, locked } = options;
  // react-hook-form's types do not let a form stand for a part of itself.
  const form = whole as unknown as UseFormReturn<Scannable>;
  const [amount, date] = useWatch({ control: form.control, name: ['amount', 'date'] });
  const fields = useScannedFields(form);
  const releasing = useCommand(releaseReceipt);

  const receipt = useReceipt(storedId, {
    onPhoto: fields.withdraw,
    onRead(found) {
      if (!isNew) return;
      if (found.totalCentavos) fields.suggest('amount', typedPesos(found.totalCentavos));
      if (found.date) fields.suggest('date', found.date);
    },
  });

  const resume = useEffectEvent(() => receipt.attach(() => resumePick(formName, fields.restore)));
  useEffect(() => void resume(), []);

  const { totalCentavos, date: firstDate, otherDate } = (!locked && receipt.reading) || {};
  const amounts = totalCentavos && totalCentavos !== readPesos(amount) ? [totalCentavos] : [];
  const dates = [firstDate, otherDate].filter((day): day is Day => day !== undefined && day !== date);
  return {
    ...receipt,
    preparing: receipt.status === 'preparing',
    offers: [
      ...amounts.map((centavos) => ({
        label: t('expenses.receipts.useAmount', { amount: pesos(centavos) }),
        accept: () => fields.fill('amount', typedPesos(centavos)),
      })),
      ...dates.map((day) => ({
        label: t('expenses.receipts.useDate', { date: fullDayText(day) }),
        accept: () => fields.fill('date', day),
      })),
    ],
    pick: () => void receipt.attach(() => pickKeeping(formName, fields.keep())),
    release: () => void (storedId !== undefined && releasing.run(storedId)),
  };
}
