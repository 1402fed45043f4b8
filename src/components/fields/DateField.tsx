import type { ReactElement } from 'react';

import { useScheme } from '../../design/theme';
import type { Day } from '../../domain/days';
import { fullDayText } from '../../i18n/format';
import { DayInput } from '../../native/DayInput';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** In the browser a date can be half typed, so check it with isDay. */
  value: Day;
  onChange: (day: Day) => void;
  latest?: Day;
}

export function DateField({ value, onChange, latest, ...field }: DateFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <DayInput
        label={field.label}
        value={value}
        shown={fullDayText(value)}
        onChange={onChange}
        latest={latest}
        scheme={useScheme()}
        boxStyle={[styles.box, field.error ? styles.wrong : null]}
        textStyle={styles.text}
        testID={field.testID}
      />
    </Field>
  );
}
