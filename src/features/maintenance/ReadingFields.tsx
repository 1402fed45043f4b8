import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import { byRule } from '../../components/fields/checks';
import { FormNumber } from '../../components/fields/FormFields';
import { METER_NAMES, type Meter, type Readings } from '../../domain/maintenance/maintenanceDue';
import { checkReading, readWhole } from '../../domain/maintenance/readings';
import { t } from '../../i18n';

export type TypedReadings = Record<Meter, string>;

export function typedReadings(readingOf: (meter: Meter) => number | undefined): TypedReadings {
  return Object.fromEntries(
    METER_NAMES.map((meter) => [meter, String(readingOf(meter) ?? '')]),
  ) as TypedReadings;
}

const readReading = (typed: string): number | undefined => (typed.trim() ? readWhole(typed) : undefined);

export function readReadings(typed: TypedReadings, meters: readonly Meter[]): Readings {
  return Object.fromEntries(meters.map((meter) => [meter, readReading(typed[meter])]));
}

interface Props<Values extends TypedReadings> {
  control: Control<Values>;
  meters: readonly Meter[];
  wording?: 'reading' | 'startReading';
  hint?: string;
  /** By default, any whole number is good. */
  rule?: (meter: Meter, reading: number | undefined) => unknown;
}

export function ReadingFields<Values extends TypedReadings>({
  control,
  meters,
  wording = 'reading',
  hint,
  rule = (_, reading) => checkReading(reading),
}: Props<Values>): ReactElement {
  return (
    <>
      {meters.map((meter) => (
        <FormNumber
          key={meter}
          control={control}
          name={meter as FieldPath<Values>}
          label={t(`maintenance.${wording}.${meter}`)}
          hint={hint}
          check={byRule((typed) => rule(meter, readReading(typed)))}
          testID={`reading-${meter}`}
        />
      ))}
    </>
  );
}
