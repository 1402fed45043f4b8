import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function OrdersContainer(): ReactElement {
  return <Page title="OrdersContainer">{null}</Page>;
}
