import { useEffect, useRef, type ReactElement } from 'react';

import { useScheme } from '../../design/theme';
import type { Day } from '../../domain/days';
import { fullDayText } from '../../i18n/format';
import { DayInput } from '../../native/DayInput';
import { useTypedWork } from '../dialogs/typedWork';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** In the browser a date can be half typed, so check it with isDay. */
  value: Day;
  onChange: (day: Day) => void;
  latest?: Day;
  /** A value that is still this day follows it when the device's date changes. By default, `latest`. */
  today?: Day;
  /** The date of a saved record, which stays as it is when the device's date changes. */
  keep?: boolean;
}

export function DateField({
  value,
  onChange,
  latest,
  today = latest,
  keep,
  ...field
}: DateFieldProps): ReactElement {
  const styles = useFieldStyles();
  const noteTyping = useTypedWork(value);
  const lastToday = useRef(today);
  useEffect(() => {
    const before = lastToday.current;
    lastToday.current = today;
    if (today && today !== before && value === before && !keep) onChange(today);
  }, [today, value, keep, onChange]);
  return (
    <Field {...field}>
      <DayInput
        label={field.label}
        value={value}
        shown={fullDayText(value)}
        onChange={(day) => {
          noteTyping();
          onChange(day);
        }}
        latest={latest}
        scheme={useScheme()}
        boxStyle={[styles.box, field.error ? styles.wrong : null]}
        textStyle={styles.text}
        testID={field.testID}
      />
    </Field>
  );
}
