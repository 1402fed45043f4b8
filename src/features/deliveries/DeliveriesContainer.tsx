import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function DeliveriesContainer(): ReactElement {
  return <Page title="DeliveriesContainer">{null}</Page>;
}
