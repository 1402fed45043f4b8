import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import { byRule } from '../../components/fields/checks';
import { FormNumber } from '../../components/fields/FormFields';
import { checkReading, readWhole } from '../../domain/maintenance/maintenance';
import { METER_NAMES, type Meter, type Readings } from '../../domain/maintenance/maintenanceDue';
import { t } from '../../i18n';

export type TypedReadings = Record<Meter, string>;

export function typedReadings(readingOf: (meter: Meter) => number | undefined): TypedReadings {
  return Object.fromEntries(
    METER_NAMES.map((meter) => [meter, String(readingOf(meter) ?? '')]),
  ) as TypedReadings;
}

export function readReadings(typed: TypedReadings, meters: readonly Meter[]): Readings {
  return Object.fromEntries(meters.map((meter) => [meter, readWhole(typed[meter])]));
}

interface Props<Values extends TypedReadings> {
  control: Control<Values>;
  meters: readonly Meter[];
  wording?: 'reading' | 'startReading';
  leastOf?: (meter: Meter) => number;
}

export function ReadingFields<Values extends TypedReadings>({
  control,
  meters,
  wording = 'reading',
  leastOf,
}: Props<Values>): ReactElement {
  return (
    <>
      {meters.map((meter) => (
        <FormNumber
          key={meter}
          control={control}
          name={meter as FieldPath<Values>}
          label={t(`maintenance.${wording}.${meter}`)}
          check={byRule((typed) => checkReading(readWhole(typed), leastOf?.(meter)))}
          testID={`reading-${meter}`}
        />
      ))}
    </>
  );
}
