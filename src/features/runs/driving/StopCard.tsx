import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Across, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { RecordButton } from '../../../components/RecordButton';
import { Fact } from '../../../components/Row';
import { Words } from '../../../components/Text';
import { NO_CONTAINERS } from '../../../domain/containers/containers';
import { isVisit } from '../../../domain/orders/orderState';
import { pesos } from '../../../domain/pesos';
import type { Product } from '../../../domain/records';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { containersText, joined, orderText } from '../../../i18n/format';
import { stopName, takingsText } from '../../../i18n/stopText';
import { callPhone } from '../../../native/phoneCall';
import type { Driving } from './useDriving';

interface StopCardProps {
  stop: StopSheet;
  sheet: RunSheet;
  products: readonly Product[];
  driving: Driving;
}

function Whereabouts({ stop, sheet, driving }: Omit<StopCardProps, 'products'>): ReactElement {
  const [noDialler, setNoDialler] = useState(false);
  const { phone, area, addressNote } = stop.customer ?? {};
  const place = joined(addressNote, area);
  const inTurn = sheet.stops.find(isPending) === stop;
  return (
    <>
      <Across top>
        <Stack gap="none" fill>
          <Words look="label" tone="accent">
            {t(inTurn ? 'drive.card.next' : 'drive.card.chosen', {
              seq: stop.seq,
              total: sheet.stops.length,
            })}
          </Words>
          <Words look="title" testID="stop-name">
            {stopName(stop)}
          </Words>
          {place ? <Words tone="quiet">{place}</Words> : null}
        </Stack>
        {phone ? (
          <Button
            label={t('drive.card.call')}
            spoken={t('drive.card.callNamed', { name: stopName(stop) })}
            icon="phone"
            busy={driving.command.busy}
            onPress={() => void callPhone(phone).then((opened) => setNoDialler(!opened))}
          />
        ) : null}
      </Across>
      {noDialler && phone ? <Notice tone="quiet" text={t('drive.card.noDialler', { phone })} /> : null}
    </>
  );
}

function StopActions({ stop, driving }: Pick<StopCardProps, 'stop' | 'driving'>): ReactElement {
  const { orderId } = stop;
  const { busy } = driving.command;
  const openDoor = (): void => driving.ask({ kind: 'door', orderId });
  const visit = isVisit(stop.order);
  return (
    <Stack gap="sm">
      {visit ? (
        <Button
          label={t('drive.card.visit')}
          kind="solid"
          large
          busy={busy}
          onPress={openDoor}
          testID="stop-change"
        />
      ) : (
        <RecordButton
          label={t('drive.card.delivered')}
          detail={takingsText(stop.toCollectCentavos, 0, stop.usualReturn)}
          busy={busy}
          onPress={() => driving.deliver(orderId)}
          testID="stop-delivered"
        />
      )}
      <Across wrap>
        {!visit && (
          <Button
            label={t('drive.card.change')}
            spoken={t('drive.card.changeSpoken')}
            icon="edit-2"
            fill
            busy={busy}
            onPress={openDoor}
            testID="stop-change"
          />
        )}
        <Button
          label={t('drive.card.failed')}
          icon="x"
          tone="danger"
          fill
          busy={busy}
          onPress={() => driving.ask({ kind: 'fail', orderId })}
          testID="stop-failed"
        />
        {stop.onRoad && (
          <Button
            label={t('drive.card.remove')}
            tone="quiet"
            fill
            busy={busy}
            onPress={() => driving.remove(orderId)}
            testID="stop-remove"
          />
        )}
      </Across>
    </Stack>
  );
}

/** The stop at hand, with all that the driver needs at the door. */
export function StopCard({ products, ...props }: StopCardProps): ReactElement {
  const { order, customer, toCollectCentavos, oldBalanceCentavos } = props.stop;
  return (
    <Card accent testID="stop-card">
      <Whereabouts {...props} />
      <Divider />
      <Across top wrap gap="md" style={{ justifyContent: 'flex-end' }}>
        <Stack gap="none" style={{ flexGrow: 1, flexBasis: 130 }}>
          <Words look="heading">{orderText(order, products)}</Words>
          {order.paidCentavos > 0 && (
            <Words look="label" tone="success">
              {t('drive.card.paidAhead', { amount: pesos(order.paidCentavos) })}
            </Words>
          )}
        </Stack>
        <Stack gap="none" style={{ alignItems: 'flex-end' }}>
          <Words look="label" tone="quiet">
            {t('drive.card.collect')}
          </Words>
          <Peso centavos={toCollectCentavos} flagged={order.flagged} look="figure" testID="stop-collect" />
        </Stack>
      </Across>
      <Stack gap="xs">
        <Fact label={t('drive.card.oldBalance')}>
          <Peso centavos={oldBalanceCentavos} tone={oldBalanceCentavos > 0 ? 'accent' : 'text'} />
        </Fact>
        <Fact label={t('drive.card.holds')}>{containersText(customer?.containersHeld ?? NO_CONTAINERS)}</Fact>
      </Stack>
      <StopActions {...props} />
    </Card>
  );
}
