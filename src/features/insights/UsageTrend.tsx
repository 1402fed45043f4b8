import type { ReactElement } from 'react';

import { Card, Section } from '../../components/Card';
import { DayChart } from '../../components/DayChart';
import { Pills } from '../../components/Pills';
import { Empty, Loaded, type ReadState } from '../../components/States';
import { Text } from '../../components/Text';
import { lastTwoWeeks, type DayValue } from '../../domain/insights/forecast';
import { roundMeasure } from '../../domain/quantity';
import type { Supply } from '../../domain/records';
import { t } from '../../i18n';
import { numberText } from '../../i18n/format';
import { quantityText } from '../inventory';

interface UsageTrendProps {
  supplies: readonly Supply[];
  chosen: Supply;
  usage: ReadState<DayValue[]>;
  onChoose: (id: number) => void;
}

function Usage({ supply, days }: { supply: Supply; days: readonly DayValue[] }): ReactElement {
  if (!days.some((day) => day.value > 0))
    return (
      <Empty icon="bar-chart-2" title={t('inventory.forecast.noUsage')} hint={t('insights.noUsageHint')} />
    );
  const { latest, before } = lastTwoWeeks(days);
  return (
    <>
      <DayChart
        label={t('insights.usageChart', { name: supply.name })}
        days={days}
        valueText={(value) => numberText(roundMeasure(value))}
      />
      <Text look="caption" tone="quiet">
        {t('insights.weeks', { latest: quantityText(latest, supply), before: quantityText(before, supply) })}
      </Text>
    </>
  );
}

export function UsageTrend({ supplies, chosen, usage, onChoose }: UsageTrendProps): ReactElement {
  const options = supplies.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Section title={t('insights.usage')}>
      <Card>
        <Pills label={t('inventory.supply')} options={options} value={chosen.id} onChange={onChoose} />
        <Loaded state={usage}>{(days) => <Usage supply={chosen} days={days} />}</Loaded>
      </Card>
    </Section>
  );
}
