import { memo, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { useLanguage } from '../../../context/language';
import type { Product } from '../../../domain/records';
import type { StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { itemsText, joined, orderText } from '../../../i18n/format';
import { isCancelled, outcomeText, stopName } from '../../../i18n/stopText';

interface StopRowProps {
  stop: StopSheet;
  products: readonly Product[];
  onCard: boolean;
  locked: boolean;
  onOpen: (stop: StopSheet) => void;
}

/** A stop to do goes on the card when it is tapped. A marked one shows what was recorded, with Undo. */
export const StopRow = memo(function StopRow({
  stop,
  products,
  onCard,
  locked,
  onOpen,
}: StopRowProps): ReactElement {
  useLanguage();
  const { order } = stop;
  const row = { title: `${stop.seq}. ${stopName(stop)}`, testID: 'stop-row' };
  if (isPending(stop)) {
    return (
      <Row
        {...row}
        detail={joined(orderText(order, products), stop.customer?.addressNote, order.driverNote)}
        icon="map-pin"
        tone={onCard ? 'accent' : 'quiet'}
        selected={onCard}
        onPress={() => onOpen(stop)}
      >
        <Peso centavos={stop.toCollectCentavos} flagged={order.flagged} />
      </Row>
    );
  }
  const failed = stop.outcome === 'failed';
  return (
    <Row
      {...row}
      detail={joined(!failed && itemsText(order.lines, products), outcomeText(stop))}
      icon={failed || isCancelled(stop) ? 'x' : 'check'}
      tone={failed ? 'danger' : isCancelled(stop) ? 'quiet' : 'success'}
    >
      {!locked && (
        <Button
          label={t('common.undo')}
          spoken={t('runs.drive.undo.named', { name: stopName(stop) })}
          kind="plain"
          onPress={() => onOpen(stop)}
          testID="stop-undo"
        />
      )}
    </Row>
  );
});
