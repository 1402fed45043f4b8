import type { ReactElement } from 'react';

import { Card, Divider, Section } from '../../components/Card';
import { FirstRows } from '../../components/FirstRows';
import { IconSquare } from '../../components/Icon';
import { Columns, Inline, Stack } from '../../components/Layout';
import { Fact, Row } from '../../components/Row';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { CONTAINER_TYPES } from '../../domain/records';
import { t } from '../../i18n';
import { containersText, dayText, joined, numberText } from '../../i18n/format';
import { IDLE_DAYS, type ContainerTotals, type Holder } from '../../services/containers/containers';

interface ContainersScreenProps extends ContainerTotals {
  onCustomer: (id: number) => void;
}

export function ContainersScreen({
  withCustomers,
  onTheRoad,
  mostHeld,
  idle,
  onCustomer,
}: ContainersScreenProps): ReactElement {
  const days = { days: IDLE_DAYS };
  const holderRow = (holder: Holder): ReactElement => (
    <Row
      key={holder.id}
      title={holder.name}
      detail={joined(
        holder.area,
        holder.lastOrderDay
          ? t('containers.lastOrder', { day: dayText(holder.lastOrderDay) })
          : t('containers.neverOrdered'),
      )}
      onPress={() => onCustomer(holder.id)}
      testID="holder-row"
    >
      <Text look="label">{containersText(holder)}</Text>
    </Row>
  );
  return (
    <>
      <Columns>
        {CONTAINER_TYPES.map((type) => (
          <Card key={type}>
            <Inline gap="md">
              <IconSquare name={type} size={56} />
              <Stack gap="none" fill>
                <Text look="label" tone="quiet">
                  {t('containers.withCustomers', { container: t(`common.container.${type}`) })}
                </Text>
                <Text look="figure" tone="primary" testID={`held-${type}`}>
                  {numberText(withCustomers[type])}
                </Text>
              </Stack>
            </Inline>
            <Divider />
            <Fact label={t('containers.fullOnRoad')}>{numberText(onTheRoad.full[type])}</Fact>
            <Fact label={t('containers.emptyOnRoad')}>{numberText(onTheRoad.empty[type])}</Fact>
          </Card>
        ))}
      </Columns>
      <Columns>
        <Section title={t('containers.most')}>
          <FirstRows
            items={mostHeld}
            renderRow={holderRow}
            empty={<Empty icon="gallon" title={t('containers.nobody')} hint={t('containers.nobodyHint')} />}
          />
        </Section>
        <Section title={t('containers.idle', days)}>
          <FirstRows
            items={idle}
            renderRow={holderRow}
            empty={
              <Empty
                icon="check"
                tone="success"
                title={t('containers.noIdle')}
                hint={t('containers.noIdleHint', days)}
              />
            }
          />
        </Section>
      </Columns>
    </>
  );
}
