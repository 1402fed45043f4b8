import { useState, type ReactElement } from 'react';

import { checks } from '../../components/fields/checks';
import { DateField } from '../../components/fields/DateField';
import { Field } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { Pills } from '../../components/Pills';
import { addDays, type Day } from '../../domain/days';
import type { DeliveryTerms } from '../../domain/orders/deliveryTerms';
import { t } from '../../i18n';

interface TermsFieldsProps {
  terms: DeliveryTerms;
  today: Day;
  onChange: (change: DeliveryTerms) => void;
}

/** The day to deliver on, and the note for the driver. */
export function TermsFields({
  terms: { deliverOn, driverNote = '' },
  today,
  onChange,
}: TermsFieldsProps): ReactElement {
  // The date stays in view while it is typed, whichever days it passes through.
  const [picking, setPicking] = useState(false);
  const days = { today: undefined, tomorrow: addDays(today, 1), otherDay: addDays(today, 2) };
  const named =
    deliverOn === undefined || deliverOn === today
      ? 'today'
      : deliverOn === days.tomorrow
        ? 'tomorrow'
        : 'otherDay';
  const choice = picking && deliverOn !== undefined ? 'otherDay' : named;
  return (
    <>
      <Field label={t('runs.terms.deliverOn')}>
        <Pills<keyof typeof days>
          label={t('runs.terms.deliverOn')}
          options={(['today', 'tomorrow', 'otherDay'] as const).map((value) => ({
            value,
            label: t(`runs.terms.${value}`),
            testID: `deliver-${value}`,
          }))}
          value={choice}
          onChange={(value) => {
            setPicking(value === 'otherDay');
            if (value !== choice) onChange({ deliverOn: days[value] });
          }}
        />
      </Field>
      {choice === 'otherDay' && deliverOn !== undefined && (
        <DateField
          label={t('runs.terms.day')}
          value={deliverOn}
          error={checks.day(deliverOn)}
          onChange={(day) => {
            setPicking(true);
            onChange({ deliverOn: day });
          }}
          testID="deliver-on"
        />
      )}
      <TextField
        label={t('runs.terms.note')}
        value={driverNote}
        error={checks.note(driverNote)}
        onChange={(note) => onChange({ driverNote: note })}
        testID="deliver-note"
      />
    </>
  );
}
