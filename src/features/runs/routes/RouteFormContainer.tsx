import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '../../../components/Dialog';
import { LeaveGuard } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/LoadedPage';
import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useCommand } from '../../../context/useCommand';
import { useOnce } from '../../../context/useLive';
import { t } from '../../../i18n';
import { deleteRoute, routeChoices, saveRoute, type RouteChoices } from '../../../services/runs/routes';
import { useDrivers } from '../planning/useDrivers';
import { NO_DRIVER, RouteFormScreen, type RouteValues } from './RouteFormScreen';

function RouteEditor({ route, customers, title }: RouteChoices & { title: string }): ReactElement {
  const go = useGo();
  const { options } = useDrivers();
  const [save, remove] = [useCommand(saveRoute), useCommand(deleteRoute)];
  const [deleting, setDeleting] = useState(false);
  const form = useForm<RouteValues>({
    mode: 'all',
    defaultValues: {
      name: route?.name ?? '',
      weekdays: route?.weekdays ?? [0, 1, 2, 3, 4, 5, 6],
      driverId: options.find(({ value }) => value === route?.driverId)?.value ?? NO_DRIVER,
      customerIds: route?.customerIds.filter((id) => customers.some((customer) => customer.id === id)) ?? [],
    },
  });
  const leave = (said: string) => (): void => {
    announce(said);
    go.back();
  };
  const submit = form.handleSubmit(({ driverId, ...values }) =>
    save.run(
      { ...values, id: route?.id, driverId: driverId === NO_DRIVER ? undefined : driverId },
      leave(t('common.saved')),
    ),
  );
  return (
    <>
      <RouteFormScreen
        {...{ title, form, customers }}
        drivers={options}
        command={save}
        onSave={() => void submit()}
        onDelete={route && (() => setDeleting(true))}
      />
      <LeaveGuard dirty={form.formState.isDirty} busy={save.busy || remove.busy} />
      {route && deleting && (
        <ConfirmDialog
          title={t('runs.routes.deleteTitle', { name: route.name })}
          text={t('runs.routes.deleteText')}
          action={t('common.delete')}
          tone="danger"
          command={remove}
          onAction={() => remove.run(route.id, leave(t('runs.routes.deleted')))}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

export function RouteFormContainer({ id }: { id?: number }): ReactElement {
  const choices = useOnce(routeChoices, id);
  const title = t(id === undefined ? 'runs.routes.add' : 'runs.routes.edit');
  return (
    <LoadedPage title={title} state={choices}>
      {(data) => <RouteEditor {...data} title={title} />}
    </LoadedPage>
  );
}
