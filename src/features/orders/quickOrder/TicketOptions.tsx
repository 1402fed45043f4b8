import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { checks } from '../../../components/fields/checks';
import { DateField } from '../../../components/fields/DateField';
import { Inline } from '../../../components/Layout';
import { containersIn } from '../../../domain/containers/containers';
import { addDays } from '../../../domain/days';
import { typedContainers, type TypedContainers } from '../../../forms/containers/typedContainers';
import { t } from '../../../i18n';
import { ContainerCounts } from '../../containers';
import type { TicketProps } from './ticketProps';

/** What few tickets need: a loan of containers, an earlier day, and starting again. */
export function TicketOptions({
  draft,
  view,
  products,
  customer,
  today,
  day,
  onDay,
  onChange,
  onClear,
}: TicketProps): ReactElement {
  const mayLend = customer !== undefined && draft.type === 'walkin' && view.lines.length > 0;
  const lend = (lent: TypedContainers | undefined): void => onChange((open) => ({ ...open, lent }));
  return (
    <>
      {mayLend && draft.lent && (
        <ContainerCounts
          label={t('orders.quickOrder.lent')}
          value={draft.lent}
          onChange={lend}
          testID="order-lent"
        />
      )}
      {day !== undefined && (
        <DateField
          label={t('common.date')}
          value={day}
          latest={today}
          error={checks.pastDay(today)(day)}
          onChange={onDay}
          testID="order-day"
        />
      )}
      <Inline spread wrap>
        <Button
          label={t(day === undefined ? 'orders.quickOrder.earlier' : 'orders.quickOrder.backToToday')}
          icon="calendar"
          kind="plain"
          onPress={() => onDay(day === undefined ? addDays(today, -1) : undefined)}
          testID="order-earlier"
        />
        {mayLend && (
          <Button
            label={t(draft.lent ? 'orders.quickOrder.lendNone' : 'orders.quickOrder.lend')}
            kind="plain"
            onPress={() => lend(draft.lent ? undefined : typedContainers(containersIn(view.lines, products)))}
            testID="order-lend"
          />
        )}
        {draft.key !== '' && (
          <Button label={t('orders.quickOrder.clear')} kind="plain" tone="danger" onPress={onClear} />
        )}
      </Inline>
    </>
  );
}
