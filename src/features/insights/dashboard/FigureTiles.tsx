import type { ReactElement } from 'react';

import { Grid } from '../../../components/Layout';
import { Tile } from '../../../components/Tile';
import type { Go } from '../../../context/navigation';
import { useWindowSize } from '../../../design/windowSize';
import { pesos, type Figure } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { containersText } from '../../../i18n/format';
import type { Overview } from '../../../services/insights/dashboard';

const amountOf = (figure: Figure): { amount: string } => ({ amount: pesos(figure.centavos) });

export function FigureTiles({ figures, go }: { figures: Overview; go: Go }): ReactElement {
  const sold = figures.counts.gallon + figures.counts.slim > 0;
  return (
    <Grid columns={useWindowSize().rail ? 4 : 2}>
      <Tile
        label={t('insights.dashboard.salesToday')}
        icon="shopping-cart"
        figure={figures.salesToday}
        notes={[t('insights.dashboard.salesNote'), ...(sold ? [containersText(figures.counts)] : [])]}
        onPress={() => go.to('Orders', { day: figures.today })}
        testID="sales-today"
      />
      <Tile
        label={t('insights.dashboard.cashToday')}
        icon="inbox"
        figure={figures.cashToday}
        notes={[
          t('insights.dashboard.withDrivers', amountOf(figures.cashWithDrivers)),
          t('insights.dashboard.ewallet', amountOf(figures.ewalletToday)),
        ]}
        onPress={() => go.to('Takings')}
        testID="cash-today"
      />
      <Tile
        label={t('insights.dashboard.receivables')}
        icon="clock"
        tone="accent"
        figure={figures.receivables}
        notes={[t('insights.dashboard.receivablesNote')]}
        onPress={() => go.to('Receivables')}
        testID="receivables"
      />
      <Tile
        label={t('insights.dashboard.netProfit')}
        icon="trending-up"
        tone="success"
        figure={figures.netProfit}
        notes={[
          t('insights.dashboard.collected', amountOf(figures.monthCollected)),
          t('insights.dashboard.spent', amountOf(figures.monthExpenses)),
        ]}
        onPress={() => go.to('Profit')}
        testID="net-profit"
      />
    </Grid>
  );
}
