import { useState, type ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { cashBackToCheck } from '../../../services/money/figures/takings';
import { TickList } from './SumRows';

export function CashBackContainer(): ReactElement {
  const [tickedIds, setTickedIds] = useState<number[]>([]);
  return (
    <Page title={t('money.figures.cashBack')} narrow>
      <Text tone="quiet">{t('money.figures.cashBackHint')}</Text>
      <Loaded state={useLive(cashBackToCheck, tickedIds, { smooth: true })}>
        {(sums) => <TickList sums={sums} onTick={(id) => setTickedIds([...tickedIds, id])} />}
      </Loaded>
    </Page>
  );
}
