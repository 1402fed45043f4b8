import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { DayChart } from '../../components/DayChart';
import { Icon } from '../../components/Icon';
import { Columns, Inline } from '../../components/Layout';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import type { Go } from '../../context/navigation';
import { WINDOW_DAYS, type Day } from '../../domain/days';
import { MIN_HISTORY_DAYS, type DayValue } from '../../domain/insights/forecast';
import { pesos } from '../../domain/pesos';
import { t } from '../../i18n';
import { dayText, monthText } from '../../i18n/format';
import type { SalesOutlook } from '../../services/insights/insights';
import type { SupplyCard } from '../../services/inventory/supplies';
import { SupplyList } from '../inventory';

interface InsightsScreenProps {
  today: Day;
  sales: SalesOutlook;
  supplies: readonly SupplyCard[];
  trend: ReactNode;
  go: Go;
}

function Projection({ projection, basisDays, remainingDays }: SalesOutlook): ReactElement {
  if (!projection) {
    return (
      <Card style={{ flexGrow: 1, gap: 2 }}>
        <Inline>
          <Icon name="trending-up" tone="quiet" size={18} />
          <Text look="label" tone="quiet">
            {t('insights.projected')}
          </Text>
        </Inline>
        <Text look="figure" tone="quiet" testID="projected-revenue">
          {t('insights.notEnough')}
        </Text>
        <Text look="caption" tone="quiet">
          {t('insights.notEnoughHint', { needed: MIN_HISTORY_DAYS, days: basisDays })}
        </Text>
      </Card>
    );
  }
  const notes = [
    basisDays < WINDOW_DAYS ? t('insights.shortBasis', { days: basisDays }) : t('insights.basis'),
    t('insights.sum', { daily: pesos(projection.dailyCentavos), days: remainingDays }),
  ];
  return (
    <Tile
      label={t('insights.projected')}
      icon="trending-up"
      tone="success"
      figure={projection.total}
      notes={notes}
      testID="projected-revenue"
    />
  );
}

function DailySales({ days }: { days: readonly DayValue[] }): ReactElement {
  const best = days.reduce((most, day) => (day.value >= most.value ? day : most));
  if (best.value === 0)
    return <Empty icon="bar-chart-2" title={t('insights.noSales')} hint={t('insights.noSalesHint')} />;
  return (
    <>
      <DayChart
        label={t('insights.salesChart')}
        days={days}
        valueText={(centavos) => pesos(Math.round(centavos)).replace(/\.00$/, '')}
      />
      <Text look="caption" tone="quiet">
        {t('insights.bestDay', { day: dayText(best.day), amount: pesos(best.value) })}
      </Text>
    </>
  );
}

export function InsightsScreen({ today, sales, supplies, trend, go }: InsightsScreenProps): ReactElement {
  return (
    <>
      <Columns>
        <Tile
          label={t('insights.monthToDate', { month: monthText(today) })}
          icon="calendar"
          figure={sales.monthToDate}
          notes={[t('insights.monthToDateNote')]}
          testID="month-revenue"
        />
        <Projection {...sales} />
      </Columns>
      <Section title={t('insights.dailySales')}>
        <Card>
          <DailySales days={sales.daily} />
        </Card>
      </Section>
      <Columns>
        <Section title={t('insights.stockout')}>
          <SupplyList supplies={supplies} onOpen={(id) => go.to('Supply', { id })} />
          {supplies.length === 0 ? (
            <Button label={t('inventory.add')} icon="plus" onPress={() => go.to('NewSupply')} />
          ) : (
            <Text look="caption" tone="quiet">
              {t('insights.stockBasis')}
            </Text>
          )}
        </Section>
        {trend}
      </Columns>
    </>
  );
}
