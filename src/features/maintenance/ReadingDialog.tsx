import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '../../components/Dialog';
import { useCommand } from '../../context/useCommand';
import { currentReading, metersOf } from '../../domain/maintenance/maintenanceDue';
import { checkPresentReading } from '../../domain/maintenance/readings';
import type { MaintenanceItem } from '../../domain/records';
import { t } from '../../i18n';
import { updateReadings } from '../../services/maintenance/maintenance';
import { ReadingFields, readReadings, typedReadings } from './ReadingFields';

export function ReadingDialog({
  item,
  onClose,
}: {
  item: MaintenanceItem;
  onClose: () => void;
}): ReactElement {
  const meters = metersOf(item);
  const form = useForm({
    mode: 'all',
    defaultValues: typedReadings((meter) => currentReading(item, meter)),
  });
  const update = useCommand(updateReadings);
  const save = form.handleSubmit((typed) =>
    update.run({ itemId: item.id, ...readReadings(typed, meters) }, onClose),
  );
  return (
    <ConfirmDialog
      title={t('maintenance.updateReading')}
      action={t('common.save')}
      command={update}
      disabled={!form.formState.isValid}
      onAction={() => void save()}
      onClose={onClose}
    >
      <ReadingFields
        control={form.control}
        meters={meters}
        rule={(meter, reading) => checkPresentReading(item, meter, reading)}
      />
    </ConfirmDialog>
  );
}
