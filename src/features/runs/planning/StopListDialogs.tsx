import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { PickerField } from '../../../components/fields/PickerField';
import { Toggle } from '../../../components/fields/Toggle';
import { Notice } from '../../../components/Notice';
import { ReorderList } from '../../../components/reorder/ReorderList';
import { Empty, Loaded, type CommandState } from '../../../components/States';
import { useToday } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useLive } from '../../../context/useLive';
import { isForLater } from '../../../domain/orders/deliveryTerms';
import type { Product } from '../../../domain/records';
import { waitingCandidate } from '../../../domain/runs/planCandidates';
import { isPending } from '../../../domain/runs/runState';
import { inSequence, moved, ticked } from '../../../domain/sorting';
import { t } from '../../../i18n';
import { joined, orderText } from '../../../i18n/format';
import { stopName } from '../../../i18n/stopText';
import {
  addStops,
  passStops,
  reorderStops,
  waitingOrders,
  type WaitingOrder,
} from '../../../services/runs/planning';
import { listRoutes } from '../../../services/runs/routes';
import { openRuns } from '../../../services/runs/sheets';
import { areaGroups, Checklist } from './Checklist';
import type { RunDialogProps } from './RunDialogs';
import { candidateDetail, candidateName, runName } from './wording';

interface ListDialogProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  title: string;
  command: CommandState;
  onClose: () => void;
  children: ReactNode;
}

function ListDialog({ title, command, onClose, children, ...button }: ListDialogProps): ReactElement {
  const footer = (
    <>
      <Notice text={command.error} />
      <Button {...button} kind="solid" busy={command.busy} testID="dialog-action" />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} fixed footer={footer}>
      {children}
    </Dialog>
  );
}

interface OrderChecklistProps {
  orders: readonly WaitingOrder[];
  products: readonly Product[];
  orderIds: number[];
  onChange: (orderIds: number[]) => void;
}

function OrderChecklist({ orders, products, orderIds, onChange }: OrderChecklistProps): ReactElement {
  const items = orders.map(({ order, customer }) => ({
    id: order.id,
    candidate: waitingCandidate(order, customer),
  }));
  return (
    <Checklist
      groups={areaGroups(items, ({ candidate }) => candidate.customer?.area)}
      isTicked={({ id }) => orderIds.includes(id)}
      onTick={(some, on) =>
        onChange(
          ticked(
            orderIds,
            some.map(({ id }) => id),
            on,
          ),
        )
      }
      describe={({ candidate }) => ({
        title: candidateName(candidate),
        detail: candidateDetail(candidate, products),
      })}
      empty={<Empty icon="inbox" title={t('runs.noneWaiting')} hint={t('runs.noneWaitingHint')} />}
    />
  );
}

export function AddStopsDialog({ sheet: { run }, products, onClose }: RunDialogProps): ReactElement {
  const add = useCommand(addStops);
  const today = useToday();
  const waiting = useLive(waitingOrders);
  const [orderIds, setOrderIds] = useState<number[]>([]);
  // An order that failed on this run is tried again by undoing its stop.
  const isNew = ({ order }: WaitingOrder): boolean =>
    !isForLater(order, run.date > today ? run.date : today) &&
    !run.stops.some((stop) => stop.orderId === order.id);
  return (
    <ListDialog
      title={t('runs.run.add')}
      label={t('common.add')}
      command={add}
      disabled={orderIds.length === 0}
      onPress={() => add.run({ runId: run.id, orderIds }, onClose)}
      onClose={onClose}
    >
      <Loaded state={waiting}>
        {(orders) => (
          <OrderChecklist orders={orders.filter(isNew)} {...{ products, orderIds }} onChange={setOrderIds} />
        )}
      </Loaded>
    </ListDialog>
  );
}

export function PassStopsDialog({ sheet: { run, stops }, products, onClose }: RunDialogProps): ReactElement {
  const pass = useCommand(passStops);
  const runs = useLive(openRuns);
  const [orderIds, setOrderIds] = useState<number[]>([]);
  const [picked, setPicked] = useState<number>();
  const options = (runs.data ?? [])
    .filter((other) => other.run.id !== run.id)
    .map((other) => ({ value: other.run.id, label: runName(other) }));
  const toRunId = picked ?? (options.length === 1 ? options[0]?.value : undefined);
  const inDrivingOrder = stops.map((stop) => stop.orderId).filter((id) => orderIds.includes(id));
  return (
    <ListDialog
      title={t('runs.run.pass')}
      label={t('runs.run.passAction')}
      command={pass}
      disabled={orderIds.length === 0 || toRunId === undefined}
      onPress={() =>
        toRunId !== undefined && pass.run({ runId: run.id, toRunId, orderIds: inDrivingOrder }, onClose)
      }
      onClose={onClose}
    >
      <Loaded state={runs}>
        {() =>
          options.length === 0 ? (
            <Empty icon="truck" title={t('runs.run.noOtherRun')} hint={t('runs.run.noOtherRunHint')} />
          ) : (
            <>
              <PickerField
                label={t('runs.run.passTo')}
                options={options}
                value={toRunId}
                onChange={setPicked}
                testID="pass-to"
              />
              <OrderChecklist
                orders={stops.filter(isPending)}
                {...{ products, orderIds }}
                onChange={setOrderIds}
              />
            </>
          )
        }
      </Loaded>
    </ListDialog>
  );
}

export function ReorderDialog({ sheet: { run, stops }, products, onClose }: RunDialogProps): ReactElement {
  const reorder = useCommand(reorderStops);
  const hasRoute = useLive(listRoutes).data?.some(({ id }) => id === run.routeId);
  const [keepForRoute, setKeepForRoute] = useState(false);
  // Only the new order is kept here, so that the list follows the run if its stops change meanwhile.
  const [sequence, setSequence] = useState<number[]>([]);
  const items = inSequence(stops.filter(isPending), sequence, (stop) => stop.orderId).map((stop) => ({
    id: stop.orderId,
    title: stopName(stop),
    detail: joined(orderText(stop.order, products), stop.customer?.area),
  }));
  return (
    <ListDialog
      title={t('runs.order.title')}
      label={t('common.save')}
      command={reorder}
      onPress={() =>
        reorder.run({ runId: run.id, orderIds: items.map(({ id }) => id), keepForRoute }, onClose)
      }
      onClose={onClose}
    >
      <ReorderList
        items={items}
        onMove={(from, to) => setSequence(moved(items, from, to).map(({ id }) => id))}
      />
      {hasRoute && (
        <Toggle
          label={t('runs.keepOrder')}
          value={keepForRoute}
          onChange={setKeepForRoute}
          testID="keep-order"
        />
      )}
    </ListDialog>
  );
}
