import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function CustomersContainer(): ReactElement {
  return <Page title="CustomersContainer">{null}</Page>;
}
