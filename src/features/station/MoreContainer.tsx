import type { ReactElement } from 'react';

import { Rows, Section } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useGo } from '../../context/navigation';
import { t } from '../../i18n';

const GROUPS = {
  business: [
    ['products', 'Products', 'package'],
    ['expenses', 'Expenses', 'credit-card'],
    ['maintenance', 'Maintenance', 'tool'],
    ['insights', 'Insights', 'bar-chart-2'],
    ['receivables', 'Receivables', 'clock'],
    ['reports', 'Reports', 'file-text'],
  ],
  deliveries: [
    ['routes', 'Routes', 'map'],
    ['containers', 'Containers', 'gallon'],
    ['drivers', 'DriverRecord', 'truck'],
  ],
  station: [
    ['backup', 'Backup', 'hard-drive'],
    ['checkData', 'CheckData', 'check-circle'],
    ['settings', 'Settings', 'settings'],
  ],
} as const;

function Group({ group }: { group: keyof typeof GROUPS }): ReactElement {
  const go = useGo();
  return (
    <Section title={t(`insights.dashboard.hub.${group}`)}>
      <Rows>
        {GROUPS[group].map(([name, screen, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`common.screens.${name}`)}
            detail={t(`insights.dashboard.hub.${name}`)}
            onPress={() => go.to(screen)}
          />
        ))}
      </Rows>
    </Section>
  );
}

/** The screens that have no tab. */
export function MoreContainer(): ReactElement {
  return (
    <Page title={t('common.screens.more')}>
      <Columns>
        <Group group="business" />
        <>
          <Group group="deliveries" />
          <Group group="station" />
        </>
      </Columns>
    </Page>
  );
}
