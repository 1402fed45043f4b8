import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { checks, orBlank } from '../../../components/fields/checks';
import { FormDate, FormPeso } from '../../../components/fields/FormFields';
import { announce } from '../../../components/Toasts';
import { useToday } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { readPesos, typedPesos } from '../../../domain/pesos';
import { startIsFixed, termsAreInUse } from '../../../domain/runs/pay/account';
import { t } from '../../../i18n';
import { removePayRates, savePayRates } from '../../../services/runs/pay/pay';
import type { PayDialogProps } from './dialogProps';

const typed = (centavos?: number): string => (centavos ? typedPesos(centavos) : '');

export function RatesDialog({ name, account, onClose }: PayDialogProps): ReactElement {
  const { driverId, terms } = account;
  const today = useToday();
  const saving = useCommand(savePayRates);
  const removing = useCommand(removePayRates);
  const { control, formState, handleSubmit } = useForm({
    mode: 'all',
    defaultValues: {
      gallon: typed(terms?.rates.gallonCentavos),
      slim: typed(terms?.rates.slimCentavos),
      day: typed(terms?.rates.dayCentavos),
      startDay: terms?.startDay ?? today,
    },
  });
  const done = (): void => {
    announce(t('common.saved'));
    onClose();
  };
  const save = handleSubmit(({ gallon, slim, day, startDay }) => {
    const rates = {
      gallonCentavos: readPesos(gallon) ?? 0,
      slimCentavos: readPesos(slim) ?? 0,
      dayCentavos: readPesos(day) ?? 0,
    };
    saving.run({ driverId, rates, startDay }, done);
  });
  return (
    <ConfirmDialog
      title={t('people.pay.terms.title', { name })}
      text={t('people.pay.terms.hint')}
      action={t('common.save')}
      disabled={!formState.isValid}
      command={{ busy: saving.busy, error: saving.error ?? removing.error }}
      onAction={() => void save()}
      onClose={onClose}
    >
      {(['gallon', 'slim', 'day'] as const).map((what) => (
        <FormPeso
          key={what}
          control={control}
          name={what}
          label={t(`people.pay.terms.${what}`)}
          check={orBlank(checks.amount)}
          testID={`rate-${what}`}
        />
      ))}
      {!startIsFixed(account) && (
        <FormDate
          control={control}
          name="startDay"
          label={t('people.pay.terms.start')}
          hint={t('people.pay.terms.startHint')}
          latest={today}
          testID="rate-start"
        />
      )}
      {terms && !termsAreInUse(account) && (
        <Button
          label={t('people.pay.terms.remove')}
          kind="plain"
          tone="danger"
          busy={removing.busy}
          onPress={() => removing.run(driverId, done)}
        />
      )}
    </ConfirmDialog>
  );
}
