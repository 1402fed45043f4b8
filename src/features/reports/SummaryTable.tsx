import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Peso } from '../../components/Peso';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../design/tokens';
import { isSomething, type SummaryLine } from '../../domain/reports/summary';
import { t } from '../../i18n';
import { categoryText } from '../../i18n/categoryText';
import { fullDayText } from '../../i18n/format';
import type { ReportSummary } from '../../services/reports/summary';

/** Where the label would be squeezed, the two columns drop under it. */
function Line({
  label,
  cells,
  testID,
}: {
  label?: ReactNode;
  cells: ReactNode[];
  testID?: string;
}): ReactElement {
  return (
    <View style={styles.line} testID={testID}>
      <View style={styles.label}>{label}</View>
      <Inline gap="xs">
        {cells.map((cell, column) => (
          <View key={column} style={styles.cell}>
            {cell}
          </View>
        ))}
      </Inline>
    </View>
  );
}

function Figures({ line }: { line: SummaryLine }): ReactElement {
  const look = line.isPart ? 'caption' : 'strong';
  return (
    <Line
      testID={'name' in line ? `report-${line.name}` : 'report-category'}
      label={
        <Text look={look} style={line.isPart && styles.part}>
          {'name' in line ? t(`reports.lines.${line.name}`) : categoryText(line.category)}
        </Text>
      }
      cells={line.figures.map((figure, period) => (
        <Peso key={period} {...figure} {...(period === 0 ? { look } : { look: 'caption', tone: 'quiet' })} />
      ))}
    />
  );
}

export function SummaryTable({ before, lines, owed }: ReportSummary): ReactElement {
  return (
    <>
      <Card testID="report-summary">
        <Stack gap="sm">
          <Line
            cells={(['theseDates', 'before'] as const).map((title) => (
              <Text key={title} look="label" tone="quiet">
                {t(`reports.${title}`)}
              </Text>
            ))}
          />
          {lines.map((line, index) => (
            <Fragment key={index}>
              {!line.isPart && <Divider />}
              <Figures line={line} />
            </Fragment>
          ))}
        </Stack>
        <Text look="caption" tone="quiet">
          {t('reports.beforeIs', { from: fullDayText(before.from), to: fullDayText(before.to) })}
        </Text>
      </Card>
      <Card testID="report-owed">
        <Fact label={t('reports.owedNow')}>
          <Peso {...owed.unpaid} />
        </Fact>
        {isSomething(owed.notDelivered) && (
          <Fact label={t('reports.lines.notDelivered')}>
            <Peso {...owed.notDelivered} look="body" />
          </Fact>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  cell: { minWidth: 104, alignItems: 'flex-end' },
  part: { paddingLeft: space.md },
});
