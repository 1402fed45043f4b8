import { useState, type ReactElement, type ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Rows, Section } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { IconSquare } from '../../components/Icon';
import { Inline, Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { usePaged } from '../../context/useLive';
import { extraEmpties } from '../../domain/containers/containers';
import { CONTAINER_TYPES, type Customer } from '../../domain/records';
import { t } from '../../i18n';
import { dayText, joined, numberText } from '../../i18n/format';
import { customerMoves, type MoveEntry } from '../../services/customers/customers';
import { RecordContainersDialog } from './RecordContainersDialog';

const SHOWN = 3;

function MoveRow({ move }: { move: MoveEntry }): ReactElement {
  const { type, reason, given, taken, change, orderNumber } = move;
  const atDoor = reason === 'stop';
  const extra = atDoor || reason === 'return' ? extraEmpties(move) : 0;
  const counted = (count: number, sign = ''): string =>
    t(`common.containerCount.${type}`, { number: `${sign}${numberText(count)}` });
  return (
    <Row
      title={t(`customers.containers.reason.${reason}`)}
      detail={joined(
        dayText(move.day),
        orderNumber !== null && t('orders.number', { number: orderNumber }),
        atDoor && given > 0 && t('customers.containers.given', { containers: counted(given) }),
        (atDoor || extra > 0) && taken > 0 && t('customers.containers.taken', { containers: counted(taken) }),
        move.note,
      )}
      testID="move-row"
    >
      {change === 0 ? (
        <Text look="caption" tone="quiet">
          {t('customers.containers.unchanged')}
        </Text>
      ) : (
        <Text look="strong">{counted(change, change > 0 ? '+' : '')}</Text>
      )}
      {extra > 0 && <Badge tone="accent" label={t('customers.containers.extra', { count: extra })} />}
    </Row>
  );
}

/** What a customer holds, and the moves that add up to it. */
export function HeldContainers({
  customer,
  children,
}: {
  customer: Customer;
  children?: ReactNode;
}): ReactElement {
  const moves = usePaged(customerMoves, { customerId: customer.id });
  const [asking, setAsking] = useState<'record' | 'all'>();
  const close = (): void => setAsking(undefined);
  const latest = moves.data ?? [];
  const record = (
    <Button
      label={t('customers.containers.record')}
      spoken={t('customers.containers.recordTitle')}
      kind="plain"
      icon="plus"
      onPress={() => setAsking('record')}
      testID="containers-record"
    />
  );
  return (
    <Section title={t('customers.containers.title')} action={record}>
      <Card>
        <Inline wrap spread>
          {CONTAINER_TYPES.map((type) => (
            <Inline key={type} gap="md" fill>
              <IconSquare name={type} />
              <Stack gap="none" fill>
                <Text look="title" testID={`held-${type}`}>
                  {numberText(customer.containersHeld[type])}
                </Text>
                <Text look="caption" tone="quiet">
                  {t(`common.container.${type}`)}
                </Text>
              </Stack>
            </Inline>
          ))}
        </Inline>
        {children}
      </Card>
      {latest.length > 0 && (
        <Rows>
          {latest.slice(0, SHOWN).map((move) => (
            <MoveRow key={move.id} move={move} />
          ))}
          {latest.length > SHOWN && (
            <Button
              label={t('customers.containers.all')}
              kind="plain"
              onPress={() => setAsking('all')}
              testID="containers-all"
            />
          )}
        </Rows>
      )}

      {asking === 'record' && <RecordContainersDialog customer={customer} onClose={close} />}
      {asking === 'all' && (
        <Dialog title={t('customers.containers.movesTitle')} onClose={close} fixed>
          <List
            state={moves}
            keyOf={(move) => move.id}
            renderRow={(move) => <MoveRow move={move} />}
            empty={<Empty icon="gallon" title={t('customers.containers.none')} />}
          />
        </Dialog>
      )}
    </Section>
  );
}
