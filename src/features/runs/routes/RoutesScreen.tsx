import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/Icon';
import { Across, Grid, Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import type { Option } from '../../../components/Pills';
import { Empty, Loaded, type Pending } from '../../../components/States';
import { Words } from '../../../components/Text';
import { useWindowSize } from '../../../design/windowSize';
import { WEEKDAYS } from '../../../domain/runs/routes';
import { t } from '../../../i18n';
import { joined } from '../../../i18n/format';
import type { RouteEntry } from '../../../services/runs/routes';

interface RoutesScreenProps {
  routes: Pending<RouteEntry[]>;
  drivers: readonly Option<number>[];
  onAdd: () => void;
  onEdit: (id: number) => void;
  onPlan: (id: number) => void;
}

function weekdaysText(weekdays: readonly number[]): string {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day));
  if (days.length === WEEKDAYS.length) return t('routes.everyDay');
  return days.map((day) => t(`routes.weekday.${day}`)).join(', ') || t('routes.noDays');
}

export function RoutesScreen({ routes, drivers, onAdd, onEdit, onPlan }: RoutesScreenProps): ReactElement {
  const { wide } = useWindowSize();
  const card = ({ id, name, weekdays, driverId, customers }: RouteEntry): ReactElement => (
    <Card key={id} testID="route-card" style={{ flexGrow: 1 }}>
      <Across gap="md" top style={{ flexGrow: 1 }}>
        <IconSquare name="map" />
        <Stack gap="none" fill>
          <Words look="heading">{name}</Words>
          <Words tone="quiet">{weekdaysText(weekdays)}</Words>
          <Words tone="quiet">
            {joined(
              drivers.find(({ value }) => value === driverId)?.label,
              t('routes.customers', { number: customers }),
            )}
          </Words>
        </Stack>
      </Across>
      <Across wrap>
        <Button
          label={t('common.edit')}
          spoken={t('routes.editNamed', { name })}
          icon="edit-2"
          kind="plain"
          fill
          onPress={() => onEdit(id)}
        />
        <Button
          label={t('routes.plan')}
          spoken={t('routes.planNamed', { name })}
          icon="truck"
          fill
          onPress={() => onPlan(id)}
        />
      </Across>
    </Card>
  );
  return (
    <Page
      title={t('common.places.routes')}
      footer={<Button label={t('routes.add')} icon="plus" kind="solid" onPress={onAdd} testID="route-add" />}
    >
      <Loaded state={routes}>
        {(list) =>
          list.length === 0 ? (
            <Empty icon="map" title={t('routes.empty')} hint={t('routes.emptyHint')} />
          ) : (
            <Grid columns={wide ? 2 : 1}>{list.map(card)}</Grid>
          )
        }
      </Loaded>
    </Page>
  );
}
