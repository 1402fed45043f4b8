import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

import { useColors } from '../design/theme';
import { font } from '../design/tokens';
import type { DayValue } from '../domain/insights/forecast';
import { dateText } from '../i18n/format';

export interface DayBarsProps {
  label: string;
  days: readonly DayValue[];
  valueText: (value: number) => string;
  width: number;
  height: number;
}

/** Reached only through DayChart, which keeps the chart library out of the launch script. */
export default function DayBars({ label, days, valueText, width, height }: DayBarsProps): ReactElement {
  const colors = useColors();
  return (
    <BarChart
      data={days.map(({ day, value }) => ({ day: dateText(day, 'MMM D'), value }))}
      xKey="day"
      yKey="value"
      yDomain={{ min: 0, max: 'dataMax', nice: true }}
      formatYLabel={valueText}
      width={width}
      height={height}
      barRadius={2}
      accessibilityLabel={label}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.border,
        axis: colors.outline,
        text: colors.text,
        mutedText: colors.quiet,
        series: [colors.primary],
        typography: { fontFamily: font.regular, axisLabelSize: 12 },
      }}
    />
  );
}
