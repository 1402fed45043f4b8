import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ReportsContainer(): ReactElement {
  return <Page title="ReportsContainer">{null}</Page>;
}
