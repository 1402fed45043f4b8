import type { ReactElement } from 'react';

import { FirstRows } from '../../../components/FirstRows';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { Empty } from '../../../components/States';
import { useGo } from '../../../context/navigation';
import { useMay, useStation } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { t } from '../../../i18n';
import { toldSum, type NameOf, type Told } from '../../../i18n/drawerText';
import { markSeen, type SumEntry } from '../../../services/money/figures/takings';

export function useNameOf(): NameOf {
  const { profiles } = useStation();
  return (profileId) => profiles.find(({ id }) => id === profileId)?.name ?? '';
}

interface ToldRowProps {
  told: Told;
  flagged?: boolean;
  checked?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ToldRow({ told: { title, detail, centavos }, flagged, ...row }: ToldRowProps): ReactElement {
  return (
    <Row title={title} detail={detail} {...row}>
      {(centavos !== 0 || flagged) && <Peso centavos={centavos} flagged={flagged} />}
    </Row>
  );
}

/** Opens the sum's order, or its customer if it was for no one order. */
export function SumRow({ sum }: { sum: SumEntry }): ReactElement {
  const go = useGo();
  const { orderId, customerId } = sum;
  const open = (): void => {
    if (orderId !== undefined) go.to('Order', { id: orderId });
    else if (customerId !== undefined) go.to('Customer', { id: customerId });
  };
  return <ToldRow told={toldSum(sum, useNameOf())} flagged={sum.flagged} onPress={open} testID="sum-row" />;
}

interface TickListProps {
  sums: readonly SumEntry[];
  onTick?: (sumId: number) => void;
}

/** E-wallet sums, which the owner ticks against the e-wallet's own app. */
export function TickList({ sums, onTick }: TickListProps): ReactElement {
  const [nameOf, mayTick] = [useNameOf(), useMay('manage')];
  const ticking = useCommand(markSeen, { instant: true });
  const tick = ({ id, seen }: SumEntry): void => {
    onTick?.(id);
    ticking.whenIdle(() => ticking.run({ sumId: id, seen: !seen }));
  };
  return (
    <>
      <Notice text={ticking.error} />
      <FirstRows
        items={sums}
        empty={<Empty icon="check-circle" tone="success" title={t('money.figures.allChecked')} />}
        renderRow={(sum) => (
          <ToldRow
            key={sum.id}
            told={toldSum(sum, nameOf)}
            flagged={sum.flagged}
            checked={mayTick ? sum.seen !== undefined : undefined}
            onPress={mayTick ? () => tick(sum) : undefined}
            testID="ewallet-row"
          />
        )}
      />
    </>
  );
}
