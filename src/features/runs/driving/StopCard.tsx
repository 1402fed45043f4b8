import { memo, useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { RecordButton } from '../../../components/RecordButton';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useLanguage } from '../../../context/language';
import { NO_CONTAINERS } from '../../../domain/containers/containers';
import { balanceOf, isVisit } from '../../../domain/orders/orderState';
import { pesos } from '../../../domain/pesos';
import type { Product } from '../../../domain/records';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { containersText, joined, orderText } from '../../../i18n/format';
import { stopName, takingsText } from '../../../i18n/stopText';
import { callPhone } from '../../../native/phoneCall';
import type { Driving } from './useDriving';
import { useKnowsBalance } from './useKnowsBalance';

interface StopCardProps {
  stop: StopSheet;
  sheet: RunSheet;
  products: readonly Product[];
  driving: Driving;
}

function Whereabouts({ stop, sheet, driving }: Omit<StopCardProps, 'products'>): ReactElement {
  const [notDialled, setNotDialled] = useState<string>();
  const { phone, area, addressNote } = stop.customer ?? {};
  const place = joined(addressNote, area);
  const turn =
    stop === driving.roadStop ? 'unsaved' : sheet.stops.find(isPending) === stop ? 'next' : 'chosen';
  return (
    <>
      <Inline top>
        <Stack gap="none" fill>
          <Text look="label" tone="accent">
            {t(`runs.drive.card.${turn}`, {
              seq: stop.seq,
              total: sheet.stops.length,
            })}
          </Text>
          <Text look="title" testID="stop-name">
            {stopName(stop)}
          </Text>
          {place ? <Text tone="quiet">{place}</Text> : null}
        </Stack>
        {phone ? (
          <Button
            label={t('runs.drive.card.call')}
            spoken={t('runs.drive.card.callNamed', { name: stopName(stop) })}
            icon="phone"
            busy={driving.command.busy}
            onPress={() => void callPhone(phone).then((opened) => setNotDialled(opened ? undefined : phone))}
          />
        ) : null}
      </Inline>
      <Notice tone="primary" text={stop.order.driverNote} testID="stop-note" />
      {phone && phone === notDialled ? (
        <Notice tone="quiet" text={t('runs.drive.card.noDialler', { phone })} />
      ) : null}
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
          label={t('runs.drive.card.visit')}
          kind="solid"
          large
          busy={busy}
          onPress={openDoor}
          testID="stop-change"
        />
      ) : (
        <RecordButton
          label={t('runs.drive.card.delivered')}
          detail={takingsText(stop.toCollectCentavos, 0, stop.usualReturn)}
          busy={busy}
          onPress={() => driving.deliver(orderId)}
          testID="stop-delivered"
        />
      )}
      <Inline wrap>
        {!visit && (
          <Button
            label={t('runs.drive.card.change')}
            spoken={t('runs.drive.card.changeSpoken')}
            icon="edit-2"
            fill
            busy={busy}
            onPress={openDoor}
            testID="stop-change"
          />
        )}
        {stop !== driving.roadStop && (
          <Button
            label={t('runs.drive.card.failed')}
            icon="x"
            tone="danger"
            fill
            busy={busy}
            onPress={() => driving.ask({ kind: 'fail', orderId })}
            testID="stop-failed"
          />
        )}
        {stop.onRoad && (
          <Button
            label={t('runs.drive.card.remove')}
            tone="quiet"
            fill
            busy={busy}
            onPress={() => driving.remove(orderId)}
            testID="stop-remove"
          />
        )}
      </Inline>
    </Stack>
  );
}

const StopFacts = memo(function StopFacts({
  stop,
  products,
}: Pick<StopCardProps, 'stop' | 'products'>): ReactElement {
  const { order, customer, toCollectCentavos, oldBalanceCentavos } = stop;
  const knowsBalance = useKnowsBalance(stop);
  useLanguage();
  return (
    <>
      <Inline top wrap gap="md" style={{ justifyContent: 'flex-end' }}>
        <Stack gap="none" style={{ flexGrow: 1, flexBasis: 130 }}>
          <Text look="heading">{orderText(order, products)}</Text>
          {stop.onCredit && balanceOf(order) > 0 && (
            <Text look="label" tone="accent" testID="stop-credit">
              {t('runs.drive.card.credit', { amount: pesos(balanceOf(order)) })}
            </Text>
          )}
          {order.paidCentavos > 0 && (
            <Text look="label" tone="success">
              {t(
                stop.fromAdvanceCentavos === order.paidCentavos
                  ? 'runs.drive.card.fromAdvance'
                  : 'runs.drive.card.paidAhead',
                { amount: pesos(order.paidCentavos) },
              )}
            </Text>
          )}
        </Stack>
        <Stack gap="none" style={{ alignItems: 'flex-end' }}>
          <Text look="label" tone="quiet">
            {t('runs.drive.card.collect')}
          </Text>
          <Peso centavos={toCollectCentavos} flagged={order.flagged} look="figure" testID="stop-collect" />
        </Stack>
      </Inline>
      <Stack gap="xs">
        <Fact label={t('runs.drive.card.oldBalance')}>
          {knowsBalance ? (
            <Peso centavos={oldBalanceCentavos} tone={oldBalanceCentavos > 0 ? 'accent' : 'text'} />
          ) : (
            t('runs.drive.door.unknown')
          )}
        </Fact>
        <Fact label={t('runs.drive.card.holds')}>
          {containersText(customer?.containersHeld ?? NO_CONTAINERS)}
        </Fact>
      </Stack>
    </>
  );
});

/** The stop at hand, with all that the driver needs at the door. */
export function StopCard({ products, ...props }: StopCardProps): ReactElement {
  return (
    <Card accent testID="stop-card">
      <Whereabouts {...props} />
      <Divider />
      <StopFacts stop={props.stop} products={products} />
      <StopActions {...props} />
    </Card>
  );
}
