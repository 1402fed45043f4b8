import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { sumContainers, usualReturns } from '../../../domain/containers/containers';
import type { Product } from '../../../domain/records';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { containersText } from '../../../i18n/format';
import { outcomeText, stopName } from '../../../i18n/stopText';
import { CustomerPicker } from '../../customers';
import { EndDialog, FailDialog } from '../FailDialogs';
import { DoorDialog } from './DoorDialog';
import { RoadSaleDialog } from './RoadSaleDialog';
import type { Driving } from './useDriving';

interface DriveQuestionProps {
  sheet: RunSheet;
  products: readonly Product[];
  driving: Driving;
}

/** The dialog that is open over the run, if any. */
export function DriveQuestion({ sheet, products, driving }: DriveQuestionProps): ReactElement | null {
  const { question, command } = driving;
  const onClose = (): void => driving.ask(undefined);
  const asking = { command, onClose };
  const pending = sheet.stops.filter(isPending);

  const door = (stop: StopSheet, close: () => void): ReactElement => (
    <DoorDialog
      command={command}
      stop={stop}
      products={products}
      onSave={(entry) => driving.deliver(stop.orderId, entry)}
      onClose={close}
    />
  );

  const { roadStop } = driving;
  if (roadStop && !driving.selling) return door(roadStop, () => driving.remove(roadStop.orderId));
  if (!question) return null;
  switch (question.kind) {
    case 'pickForSale':
      return (
        <CustomerPicker onClose={onClose} onPick={(customer) => driving.ask({ kind: 'sale', customer })} />
      );
    case 'pickForVisit':
      return <CustomerPicker onClose={onClose} onPick={({ id }) => driving.addStop(id, [])} />;
    case 'sale':
      return (
        <RoadSaleDialog
          {...asking}
          customer={question.customer}
          products={products}
          onSave={(items) => driving.addStop(question.customer.id, items)}
        />
      );
    case 'end':
      return <EndDialog {...asking} pending={pending.length} onSave={driving.endEarly} />;
    case 'rest':
      return (
        <ConfirmDialog
          {...asking}
          title={t('runs.drive.rest.title', { count: pending.length })}
          text={t('runs.drive.rest.text')}
          action={t('runs.drive.rest.save')}
          onAction={driving.deliverRest}
        >
          <Fact label={t('runs.drive.rest.cash')}>
            <Peso centavos={sheet.toCollectCentavos} />
          </Fact>
          <Fact label={t('runs.drive.rest.full')}>
            {containersText(sumContainers(pending.map((stop) => stop.full)))}
          </Fact>
          <Fact label={t('runs.drive.rest.empties')}>
            {containersText(sumContainers(usualReturns(pending)))}
          </Fact>
        </ConfirmDialog>
      );
  }

  const { kind, orderId } = question;
  const stop = [roadStop, ...sheet.stops].find((candidate) => candidate?.orderId === orderId);
  if (!stop) return null;
  const name = stopName(stop);
  switch (kind) {
    case 'door':
      return door(stop, onClose);
    case 'fail':
      return (
        <FailDialog
          {...asking}
          name={name}
          onSave={(reason, returned) => driving.fail(orderId, reason, returned)}
        />
      );
    case 'undo':
      return (
        <ConfirmDialog
          {...asking}
          title={t('runs.drive.undo.title', { name })}
          text={t('runs.drive.undo.text')}
          action={t('common.undo')}
          onAction={() => driving.undo(orderId)}
        >
          <Text look="strong">{outcomeText(stop)}</Text>
        </ConfirmDialog>
      );
  }
}
