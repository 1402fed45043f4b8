import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function MaintenanceContainer(): ReactElement {
  return <Page title="MaintenanceContainer">{null}</Page>;
}
