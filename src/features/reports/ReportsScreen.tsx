import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { byRule, checks } from '../../components/fields/checks';
import { DateField } from '../../components/fields/DateField';
import type { IconName } from '../../components/Icon';
import { Columns, Grid, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Pills } from '../../components/Pills';
import { Row } from '../../components/Row';
import { Loaded, type ReadState } from '../../components/States';
import { Text } from '../../components/Text';
import { useWindowSize } from '../../design/windowSize';
import type { Day, DayRange } from '../../domain/days';
import { checkRange, MAX_REPORT_ORDERS, usualRanges } from '../../domain/reports/reportRange';
import { errorText, t } from '../../i18n';
import { reportWords } from '../../i18n/en/reports';
import { numberText } from '../../i18n/format';
import type { ReportRequest } from '../../services/reports/reports';
import type { ReportSummary } from '../../services/reports/summary';
import { JobProgress, type JobRunner } from '../backup';
import { SummaryTable } from './SummaryTable';

interface ReportsScreenProps {
  today: Day;
  range: DayRange;
  /** The number of orders in the range. It fails for a range that cannot be exported. */
  size: ReadState<number>;
  summary: ReadState<ReportSummary>;
  job: JobRunner<ReportRequest, string>;
  onRange: (range: DayRange) => void;
  onExport: () => void;
}

const TABS: [keyof typeof reportWords.tabs, IconName][] = [
  ['summary', 'pie-chart'],
  ['products', 'gallon'],
  ['orders', 'file-text'],
  ['expenses', 'credit-card'],
  ['receivables', 'clock'],
  ['days', 'calendar'],
  ['sums', 'inbox'],
];

export function ReportsScreen({
  today,
  range,
  size,
  summary,
  job,
  onRange,
  onExport,
}: ReportsScreenProps): ReactElement {
  const { wide } = useWindowSize();
  const usual = usualRanges(today);
  const fromError = checks.day(range.from);
  const toError = (fromError ? checks.day : byRule((to) => checkRange({ ...range, to })))(range.to);
  const sizeError =
    size.error && !fromError && !toError ? errorText(size.error, t('common.notRead')) : undefined;
  const footer = (
    <>
      <Notice text={job.error} />
      {job.output !== undefined && !job.error && (
        <Text look="caption" tone="success">
          {t('reports.made')}
        </Text>
      )}
      <JobProgress progress={job.progress} cancel={job.cancel} />
      <Button
        label={t('reports.export')}
        icon="share"
        kind="solid"
        disabled={Boolean(fromError ?? toError ?? sizeError)}
        busy={job.busy}
        onPress={onExport}
        testID="report-export"
      />
    </>
  );
  return (
    <Page title={t('common.screens.reports')} footer={footer}>
      <Columns>
        <>
          <Stack>
            <Pills
              label={t('reports.quick')}
              options={usual.map(({ name }) => ({ value: name, label: t(`reports.${name}`) }))}
              value={usual.find(({ from, to }) => from === range.from && to === range.to)?.name}
              onChange={(name) => onRange(usual.find((each) => each.name === name) ?? range)}
            />
            <Grid columns={wide ? 2 : 1}>
              <DateField
                label={t('common.from')}
                value={range.from}
                error={fromError}
                onChange={(from) => onRange({ from, to: range.to })}
              />
              <DateField
                label={t('common.to')}
                value={range.to}
                error={toError}
                onChange={(to) => onRange({ from: range.from, to })}
              />
            </Grid>
            <Notice text={sizeError} />
          </Stack>
          {!fromError && !toError && (
            <Section title={t('reports.summary')}>
              <Loaded state={summary}>{(data) => <SummaryTable {...data} />}</Loaded>
            </Section>
          )}
        </>
        <Section title={t('reports.spreadsheet')}>
          <Text>{t('reports.intro')}</Text>
          <Rows>
            {TABS.map(([tab, icon]) => (
              <Row key={tab} icon={icon} title={reportWords.tabs[tab]} detail={t(`reports.holds.${tab}`)} />
            ))}
          </Rows>
          {size.data !== undefined && !size.error && (
            <Text look="caption" tone="quiet">
              {t('reports.size', { orders: numberText(size.data), most: numberText(MAX_REPORT_ORDERS) })}
            </Text>
          )}
        </Section>
      </Columns>
    </Page>
  );
}
