import type { ReactElement, ReactNode } from 'react';

import { Card, Divider } from '../../../components/Card';
import { checks } from '../../../components/fields/checks';
import { DateField } from '../../../components/fields/DateField';
import { Inline, Stack } from '../../../components/Layout';
import { List } from '../../../components/List';
import { Scroll, SplitPage } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { Pills } from '../../../components/Pills';
import { Fact } from '../../../components/Row';
import { Empty, Loaded, type ReadState } from '../../../components/States';
import type { Paged } from '../../../context/useLive';
import { space } from '../../../design/tokens';
import { useWindowSize } from '../../../design/windowSize';
import type { DayRange } from '../../../domain/days';
import { t } from '../../../i18n';
import { containersText, joined, numberText } from '../../../i18n/format';
import type { DriverTotals, PastRun } from '../../../services/runs/driverRecord';
import type { ProfileCard } from '../../../services/station/station';
import { PastRunRow } from '../PastRunRow';

interface DriverRecordScreenProps {
  range: DayRange;
  onRange: (range: DayRange) => void;
  drivers: readonly ProfileCard[];
  driverId: number;
  onPick: (driverId: number) => void;
  totals: ReadState<DriverTotals[]>;
  runs: Paged<PastRun>;
  /** The driver's pay, which does not follow the range of days. */
  pay: ReactNode;
  onOpen: (runId: number) => void;
}

function Totals({ totals }: { totals: DriverTotals }): ReactElement {
  const { unremitted, failedStops, shortCentavos, overCentavos, flagged } = totals;
  return (
    <Card testID="record-totals">
      <Fact label={t('runs.remit.record.runs')}>
        {joined(
          numberText(totals.runs),
          unremitted > 0 && t('runs.remit.record.unremitted', { count: unremitted }),
        )}
      </Fact>
      <Fact label={t('runs.remit.record.stops')}>
        {joined(
          t('runs.remit.record.stopCount', { count: totals.deliveredStops }),
          failedStops > 0 && t('runs.remit.record.failedCount', { count: failedStops }),
        )}
      </Fact>
      <Fact label={t('runs.remit.record.delivered')}>{containersText(totals.delivered)}</Fact>
      <Divider />
      <Fact label={t('runs.remit.record.expected')}>
        <Peso centavos={totals.expectedCentavos} flagged={flagged} testID="record-expected" />
      </Fact>
      <Fact label={t('runs.remit.record.shortages')}>
        <Peso
          centavos={shortCentavos}
          flagged={flagged}
          look="title"
          tone={shortCentavos < 0 ? 'danger' : 'text'}
          testID="record-short"
        />
      </Fact>
      <Fact label={t('runs.remit.record.overages')}>
        <Peso
          centavos={overCentavos}
          flagged={flagged}
          signed
          look="title"
          tone={overCentavos > 0 ? 'accent' : 'text'}
          testID="record-over"
        />
      </Fact>
    </Card>
  );
}

function Summary({
  range,
  onRange,
  drivers,
  driverId,
  onPick,
  totals,
  pay,
}: DriverRecordScreenProps): ReactElement {
  const backwards = range.to < range.from ? t('runs.remit.record.backwards') : undefined;
  return (
    <Stack gap="lg">
      <Pills
        label={t('runs.remit.record.driver')}
        options={drivers.map(({ id, name }) => ({ value: id, label: name, testID: 'driver-choice' }))}
        value={driverId}
        onChange={onPick}
      />
      {pay}
      <Inline top>
        {(['from', 'to'] as const).map((end) => (
          <Stack key={end} fill>
            <DateField
              label={t(`common.${end}`)}
              value={range[end]}
              error={checks.day(range[end]) ?? (end === 'to' ? backwards : undefined)}
              onChange={(day) => onRange({ ...range, [end]: day })}
              testID={`record-${end}`}
            />
          </Stack>
        ))}
      </Inline>
      <Loaded state={totals}>
        {(all) => {
          const own = all.find((each) => each.driverId === driverId);
          return own && <Totals totals={own} />;
        }}
      </Loaded>
    </Stack>
  );
}

export function DriverRecordScreen(props: DriverRecordScreenProps): ReactElement {
  const { wide } = useWindowSize();
  const summary = <Summary {...props} />;
  const runs = (
    <List
      backToTopOn={wide ? JSON.stringify([props.driverId, props.range]) : undefined}
      state={props.runs}
      keyOf={({ run }) => run.id}
      renderRow={(detail) => <PastRunRow detail={detail} onPress={() => props.onOpen(detail.run.id)} />}
      header={wide ? undefined : <Stack style={{ padding: space.md }}>{summary}</Stack>}
      empty={
        <Empty icon="truck" title={t('runs.remit.record.empty')} hint={t('runs.remit.record.emptyHint')} />
      }
    />
  );
  return (
    <SplitPage
      title={t('common.screens.drivers')}
      list={wide ? <Scroll>{summary}</Scroll> : runs}
      detail={runs}
      fixed
    />
  );
}
