import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useMay, useStation } from '../../../context/session';
import type { Sum } from '../../../domain/records';
import { t } from '../../../i18n';
import { fullDayText, joined, timeText } from '../../../i18n/format';
import { voidText } from '../../../i18n/moneyText';
import { VoidSumDialog } from '../../money';
import { sumDetail } from './AccountRow';

/** Who recorded a sum and when. The owner voids it from here. */
export function SumDialog({ sum, onClose }: { sum: Sum; onClose: () => void }): ReactElement {
  const [voiding, setVoiding] = useState(false);
  const by = useStation().profiles.find(({ id }) => id === sum.by);
  const voidButton = useMay('manage') && !sum.voided && (
    <Button
      label={t('orders.void.action')}
      tone="danger"
      onPress={() => setVoiding(true)}
      testID="sum-void"
    />
  );
  if (voiding) return <VoidSumDialog sum={sum} onClose={onClose} />;
  return (
    <Dialog title={t(`customers.account.line.${sum.kind}`)} onClose={onClose} footer={voidButton}>
      <Fact label={fullDayText(sum.day)}>
        <Peso centavos={sum.amountCentavos} flagged={sum.flagged} look="heading" />
      </Fact>
      {sumDetail(sum) ? <Text>{sumDetail(sum)}</Text> : null}
      <Fact label={t('customers.account.recorded')}>{joined(by?.name, timeText(sum.at))}</Fact>
      <Notice tone="quiet" text={sum.voided && voidText(sum.voided)} />
    </Dialog>
  );
}
