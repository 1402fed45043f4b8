import type { ReactElement } from 'react';

import { TextField } from '../../components/fields/TextField';
import { Chip, Pills } from '../../components/Pills';
import type { Extra, Split } from '../../domain/money/tender';
import { pesos } from '../../domain/pesos';
import { sumOf } from '../../domain/quantity';
import { MAX_NAME_LENGTH } from '../../domain/text';
import { t } from '../../i18n';

interface ChoiceProps {
  /** One for each method that money came by. */
  splits: readonly Split[];
  onChange: (extra: Extra) => void;
}

export function OldDebtsChip({
  oldCentavos,
  splits,
  onChange,
  testID,
}: ChoiceProps & { oldCentavos: number; testID: string }): ReactElement | null {
  if (oldCentavos === 0) return null;
  const on = splits.some((split) => split.toOldCentavos > 0);
  // Whatever is still left of an e-wallet sum stays an advance, unless it is given back on purpose.
  const usual = splits.every((split) => split.method === 'ewallet') ? 'keep' : 'oldDebts';
  return (
    <Chip
      label={t('money.tender.paysOld', { amount: pesos(oldCentavos) })}
      icon={on ? 'check-square' : 'square'}
      on={on}
      onPress={() => onChange(on ? 'giveBack' : usual)}
      testID={testID}
    />
  );
}

/** Shows only when more was handed over than is being paid. `form` starts each testID. */
export function RestChoice({
  splits,
  oldCentavos,
  onChange,
  form,
}: ChoiceProps & { oldCentavos: number; form: string }): ReactElement | null {
  const [change, advance] = [
    sumOf(splits, (split) => split.changeCentavos),
    sumOf(splits, (split) => split.advanceCentavos),
  ];
  if (change + advance === 0) return null;
  const amount = pesos(change + advance);
  const toOld = sumOf(splits, (split) => split.toOldCentavos);
  const byEwallet = splits.some(
    (split) => split.method === 'ewallet' && split.changeCentavos + split.advanceCentavos > 0,
  );
  const options = [
    {
      value: false,
      label: t(byEwallet ? 'money.tender.cashBack' : 'money.tender.change', { amount }),
      testID: `${form}-give-back`,
    },
    {
      value: true,
      label: t(toOld < oldCentavos ? 'money.tender.keepForDebts' : 'money.tender.keep', { amount }),
      testID: `${form}-keep`,
    },
  ];
  return (
    <Pills
      label={t('money.tender.rest')}
      options={options}
      value={change > 0 && advance > 0 ? undefined : advance > 0}
      onChange={(keep) => onChange(keep ? 'keep' : toOld > 0 ? 'oldDebts' : 'giveBack')}
    />
  );
}

interface ReferenceFieldProps {
  value: string | undefined;
  onChange: (reference: string) => void;
  testID: string;
}

export function ReferenceField({ value = '', onChange, testID }: ReferenceFieldProps): ReactElement {
  return (
    <TextField
      label={t('common.optional', { label: t('money.tender.reference') })}
      value={value}
      onChange={(typed) => onChange(typed.slice(0, MAX_NAME_LENGTH))}
      testID={testID}
    />
  );
}
