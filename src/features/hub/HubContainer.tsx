import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function HubContainer(): ReactElement {
  return <Page title="HubContainer">{null}</Page>;
}
