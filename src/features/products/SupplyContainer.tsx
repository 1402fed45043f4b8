import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function SupplyContainer(): ReactElement {
  return <Page title="SupplyContainer">{null}</Page>;
}
