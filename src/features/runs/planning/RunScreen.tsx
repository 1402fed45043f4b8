import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { Columns, Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Empty } from '../../../components/States';
import type { Go } from '../../../context/navigation';
import { useWindowSize } from '../../../design/windowSize';
import type { Product } from '../../../domain/records';
import { hasLeft } from '../../../domain/runs/load';
import type { RunSheet, StopSheet } from '../../../domain/runs/runSheet';
import { isPending } from '../../../domain/runs/runState';
import { t } from '../../../i18n';
import { joined, orderText } from '../../../i18n/format';
import { isCancelled, outcomeText, stopName } from '../../../i18n/stopText';
import { SendRunButton } from '../../phone';
import { LeftButton } from '../LeftButton';
import { RunProgressCard } from '../RunProgressCard';
import { LoadSheet } from './LoadSheet';
import { ToCollect } from './ToCollect';

type Change = 'add' | 'reorder' | 'pass' | 'edit' | 'endEarly' | 'delete';
/** A change to the run, or one of its pending stops. */
export type RunTask = Change | StopSheet;

interface Props {
  sheet: RunSheet;
  products: Product[];
  shareError?: string;
  go: Go;
  onTask: (task: RunTask) => void;
  onShare: () => void;
}

function Onward({ sheet, go, onShare }: Props): ReactElement {
  const { run, progress } = sheet;
  const { id, status } = run;
  const finished = status === 'done' || status === 'remitted';
  return (
    <Inline wrap>
      {finished && (
        <Button
          label={t(status === 'done' ? 'runs.run.remit' : 'runs.run.remittance')}
          icon="check-circle"
          kind={status === 'done' ? 'solid' : 'tinted'}
          fill
          onPress={() => go.to('Remit', { id })}
          testID="run-remit"
        />
      )}
      {status !== 'remitted' && (
        <Button
          label={t('runs.run.drive')}
          icon="truck"
          kind={finished ? 'tinted' : 'solid'}
          fill
          onPress={() => go.to('Drive', { id })}
          testID="run-drive"
        />
      )}
      <SendRunButton sheet={sheet} />
      <LeftButton run={run} />
      {progress.pending > 0 && (
        <Button
          label={t('runs.checkIn.open')}
          icon="clipboard"
          fill
          onPress={() => go.to('CheckIn', { id })}
          testID="run-check-in"
        />
      )}
      <Button label={t('runs.run.share')} icon="share-2" fill onPress={onShare} testID="run-share" />
    </Inline>
  );
}

function Stops({ sheet: { stops }, products, go, onTask }: Props): ReactElement {
  if (stops.length === 0) {
    return (
      <Card flush>
        <Empty icon="map-pin" title={t('runs.run.noStops')} hint={t('runs.run.noStopsHint')} />
      </Card>
    );
  }
  return (
    <Rows>
      {stops.map((stop, index) => (
        <Row
          key={stop.orderId}
          title={`${index + 1}. ${stopName(stop)}`}
          detail={joined(
            orderText(stop.order, products),
            isPending(stop) ? joined(stop.customer?.area, stop.order.driverNote) : outcomeText(stop),
          )}
          onPress={() => (isPending(stop) ? onTask(stop) : go.to('Order', { id: stop.orderId }))}
          testID="run-stop"
        >
          {stop.outcome === 'pending' ? (
            <ToCollect stop={stop} />
          ) : (
            <Badge
              label={t(`runs.run.${isCancelled(stop) ? 'cancelled' : stop.outcome}`)}
              tone={stop.outcome === 'failed' ? 'danger' : isCancelled(stop) ? 'quiet' : 'success'}
            />
          )}
        </Row>
      ))}
    </Rows>
  );
}

export function RunScreen(props: Props): ReactElement {
  const { sheet, shareError, onTask } = props;
  const { wide } = useWindowSize();
  const { pending } = sheet.progress;
  const [planned, unlocked] = [sheet.run.status === 'planned', sheet.run.status !== 'remitted'];
  const change = (task: Change, look: Partial<ButtonProps>): ReactElement => (
    <Button
      label={t(`runs.run.${task}`)}
      fill
      {...look}
      onPress={() => onTask(task)}
      testID={`run-${task}`}
    />
  );
  const settings = unlocked && (
    <Inline wrap>
      {change('edit', {
        icon: 'edit-2',
        label: t(planned ? 'runs.run.edit' : 'runs.run.editStarted'),
      })}
      {planned && change('delete', { icon: 'trash-2', tone: 'danger' })}
      {pending > 0 && hasLeft(sheet.run) && change('endEarly', { icon: 'x-octagon', tone: 'danger' })}
    </Inline>
  );
  return (
    <Columns>
      <>
        <Stack>
          <RunProgressCard sheet={sheet} />
          <Onward {...props} />
          <Notice text={shareError} />
        </Stack>
        <LoadSheet sheet={sheet} />
        {wide && settings}
      </>
      <Section title={t('runs.run.stops')}>
        {unlocked && (
          <Inline wrap>
            {change('add', { icon: 'plus' })}
            {pending > 1 && change('reorder', { icon: 'menu' })}
            {pending > 0 && change('pass', { icon: 'corner-up-right' })}
          </Inline>
        )}
        <Stops {...props} />
        {!wide && settings}
      </Section>
    </Columns>
  );
}
