import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormDate, FormPeso, FormText, FormToggle } from '../../components/fields/FormFields';
import { LoadedPage } from '../../components/LoadedPage';
import { RecordPage } from '../../components/RecordPage';
import { Text } from '../../components/Text';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useSaveKey, useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import { currentReading, metersOf } from '../../domain/maintenance/maintenanceDue';
import { checkServiceReading } from '../../domain/maintenance/readings';
import { readPesos, typedPesos } from '../../domain/pesos';
import type { MaintenanceItem, MaintenanceLog } from '../../domain/records';
import { t } from '../../i18n';
import { deleteService, saveService, serviceToEdit } from '../../services/maintenance/maintenance';
import { ReceiptField, useFormReceipt } from '../expenses';
import { ReadingFields, readReadings, typedReadings, type TypedReadings } from './ReadingFields';

interface ServiceValues extends TypedReadings {
  amount: string;
  date: string;
  note: string;
  asExpense: boolean;
}

interface EditorProps {
  title: string;
  item: MaintenanceItem;
  log: MaintenanceLog | undefined;
  asExpense: boolean;
  services: MaintenanceLog[];
}

function ServiceEditor({ title, item, log, asExpense, services }: EditorProps): ReactElement {
  const [go, today, [key]] = [useGo(), useToday(), useSaveKey()];
  const [saving, deleting] = [useCommand(saveService), useCommand(deleteService)];
  const meters = metersOf(item);
  const form = useForm<ServiceValues>({
    mode: 'all',
    defaultValues: {
      amount: log ? typedPesos(log.costCentavos) : '',
      date: log?.date ?? today,
      note: log?.note ?? '',
      asExpense,
      ...typedReadings((meter) => (log ? log[meter] : currentReading(item, meter))),
    },
  });
  const formName = `service-${item.id}-${log?.id ?? 'new'}`;
  const receipt = useFormReceipt(form, { formName, storedId: log?.receiptId, isNew: !log });
  const finish = (text: string): void => {
    receipt.release();
    announce(text);
    go.back();
  };
  const save = (values: ServiceValues): void => {
    const costCentavos = values.amount.trim() ? (readPesos(values.amount) ?? NaN) : 0;
    const service = { id: log?.id, key, itemId: item.id, date: values.date, note: values.note, costCentavos };
    saving.run(
      { ...service, asExpense: values.asExpense, ...readReadings(values, meters), ...receipt.choice },
      () => finish(t('maintenance.serviceSaved')),
    );
  };
  const deletion = log && {
    title: t('maintenance.deleteServiceTitle'),
    text: t('maintenance.deleteServiceHint'),
    command: deleting,
    onAction: () => deleting.run(log.id, () => finish(t('maintenance.serviceDeleted'))),
  };
  const { control, trigger } = form;
  const date = useWatch({ control, name: 'date' });
  // Whether a reading runs backwards depends on the date, so it is judged again, and its reason shown.
  useEffect(() => void trigger(), [date, trigger]);
  return (
    <RecordPage
      title={title}
      form={form}
      disabled={receipt.preparing}
      dirty={receipt.changed}
      command={saving}
      onSave={save}
      deletion={deletion}
      testID="service-save"
    >
      <Text look="heading">{item.name}</Text>
      <FormDate
        control={control}
        name="date"
        label={t('common.date')}
        latest={today}
        keep={log !== undefined}
      />
      <ReadingFields
        control={control}
        meters={meters}
        rule={(meter, reading) =>
          checkServiceReading({ item, services }, meter, { id: log?.id, date, [meter]: reading }, log)
        }
      />
      <FormPeso
        control={control}
        name="amount"
        label={t('maintenance.cost')}
        optional
        testID="service-cost"
      />
      <FormToggle control={control} name="asExpense" label={t('maintenance.asExpense')} />
      <ReceiptField receipt={receipt} />
      <FormText control={control} name="note" label={t('common.note')} optional />
    </RecordPage>
  );
}

/** `id` is the item's. With `serviceId`, it edits that service. */
export function ServiceFormContainer({ id, serviceId }: { id: number; serviceId?: number }): ReactElement {
  const title = t(serviceId === undefined ? 'maintenance.logService' : 'maintenance.editService');
  return (
    <LoadedPage title={title} state={useOnce(serviceToEdit, { itemId: id, id: serviceId })}>
      {(start) => <ServiceEditor title={title} {...start} />}
    </LoadedPage>
  );
}
