import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/Icon';
import { Grid, Inline, Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import type { Option } from '../../../components/Pills';
import { Empty, Loaded, type ReadState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useWindowSize } from '../../../design/windowSize';
import { WEEKDAYS } from '../../../domain/runs/routes';
import { t } from '../../../i18n';
import { joined } from '../../../i18n/format';
import type { RouteEntry } from '../../../services/runs/routes';

interface RoutesScreenProps {
  routes: ReadState<RouteEntry[]>;
  drivers: readonly Option<number>[];
  onAdd: () => void;
  onEdit: (id: number) => void;
  onPlan: (id: number) => void;
}

function weekdaysText(weekdays: readonly number[]): string {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day));
  if (days.length === WEEKDAYS.length) return t('runs.routes.everyDay');
  return days.map((day) => t(`runs.routes.weekday.${day}`)).join(', ') || t('runs.routes.noDays');
}

export function RoutesScreen({ routes, drivers, onAdd, onEdit, onPlan }: RoutesScreenProps): ReactElement {
  const { wide } = useWindowSize();
  const card = ({ id, name, weekdays, driverId, customers }: RouteEntry): ReactElement => (
    <Card key={id} testID="route-card" style={{ flexGrow: 1 }}>
      <Inline gap="md" top style={{ flexGrow: 1 }}>
        <IconSquare name="map" />
        <Stack gap="none" fill>
          <Text look="heading">{name}</Text>
          <Text tone="quiet">{weekdaysText(weekdays)}</Text>
          <Text tone="quiet">
            {joined(
              drivers.find(({ value }) => value === driverId)?.label,
              t('runs.routes.customers', { number: customers }),
            )}
          </Text>
        </Stack>
      </Inline>
      <Inline wrap>
        <Button
          label={t('common.edit')}
          spoken={t('runs.routes.editNamed', { name })}
          icon="edit-2"
          kind="plain"
          fill
          onPress={() => onEdit(id)}
        />
        <Button
          label={t('runs.routes.plan')}
          spoken={t('runs.routes.planNamed', { name })}
          icon="truck"
          fill
          onPress={() => onPlan(id)}
        />
      </Inline>
    </Card>
  );
  return (
    <Page
      title={t('common.screens.routes')}
      footer={
        <Button label={t('runs.routes.add')} icon="plus" kind="solid" onPress={onAdd} testID="route-add" />
      }
    >
      <Loaded state={routes}>
        {(list) =>
          list.length === 0 ? (
            <Empty icon="map" title={t('runs.routes.empty')} hint={t('runs.routes.emptyHint')} />
          ) : (
            <Grid columns={wide ? 2 : 1}>{list.map(card)}</Grid>
          )
        }
      </Loaded>
    </Page>
  );
}
