import type { ReactElement } from 'react';

import { Field } from '../../components/fields/Field';
import { Pills } from '../../components/Pills';
import type { Day } from '../../domain/days';
import type { Run } from '../../domain/records';
import { t } from '../../i18n';
import { dayText } from '../../i18n/format';

interface DayChoiceProps {
  run: Run;
  today: Day;
  value: Day;
  onChange: (day: Day) => void;
}

/** For a run of an earlier day: whether its stops count on that day or today. */
export function DayChoice({ run, today, ...choice }: DayChoiceProps): ReactElement | null {
  if (run.date >= today || run.status === 'remitted') return null;
  const options = [run.date, today].map((value) => ({ value, label: dayText(value, today) }));
  return (
    <Field label={t('runs.drive.recordOn')}>
      <Pills label={t('runs.drive.recordOn')} options={options} {...choice} />
    </Field>
  );
}
