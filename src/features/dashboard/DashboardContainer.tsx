import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function DashboardContainer(): ReactElement {
  return <Page title="DashboardContainer">{null}</Page>;
}
