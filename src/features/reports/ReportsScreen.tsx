import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { byRule, checks } from '../../components/fields/checks';
import { DateField } from '../../components/fields/DateField';
import type { IconName } from '../../components/Icon';
import { Grid } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Pills } from '../../components/Pills';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import type { CommandState, ReadState } from '../../components/States';
import { Text } from '../../components/Text';
import { useWindowSize } from '../../design/windowSize';
import type { Day, DayRange } from '../../domain/days';
import { checkRange, MAX_REPORT_ORDERS, usualRanges } from '../../domain/reports/reportRange';
import { errorText, t } from '../../i18n';
import { reportWords } from '../../i18n/en/reports';
import { numberText } from '../../i18n/format';
import type { ReportProgress } from '../../services/reports/reports';

interface ReportsScreenProps {
  today: Day;
  range: DayRange;
  /** The number of orders in the range. It fails for a range that cannot be exported. */
  size: ReadState<number>;
  progress: ReportProgress | undefined;
  command: CommandState;
  onRange: (range: DayRange) => void;
  onExport: () => void;
}

const TABS: [keyof typeof reportWords.tabs, IconName][] = [
  ['summary', 'pie-chart'],
  ['products', 'gallon'],
  ['orders', 'file-text'],
  ['expenses', 'credit-card'],
  ['receivables', 'clock'],
];

function Working({ ordersRead, orders }: ReportProgress): ReactElement {
  const label = t('common.loading');
  return (
    <>
      <Text look="caption" tone="quiet">
        {label}
      </Text>
      {/* Reading is the first half of the work. Writing is one call, which tells nothing until it ends. */}
      <ProgressBar label={label} done={ordersRead} total={2 * orders} />
    </>
  );
}

export function ReportsScreen({
  today,
  range,
  size,
  progress,
  command,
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
      <Notice text={command.error} />
      {progress && <Working {...progress} />}
      <Button
        label={t('reports.export')}
        icon="share"
        kind="solid"
        disabled={Boolean(fromError ?? toError ?? sizeError ?? progress)}
        busy={command.busy}
        onPress={onExport}
        testID="report-export"
      />
    </>
  );
  return (
    <Page title={t('common.screens.reports')} narrow footer={footer}>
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
      <Text look="caption" tone="quiet">
        {size.data !== undefined &&
          t('reports.size', { orders: numberText(size.data), most: numberText(MAX_REPORT_ORDERS) })}
      </Text>
      <Text>{t('reports.intro')}</Text>
      <Rows>
        {TABS.map(([tab, icon]) => (
          <Row key={tab} icon={icon} title={reportWords.tabs[tab]} detail={t(`reports.holds.${tab}`)} />
        ))}
      </Rows>
    </Page>
  );
}
