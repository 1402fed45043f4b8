import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { byRule } from '../../components/fields/checks';
import { FormDate, FormNumber, FormPills, FormText } from '../../components/fields/FormFields';
import { Notice } from '../../components/Notice';
import type { Day } from '../../domain/days';
import { checkInterval, INTERVAL_NAMES, type IntervalName } from '../../domain/maintenance/maintenance';
import type { Meter } from '../../domain/maintenance/maintenanceDue';
import { readWhole } from '../../domain/maintenance/readings';
import { MAINTENANCE_KINDS, type MaintenanceItem } from '../../domain/records';
import { uniqueName } from '../../domain/text';
import { t } from '../../i18n';
import { ReadingFields, type TypedReadings } from './ReadingFields';

export interface ItemValues extends TypedReadings, Record<IntervalName, string> {
  name: string;
  kind: MaintenanceItem['kind'];
  startDay: Day;
}

export function readInterval(typed: string): number | undefined {
  return typed.trim() ? readWhole(typed) : undefined;
}

interface Props {
  control: Control<ItemValues>;
  item: MaintenanceItem | undefined;
  items: MaintenanceItem[];
  /** The meters that need a reading to count from. */
  startMeters: Meter[];
  today: Day;
}

export function ItemFields({ control, item, items, startMeters, today }: Props): ReactElement {
  const kinds = MAINTENANCE_KINDS.map((kind) => ({ value: kind, label: t(`maintenance.kind.${kind}`) }));
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('common.name')}
        check={byRule((typed) => uniqueName(typed, items, item?.id))}
        testID="item-name"
      />
      <FormPills control={control} name="kind" label={t('maintenance.kindLabel')} options={kinds} />
      <Notice tone="quiet" text={t('maintenance.intervalsHint')} />
      {INTERVAL_NAMES.map((name) => (
        <FormNumber
          key={name}
          control={control}
          name={name}
          label={t(`maintenance.interval.${name}`)}
          check={byRule((typed) => checkInterval(name, readInterval(typed)))}
          testID={name}
        />
      ))}
      {!item?.lastServiceAt && (
        <FormDate
          control={control}
          name="startDay"
          label={t('maintenance.startDay')}
          hint={t('maintenance.startHint')}
          latest={today}
          keep={item !== undefined}
        />
      )}
      <ReadingFields
        control={control}
        meters={startMeters}
        wording="startReading"
        hint={t('maintenance.startReadingHint')}
      />
    </>
  );
}
