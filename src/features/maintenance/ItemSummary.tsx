import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../design/tokens';
import { addDays } from '../../domain/days';
import {
  countsFromDay,
  countsFromReading,
  currentReading,
  lastServiceDay,
  metersOf,
  type ItemDue,
  type Wear,
} from '../../domain/maintenance/maintenanceDue';
import type { MaintenanceItem } from '../../domain/records';
import { t } from '../../i18n';
import { dayText, joined, numberText } from '../../i18n/format';
import { UrgencyBadge } from './MaintenanceRow';
import { measureText, wearText } from './maintenanceText';

function dueAtText(item: MaintenanceItem, { measure, interval }: Wear): string {
  if (measure !== 'days') return measureText(measure, countsFromReading(item, measure) + interval);
  const since = countsFromDay(item);
  return since ? dayText(addDays(since, interval)) : '';
}

function WearBar({ wear }: { wear: Wear }): ReactElement {
  const label = t('maintenance.every', { amount: measureText(wear.measure, wear.interval) });
  const used = Math.max(0, Math.min(wear.used, wear.interval));
  const due = wear.urgency === 'due';
  return (
    <Stack gap="xs">
      <Fact label={label}>{wearText(wear)}</Fact>
      <ProgressBar label={label} total={wear.interval} done={due ? 0 : used} failed={due ? used : 0} />
    </Stack>
  );
}

interface Props {
  standing: ItemDue;
  onLog: () => void;
  onUpdateReading: () => void;
  onEdit: () => void;
}

export function ItemSummary({ standing, onLog, onUpdateReading, onEdit }: Props): ReactElement {
  const { item, wear } = standing;
  const [last, meters] = [lastServiceDay(item), metersOf(item)];
  const lastReadings = meters.map((meter) => measureText(meter, countsFromReading(item, meter)));
  return (
    <Stack testID="maintenance-summary" style={styles.summary}>
      <Inline>
        <Text look="heading" role="heading" aria-level={2} fill>
          {item.name}
        </Text>
        <UrgencyBadge {...standing} />
      </Inline>
      <Fact label={t('maintenance.lastService')}>
        {last ? joined(dayText(last), ...lastReadings) : t('maintenance.neverServiced')}
      </Fact>
      {wear.length > 0 && (
        <Fact label={t('maintenance.nextDue')}>
          {wear.map((one) => dueAtText(item, one)).join(t('maintenance.or'))}
        </Fact>
      )}
      {meters.map((meter) => (
        <Fact key={meter} label={t(`maintenance.reading.${meter}`)}>
          {numberText(currentReading(item, meter))}
        </Fact>
      ))}
      {wear.map((one) => (
        <WearBar key={one.measure} wear={one} />
      ))}
      <Inline wrap>
        <Button label={t('maintenance.logService')} kind="solid" fill onPress={onLog} testID="service-add" />
        {meters.length > 0 && (
          <Button label={t('maintenance.updateReading')} fill onPress={onUpdateReading} />
        )}
        <Button label={t('common.edit')} fill onPress={onEdit} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { padding: space.lg } });
