import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { checks } from '../../../components/fields/checks';
import { DateField } from '../../../components/fields/DateField';
import { Field } from '../../../components/fields/Field';
import { Pills } from '../../../components/Pills';
import { Text } from '../../../components/Text';
import { Notice } from '../../../components/Notice';
import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useCommand } from '../../../context/useCommand';
import { NO_CONTAINERS } from '../../../domain/containers/containers';
import { isDay } from '../../../domain/days';
import { isVisit } from '../../../domain/orders/orderState';
import { pesos } from '../../../domain/pesos';
import type { Product } from '../../../domain/records';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { readContainers, typedContainers } from '../../../forms/containers/typedContainers';
import { t } from '../../../i18n';
import { joined, orderText } from '../../../i18n/format';
import { stopName } from '../../../i18n/stopText';
import { endRunEarly } from '../../../services/runs/driving';
import { deleteRun, dropStop, editRun } from '../../../services/runs/planning';
import { ContainerCounts } from '../../containers';
import { EndDialog } from '../FailDialogs';
import { useDrivers } from './useDrivers';
import { useGuarded } from '../../orders';

export interface RunDialogProps {
  sheet: RunSheet;
  products: Product[];
  onClose: () => void;
}

export function EditRunDialog({ sheet: { run }, onClose }: RunDialogProps): ReactElement {
  const edit = useCommand(editRun);
  const { options } = useDrivers();
  const [driverId, setDriverId] = useState(run.driverId);
  const [date, setDate] = useState(run.date);
  const [typed, setTyped] = useState(typedContainers(run.spares ?? NO_CONTAINERS));
  const spares = readContainers(typed);
  const planned = run.status === 'planned';
  return (
    <ConfirmDialog
      title={t(planned ? 'runs.run.edit' : 'runs.run.editStarted')}
      action={t('common.save')}
      command={edit}
      disabled={!spares || !isDay(date)}
      onAction={() => edit.run({ runId: run.id, driverId, date, spares }, onClose)}
      onClose={onClose}
    >
      {planned && (
        <Field label={t('runs.driver')}>
          <Pills label={t('runs.driver')} options={options} value={driverId} onChange={setDriverId} />
        </Field>
      )}
      <DateField label={t('common.date')} value={date} error={checks.day(date)} onChange={setDate} />
      <ContainerCounts label={t('runs.spares')} value={typed} onChange={setTyped} testID="spares" />
    </ConfirmDialog>
  );
}

export function DeleteRunDialog({ sheet, onClose }: RunDialogProps): ReactElement {
  const go = useGo();
  const remove = useGuarded(deleteRun);
  const received = sheet.run.receivedCashCentavos;
  const leave = (): void => {
    announce(t('runs.run.deleted'));
    go.to('Deliveries');
  };
  return (
    <ConfirmDialog
      title={t('runs.run.deleteTitle')}
      text={t('runs.run.deleteText')}
      action={t('common.delete')}
      tone="danger"
      command={remove}
      onAction={() => remove.run(sheet.run.id, leave)}
      onClose={onClose}
    >
      {received ? (
        <Notice tone="accent" text={t('runs.run.deleteCash', { amount: pesos(received) })} />
      ) : null}
      {remove.approval}
    </ConfirmDialog>
  );
}

export function StopDialog({
  sheet,
  stop,
  products,
  onClose,
}: RunDialogProps & { stop: StopSheet }): ReactElement {
  const go = useGo();
  const drop = useCommand(dropStop);
  const { customer, order, orderId } = stop;
  const openOrder = (): void => {
    onClose();
    go.to('Order', { id: orderId });
  };
  return (
    <ConfirmDialog
      title={stopName(stop)}
      text={joined(orderText(order, products), customer?.area, customer?.addressNote, customer?.phone)}
      action={t('runs.run.drop')}
      closeLabel={t('common.close')}
      tone="danger"
      command={drop}
      onAction={() => drop.run({ runId: sheet.run.id, orderId }, onClose)}
      onClose={onClose}
    >
      <Button label={t('runs.run.openOrder')} icon="file-text" onPress={openOrder} />
      <Text look="caption" tone="quiet">
        {t(isVisit(order) || stop.onRoad ? 'runs.run.dropVisit' : 'runs.run.dropText')}
      </Text>
    </ConfirmDialog>
  );
}

export function EndEarlyDialog({ sheet, onClose }: RunDialogProps): ReactElement {
  const end = useCommand(endRunEarly);
  return (
    <EndDialog
      pending={sheet.progress.pending}
      command={end}
      onSave={(reason) => end.run({ runId: sheet.run.id, reason }, onClose)}
      onClose={onClose}
    />
  );
}
