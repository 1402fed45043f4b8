import { memo, useMemo, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { List } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { Page, SplitPage } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { ProgressBar } from '../../../components/ProgressBar';
import { Empty } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useAfterFrame } from '../../../components/useAfterFrame';
import { useLanguage } from '../../../context/language';
import { useWindowSize } from '../../../design/windowSize';
import type { Day } from '../../../domain/days';
import type { Product, Run } from '../../../domain/records';
import { hasLeft } from '../../../domain/runs/load';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { containersText, joined } from '../../../i18n/format';
import { outcomeText, stopName } from '../../../i18n/stopText';
import { DayChoice } from '../DayChoice';
import { LeftButton } from '../LeftButton';
import { progressText } from '../RunProgressCard';
import { StopCard } from './StopCard';
import { StopRow } from './StopRow';
import type { Driving } from './useDriving';

interface DriveScreenProps {
  sheet: RunSheet;
  products: readonly Product[];
  driving: Driving;
  today: Day;
  onRemit: () => void;
}

const Progress = memo(function Progress({
  sheet: { run, progress, containers },
}: {
  sheet: RunSheet;
}): ReactElement {
  useLanguage();
  return (
    <Stack gap="xs">
      <Inline spread wrap>
        <Text look="heading" testID="drive-progress">
          {progressText(progress)}
        </Text>
        <Inline gap="xs">
          <Text tone="quiet">{t('runs.drive.cashInHand')}</Text>
          <Peso centavos={progress.cashCentavos} flagged={run.flagged} look="heading" testID="drive-cash" />
        </Inline>
      </Inline>
      <ProgressBar
        label={t('runs.drive.progress')}
        done={progress.delivered}
        failed={progress.failed}
        total={progress.total}
      />
      {run.status !== 'remitted' && (
        <Text look="caption" tone="quiet">
          {t('runs.drive.onBoard', { containers: containersText(containers.onBoard) })}
        </Text>
      )}
    </Stack>
  );
});

function Finished({ sheet, driving, onRemit }: DriveScreenProps): ReactElement {
  const locked = sheet.run.status === 'remitted';
  return (
    <Card accent={!locked} testID={locked ? 'run-locked' : undefined}>
      <Empty
        icon={locked ? 'lock' : 'check'}
        tone="success"
        title={t(locked ? 'runs.drive.done.locked' : 'runs.drive.done.title')}
        hint={t(locked ? 'runs.drive.done.lockedHint' : 'runs.drive.done.hint')}
      />
      <Button
        label={t(locked ? 'runs.drive.done.see' : 'runs.drive.done.remit')}
        kind={locked ? 'tinted' : 'solid'}
        large
        busy={driving.command.busy}
        onPress={onRemit}
        testID="drive-remit"
      />
    </Card>
  );
}

/** Shows that the tap was recorded, and keeps its Undo near the thumb. */
function LastStop({ sheet, driving }: DriveScreenProps): ReactElement | null {
  const { lastMovedAt } = sheet.progress;
  const stop = sheet.stops.filter(({ at }) => at !== undefined && at === lastMovedAt).at(-1);
  if (!stop) return null;
  const tone = stop.outcome === 'failed' ? 'quiet' : 'success';
  return (
    <Notice
      tone={tone}
      text={joined(t('runs.drive.undo.last', { name: stopName(stop) }), outcomeText(stop))}
      testID="last-stop"
    >
      <Button
        label={t('common.undo')}
        kind="plain"
        busy={driving.command.busy}
        onPress={() => driving.open(stop)}
        testID="last-undo"
      />
    </Notice>
  );
}

function RunActions({ driving, run }: { driving: Driving; run: Run }): ReactElement {
  const button = { fill: true, busy: driving.command.busy } as const;
  const ask = (kind: 'pickForSale' | 'pickForVisit' | 'rest' | 'end') => () => driving.ask({ kind });
  return (
    <Stack gap="sm">
      {!hasLeft(run) && <LeftButton run={run} />}
      <Inline wrap>
        <Button
          {...button}
          icon="plus"
          label={t('runs.drive.road.sale')}
          onPress={ask('pickForSale')}
          testID="road-sale"
        />
        <Button
          {...button}
          icon="plus"
          label={t('runs.drive.road.visit')}
          onPress={ask('pickForVisit')}
          testID="road-visit"
        />
      </Inline>
      {driving.current && (
        <Inline wrap>
          <Button
            {...button}
            kind="plain"
            label={t('runs.drive.rest.open')}
            onPress={ask('rest')}
            testID="drive-rest"
          />
          <Button
            {...button}
            kind="plain"
            tone="danger"
            label={t('runs.drive.end.open')}
            onPress={ask('end')}
            testID="drive-end"
          />
        </Inline>
      )}
    </Stack>
  );
}

interface StopsProps {
  sheet: RunSheet;
  products: readonly Product[];
  current: StopSheet | undefined;
  onOpen: Driving['open'];
}

/** It is not drawn again for a tap, only for what the tap saved. */
const Stops = memo(function Stops({ sheet, products, current, onOpen }: StopsProps): ReactElement {
  useLanguage();
  const { run, stops } = sheet;
  const empty = <Empty icon="truck" title={t('runs.drive.noStops')} hint={t('runs.drive.noStopsHint')} />;
  const row = (stop: StopSheet): ReactElement => (
    <StopRow
      key={stop.orderId}
      stop={stop}
      products={products}
      onCard={stop === current}
      locked={run.status === 'remitted'}
      onOpen={onOpen}
    />
  );
  if (!useWindowSize().wide) return stops.length > 0 ? <Rows>{stops.map(row)}</Rows> : empty;
  return (
    <List
      state={{ data: stops, error: undefined, retry: () => undefined }}
      keyOf={(stop) => stop.orderId}
      renderRow={row}
      empty={empty}
    />
  );
});

export function DriveScreen(props: DriveScreenProps): ReactElement {
  const { sheet, products, driving, today } = props;
  const { run } = sheet;
  const { current, command, question } = driving;
  const { wide } = useWindowSize();
  const locked = run.status === 'remitted';
  const title = t('runs.drive.titleFor', { name: sheet.driverName });
  // The next stop's card is drawn first, and the list after it.
  const listed = useAfterFrame(useMemo(() => ({ sheet, current }), [sheet, current]));
  const stops = <Stops {...listed} products={products} onOpen={driving.open} />;
  const progress = <Progress sheet={sheet} />;
  const atHand = (
    <>
      <DayChoice run={run} today={today} value={driving.day} onChange={driving.setDay} />
      {!question && <Notice text={command.error} testID="drive-error" />}
      {current ? (
        <StopCard stop={current} sheet={sheet} products={products} driving={driving} />
      ) : (
        run.status !== 'planned' && !driving.selling && <Finished {...props} />
      )}
      {!locked && <LastStop {...props} />}
      {!locked && !driving.selling && <RunActions driving={driving} run={run} />}
    </>
  );

  if (wide)
    return (
      <SplitPage
        title={title}
        list={
          <>
            {progress}
            {stops}
          </>
        }
        detail={atHand}
      />
    );
  return (
    <Page backToTopOn={driving.selling ? 'sale' : driving.chosenId} title={title} narrow>
      {progress}
      {atHand}
      <Section title={t('runs.drive.stops')}>{stops}</Section>
    </Page>
  );
}
