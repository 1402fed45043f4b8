import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { LoadedPage } from '../../components/LoadedPage';
import { RecordPage } from '../../components/RecordPage';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import { INTERVAL_NAMES, metersFromStart } from '../../domain/maintenance/maintenance';
import { countsFromDay, METER_NAMES, METERS, metersOf } from '../../domain/maintenance/maintenanceDue';
import type { MaintenanceItem } from '../../domain/records';
import { t } from '../../i18n';
import {
  deleteMaintenanceItem,
  itemToEdit,
  saveMaintenanceItem,
} from '../../services/maintenance/maintenance';
import { ItemFields, readInterval, type ItemValues } from './ItemFields';
import { readReadings, typedReadings } from './ReadingFields';

interface EditorProps {
  title: string;
  item: MaintenanceItem | undefined;
  items: MaintenanceItem[];
  hasServices: boolean;
}

function ItemEditor({ title, item, items, hasServices }: EditorProps): ReactElement {
  const [go, today] = [useGo(), useToday()];
  const saving = useCommand(saveMaintenanceItem);
  const deleting = useCommand(deleteMaintenanceItem);
  const form = useForm<ItemValues>({
    mode: 'all',
    defaultValues: {
      name: item?.name ?? '',
      kind: item?.kind ?? 'filter',
      startDay: item?.start?.day ?? (item && countsFromDay(item)) ?? today,
      ...Object.fromEntries(INTERVAL_NAMES.map((name) => [name, String(item?.[name] ?? '')])),
      // A meter that is new to the item starts blank, so that its reading is asked for.
      ...typedReadings((meter) =>
        item && metersOf(item).includes(meter) ? (item.start?.[meter] ?? 0) : undefined,
      ),
    },
  });
  const typed = useWatch({ control: form.control });
  const startMeters = metersFromStart(
    item,
    METER_NAMES.filter((meter) => typed[METERS[meter].interval]?.trim()),
  );
  const leave = (news: string): void => {
    announce(news);
    go.back();
  };
  const save = (values: ItemValues, archived: boolean | undefined): void => {
    const intervals = Object.fromEntries(INTERVAL_NAMES.map((name) => [name, readInterval(values[name])]));
    const start = { ...item?.start, day: values.startDay, ...readReadings(values, startMeters) };
    saving.run({ id: item?.id, name: values.name, kind: values.kind, ...intervals, start, archived }, () =>
      leave(t('common.saved')),
    );
  };
  const deletion = item && {
    title: t('maintenance.deleteItemTitle', { name: item.name }),
    text: t('maintenance.deleteItemHint'),
    command: deleting,
    onAction: () => deleting.run(item.id, () => leave(t('maintenance.itemDeleted'))),
  };
  return (
    <RecordPage
      title={title}
      form={form}
      disabled={!INTERVAL_NAMES.some((name) => typed[name]?.trim())}
      command={saving}
      onSave={(values) => save(values, item?.archived)}
      deletion={hasServices ? undefined : deletion}
      testID="item-save"
    >
      <ItemFields control={form.control} item={item} items={items} startMeters={startMeters} today={today} />
      {item && (
        <Button
          label={t(item.archived ? 'maintenance.bringBack' : 'maintenance.archive')}
          icon="archive"
          tone="quiet"
          disabled={saving.busy}
          onPress={() => void form.handleSubmit((values) => save(values, !item.archived))()}
        />
      )}
    </RecordPage>
  );
}

export function ItemFormContainer({ id }: { id?: number }): ReactElement {
  const title = t(id === undefined ? 'maintenance.add' : 'maintenance.edit');
  return (
    <LoadedPage title={title} state={useOnce(itemToEdit, id)}>
      {(start) => <ItemEditor title={title} {...start} />}
    </LoadedPage>
  );
}
